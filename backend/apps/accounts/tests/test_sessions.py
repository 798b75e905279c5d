import hashlib
from datetime import timedelta
from unittest import mock

import pytest
from channels.layers import InMemoryChannelLayer

from apps.accounts.models import SessionToken, SignInCode, SignInState
from apps.accounts.sessions import create_session_token
from apps.accounts.tasks import purge_expired_credentials
from apps.accounts.tests.factories import UserFactory, create_client
from apps.accounts.tests.sign_in_flow import receive_code

pytestmark = pytest.mark.django_db


def test_a_token_is_stored_as_a_hash():
    token = create_session_token(user=UserFactory())

    assert SessionToken.objects.get().token_hash == hashlib.sha256(token.encode()).hexdigest()


def test_an_unknown_token_gets_401():
    assert create_client().get("/api/v1/me", HTTP_AUTHORIZATION="Bearer unknown").status_code == 401


def test_a_session_expires_after_ninety_days_unused(clock):
    client = create_client(UserFactory())
    clock.shift(timedelta(days=90))

    assert client.get("/api/v1/me").status_code == 401


def test_using_a_session_extends_it(clock):
    client = create_client(UserFactory())
    clock.shift(timedelta(days=89))
    client.get("/api/v1/me")
    clock.shift(timedelta(days=89))

    assert client.get("/api/v1/me").status_code == 200


def test_sign_out_revokes_the_session():
    client = create_client(UserFactory())

    assert client.post("/api/v1/auth/sign-out").status_code == 204
    assert client.get("/api/v1/me").status_code == 401


def test_sign_out_keeps_the_session_of_another_device():
    user = UserFactory()
    other_device = create_client(user)

    create_client(user).post("/api/v1/auth/sign-out")

    assert other_device.get("/api/v1/me").status_code == 200


def test_sign_out_clears_the_push_token():
    user = UserFactory(push_token="device-1")

    create_client(user).post("/api/v1/auth/sign-out")

    user.refresh_from_db()
    assert user.push_token == ""


def test_sign_out_tells_the_sockets_of_the_session(django_capture_on_commit_callbacks):
    client = create_client(UserFactory())
    session_id = SessionToken.objects.get().id

    with (
        mock.patch.object(InMemoryChannelLayer, "group_send") as group_send,
        django_capture_on_commit_callbacks(execute=True),
    ):
        client.post("/api/v1/auth/sign-out")

    group_send.assert_awaited_once_with(f"session.{session_id}", {"type": "session.revoked"})


def test_the_purge_deletes_only_expired_sessions(clock):
    create_session_token(user=UserFactory(name="Idle"))
    clock.shift(timedelta(days=90))
    create_session_token(user=UserFactory(name="Active"))

    purge_expired_credentials()

    assert [session.user.name for session in SessionToken.objects.all()] == ["Active"]


def test_the_purge_forgets_a_number_a_day_after_its_last_code(clock):
    receive_code()
    clock.shift(timedelta(days=1))

    purge_expired_credentials()

    assert not SignInState.objects.exists()


def test_the_purge_keeps_an_expired_code_that_counts_towards_the_daily_limit(clock):
    receive_code()
    clock.shift(timedelta(hours=23))

    purge_expired_credentials()

    assert SignInCode.objects.count() == 1
