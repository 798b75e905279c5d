from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from apps.common.match_requests import ACTIVE_STATUSES, RequestStatus
from apps.flights.models import FlightMember
from apps.flights.selectors import FlightRoster, list_rosters, select_members
from apps.registrations.models import Registration, StopChoice
from apps.registrations.selectors import get_participant
from apps.tours.models import Stop, TourStatus
from apps.workflows.selectors.board import Board, PendingRequest
from apps.workflows.selectors.companions import MyFlight, build_my_flight
from apps.workflows.selectors.flight_options import list_flight_options, list_flight_seekers, list_players
from apps.workflows.selectors.pending_requests import MatchType
from apps.workflows.selectors.ranking import ListPage, MatchOption, load_group_mates


@dataclass(frozen=True)
class StopFlight:
    stop: Stop
    holes: int
    my_flight: MyFlight | None


@dataclass(frozen=True)
class FlightBoard(Board):
    stops: list[StopFlight]
    # The stop that `results` belong to.
    stop_id: UUID


def build_flight_board(*, tour_id: UUID, user_id: UUID, stop_id: UUID | None, page: ListPage) -> FlightBoard:
    """List the options at `stop_id`, or at the first stop when that is None or was removed."""
    registration = get_participant(tour_id=tour_id, user_id=user_id)
    choices = list(registration.stop_choices.select_related("stop").order_by("stop__order"))
    members = (
        select_members()
        .filter(
            Q(user_id=user_id, status__in=ACTIVE_STATUSES)
            | Q(flight__creator_id=user_id, status=RequestStatus.REQUESTED),
            tour_id=tour_id,
        )
        .order_by("created_at")
    )
    rosters = {
        roster.flight.id: roster for roster in list_rosters(flight_ids={each.flight_id for each in members})
    }
    my_flights = {
        roster.flight.stop_id: build_my_flight(user_id=user_id, roster=roster)
        for roster in rosters.values()
        if user_id in roster.user_ids
    }
    choice = next((choice for choice in choices if choice.stop_id == stop_id), choices[0])
    return FlightBoard(
        registration=registration,
        requests=[
            build_pending_request(member=member, roster=rosters[member.flight_id], user_id=user_id)
            for member in members
            if member.status == RequestStatus.REQUESTED and member.flight_id in rosters
        ],
        page=page,
        options=list_options(
            registration=registration, choice=choice, my_flight=my_flights.get(choice.stop_id), page=page
        ),
        stops=[StopFlight(each.stop, each.holes, my_flights.get(each.stop_id)) for each in choices],
        stop_id=choice.stop_id,
    )


def list_options(
    *, registration: Registration, choice: StopChoice, my_flight: MyFlight | None, page: ListPage
) -> list[MatchOption]:
    if registration.tour.status != TourStatus.OPEN:
        return []
    if my_flight is not None and not (my_flight.is_creator and my_flight.open_spot_count > 0):
        return []
    user, tour_id = registration.user, registration.tour_id
    group_mates = load_group_mates(user=user, tour_ids=[tour_id])
    if my_flight is None:
        return list_flight_options(user=user, choices=[choice], group_mates=group_mates, selection=page)
    return list_flight_seekers(
        user=user,
        flight=my_flight.flight,
        choice=choice,
        group_mates=group_mates,
        selection=page,
    )


def build_pending_request(*, member: FlightMember, roster: FlightRoster, user_id: UUID) -> PendingRequest:
    if member.user_id == user_id:
        golfer = member.flight.creator
        description = "Invites you to their flight" if member.is_offer else "You asked to join their flight"
    else:
        golfer = member.user
        description = "You invited them to your flight" if member.is_offer else "Asks to join your flight"
    return PendingRequest(
        member, MatchType.FLIGHTS, golfer, description, stop=member.stop, players=list_players(roster)
    )
