from collections.abc import Mapping
from typing import Any

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import Gender, Role, User
from apps.common.errors import ConflictError, InvalidInputError


def lock_account(*, user: User) -> User:
    """Wait for a concurrent deletion of `user`, and return the current row. Take this before a tour lock."""
    account = User.objects.select_for_update(no_key=True).get(id=user.id)
    if not account.phone:
        raise ConflictError("account_deleted", "This account was deleted.")
    return account


def require_complete_profile(*, user: User) -> None:
    """Refuse an action that would show `user` to other golfers before the account has a name."""
    if not user.is_profile_complete:
        raise ConflictError("profile_incomplete", "Finish your profile first.")


@transaction.atomic
def update_profile(*, user: User, changes: Mapping[str, Any]) -> User:
    """Apply `changes`, the validated fields of `ProfileInputSerializer`, and return the updated account."""
    user = lock_account(user=user)
    for field_name, value in changes.items():
        setattr(user, field_name, value)

    if not user.is_club_member:
        user.club_name = ""
    elif not user.club_name:
        raise InvalidInputError({"club_name": "Enter the name of your club."})

    has_chosen_gender = "gender" in changes or user.gender != Gender.UNSPECIFIED
    if not user.is_profile_complete and user.name and has_chosen_gender:
        user.profile_completed_at = timezone.now()

    if changes.get("push_token"):
        # A push token identifies a device, and only the latest user of a device gets its notifications.
        User.objects.filter(push_token=user.push_token).exclude(id=user.id).update(push_token="")
    user.save()
    return user


def grant_organiser_role(*, phone: str) -> None:
    """Make `phone` an organiser, also before its first sign-in."""
    User.objects.update_or_create(phone=phone, defaults={"role": Role.ORGANISER})


def revoke_organiser_role(*, phone: str) -> bool:
    """Make `phone` a golfer, and return whether it was an organiser."""
    return User.objects.filter(phone=phone, role=Role.ORGANISER).update(role=Role.GOLFER) > 0
