"""One row for each golfer who has a place or is on the waitlist."""

from collections.abc import Callable, Iterable
from decimal import Decimal

from apps.accounts.models import User
from apps.common.formatting import format_time
from apps.organiser.exports.sheet import Cell, Sheet
from apps.organiser.selectors.roster import Roster, RosterEntry
from apps.registrations.models import Equipment, StopChoice

Columns = dict[str, Callable[[RosterEntry], Cell]]


def format_handicap(handicap: Decimal | None) -> Cell:
    """Return a number, or for a plus handicap the text that golfers write, such as `+2.0`."""
    if handicap is None:
        return None
    return f"+{-handicap}" if handicap < 0 else float(handicap)


def join_companion_names(entry: RosterEntry, users: Iterable[User]) -> str:
    return ", ".join(user.name for user in users if user.id != entry.user.id)


GOLFER_COLUMNS: Columns = {
    "Name": lambda entry: entry.user.name,
    "Status": lambda entry: (
        f"Waitlist {entry.waitlist_position}" if entry.waitlist_position else "Registered"
    ),
    "Phone": lambda entry: entry.user.phone,
    "Email": lambda entry: entry.user.email,
    "Emergency contact": lambda entry: entry.user.emergency_contact_name,
    "Emergency phone": lambda entry: entry.user.emergency_contact_phone,
    "Gender": lambda entry: entry.user.get_gender_display(),
    "Club": lambda entry: entry.user.club_name,
    "Handicap": lambda entry: format_handicap(entry.user.handicap),
    "Group leader": lambda entry: entry.group.leader.name if entry.group else None,
    "Departure city": lambda entry: entry.registration.departure_city,
    "Transport": lambda entry: entry.registration.get_transport_mode_display(),
    "Car driver": lambda entry: entry.carpool.car.driver.name if entry.carpool else None,
    "Room": lambda entry: entry.registration.get_room_type_display(),
    "Room-mate": lambda entry: entry.room.room_mate.name if entry.room else None,
}

EQUIPMENT_LABELS = dict(Equipment.choices)

STOP_HEADERS = ["holes", "caddy", "equipment", "instructions", "flightmates", "tee time"]

AMOUNT_COLUMNS: Columns = {
    "Total (PKR)": lambda entry: entry.invoice.total_amount,
    "Carpool share (PKR)": lambda entry: entry.invoice.carpool_amount,
    "Due to organiser (PKR)": lambda entry: entry.invoice.organiser_amount if entry.invoice.is_payable else 0,
    "Paid (PKR)": lambda entry: entry.invoice.paid_amount,
    "Balance (PKR)": lambda entry: entry.invoice.balance_amount,
}


def build_registrations_sheet(roster: Roster) -> Sheet:
    stop_headers = [
        f"{stop.order}. {stop.course_name}: {header}" for stop in roster.stops for header in STOP_HEADERS
    ]
    rows = [
        [
            *(get_cell(entry) for get_cell in GOLFER_COLUMNS.values()),
            *(cell for choice in entry.choices for cell in build_stop_cells(entry, choice)),
            *(get_cell(entry) for get_cell in AMOUNT_COLUMNS.values()),
        ]
        for entry in roster.entries
    ]
    return Sheet("Registrations", [*GOLFER_COLUMNS, *stop_headers, *AMOUNT_COLUMNS], rows)


def build_stop_cells(entry: RosterEntry, choice: StopChoice) -> list[Cell]:
    """Return one cell for each of `STOP_HEADERS`."""
    flight = next((flight for flight in entry.flights if flight.stop_id == choice.stop_id), None)
    return [
        choice.holes,
        choice.caddy_category.name if choice.caddy_category else None,
        EQUIPMENT_LABELS[choice.equipment],
        choice.instructions,
        join_companion_names(entry, flight.members) if flight else None,
        format_time(flight.tee_time) if flight and flight.tee_time else None,
    ]
