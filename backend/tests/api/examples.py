"""A request that succeeds in the scenario, for every route.

The permission matrix sends each as every role, the schema test varies it, and the benchmark times it.
"""

import json
from dataclasses import dataclass, field
from datetime import timedelta
from urllib.parse import urlencode
from uuid import uuid4

from django.test import Client

from apps.organiser.tests.tour_requests import build_stop_body, build_tour_body
from apps.tee_sheets.draws import preview_draw
from tests.api.routes import API_PREFIX, list_api_routes
from tests.api.scenario import SIGN_IN_CODE

NEW_PHONE = "+923459999999"


@dataclass(frozen=True)
class Example:
    route: str
    actor: str
    ids: dict
    query: dict = field(default_factory=dict)
    body: dict | None = None

    @property
    def method(self):
        return self.route.split()[0]

    @property
    def url(self):
        path = self.route.split()[1].format(**self.ids)
        return f"{API_PREFIX}{path}?{urlencode(self.query)}".removesuffix("?")

    @property
    def content(self):
        return "" if self.body is None else json.dumps(self.body, default=str)

    def send(self, *, headers):
        return Client().generic(self.method, self.url, self.content, "application/json", headers=headers)


def build_examples(scenario):
    """Return the example of each route. The leader or the organiser acts, unless the details name another."""
    default_ids = {
        "tour_id": scenario.tour.id,
        "stop_id": scenario.stop.id,
        "code": scenario.group.invite_code,
        "member_id": scenario.membership.id,
        "invitation_id": scenario.invitation.id,
        "car_id": scenario.car.id,
        "flight_id": scenario.flight.id,
        "notification_id": scenario.notification.id,
        "payment_id": scenario.payment.id,
        "registration_id": scenario.registration.id,
        "user_id": scenario.companion.id,
    }
    details_by_route = (
        describe_golfer_requests(scenario)
        | describe_match_requests(scenario)
        | describe_tour_editor_requests(scenario)
        | describe_tour_operation_requests(scenario)
    )
    examples = {}
    for route in list_api_routes():
        details = details_by_route.get(route, {})
        examples[route] = Example(
            route=route,
            actor=details.get("actor", "organiser" if " /organiser/" in route else "leader"),
            ids=default_ids | details.get("ids", {}),
            query=details.get("query", {}),
            body=details.get("body"),
        )
    return examples


def build_registration_change(tour):
    choices = [{"stopId": stop.id, "holes": 9, "equipment": "cart"} for stop in tour.stops.all()]
    return {"stopChoices": choices}


def describe_golfer_requests(scenario):
    return {
        "POST /auth/request-code": {"actor": "anonymous", "body": {"phone": NEW_PHONE}},
        "POST /auth/verify": {
            "actor": "anonymous",
            "body": {"phone": scenario.newcomer.phone, "code": SIGN_IN_CODE},
        },
        "PATCH /me": {"body": {"handicap": 12.4}},
        "POST /tours/{tour_id}/registration": {"actor": "newcomer", "body": {"notesAccepted": True}},
        "PATCH /tours/{tour_id}/registration": {
            "actor": "drafter",
            "body": build_registration_change(scenario.tour),
        },
        "POST /tours/{tour_id}/registration/submit": {"actor": "drafter"},
        "POST /tours/{tour_id}/group": {"actor": "unrelated"},
        "POST /tours/{tour_id}/group/members": {"body": {"phone": NEW_PHONE}},
        "POST /tours/{tour_id}/group/assign-car": {
            "body": {"userId": scenario.member.id, "carId": scenario.car.id}
        },
        "POST /tours/{tour_id}/group/assign-room": {
            "body": {"userId": scenario.member.id, "partnerId": scenario.leader.id}
        },
        "GET /invites/{code}": {"actor": "unrelated"},
        "POST /invites/{code}/join": {"actor": "unrelated"},
        "POST /invitations/{invitation_id}/decline": {"actor": "newcomer"},
    }


