from django.db.models import QuerySet

from apps.accounts.models import User
from apps.notifications.models import Notification


def select_notifications(*, user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(user=user)


def count_unread_notifications(*, user: User) -> int:
    return select_notifications(user=user).filter(read=False).count()
