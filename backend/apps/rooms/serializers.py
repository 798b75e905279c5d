from rest_framework import serializers

from apps.common.match_requests import RequestStatus


class RoomShareInputSerializer(serializers.Serializer):
    partner_id = serializers.UUIDField()


class RoomShareSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    requester_id = serializers.UUIDField()
    partner_id = serializers.UUIDField()
    status = serializers.ChoiceField(RequestStatus.choices)
