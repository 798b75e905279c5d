from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.common.paging import OffsetQuerySerializer, Page
from apps.common.views import parse_input
from apps.workflows.selectors.home import build_home
from apps.workflows.selectors.summary import build_summary
from apps.workflows.selectors.tour_cards import (
    get_tour_details,
    list_my_tours,
    list_tour_cards,
    select_upcoming_tours,
)
from apps.workflows.serializers.home import HomeSerializer
from apps.workflows.serializers.summary import SummarySerializer
from apps.workflows.serializers.tours import MyToursSerializer, TourDetailsSerializer, TourPageSerializer


class HomeView(APIView):
    @extend_schema(operation_id="getHome", responses=HomeSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(HomeSerializer(build_home(user=request.user)).data)


class TourListView(APIView):
    @extend_schema(operation_id="listTours", parameters=[OffsetQuerySerializer], responses=TourPageSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        page = Page(**parse_input(OffsetQuerySerializer, request.query_params))
        cards = list_tour_cards(tours=select_upcoming_tours(), user=request.user, window=page.window)
        return Response(TourPageSerializer(page.build_result(cards)).data)


class MyToursView(APIView):
    @extend_schema(operation_id="getMyTours", responses=MyToursSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(MyToursSerializer(list_my_tours(user=request.user)).data)


class TourView(APIView):
    @extend_schema(operation_id="getTour", responses=TourDetailsSerializer)
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        return Response(TourDetailsSerializer(get_tour_details(tour_id=tour_id, user=request.user)).data)


class SummaryView(APIView):
    @extend_schema(operation_id="getSummary", responses=SummarySerializer)
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        return Response(SummarySerializer(build_summary(tour_id=tour_id, user_id=request.user.id)).data)
