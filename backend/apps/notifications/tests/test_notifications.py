import uuid

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory, create_client
from apps.common.tests.queries import count_queries
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_users
from apps.notifications.tests.factories import NotificationFactory

pytestmark = pytest.mark.django_db

URL = "/api/v1/notifications"


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def client(user):
    return create_client(user)


def list_texts(page):
    return [notification["text"] for notification in page["results"]]


def test_lists_the_newest_first(user, client):
    NotificationFactory(user=user, text="older")
    NotificationFactory(user=user, text="newer")

    assert list_texts(client.get(URL).json()) == ["newer", "older"]


def test_omits_the_notifications_of_other_users(client):
    NotificationFactory()

    assert client.get(URL).json() == {"results": [], "nextCursor": None, "unreadCount": 0}


def test_needs_sign_in():
    assert create_client().get(URL).status_code == 401


def test_the_unread_count_covers_every_page(user, client):
    NotificationFactory.create_batch(31, user=user)
    NotificationFactory(user=user, read=True)

    assert client.get(URL).json()["unreadCount"] == 31


def test_a_notification_that_arrives_between_pages_repeats_no_row(user, client):
    oldest = NotificationFactory.create_batch(31, user=user)[0]
    cursor = client.get(URL).json()["nextCursor"]
    NotificationFactory(user=user)

    assert list_texts(client.get(URL, {"cursor": cursor}).json()) == [oldest.text]


def test_pages_lose_no_row_with_an_equal_time(user, client):
    NotificationFactory.create_batch(35, user=user, created_at=timezone.now())

    first_page = client.get(URL).json()
    second_page = client.get(URL, {"cursor": first_page["nextCursor"]}).json()

    assert len({*list_texts(first_page), *list_texts(second_page)}) == 35


# The second value is the base64 of "p=text", a position that is not a time.
@pytest.mark.parametrize("cursor", ["not base64 محمد", "cD10ZXh0"])
def test_an_invalid_cursor_is_not_found(client, cursor):
    assert client.get(URL, {"cursor": cursor}).status_code == 404


def test_the_query_count_does_not_grow(user, client):
    initial_query_count = count_queries(client, URL)
    NotificationFactory.create_batch(40, user=user)

    assert count_queries(client, URL) == initial_query_count == 3


def test_marks_one_read(user, client):
    _, newer = NotificationFactory.create_batch(2, user=user)

    client.post(f"{URL}/{newer.id}/read")

    assert [notification["read"] for notification in client.get(URL).json()["results"]] == [True, False]


def test_marks_all_read(user, client):
    NotificationFactory.create_batch(2, user=user)

    client.post(f"{URL}/read-all")

    assert client.get(URL).json()["unreadCount"] == 0


@pytest.mark.parametrize("path", ["{id}/read", "read-all"])
def test_cannot_mark_the_notification_of_another_user(client, path):
    notification = NotificationFactory()

    client.post(f"{URL}/{path.format(id=notification.id)}")

    notification.refresh_from_db()
    assert not notification.read


def test_a_deduplication_key_is_delivered_once(user):
    for _ in range(2):
        notify_users(
            user_ids=[user.id],
            text="Registration closes tomorrow.",
            notification_type=NotificationType.REMINDER,
            screen=NotificationScreen.WIZARD,
            tour_id=uuid.uuid4(),
            deduplication_key="deadline",
        )

    assert user.notifications.count() == 1
