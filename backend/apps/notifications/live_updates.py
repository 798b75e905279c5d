"""Tells a user's open apps that their data changed."""

from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_invalidation(*, user_ids: Iterable[UUID]) -> None:
    """Publish after the current transaction commits. A failure is logged and never fails the request."""
    group_names = {get_user_group_name(user_id) for user_id in user_ids}

    async def send_messages() -> None:
        for group_name in group_names:
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, {"type": "invalidate"})

    def publish_messages() -> None:
        async_to_sync(send_messages)()

    if group_names:
        transaction.on_commit(publish_messages, robust=True)
