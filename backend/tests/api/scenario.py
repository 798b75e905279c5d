"""One state of a tour in which every route can succeed for somebody."""

from datetime import timedelta

import bcrypt
from django.utils import timezone

from apps.accounts.models import SignInState
from apps.accounts.sessions import create_session_token
from apps.accounts.sign_in import BCRYPT_ROUNDS
from apps.accounts.tests.factories import OrganiserFactory, UserFactory
from apps.common.match_requests import RequestAction
from apps.groups.services import create_group, invite_member, join_group
from apps.notifications.tests.factories import NotificationFactory
from apps.payments.models import Payment, PaymentKind, PaymentMethod
from apps.registrations.models import LAST_STEP, RegistrationStatus, TransportMode
from apps.registrations.tests.factories import DraftFactory, RegistrationFactory
from apps.tours.models import TourState
from apps.tours.tests.factories import TourFactory
from apps.workflows.services.hosting import create_own_car, start_flight
from apps.workflows.services.request_answers import (
    FLIGHT_HANDLER,
    ROOM_HANDLER,
    SEAT_HANDLER,
    answer_request,
)
from apps.workflows.services.request_sending import send_flight_request, send_room_request, send_seat_request

SIGN_IN_CODE = "123456"


def accept_request(handler, request, recipient):
    return answer_request(
        handler=handler, request_id=request.id, action=RequestAction.ACCEPT, actor=recipient
    )


class Scenario:
    """Adds these people to `tour`, which is open and has two stops or more.

    leader      leads the group, drives the car and created the flight
    companion   is in that group, car and flight, and shares a room with `member`
    member      is in that group
    applicant   waits for the leader's answer about a seat, a flight and a room, and leads another group
    unrelated   is registered, and has nothing to do with the others
    drafter     has a complete draft
    waitlisted  is on the waitlist
    newcomer    has no registration, and an invitation from `applicant`
    organiser   has no registration
    """

    def __init__(self, tour):
        self.tour = tour
        self.stop, self.second_stop = tour.stops.all()[:2]
        self.draft_tour = TourFactory(state=TourState.DRAFT)
        self.closed_tour = TourFactory(state=TourState.CLOSED_EARLY)
        self.create_people()
        self.create_groups()
        self.create_matches()
        self.create_sign_in_code()
        self.notification = NotificationFactory(user=self.leader, tour_id=tour.id)
        self.payment = Payment.objects.create(
            tour=tour,
            user=self.companion,
            kind=PaymentKind.PAYMENT,
            amount=10_000,
            date=timezone.localdate(),
            method=PaymentMethod.CASH,
            recorded_by=self.organiser,
        )

    def create_people(self):
        tour = self.tour
        self.registration = RegistrationFactory(tour=tour)
        self.companion = self.registration.user
        self.leader = RegistrationFactory(tour=tour, transport_mode=TransportMode.OWN_CAR).user
        self.member, self.applicant, self.unrelated = (RegistrationFactory(tour=tour).user for _ in range(3))
        self.drafter = DraftFactory(tour=tour, current_step=LAST_STEP).user
        self.waitlisted = RegistrationFactory(tour=tour, status=RegistrationStatus.WAITLISTED).user
        self.newcomer = UserFactory()
        self.organiser = OrganiserFactory()
        actors = ["leader", "companion", "applicant", "unrelated", "drafter", "newcomer", "organiser"]
        self.token_by_actor = {actor: create_session_token(user=getattr(self, actor)) for actor in actors}

    def create_groups(self):
        self.group = create_group(tour_id=self.tour.id, user=self.leader)
        join_group(code=self.group.invite_code, user=self.companion)
        join_group(code=self.group.invite_code, user=self.member)
        self.membership = self.group.members.get(user=self.member)
        create_group(tour_id=self.tour.id, user=self.applicant)
        other_group = invite_member(tour_id=self.tour.id, leader=self.applicant, phone=self.newcomer.phone)
        self.invitation = other_group.members.get(invited_phone=self.newcomer.phone)

    def create_matches(self):
        tour_id, leader, companion, applicant = self.tour.id, self.leader, self.companion, self.applicant
        details = {"seats_total": 3, "total_cost": 12_000, "departure_city": "Lahore"}
        self.car = create_own_car(tour_id=tour_id, driver=leader, details=details)
        self.seat = send_seat_request(car_id=self.car.id, actor=companion, user_id=None)
        accept_request(SEAT_HANDLER, self.seat, leader)
        self.pending_seat = send_seat_request(car_id=self.car.id, actor=applicant, user_id=None)

        self.flight = start_flight(tour_id=tour_id, stop_id=self.stop.id, creator=leader)
        self.flight_member = send_flight_request(flight_id=self.flight.id, actor=companion, user_id=None)
        accept_request(FLIGHT_HANDLER, self.flight_member, leader)
        self.pending_flight_member = send_flight_request(
            flight_id=self.flight.id, actor=applicant, user_id=None
        )

        self.room_share = send_room_request(tour_id=tour_id, actor=companion, partner_id=self.member.id)
        accept_request(ROOM_HANDLER, self.room_share, self.member)
        self.pending_room_share = send_room_request(tour_id=tour_id, actor=applicant, partner_id=leader.id)

    def create_sign_in_code(self):
        SignInState.objects.create(phone=self.newcomer.phone).codes.create(
            code_hash=bcrypt.hashpw(SIGN_IN_CODE.encode(), bcrypt.gensalt(BCRYPT_ROUNDS)).decode(),
            expires_at=timezone.now() + timedelta(days=1),
        )

    def get_headers(self, actor):
        return {} if actor == "anonymous" else {"Authorization": f"Bearer {self.token_by_actor[actor]}"}
