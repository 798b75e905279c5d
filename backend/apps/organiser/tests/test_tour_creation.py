from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from apps.common.tests.concurrency import run_concurrently
from apps.common.tests.queries import count_queries
from apps.organiser.tests.tour_requests import (
    TOURS_URL,
    build_stop_body,
    build_tour_body,
    create_organiser_client,
    format_future_day,
    get_field_errors,
)
from apps.registrations.tests.factories import DraftFactory, RegistrationFactory
from apps.tours.models import Stop, Tour
from apps.tours.tests.factories import CaddyCategoryFactory, TourFactory, complete_tour

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_organiser_client()


def test_title_dates_and_deadline_are_enough_for_a_draft(client):
    response = client.post(TOURS_URL, build_tour_body())

    assert response.status_code == 201
    assert (response.json()["title"], response.json()["status"]) == ("Pines & Peaks #2", "draft")


def test_stops_and_caddy_categories_keep_the_order_of_the_request(client):
    body = build_tour_body(
        stops=[build_stop_body(courseName="Bhurban"), build_stop_body(courseName="Abbottabad")],
        caddyCategories=[
            {"name": "B class", "feePerRound": 1_000},
            {"name": "A class", "feePerRound": 1_500},
        ],
    )

    tour = client.post(TOURS_URL, body).json()

    assert [(stop["order"], stop["courseName"]) for stop in tour["stops"]] == [
        (1, "Bhurban"),
        (2, "Abbottabad"),
    ]
    assert [category["name"] for category in tour["caddyCategories"]] == ["B class", "A class"]


def test_a_body_cannot_publish_the_tour(client):
    tour = client.post(TOURS_URL, build_tour_body(status="open", state="published")).json()

    assert tour["status"] == "draft"


def test_a_retried_creation_returns_the_same_tour(client):
    body = build_tour_body(id=str(uuid4()), caddyCategories=[{"name": "A class", "feePerRound": 1_500}])

    first_tour, second_tour = (client.post(TOURS_URL, body).json() for _ in range(2))

    assert first_tour == second_tour
    assert Tour.objects.count() == 1


def test_a_retried_creation_keeps_what_was_typed_since_the_first_try(client):
    body = build_tour_body(id=str(uuid4()))
    client.post(TOURS_URL, body)

    tour = client.post(TOURS_URL, {**body, "description": "Four days in the hills."}).json()

    assert tour["description"] == "Four days in the hills."


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_create_one_tour():
    body = build_tour_body(id=str(uuid4()), stops=[build_stop_body()])
    clients = [create_organiser_client() for _ in range(3)]

    responses = run_concurrently([lambda client=client: client.post(TOURS_URL, body) for client in clients])

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert (Tour.objects.count(), Stop.objects.count()) == (1, 1)


@pytest.mark.parametrize(
    ("build_overrides", "field", "expected_text"),
    [
        (lambda: {"endDate": format_future_day(29)}, "endDate", "before the first day"),
        (
            lambda: {"registrationClosesAt": f"{format_future_day(30)}T19:00:00Z"},
            "registrationClosesAt",
            "by the first day",
        ),
        (
            lambda: {"stops": [build_stop_body(), build_stop_body(date=format_future_day(34))]},
            "stops.1.date",
            "a day of the tour",
        ),
        (lambda: {"singleRoomFee": 9_000, "sharedRoomFee": 9_001}, "sharedRoomFee", "above the single rate"),
        (lambda: {"stops": [build_stop_body(cartFee=12.5)]}, "stops.0.cartFee", "whole rupees"),
        (lambda: {"stops": [build_stop_body(fee18=-500)]}, "stops.0.fee18", "below PKR 0"),
        (lambda: {"singleRoomFee": 10_000_001}, "singleRoomFee", "at most PKR 10,000,000"),
        (lambda: {"title": "x" * 101}, "title", "at most 100 characters"),
        (lambda: {"description": "x" * 5_001}, "description", "at most 5000 characters"),
        (lambda: {"title": "Spring\0"}, "title", "Null characters"),
        (lambda: {"contactPhone": "042 35761234"}, "contactPhone", "Pakistani mobile number"),
        (lambda: {"registrationClosesAt": "0001-01-01T01:00:00"}, "registrationClosesAt", "out of range"),
        (lambda: {"endDate": "9999-12-31"}, "endDate", "Choose a year"),
        (lambda: {"capacity": 0}, "capacity", "at least one place"),
        (lambda: {"stops": [build_stop_body() for _ in range(31)]}, "stops", "at most 30 stops"),
        (lambda: {"stops": [build_stop_body()] * 2}, "stops", "an id of its own"),
        (
            lambda: {"caddyCategories": [{"name": "A", "feePerRound": 1}] * 11},
            "caddyCategories",
            "at most 10 caddy categories",
        ),
    ],
)
def test_invalid_input_is_refused_at_its_field(client, build_overrides, field, expected_text):
    response = client.post(TOURS_URL, build_tour_body(**build_overrides()))

    assert expected_text in get_field_errors(response)[field]
    assert not Tour.objects.exists()


