from uuid import UUID

from django.db import models
from django.db.models import F, Q

from apps.accounts.models import User
from apps.common.match_requests import ACTIVE_STATUSES, MatchRequest
from apps.registrations.models import RoomType
from apps.tours.models import Tour


class RoomShare(MatchRequest):
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="room_shares")
    requester = models.ForeignKey(User, models.PROTECT, related_name="sent_room_shares")
    partner = models.ForeignKey(User, models.PROTECT, related_name="received_room_shares")

    class Meta:
        constraints = [
            models.CheckConstraint(condition=~Q(requester=F("partner")), name="room_share_has_two_golfers"),
            models.UniqueConstraint(
                fields=["tour", "requester", "partner"],
                condition=Q(status__in=ACTIVE_STATUSES),
                name="one_active_room_share_per_pair",
            ),
        ]

    @property
    def sender_id(self) -> UUID:
        return self.requester_id

    @property
    def recipient_id(self) -> UUID:
        return self.partner_id


class RoomOccupant(models.Model):
    """One for each golfer of a share while it is accepted, so that a constraint allows one room each."""

    room_share = models.ForeignKey(RoomShare, models.CASCADE, related_name="occupants")
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="room_occupants")
    user = models.ForeignKey(User, models.PROTECT, related_name="room_occupancies")
    room_mate = models.ForeignKey(User, models.PROTECT, related_name="+")
    # Restored when the share is cancelled.
    previous_room_type = models.CharField(max_length=10, choices=RoomType)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["tour", "user"], name="one_room_per_tour")]
