from rest_framework import serializers

from apps.announcements.serializers import SummaryAnnouncementSerializer
from apps.tours.serializers import TourSerializer
from apps.workflows.serializers.companions import (
    MyCarSerializer,
    MyFlightSerializer,
    MyGroupSerializer,
    MyRoomSerializer,
)
from apps.workflows.serializers.registrations import RegistrationSerializer


class SummarySerializer(serializers.Serializer):
    tour = TourSerializer()
    registration = RegistrationSerializer(help_text="The golfer's newest, which may be cancelled.")
    will_be_waitlisted = serializers.BooleanField(help_text="True for a draft of a tour that is full.")
    group = MyGroupSerializer(allow_null=True)
    car = MyCarSerializer(allow_null=True)
    room = MyRoomSerializer(allow_null=True)
    flights = MyFlightSerializer(many=True)
    announcements = SummaryAnnouncementSerializer(many=True, help_text="Newest first.")
