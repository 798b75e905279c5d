from rest_framework import serializers

from apps.organiser.serializers.registrations import RegistrationCountsSerializer
from apps.tours.serializers import StopSerializer, TourHeadingSerializer


class ItemCountSerializer(serializers.Serializer):
    name = serializers.CharField()
    count = serializers.IntegerField()


class CourseOrderSerializer(serializers.Serializer):
    stop = StopSerializer()
    golfer_count = serializers.IntegerField()
    counts = ItemCountSerializer(many=True)


class DashboardSerializer(serializers.Serializer):
    """Each `...Count` is the length of the registration list under the filter of the same name."""

    counts = RegistrationCountsSerializer()
    places_left = serializers.IntegerField(allow_null=True)
    needs_seat_count = serializers.IntegerField()
    needs_room_mate_count = serializers.IntegerField()
    needs_flight_count = serializers.IntegerField()
    unpaid_count = serializers.IntegerField()
    refund_due_count = serializers.IntegerField()
    paid_amount = serializers.IntegerField()
    unpaid_amount = serializers.IntegerField()
    refund_due_amount = serializers.IntegerField()
    course_orders = CourseOrderSerializer(many=True)


class ListRowSerializer(serializers.Serializer):
    title = serializers.CharField()
    detail = serializers.CharField()


class ListSectionSerializer(serializers.Serializer):
    title = serializers.CharField()
    rows = ListRowSerializer(many=True)


class SupplierListSerializer(serializers.Serializer):
    title = serializers.CharField()
    subtitle = serializers.CharField()
    counts = ItemCountSerializer(many=True)
    sections = ListSectionSerializer(many=True)
    share_text = serializers.CharField()


class CourseListSerializer(SupplierListSerializer):
    city = serializers.CharField()


class SupplierListsSerializer(serializers.Serializer):
    tour = TourHeadingSerializer()
    golfer_count = serializers.IntegerField()
    courses = CourseListSerializer(many=True)
    rooming = SupplierListSerializer()
    transport = SupplierListSerializer()
