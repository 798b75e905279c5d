from rest_framework import serializers

from apps.common.paging import NumberedPageSerializer, PageNumberQuerySerializer
from apps.payments.serializers import PaymentSerializer
from apps.tours.serializers import TourHeadingSerializer


class LedgerQuerySerializer(PageNumberQuerySerializer):
    user_id = serializers.UUIDField(required=False)


class GolferAccountSerializer(serializers.Serializer):
    name = serializers.CharField()
    paid_amount = serializers.IntegerField(source="invoice.paid_amount")
    balance_amount = serializers.IntegerField(source="invoice.balance_amount")


class LedgerSerializer(NumberedPageSerializer):
    tour = TourHeadingSerializer()
    account = GolferAccountSerializer(allow_null=True, help_text="Null without `userId`.")
    results = PaymentSerializer(many=True)
