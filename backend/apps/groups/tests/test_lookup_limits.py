from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory, create_client
from apps.groups.models import FailedInviteLookup
from apps.groups.tests.helpers import INVITE_URL, get_refusal

pytestmark = pytest.mark.usefixtures("group")

FAILURE_LIMIT = 3


@pytest.fixture(autouse=True)
def lower_failure_limits(settings):
    settings.INVITE_FAILURE_LIMIT_PER_USER = settings.INVITE_FAILURE_LIMIT_PER_ADDRESS = FAILURE_LIMIT


def exhaust_limit(send_request, url="/api/v1/invites/ZZZZZZZZ"):
    assert [send_request(url).status_code for _ in range(FAILURE_LIMIT)] == [404] * FAILURE_LIMIT


def test_a_client_over_the_limit_is_refused_a_valid_code_too():
    client = create_client()
    exhaust_limit(client.get)

    assert get_refusal(client.get(INVITE_URL)) == (429, "invite_rate_limited")


def test_failed_joins_count(friend):
    client = create_client(friend)
    exhaust_limit(client.post, "/api/v1/invites/ZZZZZZZZ/join")

    assert client.post(f"{INVITE_URL}/join").status_code == 429


def test_the_web_page_shares_the_limit(client):
    exhaust_limit(client.get, "/join/ZZZZZZZZ")

    assert [client.get(url).status_code for url in ("/join/K7QM4TXD", INVITE_URL)] == [429, 429]


def test_valid_lookups_do_not_count():
    client = create_client()

    assert {client.get(INVITE_URL).status_code for _ in range(FAILURE_LIMIT + 1)} == {200}


def test_a_signed_in_golfer_is_not_blocked_by_others_at_the_same_address(friend):
    exhaust_limit(create_client().get)
    exhaust_limit(create_client(UserFactory()).get)

    assert create_client(friend).get(INVITE_URL).status_code == 200


def test_the_limit_ends_after_retry_after(time_machine):
    client = create_client()
    exhaust_limit(client.get)
    retry_after_seconds = int(client.get(INVITE_URL).headers["Retry-After"])

    time_machine.move_to(timezone.now() + timedelta(seconds=retry_after_seconds))

    assert client.get(INVITE_URL).status_code == 200


def test_a_new_failure_deletes_the_expired_ones(time_machine):
    exhaust_limit(create_client().get)
    time_machine.move_to(timezone.now() + timedelta(minutes=11))

    create_client().get("/api/v1/invites/ZZZZZZZZ")

    assert FailedInviteLookup.objects.count() == 1
