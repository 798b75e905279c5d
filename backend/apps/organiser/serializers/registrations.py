from rest_framework import serializers

from apps.accounts.serializers import GolferSerializer, UserSerializer
from apps.common.fields import NameField
from apps.common.paging import NumberedPageSerializer, PageNumberQuerySerializer
from apps.invoices.serializers import InvoiceSerializer
from apps.organiser.selectors.registration_filters import RegistrationFilter
from apps.registrations.models import RegistrationStatus, RoomType, TransportMode
from apps.registrations.serializers import StopChoiceSerializer
from apps.tours.serializers import TourHeadingSerializer


class RegistrationQuerySerializer(PageNumberQuerySerializer):
    filter = serializers.ChoiceField(
        RegistrationFilter.choices, required=False, help_text="The default is all that are not cancelled."
    )
    search = NameField(required=False, allow_blank=True, help_text="Words of a name, or part of a phone.")


class RegistrationFieldsSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="registration.id")
    status = serializers.ChoiceField(RegistrationStatus.choices, source="registration.status")
    current_step = serializers.IntegerField(source="registration.current_step")
    departure_city = serializers.CharField(source="registration.departure_city")
    transport_mode = serializers.ChoiceField(
        TransportMode.choices, source="registration.transport_mode", allow_null=True
    )
    room_type = serializers.ChoiceField(RoomType.choices, source="registration.room_type", allow_null=True)
    waitlist_position = serializers.IntegerField(allow_null=True)


class RegistrationRowSerializer(RegistrationFieldsSerializer):
    user = GolferSerializer(source="registration.user")
    phone = serializers.CharField(source="registration.user.phone")
    total_amount = serializers.IntegerField(source="invoice.total_amount")
    balance_amount = serializers.IntegerField(source="invoice.balance_amount")


class RegistrationCountsSerializer(serializers.Serializer):
    submitted = serializers.IntegerField()
    draft = serializers.IntegerField()
    waitlisted = serializers.IntegerField()
    cancelled = serializers.IntegerField()


class RegistrationPageSerializer(NumberedPageSerializer):
    tour = TourHeadingSerializer()
    counts = RegistrationCountsSerializer()
    results = RegistrationRowSerializer(many=True)


class RosterGroupSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="group.id")
    leader = GolferSerializer()
    members = GolferSerializer(many=True)


class RosterCarSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="car.id")
    driver = GolferSerializer(source="car.driver")
    passengers = GolferSerializer(many=True)


class RosterFlightSerializer(serializers.Serializer):
    stop_id = serializers.UUIDField()
    tee_time = serializers.TimeField(allow_null=True)
    members = GolferSerializer(many=True)


class RosterChoiceSerializer(StopChoiceSerializer):
    course_name = serializers.CharField(source="stop.course_name")
    date = serializers.DateField(source="stop.date")
    caddy_name = serializers.CharField(source="caddy_category.caddy_name", allow_null=True)


class OrganiserRegistrationSerializer(RegistrationFieldsSerializer):
    tour = TourHeadingSerializer(source="registration.tour")
    user = UserSerializer()
    submitted_at = serializers.DateTimeField(source="registration.submitted_at", allow_null=True)
    notes_accepted_at = serializers.DateTimeField(source="registration.notes_accepted_at", allow_null=True)
    stop_choices = RosterChoiceSerializer(source="choices", many=True)
    invoice = InvoiceSerializer()
    group = RosterGroupSerializer(allow_null=True)
    car = RosterCarSerializer(source="carpool", allow_null=True)
    room_mate = GolferSerializer(source="room.room_mate", allow_null=True)
    flights = RosterFlightSerializer(many=True)
