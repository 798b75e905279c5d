from rest_framework import serializers

from apps.accounts.models import Gender, Role
from apps.common.fields import HandicapField


class UserSerializer(serializers.Serializer):
    """An account as its owner and the organisers see it."""

    id = serializers.UUIDField()
    phone = serializers.CharField()
    name = serializers.CharField()
    gender = serializers.ChoiceField(Gender.choices)
    is_club_member = serializers.BooleanField()
    club_name = serializers.CharField()
    handicap = HandicapField()
    email = serializers.CharField()
    emergency_contact_name = serializers.CharField()
    emergency_contact_phone = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    is_profile_complete = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class GolferSerializer(serializers.Serializer):
    """An account as other golfers see it."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    club_name = serializers.CharField()
    handicap = HandicapField()
