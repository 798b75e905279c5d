from rest_framework import serializers

from apps.accounts.serializers import GolferSerializer
from apps.tours.serializers import TourHeadingSerializer
from apps.workflows.selectors.pending_requests import MatchType
from apps.workflows.selectors.ranking import OptionKind
from apps.workflows.serializers.companions import (
    BillEffectSerializer,
    MyCarSerializer,
    MyFlightSerializer,
    MyRoomSerializer,
)


class OfferInputSerializer(serializers.Serializer):
    user_id = serializers.UUIDField(
        required=False, help_text="The golfer to invite. Without it, the caller asks."
    )


class StopHeadingSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    course_name = serializers.CharField()
    date = serializers.DateField()


class PlayerSerializer(serializers.Serializer):
    golfer = GolferSerializer()
    holes = serializers.IntegerField()


class MatchOptionSerializer(serializers.Serializer):
    """A car or flight that the viewer can ask to join, or a golfer whom they can invite or ask."""

    id = serializers.UUIDField()
    kind = serializers.ChoiceField(OptionKind.choices)
    golfer = GolferSerializer(help_text="The driver, the flight's creator, or the golfer on offer.")
    reason = serializers.CharField()
    car_id = serializers.UUIDField(allow_null=True)
    flight_id = serializers.UUIDField(allow_null=True)
    stop = StopHeadingSerializer(allow_null=True)
    open_spot_count = serializers.IntegerField(allow_null=True)
    note = serializers.CharField()
    players = PlayerSerializer(many=True)
    bill_effect = BillEffectSerializer(allow_null=True, help_text="Null for flights, which cost nothing.")


class PendingRequestSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="request.id")
    match_type = serializers.ChoiceField(MatchType.choices)
    golfer = GolferSerializer(help_text="The other party.")
    description = serializers.CharField()
    stop = StopHeadingSerializer(allow_null=True)
    note = serializers.CharField()
    players = PlayerSerializer(many=True)
    bill_effect = BillEffectSerializer(allow_null=True, help_text="The effect of acceptance.")


class BoardSerializer(serializers.Serializer):
    tour = TourHeadingSerializer(source="registration.tour")
    incoming = PendingRequestSerializer(many=True)
    outgoing = PendingRequestSerializer(many=True)
    results = MatchOptionSerializer(many=True, help_text="Best first. Empty once registration is closed.")
    next_offset = serializers.IntegerField(allow_null=True)


class CarpoolBoardSerializer(BoardSerializer):
    departure_city = serializers.CharField(source="registration.departure_city")
    my_car = MyCarSerializer(allow_null=True)


class CarQuoteSerializer(serializers.Serializer):
    bill_effect = BillEffectSerializer()
    full_car_share_amount = serializers.IntegerField()


class StopFlightSerializer(serializers.Serializer):
    stop = StopHeadingSerializer()
    holes = serializers.IntegerField()
    my_flight = MyFlightSerializer(allow_null=True)


class FlightBoardSerializer(BoardSerializer):
    stops = StopFlightSerializer(many=True)
    stop_id = serializers.UUIDField(help_text="The stop of `results`. The other fields cover every stop.")


class RoomBoardSerializer(BoardSerializer):
    my_room = MyRoomSerializer(allow_null=True)


class OptionPageSerializer(serializers.Serializer):
    results = MatchOptionSerializer(many=True)
    next_offset = serializers.IntegerField(allow_null=True)
