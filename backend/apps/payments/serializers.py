import datetime

from django.utils import timezone
from rest_framework import serializers

from apps.common.fields import AmountField, NameField
from apps.payments.models import PaymentKind, PaymentMethod


class PaymentInputSerializer(serializers.Serializer):
    id = serializers.UUIDField(help_text="Made by the client, so that a retry records one entry.")
    user_id = serializers.UUIDField()
    kind = serializers.ChoiceField(PaymentKind.choices)
    amount = AmountField(min_value=1)
    date = serializers.DateField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    reference = NameField(allow_blank=True, required=False)

    def validate_date(self, payment_date: datetime.date) -> datetime.date:
        if payment_date > timezone.localdate():
            raise serializers.ValidationError("The date cannot be in the future.")
        return payment_date


class InvoicePaymentSerializer(serializers.Serializer):
    """An entry as its payer sees it."""

    id = serializers.UUIDField()
    kind = serializers.ChoiceField(PaymentKind.choices)
    amount = serializers.IntegerField()
    date = serializers.DateField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    reference = serializers.CharField()
    voided_at = serializers.DateTimeField(allow_null=True)


class PaymentSerializer(InvoicePaymentSerializer):
    """An entry as the organisers see it."""

    user_id = serializers.UUIDField()
    golfer_name = serializers.CharField()
    golfer_phone = serializers.CharField()
    recorded_by_name = serializers.CharField(source="recorded_by.name")
    voided_by_name = serializers.CharField(source="voided_by.name", allow_null=True)
    created_at = serializers.DateTimeField()
