from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.accounts.models import User
from apps.common.views import parse_input
from apps.groups import selectors, services
from apps.groups.lookup_limits import limit_invite_lookups
from apps.groups.models import Group
from apps.groups.serializers import (
    GroupSerializer,
    InviteMemberInputSerializer,
    InviteQuerySerializer,
    InviteSerializer,
)


def build_group_response(request: Request, group: Group, status: int = 200) -> Response:
    details = selectors.build_group_details(group=group)
    return Response(GroupSerializer(details, context={"request": request}).data, status=status)


class GroupView(APIView):
    @extend_schema(operation_id="getGroup", responses=GroupSerializer)
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        return build_group_response(request, selectors.get_group(tour_id=tour_id, user=request.user))

    @extend_schema(operation_id="createGroup", request=None, responses={201: GroupSerializer})
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        group = services.create_group(tour_id=tour_id, user=request.user)
        return build_group_response(request, group, status=201)


class LeaveGroupView(APIView):
    @extend_schema(operation_id="leaveGroup", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        services.leave_group(tour_id=tour_id, user=request.user)
        return Response(status=204)


class GroupMemberListView(APIView):
    @extend_schema(
        operation_id="inviteGroupMember",
        request=InviteMemberInputSerializer,
        responses={201: GroupSerializer},
    )
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        body = parse_input(InviteMemberInputSerializer, request.data)
        group = services.invite_member(tour_id=tour_id, leader=request.user, **body)
        return build_group_response(request, group, status=201)


class GroupMemberView(APIView):
    @extend_schema(operation_id="removeGroupMember", responses={200: GroupSerializer})
    def delete(self, request: AuthenticatedRequest, tour_id: UUID, member_id: UUID) -> Response:
        group = services.remove_member(tour_id=tour_id, leader=request.user, member_id=member_id)
        return build_group_response(request, group)


class ResetInviteCodeView(APIView):
    @extend_schema(operation_id="resetInviteCode", request=None, responses=GroupSerializer)
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        return build_group_response(request, services.reset_invite_code(tour_id=tour_id, leader=request.user))


class InviteView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(operation_id="getInvite", parameters=[InviteQuerySerializer], responses=InviteSerializer)
    def get(self, request: Request, code: str) -> Response:
        query = parse_input(InviteQuerySerializer, request.query_params)
        user = cast(User | None, request.user)
        with limit_invite_lookups(request=request, user=user):
            invite = selectors.get_available_invite(code=code, user=user, **query)
        return Response(InviteSerializer(invite).data)


class JoinGroupView(APIView):
    @extend_schema(
        operation_id="joinGroup", parameters=[InviteQuerySerializer], request=None, responses=GroupSerializer
    )
    def post(self, request: AuthenticatedRequest, code: str) -> Response:
        query = parse_input(InviteQuerySerializer, request.query_params)
        with limit_invite_lookups(request=request, user=request.user):
            group = services.join_group(code=code, user=request.user, **query)
        return build_group_response(request, group)


class DeclineInvitationView(APIView):
    @extend_schema(operation_id="declineInvitation", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, invitation_id: UUID) -> Response:
        services.decline_invitation(invitation_id=invitation_id, user=request.user)
        return Response(status=204)
