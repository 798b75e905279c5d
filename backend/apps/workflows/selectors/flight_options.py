"""Flights for a golfer without one, and golfers for a flight with an open spot."""

from collections.abc import Collection, Sequence
from decimal import Decimal
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Avg, Count, Exists, F, OuterRef, Q

from apps.accounts.models import User
from apps.common.match_requests import RequestStatus
from apps.flights.models import FLIGHT_CAPACITY, Flight, FlightMember
from apps.flights.selectors import FlightRoster, list_rosters
from apps.registrations.models import RegistrationStatus, StopChoice
from apps.workflows.selectors.ranking import (
    GolferProfile,
    MatchOption,
    OptionKind,
    Player,
    Selection,
    join_reasons,
)

SIMILAR_HANDICAP_DISTANCE = Decimal(5)
UNKNOWN_HANDICAP_DISTANCE = Decimal("Infinity")


def list_flight_options(
    *,
    user: User,
    choices: Sequence[StopChoice],
    group_mates: Collection[tuple[UUID, UUID]],
    selection: Selection,
) -> list[MatchOption]:
    """Rank by the creator's holes, group members, then the distance to the flight's mean handicap.

    `choices` are those of `user` at stops where they have no flight.
    """
    if not choices:
        return []
    own = {choice.stop_id: choice for choice in choices}
    own_requests = FlightMember.objects.filter(user=user, status__in=selection.excluded_statuses)
    flights = (
        Flight.objects.filter(
            stop_id__in=own,
            members__status=RequestStatus.ACCEPTED,
            creator__name__icontains=selection.search,
            creator__registrations__status=RegistrationStatus.SUBMITTED,
            creator__registrations__stop_choices__stop=F("stop"),
        )
        .exclude(id__in=own_requests.values("flight_id"))
        .annotate(
            holes=F("creator__registrations__stop_choices__holes"),
            member_count=Count("members"),
            user_ids=ArrayAgg("members__user_id"),
            mean_handicap=Avg("members__user__handicap"),
        )
        .filter(member_count__lt=FLIGHT_CAPACITY)
        .order_by("created_at")
        .values_list("id", "tour_id", "stop_id", "holes", "user_ids", "mean_handicap", named=True)
    )

    def count_group_mates(tour_id: UUID, user_ids: list[UUID]) -> int:
        return sum(mate_tour_id == tour_id and mate_id in user_ids for mate_tour_id, mate_id in group_mates)

    ranked_flights = sorted(
        flights,
        key=lambda flight: (
            flight.holes != own[flight.stop_id].holes,
            -count_group_mates(flight.tour_id, flight.user_ids),
            measure_handicap_distance(user=user, handicap=flight.mean_handicap),
        ),
    )
    selected_flights = selection.select_rows(ranked_flights, get_partition=lambda flight: flight.stop_id)
    rosters = {
        roster.flight.id: roster for roster in list_rosters(flight_ids=[each.id for each in selected_flights])
    }
    return [
        MatchOption(
            id=flight.id,
            tour_id=flight.tour_id,
            kind=OptionKind.FLIGHT,
            golfer=roster.get_member(roster.flight.creator_id).user,
            reason=join_reasons(
                describe_holes(holes=flight.holes, own_holes=own[flight.stop_id].holes),
                "With your group" if count_group_mates(flight.tour_id, flight.user_ids) else None,
                describe_handicap(user=user, handicap=flight.mean_handicap),
            ),
            flight_id=flight.id,
            stop=own[flight.stop_id].stop,
            open_spot_count=roster.open_spot_count,
            players=list_players(roster),
        )
        for flight in selected_flights
        # A flight can be deleted between the two queries.
        if (roster := rosters.get(flight.id))
    ]


def list_flight_seekers(
    *,
    user: User,
    flight: Flight,
    choice: StopChoice,
    group_mates: Collection[tuple[UUID, UUID]],
    selection: Selection,
) -> list[MatchOption]:
    """Rank the golfers whom `user` can invite to `flight` by holes, group, then handicap distance."""
    excluding_memberships = FlightMember.objects.filter(
        Q(status=RequestStatus.ACCEPTED) | Q(flight=flight, status__in=selection.excluded_statuses),
        stop=choice.stop,
        user=OuterRef("id"),
    )
    seekers = (
        User.objects.filter(
            ~Exists(excluding_memberships),
            name__icontains=selection.search,
            registrations__status=RegistrationStatus.SUBMITTED,
            registrations__stop_choices__stop=choice.stop,
        )
        .annotate(holes=F("registrations__stop_choices__holes"))
        .order_by("name", "id")
        .values_list("id", "name", "club_name", "handicap", "holes", named=True)
    )
    ranked_seekers = sorted(
        seekers,
        key=lambda seeker: (
            seeker.holes != choice.holes,
            (flight.tour_id, seeker.id) not in group_mates,
            measure_handicap_distance(user=user, handicap=seeker.handicap),
        ),
    )
    return [
        MatchOption(
            id=seeker.id,
            tour_id=flight.tour_id,
            kind=OptionKind.FLIGHT_SEEKER,
            golfer=GolferProfile(seeker.id, seeker.name, seeker.club_name, seeker.handicap),
            reason=join_reasons(
                describe_holes(holes=seeker.holes, own_holes=choice.holes),
                "In your group" if (flight.tour_id, seeker.id) in group_mates else None,
                describe_handicap(user=user, handicap=seeker.handicap),
            ),
            flight_id=flight.id,
            stop=choice.stop,
        )
        for seeker in selection.select_rows(ranked_seekers, get_partition=lambda seeker: flight.stop_id)
    ]


def list_players(roster: FlightRoster) -> list[Player]:
    return [Player(member.user, roster.holes_by_user_id[member.user_id]) for member in roster.members]


def measure_handicap_distance(*, user: User, handicap: Decimal | None) -> Decimal:
    if user.handicap is None or handicap is None:
        return UNKNOWN_HANDICAP_DISTANCE
    return abs(user.handicap - handicap)


def describe_holes(*, holes: int, own_holes: int) -> str:
    return f"Also {holes} holes" if holes == own_holes else f"{holes} holes"


def describe_handicap(*, user: User, handicap: Decimal | None) -> str | None:
    is_similar = measure_handicap_distance(user=user, handicap=handicap) <= SIMILAR_HANDICAP_DISTANCE
    return "Similar handicap" if is_similar else None
