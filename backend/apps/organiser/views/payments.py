from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from apps.accounts.authentication import AuthenticatedRequest
from apps.common.views import parse_input
from apps.organiser.selectors.payments import load_ledger
from apps.organiser.selectors.tours import get_any_tour
from apps.organiser.serializers.payments import LedgerQuerySerializer, LedgerSerializer
from apps.organiser.services.payments import record_payment, void_payment
from apps.organiser.views.base import OrganiserView
from apps.payments.serializers import PaymentInputSerializer, PaymentSerializer


class PaymentListView(OrganiserView):
    @extend_schema(
        operation_id="getOrganiserLedger", parameters=[LedgerQuerySerializer], responses=LedgerSerializer
    )
    def get(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        query = parse_input(LedgerQuerySerializer, request.query_params)
        ledger = load_ledger(
            tour=get_any_tour(tour_id=tour_id), user_id=query.get("user_id"), page_number=query["page"]
        )
        return Response(LedgerSerializer(ledger).data)

    @extend_schema(
        operation_id="recordPayment", request=PaymentInputSerializer, responses={201: PaymentSerializer}
    )
    def post(self, request: AuthenticatedRequest, tour_id: UUID) -> Response:
        entry = parse_input(PaymentInputSerializer, request.data)
        payment = record_payment(tour_id=tour_id, organiser=request.user, entry=entry)
        return Response(PaymentSerializer(payment).data, status=201)


class VoidPaymentView(OrganiserView):
    @extend_schema(operation_id="voidPayment", request=None, responses=PaymentSerializer)
    def post(self, request: AuthenticatedRequest, payment_id: UUID) -> Response:
        return Response(PaymentSerializer(void_payment(payment_id=payment_id, organiser=request.user)).data)
