from rest_framework import serializers

from apps.accounts.models import Gender
from apps.accounts.serializers import GolferSerializer
from apps.common.fields import NameField, PhoneField
from apps.tours.serializers import TourSerializer
from apps.workflows.serializers.registrations import RegistrationSerializer


class GolferInputSerializer(serializers.Serializer):
    phone = PhoneField()
    name = NameField()
    gender = serializers.ChoiceField(Gender.choices)


class GolferRegistrationSerializer(serializers.Serializer):
    """Everything that the wizard needs when an organiser fills it in."""

    golfer = GolferSerializer(source="registration.user")
    tour = TourSerializer(source="registration.tour")
    registration = RegistrationSerializer(source="*")
