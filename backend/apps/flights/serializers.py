from rest_framework import serializers

from apps.common.match_requests import RequestStatus


class FlightInputSerializer(serializers.Serializer):
    stop_id = serializers.UUIDField()


class FlightSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    stop_id = serializers.UUIDField()
    creator_id = serializers.UUIDField()


class FlightMemberSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    flight_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    status = serializers.ChoiceField(RequestStatus.choices)
