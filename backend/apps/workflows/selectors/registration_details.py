from dataclasses import dataclass
from uuid import UUID

from apps.groups.selectors import select_joined_members
from apps.invoices.calculation import Invoice
from apps.invoices.selectors import build_invoices
from apps.registrations.models import Registration, StopChoice
from apps.registrations.selectors import get_waitlist_position, load_stop_choices


@dataclass(frozen=True)
class RegistrationDetails:
    registration: Registration
    stop_choices: list[StopChoice]
    invoice: Invoice
    group_id: UUID | None
    waitlist_position: int | None


def build_registration_details(*, registration: Registration) -> RegistrationDetails:
    choices = load_stop_choices(registration_ids=[registration.id])
    invoices = build_invoices(
        tour=registration.tour, registrations=[registration], choices_by_registration_id=choices
    )
    memberships = select_joined_members().filter(tour_id=registration.tour_id, user_id=registration.user_id)
    return RegistrationDetails(
        registration=registration,
        stop_choices=choices[registration.id],
        invoice=invoices[registration.id],
        group_id=memberships.values_list("group_id", flat=True).first(),
        waitlist_position=get_waitlist_position(registration=registration),
    )
