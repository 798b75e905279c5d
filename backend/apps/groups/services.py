from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.services import lock_account, require_complete_profile
from apps.common.errors import ConflictError, ForbiddenError, InvalidInputError
from apps.groups.invite_codes import generate_invite_code
from apps.groups.models import Group, GroupMember, GroupMemberStatus
from apps.groups.notifications import (
    delete_invite_notifications,
    notify_invitee,
    notify_members,
    notify_new_leader,
    notify_removal,
    publish_group_invalidation,
)
from apps.groups.selectors import (
    InviteRelation,
    find_group,
    get_available_invite,
    get_group,
    get_group_by_code,
    has_active_registration,
    require_free_slot,
    select_active_members,
    select_invitations,
    select_joined_members,
)
from apps.notifications.live_updates import publish_invalidation
from apps.notifications.services import replace_notification_reference
from apps.tours.models import Tour
from apps.tours.services import lock_tour, require_active_tour, require_open_registration


@transaction.atomic
def create_group(*, tour_id: UUID, user: User) -> Group:
    """Create a group that `user` leads, or return the group that `user` is already in."""
    tour = lock_tour(tour_id=tour_id)
    require_open_registration(tour=tour)
    if existing_group := find_group(tour_id=tour_id, user=user):
        return existing_group
    if not has_active_registration(tour_id=tour_id, user=user):
        raise ConflictError("registration_required", "Start your registration before you create a group.")

    group = Group.objects.create(tour=tour, leader=user, invite_code=generate_invite_code())
    add_joined_member(group=group, user=user)
    publish_invalidation(user_ids=[user.id])
    return group


def add_joined_member(*, group: Group, user: User) -> None:
    group.members.create(
        tour_id=group.tour_id, user=user, status=GroupMemberStatus.JOINED, joined_at=timezone.now()
    )


def lock_led_group(*, tour_id: UUID, leader: User) -> Group:
    """Lock the tour, which must be open, and return the group that `leader` leads on it."""
    tour = lock_tour(tour_id=tour_id)
    group = get_group(tour_id=tour_id, user=leader)
    if group.leader_id != leader.id:
        raise ForbiddenError("not_group_leader", "Only the group's leader can do this.")
    require_open_registration(tour=tour)
    return group


@transaction.atomic
def invite_member(*, tour_id: UUID, leader: User, phone: str) -> Group:
    """Reserve a slot for `phone`. The result does not reveal whether `phone` has an account."""
    group = lock_led_group(tour_id=tour_id, leader=leader)
    if select_joined_members().filter(group=group, user__phone=phone).exists():
        raise InvalidInputError({"phone": "This golfer is already in your group."}, code="already_member")
    if select_invitations().filter(group=group, invited_phone=phone).exists():
        return group
    require_free_slot(member_count=select_active_members(group=group).count())

    group.members.create(tour_id=tour_id, invited_phone=phone, status=GroupMemberStatus.INVITED)
    notify_invitee(group=group, phone=phone)
    publish_group_invalidation(group=group)
    return group


@transaction.atomic
def remove_member(*, tour_id: UUID, leader: User, member_id: UUID) -> Group:
    """Withdraw an invitation, or remove a joined member, who then cannot join by the link alone."""
    group = lock_led_group(tour_id=tour_id, leader=leader)
    member = select_active_members(group=group).select_related("user").filter(id=member_id).first()
    if member is None:
        return group
    if member.user == leader:
        raise ConflictError("cannot_remove_leader", "To leave your own group, choose Leave group.")

    if member.user is None:
        delete_invitation(invitation=member)
        publish_group_invalidation(group=group)
    else:
        member.status = GroupMemberStatus.REMOVED
        member.save(update_fields=["status"])
        notify_removal(group=group, user=member.user)
    return group


def delete_invitation(*, invitation: GroupMember) -> None:
    """Deleting the row, instead of marking it, keeps no number of someone who never joined."""
    invitation.delete()
    delete_invite_notifications(group=invitation.group, phones=[invitation.invited_phone])


