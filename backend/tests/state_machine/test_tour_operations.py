"""Runs random sequences of every operation through the API, and checks the invariants after each."""

import uuid
from collections import Counter

import pytest
from django.db import transaction
from django.utils import timezone
from hypothesis import Phase, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule, run_state_machine_as_test

from apps.accounts.tests.factories import UserFactory
from apps.common.match_requests import ACTIVE_STATUSES
from apps.organiser.tests.tour_requests import TOURS_URL, build_stop_body, create_organiser_client
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import TourFactory
from apps.workflows.tests.golfer import Golfer, create_group
from tests.state_machine.invariants import check_invariants

CAPACITY = 7
GOLFER_COUNT = 9
REQUEST_PREFIXES = {
    "car_seats": "car-seats",
    "flight_members": "flight-members",
    "room_shares": "room-shares",
}

golfer_indexes = st.integers(0, GOLFER_COUNT - 1)
# The first three golfers start in one group.
member_indexes = st.integers(0, 2)
row_indexes = st.integers(0, 50)
changes = st.fixed_dictionaries(
    {},
    optional={
        "transportMode": st.sampled_from(["ownCar", "needSeat", "organiser"]),
        "roomType": st.sampled_from(["single", "shared"]),
    },
)


def pick_row(queryset, index):
    rows = list(queryset.order_by("created_at"))
    return rows[index % len(rows)] if rows else None


