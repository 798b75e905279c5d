from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.views import parse_input
from apps.organiser.selectors.registrations import get_roster_entry, load_registration_page
from apps.organiser.selectors.tours import get_any_tour
from apps.organiser.serializers.registrations import (
    OrganiserRegistrationSerializer,
    RegistrationPageSerializer,
    RegistrationQuerySerializer,
)
from apps.organiser.views.base import OrganiserView


class RegistrationListView(OrganiserView):
    @extend_schema(
        operation_id="listOrganiserRegistrations",
        parameters=[RegistrationQuerySerializer],
        responses=RegistrationPageSerializer,
    )
    def get(self, request: Request, tour_id: UUID) -> Response:
        query = parse_input(RegistrationQuerySerializer, request.query_params)
        page = load_registration_page(
            tour=get_any_tour(tour_id=tour_id),
            registration_filter=query.get("filter"),
            search=query.get("search", ""),
            page_number=query["page"],
        )
        return Response(RegistrationPageSerializer(page).data)


class RegistrationDetailView(OrganiserView):
    @extend_schema(operation_id="getOrganiserRegistration", responses=OrganiserRegistrationSerializer)
    def get(self, request: Request, registration_id: UUID) -> Response:
        return Response(
            OrganiserRegistrationSerializer(get_roster_entry(registration_id=registration_id)).data
        )
