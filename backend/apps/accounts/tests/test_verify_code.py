from collections import Counter
from functools import partial

import pytest

from apps.accounts.models import User
from apps.accounts.tests.factories import UserFactory, create_client
from apps.accounts.tests.sign_in_flow import (
    PHONE,
    enter_wrong_codes,
    make_wrong_code,
    receive_code,
    verify_code,
)
from apps.common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

URDU_DIGITS = str.maketrans("0123456789", "۰۱۲۳۴۵۶۷۸۹")


def test_a_new_number_gets_a_golfer_account_without_a_profile():
    user = verify_code(receive_code()).json()["user"]

    assert (user["phone"], user["role"], user["isProfileComplete"]) == (PHONE, "golfer", False)


def test_a_known_number_gets_its_account_in_any_notation():
    user = UserFactory(phone=PHONE)

    response = verify_code(receive_code("0300 1234567"), phone="3001234567")

    assert response.json()["user"]["id"] == str(user.id)


def test_the_token_authenticates_requests():
    token = verify_code(receive_code()).json()["token"]

    response = create_client().get("/api/v1/me", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert response.json()["phone"] == PHONE


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", " {}{}\n", "\u200e{}\u00a0{}"])
def test_a_pasted_code_is_accepted(template):
    code = receive_code()

    assert verify_code(template.format(code[:3], code[3:])).status_code == 200


def test_a_code_in_urdu_digits_is_accepted():
    assert verify_code(receive_code().translate(URDU_DIGITS)).status_code == 200


@pytest.mark.parametrize("malformed_code", ["12345", "1234567", "abcdef", "123\x00456"])
def test_a_malformed_code_costs_no_attempt(malformed_code):
    code = receive_code()

    assert verify_code(malformed_code).json()["code"] == "invalid_input"
    assert "4 attempts left" in verify_code(make_wrong_code(code)).json()["message"]


def test_the_code_of_another_number_is_refused():
    receive_code()

    assert verify_code(receive_code("03217654321")).json()["code"] == "wrong_code"


def test_a_wrong_code_creates_no_account():
    enter_wrong_codes(receive_code(), count=1)

    assert not User.objects.exists()


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_a_code_is_valid_for_ten_minutes(clock, age_seconds, expected_status):
    code = receive_code()
    clock.shift(age_seconds)

    assert verify_code(code).status_code == expected_status


def test_a_code_is_valid_once():
    code = receive_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


def test_a_retry_with_the_same_request_id_succeeds_again():
    code = receive_code()
    verify_code(code, requestId="first")

    assert verify_code(code, requestId="first").status_code == 200


def test_a_used_code_is_refused_with_another_request_id():
    code = receive_code()
    verify_code(code, requestId="first")

    assert verify_code(code, requestId="second").status_code == 400


def test_a_known_request_id_does_not_replace_the_code():
    code = receive_code()
    verify_code(code, requestId="first")

    assert verify_code(make_wrong_code(code), requestId="first").json()["code"] == "wrong_code"


def receive_codes(clock, *, count):
    codes = []
    for _ in range(count):
        codes.append(receive_code())
        clock.shift(61)
    return codes


def test_the_first_code_is_accepted_after_a_resend(clock):
    first_code, _ = receive_codes(clock, count=2)

    assert verify_code(first_code).status_code == 200


def test_the_first_code_is_refused_after_two_resends(clock):
    first_code, _, _ = receive_codes(clock, count=3)

    assert verify_code(first_code).json()["code"] == "wrong_code"


def test_signing_in_ends_the_other_code(clock):
    first_code, second_code = receive_codes(clock, count=2)
    verify_code(second_code)

    assert verify_code(first_code).status_code == 400


def test_a_wrong_code_says_how_many_attempts_are_left():
    responses = enter_wrong_codes(receive_code(), count=4)

    assert [
        response.json()["message"].removeprefix("That code is not right. ") for response in responses
    ] == [
        "4 attempts left.",
        "3 attempts left.",
        "2 attempts left.",
        "1 attempt left.",
    ]


def test_the_fifth_wrong_code_starts_a_ten_minute_lockout(clock):
    response = enter_wrong_codes(receive_code(), count=5)[-1]

    assert (response.status_code, response.json()["code"]) == (429, "locked_out")
    assert response["Retry-After"] == "600"


def test_the_correct_code_is_refused_during_the_lockout(clock):
    code = receive_code()
    enter_wrong_codes(code, count=5)
    clock.shift(100)

    response = verify_code(code)

    assert (response.status_code, response["Retry-After"]) == (429, "500")


def test_a_resend_does_not_end_the_lockout(clock):
    enter_wrong_codes(receive_code(), count=5)
    clock.shift(61)

    assert verify_code(receive_code()).status_code == 429


def test_a_resend_does_not_reset_the_attempts(clock):
    enter_wrong_codes(receive_code(), count=4)
    clock.shift(61)

    assert verify_code(make_wrong_code(receive_code())).status_code == 429


def test_a_number_has_five_attempts_again_after_the_lockout(clock):
    enter_wrong_codes(receive_code(), count=5)
    clock.shift(600)
    code = receive_code()
    enter_wrong_codes(code, count=4)

    assert verify_code(code).status_code == 200


def test_signing_in_resets_the_attempts(clock):
    code = receive_code()
    enter_wrong_codes(code, count=4)
    verify_code(code)
    clock.shift(61)

    assert "4 attempts left" in verify_code(make_wrong_code(receive_code())).json()["message"]


@pytest.mark.django_db(transaction=True)
def test_twenty_concurrent_wrong_codes_get_five_attempts():
    wrong_code = make_wrong_code(receive_code())

    responses = run_concurrently([partial(verify_code, wrong_code)] * 20)

    # The fifth attempt is the first to be answered with the lockout.
    assert Counter(response.json()["code"] for response in responses) == {"wrong_code": 4, "locked_out": 16}


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_one_code_start_one_session():
    responses = run_concurrently([partial(verify_code, receive_code())] * 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}
