"""The probes of a process supervisor and a load balancer."""

import logging

from django.core.cache import cache
from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

logger = logging.getLogger(__name__)


@require_safe
def report_health(request: HttpRequest) -> JsonResponse:
    """The process serves requests. A restart cannot repair a dependency, so none is checked."""
    return JsonResponse({"status": "ok"})


@require_safe
def report_readiness(request: HttpRequest) -> JsonResponse:
    """503 without PostgreSQL. Redis is only reported, because signed-in golfers are served without it."""
    is_database_up = check_database()
    return JsonResponse(
        {"database": "up" if is_database_up else "down", "redis": "up" if check_redis() else "down"},
        status=200 if is_database_up else 503,
    )


def check_database() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError as error:
        logger.error("The readiness query failed: %r", error)
        return False
    return True


def check_redis() -> bool:
    cache.set("readiness", True, timeout=60)
    return bool(cache.get("readiness"))
