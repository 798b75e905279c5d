"""Reminders. Each has a deduplication key, so a job can run any number of times and notifies once."""

from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from apps.common.formatting import format_day, format_time
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_users
from apps.registrations.models import RegistrationStatus
from apps.registrations.selectors import select_participants
from apps.tours.models import Tour, TourState

DEADLINE_NOTICE = timedelta(hours=48)


@shared_task
def send_deadline_reminders() -> None:
    now = timezone.now()
    closing_tours = Tour.objects.filter(
        state=TourState.PUBLISHED, registration_closes_at__range=(now, now + DEADLINE_NOTICE)
    )
    for tour in closing_tours:
        deadline = timezone.localtime(tour.registration_closes_at)
        notify_users(
            user_ids=tour.registrations.filter(status=RegistrationStatus.DRAFT).values_list(
                "user_id", flat=True
            ),
            text=f"You have not submitted your registration for {tour.title}. "
            f"It closes on {format_day(deadline.date())} at {format_time(deadline.time())}.",
            notification_type=NotificationType.REMINDER,
            screen=NotificationScreen.WIZARD,
            tour_id=tour.id,
            deduplication_key=f"deadline:{tour.id}:{deadline.date()}",
        )


@shared_task
def send_departure_reminders() -> None:
    departing_tours = Tour.objects.filter(
        state__in=[TourState.PUBLISHED, TourState.CLOSED_EARLY],
        start_date=timezone.localdate() + timedelta(days=1),
    )
    for tour in departing_tours:
        notify_users(
            user_ids=select_participants().filter(tour=tour).values_list("user_id", flat=True),
            text=f"{tour.title} starts tomorrow. Your summary has the itinerary and your companions.",
            notification_type=NotificationType.REMINDER,
            screen=NotificationScreen.SUMMARY,
            tour_id=tour.id,
            deduplication_key=f"departure:{tour.id}:{tour.start_date}",
        )
