"""The access log, and the redaction that every log line passes through."""

import logging
import re
import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

logger = logging.getLogger("karwan.access")

View = Callable[[HttpRequest], HttpResponse]

# Errors from PostgreSQL and the SMTP server quote numbers. A UUID matches first, so that it stays intact.
PHONE_PATTERN = re.compile(r"(?P<uuid>[0-9a-f-]{32,36})|(?:\+?92|0)3\d{6}(?P<last_digits>\d{3})")
# A code can be typed with spaces. In the access log, the route's `<str:code>` is kept.
INVITE_PATH_PATTERN = re.compile(r"/(join|invites)/[^<\s/][^\n/]*")


def mask_phone_number(match: re.Match[str]) -> str:
    return match["uuid"] or f"+92*******{match['last_digits']}"


class RedactingFormatter(logging.Formatter):
    """Masks phone numbers and the invite codes in paths, in messages and tracebacks alike."""

    def format(self, record: logging.LogRecord) -> str:
        line = PHONE_PATTERN.sub(mask_phone_number, super().format(record))
        return INVITE_PATH_PATTERN.sub(r"/\1/********", line)


def log_requests(get_response: View) -> View:
    """Log each request by its route, because paths hold invite codes and query strings hold searches."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        start_time = time.perf_counter()
        response = get_response(request)
        logger.info(
            "%s %s status=%d duration_ms=%.0f user_id=%s",
            request.method,
            f"/{request.resolver_match.route}" if request.resolver_match else "(no route)",
            response.status_code,
            (time.perf_counter() - start_time) * 1000,
            # DRF sets `user` once it has authenticated the request.
            getattr(getattr(request, "user", None), "id", None),
        )
        return response

    return handle_request
