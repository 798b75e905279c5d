"""Each limit accepts its maximum, and refuses more with a message that names the limit."""

from dataclasses import replace

import pytest

from apps.organiser.tests.tour_requests import build_stop_body, build_tour_body
from apps.registrations.tests.factories import RegistrationFactory

pytestmark = pytest.mark.django_db

CREATE_TOUR = "POST /organiser/tours"
EDIT_CAR = "PATCH /cars/{car_id}"


def build_instructions(scenario, size):
    # An emoji is one code point, but two UTF-16 units and four bytes.
    return {"stopChoices": [{"stopId": scenario.stop.id, "instructions": "🏌" * size}]}


def build_stops(scenario, size):
    return build_tour_body(stops=[build_stop_body() for _ in range(size)])


def build_caddy_categories(scenario, size):
    return build_tour_body(caddyCategories=[{"name": f"Class {n}", "feePerRound": 1} for n in range(size)])


LIMITS = {
    "name": ("PATCH /me", 100, lambda _, size: {"name": "a" * size}),
    "city": (EDIT_CAR, 100, lambda _, size: {"departureCity": "a" * size}),
    "title": (CREATE_TOUR, 100, lambda _, size: build_tour_body(title="a" * size)),
    "description": (CREATE_TOUR, 5_000, lambda _, size: build_tour_body(description="a" * size)),
    "note": (EDIT_CAR, 5_000, lambda _, size: {"note": "a" * size}),
    "instructions": ("PATCH /tours/{tour_id}/registration", 300, build_instructions),
    "stops": (CREATE_TOUR, 30, build_stops),
    "caddy categories": (CREATE_TOUR, 10, build_caddy_categories),
    "fee": (CREATE_TOUR, 10_000_000, lambda _, size: build_tour_body(singleRoomFee=size)),
    "car cost": (EDIT_CAR, 10_000_000, lambda _, size: {"totalCost": size}),
}
each_limit = pytest.mark.parametrize(("route", "limit", "build_body"), LIMITS.values(), ids=LIMITS)


@pytest.fixture
def send_body(scenario, examples):
    def send(route, body):
        example = replace(examples[route], body=body)
        return example.send(headers=scenario.get_headers(example.actor))

    return send


@each_limit
def test_the_maximum_is_accepted(scenario, send_body, route, limit, build_body):
    assert send_body(route, build_body(scenario, limit)).status_code in {200, 201}


@each_limit
def test_one_more_is_refused_with_the_limit(scenario, send_body, route, limit, build_body):
    response = send_body(route, build_body(scenario, limit + 1))

    assert response.status_code == 400
    assert str(limit) in response.json()["message"].replace(",", "")


@pytest.mark.parametrize("deadline", ["0027-02-01T18:00:00+05:00", "9999-12-30T18:00:00+05:00"])
def test_a_mistyped_year_is_refused_with_the_range(send_body, deadline):
    response = send_body(CREATE_TOUR, build_tour_body(registrationClosesAt=deadline))

    assert (response.status_code, response.json()["message"]) == (400, "Choose a year from 2000 to 2099.")


def test_a_body_over_256_kilobytes_is_refused_with_the_limit(send_body):
    response = send_body("PATCH /me", {"name": "a" * 256 * 1024})

    assert (response.status_code, response.json()["message"]) == (413, "A request can be at most 256 KB.")


@pytest.mark.parametrize(
    ("route", "field"),
    [
        (CREATE_TOUR, "stops"),
        (CREATE_TOUR, "caddyCategories"),
        ("PATCH /tours/{tour_id}/registration", "stopChoices"),
        ("PATCH /tours/{tour_id}/registration", "confirmedCancellationIds"),
        ("POST /organiser/tours/{tour_id}/tee-sheets/publish", "stopIds"),
        ("POST /organiser/tours/{tour_id}/tee-sheets/{stop_id}/golfer-moves", "moves"),
    ],
)
def test_a_huge_list_is_refused_before_its_items_are_validated(examples, send_body, route, field):
    response = send_body(route, {**examples[route].body, field: [{}] * 50_000})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


def test_the_twenty_first_pending_request_is_refused_with_the_limit(scenario, send_body):
    partners = [RegistrationFactory(tour=scenario.tour).user for _ in range(21)]

    responses = [send_body("POST /tours/{tour_id}/room-shares", {"partnerId": user.id}) for user in partners]

    assert [response.status_code for response in responses] == [201] * 20 + [409]
    assert "at most 20 requests" in responses[-1].json()["message"]
