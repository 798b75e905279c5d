import uuid

import factory

from apps.accounts.tests.factories import UserFactory
from apps.notifications.models import Notification, NotificationScreen, NotificationType


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(UserFactory)
    type = NotificationType.GROUP_CHANGE
    screen = NotificationScreen.GROUP
    tour_id = factory.LazyFunction(uuid.uuid4)
    ref_id = factory.LazyAttribute(lambda notification: str(notification.tour_id))
    text = factory.Sequence(lambda index: f"Notification {index}")
