"""The server commits a write, the response is lost, and the app sends the same request again."""

import pytest
from django.apps import apps

from tests.api.routes import list_api_routes

pytestmark = pytest.mark.django_db

WRITE_ROUTES = [route for route in list_api_routes() if not route.startswith("GET ")]


def count_rows():
    return {model._meta.label: model.objects.count() for model in apps.get_models()}


@pytest.mark.parametrize("route", WRITE_ROUTES)
def test_a_repeated_write_adds_no_row_and_no_notification(scenario, examples, route):
    example = examples[route]
    headers = scenario.get_headers(example.actor)
    assert example.send(headers=headers).status_code < 300
    expected_counts = count_rows()

    assert example.send(headers=headers).status_code < 500
    assert count_rows() == expected_counts
