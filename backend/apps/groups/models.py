from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.common.models import BaseModel
from apps.tours.models import Tour

GROUP_CAPACITY = 4


class GroupMemberStatus(models.TextChoices):
    INVITED = "invited"
    JOINED = "joined"
    REMOVED = "removed"


class Group(BaseModel):
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="groups")
    leader = models.ForeignKey(User, models.PROTECT, related_name="led_groups")
    invite_code = models.CharField(max_length=8, unique=True)


class GroupMember(BaseModel):
    """An invitee has only `invited_phone`; everyone else has only `user`. The leader is a joined member."""

    group = models.ForeignKey(Group, models.CASCADE, related_name="members")
    # Repeats `group.tour` for the unique constraint.
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="group_members")
    user = models.ForeignKey(User, models.PROTECT, null=True, related_name="group_memberships")
    invited_phone = models.CharField(max_length=16, blank=True, db_index=True)
    status = models.CharField(max_length=10, choices=GroupMemberStatus)
    joined_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["tour", "user"],
                condition=Q(status=GroupMemberStatus.JOINED),
                name="one_group_per_tour",
            ),
            models.UniqueConstraint(
                fields=["group", "invited_phone"],
                condition=Q(status=GroupMemberStatus.INVITED),
                name="one_invitation_per_phone",
            ),
        ]


class FailedInviteLookup(BaseModel):
    """A request for an invalid invite code, kept for the window of the rate limit."""

    client_key = models.TextField(db_index=True)
