from apps.accounts.models import Role, User
from apps.groups.selectors import select_joined_members
from apps.notifications.live_updates import publish_invalidation
from apps.notifications.models import Notification, NotificationScreen, NotificationType
from apps.notifications.services import notify_users
from apps.registrations.models import Registration


def publish_progress(*, registration: Registration) -> None:
    """Refresh the Group screen of the golfer's group mates, which shows each member's step."""
    group_mates = select_joined_members().filter(
        tour_id=registration.tour_id, group__members__user_id=registration.user_id
    )
    user_ids = set(group_mates.values_list("user__id", flat=True))
    publish_invalidation(user_ids=user_ids - {registration.user_id})


def notify_organiser_action(*, registration: Registration, organiser: User, action: str) -> None:
    """Tell the golfer what `organiser` did. `action` completes "<organiser> <action> <tour>"."""
    if organiser.id == registration.user_id:
        return
    text = f"{organiser.name}, the organiser, {action} {registration.tour.title}."
    # The wizard saves after every tap, which must not fill the golfer's list with copies.
    Notification.objects.filter(user_id=registration.user_id, text=text, read=False).delete()
    notify_users(
        user_ids=[registration.user_id],
        text=text,
        notification_type=NotificationType.REGISTRATION_CHANGE,
        screen=NotificationScreen.SUMMARY,
        tour_id=registration.tour_id,
        ref_id=registration.id,
    )


def notify_late_cancellation(*, registration: Registration) -> None:
    organisers = User.objects.filter(role=Role.ORGANISER).exclude(id=registration.user_id)
    notify_users(
        user_ids=organisers.values_list("id", flat=True),
        text=f"{registration.user.name} cancelled {registration.tour.title} after the deadline.",
        notification_type=NotificationType.CANCELLED,
        screen=NotificationScreen.ORGANISER_REGISTRATION,
        tour_id=registration.tour_id,
        ref_id=registration.id,
    )
