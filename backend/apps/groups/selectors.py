from dataclasses import dataclass
from uuid import UUID

from django.db import models
from django.db.models import Q, QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import ConflictError, NotFoundError
from apps.groups.invite_codes import normalize_invite_code
from apps.groups.models import GROUP_CAPACITY, Group, GroupMember, GroupMemberStatus
from apps.registrations.models import Registration, RegistrationStatus
from apps.tours.models import TourState, TourStatus


class InviteRelation(models.TextChoices):
    """How the user who opens an invite relates to its group."""

    NONE = "none"
    INVITED = "invited"
    JOINED = "joined"
    REMOVED = "removed"
    IN_OTHER_GROUP = "inOtherGroup"


class InvalidInviteError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("invite_invalid", "Invite no longer valid")


@dataclass(frozen=True)
class MemberDetails:
    membership: GroupMember
    registration: Registration | None
    is_leader: bool


@dataclass(frozen=True)
class GroupDetails:
    group: Group
    members: list[MemberDetails]
    capacity: int = GROUP_CAPACITY


@dataclass(frozen=True)
class Invite:
    group: Group
    member_count: int
    relation: InviteRelation
    capacity: int = GROUP_CAPACITY

    @property
    def is_full(self) -> bool:
        return self.member_count >= self.capacity


def select_joined_members() -> QuerySet[GroupMember]:
    return GroupMember.objects.filter(status=GroupMemberStatus.JOINED)


def select_invitations() -> QuerySet[GroupMember]:
    return GroupMember.objects.filter(status=GroupMemberStatus.INVITED)


def select_active_members(*, group: Group) -> QuerySet[GroupMember]:
    """Return the members who occupy a slot: joined and invited."""
    return group.members.exclude(status=GroupMemberStatus.REMOVED)


def list_joined_user_ids(*, group: Group) -> list[UUID]:
    return list(select_joined_members().filter(group=group).values_list("user__id", flat=True))


def find_group(*, tour_id: UUID, user: User) -> Group | None:
    """Return the group of `tour_id` that `user` has joined, if any."""
    return (
        Group.objects.select_related("tour", "leader")
        .filter(tour_id=tour_id, members__user=user, members__status=GroupMemberStatus.JOINED)
        .first()
    )


def get_group(*, tour_id: UUID, user: User) -> Group:
    group = find_group(tour_id=tour_id, user=user)
    if group is None:
        raise NotFoundError("group_not_found", "You are not in a group for this tour.")
    return group


def build_group_details(*, group: Group) -> GroupDetails:
    """List joined members by `joined_at`, which puts the leader first, and then the invitations."""
    memberships = list(
        select_active_members(group=group).select_related("user").order_by("joined_at", "created_at")
    )
    registrations = Registration.objects.filter(
        tour_id=group.tour_id,
        user_id__in=[membership.user_id for membership in memberships if membership.user_id],
    ).exclude(status=RegistrationStatus.CANCELLED)
    registration_by_user_id: dict[UUID | None, Registration] = {
        registration.user_id: registration for registration in registrations
    }
    members = [
        MemberDetails(
            membership=membership,
            registration=registration_by_user_id.get(membership.user_id),
            is_leader=membership.user_id == group.leader_id,
        )
        for membership in memberships
    ]
    return GroupDetails(group=group, members=members)


def get_group_by_code(*, code: str) -> Group:
    try:
        return Group.objects.select_related("tour", "leader").get(invite_code=normalize_invite_code(code))
    except Group.DoesNotExist:
        raise InvalidInviteError from None


def get_invite(*, code: str, user: User | None, tour_id: UUID | None = None) -> Invite:
    """Return the invite as `user` sees it. `tour_id` is the tour from which `code` was entered, if any."""
    group = get_group_by_code(code=code)
    if group.tour.status != TourStatus.OPEN or tour_id not in (None, group.tour_id):
        raise InvalidInviteError
    relation = InviteRelation.NONE if user is None else get_invite_relation(group=group, user=user)
    return Invite(group=group, member_count=select_active_members(group=group).count(), relation=relation)


def get_available_invite(*, code: str, user: User | None, tour_id: UUID | None = None) -> Invite:
    """Like `get_invite`, but refuse a full group in which `user` holds no slot."""
    invite = get_invite(code=code, user=user, tour_id=tour_id)
    if invite.relation == InviteRelation.NONE:
        require_free_slot(member_count=invite.member_count)
    return invite


def require_free_slot(*, member_count: int) -> None:
    if member_count >= GROUP_CAPACITY:
        raise ConflictError("group_full", "This group is full")


def get_invite_relation(*, group: Group, user: User) -> InviteRelation:
    memberships = GroupMember.objects.filter(
        Q(user=user) | Q(invited_phone=user.phone, status=GroupMemberStatus.INVITED),
        tour_id=group.tour_id,
    )
    statuses = {membership.status for membership in memberships if membership.group_id == group.id}
    if GroupMemberStatus.JOINED in statuses:
        return InviteRelation.JOINED
    if any(membership.status == GroupMemberStatus.JOINED for membership in memberships):
        return InviteRelation.IN_OTHER_GROUP
    if GroupMemberStatus.INVITED in statuses:
        return InviteRelation.INVITED
    if GroupMemberStatus.REMOVED in statuses:
        return InviteRelation.REMOVED
    return InviteRelation.NONE


def has_active_registration(*, tour_id: UUID, user: User) -> bool:
    registrations = Registration.objects.filter(tour_id=tour_id, user=user)
    return registrations.exclude(status=RegistrationStatus.CANCELLED).exists()


def list_pending_invitations(*, user: User) -> list[GroupMember]:
    """Return the invitations to `user.phone` for tours that are open, newest first."""
    return list(
        select_invitations()
        .filter(
            invited_phone=user.phone,
            tour__state=TourState.PUBLISHED,
            tour__registration_closes_at__gt=timezone.now(),
        )
        .select_related("tour", "group__leader")
        .order_by("-created_at")
    )
