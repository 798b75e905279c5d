from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.paging import PageNumberQuerySerializer, load_page
from apps.common.views import parse_input
from apps.organiser.selectors.tours import get_organiser_tour, select_organiser_tours
from apps.organiser.serializers.tours import (
    OrganiserTourPageSerializer,
    OrganiserTourSerializer,
    TourCopyInputSerializer,
    TourEditImpactSerializer,
    TourEditInputSerializer,
    TourInputSerializer,
)
from apps.organiser.services.tour_editing import create_tour, duplicate_tour, preview_tour_edit, update_tour
from apps.organiser.services.tour_status import (
    cancel_tour,
    close_registration,
    delete_draft_tour,
    publish_tour,
    reopen_registration,
)
from apps.organiser.views.base import OrganiserView


def build_tour_response(tour_id: UUID, *, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(OrganiserTourSerializer(get_organiser_tour(tour_id=tour_id)).data, status=status_code)


class TourListView(OrganiserView):
    @extend_schema(
        operation_id="listOrganiserTours",
        parameters=[PageNumberQuerySerializer],
        responses=OrganiserTourPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_input(PageNumberQuerySerializer, request.query_params)
        page = load_page(queryset=select_organiser_tours(), page_number=query["page"])
        return Response(OrganiserTourPageSerializer(page).data)

    @extend_schema(
        operation_id="createTour", request=TourInputSerializer, responses={201: OrganiserTourSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(TourInputSerializer, request.data)
        tour = create_tour(tour_id=fields.pop("id", None), fields=fields)
        return build_tour_response(tour.id, status_code=status.HTTP_201_CREATED)


class TourDetailView(OrganiserView):
    @extend_schema(operation_id="getOrganiserTour", responses=OrganiserTourSerializer)
    def get(self, request: Request, tour_id: UUID) -> Response:
        return build_tour_response(tour_id)

    @extend_schema(
        operation_id="updateTour", request=TourEditInputSerializer, responses=OrganiserTourSerializer
    )
    def patch(self, request: Request, tour_id: UUID) -> Response:
        changes = parse_input(TourEditInputSerializer, request.data)
        update_tour(tour_id=tour_id, version=changes.pop("version"), changes=changes)
        return build_tour_response(tour_id)

    @extend_schema(operation_id="deleteDraftTour", responses={204: None})
    def delete(self, request: Request, tour_id: UUID) -> Response:
        delete_draft_tour(tour_id=tour_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class TourEditImpactView(OrganiserView):
    @extend_schema(
        operation_id="previewTourEdit", request=TourEditInputSerializer, responses=TourEditImpactSerializer
    )
    def post(self, request: Request, tour_id: UUID) -> Response:
        changes = parse_input(TourEditInputSerializer, request.data)
        impact = preview_tour_edit(tour_id=tour_id, version=changes.pop("version"), changes=changes)
        return Response(TourEditImpactSerializer(impact).data)


class TourDuplicateView(OrganiserView):
    @extend_schema(
        operation_id="duplicateTour",
        request=TourCopyInputSerializer,
        responses={201: OrganiserTourSerializer},
    )
    def post(self, request: Request, tour_id: UUID) -> Response:
        fields = parse_input(TourCopyInputSerializer, request.data)
        tour = duplicate_tour(
            source_tour_id=tour_id, tour_id=fields.get("id"), start_date=fields["start_date"]
        )
        return build_tour_response(tour.id, status_code=status.HTTP_201_CREATED)


class TourPublishView(OrganiserView):
    @extend_schema(operation_id="publishTour", request=None, responses=OrganiserTourSerializer)
    def post(self, request: Request, tour_id: UUID) -> Response:
        publish_tour(tour_id=tour_id)
        return build_tour_response(tour_id)


class TourCloseView(OrganiserView):
    @extend_schema(operation_id="closeTour", request=None, responses=OrganiserTourSerializer)
    def post(self, request: Request, tour_id: UUID) -> Response:
        close_registration(tour_id=tour_id)
        return build_tour_response(tour_id)


class TourReopenView(OrganiserView):
    @extend_schema(operation_id="reopenTour", request=None, responses=OrganiserTourSerializer)
    def post(self, request: Request, tour_id: UUID) -> Response:
        reopen_registration(tour_id=tour_id)
        return build_tour_response(tour_id)


class TourCancelView(OrganiserView):
    @extend_schema(operation_id="cancelTour", request=None, responses=OrganiserTourSerializer)
    def post(self, request: Request, tour_id: UUID) -> Response:
        cancel_tour(tour_id=tour_id)
        return build_tour_response(tour_id)
