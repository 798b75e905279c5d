from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import AnonRateThrottle
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.accounts.serializers import (
    ProfileInputSerializer,
    RequestCodeInputSerializer,
    SentCodeSerializer,
    SessionSerializer,
    UserSerializer,
    VerifyCodeInputSerializer,
)
from apps.accounts.services import update_profile
from apps.accounts.sessions import sign_out
from apps.accounts.sign_in import RESEND_INTERVAL, request_code, verify_code
from apps.common.views import parse_input


class SignInCodeThrottle(AnonRateThrottle):
    """Limits the codes that one client address can request, whatever the numbers."""

    scope = "sign_in_code"

    def get_rate(self) -> str:
        return f"{settings.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR}/hour"


class RequestCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_classes = [SignInCodeThrottle]

    @extend_schema(
        operation_id="requestCode",
        description="Refusals: 429 `resend_too_soon`, `daily_code_limit`; 503 `code_not_sent`.",
        request=RequestCodeInputSerializer,
        responses=SentCodeSerializer,
    )
    def post(self, request: Request) -> Response:
        phone = parse_input(RequestCodeInputSerializer, request.data)["phone"]
        request_code(phone=phone)
        sent_code = {"phone": phone, "resend_after_seconds": RESEND_INTERVAL.seconds}
        return Response(SentCodeSerializer(sent_code).data)


class VerifyCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="verifyCode",
        description="Refusals: 400 `wrong_code`, `code_expired`; 429 `locked_out`.",
        request=VerifyCodeInputSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        user, token = verify_code(**parse_input(VerifyCodeInputSerializer, request.data))
        return Response(SessionSerializer({"token": token, "user": user}).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        sign_out(session=request.auth)
        return Response(status=204)


class MeView(APIView):
    @extend_schema(operation_id="getMe", responses=UserSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(operation_id="updateMe", request=ProfileInputSerializer, responses=UserSerializer)
    def patch(self, request: AuthenticatedRequest) -> Response:
        changes = parse_input(ProfileInputSerializer, request.data, partial=True)
        return Response(UserSerializer(update_profile(user=request.user, changes=changes)).data)
