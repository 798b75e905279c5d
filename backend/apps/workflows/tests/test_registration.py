import uuid

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.registrations.models import Registration
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import CaddyCategoryFactory, TourFactory, expire_deadline
from apps.workflows.tests.golfer import Golfer, get_refusal

COMPLETE_CHOICES = {"departureCity": "Lahore", "transportMode": "organiser", "roomType": "single"}


@pytest.fixture
def drafter(newcomer):
    newcomer.post("registration", notesAccepted=True)
    return newcomer


def edit_first_stop(golfer, **changes):
    return golfer.edit_registration(stopChoices=[{"stopId": golfer.tour.stops.first().id, **changes}])


def test_a_draft_starts_at_step_one_with_the_default_choice_at_each_stop(newcomer):
    draft = newcomer.post("registration", notesAccepted=True).json()

    assert (draft["status"], draft["currentStep"]) == ("draft", 1)
    choices = [
        (choice["holes"], choice["caddyCategoryId"], choice["equipment"]) for choice in draft["stopChoices"]
    ]
    assert choices == [(18, None, "none")] * 2


def test_accepting_the_notes_is_stored_with_its_time(drafter):
    assert drafter.get("registration")["notesAcceptedAt"] is not None


def test_a_registration_requires_the_notes(newcomer):
    assert newcomer.post("registration", notesAccepted=False).status_code == 400


def test_starting_again_keeps_the_draft(drafter):
    drafter.edit_registration(departureCity="Multan")

    assert drafter.post("registration", notesAccepted=True).json()["departureCity"] == "Multan"


def test_a_draft_resumes_at_its_saved_step(drafter):
    drafter.edit_registration(currentStep=3, transportMode="ownCar")

    draft = drafter.get("registration")

    assert (draft["currentStep"], draft["transportMode"]) == (3, "ownCar")


def test_an_edit_keeps_the_fields_of_a_stop_choice_that_it_omits(drafter):
    edit_first_stop(drafter, holes=9)

    choice = edit_first_stop(drafter, equipment="cart").json()["stopChoices"][0]

    assert (choice["holes"], choice["equipment"]) == (9, "cart")


def test_an_edit_returns_the_running_estimate(drafter):
    assert edit_first_stop(drafter, holes=9).json()["invoice"]["totalAmount"] == 5_000 + 8_000


@pytest.mark.parametrize("typed_city", ["lahore", " Lahore ", "LAHORE"])
def test_a_typed_city_is_stored_in_one_spelling(drafter, typed_city):
    assert drafter.edit_registration(departureCity=typed_city).json()["departureCity"] == "Lahore"


@pytest.mark.parametrize(("length", "expected_status"), [(300, 200), (301, 400)])
def test_instructions_are_limited_to_300_code_points(drafter, length, expected_status):
    assert edit_first_stop(drafter, instructions="🏌" * length).status_code == expected_status


def test_an_error_in_a_stop_choice_names_its_field_and_limit(drafter):
    assert edit_first_stop(drafter, instructions="x" * 301).json()["fieldErrors"] == [
        {"field": "stopChoices.0.instructions", "message": "Use at most 300 characters."}
    ]


def test_a_nul_character_is_refused(drafter):
    assert edit_first_stop(drafter, instructions="a\x00b").status_code == 400


def test_an_edit_for_an_unknown_stop_is_refused_whole(drafter):
    response = drafter.edit_registration(
        departureCity="Multan", stopChoices=[{"stopId": uuid.uuid4(), "holes": 9}]
    )

    assert get_refusal(response) == (400, "stop_not_found")
    assert drafter.get("registration")["departureCity"] == ""


def test_a_caddy_category_of_another_tour_is_refused(drafter):
    assert (
        edit_first_stop(drafter, caddyCategoryId=CaddyCategoryFactory(tour=TourFactory()).id).status_code
        == 400
    )


