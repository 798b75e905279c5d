import pytest

from apps.tours.tests.factories import expire_deadline


@pytest.fixture
def waiting_golfers(tour, bilal, create_golfer):
    """Two golfers who submitted after Bilal took the only place."""
    tour.capacity = 1
    tour.save()
    golfers = [create_golfer(status="draft") for _ in range(2)]
    for golfer in golfers:
        golfer.post("registration/submit")
    return golfers


def list_standings(golfers):
    registrations = [golfer.get("registration") for golfer in golfers]
    return [(registration["status"], registration["waitlistPosition"]) for registration in registrations]


def test_submissions_past_the_capacity_are_waitlisted_in_order(waiting_golfers):
    assert list_standings(waiting_golfers) == [("waitlisted", 1), ("waitlisted", 2)]


def test_a_cancellation_promotes_the_first_on_the_waitlist(bilal, waiting_golfers):
    bilal.post("registration/cancel")

    assert list_standings(waiting_golfers) == [("submitted", None), ("waitlisted", 1)]


def test_a_promoted_golfer_is_notified(bilal, waiting_golfers):
    bilal.post("registration/cancel")

    assert waiting_golfers[0].list_notification_texts() == [
        "A place came free: you are now registered for Margalla Spring Tour."
    ]


def test_leaving_the_waitlist_promotes_nobody(waiting_golfers):
    waiting_golfers[0].post("registration/cancel")

    assert list_standings(waiting_golfers[1:]) == [("waitlisted", 1)]


def test_an_edit_keeps_the_position(waiting_golfers):
    waiting_golfers[0].edit_registration(roomType="single")

    assert list_standings(waiting_golfers[:1]) == [("waitlisted", 1)]


def test_a_cancellation_after_the_deadline_promotes_nobody(tour, bilal, waiting_golfers):
    expire_deadline(tour)

    bilal.post("registration/cancel")

    assert list_standings(waiting_golfers[:1]) == [("waitlisted", 1)]


@pytest.mark.parametrize(("capacity", "expected_warning"), [(1, True), (2, False), (None, False)])
def test_a_draft_is_warned_when_the_tour_is_full(tour, bilal, create_golfer, capacity, expected_warning):
    tour.capacity = capacity
    tour.save()

    assert create_golfer(status="draft").get("summary")["willBeWaitlisted"] is expected_warning
