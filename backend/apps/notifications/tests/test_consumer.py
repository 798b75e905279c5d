import json

import pytest
import pytest_asyncio
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import transaction

from apps.accounts.sessions import create_session_token
from apps.accounts.tests.factories import UserFactory, create_client
from apps.groups.tests.factories import GroupFactory
from apps.notifications import consumers
from apps.notifications.consumers import CloseCode
from apps.notifications.live_updates import publish_invalidation
from config.asgi import application

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]

RECEIVE_TIMEOUT_SECONDS = 10


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def token(user):
    return create_session_token(user=user)


@pytest_asyncio.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws")
    await communicator.connect(RECEIVE_TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect()


@pytest_asyncio.fixture
async def authenticated_socket(socket, token):
    await socket.send_json_to({"type": "authenticate", "token": token})
    assert await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "ready"}
    return socket


async def receive_close_code(socket):
    return (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


async def test_a_join_invalidates_the_app_of_the_leader(authenticated_socket, user):
    @database_sync_to_async
    def join_group():
        create_client(UserFactory()).post(f"/api/v1/invites/{GroupFactory(leader=user).invite_code}/join")

    await join_group()

    assert await authenticated_socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "invalidate"}


async def test_receives_nothing_about_another_user(authenticated_socket):
    await database_sync_to_async(lambda: publish_invalidation(user_ids=[UserFactory().id]))()

    assert await authenticated_socket.receive_nothing()


async def test_receives_nothing_before_authentication(socket, user):
    await database_sync_to_async(publish_invalidation)(user_ids=[user.id])

    assert await socket.receive_nothing()


async def test_receives_nothing_from_a_rolled_back_transaction(authenticated_socket, user):
    @database_sync_to_async
    @transaction.atomic
    def publish_and_roll_back():
        publish_invalidation(user_ids=[user.id])
        transaction.set_rollback(True)

    await publish_and_roll_back()

    assert await authenticated_socket.receive_nothing()


@pytest.mark.parametrize(
    "message",
    [
        json.dumps({"type": "authenticate", "token": "unknown"}),
        json.dumps({"type": "authenticate", "token": 1}),
        json.dumps({"type": "authenticate", "token": "\ud800"}),
        "[]",
        "not JSON",
    ],
)
async def test_closes_on_an_invalid_first_message(socket, message):
    await socket.send_to(message)

    assert await receive_close_code(socket) == CloseCode.UNAUTHENTICATED


async def test_closes_when_no_first_message_arrives(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect(RECEIVE_TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == CloseCode.AUTHENTICATION_TIMEOUT
    await socket.disconnect()


async def test_closes_when_its_session_signs_out(authenticated_socket, token, client):
    await database_sync_to_async(client.post)("/api/v1/auth/sign-out", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert await receive_close_code(authenticated_socket) == CloseCode.UNAUTHENTICATED


async def test_stays_open_when_another_device_signs_out(authenticated_socket, user):
    await database_sync_to_async(lambda: create_client(user).post("/api/v1/auth/sign-out"))()

    assert await authenticated_socket.receive_nothing()


async def test_a_write_invalidates_the_other_devices_of_its_user(authenticated_socket, user):
    await database_sync_to_async(lambda: create_client(user).patch("/api/v1/me", {"name": "Sana"}))()

    assert await authenticated_socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "invalidate"}


async def test_a_write_does_not_invalidate_the_device_that_sent_it(authenticated_socket, token):
    headers = {"Authorization": f"Bearer {token}"}

    response = await database_sync_to_async(create_client().patch)(
        "/api/v1/me", {"name": "Sana"}, headers=headers
    )

    assert response.status_code == 200
    assert await authenticated_socket.receive_nothing()


async def test_a_read_invalidates_no_device(authenticated_socket, user):
    await database_sync_to_async(lambda: create_client(user).get("/api/v1/me"))()

    assert await authenticated_socket.receive_nothing()
