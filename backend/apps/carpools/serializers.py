from rest_framework import serializers

from apps.carpools.models import MAX_SEAT_COUNT
from apps.common.fields import AmountField, CityField, NoteField
from apps.common.match_requests import RequestStatus


class CarQuoteQuerySerializer(serializers.Serializer):
    seats_total = serializers.IntegerField(
        min_value=1, max_value=MAX_SEAT_COUNT, help_text="Passenger seats, without the driver's."
    )
    total_cost = AmountField()


class CarInputSerializer(CarQuoteQuerySerializer):
    departure_city = CityField()
    note = NoteField(required=False)


class CarSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    driver_id = serializers.UUIDField()
    seats_total = serializers.IntegerField()
    total_cost = serializers.IntegerField()
    departure_city = serializers.CharField()
    note = serializers.CharField()


class CarSeatSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    car_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    status = serializers.ChoiceField(RequestStatus.choices)
