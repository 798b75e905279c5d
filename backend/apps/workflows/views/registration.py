from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.common.views import parse_input
from apps.registrations.models import Registration
from apps.registrations.selectors import get_registration
from apps.registrations.sequence import EditSequence
from apps.registrations.serializers import (
    EditSequenceQuerySerializer,
    NotesAcceptanceSerializer,
    RegistrationChangeSerializer,
)
from apps.workflows.selectors.registration_details import build_registration_details
from apps.workflows.serializers.registrations import RegistrationSerializer
from apps.workflows.services.registration import (
    cancel_registration,
    save_registration,
    start_registration,
    submit_registration,
)


def render_registration(registration: Registration, *, status: int = 200) -> Response:
    details = build_registration_details(registration=registration)
    return Response(RegistrationSerializer(details).data, status=status)


class RegistrationView(APIView):
    @extend_schema(operation_id="getRegistration", responses=RegistrationSerializer)
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        return render_registration(get_registration(tour_id=tour_id, user_id=request.user.id))

    @extend_schema(
        operation_id="startRegistration",
        description="Records the acceptance of the notes. An existing registration keeps its choices.",
        request=NotesAcceptanceSerializer,
        responses={201: RegistrationSerializer},
    )
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        parse_input(NotesAcceptanceSerializer, request.data)
        return render_registration(start_registration(tour_id=tour_id, user=request.user), status=201)

    @extend_schema(
        operation_id="updateRegistration",
        description=(
            "Refusals: 409 `registration_closed`, `arrangement_conflict`, `outdated_edit`; "
            "400 `stop_not_found`."
        ),
        parameters=[EditSequenceQuerySerializer],
        request=RegistrationChangeSerializer,
        responses=RegistrationSerializer,
    )
    def patch(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        changes = parse_input(RegistrationChangeSerializer, request.data)
        number = parse_input(EditSequenceQuerySerializer, request.query_params).get("sequence_number")
        sequence = None if number is None else EditSequence(session_id=request.auth.id, number=number)
        registration = save_registration(
            tour_id=tour_id, user=request.user, changes=changes, sequence=sequence
        )
        return render_registration(registration)


class SubmitRegistrationView(APIView):
    @extend_schema(operation_id="submitRegistration", request=None, responses=RegistrationSerializer)
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        return render_registration(submit_registration(tour_id=tour_id, user=request.user))


class CancelRegistrationView(APIView):
    @extend_schema(operation_id="cancelRegistration", request=None, responses=RegistrationSerializer)
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        return render_registration(cancel_registration(tour_id=tour_id, user=request.user))
