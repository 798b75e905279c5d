"""Routes with which the end-to-end tests arrange their data."""

import secrets
from datetime import timedelta
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.models import Gender, Role, User
from apps.accounts.serializers import UserSerializer
from apps.accounts.sessions import create_session_token
from apps.common.fields import HandicapField, NameField, PhoneField
from apps.common.views import parse_input
from apps.tours.models import Tour
from dev.seed.golfers import register_golfers


class IsLoopbackClient(BasePermission):
    """The development server listens on the whole network, but these routes skip sign-in."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        return request.META["REMOTE_ADDR"] in {"127.0.0.1", "::1"}


class TestSessionInputSerializer(serializers.Serializer):
    phone = PhoneField(default=lambda: f"+92300{secrets.randbelow(10**7):07}")
    name = NameField(default="Test Golfer", allow_blank=True)
    gender = serializers.ChoiceField(Gender.choices, default=Gender.MALE)
    role = serializers.ChoiceField(Role.choices, default=Role.GOLFER)
    handicap = HandicapField(default=None)
    club_name = NameField(default="", allow_blank=True)


class LoopbackView(APIView):
    authentication_classes = []
    permission_classes = [IsLoopbackClient]
    schema = None


class TestSessionView(LoopbackView):
    def post(self, request: Request) -> Response:
        profile = parse_input(TestSessionInputSerializer, request.data)
        profile["is_club_member"] = bool(profile["club_name"])
        profile["profile_completed_at"] = timezone.now() if profile["name"] else None
        user, _ = User.objects.get_or_create(phone=profile.pop("phone"), defaults=profile)
        return Response({"token": create_session_token(user=user), "user": UserSerializer(user).data})


class ExpireDeadlineView(LoopbackView):
    def post(self, request: Request, tour_id: UUID) -> Response:
        Tour.objects.filter(id=tour_id).update(registration_closes_at=timezone.now() - timedelta(minutes=1))
        return Response(status=204)


class SampleGolfersInputSerializer(serializers.Serializer):
    golfer_count = serializers.IntegerField(min_value=1, max_value=1_000)


class SampleGolfersView(LoopbackView):
    def post(self, request: Request, tour_id: UUID) -> Response:
        golfer_count = parse_input(SampleGolfersInputSerializer, request.data)["golfer_count"]
        registrations = register_golfers(tour=Tour.objects.get(id=tour_id), golfer_count=golfer_count)
        return Response(UserSerializer([registration.user for registration in registrations], many=True).data)
