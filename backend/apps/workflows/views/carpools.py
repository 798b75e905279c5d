from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.carpools.serializers import (
    CarInputSerializer,
    CarQuoteQuerySerializer,
    CarSeatSerializer,
    CarSerializer,
)
from apps.common.views import parse_input
from apps.workflows.selectors.carpool_board import build_carpool_board, quote_car
from apps.workflows.selectors.ranking import ListPage
from apps.workflows.serializers.boards import CarpoolBoardSerializer, CarQuoteSerializer, OfferInputSerializer
from apps.workflows.serializers.paging import BoardQuerySerializer
from apps.workflows.services.hosting import cancel_own_car, create_own_car, edit_own_car
from apps.workflows.services.request_sending import send_seat_request


class CarListView(APIView):
    @extend_schema(
        operation_id="getCarpoolBoard", parameters=[BoardQuerySerializer], responses=CarpoolBoardSerializer
    )
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        page = ListPage(**parse_input(BoardQuerySerializer, request.query_params))
        board = build_carpool_board(tour_id=tour_id, user_id=request.user.id, page=page)
        return Response(CarpoolBoardSerializer(board).data)

    @extend_schema(operation_id="createCar", request=CarInputSerializer, responses={201: CarSerializer})
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        details = parse_input(CarInputSerializer, request.data)
        car = create_own_car(tour_id=tour_id, driver=request.user, details=details)
        return Response(CarSerializer(car).data, status=201)


class CarQuoteView(APIView):
    @extend_schema(
        operation_id="getCarQuote", parameters=[CarQuoteQuerySerializer], responses=CarQuoteSerializer
    )
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        details = parse_input(CarQuoteQuerySerializer, request.query_params)
        return Response(
            CarQuoteSerializer(quote_car(tour_id=tour_id, user_id=request.user.id, **details)).data
        )


class CarView(APIView):
    @extend_schema(operation_id="updateCar", request=CarInputSerializer, responses=CarSerializer)
    def patch(self, request: AuthenticatedRequest, car_id: UUID) -> Response:
        changes = parse_input(CarInputSerializer, request.data, partial=True)
        return Response(CarSerializer(edit_own_car(car_id=car_id, driver=request.user, changes=changes)).data)


class CancelCarView(APIView):
    @extend_schema(operation_id="cancelCar", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, car_id: UUID) -> Response:
        cancel_own_car(car_id=car_id, driver=request.user)
        return Response(status=204)


class CarSeatListView(APIView):
    @extend_schema(
        operation_id="createCarSeat", request=OfferInputSerializer, responses={201: CarSeatSerializer}
    )
    def post(self, request: AuthenticatedRequest, car_id: UUID) -> Response:
        user_id = parse_input(OfferInputSerializer, request.data).get("user_id")
        seat = send_seat_request(car_id=car_id, actor=request.user, user_id=user_id)
        return Response(CarSeatSerializer(seat).data, status=201)
