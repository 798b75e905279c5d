from django.urls import path

from apps.carpools.serializers import CarSeatSerializer
from apps.flights.serializers import FlightMemberSerializer
from apps.rooms.serializers import RoomShareSerializer
from apps.workflows.services.request_answers import FLIGHT_HANDLER, ROOM_HANDLER, SEAT_HANDLER
from apps.workflows.views import account, carpools, flights, group_travel, registration, rooms, tours
from apps.workflows.views.request_answers import build_answer_routes

urlpatterns = [
    path("me", account.AccountView.as_view()),
    path("me/tours", tours.MyToursView.as_view()),
    path("home", tours.HomeView.as_view()),
    path("tours", tours.TourListView.as_view()),
    path("tours/<uuid:tour_id>", tours.TourView.as_view()),
    path("tours/<uuid:tour_id>/summary", tours.SummaryView.as_view()),
    path("tours/<uuid:tour_id>/registration", registration.RegistrationView.as_view()),
    path("tours/<uuid:tour_id>/registration/submit", registration.SubmitRegistrationView.as_view()),
    path("tours/<uuid:tour_id>/registration/cancel", registration.CancelRegistrationView.as_view()),
    path("tours/<uuid:tour_id>/group/travel", group_travel.GroupTravelView.as_view()),
    path("tours/<uuid:tour_id>/group/assign-car", group_travel.GroupCarAssignmentView.as_view()),
    path("tours/<uuid:tour_id>/group/assign-room", group_travel.GroupRoomAssignmentView.as_view()),
    path("tours/<uuid:tour_id>/group/assign-flights", group_travel.GroupFlightAssignmentView.as_view()),
    path("tours/<uuid:tour_id>/cars", carpools.CarListView.as_view()),
    path("tours/<uuid:tour_id>/cars/quote", carpools.CarQuoteView.as_view()),
    path("cars/<uuid:car_id>", carpools.CarView.as_view()),
    path("cars/<uuid:car_id>/cancel", carpools.CancelCarView.as_view()),
    path("cars/<uuid:car_id>/seats", carpools.CarSeatListView.as_view()),
    *build_answer_routes(prefix="car-seats", handler=SEAT_HANDLER, serializer_class=CarSeatSerializer),
    path("tours/<uuid:tour_id>/flights", flights.FlightListView.as_view()),
    path("flights/<uuid:flight_id>/members", flights.FlightMemberListView.as_view()),
    *build_answer_routes(
        prefix="flight-members", handler=FLIGHT_HANDLER, serializer_class=FlightMemberSerializer
    ),
    path("tours/<uuid:tour_id>/room-shares", rooms.RoomShareListView.as_view()),
    *build_answer_routes(prefix="room-shares", handler=ROOM_HANDLER, serializer_class=RoomShareSerializer),
]
