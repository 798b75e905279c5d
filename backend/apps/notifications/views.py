from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.notifications import selectors, services
from apps.notifications.pagination import NotificationPagination
from apps.notifications.serializers import NotificationPageSerializer, NotificationQuerySerializer


class NotificationListView(APIView):
    @extend_schema(
        operation_id="listNotifications",
        parameters=[NotificationQuerySerializer],
        responses=NotificationPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        pagination = NotificationPagination()
        page = {
            "results": pagination.paginate_queryset(
                selectors.select_notifications(user=request.user), request
            ),
            "next_cursor": pagination.get_next_cursor(),
            "unread_count": selectors.count_unread_notifications(user=request.user),
        }
        return Response(NotificationPageSerializer(page).data)


class ReadNotificationView(APIView):
    @extend_schema(operation_id="markNotificationRead", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, notification_id: UUID) -> Response:
        services.mark_notification_read(user=request.user, notification_id=notification_id)
        return Response(status=204)


class ReadAllNotificationsView(APIView):
    @extend_schema(operation_id="markAllNotificationsRead", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        services.mark_all_notifications_read(user=request.user)
        return Response(status=204)