def describe_match_requests(scenario):
    car = {"seatsTotal": 4, "totalCost": 15_000, "departureCity": "Lahore"}
    details_by_route = {
        "GET /tours/{tour_id}/cars": {"actor": "unrelated"},
        "GET /tours/{tour_id}/cars/quote": {"query": {"seatsTotal": 3, "totalCost": 12_000}},
        "POST /tours/{tour_id}/cars": {"actor": "unrelated", "body": car},
        "PATCH /cars/{car_id}": {"body": car},
        "POST /cars/{car_id}/seats": {"actor": "unrelated", "body": {}},
        "GET /tours/{tour_id}/flights": {"actor": "unrelated"},
        "POST /tours/{tour_id}/flights": {"body": {"stopId": scenario.second_stop.id}},
        "POST /flights/{flight_id}/members": {"actor": "unrelated", "body": {}},
        "GET /tours/{tour_id}/room-shares": {"actor": "unrelated"},
        "POST /tours/{tour_id}/room-shares": {
            "actor": "unrelated",
            "body": {"partnerId": scenario.applicant.id},
        },
    }
    for prefix, pending_request, accepted_request in [
        ("car-seats", scenario.pending_seat, scenario.seat),
        ("flight-members", scenario.pending_flight_member, scenario.flight_member),
        ("room-shares", scenario.pending_room_share, scenario.room_share),
    ]:
        route = f"POST /{prefix}/{{request_id}}"
        details_by_route |= {
            f"{route}/accept": {"ids": {"request_id": pending_request.id}},
            f"{route}/decline": {"ids": {"request_id": pending_request.id}},
            f"{route}/cancel": {"actor": "companion", "ids": {"request_id": accepted_request.id}},
        }
    return details_by_route


def describe_tour_editor_requests(scenario):
    tour = "/organiser/tours/{tour_id}"
    fee_change = {"version": scenario.tour.version, "singleRoomFee": 20_000}
    return {
        "POST /organiser/tours": {"body": build_tour_body(stops=[build_stop_body() for _ in range(4)])},
        f"PATCH {tour}": {"body": fee_change},
        f"POST {tour}/impact": {"body": fee_change},
        f"DELETE {tour}": {"ids": {"tour_id": scenario.draft_tour.id}},
        f"POST {tour}/publish": {"ids": {"tour_id": scenario.draft_tour.id}},
        f"POST {tour}/reopen": {"ids": {"tour_id": scenario.closed_tour.id}},
        f"POST {tour}/duplicate": {
            "body": {"id": uuid4(), "startDate": scenario.tour.start_date + timedelta(days=60)}
        },
    }


def describe_tour_operation_requests(scenario):
    tour = "/organiser/tours/{tour_id}"
    golfer = f"{tour}/golfers/{{user_id}}"
    sheet = f"{tour}/tee-sheets/{{stop_id}}"
    unrelated_id = scenario.unrelated.id
    move = {"userId": unrelated_id, "fromFlightId": None, "toFlightId": scenario.flight.id}
    payment = {"userId": unrelated_id, "kind": "payment", "amount": 5_000, "method": "bank"}
    return {
        f"POST {tour}/payments": {"body": {**payment, "id": uuid4(), "date": scenario.payment.date}},
        f"POST {tour}/announcements": {"body": {"id": uuid4(), "text": "The coach leaves at 5:30 am."}},
        f"POST {tour}/golfers": {"body": {"phone": NEW_PHONE, "name": "Ali Raza", "gender": "male"}},
        f"PATCH {golfer}/registration": {"body": build_registration_change(scenario.tour)},
        f"POST {golfer}/registration/submit": {"ids": {"user_id": scenario.drafter.id}},
        f"POST {golfer}/registration/promote": {"ids": {"user_id": scenario.waitlisted.id}},
        f"GET {golfer}/cars": {"ids": {"user_id": unrelated_id}},
        f"GET {golfer}/room-mates": {"ids": {"user_id": unrelated_id}},
        f"POST {tour}/assign-car": {"body": {"userId": unrelated_id, "carId": scenario.car.id}},
        f"POST {tour}/assign-room": {"body": {"userId": unrelated_id, "partnerId": scenario.leader.id}},
        f"GET {tour}/draw/preview": {"query": {"seed": 1}},
        f"POST {tour}/draw": {
            "body": {"seed": 1, "fingerprint": preview_draw(tour=scenario.tour, seed=1).fingerprint}
        },
        f"POST {tour}/tee-sheets/publish": {"body": {"stopIds": [scenario.stop.id]}},
        f"PUT {sheet}/times": {"body": {"firstTeeTime": "05:00", "intervalMinutes": 8}},
        f"POST {sheet}/golfer-moves": {"body": {"moves": [move]}},
        f"POST {sheet}/flight-moves": {"body": {"flightId": scenario.flight.id, "slotIndex": 0}},
    }
