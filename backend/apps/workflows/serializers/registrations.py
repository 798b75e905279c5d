from rest_framework import serializers

from apps.invoices.serializers import InvoiceSerializer
from apps.registrations.models import RegistrationStatus, RoomType, TransportMode
from apps.registrations.serializers import StopChoiceSerializer


class RegistrationSerializer(serializers.Serializer):
    """A registration with its running estimate."""

    id = serializers.UUIDField(source="registration.id")
    tour_id = serializers.UUIDField(source="registration.tour_id")
    user_id = serializers.UUIDField(source="registration.user_id")
    group_id = serializers.UUIDField(allow_null=True)
    status = serializers.ChoiceField(RegistrationStatus.choices, source="registration.status")
    waitlist_position = serializers.IntegerField(allow_null=True)
    current_step = serializers.IntegerField(source="registration.current_step")
    departure_city = serializers.CharField(source="registration.departure_city")
    transport_mode = serializers.ChoiceField(
        TransportMode.choices, source="registration.transport_mode", allow_null=True
    )
    room_type = serializers.ChoiceField(RoomType.choices, source="registration.room_type", allow_null=True)
    stop_choices = StopChoiceSerializer(many=True)
    notes_accepted_at = serializers.DateTimeField(source="registration.notes_accepted_at", allow_null=True)
    updated_at = serializers.DateTimeField(source="registration.updated_at")
    invoice = InvoiceSerializer()


class RegistrationStateSerializer(serializers.Serializer):
    status = serializers.ChoiceField(RegistrationStatus.choices)
    current_step = serializers.IntegerField()
    notes_accepted_at = serializers.DateTimeField(
        allow_null=True, help_text="Null until a golfer whom an organiser registered has read the notes."
    )
