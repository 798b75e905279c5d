from datetime import timedelta

import pytest
from django.utils import timezone

from apps.announcements.tasks import send_deadline_reminders, send_departure_reminders
from apps.notifications.models import Notification
from apps.registrations.tests.factories import DraftFactory, RegistrationFactory
from apps.tours.models import TourState
from apps.tours.tests.factories import TourFactory

pytestmark = pytest.mark.django_db


def create_tour_with_golfers(**fields):
    tour = TourFactory(**fields)
    DraftFactory(tour=tour, user__name="Unfinished")
    RegistrationFactory(tour=tour, user__name="Registered")


def list_notified_names():
    return list(Notification.objects.values_list("user__name", flat=True))


@pytest.mark.parametrize(("hours_left", "expected_names"), [(49, []), (47, ["Unfinished"]), (-1, [])])
def test_drafts_are_reminded_in_the_last_48_hours(hours_left, expected_names):
    create_tour_with_golfers(registration_closes_at=timezone.now() + timedelta(hours=hours_left))

    send_deadline_reminders()

    assert list_notified_names() == expected_names


@pytest.mark.parametrize(("days_left", "expected_names"), [(2, []), (1, ["Registered"]), (0, [])])
def test_golfers_are_reminded_the_day_before_departure(days_left, expected_names):
    create_tour_with_golfers(start_date=timezone.localdate() + timedelta(days=days_left))

    send_departure_reminders()

    assert list_notified_names() == expected_names


@pytest.mark.parametrize("send_reminders", [send_deadline_reminders, send_departure_reminders])
@pytest.mark.parametrize(("state", "expected_count"), [(TourState.PUBLISHED, 1), (TourState.CANCELLED, 0)])
def test_a_job_that_runs_twice_notifies_once_for_a_running_tour(send_reminders, state, expected_count):
    create_tour_with_golfers(
        state=state,
        start_date=timezone.localdate() + timedelta(days=1),
        registration_closes_at=timezone.now() + timedelta(hours=1),
    )

    send_reminders()
    send_reminders()

    assert Notification.objects.count() == expected_count
