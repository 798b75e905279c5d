"""Sends messages to the WebSocket consumers of every server process."""

import asyncio
from collections.abc import Collection

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings
from django.db import transaction

from apps.common.redis_circuit import redis_circuit


def publish_on_commit(*, group_names: Collection[str], message_type: str, **message_fields: str) -> None:
    """Publish after the current transaction commits. A failure is logged and never fails the request."""

    async def send_messages() -> None:
        for group_name in group_names:
            # A socket timeout is not enough: concurrent senders queue for the layer's one connection.
            async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
                await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(
                    group_name, {"type": message_type, **message_fields}
                )

    def publish_messages() -> None:
        redis_circuit.call(async_to_sync(send_messages), fallback=None)

    if group_names:
        transaction.on_commit(publish_messages, robust=True)