def test_an_edit_cannot_set_the_status(drafter):
    assert drafter.edit_registration(status="submitted").json()["status"] == "draft"


def test_a_complete_draft_is_submitted(drafter):
    drafter.edit_registration(**COMPLETE_CHOICES)

    assert drafter.post("registration/submit").json()["status"] == "submitted"


def test_submitting_an_incomplete_draft_names_each_missing_field(drafter):
    drafter.edit_registration(departureCity="Lahore")

    field_errors = drafter.post("registration/submit").json()["fieldErrors"]

    assert [error["field"] for error in field_errors] == ["transportMode", "roomType"]


def test_a_retried_submission_succeeds_after_the_deadline(tour, bilal):
    expire_deadline(tour)

    assert bilal.post("registration/submit").json()["status"] == "submitted"


def test_an_edit_keeps_a_registration_submitted(bilal):
    assert edit_first_stop(bilal, holes=9).json()["status"] == "submitted"


def test_an_edit_cannot_make_a_submitted_registration_incomplete(bilal):
    assert get_refusal(bilal.edit_registration(departureCity=" ")) == (400, "registration_incomplete")


def test_an_edit_after_the_deadline_is_refused(tour, bilal):
    expire_deadline(tour)

    response = bilal.edit_registration(roomType="single")

    assert (response.status_code, response.json()["message"]) == (409, "Registration closed")


def test_an_autosave_after_the_deadline_is_refused(tour, drafter):
    expire_deadline(tour)

    assert get_refusal(drafter.edit_registration(currentStep=2)) == (409, "registration_closed")


def test_a_submission_after_the_deadline_is_refused(tour, drafter):
    drafter.edit_registration(**COMPLETE_CHOICES)
    expire_deadline(tour)

    assert get_refusal(drafter.post("registration/submit")) == (409, "registration_closed")


def test_no_registration_starts_after_the_deadline(tour, newcomer):
    expire_deadline(tour)

    assert newcomer.post("registration", notesAccepted=True).status_code == 409
    assert not Registration.objects.exists()


def test_a_draft_carries_over_the_choices_of_the_last_tour(tour, newcomer):
    last_tour = TourFactory()
    last_choice = {"holes": 9, "equipment": "cart", "caddy_category": CaddyCategoryFactory(tour=last_tour)}
    RegistrationFactory(tour=last_tour, user=newcomer.user, departure_city="Multan", choice=last_choice)
    same_category = CaddyCategoryFactory(tour=tour)

    draft = newcomer.post("registration", notesAccepted=True).json()

    assert draft["departureCity"] == "Multan"
    choices = [
        (choice["holes"], choice["caddyCategoryId"], choice["equipment"]) for choice in draft["stopChoices"]
    ]
    assert choices == [(9, str(same_category.id), "cart")] * 2


def test_an_edit_on_a_cancelled_tour_names_the_cancellation(tour, bilal):
    tour.state = "cancelled"
    tour.save()

    assert bilal.edit_registration(roomType="single").json()["message"] == "This tour was cancelled."


@pytest.mark.parametrize(
    ("status", "expected_count"), [("submitted", 1), ("waitlisted", 1), ("draft", 0), ("cancelled", 0)]
)
def test_only_the_recipients_of_an_announcement_can_read_it(
    tour, organiser, create_golfer, status, expected_count
):
    tour.announcements.create(author=organiser.user, text="The gate code is 4411.")

    assert len(create_golfer(status=status).get("summary")["announcements"]) == expected_count


def test_an_account_without_a_profile_cannot_register(tour):
    golfer = Golfer(tour, UserFactory(name="", profile_completed_at=None))

    assert get_refusal(golfer.post("registration", notesAccepted=True)) == (409, "profile_incomplete")


def test_registering_again_starts_from_the_cancelled_choices(bilal):
    bilal.post("registration/cancel")

    assert bilal.post("registration", notesAccepted=True).json()["departureCity"] == "Lahore"
