"""Session tokens: random, stored as a hash, and expired after `IDLE_LIFETIME` without use."""

import hashlib
import secrets
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import SessionToken, User
from apps.common.channel_messages import publish_on_commit

IDLE_LIFETIME = timedelta(days=90)
# `last_used_at` is written at most this often, so that a read stays a read.
USAGE_RESOLUTION = timedelta(hours=1)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session_token(*, user: User) -> str:
    token = secrets.token_urlsafe(32)
    SessionToken.objects.create(user=user, token_hash=hash_token(token), last_used_at=timezone.now())
    return token


def authenticate_token(*, token: str) -> SessionToken | None:
    """Return the unexpired session of `token`, with its user, and record the use."""
    now = timezone.now()
    try:
        session = SessionToken.objects.select_related("user").get(
            token_hash=hash_token(token), last_used_at__gt=now - IDLE_LIFETIME
        )
    except SessionToken.DoesNotExist:
        return None
    if now - session.last_used_at > USAGE_RESOLUTION:
        SessionToken.objects.filter(id=session.id).update(last_used_at=now)
    return session


def get_session_group_name(session_id: UUID) -> str:
    return f"session.{session_id}"


def revoke_sessions(*, session_ids: Collection[UUID]) -> None:
    """Delete the sessions and, on commit, close the WebSockets that they authenticated."""
    SessionToken.objects.filter(id__in=session_ids).delete()
    publish_on_commit(
        group_names={get_session_group_name(session_id) for session_id in session_ids},
        message_type="session.revoked",
    )


@transaction.atomic
def sign_out(*, session: SessionToken) -> None:
    User.objects.filter(id=session.user_id).update(push_token="")
    revoke_sessions(session_ids=[session.id])


def purge_expired_sessions() -> None:
    SessionToken.objects.filter(last_used_at__lte=timezone.now() - IDLE_LIFETIME).delete()
