"""The WebSocket at `/ws`. It carries no data, only the signal to refetch.

app:    {"type": "authenticate", "token": "<session token>"}
server: {"type": "ready"}
server: {"type": "invalidate"}, after each change
"""

import asyncio
import json
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from apps.accounts.sessions import authenticate_token, get_session_group_name
from apps.notifications.live_updates import get_user_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10.0


class CloseCode(IntEnum):
    UNAUTHENTICATED = 4401
    AUTHENTICATION_TIMEOUT = 4408


class LiveUpdateConsumer(AsyncWebsocketConsumer):
    is_awaiting_token = True

    async def connect(self) -> None:
        # The base class discards the channel from `groups` on disconnect.
        self.groups = []
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        self.is_awaiting_token = False
        await self.close(CloseCode.AUTHENTICATION_TIMEOUT)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        """Authenticate by the first message, and ignore every later one."""
        if not self.is_awaiting_token:
            return
        self.is_awaiting_token = False
        self.timeout_task.cancel()

        token = parse_token(text_data)
        if token is not None and await self.subscribe_session(token):
            await self.send(json.dumps({"type": "ready"}))
        else:
            await self.close(CloseCode.UNAUTHENTICATED)

    async def subscribe_session(self, token: str) -> bool:
        """Join the groups of the session of `token`, and return whether that session is valid."""
        session = await database_sync_to_async(authenticate_token)(token=token)
        if session is None:
            return False
        self.groups = [get_user_group_name(session.user_id), get_session_group_name(session.id)]
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)
        # A revocation published between the first check and `group_add` reached no subscriber.
        return await database_sync_to_async(authenticate_token)(token=token) is not None

    async def invalidate(self, event: dict[str, Any]) -> None:
        """Handle the channel-layer message `invalidate`."""
        if event.get("excluded_group_name") not in self.groups:
            await self.send(json.dumps({"type": "invalidate"}))

    async def session_revoked(self, event: dict[str, Any]) -> None:
        """Handle the channel-layer message `session.revoked`."""
        await self.close(CloseCode.UNAUTHENTICATED)


def parse_token(text: str | None) -> str | None:
    """Return the token of an `authenticate` message, or None when `text` is anything else."""
    try:
        message = json.loads(text or "")
    except json.JSONDecodeError:
        return None
    match message:
        case {"type": "authenticate", "token": str(token)} if token.isascii():
            return token
    return None
