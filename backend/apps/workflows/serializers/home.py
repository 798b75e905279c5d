from rest_framework import serializers

from apps.accounts.serializers import UserSerializer
from apps.groups.serializers import PendingInvitationSerializer
from apps.workflows.selectors.pending_requests import MatchType
from apps.workflows.serializers.boards import MatchOptionSerializer
from apps.workflows.serializers.tours import TourCardSerializer


class TourSuggestionsSerializer(serializers.Serializer):
    tour_id = serializers.UUIDField(source="tour.id")
    tour_title = serializers.CharField(source="tour.title")
    options = MatchOptionSerializer(many=True)


class RequestReferenceSerializer(serializers.Serializer):
    tour_id = serializers.UUIDField()
    match_type = serializers.ChoiceField(MatchType.choices)


class HomeSerializer(serializers.Serializer):
    user = UserSerializer()
    tours = TourCardSerializer(many=True, help_text="Upcoming and running tours, earliest first.")
    invitations = PendingInvitationSerializer(many=True)
    suggestions = TourSuggestionsSerializer(many=True)
    pending_requests = RequestReferenceSerializer(
        many=True, help_text="One per request that awaits an answer."
    )
    pending_request_count = serializers.IntegerField()
    unread_notification_count = serializers.IntegerField()
