from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from apps.accounts.models import Role


class IsOrganiser(BasePermission):
    message = "Only organisers can do this."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return getattr(request.user, "role", None) == Role.ORGANISER


class OrganiserView(APIView):
    """The base of every route under `/organiser`."""

    permission_classes = [IsAuthenticated, IsOrganiser]
