from rest_framework import serializers

from apps.tours.models import TourStatus


class StopSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    order = serializers.IntegerField()
    course_name = serializers.CharField()
    city = serializers.CharField()
    date = serializers.DateField()
    fee9 = serializers.IntegerField()
    fee18 = serializers.IntegerField()
    cart_fee = serializers.IntegerField()
    lunch_included = serializers.BooleanField()
    lunch_note = serializers.CharField()
    hotel_name = serializers.CharField()


class CaddyCategorySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    caddy_name = serializers.CharField()
    fee_per_round = serializers.IntegerField()


class TourHeadingSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    registration_closes_at = serializers.DateTimeField()
    status = serializers.ChoiceField(TourStatus.choices)


class TourSerializer(TourHeadingSerializer):
    description = serializers.CharField()
    important_notes = serializers.CharField()
    contact_phone = serializers.CharField()
    capacity = serializers.IntegerField(allow_null=True)
    single_room_fee = serializers.IntegerField()
    shared_room_fee = serializers.IntegerField()
    accommodation_note = serializers.CharField()
    organiser_transport_fee = serializers.IntegerField()
    transport_note = serializers.CharField()
    payment_instructions = serializers.CharField()
    stops = StopSerializer(many=True)
    caddy_categories = CaddyCategorySerializer(many=True)
