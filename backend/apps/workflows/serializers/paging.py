from rest_framework import serializers

from apps.common.fields import NameField


class PageQuerySerializer(serializers.Serializer):
    offset = serializers.IntegerField(min_value=0, max_value=100_000, default=0)
    limit = serializers.IntegerField(min_value=1, max_value=200, default=20)


class BoardQuerySerializer(PageQuerySerializer):
    search = NameField(allow_blank=True, default="", help_text="Part of a golfer's name.")


class FlightBoardQuerySerializer(BoardQuerySerializer):
    stop_id = serializers.UUIDField(required=False)
