"""Whatever releases arrangements: a cancellation, a contradicting edit and the deletion of an account."""

import pytest

from apps.accounts.models import User
from apps.payments.models import Payment
from apps.tours.tests.factories import complete_tour, expire_deadline
from apps.workflows.tests.golfer import create_group, create_payment, get_refusal


@pytest.fixture
def arranged_pair(bilal, omar):
    """Bilal and Omar share a group, Bilal's car, a flight and a room."""
    create_group(bilal, omar)
    bilal.accept(omar.request_seat(bilal.create_car()))
    bilal.accept(omar.request_flight(bilal.create_flight()))
    bilal.accept(omar.request_room(bilal))


def cancel_registration(golfer):
    return golfer.post("registration/cancel")


def delete_account(golfer):
    return golfer.client.delete("/api/v1/me")


@pytest.mark.parametrize("withdraw", [cancel_registration, delete_account])
def test_a_withdrawal_releases_every_arrangement(arranged_pair, bilal, omar, withdraw):
    withdraw(bilal)

    summary = omar.get("summary")

    assert (summary["car"], summary["room"]) == (None, None)
    assert (len(summary["flights"][0]["members"]), len(summary["group"]["members"])) == (1, 1)


def test_a_cancellation_ends_the_pending_requests(bilal, omar):
    bilal.request_seat(omar.create_car())
    bilal.request_flight(omar.create_flight())
    bilal.request_room(omar)

    cancel_registration(bilal)

    assert omar.get_home()["pendingRequestCount"] == 0


def test_a_driver_who_cancels_notifies_three_passengers_once_and_removes_their_shares(bilal, create_golfer):
    car_id = bilal.create_car()
    passengers = [create_golfer() for _ in range(3)]
    for passenger in passengers:
        bilal.accept(passenger.request_seat(car_id))

    for _ in range(2):
        assert cancel_registration(bilal).json()["status"] == "cancelled"

    assert [each.user.notifications.filter(type="cancelled").count() for each in passengers] == [1, 1, 1]
    assert [each.get_line("transport")["amount"] for each in passengers] == [0, 0, 0]


def test_a_flightmate_at_several_stops_is_told_once_about_a_cancellation(tour, bilal, omar):
    for stop in tour.stops.all():
        bilal.accept(omar.request_flight(bilal.create_flight(stop)))

    cancel_registration(omar)

    assert bilal.list_notification_texts() == ["Omar left your flight at 2 stops of Margalla Spring Tour."]


def test_a_driver_is_told_that_a_passenger_left_their_own_car(bilal, omar):
    bilal.accept(omar.request_seat(bilal.create_car()))

    cancel_registration(omar)

    assert bilal.list_notification_texts()[-1].startswith("Omar left your car for")


def test_a_golfer_can_register_again_after_cancelling(bilal):
    cancel_registration(bilal)

    assert bilal.post("registration", notesAccepted=True).json()["status"] == "draft"


def test_a_cancellation_before_the_deadline_does_not_notify_the_organisers(bilal, organiser):
    cancel_registration(bilal)

    assert organiser.list_notification_texts() == []


def test_a_cancellation_after_the_deadline_notifies_the_organisers(tour, bilal, organiser):
    expire_deadline(tour)

    cancel_registration(bilal)

    assert organiser.list_notification_texts() == ["Bilal cancelled Margalla Spring Tour after the deadline."]


def test_nothing_is_cancelled_after_completion(tour, bilal):
    complete_tour(tour)

    assert get_refusal(cancel_registration(bilal)) == (409, "tour_completed")


@pytest.mark.parametrize("changes", [{"roomType": "single"}, {"transportMode": "organiser"}])
def test_an_unconfirmed_contradicting_edit_is_refused(arranged_pair, omar, changes):
    assert get_refusal(omar.edit_registration(**changes)) == (409, "arrangement_conflict")


def test_a_confirmed_edit_cancels_the_arrangements_and_notifies_the_companion(arranged_pair, bilal, omar):
    changes = {"roomType": "single", "transportMode": "organiser"}
    conflicts = omar.edit_registration(**changes).json()["conflicts"]

    registration = omar.edit_registration(
        **changes, confirmedCancellationIds=[each["id"] for each in conflicts]
    ).json()

    assert (registration["transportMode"], registration["invoice"]["totalAmount"]) == ("organiser", 40_000)
    assert bilal.user.notifications.filter(type="cancelled").count() == 2


def test_a_confirmation_does_not_cover_an_arrangement_accepted_since(bilal, omar, hamza):
    old_share = omar.accept(bilal.request_room(omar))
    omar.answer(old_share, "cancel")
    hamza.accept(bilal.request_room(hamza))

    response = bilal.edit_registration(roomType="single", confirmedCancellationIds=[old_share.json()["id"]])

    assert get_refusal(response) == (409, "arrangement_conflict")


def test_a_driver_is_told_which_passengers_an_edit_affects(arranged_pair, bilal):
    assert "Omar" in bilal.edit_registration(transportMode="organiser").json()["message"]


def test_choosing_a_single_room_ends_the_pending_room_requests(bilal, omar):
    bilal.request_room(omar)

    bilal.edit_registration(roomType="single")

    assert omar.get("room-shares")["incoming"] == []


def test_deleting_an_account_erases_its_personal_data(create_golfer):
    golfer = create_golfer(user__email="a@example.com", user__handicap=9, choice={"instructions": "Diabetic"})

    delete_account(golfer)

    user = User.objects.get(id=golfer.id)
    assert (user.name, user.phone, user.email, user.handicap) == ("Deleted golfer", "", "", None)
    assert set(user.registrations.values_list("stop_choices__instructions", flat=True)) == {""}


def test_deleting_an_account_ends_its_sessions(bilal):
    delete_account(bilal)

    assert bilal.client.get("/api/v1/me").status_code == 401


def test_a_payment_keeps_the_payer_while_a_refund_is_due(bilal):
    create_payment(bilal, amount=5_000)

    delete_account(bilal)

    assert Payment.objects.values_list("payer_name", "payer_phone").get() == ("Bilal", bilal.user.phone)


def test_a_settled_payment_keeps_no_payer(tour, bilal):
    create_payment(bilal, amount=34_000)
    complete_tour(tour)

    delete_account(bilal)

    assert Payment.objects.values_list("payer_name", "payer_phone").get() == ("", "")
