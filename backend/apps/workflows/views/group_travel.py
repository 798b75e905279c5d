from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.common.views import parse_input
from apps.workflows.selectors.group_travel import build_group_travel
from apps.workflows.serializers.group_travel import (
    CarAssignmentSerializer,
    GroupFlightResultSerializer,
    GroupTravelSerializer,
    RoomAssignmentSerializer,
)
from apps.workflows.services.group_assignments import (
    assign_group_car,
    assign_group_flights,
    assign_group_room,
)


class GroupTravelView(APIView):
    @extend_schema(operation_id="getGroupTravel", responses=GroupTravelSerializer)
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        return Response(
            GroupTravelSerializer(build_group_travel(tour_id=tour_id, user_id=request.user.id)).data
        )


class GroupCarAssignmentView(APIView):
    @extend_schema(operation_id="assignGroupCar", request=CarAssignmentSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        assign_group_car(
            tour_id=tour_id, leader=request.user, **parse_input(CarAssignmentSerializer, request.data)
        )
        return Response(status=204)


class GroupRoomAssignmentView(APIView):
    @extend_schema(operation_id="assignGroupRoom", request=RoomAssignmentSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        assign_group_room(
            tour_id=tour_id, leader=request.user, **parse_input(RoomAssignmentSerializer, request.data)
        )
        return Response(status=204)


class GroupFlightAssignmentView(APIView):
    @extend_schema(operation_id="assignGroupFlights", request=None, responses=GroupFlightResultSerializer)
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        kept_golfers = assign_group_flights(tour_id=tour_id, leader=request.user)
        return Response(GroupFlightResultSerializer({"kept_golfers": kept_golfers}).data)
