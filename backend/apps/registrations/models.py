from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.common.limits import MAX_INSTRUCTIONS_LENGTH, MAX_NAME_LENGTH
from apps.common.models import BaseModel
from apps.tours.models import CaddyCategory, Stop, Tour

LAST_STEP = 5


class RegistrationStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    WAITLISTED = "waitlisted"
    CANCELLED = "cancelled"


class TransportMode(models.TextChoices):
    OWN_CAR = "ownCar", "Own car"
    NEED_SEAT = "needSeat", "Needs a seat"
    ORGANISER = "organiser", "Organiser transport"


class RoomType(models.TextChoices):
    SINGLE = "single"
    SHARED = "shared"


class Holes(models.IntegerChoices):
    NINE = 9, "9 holes"
    EIGHTEEN = 18, "18 holes"


class Equipment(models.TextChoices):
    NONE = "none"
    TROLLEY = "trolley"
    CART = "cart"


class Registration(BaseModel):
    tour = models.ForeignKey(Tour, models.PROTECT, related_name="registrations")
    user = models.ForeignKey(User, models.PROTECT, related_name="registrations")
    status = models.CharField(max_length=10, choices=RegistrationStatus, default=RegistrationStatus.DRAFT)
    current_step = models.PositiveSmallIntegerField(default=1)
    departure_city = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    # Null means "not chosen yet" in the API too.
    transport_mode = models.CharField(max_length=10, choices=TransportMode, null=True)  # noqa: DJ001
    room_type = models.CharField(max_length=10, choices=RoomType, null=True)  # noqa: DJ001
    # Null while a golfer whom an organiser registered has not read the important notes.
    notes_accepted_at = models.DateTimeField(null=True)
    # Orders the waitlist.
    submitted_at = models.DateTimeField(null=True)
    updated_at = models.DateTimeField(auto_now=True)
    # The highest `sequenceNumber` of a saved edit, by the id of the session that sent it.
    sequence_numbers = models.JSONField(default=dict)

    class Meta:
        indexes = [models.Index(fields=["tour", "status"], name="registration_status_index")]
        constraints = [
            models.UniqueConstraint(
                fields=["tour", "user"],
                condition=~Q(status=RegistrationStatus.CANCELLED),
                name="one_active_registration_per_tour",
            ),
            models.CheckConstraint(
                condition=Q(current_step__range=(1, LAST_STEP)), name="registration_step_in_range"
            ),
            models.CheckConstraint(
                condition=Q(status__in=[RegistrationStatus.DRAFT, RegistrationStatus.CANCELLED])
                | Q(~Q(departure_city=""), transport_mode__isnull=False, room_type__isnull=False),
                name="submitted_registration_is_complete",
            ),
        ]


class StopChoice(models.Model):
    """A registration that is not cancelled has exactly one for each stop of its tour."""

    registration = models.ForeignKey(Registration, models.CASCADE, related_name="stop_choices")
    stop = models.ForeignKey(Stop, models.CASCADE, related_name="choices")
    holes = models.PositiveSmallIntegerField(choices=Holes, default=Holes.EIGHTEEN)
    caddy_category = models.ForeignKey(CaddyCategory, models.SET_NULL, null=True, related_name="choices")
    equipment = models.CharField(max_length=10, choices=Equipment, default=Equipment.NONE)
    instructions = models.CharField(max_length=MAX_INSTRUCTIONS_LENGTH, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["registration", "stop"], name="one_choice_per_stop"),
        ]
