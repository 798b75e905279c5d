import pytest
from django.core.management import CommandError, call_command

from apps.accounts.tests.factories import OrganiserFactory, UserFactory, create_client
from apps.accounts.tests.sign_in_flow import PHONE, receive_code, verify_code

pytestmark = pytest.mark.django_db


def test_granting_the_role_takes_effect_in_an_open_session():
    client = create_client(UserFactory(phone=PHONE))

    call_command("grant_organiser_role", "0300 1234567")

    assert client.get("/api/v1/me").json()["role"] == "organiser"


def test_the_role_can_be_granted_before_the_first_sign_in():
    call_command("grant_organiser_role", PHONE)

    assert verify_code(receive_code()).json()["user"]["role"] == "organiser"


def test_revoking_the_role_takes_effect_in_an_open_session():
    client = create_client(OrganiserFactory(phone=PHONE))

    call_command("revoke_organiser_role", "0300 1234567")

    assert client.get("/api/v1/me").json()["role"] == "golfer"


def test_revoking_the_role_of_a_golfer_is_an_error():
    UserFactory(phone=PHONE)

    with pytest.raises(CommandError, match="No organiser has"):
        call_command("revoke_organiser_role", PHONE)


def test_a_landline_number_is_an_error():
    with pytest.raises(CommandError, match="not a Pakistani mobile number"):
        call_command("grant_organiser_role", "042 35761234")
