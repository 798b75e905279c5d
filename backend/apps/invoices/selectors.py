from collections.abc import Mapping, Sequence
from uuid import UUID

from apps.carpools.selectors import load_carpools
from apps.invoices.calculation import Invoice, calculate_invoice
from apps.payments.selectors import load_payments
from apps.registrations.models import Registration, RegistrationStatus, StopChoice
from apps.registrations.selectors import (
    load_stop_choices,
    load_tour_stop_choices,
    select_newest_registrations,
)
from apps.rooms.selectors import load_room_occupants
from apps.tours.models import Tour


def build_invoices(
    *,
    tour: Tour,
    registrations: Sequence[Registration],
    choices_by_registration_id: Mapping[UUID, Sequence[StopChoice]] | None = None,
) -> dict[UUID, Invoice]:
    """Return the invoices by registration id, in a constant number of queries.

    A caller that already has the result of `load_stop_choices` passes it as `choices_by_registration_id`.
    """
    if choices_by_registration_id is None:
        registration_ids = [registration.id for registration in registrations]
        choices_by_registration_id = load_stop_choices(registration_ids=registration_ids)
    participant_ids = [
        registration.user_id
        for registration in registrations
        if registration.status == RegistrationStatus.SUBMITTED
    ]
    carpools = load_carpools(tour_id=tour.id, user_ids=participant_ids)
    room_occupants = load_room_occupants(tour_id=tour.id, user_ids=participant_ids)
    payments = load_payments(
        tour_id=tour.id, user_ids=[registration.user_id for registration in registrations]
    )
    return {
        registration.id: calculate_invoice(
            tour=tour,
            registration=registration,
            choices=choices_by_registration_id[registration.id],
            carpool=carpools.get(registration.user_id),
            room_occupant=room_occupants.get(registration.user_id),
            payments=payments[registration.user_id],
        )
        for registration in registrations
    }


def build_invoice(*, registration: Registration) -> Invoice:
    return build_invoices(tour=registration.tour, registrations=[registration])[registration.id]


def build_tour_invoices(*, tour: Tour) -> dict[UUID, Invoice]:
    """Return the invoice of every golfer of `tour`, by the id of their newest registration."""
    return build_invoices(
        tour=tour,
        registrations=list(select_newest_registrations(tour=tour)),
        choices_by_registration_id=load_tour_stop_choices(tour=tour),
    )
