from rest_framework import serializers

from apps.tours.serializers import TourHeadingSerializer, TourSerializer
from apps.workflows.serializers.registrations import RegistrationStateSerializer


class TourCardSerializer(TourHeadingSerializer):
    cities = serializers.ListField(child=serializers.CharField())
    places_left = serializers.IntegerField(allow_null=True)
    registration = RegistrationStateSerializer(allow_null=True)


class TourDetailsSerializer(TourSerializer):
    places_left = serializers.IntegerField(allow_null=True)
    starting_amount = serializers.IntegerField(help_text="The lowest total that a golfer can reach.")
    registration = RegistrationStateSerializer(allow_null=True)


class TourPageSerializer(serializers.Serializer):
    results = TourCardSerializer(many=True)
    next_offset = serializers.IntegerField(allow_null=True)


class MyToursSerializer(serializers.Serializer):
    drafts = TourCardSerializer(many=True)
    upcoming = TourCardSerializer(many=True)
    past = TourCardSerializer(many=True)
