from django.utils import timezone

from apps.accounts.tests.factories import OrganiserFactory, create_client
from apps.common.match_requests import RequestStatus
from apps.flights.models import Flight, FlightMember
from apps.notifications.models import Notification
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import TourFactory


class Console:
    """A tour with submitted golfers, and an organiser's requests for it. Edits go to the first stop."""

    def __init__(self, golfer_count, *, stop_count=1):
        self.tour = TourFactory(stop_count=stop_count)
        self.stop = self.tour.stops.first()
        self.golfers = [self.register_golfer() for _ in range(golfer_count)]
        self.client = create_client(OrganiserFactory())
        self.url = f"/api/v1/organiser/tours/{self.tour.id}"
        self.stop_url = f"{self.url}/tee-sheets/{self.stop.id}"

    def register_golfer(self, **fields):
        return RegistrationFactory(tour=self.tour, **fields).user

    def form_flight(self, *golfers):
        """Create a flight as if `golfers` had formed it themselves."""
        flight = Flight.objects.create(tour=self.tour, stop=self.stop, creator=golfers[0])
        for golfer in golfers:
            FlightMember.objects.create(
                flight=flight,
                tour=self.tour,
                stop=self.stop,
                user=golfer,
                status=RequestStatus.ACCEPTED,
                accepted_at=timezone.now(),
            )
        return flight

    def request_spot(self, flight, golfer):
        response = create_client(golfer).post(f"/api/v1/flights/{flight.id}/members", {})
        assert response.status_code < 300
        return FlightMember.objects.get(flight=flight, user=golfer)

    def withdraw_golfer(self, golfer):
        response = create_client(golfer).post(f"/api/v1/tours/{self.tour.id}/registration/cancel", {})
        assert response.status_code < 300

    def get_overview(self):
        return self.client.get(f"{self.url}/tee-sheets").json()

    def get_flights(self):
        return self.get_overview()["sheets"][0]["flights"]

    def preview_draw(self, seed=1):
        return self.client.get(f"{self.url}/draw/preview", {"seed": seed})

    def apply_draw(self, preview):
        return self.client.post(f"{self.url}/draw", {key: preview[key] for key in ("seed", "fingerprint")})

    def draw_flights(self):
        response = self.apply_draw(self.preview_draw().json())
        assert response.status_code == 200
        return response.json()

    def publish_sheets(self):
        stop_ids = [stop.id for stop in self.tour.stops.all()]
        return self.client.post(f"{self.url}/tee-sheets/publish", {"stopIds": stop_ids})

    def set_tee_times(self, first_tee_time, interval_minutes=10):
        body = {"firstTeeTime": first_tee_time, "intervalMinutes": interval_minutes}
        return self.client.put(f"{self.stop_url}/times", body)

    def move_golfers(self, *moves):
        return self.client.post(f"{self.stop_url}/golfer-moves", {"moves": moves})

    def move_flight(self, flight, slot_index):
        return self.client.post(
            f"{self.stop_url}/flight-moves", {"flightId": flight.id, "slotIndex": slot_index}
        )


def build_move(golfer, source, target):
    return {"userId": golfer.id, "fromFlightId": source and source.id, "toFlightId": target and target.id}


def list_player_ids(flights):
    return [[player["userId"] for player in flight["players"]] for flight in flights]


def list_ids(*golfers):
    return [str(golfer.id) for golfer in golfers]


def list_texts(golfer):
    return list(
        Notification.objects.filter(user=golfer).order_by("created_at").values_list("text", flat=True)
    )


def list_notified_golfers():
    return {notification.user for notification in Notification.objects.all()}


def get_error(response):
    return response.status_code, response.json()["code"]
