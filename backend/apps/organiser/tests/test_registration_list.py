from datetime import time
from uuid import uuid4

import pytest

from apps.common.tests.queries import count_queries
from apps.organiser.tests.arrangements import (
    arrange_car,
    arrange_everything,
    arrange_flight,
    arrange_payment,
    arrange_room,
)
from apps.organiser.tests.tour_requests import TOURS_URL, create_organiser_client, get_field_errors
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import CaddyCategoryFactory, TourFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def tour():
    return TourFactory()


def register(tour, name, **fields):
    return RegistrationFactory(tour=tour, user__name=name, **fields)


def request_list(tour, **query):
    return create_organiser_client().get(f"{TOURS_URL}/{tour.id}/registrations", query)


def list_names(tour, **query):
    return [row["user"]["name"] for row in request_list(tour, **query).json()["results"]]


def fetch_detail(registration):
    return create_organiser_client().get(f"/api/v1/organiser/registrations/{registration.id}").json()


def test_the_list_is_sorted_by_name_and_leaves_out_cancellations(tour):
    register(tour, "Sana")
    register(tour, "bilal", status="draft")
    register(tour, "Omar", status="cancelled")
    register(TourFactory(), "Hamza")

    assert list_names(tour) == ["bilal", "Sana"]


def test_counts_cover_the_whole_tour_whatever_the_search(tour):
    for status in ("submitted", "submitted", "draft", "cancelled"):
        RegistrationFactory(tour=tour, status=status)

    counts = request_list(tour, search="nobody").json()["counts"]

    assert counts == {"submitted": 2, "draft": 1, "waitlisted": 0, "cancelled": 1}


def test_pages_follow_each_other_without_overlap(tour, monkeypatch):
    monkeypatch.setattr("apps.common.paging.NUMBERED_PAGE_SIZE", 2)
    for name in "ABCD":
        register(tour, name)

    assert [list_names(tour, page=page) for page in (1, 2)] == [["A", "B"], ["C", "D"]]
    assert [request_list(tour, page=page).json()["nextPage"] for page in (1, 2)] == [2, None]


@pytest.mark.parametrize("status", ["submitted", "draft", "waitlisted", "cancelled"])
def test_a_status_filter_returns_only_that_status(tour, status):
    for other_status in ("submitted", "draft", "waitlisted", "cancelled"):
        register(tour, other_status, status=other_status)

    assert list_names(tour, filter=status) == [status]


def test_the_waitlist_is_listed_in_its_order(tour):
    for name in ("Zara", "Ali"):
        register(tour, name, status="waitlisted")

    rows = request_list(tour, filter="waitlisted").json()["results"]

    assert [(row["waitlistPosition"], row["user"]["name"]) for row in rows] == [(1, "Zara"), (2, "Ali")]


def test_needs_seat_lists_golfers_who_asked_for_a_seat_and_have_none(tour):
    arrange_car(register(tour, "Driver", transport_mode="ownCar"), register(tour, "Passenger"))
    register(tour, "On the coach", transport_mode="organiser")
    register(tour, "Waitlisted", status="waitlisted")
    register(tour, "Without a seat")

    assert list_names(tour, filter="needsSeat") == ["Without a seat"]


def test_needs_room_mate_lists_golfers_who_chose_shared_and_have_no_partner(tour):
    arrange_room(register(tour, "Paired"), register(tour, "Paired too"))
    register(tour, "Single", room_type="single")
    register(tour, "Without a partner")

    assert list_names(tour, filter="needsRoomMate") == ["Without a partner"]


def test_needs_flight_lists_golfers_who_lack_one_at_any_stop(tour):
    first_stop, second_stop = tour.stops.all()
    everywhere = register(tour, "At both stops")
    arrange_flight(first_stop, everywhere, register(tour, "At one stop"))
    arrange_flight(second_stop, everywhere)

    assert list_names(tour, filter="needsFlight") == ["At one stop"]


def test_unpaid_lists_golfers_with_a_balance(tour):
    arrange_payment(register(tour, "Paid in full"), 34_000)
    arrange_payment(register(tour, "Paid in part"), 33_999)

    assert list_names(tour, filter="unpaid") == ["Paid in part"]


