"""The order of the Connect lists, and Home's suggestions from the same ranking."""

import pytest

from apps.common.tests.queries import count_queries
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import TourFactory, expire_deadline
from apps.workflows.tests.golfer import Golfer, create_group
from dev.seed.golfers import register_golfers
from dev.seed.sample_data import offer_cars_and_flights


def list_suggested_names(golfer, kind):
    options = [
        option for suggestions in golfer.get_home()["suggestions"] for option in suggestions["options"]
    ]
    return [option["golfer"]["name"] for option in options if option["kind"] == kind]


def test_cars_rank_by_departure_city_then_share(bilal, create_golfer):
    create_golfer("Other city").create_car(departureCity="Karachi", totalCost=100)
    create_golfer("Expensive").create_car(departureCity="lahore", totalCost=20_000)
    create_golfer("Cheap").create_car(departureCity="Lahore", totalCost=8_000)

    assert (
        bilal.list_option_names("cars")
        == list_suggested_names(bilal, "car")
        == ["Cheap", "Expensive", "Other city"]
    )


def test_a_car_says_why_it_fits_and_what_it_costs(bilal, omar):
    omar.create_car()

    [option] = bilal.get("cars")["results"]

    assert (option["reason"], option["openSpotCount"], option["billEffect"]["newAmount"]) == (
        "Also from Lahore",
        3,
        6_000,
    )


def test_a_full_car_is_not_listed(bilal, omar, hamza):
    omar.accept(hamza.request_seat(omar.create_car(seatsTotal=1)))

    assert bilal.list_option_names("cars") == []


def test_a_driver_sees_golfers_who_need_a_seat_from_the_same_city_first(bilal, create_golfer):
    create_golfer("Other city", departure_city="Karachi")
    create_golfer("Same city")
    create_golfer("On the coach", transport_mode="organiser")
    bilal.create_car()

    assert (
        bilal.list_option_names("cars")
        == list_suggested_names(bilal, "seatSeeker")
        == ["Same city", "Other city"]
    )


def test_flights_rank_by_holes_then_group_then_handicap_distance(create_golfer):
    golfer = create_golfer(user__handicap=10)
    group_mate = create_golfer("Group mate", user__handicap=36)
    create_group(golfer, group_mate)
    create_golfer("Nine holes", user__handicap=10, choice={"holes": 9}).create_flight()
    create_golfer("Far", user__handicap=25).create_flight()
    create_golfer("Near", user__handicap=12).create_flight()
    group_mate.create_flight()

    assert golfer.list_option_names("flights") == ["Group mate", "Near", "Far", "Nine holes"]
    assert list_suggested_names(golfer, "flight") == ["Group mate"]


def test_a_full_flight_is_not_listed(bilal, omar, create_golfer):
    flight_id = omar.create_flight()
    for _ in range(3):
        omar.accept(create_golfer().request_flight(flight_id))

    assert bilal.list_option_names("flights") == []


def test_a_creator_sees_the_golfers_without_a_flight(bilal, omar, hamza):
    bilal.create_flight()
    omar.create_flight()

    assert bilal.list_option_names("flights") == ["Hamza"]


def test_flights_are_listed_for_the_requested_stop(tour, bilal, omar):
    last_stop = tour.stops.last()
    omar.create_flight(last_stop)

    assert bilal.list_option_names("flights") == []
    assert bilal.list_option_names("flights", stopId=last_stop.id) == ["Omar"]


def test_room_mates_rank_by_group_then_club_then_city(create_golfer):
    club = {"user__is_club_member": True, "user__club_name": "Gymkhana"}
    golfer = create_golfer(**club)
    create_golfer("Stranger", departure_city="Karachi")
    create_golfer("Same city")
    create_golfer("Same club", departure_city="Karachi", **club)
    create_group(golfer, create_golfer("Group mate", departure_city="Karachi"))

    assert golfer.list_option_names("room-shares") == ["Group mate", "Same club", "Same city", "Stranger"]
    assert list_suggested_names(golfer, "roomMate") == ["Group mate", "Same club", "Same city"]


def test_only_the_same_gender_with_a_shared_room_is_listed(ayesha, bilal, create_golfer):
    create_golfer("Sana", user__gender="female")
    create_golfer("Single room", user__gender="female", room_type="single")

    assert ayesha.list_option_names("room-shares") == ["Sana"]


def test_golfers_of_unspecified_gender_are_not_listed_to_each_other(create_golfer):
    create_golfer(user__gender="unspecified")

    assert create_golfer(user__gender="unspecified").list_option_names("room-shares") == []


def test_a_golfer_who_declined_is_listed_but_not_suggested(bilal, omar):
    omar.answer(bilal.request_room(omar), "decline")

    assert (bilal.list_option_names("room-shares"), list_suggested_names(bilal, "roomMate")) == (["Omar"], [])


def test_nothing_that_is_arranged_is_suggested(tour, bilal, omar, hamza, create_golfer):
    hamza.create_car()
    omar.accept(bilal.request_seat(omar.create_car()))
    omar.accept(bilal.request_room(omar))
    for stop in tour.stops.all():
        hamza.create_flight(stop)
        bilal.create_flight(stop)

    assert bilal.get_home()["suggestions"] == []


def test_nothing_is_suggested_after_the_deadline(tour, bilal, omar):
    expire_deadline(tour)

    assert bilal.get_home()["suggestions"] == []


def test_each_tour_gets_its_own_suggestions(tour, bilal, omar):
    other_tour = TourFactory(title="Lahore Classic")
    RegistrationFactory(tour=other_tour, user=bilal.user)
    RegistrationFactory(tour=other_tour, user__name="Zain")

    suggestions = bilal.get_home()["suggestions"]

    names_by_title = {
        each["tourTitle"]: [option["golfer"]["name"] for option in each["options"]] for each in suggestions
    }
    assert names_by_title == {tour.title: ["Omar"], "Lahore Classic": ["Zain"]}


def test_a_list_is_searched_by_name(bilal, omar, hamza):
    assert bilal.list_option_names("room-shares", search=" HAM ") == ["Hamza"]


def test_a_list_continues_at_its_next_offset(bilal, omar, hamza):
    next_offset = bilal.get("room-shares", limit=1)["nextOffset"]

    assert bilal.list_option_names("room-shares", limit=1, offset=next_offset) == ["Hamza"]


@pytest.mark.django_db
def test_query_counts_are_the_same_for_80_and_800_golfers():
    def count_queries_by_path(golfer_count):
        tour = TourFactory(stop_count=4)
        offer_cars_and_flights(registrations=register_golfers(tour=tour, golfer_count=golfer_count))
        golfer = Golfer(tour, RegistrationFactory(tour=tour).user)
        paths = [
            "home",
            *(f"tours/{tour.id}/{name}" for name in ("cars", "flights", "room-shares", "summary")),
        ]
        return [count_queries(golfer.client, f"/api/v1/{path}") for path in paths]

    assert count_queries_by_path(80) == count_queries_by_path(800)
