from collections import defaultdict
from dataclasses import replace
from uuid import UUID

from apps.flights.selectors import select_accepted_members
from apps.groups.selectors import select_joined_members
from apps.registrations.models import RegistrationStatus, StopChoice
from apps.tee_sheets.models import TeeSchedule
from apps.tee_sheets.sheets import Player, SheetFlight, TeeSheet, order_flights
from apps.tours.models import Tour


def load_sheets(*, tour: Tour) -> list[TeeSheet]:
    """Return the tee sheet of each stop, in the order of the stops, with four queries."""
    players_by_stop_id = load_players(tour=tour)
    flights_by_stop_id = load_flights(tour=tour, players_by_stop_id=players_by_stop_id)
    sheets = []
    for stop in tour.stops.select_related("tee_schedule"):
        schedule = getattr(stop, "tee_schedule", None) or TeeSchedule()
        flights = flights_by_stop_id[stop.id]
        placed_user_ids = {player.user_id for flight in flights for player in flight.players}
        players = players_by_stop_id[stop.id].values()
        sheet = TeeSheet(
            stop=stop,
            first_tee_time=schedule.first_tee_time,
            interval_minutes=schedule.interval_minutes,
            is_published=schedule.is_published,
            flights=(),
            unplaced_players=tuple(player for player in players if player.user_id not in placed_user_ids),
        )
        sheets.append(order_flights(sheet, flights))
    return sheets


def load_players(*, tour: Tour) -> defaultdict[UUID, dict[UUID, Player]]:
    """Return each stop's players by user id, in the order of their names."""
    group_id_by_user_id = dict(select_joined_members().filter(tour=tour).values_list("user_id", "group_id"))
    choices = (
        StopChoice.objects.filter(registration__tour=tour, registration__status=RegistrationStatus.SUBMITTED)
        .order_by("registration__user__name", "registration__user_id")
        .values_list(
            "stop_id",
            "registration__user_id",
            "registration__user__name",
            "registration__user__handicap",
            "holes",
        )
    )
    players_by_stop_id: defaultdict[UUID, dict[UUID, Player]] = defaultdict(dict)
    for stop_id, user_id, name, handicap, holes in choices:
        group_id = group_id_by_user_id.get(user_id)
        players_by_stop_id[stop_id][user_id] = Player(user_id, name, handicap, holes, group_id)
    return players_by_stop_id


def load_flights(
    *, tour: Tour, players_by_stop_id: defaultdict[UUID, dict[UUID, Player]]
) -> defaultdict[UUID, list[SheetFlight]]:
    """Return each stop's flights, oldest first."""
    members = (
        select_accepted_members()
        .filter(tour=tour)
        .order_by("flight__created_at", "flight_id", "accepted_at", "created_at")
        .values_list(
            "stop_id",
            "user_id",
            "is_drawn",
            "flight_id",
            "flight__creator_id",
            "flight__tee_slot__index",
            "flight__tee_time",
        )
    )
    flight_by_key: dict[tuple[UUID, UUID], SheetFlight] = {}
    for stop_id, user_id, is_drawn, flight_id, creator_id, slot_index, tee_time in members:
        player = players_by_stop_id[stop_id].get(user_id)
        # Without the tour lock, a golfer can register and join a flight between the two queries.
        if player is None:
            continue
        flight = flight_by_key.get((stop_id, flight_id))
        players = (*(flight.players if flight else ()), replace(player, is_drawn=is_drawn))
        flight_by_key[stop_id, flight_id] = SheetFlight(flight_id, creator_id, players, slot_index, tee_time)

    flights_by_stop_id = defaultdict(list)
    for (stop_id, _), flight in flight_by_key.items():
        flights_by_stop_id[stop_id].append(flight)
    return flights_by_stop_id
