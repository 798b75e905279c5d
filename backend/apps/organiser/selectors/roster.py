"""Registrations with everything that an organiser sees about them, in a constant number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models.functions import Lower

from apps.accounts.models import User
from apps.flights.selectors import FlightRoster
from apps.invoices.calculation import Invoice, calculate_invoice
from apps.payments.selectors import load_payments
from apps.registrations.models import Registration, RegistrationStatus, StopChoice
from apps.registrations.selectors import load_stop_choices, select_waitlist
from apps.tours.models import Stop, Tour
from apps.workflows.selectors.arrangements import Arrangements, load_arrangements

NO_ARRANGEMENTS = Arrangements(group=None, carpool=None, room=None, flight_by_stop_id={})


@dataclass(frozen=True)
class RosterEntry:
    registration: Registration
    choices: list[StopChoice]
    invoice: Invoice
    arrangements: Arrangements
    waitlist_position: int | None

    @property
    def user(self) -> User:
        return self.registration.user

    @property
    def flights(self) -> list[FlightRoster]:
        return list(self.arrangements.flight_by_stop_id.values())


@dataclass(frozen=True)
class Roster:
    """The golfers who have a place, by name, followed by the waitlist in its order."""

    tour: Tour
    stops: list[Stop]
    entries: list[RosterEntry]


def load_roster(*, tour: Tour) -> Roster:
    registrations = tour.registrations.filter(
        status__in=[RegistrationStatus.SUBMITTED, RegistrationStatus.WAITLISTED]
    )
    entries = load_roster_entries(
        tour=tour,
        registrations=list(registrations.select_related("user").order_by(Lower("user__name"), "id")),
    )
    entries.sort(key=lambda entry: entry.waitlist_position or 0)
    return Roster(tour, list(tour.stops.all()), entries)


def load_roster_entries(*, tour: Tour, registrations: Sequence[Registration]) -> list[RosterEntry]:
    user_ids = [registration.user_id for registration in registrations]
    choices = load_stop_choices(registration_ids=[registration.id for registration in registrations])
    arrangements_by_user_id = load_arrangements(tour_id=tour.id, user_ids=user_ids)
    payments = load_payments(tour_id=tour.id, user_ids=user_ids)
    waitlist_positions = load_waitlist_positions(tour=tour)
    entries = []
    for registration in registrations:
        # A golfer who cancelled and registered again has arrangements only in the new registration.
        is_cancelled = registration.status == RegistrationStatus.CANCELLED
        arrangements = NO_ARRANGEMENTS if is_cancelled else arrangements_by_user_id[registration.user_id]
        invoice = calculate_invoice(
            tour=tour,
            registration=registration,
            choices=choices[registration.id],
            carpool=arrangements.carpool,
            room_occupant=arrangements.room,
            payments=payments[registration.user_id],
        )
        entries.append(
            RosterEntry(
                registration,
                choices[registration.id],
                invoice,
                arrangements,
                waitlist_positions.get(registration.id),
            )
        )
    return entries


def load_waitlist_positions(*, tour: Tour) -> dict[UUID, int]:
    """Return the 1-based positions by registration id."""
    registration_ids = select_waitlist(tour_id=tour.id).values_list("id", flat=True)
    return {registration_id: position for position, registration_id in enumerate(registration_ids, start=1)}
