import gzip
import json

import pytest

from apps.registrations.services import add_default_stop_choices
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import StopFactory, TourFactory
from apps.workflows.tests.golfer import Golfer, get_refusal


@pytest.fixture(params=["draft", "submitted"])
def phone(request, create_golfer):
    return create_golfer(status=request.param)


@pytest.fixture
def second_phone(phone):
    return Golfer(phone.tour, phone.user)


def send_edit(phone, sequence_number, **changes):
    path = f"/api/v1/tours/{phone.tour.id}/registration?sequenceNumber={sequence_number}"
    return phone.client.patch(path, changes)


def test_an_edit_that_arrives_after_its_successor_changes_nothing(phone):
    send_edit(phone, 2, departureCity="Quetta")

    response = send_edit(phone, 1, departureCity="Multan")

    assert get_refusal(response) == (409, "outdated_edit")
    assert phone.get("registration")["departureCity"] == "Quetta"


def test_an_edit_is_safe_to_repeat_with_its_sequence_number(phone):
    send_edit(phone, 1, departureCity="Quetta")

    assert send_edit(phone, 1, departureCity="Quetta").status_code == 200


def test_a_second_phone_has_its_own_sequence(phone, second_phone):
    send_edit(phone, 9, departureCity="Quetta")

    registration = send_edit(second_phone, 1, roomType="single").json()

    assert (registration["departureCity"], registration["roomType"]) == ("Quetta", "single")


def test_an_edit_from_a_second_phone_keeps_the_sequence_of_the_first(phone, second_phone):
    send_edit(phone, 2, departureCity="Quetta")
    send_edit(second_phone, 1, roomType="single")

    assert get_refusal(send_edit(phone, 1, departureCity="Multan")) == (409, "outdated_edit")


def test_a_refused_edit_does_not_advance_the_sequence(phone):
    send_edit(phone, 2, stopChoices=[{"stopId": StopFactory(tour=TourFactory()).id, "holes": 9}])

    assert send_edit(phone, 1, departureCity="Multan").status_code == 200


@pytest.mark.parametrize("sequence_number", [-1, 2**53, "first"])
def test_an_invalid_sequence_number_is_refused(bilal, sequence_number):
    assert send_edit(bilal, sequence_number, departureCity="Multan").status_code == 400


def test_home_with_three_tours_and_every_suggestion_is_under_10_kb(tour, bilal):
    tours = [tour, *TourFactory.create_batch(2)]
    for each_tour in tours[1:]:
        RegistrationFactory(tour=each_tour, user=bilal.user)
    for each_tour in tours:
        stops = [*each_tour.stops.all(), *StopFactory.create_batch(2, tour=each_tour)]
        add_default_stop_choices(tour=each_tour, stops=stops[2:])
        for stop in stops:
            host = Golfer(each_tour, RegistrationFactory(tour=each_tour).user)
            host.create_car()
            host.create_flight(stop)

    response = bilal.client.get("/api/v1/home", headers={"Accept-Encoding": "gzip"})

    suggestions = json.loads(gzip.decompress(response.content))["suggestions"]
    assert [len(each["options"]) for each in suggestions] == [9, 9, 9]
    assert len(response.content) < 10_000
