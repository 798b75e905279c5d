import logging

import pytest

from apps.accounts.tests.factories import UserFactory, create_client
from config.logs import RedactingFormatter


def format_message(message):
    return RedactingFormatter().format(logging.makeLogRecord({"msg": message}))


@pytest.mark.parametrize("phone", ["+923001234567", "923001234567", "03001234567"])
def test_a_phone_number_keeps_only_its_last_digits(phone):
    assert format_message(f"Refused <{phone}@sms.example>") == "Refused <+92*******567@sms.example>"


def test_a_uuid_that_ends_like_a_phone_number_is_kept():
    user_id = "1bb7d530-33dd-45cd-8d16-923001234567"

    assert format_message(user_id) == user_id


def test_an_invite_code_in_a_path_is_masked():
    assert format_message("Error: /api/v1/invites/K7QM4TXD/join") == "Error: /api/v1/invites/********/join"


@pytest.mark.django_db
def test_the_access_log_names_the_route_and_the_user_but_not_the_path(settings, caplog):
    settings.MIDDLEWARE = ["config.logs.log_requests", *settings.MIDDLEWARE]
    user = UserFactory()

    with caplog.at_level(logging.INFO, "karwan.access"):
        create_client(user).post("/api/v1/invites/K7QM4TXD/join?search=03001234567")

    (line,) = [record.message for record in caplog.records if record.name == "karwan.access"]
    assert line.startswith("POST /api/v1/invites/<str:code>/join status=404 ")
    assert line.endswith(f" user_id={user.id}")
