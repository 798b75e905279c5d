from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from apps.accounts.tests.factories import create_client
from apps.common.match_requests import RequestStatus
from apps.common.tests.concurrency import run_concurrently
from apps.common.tests.queries import count_queries
from apps.flights.models import Flight, FlightMember
from apps.groups.models import Group, GroupMember, GroupMemberStatus
from apps.notifications.models import Notification, NotificationType
from apps.registrations.models import RegistrationStatus, StopChoice
from apps.tee_sheets.tests.console import Console, get_error, list_ids, list_player_ids, list_texts
from apps.tours.tests.factories import complete_tour, expire_deadline

pytestmark = pytest.mark.django_db


def list_all_player_ids(overview):
    return [list_player_ids(sheet["flights"]) for sheet in overview["sheets"]]


def test_a_preview_stores_nothing():
    console = Console(6)

    assert console.preview_draw().json()["placedGolferCount"] == 6
    assert not Flight.objects.exists()
    assert not Notification.objects.exists()


def test_applying_stores_exactly_the_preview():
    console = Console(11, stop_count=3)
    console.form_flight(*console.golfers[:2])
    preview = console.preview_draw().json()

    response = console.apply_draw(preview)

    assert response.json() == console.get_overview()
    assert list_all_player_ids(response.json()) == list_all_player_ids(preview["result"])


def test_sixteen_golfers_meet_once_each_over_five_stops():
    overview = Console(16, stop_count=5).draw_flights()

    assert (overview["unplacedGolferCount"], overview["repeatedPairCount"]) == (0, 0)


def test_unavoidable_repeats_are_reported():
    console = Console(2, stop_count=2)

    overview = console.draw_flights()

    first, second = overview["sheets"][0]["flights"][0]["players"]
    assert overview["repeatedPairCount"] == 1
    assert first["repeatedFlightmateNames"] == [second["name"]]


def test_a_group_plays_together_without_counting_as_a_repeat():
    console = Console(24, stop_count=2)
    group = Group.objects.create(tour=console.tour, leader=console.golfers[0], invite_code="K7QM4TXD")
    for golfer in console.golfers[:3]:
        GroupMember.objects.create(
            group=group, tour=console.tour, user=golfer, status=GroupMemberStatus.JOINED
        )

    overview = console.draw_flights()

    for flights in list_all_player_ids(overview):
        assert any(set(list_ids(*console.golfers[:3])) <= set(flight) for flight in flights)
    assert overview["repeatedPairCount"] == 0


def test_nine_hole_flights_start_after_eighteen_hole_flights():
    console = Console(2)
    for name in ("Aamir", "Abid"):
        console.register_golfer(user__name=name, choice={"holes": 9})

    console.draw_flights()

    assert [flight["holes"] for flight in console.get_flights()] == [18, 9]


@pytest.mark.parametrize(
    "status", [RegistrationStatus.DRAFT, RegistrationStatus.WAITLISTED, RegistrationStatus.CANCELLED]
)
def test_only_submitted_registrations_take_part(status):
    console = Console(2)
    golfer = console.register_golfer(status=status)

    console.draw_flights()

    assert not FlightMember.objects.filter(user=golfer).exists()


def test_only_placed_golfers_are_marked_as_drawn():
    console = Console(3)
    console.form_flight(*console.golfers[:2])

    console.draw_flights()

    assert [member.user for member in FlightMember.objects.filter(is_drawn=True)] == [console.golfers[2]]


def test_each_golfer_gets_one_notification_for_all_stops():
    console = Console(8, stop_count=3)

    console.draw_flights()

    assert [len(list_texts(golfer)) for golfer in console.golfers] == [1] * 8


def test_a_placed_golfers_pending_request_is_cancelled_with_its_notification():
    console = Console(3)
    request = console.request_spot(console.form_flight(console.golfers[0]), console.golfers[1])

    console.draw_flights()

    request.refresh_from_db()
    assert request.status == RequestStatus.CANCELLED
    assert list(Notification.objects.values_list("type", flat=True)) == [NotificationType.FLIGHT_CHANGE] * 3


def test_applying_twice_changes_nothing():
    console = Console(6)
    preview = console.preview_draw().json()
    first_response = console.apply_draw(preview)

    assert console.apply_draw(preview).json() == first_response.json()
    assert Notification.objects.count() == 6


@pytest.mark.django_db(transaction=True)
def test_of_two_concurrent_draws_one_is_applied():
    console = Console(8)
    previews = [console.preview_draw(seed).json() for seed in (1, 2)]

    responses = run_concurrently(
        [lambda preview=preview: console.apply_draw(preview) for preview in previews]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert FlightMember.objects.count() == 8


@pytest.mark.parametrize(
    "change_tour",
    [
        pytest.param(lambda console: console.register_golfer(), id="registration"),
        pytest.param(lambda console: console.withdraw_golfer(console.golfers[0]), id="withdrawal"),
        pytest.param(lambda console: console.form_flight(console.golfers[0]), id="flight"),
        pytest.param(lambda console: StopChoice.objects.update(holes=9), id="holes"),
    ],
)
def test_a_stale_preview_is_refused(change_tour):
    console = Console(5)
    preview = console.preview_draw().json()
    change_tour(console)

    assert get_error(console.apply_draw(preview)) == (409, "draw_stale")
    assert not FlightMember.objects.filter(is_drawn=True).exists()


def test_a_redraw_gives_the_withdrawn_golfers_spot_to_the_newcomer():
    console = Console(12, stop_count=3)
    first_draw = list_all_player_ids(console.draw_flights())
    console.withdraw_golfer(console.golfers[0])
    withdrawn_id, newcomer_id = list_ids(console.golfers[0], console.register_golfer())

    second_draw = list_all_player_ids(console.draw_flights())

    assert [[set(flight) - {newcomer_id} for flight in flights] for flights in second_draw] == [
        [set(flight) - {withdrawn_id} for flight in flights] for flights in first_draw
    ]


def test_a_preview_reports_the_golfer_who_moves_to_keep_a_newcomer_company():
    console = Console(8)
    console.draw_flights()
    console.register_golfer()

    preview = console.preview_draw().json()

    assert (preview["placedGolferCount"], preview["movedGolferCount"]) == (1, 1)


def test_a_stop_that_was_played_is_not_drawn():
    console = Console(4, stop_count=2)
    console.stop.date = timezone.localdate() - timedelta(days=1)
    console.stop.save()

    overview = console.draw_flights()

    assert [len(sheet["flights"]) for sheet in overview["sheets"]] == [0, 1]


def test_the_draw_works_after_the_deadline():
    console = Console(4)
    expire_deadline(console.tour)

    assert console.draw_flights()["unplacedGolferCount"] == 0


def test_a_completed_tour_cannot_be_drawn():
    console = Console(4)
    preview = console.preview_draw().json()
    complete_tour(console.tour)

    assert get_error(console.apply_draw(preview)) == (409, "tour_completed")


def test_a_golfer_cannot_draw():
    console = Console(4)
    console.client = create_client(console.golfers[0])

    assert console.preview_draw().status_code == 403


def test_query_counts_do_not_grow_with_the_tour():
    def count_tour_queries(console):
        preview = console.preview_draw().json()
        with CaptureQueriesContext(connection) as queries:
            console.apply_draw(preview)
            console.publish_sheets()
        return len(queries), count_queries(console.client, f"{console.url}/tee-sheets")

    assert count_tour_queries(Console(40, stop_count=4)) == count_tour_queries(Console(4))
