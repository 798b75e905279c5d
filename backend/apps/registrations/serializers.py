from rest_framework import serializers

from apps.common.fields import CityField, NoteField
from apps.common.limits import MAX_INSTRUCTIONS_LENGTH, MAX_STOP_COUNT
from apps.registrations.models import LAST_STEP, Equipment, Holes, RoomType, TransportMode

# JavaScript's `Number.MAX_SAFE_INTEGER`.
MAX_SEQUENCE_NUMBER = 2**53 - 1


class StopChoiceSerializer(serializers.Serializer):
    stop_id = serializers.UUIDField()
    holes = serializers.ChoiceField(Holes.choices)
    caddy_category_id = serializers.UUIDField(allow_null=True)
    equipment = serializers.ChoiceField(Equipment.choices)
    instructions = serializers.CharField()


class StopChoiceChangeSerializer(serializers.Serializer):
    stop_id = serializers.UUIDField()
    holes = serializers.ChoiceField(Holes.choices, required=False)
    caddy_category_id = serializers.UUIDField(allow_null=True, required=False)
    equipment = serializers.ChoiceField(Equipment.choices, required=False)
    instructions = NoteField(max_length=MAX_INSTRUCTIONS_LENGTH, required=False)


class RegistrationChangeSerializer(serializers.Serializer):
    """Only the fields that are present change, also within a stop choice."""

    current_step = serializers.IntegerField(min_value=1, max_value=LAST_STEP, required=False)
    departure_city = CityField(allow_blank=True, required=False)
    transport_mode = serializers.ChoiceField(TransportMode.choices, required=False)
    room_type = serializers.ChoiceField(RoomType.choices, required=False)
    stop_choices = serializers.ListField(
        child=StopChoiceChangeSerializer(), max_length=MAX_STOP_COUNT, required=False
    )
    confirmed_cancellation_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=10,
        required=False,
        help_text="The `conflicts` of a 409 `arrangement_conflict` that the golfer agreed to cancel.",
    )


class EditSequenceQuerySerializer(serializers.Serializer):
    sequence_number = serializers.IntegerField(
        min_value=0,
        max_value=MAX_SEQUENCE_NUMBER,
        required=False,
        help_text="Increases with each request of a session. A request below a saved one is refused.",
    )


class NotesAcceptanceSerializer(serializers.Serializer):
    notes_accepted = serializers.BooleanField()

    def validate_notes_accepted(self, notes_accepted: bool) -> bool:
        if not notes_accepted:
            raise serializers.ValidationError("Read and accept the important notes first.")
        return notes_accepted
