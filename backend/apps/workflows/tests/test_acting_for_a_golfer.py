import pytest

from apps.accounts.models import User
from apps.tours.tests.factories import expire_deadline
from apps.workflows.tests.golfer import Golfer, create_group, get_refusal

NEW_GOLFER = {"phone": "0300 1234567", "name": "Tariq Butt", "gender": "male"}


@pytest.fixture
def call_console(tour, organiser):
    """Return a function that calls an organiser route of `tour`, whose deadline has passed."""

    def call(method, path, **body):
        expire_deadline(tour)
        return getattr(organiser.client, method)(f"/api/v1/organiser/tours/{tour.id}/{path}", body)

    return call


@pytest.fixture
def phoned_in_golfer(tour, call_console):
    user_id = call_console("post", "golfers", **NEW_GOLFER).json()["userId"]
    choices = {"departureCity": "Multan", "transportMode": "organiser", "roomType": "single"}
    call_console("patch", f"golfers/{user_id}/registration", **choices)
    call_console("post", f"golfers/{user_id}/registration/submit")
    return Golfer(tour, User.objects.get(phone="+923001234567"))


def test_an_organiser_registers_a_new_number_after_the_deadline(phoned_in_golfer):
    assert phoned_in_golfer.get("registration")["status"] == "submitted"
    assert phoned_in_golfer.list_notification_texts() == [
        "Farhan, the organiser, registered you for Margalla Spring Tour."
    ]


def test_the_owner_of_a_new_number_still_has_to_set_up_the_profile(phoned_in_golfer):
    assert phoned_in_golfer.client.get("/api/v1/me").json()["isProfileComplete"] is False


def test_the_owner_of_a_new_number_still_has_to_accept_the_notes(phoned_in_golfer):
    assert phoned_in_golfer.get("registration")["notesAcceptedAt"] is None

    assert phoned_in_golfer.post("registration", notesAccepted=True).json()["notesAcceptedAt"] is not None


def test_adding_a_known_number_keeps_the_name_of_its_owner(call_console, newcomer):
    call_console("post", "golfers", **{**NEW_GOLFER, "phone": newcomer.user.phone})

    assert (
        call_console("get", f"golfers/{newcomer.id}/registration").json()["golfer"]["name"]
        == newcomer.user.name
    )


def test_several_edits_leave_one_unread_notification(call_console, bilal):
    call_console("patch", f"golfers/{bilal.id}/registration", departureCity="Multan")
    call_console("patch", f"golfers/{bilal.id}/registration", roomType="single")

    assert bilal.list_notification_texts() == [
        "Farhan, the organiser, changed your choices for Margalla Spring Tour."
    ]


def test_an_organiser_cancels_a_registration(call_console, bilal):
    assert call_console("post", f"golfers/{bilal.id}/registration/cancel").json()["status"] == "cancelled"
    assert "cancelled your registration" in bilal.list_notification_texts()[0]


def test_an_organiser_obeys_the_deadline_on_the_golfer_routes(tour, organiser):
    expire_deadline(tour)

    assert get_refusal(organiser.post("registration", notesAccepted=True)) == (409, "registration_closed")


def test_an_organiser_promotes_from_the_waitlist(call_console, create_golfer):
    golfer = create_golfer(status="waitlisted")

    assert call_console("post", f"golfers/{golfer.id}/registration/promote").json()["status"] == "submitted"


def test_a_promotion_cannot_exceed_the_capacity(tour, call_console, bilal, create_golfer):
    tour.capacity = 1
    golfer = create_golfer(status="waitlisted")

    assert get_refusal(call_console("post", f"golfers/{golfer.id}/registration/promote")) == (
        409,
        "tour_full",
    )


def test_an_organiser_seats_a_golfer_whose_request_was_pending_at_the_deadline(call_console, bilal, omar):
    omar.request_seat(bilal.create_car())
    [option] = call_console("get", f"golfers/{omar.id}/cars").json()["results"]

    call_console("post", "assign-car", userId=omar.id, carId=option["carId"])

    assert omar.get_line("transport")["amount"] == 6_000


def test_an_organiser_pairs_two_room_mates_and_both_are_notified(call_console, bilal, omar):
    [option] = call_console("get", f"golfers/{bilal.id}/room-mates").json()["results"]

    call_console("post", "assign-room", userId=bilal.id, partnerId=option["golfer"]["id"])

    assert [golfer.get_line("room")["amount"] for golfer in (bilal, omar)] == [10_000, 10_000]
    assert [len(golfer.list_notification_texts()) for golfer in (bilal, omar)] == [1, 1]


def test_a_room_mate_option_names_the_golfers_shared_group(call_console, bilal, omar):
    create_group(bilal, omar)

    [option] = call_console("get", f"golfers/{bilal.id}/room-mates").json()["results"]

    assert option["reason"].startswith("Same group")


def test_an_organiser_cannot_pair_a_mixed_pair(call_console, ayesha, bilal):
    response = call_console("post", "assign-room", userId=ayesha.id, partnerId=bilal.id)

    assert get_refusal(response) == (409, "room_needs_consent")


def test_an_edit_of_the_golfers_own_draft_notifies_them(call_console, create_golfer):
    golfer = create_golfer(status="draft")

    call_console("patch", f"golfers/{golfer.id}/registration", roomType="single")

    assert golfer.user.notifications.get().screen == "wizard"


def test_a_golfer_cannot_submit_the_organisers_draft_before_accepting_the_notes(create_golfer):
    golfer = create_golfer(status="draft", notes_accepted_at=None)

    assert get_refusal(golfer.post("registration/submit")) == (409, "notes_not_accepted")
