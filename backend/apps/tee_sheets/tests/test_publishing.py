from datetime import time

import pytest

from apps.accounts.tests.factories import create_client
from apps.common.formatting import format_day
from apps.flights.models import Flight
from apps.notifications.models import Notification
from apps.tee_sheets.tests.console import Console, build_move, get_error, list_notified_golfers, list_texts
from apps.tours.tests.factories import expire_deadline

pytestmark = pytest.mark.django_db


@pytest.fixture
def console():
    """`flights` holds three flights of two."""
    console = Console(6)
    console.flights = [console.form_flight(*console.golfers[index : index + 2]) for index in (0, 2, 4)]
    return console


@pytest.fixture
def published_console(console):
    console.publish_sheets()
    Notification.objects.all().delete()
    return console


def list_published_times():
    return list(Flight.objects.order_by("created_at").values_list("tee_time", flat=True))


def test_the_sheet_follows_the_first_tee_time_and_interval(console):
    console.set_tee_times("07:50", 8)

    assert [flight["teeTime"] for flight in console.get_flights()] == ["07:50:00", "07:58:00", "08:06:00"]


def test_golfers_learn_no_time_before_publishing(console):
    console.set_tee_times("07:50")

    assert list_published_times() == [None] * 3
    assert not Notification.objects.exists()


def test_publishing_after_the_deadline_puts_the_time_in_the_golfers_summary(console):
    expire_deadline(console.tour)

    console.publish_sheets()

    summary = create_client(console.golfers[2]).get(f"/api/v1/tours/{console.tour.id}/summary")
    assert b'"teeTime":"07:10:00"' in summary.content


def test_publishing_tells_each_golfer_their_time_and_flightmates(console):
    console.publish_sheets()

    day = format_day(console.stop.date)
    assert list_texts(console.golfers[2]) == [
        f"You tee off at 7:10 am at Course 1 on {day} with {console.golfers[3].name}."
    ]


def test_publishing_again_notifies_nobody(published_console):
    assert published_console.publish_sheets().status_code == 200
    assert not Notification.objects.exists()


def test_a_stop_without_flights_cannot_be_published():
    assert get_error(Console(4).publish_sheets()) == (409, "no_flights")


@pytest.mark.parametrize(
    ("first_tee_time", "interval_minutes", "expected_message"),
    [("23:45", 10, "after midnight"), ("07:00", 4, "from 5 to 30 minutes"), ("dawn", 10, "such as 07:30")],
)
def test_impossible_times_are_refused(console, first_tee_time, interval_minutes, expected_message):
    response = console.set_tee_times(first_tee_time, interval_minutes)

    assert response.status_code == 400
    assert expected_message in response.json()["message"]


def test_a_sheet_that_grew_past_midnight_cannot_be_published(console):
    console.set_tee_times("23:30")
    console.form_flight(console.register_golfer())

    assert get_error(console.publish_sheets()) == (409, "past_midnight")


def test_a_new_interval_notifies_only_golfers_whose_time_changes(published_console):
    published_console.set_tee_times("07:00", 12)

    assert list_published_times() == [time(7), time(7, 12), time(7, 24)]
    assert list_notified_golfers() == set(published_console.golfers[2:])


def test_a_moved_golfer_is_told_the_new_time(published_console):
    first, _, last = published_console.flights

    published_console.move_golfers(build_move(published_console.golfers[0], first, last))

    [text] = list_texts(published_console.golfers[0])
    assert text.startswith("You tee off at 7:20 am")


def test_two_flights_exchange_times_once_when_the_request_is_repeated(published_console):
    for _ in range(2):
        published_console.move_flight(published_console.flights[2], 0)

    assert list_published_times() == [time(7, 20), time(7, 10), time(7)]


def test_a_flight_cannot_move_past_the_last_slot(console):
    assert get_error(console.move_flight(console.flights[0], 3)) == (409, "tee_sheet_stale")


def test_an_unpublished_sheet_closes_the_gap_of_an_emptied_flight(console):
    console.set_tee_times("07:00")

    for golfer in console.golfers[:2]:
        console.withdraw_golfer(golfer)

    assert [flight["teeTime"] for flight in console.get_flights()] == ["07:00:00", "07:10:00"]


def test_published_times_stay_when_an_earlier_flight_is_emptied(published_console):
    for golfer in published_console.golfers[:2]:
        published_console.withdraw_golfer(golfer)

    published_console.publish_sheets()

    assert list_published_times() == [time(7, 10), time(7, 20)]


def test_a_flight_formed_after_publishing_has_no_time_until_the_next_publication(published_console):
    published_console.form_flight(published_console.register_golfer())
    assert [flight["isPublished"] for flight in published_console.get_flights()] == [True, True, True, False]

    published_console.publish_sheets()

    assert list_published_times()[-1] == time(7, 30)


def test_a_flight_drawn_after_publishing_gets_the_next_time(published_console):
    for _ in range(3):
        published_console.register_golfer(choice={"holes": 9})

    published_console.draw_flights()

    assert list_published_times() == [time(7), time(7, 10), time(7, 20), time(7, 30)]
