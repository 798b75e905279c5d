from apps.accounts.models import Role, User
from apps.notifications.models import Notification, NotificationScreen, NotificationType
from apps.notifications.services import notify_users
from apps.registrations.models import Registration, RegistrationStatus


def notify_organiser_action(*, registration: Registration, organiser: User, action: str) -> None:
    """Tell the golfer what `organiser` did. `action` completes "<organiser> <action> <tour>"."""
    if organiser.id == registration.user_id:
        return
    text = f"{organiser.name}, the organiser, {action} {registration.tour.title}."
    # The wizard saves after every tap, which must not fill the golfer's list with copies.
    Notification.objects.filter(
        user_id=registration.user_id, tour_id=registration.tour_id, text=text, read=False
    ).delete()
    is_draft = registration.status == RegistrationStatus.DRAFT
    notify_users(
        user_ids=[registration.user_id],
        text=text,
        notification_type=NotificationType.REGISTRATION_CHANGE,
        screen=NotificationScreen.WIZARD if is_draft else NotificationScreen.SUMMARY,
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
