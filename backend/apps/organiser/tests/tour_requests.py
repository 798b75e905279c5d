"""Request bodies and calls for the tour editor's routes."""

from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from apps.accounts.tests.factories import OrganiserFactory, create_client

TOURS_URL = "/api/v1/organiser/tours"


def create_organiser_client():
    return create_client(OrganiserFactory())


def format_future_day(day_count):
    return (timezone.localdate() + timedelta(days=day_count)).isoformat()


def build_stop_body(**overrides):
    return {
        "id": str(uuid4()),
        "courseName": "Margalla Greens",
        "city": "Islamabad",
        "date": format_future_day(30),
        "fee9": 5_000,
        "fee18": 8_000,
        **overrides,
    }


def build_tour_body(**overrides):
    return {
        "title": "Pines & Peaks #2",
        "startDate": format_future_day(30),
        "endDate": format_future_day(33),
        "registrationClosesAt": f"{format_future_day(20)}T18:00:00+05:00",
        **overrides,
    }


def fetch_tour(client, tour):
    return client.get(f"{TOURS_URL}/{tour.id}").json()


def patch_tour(client, tour, *, version=1, **changes):
    return client.patch(f"{TOURS_URL}/{tour.id}", {"version": version, **changes})


def get_field_errors(response):
    assert response.status_code == 400
    return {error["field"]: error["message"] for error in response.json()["fieldErrors"]}
