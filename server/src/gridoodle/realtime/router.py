import asyncio
from uuid import UUID

from fastapi import APIRouter, WebSocket

from gridoodle.auth.tokens import verify_access_token
from gridoodle.doodles.rules import Actor
from gridoodle.realtime.connection import Connection
from gridoodle.realtime.messages import AuthMessage
from gridoodle.realtime.parser import InvalidMessageError, parse_client_message
from gridoodle.realtime.service import Realtime
from gridoodle.realtime.snapshot import get_guest_actor
from gridoodle.realtime.sockets import close_socket, get_close_code, receive_frame

AUTH_TIMEOUT_SECONDS = 10

router = APIRouter(tags=["realtime"])


async def serve_socket(websocket: WebSocket) -> None:
    realtime: Realtime = websocket.app.state.realtime
    context = realtime.context
    # Every refusal follows `accept`, because a close code sent before it does not reach the app.
    await websocket.accept()
    try:
        auth = await _receive_auth(websocket)
        claims = verify_access_token(context.settings, auth.access_token, context.clock.now())
        actor = await _get_actor(realtime, websocket, claims.user_id)
    except Exception as error:
        await close_socket(websocket, get_close_code(error))
        return
    connection = Connection(realtime, websocket, actor, auth.last_sequence)
    await connection.serve(token_lifetime_seconds=(claims.expires_at - context.clock.now()).total_seconds())


# A plain Starlette route, because FastAPI's dependency scopes would hold several KB for the life of each socket.
router.add_websocket_route("/ws", serve_socket)


async def _receive_auth(websocket: WebSocket) -> AuthMessage:
    try:
        async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
            message = parse_client_message(await receive_frame(websocket)).root
    except TimeoutError as error:
        raise InvalidMessageError(f"No message arrived within {AUTH_TIMEOUT_SECONDS} s") from error
    if not isinstance(message, AuthMessage):
        raise InvalidMessageError(f"The first message must have type='auth', got {message.type!r}")
    return message


async def _get_actor(realtime: Realtime, websocket: WebSocket, user_id: UUID) -> Actor:
    match websocket.query_params.multi_items():
        case [("albumId", album_id)]:
            return Actor(user_id, _parse_id(album_id), guest_photo_id=None)
        case [("photoId", photo_id)]:
            return await get_guest_actor(realtime.context, user_id=user_id, photo_id=_parse_id(photo_id))
    raise InvalidMessageError("The query must have exactly one of albumId and photoId")


def _parse_id(value: str) -> UUID:
    try:
        return UUID(value)
    except ValueError as error:
        raise InvalidMessageError("albumId and photoId must be UUIDs") from error
