from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.common.views import parse_input
from apps.rooms.serializers import RoomShareInputSerializer, RoomShareSerializer
from apps.workflows.selectors.ranking import ListPage
from apps.workflows.selectors.room_board import build_room_board
from apps.workflows.serializers.boards import RoomBoardSerializer
from apps.workflows.serializers.paging import BoardQuerySerializer
from apps.workflows.services.request_sending import send_room_request


class RoomShareListView(APIView):
    @extend_schema(
        operation_id="getRoomBoard", parameters=[BoardQuerySerializer], responses=RoomBoardSerializer
    )
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        page = ListPage(**parse_input(BoardQuerySerializer, request.query_params))
        return Response(
            RoomBoardSerializer(build_room_board(tour_id=tour_id, user_id=request.user.id, page=page)).data
        )

    @extend_schema(
        operation_id="createRoomShare", request=RoomShareInputSerializer, responses={201: RoomShareSerializer}
    )
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        partner_id = parse_input(RoomShareInputSerializer, request.data)["partner_id"]
        share = send_room_request(tour_id=tour_id, actor=request.user, partner_id=partner_id)
        return Response(RoomShareSerializer(share).data, status=201)