def test_the_deadline_can_be_the_last_minute_of_the_first_day(client):
    body = build_tour_body(registrationClosesAt=f"{format_future_day(30)}T23:59:00+05:00")

    assert client.post(TOURS_URL, body).status_code == 201


def test_a_stop_of_another_tour_cannot_be_taken_over(client):
    other_stop = TourFactory().stops.first()

    response = client.post(TOURS_URL, build_tour_body(stops=[build_stop_body(id=str(other_stop.id))]))

    assert "stops" in get_field_errors(response)


def test_a_duplicate_is_a_draft_with_every_date_shifted(client):
    last_year = timezone.localtime() - timedelta(days=300)
    source = TourFactory(
        start_date=last_year.date(), end_date=last_year.date(), registration_closes_at=last_year
    )
    start_date = source.start_date + timedelta(days=365)

    response = client.post(f"{TOURS_URL}/{source.id}/duplicate", {"startDate": start_date.isoformat()})

    copy = Tour.objects.get(id=response.json()["id"])
    assert (copy.status, copy.start_date, copy.end_date) == ("draft", start_date, start_date)
    assert copy.registration_closes_at == source.registration_closes_at + timedelta(days=365)
    assert [stop.date for stop in copy.stops.all()] == [start_date, start_date]


def test_a_duplicate_has_the_fees_but_not_the_registrations(client):
    source = RegistrationFactory().tour
    CaddyCategoryFactory(tour=source)

    copy = client.post(f"{TOURS_URL}/{source.id}/duplicate", {"startDate": format_future_day(90)}).json()

    assert (copy["singleRoomFee"], copy["stops"][0]["fee18"]) == (18_000, 8_000)
    assert copy["caddyCategories"][0]["feePerRound"] == 1_500
    assert copy["submittedCount"] == 0


def test_a_retried_duplication_creates_one_copy(client):
    source = TourFactory()
    body = {"id": str(uuid4()), "startDate": format_future_day(90)}

    for _ in range(2):
        client.post(f"{TOURS_URL}/{source.id}/duplicate", body)

    assert (Tour.objects.count(), Stop.objects.count()) == (2, 4)


def test_the_list_puts_current_tours_first_and_soonest_first(client):
    complete_tour(TourFactory(title="Past"))
    later_tour = TourFactory(title="Later")
    TourFactory(title="Sooner", start_date=later_tour.start_date - timedelta(days=1), state="draft")

    tours = client.get(TOURS_URL).json()["results"]

    assert [tour["title"] for tour in tours] == ["Sooner", "Later", "Past"]


def test_the_list_counts_registrations_by_status(client):
    tour = TourFactory()
    RegistrationFactory.create_batch(2, tour=tour)
    RegistrationFactory(tour=tour, status="cancelled")
    DraftFactory(tour=tour)

    [card] = client.get(TOURS_URL).json()["results"]

    assert (card["submittedCount"], card["waitlistedCount"], card["draftCount"]) == (2, 0, 1)


def test_the_query_count_of_the_list_is_constant(client):
    TourFactory()
    query_count = count_queries(client, TOURS_URL)
    RegistrationFactory.create_batch(3)

    assert count_queries(client, TOURS_URL) == query_count
