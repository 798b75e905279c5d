"""The sign-in requests as the app makes them, with the code read from the SMS."""

import re

from django.core import mail

from apps.accounts.tests.factories import create_client

PHONE = "+923001234567"


def request_code(phone=PHONE, **request_options):
    return create_client().post("/api/v1/auth/request-code", {"phone": phone}, **request_options)


def receive_code(phone=PHONE):
    assert request_code(phone).status_code == 200
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(code, phone=PHONE, **body):
    return create_client().post("/api/v1/auth/verify", {"phone": phone, "code": code, **body})


def make_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def enter_wrong_codes(code, *, count):
    return [verify_code(make_wrong_code(code)) for _ in range(count)]
