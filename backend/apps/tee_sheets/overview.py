"""Tee sheets as the organiser sees them, in the shape of `apps.organiser.serializers.tee_sheets`."""

from collections import Counter
from collections.abc import Sequence
from itertools import combinations
from typing import Any
from uuid import UUID

from apps.flights.models import FLIGHT_CAPACITY
from apps.tee_sheets.draws import DrawPreview, is_played
from apps.tee_sheets.sheets import Player, SheetFlight, TeeSheet
from apps.tours.models import Tour

Pair = frozenset[UUID]


def build_overview(*, tour: Tour, sheets: Sequence[TeeSheet]) -> dict[str, Any]:
    repeated_pairs = find_repeated_pairs(sheets)
    return {
        "tour_title": tour.title,
        "tour_status": tour.status,
        "unplaced_golfer_count": len(
            {player.user_id for sheet in sheets if not is_played(sheet) for player in sheet.unplaced_players}
        ),
        "repeated_pair_count": len(repeated_pairs),
        "sheets": [describe_sheet(sheet, repeated_pairs) for sheet in sheets],
    }


def build_preview_overview(*, tour: Tour, preview: DrawPreview) -> dict[str, Any]:
    changes: list[dict[str, Any]] = []
    for current_sheet, drawn_sheet in zip(preview.current_sheets, preview.drawn_sheets, strict=True):
        current_flights = current_sheet.index_flights_by_user_id()
        for user_id, flight in drawn_sheet.index_flights_by_user_id().items():
            current_flight = current_flights.get(user_id)
            if current_flight is None or current_flight.id != flight.id:
                is_moved = current_flight is not None
                changes.append({"stop_id": drawn_sheet.stop.id, "user_id": user_id, "is_moved": is_moved})
    return {
        "seed": preview.seed,
        "fingerprint": preview.fingerprint,
        "placed_golfer_count": len({change["user_id"] for change in changes if not change["is_moved"]}),
        "moved_golfer_count": len({change["user_id"] for change in changes if change["is_moved"]}),
        "changes": changes,
        "result": build_overview(tour=tour, sheets=preview.drawn_sheets),
    }


def find_repeated_pairs(sheets: Sequence[TeeSheet]) -> set[Pair]:
    """Return the pairs who share several flights, unless they are in one group or chose all of them."""
    meeting_counts: Counter[Pair] = Counter()
    drawn_pairs = set()
    for flight in (flight for sheet in sheets for flight in sheet.flights):
        for first, second in combinations(flight.players, 2):
            if first.group_id is None or first.group_id != second.group_id:
                pair = frozenset((first.user_id, second.user_id))
                meeting_counts[pair] += 1
                if first.is_drawn or second.is_drawn:
                    drawn_pairs.add(pair)
    return {pair for pair in drawn_pairs if meeting_counts[pair] > 1}


def describe_sheet(sheet: TeeSheet, repeated_pairs: set[Pair]) -> dict[str, Any]:
    return {
        "stop_id": sheet.stop.id,
        "course_name": sheet.stop.course_name,
        "city": sheet.stop.city,
        "date": sheet.stop.date,
        "first_tee_time": sheet.first_tee_time,
        "interval_minutes": sheet.interval_minutes,
        "is_published": sheet.is_published,
        "flights": [describe_flight(sheet, flight, repeated_pairs) for flight in sheet.flights],
        "unplaced_players": [describe_player(player, []) for player in sheet.unplaced_players],
    }


def describe_flight(sheet: TeeSheet, flight: SheetFlight, repeated_pairs: set[Pair]) -> dict[str, Any]:
    players = []
    for player in flight.players:
        repeated_names = [
            other.name
            for other in flight.players
            if frozenset((player.user_id, other.user_id)) in repeated_pairs
        ]
        players.append(describe_player(player, repeated_names))
    return {
        "id": flight.id,
        "slot_index": flight.slot_index,
        "tee_time": sheet.compute_tee_time(flight),
        "is_published": flight.published_tee_time is not None,
        "holes": flight.holes,
        "open_spot_count": FLIGHT_CAPACITY - len(flight.players),
        "players": players,
    }


def describe_player(player: Player, repeated_names: list[str]) -> dict[str, Any]:
    return {
        "user_id": player.user_id,
        "name": player.name,
        "handicap": player.handicap,
        "holes": player.holes,
        "is_in_group": player.group_id is not None,
        "is_drawn": player.is_drawn,
        "repeated_flightmate_names": repeated_names,
    }
