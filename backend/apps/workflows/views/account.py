from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import AuthenticatedRequest
from apps.accounts.views import MeView
from apps.workflows.services.account_deletion import delete_account


class AccountView(MeView):
    """Adds deletion, which reaches into every app, to the profile route."""

    @extend_schema(operation_id="deleteMe", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        delete_account(user=request.user)
        return Response(status=204)
