from datetime import timedelta

import pytest
from django.utils import timezone

from apps.common.tests.concurrency import run_concurrently
from apps.flights.models import Flight, FlightMember
from apps.notifications.models import Notification
from apps.organiser.tests.tour_requests import (
    TOURS_URL,
    build_stop_body,
    create_organiser_client,
    fetch_tour,
    format_future_day,
    get_field_errors,
    patch_tour,
)
from apps.registrations.tests.factories import DraftFactory, RegistrationFactory
from apps.tours.tests.factories import CaddyCategoryFactory, TourFactory, expire_deadline

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_organiser_client()


@pytest.fixture
def tour():
    return TourFactory()


@pytest.fixture
def stops(client, tour):
    return fetch_tour(client, tour)["stops"]


def list_notification_texts(registration):
    return list(registration.user.notifications.values_list("text", flat=True))


def test_an_edit_changes_only_the_fields_that_it_names(client, tour):
    previous = fetch_tour(client, tour)

    edited = patch_tour(client, tour, title="Autumn Tour").json()

    assert edited == {**previous, "title": "Autumn Tour", "version": 2}


def test_an_edit_needs_a_version(client, tour):
    assert "version" in get_field_errors(client.patch(f"{TOURS_URL}/{tour.id}", {"title": "Autumn Tour"}))


