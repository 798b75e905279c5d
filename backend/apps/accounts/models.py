from django.db import models
from django.db.models import Q

from apps.common.limits import MAX_NAME_LENGTH
from apps.common.models import BaseModel


class Gender(models.TextChoices):
    FEMALE = "female"
    MALE = "male"
    UNSPECIFIED = "unspecified"


class Role(models.TextChoices):
    GOLFER = "golfer"
    ORGANISER = "organiser"


class User(BaseModel):
    # Empty once the account is deleted.
    phone = models.CharField(max_length=16)
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    gender = models.CharField(max_length=12, choices=Gender, default=Gender.UNSPECIFIED)
    is_club_member = models.BooleanField(default=False)
    club_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    handicap = models.DecimalField(max_digits=3, decimal_places=1, null=True)
    email = models.EmailField(blank=True)
    emergency_contact_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    emergency_contact_phone = models.CharField(max_length=16, blank=True)
    role = models.CharField(max_length=10, choices=Role, default=Role.GOLFER)
    push_token = models.TextField(blank=True)
    # Null until the owner finishes Profile setup, also for a record that an organiser created.
    profile_completed_at = models.DateTimeField(null=True)

    # DRF's IsAuthenticated permission reads this attribute.
    is_authenticated = True

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["phone"], condition=~Q(phone=""), name="unique_user_phone"),
            models.UniqueConstraint(
                fields=["push_token"], condition=~Q(push_token=""), name="unique_user_push_token"
            ),
        ]

    @property
    def is_profile_complete(self) -> bool:
        return self.profile_completed_at is not None


class SessionToken(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="session_tokens")
    token_hash = models.CharField(max_length=64, unique=True)
    last_used_at = models.DateTimeField()


class SignInState(BaseModel):
    """The sign-in attempts of one phone number, with or without an account. Each attempt locks this row."""

    phone = models.CharField(max_length=16, unique=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True)


class SignInCode(BaseModel):
    state = models.ForeignKey(SignInState, models.CASCADE, related_name="codes")
    code_hash = models.CharField(max_length=60)
    expires_at = models.DateTimeField()
    is_used = models.BooleanField(default=False)
    # The `requestId` of the request that used this code. Only a retry of that request can use it again.
    request_id = models.CharField(max_length=64, blank=True)
