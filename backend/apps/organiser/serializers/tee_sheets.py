from typing import Any

from rest_framework import serializers

from apps.common.fields import HandicapField
from apps.common.limits import MAX_STOP_COUNT
from apps.registrations.models import Holes
from apps.tee_sheets.models import MAX_INTERVAL_MINUTES, MIN_INTERVAL_MINUTES
from apps.tours.models import TourStatus

MAX_SEED = 2**31 - 1
INTERVAL_MESSAGE = f"The interval runs from {MIN_INTERVAL_MINUTES} to {MAX_INTERVAL_MINUTES} minutes."


class DrawPreviewInputSerializer(serializers.Serializer):
    seed = serializers.IntegerField(min_value=0, max_value=MAX_SEED)


class DrawInputSerializer(DrawPreviewInputSerializer):
    fingerprint = serializers.CharField(max_length=64)


class GolferMoveSerializer(serializers.Serializer):
    user_id = serializers.UUIDField()
    from_flight_id = serializers.UUIDField(allow_null=True, help_text="Null for a golfer without a flight.")
    to_flight_id = serializers.UUIDField(
        allow_null=True, help_text="Null leaves the golfer without a flight."
    )
    is_new_flight = serializers.BooleanField(
        default=False, help_text="Opens a flight with the id `toFlightId`."
    )


class GolferMovesInputSerializer(serializers.Serializer):
    moves = serializers.ListField(child=GolferMoveSerializer(), min_length=1, max_length=2)

    def validate_moves(self, moves: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({move["user_id"] for move in moves}) < len(moves):
            raise serializers.ValidationError("Choose two different golfers to swap.")
        return moves


class TeeSlotInputSerializer(serializers.Serializer):
    flight_id = serializers.UUIDField()
    slot_index = serializers.IntegerField(min_value=0)


class TeeTimesInputSerializer(serializers.Serializer):
    first_tee_time = serializers.TimeField(error_messages={"invalid": "Enter a time such as 07:30."})
    interval_minutes = serializers.IntegerField(
        min_value=MIN_INTERVAL_MINUTES,
        max_value=MAX_INTERVAL_MINUTES,
        error_messages={"min_value": INTERVAL_MESSAGE, "max_value": INTERVAL_MESSAGE},
    )


class TeeSheetPublicationInputSerializer(serializers.Serializer):
    stop_ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, max_length=MAX_STOP_COUNT)


class TeeSheetPlayerSerializer(serializers.Serializer):
    user_id = serializers.UUIDField()
    name = serializers.CharField()
    handicap = HandicapField()
    holes = serializers.ChoiceField(Holes.choices)
    is_in_group = serializers.BooleanField()
    is_drawn = serializers.BooleanField(help_text="False for a golfer who chose this flight, or has none.")
    repeated_flightmate_names = serializers.ListField(child=serializers.CharField())


class TeeSheetFlightSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    slot_index = serializers.IntegerField()
    tee_time = serializers.TimeField(allow_null=True, help_text="Null when it would fall after midnight.")
    is_published = serializers.BooleanField(help_text="Whether the flight's golfers see `teeTime`.")
    holes = serializers.ChoiceField(Holes.choices, allow_null=True, help_text="Null when the players differ.")
    open_spot_count = serializers.IntegerField()
    players = TeeSheetPlayerSerializer(many=True)


class TeeSheetSerializer(serializers.Serializer):
    stop_id = serializers.UUIDField()
    course_name = serializers.CharField()
    city = serializers.CharField()
    date = serializers.DateField()
    first_tee_time = serializers.TimeField()
    interval_minutes = serializers.IntegerField()
    is_published = serializers.BooleanField()
    flights = TeeSheetFlightSerializer(many=True)
    unplaced_players = TeeSheetPlayerSerializer(many=True)


class TourTeeSheetsSerializer(serializers.Serializer):
    tour_title = serializers.CharField()
    tour_status = serializers.ChoiceField(TourStatus.choices)
    unplaced_golfer_count = serializers.IntegerField(help_text="Golfers who lack a flight at a stop to come.")
    repeated_pair_count = serializers.IntegerField()
    sheets = TeeSheetSerializer(many=True)


class DrawChangeSerializer(serializers.Serializer):
    stop_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    is_moved = serializers.BooleanField(help_text="False when the golfer had no flight.")


class DrawPreviewSerializer(serializers.Serializer):
    seed = serializers.IntegerField()
    fingerprint = serializers.CharField()
    placed_golfer_count = serializers.IntegerField()
    moved_golfer_count = serializers.IntegerField()
    changes = DrawChangeSerializer(many=True)
    result = TourTeeSheetsSerializer()
