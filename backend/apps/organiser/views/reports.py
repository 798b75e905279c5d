from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import AuthenticatedRequest
from apps.organiser.selectors.dashboard import build_dashboard
from apps.organiser.selectors.supplier_lists import build_supplier_lists
from apps.organiser.selectors.tours import get_any_tour
from apps.organiser.serializers.reports import DashboardSerializer, SupplierListsSerializer
from apps.organiser.views.base import OrganiserView


class DashboardView(OrganiserView):
    @extend_schema(operation_id="getOrganiserDashboard", responses=DashboardSerializer)
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        return Response(DashboardSerializer(build_dashboard(tour=get_any_tour(tour_id=tour_id))).data)


class SupplierListsView(OrganiserView):
    @extend_schema(operation_id="getOrganiserSupplierLists", responses=SupplierListsSerializer)
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        return Response(
            SupplierListsSerializer(build_supplier_lists(tour=get_any_tour(tour_id=tour_id))).data
        )
