import csv
import io
from datetime import time
from decimal import Decimal

import openpyxl
import pytest

from apps.accounts.tests.factories import create_client
from apps.common.tests.queries import count_queries
from apps.organiser.tests.arrangements import arrange_everything, arrange_payment
from apps.organiser.tests.tour_requests import TOURS_URL, create_organiser_client
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import CaddyCategoryFactory, TourFactory

pytestmark = pytest.mark.django_db

FORMULA_LIKE_TEXTS = ["=1+1", "{=1+1}", "+1+1", "-1+1", "@SUM(A1)"]
ORDINARY_TEXTS = [
    "محمد علی",
    "D'Souza",
    "<b>Ali</b>",
    "<r>Ali & Co</r>",
    'Ali "Ace", Jr',
    "https://example.com",
]


@pytest.fixture
def tour():
    return TourFactory()


def request_export(tour, extension):
    return create_organiser_client().get(f"{TOURS_URL}/{tour.id}/registrations.{extension}")


def load_worksheet(tour):
    return openpyxl.load_workbook(io.BytesIO(request_export(tour, "xlsx").content))["Registrations"]


def read_xlsx(tour):
    headers, *rows = load_worksheet(tour).values
    return [dict(zip(headers, row, strict=True)) for row in rows]


def read_csv(tour):
    """Read unquoted cells as numbers."""
    text = request_export(tour, "csv").content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text), quoting=csv.QUOTE_NONNUMERIC))


for_both_formats = pytest.mark.parametrize("read_rows", [read_xlsx, read_csv])


@for_both_formats
def test_amounts_are_numbers_that_equal_the_invoices(tour, read_rows):
    choice = {"holes": 9, "equipment": "cart", "caddy_category": CaddyCategoryFactory(tour=tour)}
    driver = RegistrationFactory(tour=tour, transport_mode="ownCar", choice=choice)
    passenger = RegistrationFactory(tour=tour)
    overpayer = RegistrationFactory(tour=tour, transport_mode="organiser", room_type="single")
    arrange_everything(driver, passenger)
    arrange_payment(passenger, 10_000)
    arrange_payment(overpayer, 50_000)

    row_by_name = {row["Name"]: row for row in read_rows(tour)}

    for registration in (driver, passenger, overpayer):
        invoice = create_client(registration.user).get(f"/api/v1/tours/{tour.id}/invoice").json()
        row = row_by_name[registration.user.name]
        assert row["Total (PKR)"] == invoice["totalAmount"]
        assert row["Carpool share (PKR)"] == invoice["carpoolAmount"]
        assert row["Paid (PKR)"] == invoice["paidAmount"]
        assert row["Balance (PKR)"] == invoice["balanceAmount"]


@for_both_formats
def test_rows_are_the_registered_golfers_by_name_then_the_waitlist(tour, read_rows):
    for name, status in [
        ("Zara", "waitlisted"),
        ("Ali", "waitlisted"),
        ("Sana", "submitted"),
        ("Omar", "submitted"),
        ("Bilal", "draft"),
        ("Hamza", "cancelled"),
    ]:
        RegistrationFactory(tour=tour, user__name=name, status=status)

    assert [(row["Name"], row["Status"]) for row in read_rows(tour)] == [
        ("Omar", "Registered"),
        ("Sana", "Registered"),
        ("Zara", "Waitlist 1"),
        ("Ali", "Waitlist 2"),
    ]


@for_both_formats
def test_a_row_has_the_choices_and_companions(tour, read_rows):
    choice = {"holes": 9, "equipment": "cart", "instructions": "No beef,\nplease"}
    choice["caddy_category"] = CaddyCategoryFactory(tour=tour)
    bilal = RegistrationFactory(tour=tour, user__name="Bilal", user__handicap=Decimal("12.4"), choice=choice)
    arrange_everything(RegistrationFactory(tour=tour, user__name="Omar"), bilal, tee_time=time(7, 40))
    expected_cells = {
        "Handicap": 12.4,
        "Transport": "Needs a seat",
        "Room": "Shared",
        "Group leader": "Omar",
        "Car driver": "Omar",
        "Room-mate": "Omar",
        "2. Course 2: holes": 9,
        "2. Course 2: caddy": "A class",
        "2. Course 2: equipment": "Cart",
        "2. Course 2: instructions": "No beef,\nplease",
        "2. Course 2: flightmates": "Omar",
        "2. Course 2: tee time": "7:40 am",
    }

    row = read_rows(tour)[0]

    assert {header: row[header] for header in expected_cells} == expected_cells


@pytest.mark.parametrize("text", [*FORMULA_LIKE_TEXTS, *ORDINARY_TEXTS])
def test_xlsx_keeps_a_name_as_unchanged_text(tour, text):
    RegistrationFactory(tour=tour, user__name=text)

    cell = load_worksheet(tour)["A2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)


def test_xlsx_keeps_the_plus_of_a_phone_and_a_handicap(tour):
    RegistrationFactory(tour=tour, user__phone="+923001234567", user__handicap=Decimal(-2))

    [row] = read_xlsx(tour)

    assert (row["Phone"], row["Handicap"]) == ("+923001234567", "+2.0")


@pytest.mark.parametrize("text", ORDINARY_TEXTS)
def test_csv_keeps_a_name_unchanged(tour, text):
    RegistrationFactory(tour=tour, user__name=text)

    assert read_csv(tour)[0]["Name"] == text


@pytest.mark.parametrize("text", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "+923001234567"])
def test_csv_marks_formula_like_input_as_text(tour, text):
    RegistrationFactory(tour=tour, choice={"instructions": text})

    assert read_csv(tour)[0]["1. Course 1: instructions"] == f"'{text}"


def test_csv_starts_with_a_utf8_byte_order_mark(tour):
    assert request_export(tour, "csv").content.startswith(b"\xef\xbb\xbf")


@for_both_formats
def test_a_tour_without_golfers_exports_only_headers(tour, read_rows):
    assert read_rows(tour) == []


def test_the_file_is_named_after_the_tour():
    response = request_export(TourFactory(title='Pines & "Peaks" #2'), "xlsx")

    assert response["Content-Disposition"] == 'attachment; filename="pines-peaks-2-registrations.xlsx"'


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
def test_the_query_count_is_constant(tour, extension):
    client = create_organiser_client()
    query_counts = []
    for _ in range(2):
        arrange_everything(*RegistrationFactory.create_batch(2, tour=tour))
        query_counts.append(count_queries(client, f"{TOURS_URL}/{tour.id}/registrations.{extension}"))

    assert query_counts[0] == query_counts[1]