@transaction.atomic
def reset_invite_code(*, tour_id: UUID, leader: User) -> Group:
    """Invalidate the shared link. Invitations by phone stay valid under the new code."""
    group = lock_led_group(tour_id=tour_id, leader=leader)
    previous_code = group.invite_code
    group.invite_code = generate_invite_code()
    group.save(update_fields=["invite_code"])
    replace_notification_reference(previous_ref_id=previous_code, ref_id=group.invite_code)
    publish_group_invalidation(group=group)
    return group


@transaction.atomic
def join_group(*, code: str, user: User, tour_id: UUID | None = None) -> Group:
    """Add `user` to the group of `code`. This creates no registration and changes none."""
    require_complete_profile(user=lock_account(user=user))
    lock_tour(tour_id=get_group_by_code(code=code).tour_id)
    invite = get_available_invite(code=code, user=user, tour_id=tour_id)
    group = invite.group
    if invite.relation == InviteRelation.JOINED:
        return group
    if invite.relation == InviteRelation.IN_OTHER_GROUP:
        raise ConflictError("in_other_group", "You are in another group for this tour. Leave it first.")
    if invite.relation == InviteRelation.REMOVED:
        message = f"You were removed from this group. Ask {group.leader.name} to invite you by phone."
        raise ForbiddenError("removed_from_group", message)

    if invite.relation == InviteRelation.INVITED:
        delete_invitation(invitation=group.members.get(invited_phone=user.phone))
        group.members.filter(user=user, status=GroupMemberStatus.REMOVED).delete()
    add_joined_member(group=group, user=user)
    notify_members(
        group=group, text=f"{user.name} joined your group for {group.tour.title}.", excluded_user_id=user.id
    )
    return group


@transaction.atomic
def decline_invitation(*, invitation_id: UUID, user: User) -> None:
    """Free the slot that is reserved for `user.phone`. An unknown `invitation_id` is already resolved."""
    invitations = select_invitations().filter(id=invitation_id, invited_phone=user.phone)
    tour_id = invitations.values_list("tour_id", flat=True).first()
    if tour_id is None:
        return
    tour = lock_tour(tour_id=tour_id)
    invitation = invitations.select_related("group").first()
    if invitation is None:
        return

    delete_invitation(invitation=invitation)
    # The text outlives the invitation, so it holds neither the invitee's name nor the whole number.
    text = f"The number ending in {user.phone[-4:]} declined to join your group for {tour.title}."
    notify_members(group=invitation.group, text=text, excluded_user_id=user.id)


@transaction.atomic
def leave_group(*, tour_id: UUID, user: User) -> None:
    tour = lock_tour(tour_id=tour_id)
    require_active_tour(tour=tour)
    release_group_membership(tour=tour, user=user)


def release_group_membership(*, tour: Tour, user: User) -> None:
    """Take `user` out of their group on `tour`, if any. The caller holds the tour lock."""
    group = find_group(tour_id=tour.id, user=user)
    if group is None:
        return
    group.members.filter(user=user).delete()
    publish_invalidation(user_ids=[user.id])

    if group.leader_id != user.id:
        text = f"{user.name} left your group for {tour.title}."
        notify_members(group=group, text=text, excluded_user_id=user.id)
        return

    successor = select_joined_members().filter(group=group).order_by("joined_at").first()
    if successor is None or successor.user is None:
        dissolve_group(group=group)
        return
    group.leader = successor.user
    group.save(update_fields=["leader"])
    notify_new_leader(group=group, previous_leader=user)


def dissolve_group(*, group: Group) -> None:
    invited_phones = select_invitations().filter(group=group).values_list("invited_phone", flat=True)
    delete_invite_notifications(group=group, phones=invited_phones)
    group.delete()


def remove_invitations(*, user: User) -> None:
    """Delete the invitations to `user.phone`, which are the only rows of this app that hold a number."""
    for invitation in select_invitations().filter(invited_phone=user.phone).select_related("group"):
        delete_invitation(invitation=invitation)
        publish_group_invalidation(group=invitation.group)
