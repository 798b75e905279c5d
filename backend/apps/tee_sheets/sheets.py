"""Immutable tee sheets. Every operation derives new sheets, which `storage.save_sheets` then writes."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, replace
from datetime import time
from decimal import Decimal
from itertools import count
from uuid import UUID

from apps.tours.models import Stop

MINUTES_PER_DAY = 24 * 60


@dataclass(frozen=True)
class Player:
    """A golfer with a submitted registration, at one stop."""

    user_id: UUID
    name: str
    handicap: Decimal | None
    holes: int
    group_id: UUID | None
    # True when an organiser placed the golfer in their current flight.
    is_drawn: bool = False


@dataclass(frozen=True)
class SheetFlight:
    id: UUID
    creator_id: UUID
    # In the order in which they joined.
    players: tuple[Player, ...]
    # None until `order_flights` assigns one.
    slot_index: int | None = None
    # The time that golfers currently see.
    published_tee_time: time | None = None

    @property
    def holes(self) -> int | None:
        """Return None when the players play different holes."""
        holes = {player.holes for player in self.players}
        return holes.pop() if len(holes) == 1 else None


@dataclass(frozen=True)
class TeeSheet:
    stop: Stop
    first_tee_time: time
    interval_minutes: int
    is_published: bool
    # In the order of play.
    flights: tuple[SheetFlight, ...]
    unplaced_players: tuple[Player, ...]

    @property
    def players(self) -> list[Player]:
        return [*(player for flight in self.flights for player in flight.players), *self.unplaced_players]

    def index_flights_by_user_id(self) -> dict[UUID, SheetFlight]:
        return {player.user_id: flight for flight in self.flights for player in flight.players}

    def compute_tee_time(self, flight: SheetFlight) -> time | None:
        """Return None when the flight has no slot, or would start after midnight."""
        if flight.slot_index is None:
            return None
        first_minute = self.first_tee_time.hour * 60 + self.first_tee_time.minute
        minute = first_minute + flight.slot_index * self.interval_minutes
        return time(*divmod(minute, 60)) if minute < MINUTES_PER_DAY else None


def order_flights(sheet: TeeSheet, flights: Iterable[SheetFlight]) -> TeeSheet:
    """Return `sheet` with `flights`, each in a slot. New flights take the free slots, 18 holes first.

    A published sheet keeps its gaps, so that a flight that disappears changes nobody else's time.
    """
    flights = list(flights)
    flight_by_index = {flight.slot_index: flight for flight in flights if flight.slot_index is not None}
    if not sheet.is_published:
        flight_by_index = dict(enumerate(flight_by_index[index] for index in sorted(flight_by_index)))
    new_flights = [flight for flight in flights if flight.slot_index is None]
    free_indexes = (index for index in count() if index not in flight_by_index)
    for flight in sorted(new_flights, key=lambda flight: -max(player.holes for player in flight.players)):
        flight_by_index[next(free_indexes)] = flight
    return replace(
        sheet,
        flights=tuple(replace(flight_by_index[index], slot_index=index) for index in sorted(flight_by_index)),
    )


def place_players(sheet: TeeSheet, flight_id_by_user_id: Mapping[UUID, UUID | None]) -> TeeSheet:
    """Move golfers to other flights. An unknown flight id opens a flight, and None means no flight."""
    players_by_flight_id: dict[UUID | None, list[Player]] = {
        flight.id: [player for player in flight.players if player.user_id not in flight_id_by_user_id]
        for flight in sheet.flights
    }
    players_by_flight_id[None] = [
        player for player in sheet.unplaced_players if player.user_id not in flight_id_by_user_id
    ]
    player_by_user_id = {player.user_id: player for player in sheet.players}
    for user_id, flight_id in flight_id_by_user_id.items():
        player = replace(player_by_user_id[user_id], is_drawn=flight_id is not None)
        players_by_flight_id.setdefault(flight_id, []).append(player)

    flight_by_id = {flight.id: flight for flight in sheet.flights}
    flights = []
    for flight_id, players in players_by_flight_id.items():
        if flight_id is None or not players:
            continue
        flight = flight_by_id.get(flight_id) or SheetFlight(flight_id, players[0].user_id, players=())
        # As when a creator leaves of their own accord, the earliest member takes over.
        creator_id = players[0].user_id if flight.creator_id in flight_id_by_user_id else flight.creator_id
        flights.append(replace(flight, creator_id=creator_id, players=tuple(players)))
    return order_flights(replace(sheet, unplaced_players=tuple(players_by_flight_id[None])), flights)


def refresh_published_times(sheet: TeeSheet) -> TeeSheet:
    """Return `sheet` with the tee times that golfers should see."""
    if not sheet.is_published:
        return sheet
    flights = (replace(flight, published_tee_time=sheet.compute_tee_time(flight)) for flight in sheet.flights)
    return replace(sheet, flights=tuple(flights))
