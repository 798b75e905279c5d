from uuid import UUID

from django.urls import URLPattern, path
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.common.match_requests import RequestAction
from apps.workflows.services.request_answers import MatchHandler, answer_request


def build_answer_routes(
    *, prefix: str, handler: MatchHandler, serializer_class: type[Serializer]
) -> list[URLPattern]:
    """Return `<prefix>/<id>/accept`, `/decline` and `/cancel`, named `acceptCarSeat` and so on."""

    def build_route(action: RequestAction) -> URLPattern:
        class AnswerView(APIView):
            @extend_schema(
                operation_id=action + serializer_class.__name__.removesuffix("Serializer"),
                request=None,
                responses=serializer_class,
            )
            def post(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
                answered = answer_request(
                    handler=handler, request_id=request_id, action=action, actor=request.user
                )
                return Response(serializer_class(answered).data)

        return path(f"{prefix}/<uuid:request_id>/{action}", AnswerView.as_view())

    return [build_route(action) for action in RequestAction]
