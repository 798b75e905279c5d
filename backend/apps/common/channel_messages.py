"""Sends messages to the WebSocket consumers of every server process."""

from collections.abc import Collection

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def publish_on_commit(*, group_names: Collection[str], message_type: str) -> None:
    """Publish after the current transaction commits. A failure is logged and never fails the request."""

    async def send_messages() -> None:
        for group_name in group_names:
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, {"type": message_type})

    def publish_messages() -> None:
        async_to_sync(send_messages)()

    if group_names:
        transaction.on_commit(publish_messages, robust=True)