def test_an_edit_of_an_outdated_version_is_refused(client, tour):
    patch_tour(client, tour, title="First edit")

    response = patch_tour(client, tour, title="Second edit")

    assert (response.status_code, response.json()["code"]) == (409, "tour_outdated")
    assert fetch_tour(client, tour)["title"] == "First edit"


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_edits_is_refused(tour):
    first_client, second_client = create_organiser_client(), create_organiser_client()

    responses = run_concurrently(
        [
            lambda: patch_tour(first_client, tour, title="A"),
            lambda: patch_tour(second_client, tour, title="B"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_a_retried_edit_is_applied_and_announced_once(client, tour, stops):
    registration = RegistrationFactory(tour=tour)
    new_stop = build_stop_body()
    del new_stop["id"]

    first, second = (patch_tour(client, tour, stops=[*stops, new_stop]) for _ in range(2))

    assert (second.status_code, second.json()) == (200, first.json())
    assert len(list_notification_texts(registration)) == 1


def test_a_fee_change_tells_the_golfer_both_totals(client, tour, stops):
    registration = RegistrationFactory(tour=tour)

    patch_tour(client, tour, stops=[{**stops[0], "fee18": 9_000}, stops[1]])

    assert list_notification_texts(registration) == [
        "Margalla Spring Tour has changed. Your estimated total was PKR 34,000 and is now PKR 35,000."
    ]


def test_a_fee_change_does_not_notify_a_golfer_who_does_not_pay_it(client, tour, stops):
    registration = RegistrationFactory(tour=tour, choice={"equipment": "trolley"})

    patch_tour(client, tour, stops=[{**stop, "cartFee": 4_000} for stop in stops])

    assert list_notification_texts(registration) == []


def test_a_new_deadline_is_announced_to_a_golfer_with_a_draft(client, tour):
    registration = DraftFactory(tour=tour)

    patch_tour(client, tour, registrationClosesAt=f"{format_future_day(5)}T13:00:00Z")

    [text] = list_notification_texts(registration)
    assert "The registration deadline is now" in text
    assert text.endswith("6:00 pm.")


def test_a_cancelled_registration_is_not_notified(client, tour):
    registration = RegistrationFactory(tour=tour, status="cancelled")

    patch_tour(client, tour, endDate=format_future_day(40))

    assert list_notification_texts(registration) == []


def test_editing_and_reordering_stops_keeps_the_choices(client, tour, stops):
    category = CaddyCategoryFactory(tour=tour)
    choice = {"holes": 9, "caddy_category_id": category.id, "equipment": "cart", "instructions": "Early tee"}
    registration = RegistrationFactory(tour=tour, choice=choice)

    edited = patch_tour(client, tour, stops=[{**stops[1], "courseName": "Bhurban"}, stops[0]]).json()

    assert [stop["courseName"] for stop in edited["stops"]] == ["Bhurban", "Course 1"]
    assert list(registration.stop_choices.values(*choice)) == [choice, choice]


@pytest.mark.parametrize("status", ["draft", "submitted", "waitlisted"])
def test_an_added_stop_gets_the_default_choice(client, tour, stops, status):
    registration = RegistrationFactory(tour=tour, status=status, choice={"holes": 9})
    new_stop = build_stop_body()

    patch_tour(client, tour, stops=[*stops, new_stop])

    choice = registration.stop_choices.get(stop_id=new_stop["id"])
    assert (choice.holes, choice.caddy_category, choice.equipment) == (18, None, "none")


def test_removing_a_stop_removes_its_choices_and_tells_the_golfer(client, tour, stops):
    registration = RegistrationFactory(tour=tour)

    patch_tour(client, tour, stops=stops[:1])

    assert [str(choice.stop_id) for choice in registration.stop_choices.all()] == [stops[0]["id"]]
    [text] = list_notification_texts(registration)
    assert "Course 2" in text
    assert "was PKR 34,000 and is now PKR 26,000" in text


def test_removing_a_stop_removes_only_its_flights_and_their_requests(client, tour, stops):
    creator, requester = (
        registration.user for registration in RegistrationFactory.create_batch(2, tour=tour)
    )
    for stop in tour.stops.all():
        flight = Flight.objects.create(tour=tour, stop=stop, creator=creator)
        member = FlightMember.objects.create(flight=flight, tour=tour, stop=stop, user=requester)
        creator.notifications.create(type="request", tour_id=tour.id, ref_id=member.id, text=stop.course_name)

    patch_tour(client, tour, stops=stops[:1])

    assert [flight.stop.course_name for flight in Flight.objects.all()] == ["Course 1"]
    assert [request.text for request in Notification.objects.filter(type="request")] == ["Course 1"]


def test_a_published_tour_keeps_at_least_one_stop(client, tour):
    assert "at least one stop" in get_field_errors(patch_tour(client, tour, stops=[]))["stops"]


def test_new_dates_must_cover_the_existing_stops(client, tour):
    assert "stops.0.date" in get_field_errors(patch_tour(client, tour, startDate=format_future_day(31)))


def test_a_caddy_category_in_use_cannot_be_removed(client, tour):
    RegistrationFactory(tour=tour, choice={"caddy_category": CaddyCategoryFactory(tour=tour)})

    errors = get_field_errors(patch_tour(client, tour, caddyCategories=[]))

    assert errors == {"caddyCategories": "Golfers have chosen A class, so it cannot be removed."}


def test_a_caddy_category_of_cancelled_registrations_only_can_be_removed(client, tour):
    RegistrationFactory(
        tour=tour, status="cancelled", choice={"caddy_category": CaddyCategoryFactory(tour=tour)}
    )

    assert patch_tour(client, tour, caddyCategories=[]).json()["caddyCategories"] == []


def test_capacity_cannot_drop_below_the_submitted_count(client, tour):
    RegistrationFactory.create_batch(3, tour=tour)

    assert "3 golfers" in get_field_errors(patch_tour(client, tour, capacity=2))["capacity"]


def test_a_raised_capacity_promotes_from_the_waitlist(client):
    tour = RegistrationFactory(tour__capacity=1).tour
    RegistrationFactory.create_batch(2, tour=tour, status="waitlisted")

    edited = patch_tour(client, tour, capacity=2).json()

    assert (edited["submittedCount"], edited["waitlistedCount"]) == (2, 1)


def test_a_raised_capacity_promotes_nobody_after_the_deadline(client):
    tour = RegistrationFactory(tour__capacity=1).tour
    RegistrationFactory(tour=tour, status="waitlisted")
    expire_deadline(tour)

    assert patch_tour(client, tour, capacity=2).json()["waitlistedCount"] == 1


def test_a_corrected_fee_of_a_completed_tour_notifies_its_golfers(client):
    last_month = timezone.localtime() - timedelta(days=30)
    tour = TourFactory(start_date=last_month.date(), registration_closes_at=last_month)
    registration = RegistrationFactory(tour=tour, transport_mode="organiser")

    patch_tour(client, tour, organiserTransportFee=7_000)

    [text] = list_notification_texts(registration)
    assert "Your estimated total was" in text


def test_a_cancelled_tour_cannot_be_edited(client):
    response = patch_tour(client, TourFactory(state="cancelled"), title="Autumn Tour")

    assert (response.status_code, response.json()["code"]) == (409, "tour_cancelled")


def test_the_preview_counts_the_golfers_whom_an_edit_affects(client, tour):
    RegistrationFactory(tour=tour, transport_mode="organiser")
    RegistrationFactory(tour=tour)
    body = {"version": 1, "organiserTransportFee": 7_000, "endDate": format_future_day(34)}

    impact = client.post(f"{TOURS_URL}/{tour.id}/impact", body).json()

    assert (impact["affectedGolferCount"], impact["changedTotalCount"]) == (2, 1)
    assert impact["scheduleChanges"][0].startswith("The tour now runs from")


def test_the_preview_saves_nothing(client, tour, stops):
    RegistrationFactory(tour=tour)
    previous = fetch_tour(client, tour)

    client.post(f"{TOURS_URL}/{tour.id}/impact", {"version": 1, "stops": stops[:1]})

    assert fetch_tour(client, tour) == previous
    assert not Notification.objects.exists()
