from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.common.models import BaseModel


class NotificationType(models.TextChoices):
    INVITE = "invite"
    REQUEST = "request"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    GROUP_CHANGE = "groupChange"
    FLIGHT_CHANGE = "flightChange"
    CAR_CHANGE = "carChange"
    TOUR_CHANGE = "tourChange"
    REGISTRATION_CHANGE = "registrationChange"
    PAYMENT = "payment"
    ANNOUNCEMENT = "announcement"
    REMINDER = "reminder"


class NotificationScreen(models.TextChoices):
    """The screen of the app that a notification opens."""

    TOUR = "tour"
    WIZARD = "wizard"
    SUMMARY = "summary"
    INVOICE = "invoice"
    GROUP = "group"
    INVITE = "invite"
    CARPOOL = "carpool"
    FLIGHTS = "flights"
    ROOMS = "rooms"
    ORGANISER_REGISTRATION = "organiserRegistration"


class Notification(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="notifications")
    type = models.CharField(max_length=20, choices=NotificationType)
    screen = models.CharField(max_length=24, choices=NotificationScreen)
    # Not a foreign key: tours are a higher layer, and a notification outlives its subject.
    tour_id = models.UUIDField()
    ref_id = models.CharField(max_length=36, db_index=True)
    text = models.TextField()
    read = models.BooleanField(default=False)
    # A user receives at most one notification with a given non-empty key.
    deduplication_key = models.CharField(max_length=120, blank=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"], name="notification_list_index")]
        constraints = [
            models.UniqueConstraint(
                fields=["user", "deduplication_key"],
                condition=~Q(deduplication_key=""),
                name="unique_notification_key",
            ),
        ]
