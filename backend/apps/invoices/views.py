from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AuthenticatedRequest
from apps.invoices.selectors import build_invoice
from apps.invoices.serializers import InvoiceSerializer
from apps.registrations.selectors import get_registration


class InvoiceView(APIView):
    @extend_schema(operation_id="getInvoice", responses=InvoiceSerializer)
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        registration = get_registration(tour_id=tour_id, user_id=request.user.id, include_cancelled=True)
        return Response(InvoiceSerializer(build_invoice(registration=registration)).data)
