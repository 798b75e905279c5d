from datetime import timedelta

import pytest
from django.utils import timezone

from apps.common.tests.queries import count_queries
from apps.registrations.tests.factories import DraftFactory, RegistrationFactory
from apps.tours.models import TourState
from apps.tours.tests.factories import StopFactory, TourFactory, complete_tour, expire_deadline


def list_titles(cards):
    return [card["title"] for card in cards]


def test_home_lists_an_open_tour_with_each_city_once(tour, newcomer):
    StopFactory(tour=tour, city="Bhurban")

    [card] = newcomer.get_home()["tours"]

    assert (card["title"], card["status"], card["cities"]) == (tour.title, "open", ["Islamabad", "Bhurban"])


def test_home_lists_the_earliest_tour_first(tour, newcomer):
    TourFactory(title="Earlier", start_date=tour.start_date - timedelta(days=1))

    assert list_titles(newcomer.get_home()["tours"]) == ["Earlier", tour.title]


@pytest.mark.parametrize("state", [TourState.DRAFT, TourState.CANCELLED])
def test_home_omits_a_tour_that_is_not_running(tour, newcomer, state):
    tour.state = state
    tour.save()

    assert newcomer.get_home()["tours"] == []


def test_home_omits_a_completed_tour(tour, newcomer):
    complete_tour(tour)

    assert newcomer.get_home()["tours"] == []


def test_a_card_shows_the_step_of_a_draft(tour, newcomer):
    DraftFactory(tour=tour, user=newcomer.user, current_step=3)

    registration = newcomer.get_home()["tours"][0]["registration"]

    assert (registration["status"], registration["currentStep"]) == ("draft", 3)


def test_places_left_counts_only_submitted_registrations(tour, bilal):
    tour.capacity = 10
    tour.save()
    DraftFactory(tour=tour)

    assert bilal.get_home()["tours"][0]["placesLeft"] == 9


def test_a_draft_tour_is_not_found(newcomer):
    draft = TourFactory(state=TourState.DRAFT)

    assert newcomer.client.get(f"/api/v1/tours/{draft.id}").status_code == 404


def test_a_tour_closes_at_its_deadline_without_any_job(tour, newcomer):
    expire_deadline(tour)

    assert newcomer.client.get(f"/api/v1/tours/{tour.id}").json()["status"] == "closed"


@pytest.mark.parametrize(("utc_time", "expected_status"), [("18:59", "closed"), ("19:00", "completed")])
def test_a_tour_completes_at_midnight_in_pakistan(tour, time_machine, utc_time, expected_status):
    time_machine.move_to(f"{tour.end_date}T{utc_time}:00+00:00")

    assert tour.status == expected_status


def test_the_starting_amount_is_nine_holes_in_a_shared_room(tour, newcomer):
    assert newcomer.client.get(f"/api/v1/tours/{tour.id}").json()["startingAmount"] == 2 * 5_000 + 10_000


def test_the_tour_list_is_paginated(tour, newcomer):
    TourFactory.create_batch(2)

    first_page = newcomer.client.get("/api/v1/tours?limit=2").json()
    last_page = newcomer.client.get(f"/api/v1/tours?limit=2&offset={first_page['nextOffset']}").json()

    assert (len(first_page["results"]), len(last_page["results"]), last_page["nextOffset"]) == (2, 1, None)


def test_my_tours_separates_drafts_upcoming_and_past_tours(tour, bilal):
    DraftFactory(user=bilal.user, tour__title="Unfinished")
    RegistrationFactory(
        user=bilal.user, tour__title="Played", tour__start_date=timezone.localdate() - timedelta(days=9)
    )

    my_tours = bilal.client.get("/api/v1/me/tours").json()

    assert {name: list_titles(cards) for name, cards in my_tours.items()} == {
        "drafts": ["Unfinished"],
        "upcoming": [tour.title],
        "past": ["Played"],
    }


@pytest.mark.parametrize(
    "path", ["home", "me/tours", "tours/{id}", "tours/{id}/invoice", "tours/{id}/summary"]
)
def test_the_query_count_does_not_grow_with_tours_or_stops(tour, bilal, path):
    small_count = count_queries(bilal.client, "/api/v1/" + path.format(id=tour.id))
    large_tours = TourFactory.create_batch(4, stop_count=12)
    for large_tour in large_tours:
        RegistrationFactory(tour=large_tour, user=bilal.user)

    assert count_queries(bilal.client, "/api/v1/" + path.format(id=large_tours[0].id)) == small_count
