import pytest

from apps.workflows.tests.golfer import create_group, get_refusal


def list_room_rates(*golfers):
    return [golfer.get_line("room")["amount"] for golfer in golfers]


def test_an_accepted_share_puts_both_on_the_shared_rate(bilal, omar):
    omar.accept(bilal.request_room(omar))

    assert list_room_rates(bilal, omar) == [10_000, 10_000]


def test_a_cancelled_share_puts_both_on_the_single_rate(bilal, omar):
    bilal.answer(omar.accept(bilal.request_room(omar)), "cancel")

    assert list_room_rates(bilal, omar) == [18_000, 18_000]


def test_accepting_cancels_the_competing_requests_and_tells_their_senders(bilal, omar, hamza):
    hamza.request_room(omar)
    omar.accept(bilal.request_room(omar))

    assert hamza.get("room-shares")["outgoing"] == []
    assert hamza.list_notification_texts() == [
        "Omar is no longer looking for a room-mate on Margalla Spring Tour."
    ]


def test_a_golfer_with_a_room_mate_cannot_be_asked(bilal, omar, hamza):
    omar.accept(bilal.request_room(omar))

    assert get_refusal(hamza.request_room(omar)) == (409, "already_sharing")


def test_a_golfer_cannot_ask_themselves(bilal):
    assert bilal.request_room(bilal).status_code == 400


@pytest.mark.parametrize(
    "genders", [("female", "male"), ("unspecified", "male"), ("unspecified", "unspecified")]
)
def test_other_pairs_cannot_ask_outside_a_group(create_golfer, genders):
    first, second = (create_golfer(user__gender=gender) for gender in genders)

    assert get_refusal(first.request_room(second)) == (409, "room_not_eligible")


def test_a_mixed_pair_in_one_group_can_ask_and_accept(ayesha, bilal):
    create_group(ayesha, bilal)

    bilal.accept(ayesha.request_room(bilal))

    assert list_room_rates(ayesha, bilal) == [10_000, 10_000]


def test_a_mixed_pair_cannot_accept_after_one_left_the_group(ayesha, bilal):
    create_group(ayesha, bilal)
    request = ayesha.request_room(bilal)
    bilal.post("group/leave")

    assert get_refusal(bilal.answer(request, "accept")) == (409, "room_not_eligible")


def test_a_request_to_a_golfer_who_withdrew_says_that_they_have_no_place(bilal, omar):
    omar.post("registration/cancel")

    assert bilal.request_room(omar).json()["message"] == "This golfer does not have a place on the tour."
