"""New requests and offers, for every match type."""

from collections.abc import Callable
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from apps.accounts.models import User
from apps.carpools.models import CarSeat
from apps.carpools.selectors import get_car, get_carpool
from apps.carpools.services import require_free_seat
from apps.common.errors import ConflictError, ForbiddenError, InvalidInputError
from apps.common.limits import MAX_PENDING_REQUEST_COUNT
from apps.common.match_requests import ACTIVE_STATUSES, RequestStatus
from apps.flights.models import FlightMember
from apps.flights.selectors import get_flight, get_roster
from apps.flights.services import require_open_spot
from apps.notifications.models import NotificationType
from apps.notifications.services import notify_users
from apps.registrations.selectors import get_participant, get_participating_golfer
from apps.rooms.models import RoomShare
from apps.rooms.services import require_no_room_mate
from apps.tours.models import Tour
from apps.tours.services import lock_open_tour
from apps.workflows.selectors.pending_requests import list_pending_requests
from apps.workflows.services.request_answers import (
    FLIGHT_HANDLER,
    ROOM_HANDLER,
    SEAT_HANDLER,
    MatchHandler,
    Request,
    accept_request,
    require_eligible_room_mates,
)

# A declined request can be repeated once.
MAX_DECLINE_COUNT = 2


@transaction.atomic
def send_seat_request(*, car_id: UUID, actor: User, user_id: UUID | None) -> CarSeat:
    """Ask for a seat, or with `user_id` offer one as the driver."""
    tour = lock_open_tour(tour_id=get_car(car_id=car_id).tour_id)
    carpool = get_carpool(car_id=car_id)
    passenger = get_guest(tour=tour, actor=actor, host_id=carpool.car.driver_id, user_id=user_id)
    is_offer = passenger != actor
    return send_request(
        handler=SEAT_HANDLER,
        request=CarSeat(car=carpool.car, tour=tour, user=passenger, is_offer=is_offer),
        same_parties=Q(car__driver_id=carpool.car.driver_id, user=passenger),
        require_availability=lambda: require_free_seat(carpool=carpool, passenger=passenger),
        actor=actor,
        text=f"{actor.name} {'offers you a seat' if is_offer else 'asks for a seat in your car'} "
        f"for {tour.title}.",
    )


@transaction.atomic
def send_flight_request(*, flight_id: UUID, actor: User, user_id: UUID | None) -> FlightMember:
    """Ask to join a flight, or with `user_id` invite a golfer as its creator."""
    flight = get_flight(flight_id=flight_id)
    tour = lock_open_tour(tour_id=flight.tour_id)
    roster = get_roster(flight_id=flight_id)
    golfer = get_guest(tour=tour, actor=actor, host_id=roster.flight.creator_id, user_id=user_id)
    is_offer = golfer != actor
    return send_request(
        handler=FLIGHT_HANDLER,
        request=FlightMember(
            flight=roster.flight, tour=tour, stop=flight.stop, user=golfer, is_offer=is_offer
        ),
        same_parties=Q(flight_id=flight_id, user=golfer),
        require_availability=lambda: require_open_spot(roster=roster, golfer=golfer),
        actor=actor,
        text=f"{actor.name} {'invites you to their' if is_offer else 'asks to join your'} flight "
        f"at {flight.stop.course_name}.",
    )


@transaction.atomic
def send_room_request(*, tour_id: UUID, actor: User, partner_id: UUID) -> RoomShare:
    tour = lock_open_tour(tour_id=tour_id)
    if partner_id == actor.id:
        raise InvalidInputError({"partner_id": "Choose another golfer as your room-mate."})
    get_participant(tour_id=tour_id, user_id=actor.id)
    partner = get_participating_golfer(tour_id=tour_id, user_id=partner_id, actor=actor)
    require_eligible_room_mates(tour=tour, requester=actor, partner=partner)
    return send_request(
        handler=ROOM_HANDLER,
        request=RoomShare(tour=tour, requester=actor, partner=partner),
        same_parties=Q(requester=actor, partner=partner) | Q(requester=partner, partner=actor),
        require_availability=lambda: require_no_room_mate(tour=tour, golfers=[actor, partner]),
        actor=actor,
        text=f"{actor.name} asks to share a room with you on {tour.title}.",
    )


def get_guest(*, tour: Tour, actor: User, host_id: UUID, user_id: UUID | None) -> User:
    """Return the golfer who would join the car or flight of `host_id`: `user_id`, or else `actor`."""
    guest_id = user_id or actor.id
    if guest_id != actor.id and actor.id != host_id:
        raise ForbiddenError("not_host", "Only the driver or the flight's creator can offer a place.")
    if guest_id == host_id:
        raise ConflictError("already_host", "You already have a place here.")
    return get_participating_golfer(tour_id=tour.id, user_id=guest_id, actor=actor)


def send_request(
    *,
    handler: MatchHandler[Request],
    request: Request,
    same_parties: Q,
    require_availability: Callable[[], None],
    actor: User,
    text: str,
) -> Request:
    """Save the new `request`, unless an active one between `same_parties` already stands for it."""
    earlier_requests = list(handler.select_requests().filter(same_parties, tour=request.tour))
    for earlier in earlier_requests:
        if earlier.status == RequestStatus.REQUESTED and earlier.recipient_id == actor.id:
            # Both golfers have now asked for the same arrangement.
            accept_request(handler=handler, tour=request.tour, request=earlier, actor=actor)
        if earlier.status in ACTIVE_STATUSES:
            return earlier

    require_availability()
    declines = [
        each
        for each in earlier_requests
        if each.status == RequestStatus.DECLINED and each.sender_id == actor.id
    ]
    if len(declines) >= MAX_DECLINE_COUNT:
        raise ConflictError("declined_twice", "This golfer has declined twice, so you cannot ask again.")
    pending_requests = list_pending_requests(user_id=actor.id, tour_ids=[request.tour_id], is_outgoing=True)
    if len(pending_requests) >= MAX_PENDING_REQUEST_COUNT:
        raise ConflictError(
            "too_many_requests",
            f"You can have at most {MAX_PENDING_REQUEST_COUNT} requests waiting on a tour. Cancel one first.",
        )

    request.save()
    notify_users(
        user_ids=[request.recipient_id],
        text=text,
        notification_type=NotificationType.REQUEST,
        screen=handler.screen,
        tour_id=request.tour_id,
        ref_id=request.id,
    )
    return request
