from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils.text import Truncator

from apps.accounts.models import User
from apps.announcements.models import Announcement
from apps.common.errors import ConflictError
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_users
from apps.registrations.models import Registration, RegistrationStatus
from apps.tours.models import Tour
from apps.tours.selectors import get_tour

NOTIFICATION_EXCERPT_LENGTH = 160
RECIPIENT_STATUSES = (RegistrationStatus.SUBMITTED, RegistrationStatus.WAITLISTED)


def select_recipients(*, tour: Tour) -> QuerySet[Registration]:
    return tour.registrations.filter(status__in=RECIPIENT_STATUSES)


@transaction.atomic
def send_announcement(*, tour_id: UUID, announcement_id: UUID, author: User, text: str) -> Announcement:
    tour = get_tour(tour_id=tour_id)
    announcement, is_new = Announcement.objects.get_or_create(
        id=announcement_id, defaults={"tour": tour, "author": author, "text": text}
    )
    if (announcement.tour_id, announcement.text) != (tour_id, text):
        raise ConflictError("announcement_exists", "An earlier version of this message was already sent.")
    if is_new:
        notify_users(
            user_ids=select_recipients(tour=tour).values_list("user_id", flat=True),
            text=f"{tour.title}: {Truncator(text).chars(NOTIFICATION_EXCERPT_LENGTH)}",
            notification_type=NotificationType.ANNOUNCEMENT,
            screen=NotificationScreen.SUMMARY,
            tour_id=tour_id,
            ref_id=announcement_id,
        )
    return announcement
