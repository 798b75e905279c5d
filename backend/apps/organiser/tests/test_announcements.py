import uuid

import pytest

from apps.accounts.tests.factories import create_client
from apps.notifications.models import Notification
from apps.organiser.tests.tour_requests import TOURS_URL, create_organiser_client
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import TourFactory

pytestmark = pytest.mark.django_db


def announce(tour, **fields):
    body = {"id": uuid.uuid4(), "text": "Dinner is at 8.", **fields}
    return create_organiser_client().post(f"{TOURS_URL}/{tour.id}/announcements", body)


def test_an_announcement_reaches_registered_and_waitlisted_golfers():
    tour = TourFactory()
    for status in ("submitted", "waitlisted", "draft", "cancelled"):
        RegistrationFactory(tour=tour, status=status, user__name=status)

    announce(tour)

    assert set(Notification.objects.values_list("user__name", flat=True)) == {"submitted", "waitlisted"}


def test_a_retried_announcement_notifies_once():
    tour = RegistrationFactory().tour

    announce(tour, id=announce(tour).json()["id"])

    assert Notification.objects.get().text == "Margalla Spring Tour: Dinner is at 8."


def test_announcements_stay_on_the_summary_newest_first():
    registration = RegistrationFactory()
    announce(registration.tour, text="First")
    announce(registration.tour, text="Second")

    summary = create_client(registration.user).get(f"/api/v1/tours/{registration.tour_id}/summary").json()

    assert [announcement["text"] for announcement in summary["announcements"]] == ["Second", "First"]


def test_the_organiser_sees_how_many_golfers_a_message_reaches():
    tour = RegistrationFactory().tour

    assert create_organiser_client().get(f"{TOURS_URL}/{tour.id}/announcements").json()["recipientCount"] == 1


@pytest.mark.parametrize("text", ["  ", "x" * 5_001], ids=["blank", "too long"])
def test_an_invalid_text_is_refused(text):
    assert announce(TourFactory(), text=text).status_code == 400
