from collections.abc import Sequence
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import AuthenticatedRequest
from apps.common.views import parse_input
from apps.organiser.selectors.tours import get_any_tour
from apps.organiser.serializers.tee_sheets import (
    DrawInputSerializer,
    DrawPreviewInputSerializer,
    DrawPreviewSerializer,
    GolferMovesInputSerializer,
    TeeSheetPublicationInputSerializer,
    TeeSlotInputSerializer,
    TeeTimesInputSerializer,
    TourTeeSheetsSerializer,
)
from apps.organiser.views.base import OrganiserView
from apps.tee_sheets.draws import apply_draw, preview_draw
from apps.tee_sheets.overview import build_overview, build_preview_overview
from apps.tee_sheets.selectors import load_sheets
from apps.tee_sheets.services import Move, move_flight, move_golfers, publish_sheets, set_tee_times
from apps.tee_sheets.sheets import TeeSheet
from apps.tours.models import Tour


def build_sheets_response(tour: Tour, sheets: Sequence[TeeSheet]) -> Response:
    return Response(TourTeeSheetsSerializer(build_overview(tour=tour, sheets=sheets)).data)


class TeeSheetsView(OrganiserView):
    @extend_schema(operation_id="getOrganiserTeeSheets", responses=TourTeeSheetsSerializer)
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        tour = get_any_tour(tour_id=tour_id)
        return build_sheets_response(tour, load_sheets(tour=tour))


class DrawPreviewView(OrganiserView):
    @extend_schema(
        operation_id="getOrganiserDrawPreview",
        parameters=[DrawPreviewInputSerializer],
        responses=DrawPreviewSerializer,
    )
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        data = parse_input(DrawPreviewInputSerializer, request.query_params)
        tour = get_any_tour(tour_id=tour_id)
        preview = preview_draw(tour=tour, **data)
        return Response(DrawPreviewSerializer(build_preview_overview(tour=tour, preview=preview)).data)


class DrawView(OrganiserView):
    @extend_schema(operation_id="applyDraw", request=DrawInputSerializer, responses=TourTeeSheetsSerializer)
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        data = parse_input(DrawInputSerializer, request.data)
        tour = get_any_tour(tour_id=tour_id)
        return build_sheets_response(tour, apply_draw(tour=tour, **data))


class TeeSheetPublicationView(OrganiserView):
    @extend_schema(
        operation_id="publishTeeSheets",
        request=TeeSheetPublicationInputSerializer,
        responses=TourTeeSheetsSerializer,
    )
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        data = parse_input(TeeSheetPublicationInputSerializer, request.data)
        return build_sheets_response(get_any_tour(tour_id=tour_id), publish_sheets(tour_id=tour_id, **data))


class TeeTimesView(OrganiserView):
    @extend_schema(
        operation_id="setTeeTimes", request=TeeTimesInputSerializer, responses=TourTeeSheetsSerializer
    )
    def put(self, request: AuthenticatedRequest, tour_id: UUID, stop_id: UUID) -> Response:
        data = parse_input(TeeTimesInputSerializer, request.data)
        sheets = set_tee_times(tour_id=tour_id, stop_id=stop_id, **data)
        return build_sheets_response(get_any_tour(tour_id=tour_id), sheets)


class GolferMovesView(OrganiserView):
    @extend_schema(
        operation_id="moveGolfers", request=GolferMovesInputSerializer, responses=TourTeeSheetsSerializer
    )
    def post(self, request: AuthenticatedRequest, tour_id: UUID, stop_id: UUID) -> Response:
        data = parse_input(GolferMovesInputSerializer, request.data)
        sheets = move_golfers(
            tour_id=tour_id, stop_id=stop_id, moves=[Move(**move) for move in data["moves"]]
        )
        return build_sheets_response(get_any_tour(tour_id=tour_id), sheets)


class FlightMoveView(OrganiserView):
    @extend_schema(
        operation_id="moveFlight", request=TeeSlotInputSerializer, responses=TourTeeSheetsSerializer
    )
    def post(self, request: AuthenticatedRequest, tour_id: UUID, stop_id: UUID) -> Response:
        data = parse_input(TeeSlotInputSerializer, request.data)
        sheets = move_flight(tour_id=tour_id, stop_id=stop_id, **data)
        return build_sheets_response(get_any_tour(tour_id=tour_id), sheets)
