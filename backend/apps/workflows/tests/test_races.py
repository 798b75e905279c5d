"""Races on real threads. Each scenario runs twice: with the tour lock it holds, and without it, it fails."""

import contextlib
import threading
from functools import partial

import pytest
from django.db import connection
from django.db.models import QuerySet

from apps.common.tests.concurrency import run_concurrently
from apps.registrations.models import Registration
from apps.workflows.tests.golfer import get_refusal
from dev.seed.golfers import register_golfers

pytestmark = pytest.mark.django_db(transaction=True)


def race_to_first_write(functions, *, timeout_seconds):
    """Run `functions` concurrently, and hold each one's first write until all have made their checks.

    Under the tour lock the others cannot get that far, and the wait ends after `timeout_seconds`.
    """
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        has_waited = False

        def wait_before_write(execute, sql, *arguments):
            nonlocal has_waited
            if not has_waited and sql.startswith(("INSERT", "UPDATE")):
                has_waited = True
                with contextlib.suppress(threading.BrokenBarrierError):
                    barrier.wait(timeout=timeout_seconds)
            return execute(sql, *arguments)

        with connection.execute_wrapper(wait_before_write):
            return function()

    return run_concurrently([partial(run_function, function) for function in functions])


def check_last_seat(create_golfer, race):
    driver = create_golfer()
    car_id = driver.create_car(seatsTotal=1)
    requests = [create_golfer().request_seat(car_id) for _ in range(2)]

    responses = race([partial(driver.answer, request, "accept") for request in requests])

    assert sorted(map(get_refusal, responses), key=str) == [(200, None), (409, "car_full")]
    assert len(driver.get("summary")["car"]["occupants"]) == 2


def check_last_flight_spot(create_golfer, race):
    creator = create_golfer()
    flight_id = creator.create_flight()
    requests = [create_golfer().request_flight(flight_id) for _ in range(4)]
    for request in requests[:2]:
        creator.accept(request)

    race([partial(creator.answer, request, "accept") for request in requests[2:]])

    assert len(creator.get("summary")["flights"][0]["members"]) == 4


def check_two_room_requests(create_golfer, race):
    partner = create_golfer()
    partner.client.raise_request_exception = False
    requests = [create_golfer().request_room(partner) for _ in range(2)]

    responses = race([partial(partner.answer, request, "accept") for request in requests])

    # Without the lock, the unique constraint keeps the data right, but the second answer is a server error.
    assert sorted(response.status_code for response in responses) == [200, 409]


def check_accept_against_cancel(create_golfer, race):
    requester, partner = create_golfer(), create_golfer()
    request = requester.request_room(partner)

    race([partial(partner.answer, request, "accept"), partial(requester.answer, request, "cancel")])

    assert [golfer.get_line("room")["amount"] for golfer in (requester, partner)] == [18_000, 18_000]


def check_last_place(create_golfer, race):
    golfers = [create_golfer(status="draft") for _ in range(10)]
    tour = golfers[0].tour
    tour.capacity = 80
    tour.save()
    register_golfers(tour=tour, golfer_count=79)

    responses = race([partial(golfer.post, "registration/submit") for golfer in golfers])

    assert sorted(response.json()["status"] for response in responses) == ["submitted"] + ["waitlisted"] * 9


SCENARIOS = [
    check_last_seat,
    check_last_flight_spot,
    check_two_room_requests,
    check_accept_against_cancel,
    check_last_place,
]


@pytest.mark.parametrize("check_scenario", SCENARIOS)
def test_the_invariant_holds_under_the_tour_lock(create_golfer, check_scenario):
    check_scenario(create_golfer, partial(race_to_first_write, timeout_seconds=0.3))


@pytest.mark.parametrize("check_scenario", SCENARIOS)
def test_the_invariant_breaks_without_the_tour_lock(create_golfer, monkeypatch, check_scenario):
    def race_without_locks(functions):
        monkeypatch.setattr(QuerySet, "select_for_update", lambda queryset, **options: queryset)
        return race_to_first_write(functions, timeout_seconds=20)

    with pytest.raises(AssertionError):
        check_scenario(create_golfer, race_without_locks)


def test_a_double_tap_on_register_makes_one_registration(newcomer):
    responses = run_concurrently([partial(newcomer.post, "registration", notesAccepted=True)] * 2)

    assert {response.json()["id"] for response in responses} == {str(Registration.objects.get().id)}


def test_a_double_tap_on_submit_takes_one_place(tour, create_golfer):
    tour.capacity = 1
    tour.save()
    golfer = create_golfer(status="draft")

    responses = run_concurrently([partial(golfer.post, "registration/submit")] * 2)

    assert [response.json()["status"] for response in responses] == ["submitted", "submitted"]
