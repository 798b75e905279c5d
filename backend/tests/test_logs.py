import logging

import pytest

from apps.accounts.tests.factories import UserFactory, create_client
from config.logs import RedactingFormatter


def format_message(message):
    return RedactingFormatter().format(logging.makeLogRecord({"msg": message}))


@pytest.mark.parametrize("phone", ["+923001234567", "923001234567", "03001234567"])
def test_a_phone_number_keeps_only_its_last_digits(phone):
    assert format_message(f"Refused <{phone}@sms.example>") == "Refused <+92*******567@sms.example>"


def test_a_phone_number_inside_a_longer_gateway_address_is_masked():
    assert format_message("sms-923001234567_pk@sms.example") == "sms-+92*******567_pk@sms.example"


@pytest.mark.parametrize("uuid", ["1bb7d530-33dd-45cd-8d16-923001234567", "1bb7d53033dd45cd8d16923001234567"])
def test_a_uuid_that_ends_like_a_phone_number_is_kept(uuid):
    assert format_message(f"request_id={uuid}") == f"request_id={uuid}"


@pytest.mark.parametrize("code", ["K7QM4TXD", "k7qm 4txd"])
def test_an_invite_code_in_a_path_is_masked(code):
    assert format_message(f"Error: /api/v1/invites/{code}/join") == "Error: /api/v1/invites/********/join"


@pytest.mark.django_db
def test_the_access_log_names_the_route_and_the_user_but_not_the_path(settings, caplog):
    settings.MIDDLEWARE = ["config.logs.log_requests", *settings.MIDDLEWARE]
    user = UserFactory()

    with caplog.at_level(logging.INFO, "karwan.access"):
        create_client(user).post("/api/v1/invites/K7QM4TXD/join?search=03001234567")

    (line,) = [record.message for record in caplog.records if record.name == "karwan.access"]
    assert line.startswith("POST /api/v1/invites/<str:code>/join status=404 ")
    assert line.endswith(f" user_id={user.id}")
