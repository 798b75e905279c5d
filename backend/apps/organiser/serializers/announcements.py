from rest_framework import serializers

from apps.announcements.serializers import AnnouncementSerializer
from apps.common.paging import NumberedPageSerializer
from apps.tours.serializers import TourHeadingSerializer


class AnnouncementPageSerializer(NumberedPageSerializer):
    tour = TourHeadingSerializer()
    recipient_count = serializers.IntegerField(help_text="The registered and waitlisted golfers.")
    results = AnnouncementSerializer(many=True, help_text="Newest first.")