def test_an_unknown_filter_is_refused(tour):
    assert "filter" in get_field_errors(request_list(tour, filter="everyone"))


@pytest.mark.parametrize(
    "search",
    [
        "ayesha",
        " KHAN  aye ",
        "0300 1234567",
        "0300-123",
        "+92 0300 1234567",
        "0092 300 1234567",
        "۰۳۰۰۱۲۳۴۵۶۷",
        "\u202a+92 300 1234567\u202c",
        "34567",
    ],
)
def test_search_finds_a_name_or_phone_as_typed(tour, search):
    register(tour, "Ayesha Khan", user__phone="+923001234567")
    register(tour, "Omar Khan", user__phone="+923219999999")

    assert list_names(tour, search=search) == ["Ayesha Khan"]


@pytest.mark.parametrize(("name", "search"), [("محمد علی", "علی"), ("D'Souza", "d's"), ("Ali %", "%")])
def test_search_takes_its_text_literally(tour, name, search):
    register(tour, name)
    register(tour, "Ali Khan")

    assert list_names(tour, search=search) == [name]


@pytest.mark.parametrize("registration_filter", ["submitted", "needsFlight", "unpaid"])
def test_the_query_count_of_the_list_is_constant(tour, registration_filter):
    client = create_organiser_client()
    url = f"{TOURS_URL}/{tour.id}/registrations?filter={registration_filter}"
    query_counts = []
    for _ in range(2):
        arrange_everything(*RegistrationFactory.create_batch(2, tour=tour))
        RegistrationFactory(tour=tour)
        query_counts.append(count_queries(client, url))

    assert query_counts[0] == query_counts[1]


def test_the_detail_has_contact_and_emergency_details(tour):
    registration = register(
        tour, "Sana", user__email="sana@example.com", user__emergency_contact_name="Bilal"
    )

    user = fetch_detail(registration)["user"]

    assert (user["phone"], user["email"]) == (registration.user.phone, "sana@example.com")
    assert user["emergencyContactName"] == "Bilal"


def test_the_detail_has_the_choice_at_each_stop(tour):
    choice = {"holes": 9, "caddy_category": CaddyCategoryFactory(tour=tour), "instructions": "Left-handed"}

    choices = fetch_detail(register(tour, "Sana", choice=choice))["stopChoices"]

    assert [
        (item["courseName"], item["holes"], item["caddyName"], item["instructions"]) for item in choices
    ] == [
        ("Course 1", 9, "A class caddy", "Left-handed"),
        ("Course 2", 9, "A class caddy", "Left-handed"),
    ]


def test_the_detail_names_the_companions(tour):
    omar, bilal = register(tour, "Omar"), register(tour, "Bilal")
    arrange_everything(omar, bilal, tee_time=time(7, 40))

    detail = fetch_detail(bilal)

    assert detail["group"]["leader"]["name"] == detail["car"]["driver"]["name"] == "Omar"
    assert detail["roomMate"]["name"] == "Omar"
    assert [(flight["teeTime"], len(flight["members"])) for flight in detail["flights"]] == [
        ("07:40:00", 2)
    ] * 2


def test_the_detail_has_the_invoice_with_its_payments(tour):
    registration = register(tour, "Sana")
    arrange_payment(registration, 10_000)

    invoice = fetch_detail(registration)["invoice"]

    assert (invoice["totalAmount"], invoice["balanceAmount"], len(invoice["payments"])) == (34_000, 24_000, 1)


def test_a_golfer_who_registered_again_is_not_listed_as_cancelled(tour):
    RegistrationFactory(tour=tour, user=register(tour, "Sana", status="cancelled").user)

    page = request_list(tour, filter="cancelled").json()

    assert (page["results"], page["counts"]["cancelled"]) == ([], 0)


def test_a_link_to_a_cancelled_registration_opens_the_one_that_replaced_it(tour):
    cancelled = register(tour, "Sana", status="cancelled")
    replacement = RegistrationFactory(tour=tour, user=cancelled.user)

    assert fetch_detail(cancelled)["id"] == str(replacement.id)


def test_an_unknown_registration_is_not_found():
    assert create_organiser_client().get(f"/api/v1/organiser/registrations/{uuid4()}").status_code == 404
