"""Cars and rooms that a leader or an organiser assigns. They take effect at once, as accepted.

The caller holds the tour lock. `allowed_user_ids` are the golfers whose arrangements `actor` may change:
a leader's group, or None for an organiser.
"""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Q

from apps.accounts.models import User
from apps.carpools.models import CarSeat
from apps.carpools.selectors import find_carpool, get_carpool
from apps.carpools.services import accept_seat, cancel_seat
from apps.common.errors import ConflictError, InvalidInputError, NotFoundError
from apps.common.match_requests import RequestStatus
from apps.registrations.selectors import get_participating_golfer
from apps.rooms.models import RoomShare
from apps.rooms.selectors import select_room_shares
from apps.rooms.services import accept_room_share, cancel_room_share
from apps.tours.models import Tour
from apps.workflows.selectors.room_options import is_same_gender_pair


def assign_car(
    *, tour: Tour, user_id: UUID, car_id: UUID | None, actor: User, allowed_user_ids: Collection[UUID] | None
) -> None:
    """Seat `user_id` in `car_id`, or with None take them out of their seat."""
    require_allowed(user_ids=[user_id], allowed_user_ids=allowed_user_ids)
    passenger = get_participating_golfer(tour_id=tour.id, user_id=user_id, actor=actor)
    current_carpool = find_carpool(tour_id=tour.id, user_id=user_id)
    if current_carpool is not None:
        if current_carpool.car.id == car_id:
            return
        if current_carpool.car.driver_id == user_id:
            raise ConflictError(
                "is_driver", f"{passenger.name} is driving, and has to cancel that car first."
            )
        require_allowed(user_ids=[current_carpool.car.driver_id], allowed_user_ids=allowed_user_ids)
        cancel_seat(tour=tour, seat=current_carpool.get_seat(user_id), actor=actor)
    if car_id is None:
        return

    car = get_carpool(car_id=car_id).car
    if car.tour_id != tour.id:
        raise NotFoundError("car_not_found", "This car is not listed for this tour.")
    require_allowed(user_ids=[car.driver_id], allowed_user_ids=allowed_user_ids)
    pending_seat = car.seats.filter(user=passenger, status=RequestStatus.REQUESTED).first()
    accept_seat(tour=tour, seat=pending_seat or CarSeat(car=car, tour=tour, user=passenger), actor=actor)


def assign_room(
    *,
    tour: Tour,
    user_id: UUID,
    partner_id: UUID | None,
    actor: User,
    allowed_user_ids: Collection[UUID] | None,
) -> None:
    """Pair `user_id` with `partner_id`, or with None end their share."""
    if partner_id == user_id:
        raise InvalidInputError({"partner_id": "Choose two different golfers."})
    pair_ids = {user_id} if partner_id is None else {user_id, partner_id}
    require_allowed(user_ids=pair_ids, allowed_user_ids=allowed_user_ids)
    golfers = [
        get_participating_golfer(tour_id=tour.id, user_id=golfer_id, actor=actor) for golfer_id in pair_ids
    ]
    if partner_id is not None and not is_same_gender_pair(*golfers):
        raise ConflictError(
            "room_needs_consent", "These two cannot be assigned one room. In a group, one can ask the other."
        )

    shares = select_room_shares().filter(tour=tour)
    for share in shares.filter(
        Q(requester_id__in=pair_ids) | Q(partner_id__in=pair_ids), status=RequestStatus.ACCEPTED
    ):
        if {share.requester_id, share.partner_id} == pair_ids:
            return
        require_allowed(user_ids=[share.requester_id, share.partner_id], allowed_user_ids=allowed_user_ids)
        cancel_room_share(tour=tour, share=share, actor=actor)
    if partner_id is None:
        return

    pending_share = shares.filter(
        requester_id__in=pair_ids, partner_id__in=pair_ids, status=RequestStatus.REQUESTED
    ).first()
    share = pending_share or RoomShare(tour=tour, requester=golfers[0], partner=golfers[1])
    accept_room_share(tour=tour, share=share, actor=actor)


def require_allowed(*, user_ids: Collection[UUID], allowed_user_ids: Collection[UUID] | None) -> None:
    if allowed_user_ids is not None and not set(user_ids) <= set(allowed_user_ids):
        raise ConflictError(
            "outside_group", "This involves a golfer outside your group, so you cannot change it."
        )
