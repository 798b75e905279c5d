"""Writes to room shares. The caller holds the tour lock and has checked the deadline and the pair."""

from django.db.models import Q

from apps.accounts.models import User
from apps.common.errors import ConflictError
from apps.common.formatting import format_amount
from apps.common.match_requests import RequestStatus
from apps.matches.services import set_request_status, withdraw_requests
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_each_user
from apps.registrations.models import RoomType
from apps.registrations.services import replace_choice
from apps.rooms.models import RoomOccupant, RoomShare
from apps.rooms.selectors import select_room_shares
from apps.tours.models import Tour


def require_no_room_mate(*, tour: Tour, golfers: list[User]) -> None:
    occupant = RoomOccupant.objects.filter(tour=tour, user__in=golfers).select_related("user").first()
    if occupant is not None:
        raise ConflictError("already_sharing", f"{occupant.user.name} already has a room-mate.")


def accept_room_share(*, tour: Tour, share: RoomShare, actor: User) -> None:
    require_no_room_mate(tour=tour, golfers=[share.requester, share.partner])
    set_request_status(request=share, status=RequestStatus.ACCEPTED)
    RoomOccupant.objects.bulk_create(
        RoomOccupant(
            room_share=share,
            tour=tour,
            user=golfer,
            room_mate=room_mate,
            previous_room_type=replace_choice(
                tour_id=tour.id, user_id=golfer.id, field_name="room_type", value=RoomType.SHARED
            ),
        )
        for golfer, room_mate in list_pairings(share)
    )
    for golfer in (share.requester, share.partner):
        withdraw_room_requests(tour=tour, user=golfer)
    notify_each_user(
        text_by_user_id={
            golfer.id: f"You share a room with {room_mate.name} on {tour.title}, "
            f"at {format_amount(tour.shared_room_fee)} each."
            for golfer, room_mate in list_pairings(share)
            if golfer.id != actor.id
        },
        notification_type=NotificationType.ACCEPTED,
        screen=NotificationScreen.ROOMS,
        tour_id=tour.id,
        ref_id=share.id,
    )


def cancel_room_share(*, tour: Tour, share: RoomShare, actor: User) -> None:
    """Cancel an accepted share, which puts both golfers on the single rate."""
    set_request_status(request=share, status=RequestStatus.CANCELLED)
    for occupant in share.occupants.exclude(previous_room_type=RoomType.SHARED):
        replace_choice(
            tour_id=tour.id,
            user_id=occupant.user_id,
            field_name="room_type",
            value=occupant.previous_room_type,
        )
    share.occupants.all().delete()
    notify_each_user(
        text_by_user_id={
            golfer.id: f"Your room share with {room_mate.name} on {tour.title} was cancelled. "
            f"You pay the single rate, {format_amount(tour.single_room_fee)}."
            for golfer, room_mate in list_pairings(share)
            if golfer.id != actor.id
        },
        notification_type=NotificationType.CANCELLED,
        screen=NotificationScreen.ROOMS,
        tour_id=tour.id,
        ref_id=share.id,
    )


def release_room(*, tour: Tour, user: User, actor: User) -> None:
    """Cancel the room share of `user`, and their pending room requests."""
    share = select_room_shares().filter(tour=tour, occupants__user=user).first()
    if share is not None:
        cancel_room_share(tour=tour, share=share, actor=actor)
    withdraw_room_requests(tour=tour, user=user)


def withdraw_room_requests(*, tour: Tour, user: User) -> None:
    withdraw_requests(
        requests=RoomShare.objects.filter(
            Q(requester=user) | Q(partner=user), tour=tour, status=RequestStatus.REQUESTED
        ),
        golfer_ids=[user.id],
        text=f"{user.name} is no longer looking for a room-mate on {tour.title}.",
        screen=NotificationScreen.ROOMS,
        tour_id=tour.id,
    )


def list_pairings(share: RoomShare) -> list[tuple[User, User]]:
    """Return each golfer of `share` with their room-mate."""
    return [(share.requester, share.partner), (share.partner, share.requester)]
