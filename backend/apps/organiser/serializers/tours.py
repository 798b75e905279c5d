from datetime import datetime

from rest_framework import serializers

from apps.common.fields import AmountField, CityField, NameField, NoteField, PhoneField, validate_year
from apps.common.limits import MAX_CADDY_CATEGORY_COUNT, MAX_STOP_COUNT
from apps.common.paging import NumberedPageSerializer
from apps.invoices.calculation import calculate_starting_amount
from apps.registrations.selectors import count_places_left
from apps.tours.models import Tour
from apps.tours.serializers import TourHeadingSerializer, TourSerializer

MAX_CAPACITY = 10_000


class DeadlineField(serializers.DateTimeField):
    def enforce_timezone(self, value: datetime) -> datetime:
        # DRF leaves this error unhandled for a time without an offset in the year 1.
        try:
            return super().enforce_timezone(value)
        except OverflowError:
            self.fail("overflow")


class StopInputSerializer(serializers.Serializer):
    id = serializers.UUIDField(
        required=False, help_text="An existing stop, or a client-made id for a new one."
    )
    course_name = NameField()
    city = CityField()
    date = serializers.DateField(validators=[validate_year])
    fee9 = AmountField()
    fee18 = AmountField()
    cart_fee = AmountField(required=False)
    lunch_included = serializers.BooleanField(required=False)
    lunch_note = NoteField(required=False)
    hotel_name = NameField(required=False, allow_blank=True)


class CaddyCategoryInputSerializer(serializers.Serializer):
    id = serializers.UUIDField(required=False)
    name = NameField()
    fee_per_round = AmountField()


class OptionalTourFieldsSerializer(serializers.Serializer):
    description = NoteField(required=False)
    important_notes = NoteField(required=False)
    contact_phone = PhoneField(required=False, allow_blank=True)
    capacity = serializers.IntegerField(
        required=False,
        allow_null=True,
        min_value=1,
        max_value=MAX_CAPACITY,
        error_messages={
            "min_value": "A tour needs at least one place.",
            "max_value": "A tour can have at most {max_value:,} places.",
        },
    )
    single_room_fee = AmountField(required=False)
    shared_room_fee = AmountField(required=False)
    accommodation_note = NoteField(required=False)
    organiser_transport_fee = AmountField(required=False)
    transport_note = NoteField(required=False)
    payment_instructions = NoteField(required=False)
    stops = serializers.ListField(
        child=StopInputSerializer(),
        required=False,
        max_length=MAX_STOP_COUNT,
        error_messages={"max_length": "A tour can have at most {max_length} stops."},
        help_text="The whole list, in order. A stop that is left out is removed.",
    )
    caddy_categories = serializers.ListField(
        child=CaddyCategoryInputSerializer(),
        required=False,
        max_length=MAX_CADDY_CATEGORY_COUNT,
        error_messages={"max_length": "A tour can have at most {max_length} caddy categories."},
        help_text="The whole list, in order. A category that is left out is removed.",
    )


class TourInputSerializer(OptionalTourFieldsSerializer):
    id = serializers.UUIDField(required=False, help_text="Client-made, so that a retry creates one tour.")
    title = NameField()
    start_date = serializers.DateField(validators=[validate_year])
    end_date = serializers.DateField(validators=[validate_year])
    registration_closes_at = DeadlineField(validators=[validate_year])


class TourEditInputSerializer(OptionalTourFieldsSerializer):
    version = serializers.IntegerField(help_text="Required: the version of the tour that was edited.")
    title = NameField(required=False)
    start_date = serializers.DateField(required=False, validators=[validate_year])
    end_date = serializers.DateField(required=False, validators=[validate_year])
    registration_closes_at = DeadlineField(required=False, validators=[validate_year])


class TourCopyInputSerializer(serializers.Serializer):
    id = serializers.UUIDField(required=False, help_text="Client-made, so that a retry creates one copy.")
    start_date = serializers.DateField(validators=[validate_year])


class RegistrationCountFieldsSerializer(serializers.Serializer):
    submitted_count = serializers.IntegerField()
    waitlisted_count = serializers.IntegerField()
    draft_count = serializers.IntegerField()


class OrganiserTourSerializer(TourSerializer, RegistrationCountFieldsSerializer):
    version = serializers.IntegerField()
    places_left = serializers.SerializerMethodField()
    starting_amount = serializers.SerializerMethodField()

    def get_places_left(self, tour: Tour) -> int | None:
        return count_places_left(tour=tour)

    def get_starting_amount(self, tour: Tour) -> int:
        return calculate_starting_amount(tour=tour, stops=list(tour.stops.all()))


class OrganiserTourCardSerializer(TourHeadingSerializer, RegistrationCountFieldsSerializer):
    capacity = serializers.IntegerField(allow_null=True)
    cities = serializers.SerializerMethodField()

    def get_cities(self, tour: Tour) -> list[str]:
        return list(dict.fromkeys(stop.city for stop in tour.stops.all()))


class OrganiserTourPageSerializer(NumberedPageSerializer):
    results = OrganiserTourCardSerializer(many=True)


class TourEditImpactSerializer(serializers.Serializer):
    affected_golfer_count = serializers.IntegerField(help_text="Each of these golfers is notified.")
    changed_total_count = serializers.IntegerField()
    promoted_golfer_count = serializers.IntegerField(help_text="Golfers who move up from the waitlist.")
    schedule_changes = serializers.ListField(child=serializers.CharField())
