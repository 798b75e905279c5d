from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.common.views import parse_input
from apps.flights.serializers import FlightInputSerializer, FlightMemberSerializer, FlightSerializer
from apps.workflows.selectors.flight_board import build_flight_board
from apps.workflows.selectors.ranking import ListPage
from apps.workflows.serializers.boards import FlightBoardSerializer, OfferInputSerializer
from apps.workflows.serializers.paging import FlightBoardQuerySerializer
from apps.workflows.services.hosting import start_flight
from apps.workflows.services.request_sending import send_flight_request


class FlightListView(APIView):
    @extend_schema(
        operation_id="getFlightBoard",
        parameters=[FlightBoardQuerySerializer],
        responses=FlightBoardSerializer,
    )
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        query = parse_input(FlightBoardQuerySerializer, request.query_params)
        stop_id = query.pop("stop_id", None)
        board = build_flight_board(
            tour_id=tour_id, user_id=request.user.id, stop_id=stop_id, page=ListPage(**query)
        )
        return Response(FlightBoardSerializer(board).data)

    @extend_schema(
        operation_id="createFlight", request=FlightInputSerializer, responses={201: FlightSerializer}
    )
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        stop_id = parse_input(FlightInputSerializer, request.data)["stop_id"]
        flight = start_flight(tour_id=tour_id, stop_id=stop_id, creator=request.user)
        return Response(FlightSerializer(flight).data, status=201)


class FlightMemberListView(APIView):
    @extend_schema(
        operation_id="createFlightMember",
        request=OfferInputSerializer,
        responses={201: FlightMemberSerializer},
    )
    def post(self, request: AuthenticatedRequest, flight_id: UUID) -> Response:
        user_id = parse_input(OfferInputSerializer, request.data).get("user_id")
        member = send_flight_request(flight_id=flight_id, actor=request.user, user_id=user_id)
        return Response(FlightMemberSerializer(member).data, status=201)
