"""Registrations with everything that an organiser sees about them, in a constant number of queries."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import time
from uuid import UUID

from django.db.models.functions import Lower

from apps.accounts.models import User
from apps.carpools.selectors import Carpool, load_carpools
from apps.flights.selectors import select_accepted_members
from apps.invoices.calculation import Invoice, calculate_invoice
from apps.payments.selectors import load_payments
from apps.registrations.models import Registration, RegistrationStatus, StopChoice
from apps.registrations.selectors import load_tour_stop_choices, select_waitlist
from apps.rooms.models import RoomOccupant
from apps.rooms.selectors import load_room_occupants
from apps.tours.models import Stop, Tour
from apps.workflows.selectors.arrangements import GroupRoster, list_group_rosters


@dataclass(frozen=True)
class RosterFlight:
    stop_id: UUID
    tee_time: time | None
    members: list[User]


@dataclass(frozen=True)
class RosterEntry:
    registration: Registration
    choices: list[StopChoice]
    invoice: Invoice
    group: GroupRoster | None
    carpool: Carpool | None
    room: RoomOccupant | None
    flights: list[RosterFlight]
    waitlist_position: int | None

    @property
    def user(self) -> User:
        return self.registration.user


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
        choices=load_tour_stop_choices(tour=tour),
        registrations=list(registrations.select_related("user").order_by(Lower("user__name"), "id")),
    )
    entries.sort(key=lambda entry: entry.waitlist_position or 0)
    return Roster(tour, list(tour.stops.all()), entries)


def load_roster_entries(
    *, tour: Tour, registrations: Sequence[Registration], choices: Mapping[UUID, list[StopChoice]]
) -> list[RosterEntry]:
    """`choices` holds the stop choices by registration id."""
    user_ids = [registration.user_id for registration in registrations]
    groups = {
        member.id: group
        for group in list_group_rosters(tour_ids=[tour.id], user_ids=user_ids)
        for member in group.members
    }
    carpools = load_carpools(tour_id=tour.id, user_ids=user_ids)
    rooms = load_room_occupants(tour_id=tour.id, user_ids=user_ids)
    flights = load_flights(tour=tour, user_ids=user_ids)
    payments = load_payments(tour_id=tour.id, user_ids=user_ids)
    waitlist_positions = load_waitlist_positions(tour=tour)
    return [
        RosterEntry(
            registration=registration,
            choices=choices[registration.id],
            invoice=calculate_invoice(
                tour=tour,
                registration=registration,
                choices=choices[registration.id],
                carpool=carpools.get(registration.user_id),
                room_occupant=rooms.get(registration.user_id),
                payments=payments[registration.user_id],
            ),
            group=groups.get(registration.user_id),
            carpool=carpools.get(registration.user_id),
            room=rooms.get(registration.user_id),
            flights=flights[registration.user_id],
            waitlist_position=waitlist_positions.get(registration.id),
        )
        for registration in registrations
    ]


def load_flights(*, tour: Tour, user_ids: Sequence[UUID]) -> defaultdict[UUID, list[RosterFlight]]:
    """Return the flights by user id.

    Memberships are read as tuples: as model instances they took a quarter of a large export's time.
    """
    flight_ids = select_accepted_members().filter(tour=tour, user_id__in=user_ids).values("flight_id")
    members = select_accepted_members().filter(flight_id__in=flight_ids)
    rows = list(
        members.order_by("accepted_at").values_list("flight_id", "stop_id", "flight__tee_time", "user_id")
    )
    user_by_id = User.objects.in_bulk({user_id for *_, user_id in rows})
    flight_by_id: dict[UUID, RosterFlight] = {}
    flights_by_user_id = defaultdict(list)
    for flight_id, stop_id, tee_time, user_id in rows:
        flight = flight_by_id.setdefault(flight_id, RosterFlight(stop_id, tee_time, []))
        flight.members.append(user_by_id[user_id])
        flights_by_user_id[user_id].append(flight)
    return flights_by_user_id


def load_waitlist_positions(*, tour: Tour) -> dict[UUID, int]:
    """Return the 1-based positions by registration id."""
    registration_ids = select_waitlist(tour_id=tour.id).values_list("id", flat=True)
    return {registration_id: position for position, registration_id in enumerate(registration_ids, start=1)}
