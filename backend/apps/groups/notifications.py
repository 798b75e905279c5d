"""What members and invitees are told about their group."""

from collections.abc import Iterable
from uuid import UUID

from apps.accounts.models import User
from apps.groups.models import Group
from apps.groups.selectors import list_joined_user_ids
from apps.notifications.live_updates import publish_invalidation
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import delete_request_notifications, notify_users


def notify_members(*, group: Group, text: str, excluded_user_id: UUID) -> None:
    """Notify the joined members of `group`. The open apps of `excluded_user_id` only refetch."""
    notify_users(
        user_ids=[user_id for user_id in list_joined_user_ids(group=group) if user_id != excluded_user_id],
        text=text,
        notification_type=NotificationType.GROUP_CHANGE,
        screen=NotificationScreen.GROUP,
        tour_id=group.tour_id,
        ref_id=group.id,
    )
    publish_invalidation(user_ids=[excluded_user_id])


def publish_group_invalidation(*, group: Group) -> None:
    publish_invalidation(user_ids=list_joined_user_ids(group=group))


def notify_new_leader(*, group: Group, previous_leader: User) -> None:
    departure = f"{previous_leader.name} left your group for {group.tour.title}."
    notify_users(
        user_ids=[group.leader_id],
        text=f"{departure} You now lead it.",
        notification_type=NotificationType.GROUP_CHANGE,
        screen=NotificationScreen.GROUP,
        tour_id=group.tour_id,
        ref_id=group.id,
    )
    notify_members(
        group=group, text=f"{departure} {group.leader.name} now leads it.", excluded_user_id=group.leader_id
    )


def notify_removal(*, group: Group, user: User) -> None:
    notify_users(
        user_ids=[user.id],
        text=f"{group.leader.name} removed you from their group for {group.tour.title}.",
        notification_type=NotificationType.GROUP_CHANGE,
        screen=NotificationScreen.TOUR,
        tour_id=group.tour_id,
    )
    notify_members(
        group=group,
        text=f"{group.leader.name} removed {user.name} from your group for {group.tour.title}.",
        excluded_user_id=group.leader_id,
    )


def notify_invitee(*, group: Group, phone: str) -> None:
    """A `phone` without an account gets no notification, and finds the invitation on Home after sign-up."""
    notify_users(
        user_ids=list_user_ids(phones=[phone]),
        text=f"{group.leader.name} invited you to their group for {group.tour.title}.",
        notification_type=NotificationType.INVITE,
        screen=NotificationScreen.INVITE,
        tour_id=group.tour_id,
        ref_id=group.invite_code,
    )


def delete_invite_notifications(*, group: Group, phones: Iterable[str]) -> None:
    user_ids = list_user_ids(phones=phones)
    delete_request_notifications(ref_ids=[group.invite_code], user_ids=user_ids)
    publish_invalidation(user_ids=user_ids)


def list_user_ids(*, phones: Iterable[str]) -> list[UUID]:
    return list(User.objects.filter(phone__in=phones).values_list("id", flat=True))
