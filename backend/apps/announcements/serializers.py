from rest_framework import serializers

from apps.common.fields import NoteField


class AnnouncementInputSerializer(serializers.Serializer):
    id = serializers.UUIDField(help_text="Made by the client, so that a retry sends one message.")
    text = NoteField(allow_blank=False)


class SummaryAnnouncementSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    created_at = serializers.DateTimeField()


class AnnouncementSerializer(SummaryAnnouncementSerializer):
    author_name = serializers.CharField(source="author.name")
