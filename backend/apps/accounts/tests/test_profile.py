import pytest

from apps.accounts.models import Gender, User
from apps.accounts.tests.factories import UserFactory, create_client

pytestmark = pytest.mark.django_db


def update_profile(user, **changes):
    return create_client(user).patch("/api/v1/me", changes)


def get_invalid_fields(response):
    assert response.status_code == 400
    return [error["field"] for error in response.json()["fieldErrors"]]


def create_new_user():
    return UserFactory(name="", gender=Gender.UNSPECIFIED, profile_completed_at=None)


def test_a_saved_profile_is_read_back():
    user = UserFactory()
    profile = {
        "name": "Ayesha Malik",
        "gender": "female",
        "isClubMember": True,
        "clubName": "Lahore Gymkhana",
        "handicap": 12.4,
        "email": "ayesha@example.com",
        "emergencyContactName": "Bilal Malik",
        "emergencyContactPhone": "+923217654321",
    }

    update_profile(user, **profile)

    assert create_client(user).get("/api/v1/me").json().items() >= profile.items()


@pytest.mark.parametrize("gender", Gender.values)
def test_name_and_gender_complete_the_profile(gender):
    assert update_profile(create_new_user(), name="Ali", gender=gender).json()["isProfileComplete"]


@pytest.mark.parametrize("changes", [{"name": "Ali"}, {"gender": "male"}, {"pushToken": "device-1"}])
def test_a_profile_without_name_or_gender_stays_incomplete(changes):
    assert not update_profile(create_new_user(), **changes).json()["isProfileComplete"]


def test_an_edit_keeps_the_fields_that_it_omits():
    assert update_profile(UserFactory(handicap=9), name="Ali").json()["handicap"] == 9


def test_a_club_member_needs_a_club_name():
    assert get_invalid_fields(update_profile(UserFactory(), isClubMember=True)) == ["clubName"]


def test_leaving_the_club_clears_its_name():
    user = UserFactory(is_club_member=True, club_name="Karachi Golf Club")

    assert update_profile(user, isClubMember=False).json()["clubName"] == ""


@pytest.mark.parametrize(
    ("typed_handicap", "expected"),
    [("12.4", 12.4), ("12,4", 12.4), ("+2", -2.0), ("", None), (None, None), (-10, -10), (54, 54)],
)
def test_a_handicap_is_read_as_golfers_write_it(typed_handicap, expected):
    assert update_profile(UserFactory(handicap=20), handicap=typed_handicap).json()["handicap"] == expected


@pytest.mark.parametrize("handicap", [54.1, -10.1, "+11", 12.45, "scratch", "NaN"])
def test_an_impossible_handicap_is_refused(handicap):
    assert get_invalid_fields(update_profile(UserFactory(), handicap=handicap)) == ["handicap"]


@pytest.mark.parametrize("name", ["محمد علی", "D'Souza", "=1+1", "<b>Ali</b>"])
def test_a_name_is_stored_unchanged(name):
    assert update_profile(UserFactory(), name=name).json()["name"] == name


def test_a_name_cannot_be_cleared():
    assert get_invalid_fields(update_profile(UserFactory(), name="  ")) == ["name"]


@pytest.mark.parametrize(
    "field", ["name", "clubName", "email", "emergencyContactName", "emergencyContactPhone", "pushToken"]
)
def test_a_nul_character_is_refused(field):
    assert get_invalid_fields(update_profile(UserFactory(), **{field: "a\x00b"})) == [field]


def test_an_emergency_number_is_normalised():
    response = update_profile(UserFactory(), emergencyContactPhone="0321-7654321")

    assert response.json()["emergencyContactPhone"] == "+923217654321"


@pytest.mark.parametrize("field", ["email", "emergencyContactName", "emergencyContactPhone"])
def test_an_optional_contact_field_can_be_cleared(field):
    user = UserFactory(email="a@example.com", emergency_contact_name="B", emergency_contact_phone="+92321")

    assert update_profile(user, **{field: ""}).json()[field] == ""


def test_an_edit_cannot_change_the_role_or_the_number():
    user = UserFactory()

    body = update_profile(user, role="organiser", phone="+923001234567").json()

    assert (body["role"], body["phone"]) == ("golfer", user.phone)


def test_a_push_token_moves_to_the_latest_user_of_the_device():
    UserFactory(push_token="device-1")
    latest_user = UserFactory()

    update_profile(latest_user, pushToken="device-1")

    assert list(User.objects.filter(push_token="device-1")) == [latest_user]
