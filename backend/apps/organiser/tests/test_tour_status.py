import pytest

from apps.accounts.tests.factories import UserFactory, create_client
from apps.notifications.models import Notification
from apps.organiser.tests.tour_requests import TOURS_URL, create_organiser_client, get_field_errors
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.models import Tour
from apps.tours.tests.factories import TourFactory, complete_tour, expire_deadline

pytestmark = pytest.mark.django_db


def post_action(tour, action):
    return create_organiser_client().post(f"{TOURS_URL}/{tour.id}/{action}")


@pytest.mark.parametrize(
    ("state", "action", "expected_status"),
    [
        ("draft", "publish", "open"),
        ("published", "close", "closed"),
        ("closedEarly", "reopen", "open"),
        ("published", "cancel", "cancelled"),
        ("closedEarly", "cancel", "cancelled"),
    ],
)
def test_an_action_and_its_retry_give_the_same_status(state, action, expected_status):
    tour = TourFactory(state=state)

    statuses = [post_action(tour, action).json()["status"] for _ in range(2)]

    assert statuses == [expected_status, expected_status]


def test_a_published_tour_is_visible_to_golfers():
    tour = TourFactory(state="draft")

    post_action(tour, "publish")

    assert create_client(UserFactory()).get(f"/api/v1/tours/{tour.id}").status_code == 200


def test_a_tour_without_a_stop_cannot_be_published():
    assert "stops" in get_field_errors(post_action(TourFactory(state="draft", stop_count=0), "publish"))


@pytest.mark.parametrize(("state", "action"), [("draft", "publish"), ("closedEarly", "reopen")])
def test_registration_cannot_open_after_the_deadline(state, action):
    tour = TourFactory(state=state)
    expire_deadline(tour)

    assert "registrationClosesAt" in get_field_errors(post_action(tour, action))


def test_a_late_retry_of_publish_does_not_reopen_registration():
    assert post_action(TourFactory(state="closedEarly"), "publish").json()["status"] == "closed"


def test_reopening_fills_free_places_from_the_waitlist():
    tour = TourFactory(state="closedEarly", capacity=1)
    RegistrationFactory(tour=tour, status="waitlisted")

    assert post_action(tour, "reopen").json()["submittedCount"] == 1


@pytest.mark.parametrize("action", ["close", "reopen", "cancel"])
def test_a_draft_has_no_action_but_publish(action):
    assert post_action(TourFactory(state="draft"), action).json()["code"] == "tour_not_published"


@pytest.mark.parametrize("action", ["publish", "close", "reopen"])
def test_a_cancelled_tour_stays_cancelled(action):
    assert post_action(TourFactory(state="cancelled"), action).json()["code"] == "tour_cancelled"


def test_a_completed_tour_cannot_be_cancelled():
    tour = TourFactory()
    complete_tour(tour)

    assert post_action(tour, "cancel").json()["code"] == "tour_completed"


def test_cancelling_notifies_each_registered_golfer_once():
    tour = TourFactory()
    user_ids = [
        RegistrationFactory(tour=tour, status=status).user_id
        for status in ("draft", "submitted", "waitlisted")
    ]
    RegistrationFactory(tour=tour, status="cancelled")

    for _ in range(2):
        post_action(tour, "cancel")

    assert sorted(Notification.objects.values_list("user_id", flat=True)) == sorted(user_ids)


def test_deleting_a_draft_can_be_retried():
    tour = TourFactory(state="draft")

    responses = [create_organiser_client().delete(f"{TOURS_URL}/{tour.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert not Tour.objects.exists()


def test_a_published_tour_cannot_be_deleted():
    response = create_organiser_client().delete(f"{TOURS_URL}/{TourFactory().id}")

    assert (response.status_code, response.json()["code"]) == (409, "tour_published")
