"""Accept, decline and cancel, for every match type."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from apps.accounts.models import User
from apps.carpools.models import CarSeat
from apps.carpools.selectors import select_seats
from apps.carpools.services import accept_seat, cancel_seat
from apps.common.errors import ConflictError, NotFoundError
from apps.common.match_requests import TARGET_STATUSES, RequestAction, RequestStatus, validate_transition
from apps.flights.models import FlightMember
from apps.flights.selectors import select_members
from apps.flights.services import accept_member, cancel_member
from apps.matches.services import set_request_status
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_users
from apps.rooms.models import RoomShare
from apps.rooms.selectors import select_room_shares
from apps.rooms.services import accept_room_share, cancel_room_share
from apps.tours.models import Tour
from apps.tours.services import lock_tour, require_active_tour, require_open_registration
from apps.workflows.selectors.arrangements import find_group_roster
from apps.workflows.selectors.room_options import is_same_gender_pair
from apps.workflows.services.group_updates import publish_to_group_mates

Request = TypeVar("Request", CarSeat, FlightMember, RoomShare)


@dataclass(frozen=True)
class MatchHandler(Generic[Request]):
    """What differs between the match types. `accept` and `cancel` take the tour, request and actor."""

    select_requests: Callable[[], QuerySet[Request]]
    accept: Callable[[Tour, Request, User], None]
    cancel: Callable[[Tour, Request, User], None]
    screen: NotificationScreen
    request_name: str


def require_eligible_room_mates(*, tour: Tour, requester: User, partner: User) -> None:
    if is_same_gender_pair(requester, partner):
        return
    roster = find_group_roster(tour_id=tour.id, user_id=requester.id)
    if roster is None or partner not in roster.members:
        raise ConflictError(
            "room_not_eligible", "You two can share a room only when you are in the same group."
        )


def accept_eligible_room_share(tour: Tour, share: RoomShare, actor: User) -> None:
    # One of the two may have left the group since the request.
    require_eligible_room_mates(tour=tour, requester=share.requester, partner=share.partner)
    accept_room_share(tour=tour, share=share, actor=actor)


SEAT_HANDLER = MatchHandler(
    select_requests=select_seats,
    accept=lambda tour, seat, actor: accept_seat(tour=tour, seat=seat, actor=actor),
    cancel=lambda tour, seat, actor: cancel_seat(tour=tour, seat=seat, actor=actor),
    screen=NotificationScreen.CARPOOL,
    request_name="carpool request",
)
FLIGHT_HANDLER = MatchHandler(
    select_requests=select_members,
    accept=lambda tour, member, actor: accept_member(tour=tour, member=member, actor=actor),
    cancel=lambda tour, member, actor: cancel_member(tour=tour, member=member, actor=actor),
    screen=NotificationScreen.FLIGHTS,
    request_name="flight request",
)
ROOM_HANDLER = MatchHandler(
    select_requests=select_room_shares,
    accept=accept_eligible_room_share,
    cancel=lambda tour, share, actor: cancel_room_share(tour=tour, share=share, actor=actor),
    screen=NotificationScreen.ROOMS,
    request_name="room request",
)


def accept_request(*, handler: MatchHandler[Request], tour: Tour, request: Request, actor: User) -> None:
    handler.accept(tour, request, actor)
    publish_to_group_mates(tour_id=tour.id, user_ids=[request.sender_id, request.recipient_id])


@transaction.atomic
def answer_request(
    *, handler: MatchHandler[Request], request_id: UUID, action: RequestAction, actor: User
) -> Request:
    not_found_error = NotFoundError("request_not_found", "This request no longer exists.")
    requests = handler.select_requests().filter(id=request_id)
    tour_id = requests.values_list("tour_id", flat=True).first()
    if tour_id is None:
        raise not_found_error
    tour = lock_tour(tour_id=tour_id)
    request = requests.first()
    if request is None or actor.id not in (request.sender_id, request.recipient_id):
        raise not_found_error

    validate_transition(request=request, action=action, actor_id=actor.id)
    if request.status == TARGET_STATUSES[action]:
        return request
    if action == RequestAction.ACCEPT:
        require_open_registration(tour=tour)
        accept_request(handler=handler, tour=tour, request=request, actor=actor)
        return request

    require_active_tour(tour=tour)
    if request.status == RequestStatus.ACCEPTED:
        handler.cancel(tour, request, actor)
        publish_to_group_mates(tour_id=tour.id, user_ids=[request.sender_id, request.recipient_id])
        return request
    set_request_status(request=request, status=TARGET_STATUSES[action])
    is_declined = action == RequestAction.DECLINE
    outcome = "declined your" if is_declined else "cancelled a"
    notify_users(
        user_ids={request.sender_id, request.recipient_id} - {actor.id},
        text=f"{actor.name} {outcome} {handler.request_name} for {tour.title}.",
        notification_type=NotificationType.DECLINED if is_declined else NotificationType.CANCELLED,
        screen=handler.screen,
        tour_id=tour.id,
        ref_id=request.id,
    )
    return request
