from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from apps.common.match_requests import RequestStatus
from apps.registrations.selectors import get_participant
from apps.rooms.selectors import find_room_occupant, select_room_shares
from apps.tours.models import TourStatus
from apps.workflows.selectors.bill_effects import calculate_sharing_effect
from apps.workflows.selectors.board import Board, PendingRequest
from apps.workflows.selectors.companions import MyRoom, build_my_room
from apps.workflows.selectors.pending_requests import MatchType
from apps.workflows.selectors.ranking import ListPage, load_group_mates
from apps.workflows.selectors.room_options import list_room_options


@dataclass(frozen=True)
class RoomBoard(Board):
    my_room: MyRoom | None


def build_room_board(*, tour_id: UUID, user_id: UUID, page: ListPage) -> RoomBoard:
    registration = get_participant(tour_id=tour_id, user_id=user_id)
    tour = registration.tour
    occupant = find_room_occupant(tour_id=tour_id, user_id=user_id)
    if occupant is not None:
        return RoomBoard(registration, [], page, [], my_room=build_my_room(tour=tour, occupant=occupant))

    shares = select_room_shares().filter(
        Q(requester_id=user_id) | Q(partner_id=user_id), tour=tour, status=RequestStatus.REQUESTED
    )
    requests = [
        PendingRequest(
            request=share,
            match_type=MatchType.ROOMS,
            golfer=share.partner if share.requester_id == user_id else share.requester,
            description="You asked to share a room"
            if share.requester_id == user_id
            else "Asks to share a room",
            bill_effect=calculate_sharing_effect(tour=tour),
        )
        for share in shares.order_by("created_at")
    ]
    options = []
    if tour.status == TourStatus.OPEN:
        group_mates = load_group_mates(user=registration.user, tour_ids=[tour_id])
        options = list_room_options(registrations=[registration], group_mates=group_mates, selection=page)
    return RoomBoard(registration, requests, page, options, my_room=None)
