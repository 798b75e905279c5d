"""A circuit breaker for the uses of Redis that a request can do without: live updates and throttles."""

import logging
import time
from collections.abc import Callable
from functools import partial
from typing import Any, TypeVar

from django.core.cache.backends.base import DEFAULT_TIMEOUT
from django.core.cache.backends.redis import RedisCache
from redis import RedisError

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

OPEN_DURATION_SECONDS = 3


class RedisCircuit:
    """Skips Redis for `OPEN_DURATION_SECONDS` after a failure, so a request waits for one timeout at most."""

    open_until = 0.0

    def call(self, operation: Callable[[], Result], *, fallback: Result) -> Result:
        if time.monotonic() < self.open_until:
            return fallback
        try:
            return operation()
        except (RedisError, TimeoutError) as error:
            self.open_until = time.monotonic() + OPEN_DURATION_SECONDS
            logger.error("Skipping Redis for %d s after %r", OPEN_DURATION_SECONDS, error)
            return fallback


redis_circuit = RedisCircuit()


class FailOpenRedisCache(RedisCache):
    """The store of DRF's throttles, which use `get` and `set`. Without Redis they allow every request."""

    def get(self, key: Any, default: Any = None, version: int | None = None) -> Any:
        read_value = partial(super().get, key, default, version)
        return redis_circuit.call(read_value, fallback=default)

    def set(self, key: Any, value: Any, timeout: Any = DEFAULT_TIMEOUT, version: int | None = None) -> None:
        write_value = partial(super().set, key, value, timeout, version)
        redis_circuit.call(write_value, fallback=None)
