from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import AuthenticatedRequest
from apps.announcements.serializers import AnnouncementInputSerializer, AnnouncementSerializer
from apps.announcements.services import select_recipients, send_announcement
from apps.common.paging import PageNumberQuerySerializer, load_page
from apps.common.views import parse_input
from apps.organiser.selectors.tours import get_any_tour
from apps.organiser.serializers.announcements import AnnouncementPageSerializer
from apps.organiser.views.base import OrganiserView


class AnnouncementListView(OrganiserView):
    @extend_schema(
        operation_id="listOrganiserAnnouncements",
        parameters=[PageNumberQuerySerializer],
        responses=AnnouncementPageSerializer,
    )
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        page_number = parse_input(PageNumberQuerySerializer, request.query_params)["page"]
        tour = get_any_tour(tour_id=tour_id)
        page = load_page(queryset=tour.announcements.select_related("author"), page_number=page_number)
        body = {
            "tour": tour,
            "recipient_count": select_recipients(tour=tour).count(),
            "results": page.results,
            "next_page": page.next_page,
        }
        return Response(AnnouncementPageSerializer(body).data)

    @extend_schema(
        operation_id="sendAnnouncement",
        request=AnnouncementInputSerializer,
        responses={201: AnnouncementSerializer},
    )
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        message = parse_input(AnnouncementInputSerializer, request.data)
        announcement = send_announcement(
            tour_id=tour_id, announcement_id=message["id"], author=request.user, text=message["text"]
        )
        return Response(AnnouncementSerializer(announcement).data, status=201)
