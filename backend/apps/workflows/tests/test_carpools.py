import pytest

from apps.workflows.tests.golfer import get_refusal


def edit_car(driver, car_id, **changes):
    return driver.client.patch(f"/api/v1/cars/{car_id}", changes)


def list_shares(*golfers):
    return [golfer.get_line("transport")["amount"] for golfer in golfers]


@pytest.fixture
def car_id(bilal, omar):
    """Bilal's car for PKR 12,000, with Omar in it."""
    car_id = bilal.create_car()
    bilal.accept(omar.request_seat(car_id))
    return car_id


def test_a_second_passenger_makes_each_share_4_000(car_id, bilal, omar, hamza):
    bilal.accept(hamza.request_seat(car_id))

    assert list_shares(bilal, omar, hamza) == [4_000] * 3


def test_a_new_passenger_notifies_the_others_of_their_share(car_id, bilal, omar, hamza):
    bilal.accept(hamza.request_seat(car_id))

    assert "Each share is now PKR 4,000." in omar.list_notification_texts()[-1]


def test_a_request_shows_both_parties_its_effect_on_their_bill(car_id, bilal, hamza):
    hamza.request_seat(car_id)

    assert bilal.get("cars")["incoming"][0]["billEffect"] == {"currentAmount": 6_000, "newAmount": 4_000}
    assert hamza.get("cars")["outgoing"][0]["billEffect"] == {"currentAmount": 0, "newAmount": 4_000}


def test_a_quote_prices_a_new_cost_among_the_current_occupants(car_id, bilal):
    assert bilal.get("cars/quote", totalCost=15_000, seatsTotal=4) == {
        "billEffect": {"currentAmount": 6_000, "newAmount": 7_500},
        "fullCarShareAmount": 3_000,
    }


def test_accepting_is_refused_when_the_seats_are_full(bilal, omar, hamza):
    car_id = bilal.create_car(seatsTotal=1)
    late_request = hamza.request_seat(car_id)
    bilal.accept(omar.request_seat(car_id))

    assert get_refusal(bilal.answer(late_request, "accept")) == (409, "car_full")


def test_accepting_a_seat_cancels_the_competing_requests(bilal, omar, hamza):
    hamza.request_seat(omar.create_car())
    bilal.accept(hamza.request_seat(bilal.create_car()))

    assert omar.get("cars")["incoming"] == []


def test_a_passenger_cannot_list_a_car(car_id, omar):
    response = omar.post("cars", seatsTotal=2, totalCost=1_000, departureCity="Lahore")

    assert get_refusal(response) == (409, "already_in_car")


def test_a_driver_cannot_ask_for_a_seat(car_id, bilal, hamza):
    assert get_refusal(bilal.request_seat(hamza.create_car())) == (409, "already_in_car")


def test_only_the_driver_offers_a_seat(car_id, omar, hamza):
    assert omar.request_seat(car_id, userId=hamza.id).status_code == 403


def test_a_seat_replaces_organiser_transport_until_it_is_cancelled(car_id, bilal, create_golfer):
    golfer = create_golfer(transport_mode="organiser")
    seat = bilal.accept(golfer.request_seat(car_id))
    assert golfer.get("registration")["transportMode"] == "needSeat"

    golfer.answer(seat, "cancel")

    assert golfer.get("registration")["transportMode"] == "organiser"


def test_seats_cannot_drop_below_the_passengers(car_id, bilal, hamza):
    bilal.accept(hamza.request_seat(car_id))

    assert edit_car(bilal, car_id, seatsTotal=1).json()["fieldErrors"][0]["field"] == "seatsTotal"


def test_a_retried_change_of_cost_notifies_each_passenger_once(car_id, bilal, omar):
    for _ in range(2):
        edit_car(bilal, car_id, totalCost=10_001)

    assert sum("PKR 5,001" in text for text in omar.list_notification_texts()) == 1


def test_only_the_driver_edits_the_car(car_id, omar):
    assert edit_car(omar, car_id, totalCost=1).status_code == 403


def test_cancelling_a_car_notifies_its_passenger_and_removes_the_share(car_id, bilal, omar):
    bilal.client.post(f"/api/v1/cars/{car_id}/cancel")

    assert list_shares(bilal, omar) == [0, 0]
    assert omar.list_notification_texts()[-1] == "Bilal's car for Margalla Spring Tour was cancelled."


def test_a_cancelled_car_takes_no_request(car_id, bilal, hamza):
    bilal.client.post(f"/api/v1/cars/{car_id}/cancel")

    assert get_refusal(hamza.request_seat(car_id)) == (404, "car_not_found")


@pytest.mark.parametrize(
    "details", [{"seatsTotal": 0}, {"seatsTotal": 7}, {"totalCost": -500}, {"totalCost": 12.5}]
)
def test_a_car_outside_the_limits_is_refused(bilal, details):
    response = bilal.post("cars", **{"seatsTotal": 3, "totalCost": 100, "departureCity": "Lahore", **details})

    assert [error["field"] for error in response.json()["fieldErrors"]] == list(details)


def test_a_new_cost_is_told_to_a_golfer_who_asked_for_a_seat(bilal, omar):
    car_id = bilal.create_car()
    omar.request_seat(car_id)

    bilal.client.patch(f"/api/v1/cars/{car_id}", {"totalCost": 60_000})

    assert omar.list_notification_texts()[-1].endswith("your share would be PKR 30,000.")


def test_a_passenger_is_told_when_a_cancelled_car_restores_the_transport_fee(bilal, create_golfer):
    passenger = create_golfer(transport_mode="organiser")
    bilal.accept(passenger.request_seat(bilal.create_car()))

    bilal.post("registration/cancel")

    assert passenger.list_notification_texts()[-1].endswith("back on organiser transport, at PKR 6,000.")
