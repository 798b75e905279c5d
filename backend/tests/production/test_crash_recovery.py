"""One run in which a server process is killed and PostgreSQL crashes while golfers submit and match."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field

import httpx
import pytest
from django.db import connection
from django.db.models import Count, F

from apps.carpools.models import CarSeat
from apps.notifications.models import Notification
from apps.registrations.models import TransportMode
from apps.registrations.tests.factories import DraftFactory
from apps.tours.tests.factories import TourFactory
from tests.production.golfers import CAR, create_registered_token, post
from tests.production.processes import wait_until

CLIENT_COUNT = 8
DRIVER_COUNT = 10
GOLFER_COUNT = 100
# Fewer places than golfers, and fewer seats than places, so that both limits are contested.
CAPACITY = 80


@dataclass
class Rush:
    server: object
    tour: object
    status_by_registration_id: dict = field(default_factory=dict)
    accepted_seat_ids: set = field(default_factory=set)
    failure_count: int = 0

    def post_with_retries(self, path, token):
        """Retry a lost connection or a 503, as the app does. Any other server error fails the run."""

        def attempt_request():
            try:
                response = self.server.call_api("POST", path, token=token, body={})
            except httpx.TransportError:
                response = None
            if response is None or response.status_code == 503:
                self.failure_count += 1
                return None
            assert not response.is_server_error, self.server.process.read_log()[-5_000:]
            return response

        return wait_until(attempt_request, f"{path} is answered")

    def submit_and_take_seat(self, token, driver_token, car_id):
        registration = self.post_with_retries(f"/tours/{self.tour.id}/registration/submit", token).json()
        self.status_by_registration_id[registration["id"]] = registration["status"]
        seat_response = self.post_with_retries(f"/cars/{car_id}/seats", token)
        if seat_response.is_success:
            seat_id = seat_response.json()["id"]
            if self.post_with_retries(f"/car-seats/{seat_id}/accept", driver_token).is_success:
                self.accepted_seat_ids.add(seat_id)

    def wait_for_submissions(self, count):
        wait_until(lambda: len(self.status_by_registration_id) >= count, f"{count} golfers have submitted")


@pytest.fixture(scope="module")
def rush(stack):
    rush = Rush(stack.servers[0], TourFactory(capacity=CAPACITY))
    cars = []
    for _ in range(DRIVER_COUNT):
        token = create_registered_token(rush.tour, transport_mode=TransportMode.OWN_CAR)
        cars.append((token, post(rush.server, f"/tours/{rush.tour.id}/cars", token, CAR).json()["id"]))
    tokens = [create_registered_token(rush.tour, DraftFactory, current_step=5) for _ in range(GOLFER_COUNT)]

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        futures = [
            executor.submit(rush.submit_and_take_seat, token, *cars[index % DRIVER_COUNT])
            for index, token in enumerate(tokens)
        ]
        rush.wait_for_submissions(10)
        rush.server.get_workers()[0].kill()
        rush.wait_for_submissions(20)
        stack.postgresql.crash()
        stack.postgresql.start()
        for future in futures:
            future.result()
    connection.close()
    assert rush.failure_count > 0, "The faults must interrupt at least one request"
    return rush


def select_passenger_seats(tour):
    return CarSeat.objects.filter(tour=tour, status="accepted").exclude(user=F("car__driver"))


def test_every_acknowledged_submission_is_stored(rush):
    stored_statuses = {str(row.id): row.status for row in rush.tour.registrations.all()}

    assert len(rush.status_by_registration_id) == GOLFER_COUNT
    assert rush.status_by_registration_id.items() <= stored_statuses.items()


def test_exactly_the_acknowledged_seats_are_stored(rush):
    assert {str(seat.id) for seat in select_passenger_seats(rush.tour)} == rush.accepted_seat_ids


def test_the_tour_is_full_and_not_oversold(rush):
    assert rush.tour.registrations.filter(status="submitted").count() == CAPACITY


def test_every_car_is_full_and_not_overfull(rush):
    rows = select_passenger_seats(rush.tour).values("car").annotate(passenger_count=Count("id"))

    assert [row["passenger_count"] for row in rows] == [CAR["seatsTotal"]] * DRIVER_COUNT


def test_every_passenger_is_notified_once(rush):
    notifications = Notification.objects.filter(tour_id=rush.tour.id, text__startswith="You have a seat")

    assert sorted(row.user_id for row in notifications) == sorted(
        seat.user_id for seat in select_passenger_seats(rush.tour)
    )


def test_the_killed_process_is_replaced(rush):
    wait_until(lambda: len(rush.server.get_workers()) == 2, "the server has two workers again")


def test_a_server_that_was_idle_during_the_crash_serves_again(stack, rush):
    stack.servers[1].wait_until_ready()
