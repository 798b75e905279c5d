from io import BytesIO

import pytest
from openpyxl import load_workbook

from apps.tee_sheets.tests.console import Console

pytestmark = pytest.mark.django_db


def read_rows(console):
    """Return the flight number, tee time, status and golfer of each row."""
    workbook = load_workbook(BytesIO(console.client.get(f"{console.url}/registrations.xlsx").getvalue()))
    return [row[2:6] for row in workbook["Tee sheet"].iter_rows(min_row=2, values_only=True)]


def test_the_export_lists_published_flights_in_the_order_of_play():
    console = Console(2)
    flights = [console.form_flight(golfer) for golfer in console.golfers]
    console.move_flight(flights[1], 0)
    console.publish_sheets()

    assert read_rows(console) == [
        (1, "7:00 am", "Published", console.golfers[1].name),
        (2, "7:10 am", "Published", console.golfers[0].name),
    ]


def test_the_export_marks_what_is_not_settled():
    console = Console(2)
    console.form_flight(console.golfers[0])

    assert read_rows(console) == [
        (1, "7:00 am", "Provisional", console.golfers[0].name),
        (None, None, "No flight", console.golfers[1].name),
    ]
