from apps.flights.models import Flight, FlightMember
from apps.workflows.tests.golfer import get_refusal


def get_first_flight(golfer):
    return golfer.get("flights")["stops"][0]["myFlight"]


def leave_first_flight(golfer):
    return golfer.client.post(f"/api/v1/flight-members/{get_first_flight(golfer)['memberId']}/cancel")


def test_a_flight_of_four_cannot_accept_a_fifth(bilal, omar, create_golfer):
    flight_id = bilal.create_flight()
    late_request = omar.request_flight(flight_id)
    for _ in range(3):
        bilal.accept(create_golfer().request_flight(flight_id))

    assert get_refusal(bilal.answer(late_request, "accept")) == (409, "flight_full")


def test_a_golfer_has_one_flight_at_a_stop(bilal, omar):
    omar.create_flight()

    assert get_refusal(omar.request_flight(bilal.create_flight())) == (409, "already_in_flight")


def test_accepting_cancels_the_competing_requests_at_that_stop_only(tour, bilal, omar, hamza):
    first_stop, second_stop = tour.stops.all()
    hamza.request_flight(omar.create_flight(first_stop))
    hamza.request_flight(omar.create_flight(second_stop))

    bilal.accept(hamza.request_flight(bilal.create_flight(first_stop)))

    assert [request["stop"]["id"] for request in hamza.get("flights")["outgoing"]] == [str(second_stop.id)]


def test_members_show_handicap_and_holes(bilal, create_golfer):
    golfer = create_golfer(user__handicap=12.4, choice={"holes": 9})
    bilal.accept(golfer.request_flight(bilal.create_flight()))

    member = get_first_flight(bilal)["members"][1]

    assert (member["golfer"]["handicap"], member["holes"]) == (12.4, 9)


def test_the_earliest_member_takes_over_from_the_creator(bilal, omar, hamza):
    flight_id = bilal.create_flight()
    bilal.accept(omar.request_flight(flight_id))
    bilal.accept(hamza.request_flight(flight_id))

    leave_first_flight(bilal)

    assert [get_first_flight(golfer)["isCreator"] for golfer in (omar, hamza)] == [True, False]


def test_an_empty_flight_is_deleted(bilal):
    bilal.create_flight()

    assert leave_first_flight(bilal).status_code == 200
    assert not Flight.objects.exists()


def test_a_stop_of_another_tour_takes_no_flight(bilal):
    assert bilal.post("flights", stopId=bilal.id).status_code == 404


def test_being_drawn_reveals_no_phone_number_in_either_direction(bilal, omar):
    bilal.accept(omar.request_flight(bilal.create_flight()))
    FlightMember.objects.filter(user=omar.user).update(is_drawn=True)

    assert omar.user.phone not in str(bilal.get("summary"))
    assert bilal.user.phone not in str(omar.get("summary"))


def test_a_creator_cannot_remove_a_drawn_golfer(bilal, omar):
    membership = bilal.accept(omar.request_flight(bilal.create_flight()))
    FlightMember.objects.filter(user=omar.user).update(is_drawn=True)

    assert get_refusal(bilal.answer(membership, "cancel")) == (403, "member_drawn")


def test_a_golfer_who_joins_a_published_flight_is_told_its_tee_time(tour, bilal, omar):
    request = omar.request_flight(bilal.create_flight())
    tour.flights.update(tee_time="07:40")

    bilal.accept(request)

    assert omar.list_notification_texts()[-1].endswith("You tee off at 7:40 am.")


def test_the_notification_of_an_accepted_request_refers_to_the_stop(tour, bilal, omar):
    stop = tour.stops.last()

    bilal.accept(omar.request_flight(bilal.create_flight(stop)))

    assert omar.user.notifications.get().ref_id == str(stop.id)
