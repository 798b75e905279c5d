from rest_framework import serializers

from apps.notifications.models import NotificationScreen, NotificationType


class NotificationQuerySerializer(serializers.Serializer):
    cursor = serializers.CharField(required=False, help_text="The `nextCursor` of the previous page.")


class NotificationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(NotificationType.choices)
    screen = serializers.ChoiceField(NotificationScreen.choices)
    tour_id = serializers.UUIDField()
    ref_id = serializers.CharField()
    text = serializers.CharField()
    read = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class NotificationPageSerializer(serializers.Serializer):
    results = NotificationSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
    unread_count = serializers.IntegerField()
