"""Redis is simulated here. tests/production repeats these faults with a real one."""

import asyncio
from unittest import mock
from uuid import uuid4

import pytest
import redis
from channels.layers import InMemoryChannelLayer
from django.core.cache.backends.redis import RedisCache

from apps.common.redis_circuit import FailOpenRedisCache, RedisCircuit, redis_circuit
from apps.notifications.live_updates import publish_invalidation


@pytest.fixture(autouse=True)
def restore_circuit(monkeypatch):
    monkeypatch.setattr(redis_circuit, "open_until", 0.0)


async def wait_forever(*arguments):
    await asyncio.Event().wait()


@pytest.mark.django_db
def test_many_publications_wait_for_a_frozen_redis_once(settings, django_capture_on_commit_callbacks):
    settings.REDIS_TIMEOUT_SECONDS = 0.01

    with (
        mock.patch.object(InMemoryChannelLayer, "group_send", side_effect=wait_forever) as group_send,
        django_capture_on_commit_callbacks(execute=True),
    ):
        for _ in range(5):
            publish_invalidation(user_ids=[uuid4() for _ in range(300)])

    assert group_send.call_count == 1


def test_the_circuit_tries_redis_again_after_the_open_duration():
    circuit = RedisCircuit()
    with mock.patch("apps.common.redis_circuit.time") as clock:
        clock.monotonic.return_value = 100
        circuit.call(mock.Mock(side_effect=redis.ConnectionError), fallback=None)
        clock.monotonic.return_value = 103

        assert circuit.call(lambda: "answer", fallback=None) == "answer"


def test_the_throttle_history_is_empty_without_redis():
    cache = FailOpenRedisCache("redis://redis.invalid", {})

    with mock.patch.object(RedisCache, "get", side_effect=redis.TimeoutError):
        assert cache.get("history", []) == []
