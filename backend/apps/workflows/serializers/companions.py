from rest_framework import serializers

from apps.accounts.serializers import GolferSerializer
from apps.carpools.serializers import CarSerializer


class BillEffectSerializer(serializers.Serializer):
    """The viewer's transport or room line before and after an action."""

    current_amount = serializers.IntegerField()
    new_amount = serializers.IntegerField()


class CompanionSerializer(serializers.Serializer):
    golfer = GolferSerializer()
    phone = serializers.CharField(allow_null=True, help_text="Null where the viewer may not see it.")
    is_me = serializers.BooleanField()


class CarOccupantSerializer(CompanionSerializer):
    seat_id = serializers.UUIDField()
    is_driver = serializers.BooleanField()


class FlightmateSerializer(CompanionSerializer):
    member_id = serializers.UUIDField()
    holes = serializers.IntegerField()
    is_creator = serializers.BooleanField()
    is_removable = serializers.BooleanField(help_text="Whether the viewer may cancel `memberId`.")


class MyCarSerializer(serializers.Serializer):
    car = CarSerializer()
    seat_id = serializers.UUIDField(
        help_text="Cancelling it leaves the car, or for the driver cancels the car."
    )
    is_driver = serializers.BooleanField()
    share_amount = serializers.IntegerField()
    free_seat_count = serializers.IntegerField()
    occupants = CarOccupantSerializer(many=True, help_text="The driver first.")
    cancellation_effect = BillEffectSerializer()
    removal_effect = BillEffectSerializer(
        allow_null=True, help_text="For a driver who cancels a passenger's seat."
    )


class MyRoomSerializer(serializers.Serializer):
    room_share_id = serializers.UUIDField()
    room_mate = CompanionSerializer()
    cancellation_effect = BillEffectSerializer()


class MyFlightSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="flight.id")
    stop_id = serializers.UUIDField(source="flight.stop_id")
    tee_time = serializers.TimeField(source="flight.tee_time", allow_null=True)
    member_id = serializers.UUIDField(help_text="Cancelling it leaves the flight.")
    is_creator = serializers.BooleanField()
    open_spot_count = serializers.IntegerField()
    members = FlightmateSerializer(many=True)


class MyGroupSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    leader = GolferSerializer()
    is_leader = serializers.BooleanField()
    members = CompanionSerializer(many=True, help_text="The joined members.")
