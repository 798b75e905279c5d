from uuid import uuid4

import pytest

from apps.common.match_requests import RequestStatus
from apps.flights.models import Flight
from apps.notifications.models import Notification
from apps.registrations.models import StopChoice
from apps.tee_sheets.tests.console import (
    Console,
    build_move,
    get_error,
    list_ids,
    list_notified_golfers,
    list_player_ids,
    list_texts,
)
from apps.tours.tests.factories import expire_deadline

pytestmark = pytest.mark.django_db


@pytest.fixture
def console():
    """Golfers 0 to 3 are in `four`, 4 and 5 are in `two`, and 6 has no flight."""
    console = Console(7)
    console.four = console.form_flight(*console.golfers[:4])
    console.two = console.form_flight(*console.golfers[4:6])
    return console


def test_a_golfer_moves_into_an_open_spot_after_the_deadline(console):
    golfers = console.golfers
    expire_deadline(console.tour)

    console.move_golfers(build_move(golfers[3], console.four, console.two))

    assert list_player_ids(console.get_flights()) == [
        list_ids(*golfers[:3]),
        list_ids(*golfers[4:6], golfers[3]),
    ]


def test_a_swap_works_with_a_full_flight(console):
    golfers = console.golfers

    console.move_golfers(
        build_move(golfers[3], console.four, console.two), build_move(golfers[5], console.two, console.four)
    )

    assert list_player_ids(console.get_flights()) == [
        list_ids(*golfers[:3], golfers[5]),
        list_ids(golfers[4], golfers[3]),
    ]


def test_a_move_into_a_full_flight_is_refused(console):
    response = console.move_golfers(build_move(console.golfers[6], None, console.four))

    assert get_error(response) == (409, "flight_full")


def test_a_golfer_moves_into_a_new_flight(console):
    move = {**build_move(console.golfers[6], None, None), "toFlightId": uuid4(), "isNewFlight": True}

    console.move_golfers(move)

    assert Flight.objects.get(id=move["toFlightId"]).creator == console.golfers[6]


def test_a_new_flight_cannot_take_the_id_of_another_flight(console):
    other_console = Console(1)
    other_flight = other_console.form_flight(*other_console.golfers)

    response = console.move_golfers(
        {**build_move(console.golfers[6], None, other_flight), "isNewFlight": True}
    )

    assert get_error(response) == (409, "tee_sheet_stale")


def test_a_golfer_taken_out_of_a_flight_is_told(console):
    console.move_golfers(build_move(console.golfers[3], console.four, None))

    [text] = list_texts(console.golfers[3])
    assert text.startswith("The organiser took you out of your flight at Course 1 on ")


def test_the_earliest_member_succeeds_a_moved_creator(console):
    console.move_golfers(build_move(console.golfers[0], console.four, console.two))

    console.four.refresh_from_db()
    assert console.four.creator == console.golfers[1]


def test_a_request_to_a_moved_creator_ends(console):
    request = console.request_spot(console.two, console.golfers[6])

    console.move_golfers(build_move(console.golfers[4], console.two, None))

    request.refresh_from_db()
    assert request.status == RequestStatus.CANCELLED
    assert "a flight request of yours has ended" in list_texts(console.golfers[6])[-1]


def test_an_emptied_flight_is_deleted(console):
    console.move_golfers(*(build_move(golfer, console.two, None) for golfer in console.golfers[4:6]))

    assert list(Flight.objects.all()) == [console.four]


def test_only_the_golfers_of_changed_flights_are_notified(console):
    console.move_golfers(build_move(console.golfers[6], None, console.two))

    assert list_notified_golfers() == set(console.golfers[4:])


def test_a_repeated_swap_is_applied_once(console):
    moves = [
        build_move(console.golfers[3], console.four, console.two),
        build_move(console.golfers[5], console.two, console.four),
    ]
    first_response = console.move_golfers(*moves)

    assert console.move_golfers(*moves).json() == first_response.json()
    assert Notification.objects.count() == 6


def test_a_move_from_an_outdated_sheet_is_refused(console):
    response = console.move_golfers(build_move(console.golfers[0], None, console.two))

    assert get_error(response) == (409, "tee_sheet_stale")


def test_a_golfer_who_withdrew_cannot_be_moved(console):
    console.withdraw_golfer(console.golfers[6])

    response = console.move_golfers(build_move(console.golfers[6], None, console.two))

    assert get_error(response) == (409, "not_registered")


def test_a_flight_that_mixes_holes_has_no_common_holes(console):
    StopChoice.objects.filter(registration__user=console.golfers[6]).update(holes=9)

    console.move_golfers(build_move(console.golfers[6], None, console.two))

    assert [flight["holes"] for flight in console.get_flights()] == [18, None]
