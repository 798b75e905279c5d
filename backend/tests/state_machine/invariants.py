"""What has to hold for a tour after any sequence of operations."""

from collections import Counter

from apps.carpools.models import CarSeat
from apps.common.match_requests import ACTIVE_STATUSES
from apps.flights.models import FlightMember
from apps.invoices.selectors import build_invoices


def assert_no_duplicates(values):
    assert len(values) == len(set(values))


def check_cars(tour, participants):
    seats = list(CarSeat.objects.filter(tour=tour, status="accepted").select_related("car"))
    assert_no_duplicates([seat.user_id for seat in seats])
    for car, occupant_count in Counter(seat.car for seat in seats).items():
        assert not car.is_cancelled
        assert occupant_count - 1 <= car.seats_total
    for seat in seats:
        assert participants[seat.user_id].transport_mode == ("ownCar" if seat.is_driver else "needSeat")


def check_flights(tour):
    members = list(FlightMember.objects.filter(tour=tour, status="accepted"))
    assert_no_duplicates([(member.stop_id, member.user_id) for member in members])
    for flight in tour.flights.all():
        user_ids = [member.user_id for member in members if member.flight_id == flight.id]
        assert flight.creator_id in user_ids
        assert len(user_ids) <= 4
    assert_no_duplicates(list(tour.flights.exclude(tee_time=None).values_list("stop_id", "tee_time")))


def check_rooms_and_invoices(tour, participants):
    pairs = tour.room_shares.filter(status="accepted").values_list("requester_id", "partner_id")
    sharing_ids = [user_id for pair in pairs for user_id in pair]
    assert_no_duplicates(sharing_ids)
    invoices = build_invoices(tour=tour, registrations=list(participants.values()))
    for user_id, registration in participants.items():
        invoice = invoices[registration.id]
        [room_amount] = [line.amount for line in invoice.lines if line.kind == "room"]
        assert room_amount == (tour.shared_room_fee if user_id in sharing_ids else tour.single_room_fee)
        assert invoice.total_amount == sum(line.amount for line in invoice.lines)
        assert invoice.total_amount == invoice.balance_amount + invoice.paid_amount + invoice.carpool_amount
        assert len(invoice.lines) == tour.stops.count() + 2


def check_only_participants_take_part(tour, participants):
    for requests in (tour.car_seats, tour.flight_members, tour.room_shares):
        for request in requests.filter(status__in=ACTIVE_STATUSES):
            assert {request.sender_id, request.recipient_id} <= set(participants)


def check_capacity(tour, participants):
    assert len(participants) <= tour.capacity
    if tour.status == "open" and len(participants) < tour.capacity:
        assert not tour.registrations.filter(status="waitlisted").exists()


def check_deleted_accounts(tour):
    assert not tour.registrations.filter(user__phone="").exclude(status="cancelled").exists()
    assert not tour.groups.filter(members__user__phone="", members__status="joined").exists()


def check_invariants(tour):
    participants = {each.user_id: each for each in tour.registrations.filter(status="submitted")}
    check_only_participants_take_part(tour, participants)
    check_capacity(tour, participants)
    check_deleted_accounts(tour)
    check_cars(tour, participants)
    check_flights(tour)
    check_rooms_and_invoices(tour, participants)
