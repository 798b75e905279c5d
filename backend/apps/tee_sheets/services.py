"""An organiser's edits to tee sheets. Each works after the deadline, and returns all the tour's sheets."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import time
from uuid import UUID

from django.db import transaction

from apps.common.errors import ConflictError, InvalidInputError, NotFoundError
from apps.flights.models import FLIGHT_CAPACITY, Flight
from apps.tee_sheets.selectors import load_sheets
from apps.tee_sheets.sheets import TeeSheet, order_flights, place_players
from apps.tee_sheets.storage import save_sheets
from apps.tours.models import Tour
from apps.tours.services import lock_tour, require_active_tour

PAST_MIDNIGHT_MESSAGE = (
    "The last flight at {course_name} would tee off after midnight. Start earlier or shorten the interval."
)


@dataclass(frozen=True)
class Move:
    """A flight id of None means no flight. With `is_new_flight`, the client made `to_flight_id`."""

    user_id: UUID
    from_flight_id: UUID | None
    to_flight_id: UUID | None
    is_new_flight: bool = False


class StaleSheetError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            "tee_sheet_stale", "The flights have just changed. Check the tee sheet and try again."
        )


def lock_sheets(*, tour_id: UUID) -> tuple[Tour, list[TeeSheet]]:
    tour = lock_tour(tour_id=tour_id, include_drafts=True)
    require_active_tour(tour=tour)
    return tour, load_sheets(tour=tour)


def get_sheet(sheets: Sequence[TeeSheet], stop_id: UUID) -> TeeSheet:
    for sheet in sheets:
        if sheet.stop.id == stop_id:
            return sheet
    raise NotFoundError("stop_not_found", "This stop is no longer part of the tour.")


@transaction.atomic
def move_golfers(*, tour_id: UUID, stop_id: UUID, moves: Sequence[Move]) -> list[TeeSheet]:
    """Apply `moves` together: one is a move, and two in opposite directions are a swap."""
    tour, sheets = lock_sheets(tour_id=tour_id)
    sheet = get_sheet(sheets, stop_id)
    flight_id_by_user_id: dict[UUID, UUID | None] = {
        **{player.user_id: None for player in sheet.unplaced_players},
        **{user_id: flight.id for user_id, flight in sheet.index_flights_by_user_id().items()},
    }
    if any(move.user_id not in flight_id_by_user_id for move in moves):
        raise ConflictError("not_registered", "This golfer no longer has a place on the tour.")
    if all(flight_id_by_user_id[move.user_id] == move.to_flight_id for move in moves):
        return sheets
    for move in moves:
        if flight_id_by_user_id[move.user_id] != move.from_flight_id or not is_valid_target(sheet, move):
            raise StaleSheetError

    edited_sheet = place_players(
        sheet, {move.user_id: move.to_flight_id for move in moves if move.to_flight_id != move.from_flight_id}
    )
    if any(len(flight.players) > FLIGHT_CAPACITY for flight in edited_sheet.flights):
        raise ConflictError("flight_full", "This flight is full. Swap with one of its golfers instead.")
    return save_sheets(tour=tour, sheets=sheets, edited_sheets=[edited_sheet])


def is_valid_target(sheet: TeeSheet, move: Move) -> bool:
    if move.to_flight_id is None:
        return True
    if move.is_new_flight:
        return not Flight.objects.filter(id=move.to_flight_id).exists()
    return any(flight.id == move.to_flight_id for flight in sheet.flights)


@transaction.atomic
def move_flight(*, tour_id: UUID, stop_id: UUID, flight_id: UUID, slot_index: int) -> list[TeeSheet]:
    """Give a flight the tee slot `slot_index`. A flight that holds that slot gets the vacated one."""
    tour, sheets = lock_sheets(tour_id=tour_id)
    sheet = get_sheet(sheets, stop_id)
    old_index = next((flight.slot_index for flight in sheet.flights if flight.id == flight_id), None)
    if old_index is None or slot_index > (sheet.flights[-1].slot_index or 0):
        raise StaleSheetError
    new_indexes: dict[int | None, int] = {old_index: slot_index, slot_index: old_index}
    flights = [
        replace(flight, slot_index=new_indexes.get(flight.slot_index, flight.slot_index))
        for flight in sheet.flights
    ]
    return save_sheets(tour=tour, sheets=sheets, edited_sheets=[order_flights(sheet, flights)])


@transaction.atomic
def set_tee_times(
    *, tour_id: UUID, stop_id: UUID, first_tee_time: time, interval_minutes: int
) -> list[TeeSheet]:
    tour, sheets = lock_sheets(tour_id=tour_id)
    edited_sheet = replace(
        get_sheet(sheets, stop_id),
        first_tee_time=time(first_tee_time.hour, first_tee_time.minute),
        interval_minutes=interval_minutes,
    )
    if ends_after_midnight(edited_sheet):
        message = PAST_MIDNIGHT_MESSAGE.format(course_name=edited_sheet.stop.course_name)
        raise InvalidInputError({"first_tee_time": message})
    return save_sheets(tour=tour, sheets=sheets, edited_sheets=[edited_sheet])


@transaction.atomic
def publish_sheets(*, tour_id: UUID, stop_ids: Collection[UUID]) -> list[TeeSheet]:
    """Show golfers their tee times. Publishing again gives a time to flights that golfers formed since."""
    tour, sheets = lock_sheets(tour_id=tour_id)
    edited_sheets = [replace(get_sheet(sheets, stop_id), is_published=True) for stop_id in stop_ids]
    for sheet in edited_sheets:
        course_name = sheet.stop.course_name
        if not sheet.flights:
            raise ConflictError("no_flights", f"{course_name} has no flights yet. Draw them first.")
        if ends_after_midnight(sheet):
            raise ConflictError("past_midnight", PAST_MIDNIGHT_MESSAGE.format(course_name=course_name))
    return save_sheets(tour=tour, sheets=sheets, edited_sheets=edited_sheets)


def ends_after_midnight(sheet: TeeSheet) -> bool:
    return any(sheet.compute_tee_time(flight) is None for flight in sheet.flights)
