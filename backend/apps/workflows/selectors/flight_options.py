"""Flights for a golfer without one, and golfers for a flight with an open spot."""

from collections.abc import Collection, Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from django.db.models import Avg, Count, Exists, F, OuterRef, Q

from apps.accounts.models import User
from apps.common.conditions import match_any
from apps.common.match_requests import RequestStatus
from apps.flights.models import FLIGHT_CAPACITY, Flight, FlightMember
from apps.flights.selectors import FlightRoster, list_rosters, select_accepted_members
from apps.registrations.models import Holes, RegistrationStatus, StopChoice
from apps.workflows.selectors.ranking import (
    MatchOption,
    OptionKind,
    Player,
    Selection,
    join_reasons,
    order_by_handicap_distance,
    order_matches_first,
)

SIMILAR_HANDICAP_DISTANCE = Decimal(5)


def list_flight_options(
    *,
    user: User,
    choices: Sequence[StopChoice],
    group_mate_ids: Mapping[UUID, Collection[UUID]],
    selection: Selection,
) -> list[MatchOption]:
    """Rank by the creator's holes, group members, then the distance to the flight's mean handicap.

    `choices` are those of `user` at stops where they have no flight. `group_mate_ids` is keyed by tour.
    """
    if not choices:
        return []
    choice_by_stop_id = {choice.stop_id: choice for choice in choices}
    same_holes_choices = StopChoice.objects.filter(
        match_any(
            Q(holes=holes, stop_id__in=[choice.stop_id for choice in choices if choice.holes == holes])
            for holes in Holes.values
        ),
        stop=OuterRef("stop"),
        registration__user=OuterRef("creator"),
        registration__status=RegistrationStatus.SUBMITTED,
    )
    is_group_mate = match_any(
        Q(tour_id=tour_id, members__user_id__in=user_ids) for tour_id, user_ids in group_mate_ids.items()
    )
    own_requests = FlightMember.objects.filter(user=user, status__in=selection.excluded_statuses)
    flights = (
        Flight.objects.filter(stop_id__in=choice_by_stop_id, members__status=RequestStatus.ACCEPTED)
        .exclude(id__in=own_requests.values("flight_id"))
        .annotate(
            member_count=Count("members"),
            group_mate_count=Count("members", filter=is_group_mate),
            mean_handicap=Avg("members__user__handicap"),
        )
        .filter(member_count__lt=FLIGHT_CAPACITY)
        .order_by(
            order_matches_first(Exists(same_holes_choices)),
            "-group_mate_count",
            order_by_handicap_distance(handicap=F("mean_handicap"), user=user),
            "created_at",
        )
    )
    flight_ids = [
        flight.id for flight in selection.select_rows(flights, name_path="creator__name", partition="stop_id")
    ]
    rosters = sorted(
        list_rosters(flight_ids=flight_ids), key=lambda roster: flight_ids.index(roster.flight.id)
    )
    return [
        build_flight_option(
            user=user,
            roster=roster,
            choice=choice_by_stop_id[roster.flight.stop_id],
            group_mate_ids=group_mate_ids[roster.flight.tour_id],
        )
        for roster in rosters
    ]


def build_flight_option(
    *, user: User, roster: FlightRoster, choice: StopChoice, group_mate_ids: Collection[UUID]
) -> MatchOption:
    flight = roster.flight
    handicaps = [member.user.handicap for member in roster.members if member.user.handicap is not None]
    return MatchOption(
        id=flight.id,
        tour_id=flight.tour_id,
        kind=OptionKind.FLIGHT,
        golfer=roster.get_member(flight.creator_id).user,
        reason=join_reasons(
            describe_holes(holes=roster.holes_by_user_id[flight.creator_id], own_holes=choice.holes),
            "With your group" if roster.user_ids.intersection(group_mate_ids) else None,
            describe_handicap(
                user=user, handicap=sum(handicaps) / Decimal(len(handicaps)) if handicaps else None
            ),
        ),
        flight_id=flight.id,
        stop=choice.stop,
        open_spot_count=roster.open_spot_count,
        players=list_players(roster),
    )


def list_flight_seekers(
    *, user: User, flight: Flight, choice: StopChoice, group_mate_ids: Collection[UUID], selection: Selection
) -> list[MatchOption]:
    """Rank the golfers whom `user` can invite to `flight` by holes, group, then handicap distance."""
    seeker = OuterRef("registration__user")
    seeker_choices = (
        StopChoice.objects.filter(
            ~Exists(select_accepted_members().filter(stop=choice.stop, user=seeker)),
            ~Exists(flight.members.filter(user=seeker, status__in=selection.excluded_statuses)),
            stop=choice.stop,
            registration__status=RegistrationStatus.SUBMITTED,
        )
        .select_related("registration__user")
        .order_by(
            order_matches_first(Q(holes=choice.holes)),
            order_matches_first(Q(registration__user_id__in=group_mate_ids)),
            order_by_handicap_distance(handicap=F("registration__user__handicap"), user=user),
            "id",
        )
    )
    rows = selection.select_rows(seeker_choices, name_path="registration__user__name", partition="stop_id")
    return [
        MatchOption(
            id=row.registration.user_id,
            tour_id=flight.tour_id,
            kind=OptionKind.FLIGHT_SEEKER,
            golfer=row.registration.user,
            reason=join_reasons(
                describe_holes(holes=row.holes, own_holes=choice.holes),
                "In your group" if row.registration.user_id in group_mate_ids else None,
                describe_handicap(user=user, handicap=row.registration.user.handicap),
            ),
            flight_id=flight.id,
            stop=choice.stop,
        )
        for row in rows
    ]


def list_players(roster: FlightRoster) -> list[Player]:
    return [Player(member.user, roster.holes_by_user_id[member.user_id]) for member in roster.members]


def describe_holes(*, holes: int, own_holes: int) -> str:
    return f"Also {holes} holes" if holes == own_holes else f"{holes} holes"


def describe_handicap(*, user: User, handicap: Decimal | None) -> str | None:
    if user.handicap is None or handicap is None or abs(user.handicap - handicap) > SIMILAR_HANDICAP_DISTANCE:
        return None
    return "Similar handicap"
