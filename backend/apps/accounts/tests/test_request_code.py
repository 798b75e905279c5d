from collections import Counter
from smtplib import SMTPServerDisconnected
from unittest import mock

import bcrypt
import pytest
from kombu.exceptions import OperationalError

from apps.accounts.models import SignInCode
from apps.accounts.sms import send_sign_in_code
from apps.accounts.tests.factories import UserFactory
from apps.accounts.tests.sign_in_flow import PHONE, receive_code, request_code
from apps.common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    "typed_phone",
    [
        "0300 1234567",
        "0300-1234567",
        "3001234567",
        "+92 0300 1234567",
        "0092 300 1234567",
        "۰۳۰۰۱۲۳۴۵۶۷",
        "\u202a+92 300 1234567\u202c",
    ],
)
def test_every_notation_of_a_number_is_the_same_number(typed_phone):
    assert request_code(typed_phone).json() == {"phone": PHONE, "resendAfterSeconds": 60}


@pytest.mark.parametrize("typed_phone", ["042 35761234", "+44 7700 900123", "0300 123456", "0300\x001234567"])
def test_a_number_that_is_not_a_pakistani_mobile_is_refused(typed_phone):
    response = request_code(typed_phone)

    assert response.status_code == 400
    assert "Pakistani mobile number" in response.json()["message"]


@pytest.mark.parametrize(
    ("template", "expected_address"),
    [
        ("{digits}@sms.example", "923001234567@sms.example"),
        ("{national}@sms.example", "03001234567@sms.example"),
    ],
)
def test_the_code_goes_to_the_gateway_address_of_the_number(settings, mailoutbox, template, expected_address):
    settings.SMS_GATEWAY_ADDRESS = template

    request_code()

    assert [message.to for message in mailoutbox] == [[expected_address]]


def test_the_code_is_stored_as_a_bcrypt_hash():
    code = receive_code()

    assert bcrypt.checkpw(code.encode(), SignInCode.objects.get().code_hash.encode())


def test_the_answer_is_the_same_for_a_number_with_an_account(clock):
    response_without_account = request_code()
    UserFactory(phone=PHONE)
    clock.shift(60)

    assert request_code().content == response_without_account.content


def test_a_resend_inside_a_minute_is_refused_with_the_remaining_wait(clock):
    request_code()
    clock.shift(45)

    response = request_code()

    assert (response.status_code, response.json()["code"]) == (429, "resend_too_soon")
    assert response["Retry-After"] == "15"


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_send_one_code():
    responses = run_concurrently([request_code] * 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 429: 4}


def request_ten_codes(clock):
    for _ in range(10):
        receive_code()
        clock.shift(60)


def test_the_eleventh_code_of_a_day_is_refused(clock):
    request_ten_codes(clock)

    response = request_code()

    assert response.status_code == 429
    assert "at most 10 codes a day" in response.json()["message"]


def test_a_code_is_sent_again_after_the_wait_that_the_daily_limit_names(clock):
    request_ten_codes(clock)
    clock.shift(request_code().json()["retryAfterSeconds"])

    assert request_code().status_code == 200


def test_a_client_address_has_an_hourly_limit_across_numbers(settings):
    settings.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 2

    responses = [request_code(f"0300123456{index}") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_a_forwarded_for_header_does_not_reset_the_address_limit_without_a_proxy(settings):
    settings.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 1
    request_code("03001234560")

    assert request_code("03001234561", HTTP_X_FORWARDED_FOR="203.0.113.7").status_code == 429


def request_code_with_broker_down():
    with mock.patch.object(send_sign_in_code, "apply_async", side_effect=OperationalError):
        return request_code()


def test_a_code_that_cannot_be_queued_gives_503():
    response = request_code_with_broker_down()

    assert (response.status_code, response.json()["code"]) == (503, "code_not_sent")


def test_a_code_that_cannot_be_queued_starts_no_resend_wait():
    request_code_with_broker_down()

    assert request_code().status_code == 200


def test_the_job_retries_when_the_gateway_fails():
    with mock.patch("apps.accounts.sms.send_mail", side_effect=[SMTPServerDisconnected, 1]) as send_mail:
        request_code()

    assert send_mail.call_count == 2


def test_the_job_does_not_send_an_expired_code(clock, mailoutbox):
    with mock.patch.object(send_sign_in_code, "apply_async") as queue_job:
        request_code()
    clock.shift(600)

    send_sign_in_code(*queue_job.call_args.args[0])

    assert mailoutbox == []


def test_a_job_that_was_stored_despite_the_503_sends_nothing(mailoutbox):
    with mock.patch.object(send_sign_in_code, "apply_async", side_effect=OperationalError) as queue_job:
        request_code()

    send_sign_in_code(*queue_job.call_args.args[0])

    assert mailoutbox == []
