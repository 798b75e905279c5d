from rest_framework import serializers

from apps.invoices.calculation import InvoiceLineKind
from apps.payments.serializers import InvoicePaymentSerializer


class InvoiceItemSerializer(serializers.Serializer):
    name = serializers.CharField()
    amount = serializers.IntegerField()


class InvoiceLineSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(InvoiceLineKind.choices)
    title = serializers.CharField()
    amount = serializers.IntegerField()
    note = serializers.CharField()
    stop_id = serializers.UUIDField(allow_null=True)
    items = InvoiceItemSerializer(many=True)


class InvoiceSerializer(serializers.Serializer):
    """An estimate in whole PKR at the tour's current fees."""

    tour_title = serializers.CharField()
    lines = InvoiceLineSerializer(many=True, help_text="Empty once the registration or tour is cancelled.")
    total_amount = serializers.IntegerField()
    organiser_amount = serializers.IntegerField(help_text="The part of the total that goes to the organiser.")
    carpool_amount = serializers.IntegerField()
    carpool_driver_name = serializers.CharField(
        allow_null=True, help_text="Who receives `carpoolAmount`. Null for the driver."
    )
    is_payable = serializers.BooleanField(help_text="False for a draft, a waitlisted or a cancelled golfer.")
    paid_amount = serializers.IntegerField()
    balance_amount = serializers.IntegerField(
        help_text="Due to the organiser. Negative when a refund is due."
    )
    payments = InvoicePaymentSerializer(many=True)
    payment_instructions = serializers.CharField()
