"""Acting for a golfer. Each route mirrors the golfer's own and calls the same service."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import AuthenticatedRequest
from apps.accounts.models import User
from apps.common.views import parse_input
from apps.organiser.selectors.assignment_options import (
    AssignmentPage,
    list_assignable_cars,
    list_assignable_room_mates,
)
from apps.organiser.serializers.golfers import GolferInputSerializer, GolferRegistrationSerializer
from apps.organiser.services.golfers import add_golfer, pair_golfers, promote_golfer, seat_golfer
from apps.organiser.views.base import OrganiserView
from apps.registrations.selectors import get_registration
from apps.registrations.serializers import RegistrationChangeSerializer
from apps.workflows.selectors.registration_details import build_registration_details
from apps.workflows.serializers.boards import OptionPageSerializer
from apps.workflows.serializers.group_travel import CarAssignmentSerializer, RoomAssignmentSerializer
from apps.workflows.serializers.paging import BoardQuerySerializer
from apps.workflows.serializers.registrations import RegistrationSerializer
from apps.workflows.services.registration import cancel_registration, save_registration, submit_registration
from apps.workflows.views.registration import render_registration


def get_golfer(*, tour_id: UUID, user_id: UUID) -> User:
    return get_registration(tour_id=tour_id, user_id=user_id, include_cancelled=True).user


class GolferListView(OrganiserView):
    @extend_schema(
        operation_id="addGolfer", request=GolferInputSerializer, responses={201: RegistrationSerializer}
    )
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        details = parse_input(GolferInputSerializer, request.data)
        return render_registration(add_golfer(tour_id=tour_id, organiser=request.user, **details), status=201)


class GolferRegistrationView(OrganiserView):
    @extend_schema(operation_id="getGolferRegistration", responses=GolferRegistrationSerializer)
    def get(self, request: AuthenticatedRequest, tour_id: UUID, user_id: UUID) -> Response:
        details = build_registration_details(registration=get_registration(tour_id=tour_id, user_id=user_id))
        return Response(GolferRegistrationSerializer(details).data)

    @extend_schema(
        operation_id="updateGolferRegistration",
        request=RegistrationChangeSerializer,
        responses=RegistrationSerializer,
    )
    def patch(self, request: AuthenticatedRequest, tour_id: UUID, user_id: UUID) -> Response:
        changes = parse_input(RegistrationChangeSerializer, request.data)
        golfer = get_golfer(tour_id=tour_id, user_id=user_id)
        return render_registration(
            save_registration(tour_id=tour_id, user=golfer, changes=changes, organiser=request.user)
        )


class SubmitGolferRegistrationView(OrganiserView):
    @extend_schema(operation_id="submitGolferRegistration", request=None, responses=RegistrationSerializer)
    def post(self, request: AuthenticatedRequest, tour_id: UUID, user_id: UUID) -> Response:
        golfer = get_golfer(tour_id=tour_id, user_id=user_id)
        return render_registration(submit_registration(tour_id=tour_id, user=golfer, organiser=request.user))


class CancelGolferRegistrationView(OrganiserView):
    @extend_schema(operation_id="cancelGolferRegistration", request=None, responses=RegistrationSerializer)
    def post(self, request: AuthenticatedRequest, tour_id: UUID, user_id: UUID) -> Response:
        golfer = get_golfer(tour_id=tour_id, user_id=user_id)
        return render_registration(cancel_registration(tour_id=tour_id, user=golfer, organiser=request.user))


class PromoteGolferRegistrationView(OrganiserView):
    @extend_schema(operation_id="promoteGolferRegistration", request=None, responses=RegistrationSerializer)
    def post(self, request: AuthenticatedRequest, tour_id: UUID, user_id: UUID) -> Response:
        return render_registration(promote_golfer(tour_id=tour_id, user_id=user_id))


class GolferCarListView(OrganiserView):
    @extend_schema(
        operation_id="listGolferCars", parameters=[BoardQuerySerializer], responses=OptionPageSerializer
    )
    def get(self, request: AuthenticatedRequest, tour_id: UUID, user_id: UUID) -> Response:
        page = AssignmentPage(**parse_input(BoardQuerySerializer, request.query_params))
        options = list_assignable_cars(tour_id=tour_id, user_id=user_id, page=page)
        return Response(OptionPageSerializer(page.build_result(options)).data)


class GolferRoomMateListView(OrganiserView):
    @extend_schema(
        operation_id="listGolferRoomMates", parameters=[BoardQuerySerializer], responses=OptionPageSerializer
    )
    def get(self, request: AuthenticatedRequest, tour_id: UUID, user_id: UUID) -> Response:
        page = AssignmentPage(**parse_input(BoardQuerySerializer, request.query_params))
        options = list_assignable_room_mates(tour_id=tour_id, user_id=user_id, page=page)
        return Response(OptionPageSerializer(page.build_result(options)).data)


class CarAssignmentView(OrganiserView):
    @extend_schema(operation_id="assignGolferCar", request=CarAssignmentSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        seat_golfer(
            tour_id=tour_id, organiser=request.user, **parse_input(CarAssignmentSerializer, request.data)
        )
        return Response(status=204)


class RoomAssignmentView(OrganiserView):
    @extend_schema(operation_id="assignGolferRoom", request=RoomAssignmentSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        pair_golfers(
            tour_id=tour_id, organiser=request.user, **parse_input(RoomAssignmentSerializer, request.data)
        )
        return Response(status=204)
