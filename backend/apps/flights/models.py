from uuid import UUID

from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.common.match_requests import ACTIVE_STATUSES, MatchRequest, RequestStatus
from apps.common.models import BaseModel
from apps.tours.models import Stop, Tour

FLIGHT_CAPACITY = 4


class Flight(BaseModel):
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="flights")
    stop = models.ForeignKey(Stop, models.CASCADE, related_name="flights")
    # Answers requests to join. The earliest member takes over when the creator leaves.
    creator = models.ForeignKey(User, models.PROTECT, related_name="created_flights")
    # Set when an organiser publishes the tee sheet of the stop.
    tee_time = models.TimeField(null=True)


class FlightMember(MatchRequest):
    """The creator is an accepted member too."""

    flight = models.ForeignKey(Flight, models.CASCADE, related_name="members")
    # These repeat `flight.tour` and `flight.stop` for look-ups and the unique constraint.
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="flight_members")
    stop = models.ForeignKey(Stop, models.CASCADE, related_name="flight_members")
    user = models.ForeignKey(User, models.PROTECT, related_name="flight_memberships")
    # True when the creator sent the request.
    is_offer = models.BooleanField(default=False)
    # True when an organiser placed the golfer, which reveals no phone number in either direction.
    is_drawn = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["stop", "user"],
                condition=Q(status=RequestStatus.ACCEPTED),
                name="one_flight_per_stop",
            ),
            models.UniqueConstraint(
                fields=["flight", "user"],
                condition=Q(status__in=ACTIVE_STATUSES),
                name="one_active_membership_per_flight",
            ),
        ]

    @property
    def sender_id(self) -> UUID:
        return self.flight.creator_id if self.is_offer else self.user_id

    @property
    def recipient_id(self) -> UUID:
        return self.user_id if self.is_offer else self.flight.creator_id
