from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from apps.common.limits import MAX_NAME_LENGTH
from apps.common.models import BaseModel


class TourState(models.TextChoices):
    """What an organiser last decided. `Tour.status` adds what follows from the clock."""

    DRAFT = "draft"
    PUBLISHED = "published"
    CLOSED_EARLY = "closedEarly"
    CANCELLED = "cancelled"


class TourStatus(models.TextChoices):
    DRAFT = "draft"
    OPEN = "open"
    CLOSED = "closed"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class Tour(BaseModel):
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    description = models.TextField(blank=True)
    important_notes = models.TextField(blank=True)
    contact_phone = models.CharField(max_length=16, blank=True)
    start_date = models.DateField()
    end_date = models.DateField(db_index=True)
    registration_closes_at = models.DateTimeField()
    state = models.CharField(max_length=12, choices=TourState, default=TourState.DRAFT)
    capacity = models.PositiveIntegerField(null=True)
    single_room_fee = models.PositiveIntegerField(default=0)
    shared_room_fee = models.PositiveIntegerField(default=0)
    accommodation_note = models.TextField(blank=True)
    organiser_transport_fee = models.PositiveIntegerField(default=0)
    transport_note = models.TextField(blank=True)
    payment_instructions = models.TextField(blank=True)
    # Incremented by each edit, so that an edit of an outdated copy is refused.
    version = models.PositiveIntegerField(default=1)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(end_date__gte=F("start_date")), name="tour_dates_in_order"),
            models.CheckConstraint(
                condition=Q(shared_room_fee__lte=F("single_room_fee")), name="shared_rate_within_single_rate"
            ),
        ]

    @property
    def status(self) -> TourStatus:
        if self.state == TourState.DRAFT:
            return TourStatus.DRAFT
        if self.state == TourState.CANCELLED:
            return TourStatus.CANCELLED
        if timezone.localdate() > self.end_date:
            return TourStatus.COMPLETED
        if self.state == TourState.CLOSED_EARLY or timezone.now() >= self.registration_closes_at:
            return TourStatus.CLOSED
        return TourStatus.OPEN

    @property
    def is_active(self) -> bool:
        """Whether the tour is published, and neither completed nor cancelled."""
        return self.status in (TourStatus.OPEN, TourStatus.CLOSED)

    def calculate_places_left(self, *, participant_count: int) -> int | None:
        return None if self.capacity is None else max(0, self.capacity - participant_count)


class Stop(BaseModel):
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="stops")
    order = models.PositiveSmallIntegerField()
    course_name = models.CharField(max_length=MAX_NAME_LENGTH)
    city = models.CharField(max_length=MAX_NAME_LENGTH)
    date = models.DateField()
    fee9 = models.PositiveIntegerField()
    fee18 = models.PositiveIntegerField()
    cart_fee = models.PositiveIntegerField(default=0)
    lunch_included = models.BooleanField(default=False)
    lunch_note = models.TextField(blank=True)
    hotel_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)

    class Meta:
        ordering = ["order"]


class CaddyCategory(BaseModel):
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="caddy_categories")
    order = models.PositiveSmallIntegerField()
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    fee_per_round = models.PositiveIntegerField()

    class Meta:
        ordering = ["order"]

    @property
    def caddy_name(self) -> str:
        """The caddy as golfers say it: `A class caddy` for the category `A class`."""
        return self.name if "cadd" in self.name.lower() else f"{self.name} caddy"
