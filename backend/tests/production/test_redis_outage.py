import json
import time

import pytest
from websockets.exceptions import ConnectionClosed

from apps.accounts.models import User
from apps.common.redis_circuit import OPEN_DURATION_SECONDS
from apps.registrations.models import TransportMode
from apps.tours.tests.factories import TourFactory
from tests.production.golfers import CAR, create_registered_token, create_token, post, sign_in
from tests.production.processes import wait_until

MAX_ADDED_SECONDS = 2
MAX_MEASUREMENT_COUNT = 4


@pytest.fixture(params=["stop_temporarily", "freeze_temporarily"])
def interrupt_redis(request, stack):
    yield getattr(stack.redis, request.param)
    # Each server process skips Redis for this long after its last failure.
    time.sleep(OPEN_DURATION_SECONDS)


def offer_car(server):
    """Return a new tour, the token of a driver in it, and the id of the driver's car."""
    tour = TourFactory()
    driver_token = create_registered_token(tour, transport_mode=TransportMode.OWN_CAR)
    return tour, driver_token, post(server, f"/tours/{tour.id}/cars", driver_token, CAR).json()["id"]


def register_and_take_seat(server):
    """Return the duration in seconds of the slowest request. A refusal raises."""
    tour, driver_token, car_id = offer_car(server)
    token = create_token()
    path = f"/tours/{tour.id}/registration"
    choices = {"departureCity": "Lahore", "transportMode": "needSeat", "roomType": "single", "currentStep": 5}
    responses = [
        post(server, path, token, {"notesAccepted": True}),
        server.call_api("PATCH", path, token=token, body=choices).raise_for_status(),
        post(server, f"{path}/submit", token),
        seat_response := post(server, f"/cars/{car_id}/seats", token),
        post(server, f"/car-seats/{seat_response.json()['id']}/accept", driver_token),
    ]
    return max(response.elapsed.total_seconds() for response in responses)


def receive_message(socket, *, timeout_seconds):
    try:
        return json.loads(socket.recv(timeout=timeout_seconds))
    except TimeoutError:
        return None


def test_a_notification_made_on_one_server_reaches_a_socket_on_another(stack):
    tour, driver_token, car_id = offer_car(stack.servers[0])

    with stack.servers[1].open_socket(driver_token) as socket:
        post(stack.servers[0], f"/cars/{car_id}/seats", create_registered_token(tour))

        assert receive_message(socket, timeout_seconds=30) == {"type": "invalidate"}


def test_sign_out_on_one_server_closes_the_socket_on_another(stack):
    token = create_token()

    with stack.servers[1].open_socket(token) as socket:
        post(stack.servers[0], "/auth/sign-out", token)

        with pytest.raises(ConnectionClosed, match="4401"):
            socket.recv(timeout=30)


def test_golfers_register_and_match_without_redis(server, interrupt_redis):
    def measure_added_seconds():
        wait_until(lambda: server.http.get("/ready").json()["redis"] == "up", "the server uses Redis")
        healthy_seconds = register_and_take_seat(server)
        with interrupt_redis():
            return register_and_take_seat(server) - healthy_seconds

    # A busy machine can slow down one measurement. A missing Redis timeout slows down all of them.
    assert any(measure_added_seconds() <= MAX_ADDED_SECONDS for _ in range(MAX_MEASUREMENT_COUNT))


def test_an_open_socket_gets_live_updates_again_when_redis_returns(stack, interrupt_redis):
    tour, driver_token, car_id = offer_car(stack.servers[0])

    def request_seat():
        post(stack.servers[0], f"/cars/{car_id}/seats", create_registered_token(tour))

    def receive_update_for_new_request():
        request_seat()
        return receive_message(socket, timeout_seconds=1)

    with stack.servers[1].open_socket(driver_token) as socket:
        with interrupt_redis():
            request_seat()
        # A thawed Redis still delivers the message that was sent while it was frozen.
        receive_message(socket, timeout_seconds=1)

        assert wait_until(receive_update_for_new_request, "an update arrives") == {"type": "invalidate"}


def test_a_new_socket_connects_after_redis_restarts(stack, server):
    token = create_token()
    # This leaves the process with an idle subscriber connection, which the restart then breaks.
    with server.open_socket(token):
        pass
    wait_until(lambda: not stack.redis.list_channels(), "the socket has unsubscribed")
    stack.redis.process.stop()
    stack.redis.start()

    with server.open_socket(token) as socket:
        assert socket.ping().wait(timeout=30)


def test_a_server_without_redis_stays_ready(stack, server):
    with stack.redis.stop_temporarily():
        response = server.http.get("/ready")

    assert (response.status_code, response.json()) == (200, {"database": "up", "redis": "down"})


def test_sign_in_is_refused_without_redis_and_works_at_once_afterwards(stack, server, interrupt_redis):
    phone = f"+92300333{User.objects.count():04}"
    with interrupt_redis():
        refusal = server.call_api("POST", "/auth/request-code", body={"phone": phone})

    assert (refusal.status_code, refusal.json()["code"]) == (503, "code_not_sent")
    assert sign_in(stack, server, phone)
