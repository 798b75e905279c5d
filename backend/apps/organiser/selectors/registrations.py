from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count
from django.db.models.functions import Lower

from apps.common.errors import NotFoundError
from apps.common.paging import load_page
from apps.invoices.calculation import Invoice
from apps.invoices.selectors import build_invoices
from apps.organiser.selectors.registration_filters import (
    RegistrationFilter,
    select_filtered_registrations,
)
from apps.organiser.selectors.registration_search import build_search_condition
from apps.organiser.selectors.roster import RosterEntry, load_roster_entries, load_waitlist_positions
from apps.registrations.models import Registration, RegistrationStatus
from apps.registrations.selectors import get_registration, load_stop_choices, select_newest_registrations
from apps.tours.models import Tour


@dataclass(frozen=True)
class RegistrationRow:
    registration: Registration
    invoice: Invoice
    waitlist_position: int | None


@dataclass(frozen=True)
class RegistrationPage:
    tour: Tour
    counts: dict[str, int]
    results: list[RegistrationRow]
    next_page: int | None


def load_registration_page(
    *, tour: Tour, registration_filter: RegistrationFilter | None, search: str, page_number: int
) -> RegistrationPage:
    """Return the matches by name, or the waitlist in its order. `counts` covers the whole tour."""
    is_waitlist = registration_filter == RegistrationFilter.WAITLISTED
    registrations = (
        select_filtered_registrations(tour=tour, registration_filter=registration_filter)
        .filter(build_search_condition(search))
        .select_related("user")
        .order_by("submitted_at" if is_waitlist else Lower("user__name"), "id")
    )
    page = load_page(queryset=registrations, page_number=page_number)
    invoices = build_invoices(tour=tour, registrations=page.results)
    waitlist_positions = load_waitlist_positions(tour=tour)
    rows = [
        RegistrationRow(registration, invoices[registration.id], waitlist_positions.get(registration.id))
        for registration in page.results
    ]
    return RegistrationPage(tour, count_registrations_by_status(tour=tour), rows, page.next_page)


def count_registrations_by_status(*, tour: Tour) -> dict[str, int]:
    counts = select_newest_registrations(tour=tour).values_list("status").annotate(count=Count("*"))
    return dict.fromkeys(RegistrationStatus.values, 0) | dict(counts)


def get_roster_entry(*, registration_id: UUID) -> RosterEntry:
    """A cancelled registration resolves to the golfer's newest one, which holds their payments."""
    try:
        registration = Registration.objects.select_related("tour", "user").get(id=registration_id)
    except Registration.DoesNotExist:
        raise NotFoundError("registration_not_found", "This registration no longer exists.") from None
    if registration.status == RegistrationStatus.CANCELLED:
        registration = get_registration(
            tour_id=registration.tour_id, user_id=registration.user_id, include_cancelled=True
        )
    choices = load_stop_choices(registration_ids=[registration.id])
    return load_roster_entries(tour=registration.tour, registrations=[registration], choices=choices)[0]
