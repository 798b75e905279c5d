import re
import unicodedata
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from apps.accounts.models import Gender, Role
from apps.common.fields import HandicapField, NameField, PhoneField, TextField


class SignInCodeField(serializers.RegexField):
    """Six digits in any script, with the spaces, hyphens or direction marks of a pasted code ignored."""

    default_error_messages = {"invalid": "Enter the 6-digit code."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[0-9]{6}$", **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return "".join(
            str(unicodedata.decimal(character, character))
            for character in super().to_internal_value(data)
            if unicodedata.category(character) not in {"Cf", "Pd", "Zs"}
        )


class TypedHandicapField(HandicapField):
    """Also takes text as golfers write it: `12,4` is 12.4, and the plus handicap `+2` is -2.0."""

    def to_internal_value(self, data: Any) -> Decimal:
        if isinstance(data, str):
            data = re.sub(r"^\s*\+", "-", data).replace(",", ".")
        return super().to_internal_value(data)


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


class ProfileInputSerializer(serializers.Serializer):
    name = NameField()
    gender = serializers.ChoiceField(Gender.choices)
    is_club_member = serializers.BooleanField()
    club_name = NameField(allow_blank=True, help_text="Required of a club member, and cleared otherwise.")
    handicap = TypedHandicapField()
    email = serializers.EmailField(allow_blank=True, max_length=254)
    emergency_contact_name = NameField(allow_blank=True)
    emergency_contact_phone = PhoneField(allow_blank=True)
    push_token = TextField(allow_blank=True, max_length=512)


class RequestCodeInputSerializer(serializers.Serializer):
    phone = PhoneField()


class SentCodeSerializer(serializers.Serializer):
    phone = serializers.CharField(help_text="The number in E.164.")
    resend_after_seconds = serializers.IntegerField()


class VerifyCodeInputSerializer(serializers.Serializer):
    phone = PhoneField()
    code = SignInCodeField()
    request_id = TextField(
        max_length=64, required=False, help_text="A retry with the same value and code succeeds again."
    )


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    user = UserSerializer()
