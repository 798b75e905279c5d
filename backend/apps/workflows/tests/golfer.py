"""A signed-in golfer on one tour, with the API calls that the tests of this app share."""

from django.utils import timezone

from apps.accounts.tests.factories import create_client
from apps.groups.tests.factories import GroupFactory, GroupMemberFactory
from apps.payments.models import Payment


class Golfer:
    def __init__(self, tour, user):
        self.tour = tour
        self.user = user
        self.id = str(user.id)
        self.client = create_client(user)

    def get(self, path, **query):
        """GET `path` below the tour and return the body of the successful response."""
        response = self.client.get(f"/api/v1/tours/{self.tour.id}/{path}", query)
        assert response.status_code == 200, response.json()
        return response.json()

    def post(self, path, **body):
        return self.client.post(f"/api/v1/tours/{self.tour.id}/{path}", body)

    def edit_registration(self, **changes):
        return self.client.patch(f"/api/v1/tours/{self.tour.id}/registration", changes)

    def get_home(self):
        return self.client.get("/api/v1/home").json()

    def get_line(self, kind):
        return next(line for line in self.get("invoice")["lines"] if line["kind"] == kind)

    def list_notification_texts(self):
        return list(self.user.notifications.order_by("created_at").values_list("text", flat=True))

    def list_option_names(self, path, **query):
        return [option["golfer"]["name"] for option in self.get(path, **query)["results"]]

    def create_car(self, **details):
        response = self.post(
            "cars", **{"seatsTotal": 3, "totalCost": 12_000, "departureCity": "Lahore", **details}
        )
        assert response.status_code == 201, response.json()
        return response.json()["id"]

    def create_flight(self, stop=None):
        response = self.post("flights", stopId=(stop or self.tour.stops.first()).id)
        assert response.status_code == 201, response.json()
        return response.json()["id"]

    def request_seat(self, car_id, **body):
        return self.client.post(f"/api/v1/cars/{car_id}/seats", body)

    def request_flight(self, flight_id, **body):
        return self.client.post(f"/api/v1/flights/{flight_id}/members", body)

    def request_room(self, partner):
        return self.post("room-shares", partnerId=partner.id)

    def answer(self, request_response, action):
        """Apply `action` to the request that `request_response` created."""
        request = request_response.json()
        prefix = (
            "car-seats"
            if "carId" in request
            else "flight-members"
            if "flightId" in request
            else "room-shares"
        )
        return self.client.post(f"/api/v1/{prefix}/{request['id']}/{action}")

    def accept(self, request_response):
        response = self.answer(request_response, "accept")
        assert response.status_code == 200, response.json()
        return response


def create_group(leader, *members):
    group = GroupFactory(tour=leader.tour, leader=leader.user)
    for member in members:
        GroupMemberFactory(group=group, user=member.user)
    return group


def create_payment(golfer, **fields):
    defaults = {"kind": "payment", "date": timezone.localdate(), "method": "cash", "recorded_by": golfer.user}
    Payment.objects.create(tour=golfer.tour, user=golfer.user, **{**defaults, **fields})


def get_refusal(response):
    return response.status_code, response.json().get("code")
