from datetime import time

from django.db import models
from django.db.models import Q

from apps.common.models import BaseModel
from apps.flights.models import Flight
from apps.tours.models import Stop, Tour

DEFAULT_FIRST_TEE_TIME = time(7)
DEFAULT_INTERVAL_MINUTES = 10
MIN_INTERVAL_MINUTES = 5
MAX_INTERVAL_MINUTES = 30


class TeeSchedule(models.Model):
    """A stop without one has the default values."""

    stop = models.OneToOneField(Stop, models.CASCADE, primary_key=True, related_name="tee_schedule")
    first_tee_time = models.TimeField(default=DEFAULT_FIRST_TEE_TIME)
    interval_minutes = models.PositiveSmallIntegerField(default=DEFAULT_INTERVAL_MINUTES)
    is_published = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(interval_minutes__range=(MIN_INTERVAL_MINUTES, MAX_INTERVAL_MINUTES)),
                name="tee_interval_in_range",
            ),
        ]


class TeeSlot(models.Model):
    """A flight's position in the order of play. Index 0 starts at the first tee time."""

    flight = models.OneToOneField(Flight, models.CASCADE, primary_key=True, related_name="tee_slot")
    # Repeats `flight.stop` for the unique constraint.
    stop = models.ForeignKey(Stop, models.CASCADE, related_name="tee_slots")
    index = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["stop", "index"], name="one_flight_per_tee_slot")]


class AppliedDraw(BaseModel):
    """Distinguishes a repeated request to apply a preview from a request with a stale preview."""

    tour = models.ForeignKey(Tour, models.CASCADE, related_name="applied_draws")
    seed = models.PositiveIntegerField()
    fingerprint = models.CharField(max_length=64)
