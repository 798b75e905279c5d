"""Limits the guessing of invite codes.

Only failed lookups count, and a signed-in user is counted apart from their address, so golfers who
share a clubhouse's address do not block each other.
"""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.conf import settings
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.throttling import BaseThrottle

from apps.accounts.models import User
from apps.common.errors import NotFoundError, RateLimitError
from apps.groups.models import FailedInviteLookup

WINDOW = timedelta(minutes=10)


@contextmanager
def limit_invite_lookups(*, request: HttpRequest, user: User | None) -> Iterator[None]:
    """Refuse a client that is over its limit, and record a `NotFoundError` of the block as a failure.

    Must not be entered inside a transaction, which the error would roll back.
    """
    if user is None:
        client_key = f"address:{BaseThrottle().get_ident(request)}"  # type: ignore[arg-type]  # Reads META only.
        failure_limit = settings.INVITE_FAILURE_LIMIT_PER_ADDRESS
    else:
        client_key = f"user:{user.id}"
        failure_limit = settings.INVITE_FAILURE_LIMIT_PER_USER

    require_failures_below_limit(client_key=client_key, failure_limit=failure_limit)
    try:
        yield
    except NotFoundError:
        FailedInviteLookup.objects.filter(created_at__lte=timezone.now() - WINDOW).delete()
        FailedInviteLookup.objects.create(client_key=client_key)
        raise


def require_failures_below_limit(*, client_key: str, failure_limit: int) -> None:
    window_start = timezone.now() - WINDOW
    failure_times = list(
        FailedInviteLookup.objects.filter(client_key=client_key, created_at__gt=window_start)
        .order_by("-created_at")
        .values_list("created_at", flat=True)[:failure_limit]
    )
    if len(failure_times) == failure_limit:
        raise RateLimitError(
            "invite_rate_limited",
            "Too many wrong invite codes. Please try again in a few minutes.",
            retry_after_seconds=math.ceil((failure_times[-1] - window_start).total_seconds()),
        )
