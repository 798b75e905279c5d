from rest_framework import serializers

from apps.accounts.serializers import GolferSerializer
from apps.registrations.models import RoomType, TransportMode
from apps.tours.serializers import TourHeadingSerializer


class CarAssignmentSerializer(serializers.Serializer):
    user_id = serializers.UUIDField()
    car_id = serializers.UUIDField(allow_null=True, help_text="Null takes the golfer out of their seat.")


class RoomAssignmentSerializer(serializers.Serializer):
    user_id = serializers.UUIDField()
    partner_id = serializers.UUIDField(allow_null=True, help_text="Null ends the golfer's share.")


class GroupFlightResultSerializer(serializers.Serializer):
    kept_golfers = GolferSerializer(
        many=True,
        help_text="Members who stay in a flight with someone outside the group at one stop or more.",
    )


class AssignableCarSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="car.id")
    driver = GolferSerializer(source="car.driver")
    departure_city = serializers.CharField(source="car.departure_city")
    total_cost = serializers.IntegerField(source="car.total_cost")
    free_seat_count = serializers.IntegerField()
    share_amount = serializers.IntegerField()
    next_share_amount = serializers.IntegerField(help_text="Each share with one more passenger.")
    share_amount_after_removal = serializers.IntegerField(help_text="Each share with one passenger fewer.")
    passengers = GolferSerializer(many=True)


class MemberTravelSerializer(serializers.Serializer):
    golfer = GolferSerializer()
    is_me = serializers.BooleanField()
    is_registered = serializers.BooleanField(help_text="Only a member with a place can be assigned.")
    transport_mode = serializers.ChoiceField(
        TransportMode.choices, source="registration.transport_mode", allow_null=True
    )
    room_type = serializers.ChoiceField(RoomType.choices, source="registration.room_type", allow_null=True)
    car_id = serializers.UUIDField(source="carpool.car.id", allow_null=True)
    has_outside_car = serializers.BooleanField()
    room_mate = GolferSerializer(source="room.room_mate", allow_null=True)
    has_outside_room = serializers.BooleanField()
    assignable_room_mate_ids = serializers.ListField(
        child=serializers.UUIDField(), help_text="Any other pair of members has to ask and accept."
    )


class GroupTravelSerializer(serializers.Serializer):
    tour = TourHeadingSerializer()
    single_room_fee = serializers.IntegerField(source="tour.single_room_fee")
    shared_room_fee = serializers.IntegerField(source="tour.shared_room_fee")
    is_leader = serializers.BooleanField()
    plays_together = serializers.BooleanField(
        help_text="The registered members share a flight at every stop."
    )
    members = MemberTravelSerializer(many=True)
    cars = AssignableCarSerializer(many=True, help_text="The cars that members drive.")
