from rest_framework import serializers

from apps.common.fields import NameField
from apps.common.paging import OffsetQuerySerializer


class BoardQuerySerializer(OffsetQuerySerializer):
    search = NameField(allow_blank=True, default="", help_text="Part of a golfer's name.")


class FlightBoardQuerySerializer(BoardQuerySerializer):
    stop_id = serializers.UUIDField(required=False)
