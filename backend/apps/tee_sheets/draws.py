"""Previews and applies the draw. A preview is not stored: its seed and fingerprint reproduce it."""

import hashlib
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from apps.common.errors import ConflictError
from apps.tee_sheets.models import AppliedDraw
from apps.tee_sheets.selectors import load_sheets
from apps.tee_sheets.services import lock_sheets
from apps.tee_sheets.sheets import TeeSheet, place_players
from apps.tee_sheets.solver.draw import solve_draw
from apps.tee_sheets.solver.problem import DrawProblem, StopProblem
from apps.tee_sheets.storage import save_sheets
from apps.tours.models import Tour
from apps.tours.services import require_active_tour

# The new flight id of each golfer whom the draw places or moves at one stop.
Placements = dict[UUID, UUID]


@dataclass(frozen=True)
class DrawPreview:
    seed: int
    fingerprint: str
    current_sheets: list[TeeSheet]
    drawn_sheets: list[TeeSheet]


def preview_draw(*, tour: Tour, seed: int) -> DrawPreview:
    require_active_tour(tour=tour)
    sheets = load_sheets(tour=tour)
    placements_by_stop = compute_placements(sheets, seed)
    drawn_sheets = [
        place_players(sheet, placements) for sheet, placements in zip(sheets, placements_by_stop, strict=True)
    ]
    return DrawPreview(seed, compute_fingerprint(sheets), sheets, drawn_sheets)


def apply_draw(*, tour: Tour, seed: int, fingerprint: str) -> list[TeeSheet]:
    """Apply the preview with `seed` and `fingerprint`. The solver runs before the tour lock is taken."""
    solved_sheets = load_sheets(tour=tour)
    is_current = compute_fingerprint(solved_sheets) == fingerprint
    placements_by_stop = compute_placements(solved_sheets, seed) if is_current else []
    with transaction.atomic():
        tour, sheets = lock_sheets(tour_id=tour.id)
        if not is_current or compute_fingerprint(sheets) != fingerprint:
            if AppliedDraw.objects.filter(tour=tour, seed=seed, fingerprint=fingerprint).exists():
                return sheets
            raise ConflictError(
                "draw_stale",
                "Golfers or flights have just changed, so nothing was applied. Check the new preview.",
            )
        AppliedDraw.objects.create(tour=tour, seed=seed, fingerprint=fingerprint)
        edited_sheets = [
            place_players(sheet, placements)
            for sheet, placements in zip(sheets, placements_by_stop, strict=True)
            if placements
        ]
        return save_sheets(tour=tour, sheets=sheets, edited_sheets=edited_sheets)


def is_played(sheet: TeeSheet) -> bool:
    return sheet.stop.date < timezone.localdate()


def compute_fingerprint(sheets: Sequence[TeeSheet]) -> str:
    """Hash everything that `compute_placements` reads."""
    content = [
        (
            sheet.stop.id,
            is_played(sheet),
            [(flight.id, len(flight.players)) for flight in sheet.flights],
            [(player.user_id, player.holes, player.group_id, player.is_drawn) for player in sheet.players],
        )
        for sheet in sheets
    ]
    return hashlib.sha256(repr(content).encode()).hexdigest()


def compute_placements(sheets: Sequence[TeeSheet], seed: int) -> list[Placements]:
    group_id_by_user_id = {player.user_id: player.group_id for sheet in sheets for player in sheet.players}
    user_ids = list(group_id_by_user_id)
    index_by_user_id = {user_id: index for index, user_id in enumerate(user_ids)}
    golfers_by_group_id = defaultdict(list)
    for user_id, group_id in group_id_by_user_id.items():
        if group_id is not None:
            golfers_by_group_id[group_id].append(index_by_user_id[user_id])
    problem = DrawProblem(
        golfer_count=len(user_ids),
        stops=[build_stop_problem(sheet, index_by_user_id) for sheet in sheets],
        groups=list(golfers_by_group_id.values()),
    )

    placements_by_stop = []
    for sheet, stop, flights in zip(sheets, problem.stops, solve_draw(problem, seed=seed), strict=True):
        placements = {}
        for index, golfers in enumerate(flights):
            is_existing = index < len(sheet.flights)
            flight_id = sheet.flights[index].id if is_existing else uuid4()
            for golfer in golfers:
                if not is_existing or golfer not in stop.existing_flights[index]:
                    placements[user_ids[golfer]] = flight_id
        placements_by_stop.append(placements)
    return placements_by_stop


def build_stop_problem(sheet: TeeSheet, index_by_user_id: dict[UUID, int]) -> StopProblem:
    """A stop that was already played is left as it is, but its pairings count."""
    is_open = not is_played(sheet)
    placed_players = [player for flight in sheet.flights for player in flight.players]
    return StopProblem(
        holes_by_golfer={
            index_by_user_id[player.user_id]: player.holes
            for player in (sheet.players if is_open else placed_players)
        },
        existing_flights=[
            [index_by_user_id[player.user_id] for player in flight.players] for flight in sheet.flights
        ],
        movable_golfers=frozenset(
            index_by_user_id[player.user_id] for player in placed_players if is_open and player.is_drawn
        ),
    )
