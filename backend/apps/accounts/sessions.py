"""Session tokens: random, stored as a hash, and expired after `IDLE_LIFETIME` without use."""

import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from apps.accounts.models import SessionToken, User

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
