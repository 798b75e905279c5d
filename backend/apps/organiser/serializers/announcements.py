from rest_framework import serializers

from apps.announcements.serializers import AnnouncementSerializer
from apps.organiser.pagination import PageSerializer
from apps.tours.serializers import TourHeadingSerializer


class AnnouncementPageSerializer(PageSerializer):
    tour = TourHeadingSerializer()
    recipient_count = serializers.IntegerField(help_text="The registered and waitlisted golfers.")
    results = AnnouncementSerializer(many=True, help_text="Newest first.")
