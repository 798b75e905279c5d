"""Tells a user's open apps that their data changed."""

from collections.abc import Iterable
from uuid import UUID

from apps.accounts.models import SessionToken
from apps.accounts.sessions import get_session_group_name
from apps.common.channel_messages import publish_on_commit


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_invalidation(*, user_ids: Iterable[UUID]) -> None:
    """Publish after the current transaction commits. A failure is logged and never fails the request."""
    group_names = {get_user_group_name(user_id) for user_id in user_ids}
    publish_on_commit(group_names=group_names, message_type="invalidate")


def publish_to_other_devices(*, session: SessionToken) -> None:
    """Like `publish_invalidation` for the user of `session`, except for the socket of `session` itself."""
    publish_on_commit(
        group_names=[get_user_group_name(session.user_id)],
        message_type="invalidate",
        excluded_group_name=get_session_group_name(session.id),
    )
