from collections.abc import Iterable, Mapping
from uuid import UUID

from apps.accounts.models import User
from apps.notifications.live_updates import publish_invalidation
from apps.notifications.models import Notification, NotificationScreen, NotificationType
from apps.notifications.selectors import select_notifications


def notify_users(
    *,
    user_ids: Iterable[UUID],
    text: str,
    notification_type: NotificationType,
    screen: NotificationScreen,
    tour_id: UUID,
    ref_id: UUID | str | None = None,
    deduplication_key: str = "",
) -> None:
    """Send the same `text` to each of `user_ids`."""
    notify_each_user(
        text_by_user_id=dict.fromkeys(user_ids, text),
        notification_type=notification_type,
        screen=screen,
        tour_id=tour_id,
        ref_id=ref_id,
        deduplication_key=deduplication_key,
    )


def notify_each_user(
    *,
    text_by_user_id: Mapping[UUID, str],
    notification_type: NotificationType,
    screen: NotificationScreen,
    tour_id: UUID,
    ref_id: UUID | str | None = None,
    deduplication_key: str = "",
) -> None:
    """Store notifications in the current transaction. `ref_id` names the subject; the default is the tour."""
    Notification.objects.bulk_create(
        (
            Notification(
                user_id=user_id,
                text=text,
                type=notification_type,
                screen=screen,
                tour_id=tour_id,
                ref_id=str(ref_id or tour_id),
                deduplication_key=deduplication_key,
            )
            for user_id, text in text_by_user_id.items()
        ),
        ignore_conflicts=True,
    )
    publish_invalidation(user_ids=text_by_user_id)


def delete_request_notifications(
    *, ref_ids: Iterable[UUID | str], user_ids: Iterable[UUID] | None = None
) -> None:
    """Remove the notifications that asked `user_ids` (by default anyone) to answer the resolved `ref_ids`."""
    notifications = Notification.objects.filter(
        ref_id__in=[str(ref_id) for ref_id in ref_ids],
        type__in=[NotificationType.REQUEST, NotificationType.INVITE],
    )
    if user_ids is not None:
        notifications = notifications.filter(user_id__in=user_ids)
    notifications.delete()


def replace_notification_reference(*, previous_ref_id: str, ref_id: str) -> None:
    notifications = Notification.objects.filter(ref_id=previous_ref_id)
    publish_invalidation(user_ids=list(notifications.values_list("user_id", flat=True)))
    notifications.update(ref_id=ref_id)


def mark_notification_read(*, user: User, notification_id: UUID) -> None:
    """Change nothing when `notification_id` was deleted or belongs to another user."""
    select_notifications(user=user).filter(id=notification_id).update(read=True)


def mark_all_notifications_read(*, user: User) -> None:
    select_notifications(user=user).filter(read=False).update(read=True)
