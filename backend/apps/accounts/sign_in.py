"""Sign-in by a code that is sent to the phone number."""

import logging
import math
import secrets
from datetime import datetime, timedelta

import bcrypt
from django.conf import settings
from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone
from kombu.exceptions import OperationalError as BrokerError

from apps.accounts.models import SignInCode, SignInState, User
from apps.accounts.sessions import create_session_token
from apps.accounts.sms import send_sign_in_code
from apps.common.errors import InvalidInputError, RateLimitError, UnavailableError

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
LOCKOUT_DURATION = timedelta(minutes=10)
QUOTA_WINDOW = timedelta(days=1)
MAX_ATTEMPT_COUNT = 5
# An SMS can arrive after the golfer has asked for the next one.
ACCEPTED_CODE_COUNT = 2
BCRYPT_ROUNDS = 10


def request_code(*, phone: str) -> None:
    """Store a new code and queue its SMS. A code that cannot be queued is deleted, so it starts no wait."""
    code = f"{secrets.randbelow(10**6):06}"
    with transaction.atomic():
        state = lock_sign_in_state(phone=phone)
        require_code_quota(state=state)
        sign_in_code = state.codes.create(
            code_hash=bcrypt.hashpw(code.encode(), bcrypt.gensalt(BCRYPT_ROUNDS)).decode(),
            expires_at=timezone.now() + CODE_LIFETIME,
        )
    try:
        # `argsrepr` replaces the arguments in Celery's logs and events. The type stubs omit the option.
        send_sign_in_code.apply_async((sign_in_code.id, code), argsrepr="()")  # type: ignore[call-arg]
    except BrokerError as error:
        sign_in_code.delete()
        logger.error("Could not queue a sign-in code: %s", error)
        raise UnavailableError(
            "code_not_sent", "We could not send your code. Please try again in a moment."
        ) from error


def verify_code(*, phone: str, code: str, request_id: str = "") -> tuple[User, str]:
    """Return the account of `phone`, which is created if it is missing, and a new session token."""
    with transaction.atomic():
        state = lock_sign_in_state(phone=phone)
        require_no_lockout(state=state)
        for candidate in get_usable_codes(state=state, request_id=request_id):
            if bcrypt.checkpw(code.encode(), candidate.code_hash.encode()):
                consume_code(state=state, sign_in_code=candidate, request_id=request_id)
                user, _ = User.objects.get_or_create(phone=phone)
                return user, create_session_token(user=user)
        record_failed_attempt(state=state)

    # These errors are raised after the commit, because an exception would roll the failed attempt back.
    require_no_lockout(state=state)
    remaining_count = MAX_ATTEMPT_COUNT - state.failed_attempt_count
    noun = "attempt" if remaining_count == 1 else "attempts"
    message = f"That code is not right. {remaining_count} {noun} left."
    raise InvalidInputError({"code": message}, code="wrong_code")


def lock_sign_in_state(*, phone: str) -> SignInState:
    state, _ = SignInState.objects.select_for_update().get_or_create(phone=phone)
    return state


def get_seconds_until(moment: datetime) -> int:
    return math.ceil((moment - timezone.now()).total_seconds())


def require_code_quota(*, state: SignInState) -> None:
    now = timezone.now()
    daily_limit = settings.SIGN_IN_CODES_PER_NUMBER_PER_DAY
    recent_codes = state.codes.filter(created_at__gt=now - QUOTA_WINDOW).order_by("created_at")
    sent_times = list(recent_codes.values_list("created_at", flat=True))
    if len(sent_times) >= daily_limit:
        raise RateLimitError(
            "daily_code_limit",
            f"A number can get at most {daily_limit} codes a day. Please try again later.",
            retry_after_seconds=get_seconds_until(sent_times[-daily_limit] + QUOTA_WINDOW),
        )
    if sent_times and now < sent_times[-1] + RESEND_INTERVAL:
        raise RateLimitError(
            "resend_too_soon",
            "We have just sent a code to this number. Please wait a minute before asking for another.",
            retry_after_seconds=get_seconds_until(sent_times[-1] + RESEND_INTERVAL),
        )


def require_no_lockout(*, state: SignInState) -> None:
    if state.locked_until is not None and state.locked_until > timezone.now():
        raise RateLimitError(
            "locked_out",
            "Too many wrong codes. Please wait before trying again.",
            retry_after_seconds=get_seconds_until(state.locked_until),
        )


def get_usable_codes(*, state: SignInState, request_id: str) -> list[SignInCode]:
    """Return the codes that this request may use, and raise when there is none."""
    unexpired_codes = state.codes.filter(expires_at__gt=timezone.now()).order_by("-created_at")
    usable_codes = [
        code
        for code in unexpired_codes[:ACCEPTED_CODE_COUNT]
        if not code.is_used or (request_id and code.request_id == request_id)
    ]
    if not usable_codes:
        raise InvalidInputError({"code": "That code has expired. Ask for a new one."}, code="code_expired")
    return usable_codes


def consume_code(*, state: SignInState, sign_in_code: SignInCode, request_id: str) -> None:
    """Mark every code of the number as used, so that a late SMS cannot start a second session."""
    state.codes.update(is_used=True)
    state.codes.filter(id=sign_in_code.id).update(request_id=request_id)
    state.failed_attempt_count = 0
    state.save(update_fields=["failed_attempt_count"])


def record_failed_attempt(*, state: SignInState) -> None:
    state.failed_attempt_count += 1
    if state.failed_attempt_count == MAX_ATTEMPT_COUNT:
        state.failed_attempt_count = 0
        state.locked_until = timezone.now() + LOCKOUT_DURATION
    state.save(update_fields=["failed_attempt_count", "locked_until"])


def purge_expired_codes() -> None:
    """Delete the codes that no longer count towards the daily limit, and the numbers that have none left."""
    SignInCode.objects.filter(created_at__lte=timezone.now() - QUOTA_WINDOW).delete()
    SignInState.objects.filter(~Exists(SignInCode.objects.filter(state=OuterRef("pk")))).delete()
