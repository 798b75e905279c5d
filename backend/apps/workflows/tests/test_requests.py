"""The rules that car seats, flight members and room shares have in common, in both directions."""

import pytest

from apps.tours.tests.factories import complete_tour, expire_deadline
from apps.workflows.tests.golfer import get_refusal

SENDERS = {
    "seat request": lambda sender, recipient: sender.request_seat(recipient.create_car()),
    "seat offer": lambda sender, recipient: sender.request_seat(sender.create_car(), userId=recipient.id),
    "flight request": lambda sender, recipient: sender.request_flight(recipient.create_flight()),
    "flight offer": lambda sender, recipient: sender.request_flight(
        sender.create_flight(), userId=recipient.id
    ),
    "room request": lambda sender, recipient: sender.request_room(recipient),
}


@pytest.fixture(params=SENDERS)
def send_request(request, bilal, omar):
    """Return a function with which Bilal sends Omar a request of each kind."""
    return lambda: SENDERS[request.param](bilal, omar)


def list_notification_types(golfer):
    return list(golfer.user.notifications.order_by("created_at").values_list("type", flat=True))


def list_pending_ids(golfer, direction):
    return [each["id"] for path in ("cars", "flights", "room-shares") for each in golfer.get(path)[direction]]


def test_a_request_is_outgoing_for_its_sender_and_incoming_for_its_recipient(send_request, bilal, omar):
    request_id = send_request().json()["id"]

    assert list_pending_ids(bilal, "outgoing") == list_pending_ids(omar, "incoming") == [request_id]


def test_only_the_recipient_has_a_request_to_answer_on_home(send_request, bilal, omar):
    send_request()

    assert [golfer.get_home()["pendingRequestCount"] for golfer in (bilal, omar)] == [0, 1]


def test_a_retried_request_is_stored_and_notified_once(send_request, omar):
    assert send_request().json()["id"] == send_request().json()["id"]
    assert list_notification_types(omar) == ["request"]


@pytest.mark.parametrize(("action", "status"), [("accept", "accepted"), ("decline", "declined")])
def test_a_retried_answer_notifies_the_sender_once(send_request, bilal, omar, action, status):
    request = send_request()

    assert [omar.answer(request, action).json()["status"] for _ in range(2)] == [status, status]
    assert list_notification_types(bilal) == [status]


def test_an_answer_removes_the_notification_that_asked_for_it(send_request, omar):
    omar.answer(send_request(), "decline")

    assert list_notification_types(omar) == []


def test_the_sender_cannot_accept(send_request, bilal):
    assert get_refusal(bilal.answer(send_request(), "accept")) == (403, "not_recipient")


def test_a_third_party_cannot_answer(send_request, hamza):
    request = send_request()

    assert {hamza.answer(request, action).status_code for action in ("accept", "decline", "cancel")} == {404}


def test_accepting_a_cancelled_request_says_that_it_is_stale(send_request, bilal, omar):
    request = send_request()
    bilal.answer(request, "cancel")

    assert omar.answer(request, "accept").json()["message"] == "This request was already cancelled."


def test_cancelling_an_arrangement_notifies_the_other_party(send_request, bilal, omar):
    bilal.answer(omar.accept(send_request()), "cancel")

    assert list_notification_types(omar) in (["cancelled"], ["flightChange"])


def test_a_declined_request_can_be_repeated_only_once(send_request, omar):
    omar.answer(send_request(), "decline")
    omar.answer(send_request(), "decline")

    assert get_refusal(send_request()) == (409, "declined_twice")


def test_a_request_cannot_be_accepted_after_the_deadline(send_request, tour, omar):
    request = send_request()
    expire_deadline(tour)

    assert get_refusal(omar.answer(request, "accept")) == (409, "registration_closed")


def test_a_request_can_be_declined_after_the_deadline(send_request, tour, omar):
    request = send_request()
    expire_deadline(tour)

    assert omar.answer(request, "decline").json()["status"] == "declined"


def test_no_request_is_sent_after_the_deadline(tour, bilal, omar):
    car_id, flight_id = omar.create_car(), omar.create_flight()
    expire_deadline(tour)

    responses = [bilal.request_seat(car_id), bilal.request_flight(flight_id), bilal.request_room(omar)]

    assert {get_refusal(response) for response in responses} == {(409, "registration_closed")}


def test_an_arrangement_can_be_cancelled_after_the_deadline(send_request, tour, omar):
    arrangement = omar.accept(send_request())
    expire_deadline(tour)

    assert omar.answer(arrangement, "cancel").json()["status"] == "cancelled"


def test_an_arrangement_cannot_be_cancelled_after_completion(send_request, tour, omar):
    arrangement = omar.accept(send_request())
    complete_tour(tour)

    assert get_refusal(omar.answer(arrangement, "cancel")) == (409, "tour_completed")


def test_a_pending_request_reveals_no_phone_number(send_request, bilal, omar):
    send_request()

    bodies = [omar.get(path) for path in ("cars", "flights", "room-shares", "summary")]

    assert bilal.user.phone not in str([*bodies, omar.get_home()])


def test_an_accepted_companion_sees_the_phone_number(send_request, bilal, omar):
    omar.accept(send_request())

    assert bilal.user.phone in str(omar.get("summary"))


def test_a_third_party_sees_no_phone_number_of_an_arrangement(send_request, bilal, omar, hamza):
    omar.accept(send_request())

    text = str(
        [hamza.get_home(), *(hamza.get(path) for path in ("cars", "flights", "room-shares", "summary"))]
    )

    assert bilal.user.phone not in text
    assert omar.user.phone not in text


def test_two_golfers_who_ask_each_other_have_an_arrangement(bilal, omar):
    bilal.request_room(omar)

    assert omar.request_room(bilal).json()["status"] == "accepted"


@pytest.mark.parametrize("status", ["draft", "waitlisted", "cancelled"])
def test_only_a_submitted_registration_takes_part(create_golfer, bilal, status):
    outsider = create_golfer(status=status)

    assert get_refusal(outsider.request_seat(bilal.create_car())) == (409, "not_registered")
    assert get_refusal(bilal.request_room(outsider)) == (409, "not_registered")


def test_the_limit_of_twenty_pending_requests_covers_all_types(create_golfer, bilal, omar):
    for _ in range(20):
        bilal.request_room(create_golfer())

    response = bilal.request_seat(omar.create_car())

    assert get_refusal(response) == (409, "too_many_requests")
    assert "20" in response.json()["message"]
