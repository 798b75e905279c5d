import pytest

from apps.flights.models import Flight
from apps.tours.tests.factories import expire_deadline
from apps.workflows.tests.golfer import create_group, get_refusal


@pytest.fixture
def member(create_golfer):
    return create_golfer("Zain", transport_mode="organiser", room_type="single")


@pytest.fixture
def leader(bilal, omar, member):
    create_group(bilal, omar, member)
    return bilal


def list_flightmate_names(golfer):
    flights = [stop["myFlight"] for stop in golfer.get("flights")["stops"]]
    return [sorted(member["golfer"]["name"] for member in flight["members"]) for flight in flights]


def test_an_assigned_seat_takes_effect_at_once_and_notifies_the_member(leader, omar, member):
    leader.post("group/assign-car", userId=member.id, carId=omar.create_car())

    assert member.get("registration")["transportMode"] == "needSeat"
    assert member.get_line("transport")["amount"] == 6_000
    assert member.list_notification_texts()[0].startswith("You have a seat in Omar's car")


def test_cancelling_an_assigned_room_restores_the_previous_choice(leader, omar, member):
    leader.post("group/assign-room", userId=member.id, partnerId=omar.id)
    share_id = member.get("summary")["room"]["roomShareId"]

    member.client.post(f"/api/v1/room-shares/{share_id}/cancel")

    assert [golfer.get("registration")["roomType"] for golfer in (member, omar)] == ["single", "shared"]


def test_a_retried_assignment_notifies_once(leader, omar, member):
    for _ in range(2):
        leader.post("group/assign-room", userId=member.id, partnerId=omar.id)

    assert len(member.list_notification_texts()) == 1


def test_a_leader_moves_a_member_between_cars_of_the_group(leader, omar, member):
    leader.post("group/assign-car", userId=member.id, carId=omar.create_car())
    leader_car_id = leader.create_car()

    leader.post("group/assign-car", userId=member.id, carId=leader_car_id)

    assert member.get("summary")["car"]["car"]["id"] == leader_car_id


def test_a_move_into_a_full_car_keeps_the_current_seat(leader, omar, member, hamza):
    first_car_id, full_car_id = omar.create_car(), leader.create_car(seatsTotal=1)
    leader.accept(hamza.request_seat(full_car_id))
    leader.post("group/assign-car", userId=member.id, carId=first_car_id)

    assert get_refusal(leader.post("group/assign-car", userId=member.id, carId=full_car_id)) == (
        409,
        "car_full",
    )
    assert member.get("summary")["car"]["car"]["id"] == first_car_id


def test_an_assignment_never_replaces_a_seat_outside_the_group(leader, member, hamza):
    hamza.accept(member.request_seat(hamza.create_car()))

    response = leader.post("group/assign-car", userId=member.id, carId=leader.create_car())

    assert get_refusal(response) == (409, "outside_group")


def test_an_assignment_never_replaces_a_room_outside_the_group(leader, omar, member, hamza):
    hamza.accept(omar.request_room(hamza))

    assert get_refusal(leader.post("group/assign-room", userId=member.id, partnerId=omar.id)) == (
        409,
        "outside_group",
    )


def test_a_golfer_outside_the_group_cannot_be_assigned(leader, hamza):
    response = leader.post("group/assign-car", userId=hamza.id, carId=leader.create_car())

    assert get_refusal(response) == (409, "outside_group")


def test_a_leader_cannot_assign_a_mixed_pair(ayesha, hamza):
    create_group(hamza, ayesha)

    response = hamza.post("group/assign-room", userId=ayesha.id, partnerId=hamza.id)

    assert get_refusal(response) == (409, "room_needs_consent")


def test_only_the_leader_assigns(leader, omar, member):
    assert omar.post("group/assign-room", userId=member.id, partnerId=omar.id).status_code == 403


def test_nothing_is_assigned_after_the_deadline(tour, leader):
    expire_deadline(tour)

    assert get_refusal(leader.post("group/assign-flights")) == (409, "registration_closed")


def test_the_travel_tabs_show_who_can_be_paired(leader, omar, member, hamza):
    hamza.accept(omar.request_room(hamza))

    members = leader.get("group/travel")["members"]

    assert [(each["hasOutsideRoom"], each["assignableRoomMateIds"]) for each in members] == [
        (False, [member.id]),
        (True, []),
        (False, [leader.id]),
    ]


def test_the_travel_tabs_show_what_each_member_chose(leader):
    last_member = leader.get("group/travel")["members"][-1]

    assert (last_member["transportMode"], last_member["roomType"]) == ("organiser", "single")


@pytest.mark.parametrize(("passenger_count", "expected_amount"), [(0, 12_000), (1, 12_000), (2, 6_000)])
def test_the_travel_tabs_show_the_share_with_one_passenger_fewer(
    leader, omar, member, passenger_count, expected_amount
):
    car_id = leader.create_car()
    for passenger in [omar, member][:passenger_count]:
        leader.post("group/assign-car", userId=passenger.id, carId=car_id)

    assert leader.get("group/travel")["cars"][0]["shareAmountAfterRemoval"] == expected_amount


def test_a_group_with_one_flight_at_every_stop_plays_together(leader, member):
    leader.post("group/assign-flights")

    assert member.get("group/travel")["playsTogether"] is True


def test_a_group_no_longer_plays_together_after_a_member_leaves_one_flight(leader, member):
    leader.post("group/assign-flights")
    member_id = member.get("flights")["stops"][-1]["myFlight"]["memberId"]

    member.client.post(f"/api/v1/flight-members/{member_id}/cancel")

    assert leader.get("group/travel")["playsTogether"] is False


def test_one_action_puts_the_group_in_one_flight_at_every_stop(leader, omar, member):
    omar.create_flight()
    member.create_flight()

    leader.post("group/assign-flights")

    assert list_flightmate_names(member) == [["Bilal", "Omar", "Zain"]] * 2
    assert Flight.objects.count() == 2


def test_a_member_keeps_a_flight_with_a_golfer_outside_the_group(leader, omar, hamza):
    hamza.accept(omar.request_flight(hamza.create_flight()))

    result = leader.post("group/assign-flights").json()

    assert [golfer["name"] for golfer in result["keptGolfers"]] == ["Omar"]
    assert list_flightmate_names(omar) == [["Hamza", "Omar"], ["Bilal", "Omar", "Zain"]]


@pytest.fixture
def merged_published_flights(tour, bilal, omar, hamza):
    """Bilal merges Omar's flight, which has a tee time, with his own and Hamza's, which has none."""
    create_group(bilal, omar, hamza)
    tour.flights.filter(id=omar.create_flight()).update(tee_time="07:40")
    bilal.accept(hamza.request_flight(bilal.create_flight()))
    bilal.post("group/assign-flights")


def test_one_flight_for_the_group_keeps_a_published_tee_time(merged_published_flights, omar):
    assert "07:40:00" in [flight["teeTime"] for flight in omar.get("summary")["flights"]]


def test_a_member_who_is_moved_to_a_published_flight_is_told_to_check_the_time(
    merged_published_flights, hamza
):
    assert hamza.list_notification_texts()[-1].endswith("Check your tee times, which may have changed.")
