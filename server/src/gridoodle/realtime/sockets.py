"""Starlette's WebSocket, with the handling of a peer that has gone or has stopped reading."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress

import structlog
from fastapi import WebSocket, WebSocketDisconnect
from starlette.websockets import WebSocketState

from gridoodle.albums.errors import AlbumNotFoundError
from gridoodle.auth.errors import InvalidTokenError, TokenExpiredError
from gridoodle.photos.errors import PhotoNotFoundError
from gridoodle.realtime.messages import CloseCode
from gridoodle.realtime.parser import InvalidMessageError

CLOSE_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


async def receive_frame(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    frame: str | bytes = message.get("text") or message.get("bytes") or ""
    return frame


async def send_events(websocket: WebSocket, events: Sequence[str]) -> None:
    # Each event was serialized once for the whole room, so a BatchMessage is assembled from those strings.
    text = events[0] if len(events) == 1 else f'{{"type":"batch","events":[{",".join(events)}]}}'
    await websocket.send({"type": "websocket.send", "text": text})


async def close_socket(websocket: WebSocket, code: CloseCode, last_events: Sequence[str] = ()) -> None:
    if WebSocketState.DISCONNECTED in (websocket.client_state, websocket.application_state):
        return
    with suppress(WebSocketDisconnect, TimeoutError):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            if last_events:
                await send_events(websocket, last_events)
            await websocket.close(code)


def get_close_code(error: BaseException) -> CloseCode:
    """Return the code for the error that ended a connection, and log an unexpected one."""
    match error:
        case AlbumNotFoundError() | PhotoNotFoundError():
            return CloseCode.NO_ACCESS
        case InvalidTokenError() | TokenExpiredError():
            return CloseCode.UNAUTHENTICATED
        case InvalidMessageError():
            return CloseCode.POLICY_VIOLATION
    if not isinstance(error, WebSocketDisconnect):
        logger.error("socket_failed", exc_info=error)
    return CloseCode.TRY_AGAIN_LATER
