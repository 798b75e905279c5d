import io

import openpyxl
import pytest
from django.db import transaction
from hypothesis import given, settings
from hypothesis import strategies as st

from apps.common.tests.queries import count_queries
from apps.organiser.tests.tour_requests import TOURS_URL, create_organiser_client
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import CaddyCategoryFactory, TourFactory
from apps.workflows.tests.golfer import Golfer, create_payment
from dev.seed.golfers import register_golfers

pytestmark = pytest.mark.django_db


def get_report(tour, path, **query):
    return create_organiser_client().get(f"{TOURS_URL}/{tour.id}/{path}", query).json()


def get_counts(supplier_list):
    return {item["name"]: item["count"] for item in supplier_list["counts"]}


@pytest.fixture
def tour():
    """Bilal drives Omar and shares with him; Hamza has nothing arranged; Zain paid and cancelled."""
    tour = TourFactory(capacity=10)
    bilal, omar, _, zain = (
        Golfer(tour, RegistrationFactory(tour=tour, user__name=name, **fields).user)
        for name, fields in {
            "Bilal": {"choice": {"instructions": "=No nuts"}},
            "Omar": {"departure_city": "Kasur"},
            "Hamza": {"departure_city": "Karachi"},
            "Zain": {},
        }.items()
    )
    bilal.accept(omar.request_seat(bilal.create_car()))
    bilal.accept(omar.request_room(bilal))
    create_payment(bilal, amount=26_000)
    create_payment(zain, amount=5_000)
    zain.post("registration/cancel")
    return tour


@pytest.mark.parametrize(
    ("name", "expected_count"),
    [("needsSeat", 1), ("needsRoomMate", 1), ("needsFlight", 3), ("unpaid", 2), ("refundDue", 1)],
)
def test_a_dashboard_count_equals_its_filtered_list(tour, name, expected_count):
    listed_count = len(get_report(tour, "registrations", filter=name)["results"])

    assert get_report(tour, "dashboard")[f"{name}Count"] == listed_count == expected_count


def test_the_dashboard_totals_the_ledger(tour):
    dashboard = get_report(tour, "dashboard")

    assert (dashboard["paidAmount"], dashboard["unpaidAmount"], dashboard["refundDueAmount"]) == (
        31_000,
        60_000,
        5_000,
    )


def test_the_rooming_list_names_each_golfer_once(tour):
    assert get_report(tour, "supplier-lists")["rooming"]["sections"] == [
        {"title": "Shared rooms", "rows": [{"title": "Bilal and Omar", "detail": ""}]},
        {"title": "Single rooms", "rows": [{"title": "Hamza", "detail": "Would like to share"}]},
    ]


def test_the_manifest_lists_a_passenger_under_the_city_of_the_car(tour):
    assert get_report(tour, "supplier-lists")["transport"]["sections"] == [
        {"title": "Karachi · Needs a seat", "rows": [{"title": "Hamza", "detail": ""}]},
        {"title": "Lahore · Carpools", "rows": [{"title": "Bilal's car", "detail": "Omar"}]},
    ]


def test_the_text_for_a_course_has_its_counts_and_instructions(tour):
    lines = get_report(tour, "supplier-lists")["courses"][0]["shareText"].splitlines()

    assert {"*Course 1*", "18 holes: 3", "- Bilal: =No nuts"} <= set(lines)


def test_a_course_list_names_its_city(tour):
    assert get_report(tour, "supplier-lists")["courses"][0]["city"] == "Islamabad"


def test_lunches_are_ordered_only_where_included(tour):
    tour.stops.filter(order=1).update(lunch_included=True)

    assert [
        get_counts(course).get("Lunches") for course in get_report(tour, "supplier-lists")["courses"]
    ] == [3, None]


@pytest.mark.parametrize(
    ("sheet_name", "expected_cells"),
    [
        ("Course orders", ("18 holes", 3)),
        ("Rooming list", ("Shared rooms", 1)),
        ("Transport manifest", ("In a carpool", 2)),
    ],
)
def test_each_list_is_a_sheet_of_the_export(tour, sheet_name, expected_cells):
    content = create_organiser_client().get(f"{TOURS_URL}/{tour.id}/registrations.xlsx").content

    assert expected_cells in [
        row[3:5] for row in openpyxl.load_workbook(io.BytesIO(content))[sheet_name].values
    ]


@pytest.mark.parametrize("path", ["dashboard", "supplier-lists"])
def test_the_query_count_does_not_grow_with_the_golfers(tour, path):
    client, url = create_organiser_client(), f"{TOURS_URL}/{tour.id}/{path}"
    small_count = count_queries(client, url)
    register_golfers(tour=tour, golfer_count=80)

    assert count_queries(client, url) == small_count


golfer_choices = st.fixed_dictionaries(
    {
        "status": st.sampled_from(["submitted", "submitted", "draft", "waitlisted", "cancelled"]),
        "holes": st.sampled_from([9, 18]),
        "equipment": st.sampled_from(["none", "trolley", "cart"]),
        "caddy": st.sampled_from([None, "A class", "B class"]),
    }
)


@settings(max_examples=20)
@given(golfers=st.lists(golfer_choices, max_size=12))
def test_supplier_counts_equal_the_sum_of_the_registrations(golfers):
    with transaction.atomic():
        tour = TourFactory(stop_count=1)
        categories = {name: CaddyCategoryFactory(tour=tour, name=name) for name in ("A class", "B class")}
        for golfer in golfers:
            choice = {
                "holes": golfer["holes"],
                "equipment": golfer["equipment"],
                "caddy_category": categories.get(golfer["caddy"]),
            }
            RegistrationFactory(tour=tour, status=golfer["status"], choice=choice)
        lists = get_report(tour, "supplier-lists")
        transaction.set_rollback(True)

    participants = [golfer for golfer in golfers if golfer["status"] == "submitted"]

    def count_choices(name, value):
        return sum(golfer[name] == value for golfer in participants)

    assert get_counts(lists["courses"][0]) == {
        "18 holes": count_choices("holes", 18),
        "9 holes": count_choices("holes", 9),
        "A class caddy": count_choices("caddy", "A class"),
        "B class caddy": count_choices("caddy", "B class"),
        "Carts": count_choices("equipment", "cart"),
        "Trolleys": count_choices("equipment", "trolley"),
    }
    assert (
        sum(get_counts(lists["rooming"]).values())
        == sum(get_counts(lists["transport"]).values())
        == len(participants)
    )
