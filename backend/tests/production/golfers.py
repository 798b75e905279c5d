"""Golfers who act through a running server."""

from apps.accounts.sessions import create_session_token
from apps.accounts.tests.factories import UserFactory
from apps.registrations.tests.factories import RegistrationFactory
from tests.production.processes import wait_until

CAR = {"seatsTotal": 3, "totalCost": 12_000, "departureCity": "Lahore"}


def create_token(user=None):
    return create_session_token(user=user or UserFactory())


def create_registered_token(tour, factory=RegistrationFactory, **fields):
    return create_token(factory(tour=tour, **fields).user)


def post(server, path, token=None, body=None):
    return server.call_api("POST", path, token=token, body=body or {}).raise_for_status()


def wait_for_code(stack, phone):
    return wait_until(lambda: stack.sms_gateway.get_code(phone), "the gateway receives the code")


def sign_in(stack, server, phone):
    post(server, "/auth/request-code", body={"phone": phone})
    body = {"phone": phone, "code": wait_for_code(stack, phone)}
    return post(server, "/auth/verify", body=body).json()["token"]