class TourOperations(RuleBasedStateMachine):
    """A refusal is a valid outcome of any rule. The test client raises for a server error."""

    accepted_counts = Counter()

    @initialize()
    def create_tour(self):
        self.savepoint = transaction.savepoint()
        self.tour = TourFactory(capacity=CAPACITY)
        self.console = create_organiser_client()
        self.console_url = f"{TOURS_URL}/{self.tour.id}"
        statuses = ["submitted"] * CAPACITY + ["waitlisted"] * (GOLFER_COUNT - CAPACITY)
        self.golfers = [
            Golfer(self.tour, RegistrationFactory(tour=self.tour, status=each).user) for each in statuses
        ]
        create_group(*self.golfers[:3])
        self.golfers[0].create_car(seatsTotal=2)
        self.golfers[1].create_flight()

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint)

    def get_golfer(self, user_id):
        return next(golfer for golfer in self.golfers if golfer.user.id == user_id)

    def pick_car_id(self, index):
        car = pick_row(self.tour.cars.filter(is_cancelled=False), index)
        return car and car.id

    def edit_tour(self, **fields):
        self.console.patch(self.console_url, {"version": self.tour.version, **fields})

    @invariant()
    def check_tour(self):
        self.tour.refresh_from_db()
        check_invariants(self.tour)
        for name in REQUEST_PREFIXES:
            accepted_count = getattr(self.tour, name).filter(status="accepted").count()
            self.accepted_counts[name] = max(self.accepted_counts[name], accepted_count)

    @rule(index=golfer_indexes, seat_count=st.integers(1, 3), total_cost=st.integers(0, 20_001))
    def list_or_edit_car(self, index, seat_count, total_cost):
        golfer, details = self.golfers[index], {"seatsTotal": seat_count, "totalCost": total_cost}
        if car := self.tour.cars.filter(driver=golfer.user, is_cancelled=False).first():
            golfer.client.patch(f"/api/v1/cars/{car.id}", details)
        else:
            golfer.post("cars", departureCity="Lahore", **details)

    @rule(index=golfer_indexes, stop_index=row_indexes)
    def create_flight(self, index, stop_index):
        self.golfers[index].post("flights", stopId=pick_row(self.tour.stops, stop_index).id)

    @rule(
        indexes=st.lists(golfer_indexes, min_size=1, max_size=4),
        row_index=row_indexes,
        is_offer=st.booleans(),
    )
    def send_requests(self, indexes, row_index, is_offer):
        car = pick_row(self.tour.cars.filter(is_cancelled=False), row_index)
        flight = pick_row(self.tour.flights, row_index)
        for golfer in (self.golfers[index] for index in indexes):
            golfer.request_room(self.golfers[row_index % GOLFER_COUNT])
            if car:
                (self.get_golfer(car.driver_id) if is_offer else golfer).request_seat(
                    car.id, userId=golfer.id
                )
            if flight:
                sender = self.get_golfer(flight.creator_id) if is_offer else golfer
                sender.request_flight(flight.id, userId=golfer.id)

    @rule(name=st.sampled_from(list(REQUEST_PREFIXES)))
    def accept_every_request(self, name):
        for request in getattr(self.tour, name).filter(status="requested").order_by("created_at"):
            self.get_golfer(request.recipient_id).client.post(
                f"/api/v1/{REQUEST_PREFIXES[name]}/{request.id}/accept"
            )

    @rule(
        name=st.sampled_from(list(REQUEST_PREFIXES)),
        row_index=row_indexes,
        action=st.sampled_from(["accept", "decline", "cancel"]),
        party=st.sampled_from(["recipient_id", "sender_id"]),
    )
    def answer_request(self, name, row_index, action, party):
        if request := pick_row(getattr(self.tour, name).filter(status__in=ACTIVE_STATUSES), row_index):
            self.get_golfer(getattr(request, party)).client.post(
                f"/api/v1/{REQUEST_PREFIXES[name]}/{request.id}/{action}"
            )

    @rule(index=golfer_indexes, changes=changes, by_organiser=st.booleans())
    def edit_and_confirm(self, index, changes, by_organiser):
        golfer = self.golfers[index]
        client, url = golfer.client, f"/api/v1/tours/{self.tour.id}/registration"
        if by_organiser:
            client, url = self.console, f"{self.console_url}/golfers/{golfer.id}/registration"
        conflicts = client.patch(url, changes).json().get("conflicts", [])
        client.patch(url, {**changes, "confirmedCancellationIds": [conflict["id"] for conflict in conflicts]})

    @rule(index=golfer_indexes)
    def cancel_and_register_again(self, index):
        golfer = self.golfers[index]
        golfer.post("registration/cancel")
        golfer.post("registration", notesAccepted=True)
        golfer.edit_registration(departureCity="Lahore", transportMode="needSeat", roomType="shared")
        golfer.post("registration/submit")

    @rule(index=golfer_indexes)
    def delete_account(self, index):
        self.golfers[index].client.delete("/api/v1/me")
        self.golfers[index] = Golfer(self.tour, UserFactory())

    @rule(index=golfer_indexes, row_index=row_indexes)
    def leave_and_join_group(self, index, row_index):
        golfer = self.golfers[index]
        golfer.post("group/leave")
        if group := pick_row(self.tour.groups, row_index):
            golfer.client.post(f"/api/v1/invites/{group.invite_code}/join")

    @rule(first=member_indexes, second=member_indexes, car_index=row_indexes)
    def assign_as_leader(self, first, second, car_index):
        if group := pick_row(self.tour.groups, 0):
            leader, user_id = self.get_golfer(group.leader_id), self.golfers[first].id
            leader.post("group/assign-car", userId=user_id, carId=self.pick_car_id(car_index))
            leader.post("group/assign-room", userId=user_id, partnerId=self.golfers[second].id)
            leader.post("group/assign-flights")

    @rule(first=golfer_indexes, second=golfer_indexes, car_index=row_indexes)
    def assign_as_organiser(self, first, second, car_index):
        user_id = self.golfers[first].id
        self.console.post(
            f"{self.console_url}/assign-car", {"userId": user_id, "carId": self.pick_car_id(car_index)}
        )
        self.console.post(
            f"{self.console_url}/assign-room", {"userId": user_id, "partnerId": self.golfers[second].id}
        )

    @rule(index=golfer_indexes, action=st.sampled_from(["promote", "cancel"]))
    def act_for_golfer(self, index, action):
        self.console.post(f"{self.console_url}/golfers/{self.golfers[index].id}/registration/{action}")

    @rule(capacity=st.integers(CAPACITY - 2, GOLFER_COUNT), shared_fee=st.integers(0, 18_000))
    def change_capacity_and_fees(self, capacity, shared_fee):
        self.edit_tour(capacity=capacity, sharedRoomFee=shared_fee)

    @rule()
    def replace_first_stop(self):
        self.edit_tour(stops=[*self.console.get(self.console_url).json()["stops"][1:], build_stop_body()])

    @rule(action=st.sampled_from(["reopen", "reopen", "close"]))
    def close_or_reopen(self, action):
        self.console.post(f"{self.console_url}/{action}")

    @rule(seed=st.integers(0, 9))
    def draw_and_publish(self, seed):
        fingerprint = (
            self.console.get(f"{self.console_url}/draw/preview", {"seed": seed}).json().get("fingerprint")
        )
        self.console.post(f"{self.console_url}/draw", {"seed": seed, "fingerprint": fingerprint})
        self.console.post(f"{self.console_url}/tee-sheets/publish", {"stopIds": [self.tour.stops.first().id]})

    @rule(member_index=row_indexes, flight_index=row_indexes)
    def move_to_another_flight(self, member_index, flight_index):
        if member := pick_row(self.tour.flight_members.filter(status="accepted"), member_index):
            target = pick_row(member.stop.flights, flight_index)
            move = {"userId": member.user_id, "fromFlightId": member.flight_id, "toFlightId": target.id}
            self.console.post(
                f"{self.console_url}/tee-sheets/{member.stop_id}/golfer-moves", {"moves": [move]}
            )

    @rule(
        index=golfer_indexes,
        kind=st.sampled_from(["payment", "refund"]),
        amount=st.integers(1, 40_000),
        is_voided=st.booleans(),
    )
    def record_payment(self, index, kind, amount, is_voided):
        entry = {"id": uuid.uuid4(), "userId": self.golfers[index].id, "kind": kind, "amount": amount}
        self.console.post(
            f"{self.console_url}/payments", {**entry, "date": timezone.localdate(), "method": "cash"}
        )
        if is_voided:
            self.console.post(f"/api/v1/organiser/payments/{entry['id']}/void")

    @rule(index=golfer_indexes)
    def open_screens(self, index):
        for path in ("cars", "flights", "room-shares", "summary", "group/travel"):
            self.golfers[index].client.get(f"/api/v1/tours/{self.tour.id}/{path}")
        self.golfers[index].get_home()


@pytest.mark.django_db
def test_any_sequence_of_operations_keeps_the_invariants():
    run_state_machine_as_test(
        TourOperations, settings=settings(max_examples=12, stateful_step_count=40, phases=[Phase.generate])
    )

    # The run is only evidence if it reached states with several arrangements of each type.
    assert min(TourOperations.accepted_counts.values()) >= 2
