import asyncio
from collections.abc import Sequence
from uuid import UUID, uuid4

from aiolimiter import AsyncLimiter
from fastapi import WebSocket

from gridoodle.doodles.errors import WriteUnavailableError
from gridoodle.doodles.rules import Actor, Origin, Request
from gridoodle.doodles.schemas import BaseOperation
from gridoodle.doodles.writer import Outcome
from gridoodle.errors import ApiError
from gridoodle.realtime.channel import Notification, NotificationKind
from gridoodle.realtime.messages import (
    AckEvent,
    CancelStrokeMessage,
    CloseCode,
    ErrorEvent,
    LiveStrokeMessage,
    PingMessage,
    PongEvent,
    PresenceMessage,
    serialize_stroke_event,
)
from gridoodle.realtime.parser import InvalidMessageError, parse_client_message
from gridoodle.realtime.sender import Sender
from gridoodle.realtime.service import Realtime
from gridoodle.realtime.sockets import close_socket, get_close_code, receive_frame

# A message costs one unit, and one more for each KB. Past either limit the server stops reading, and refuses nothing.
RATE_LIMIT_UNITS = 2500
RATE_LIMIT_SECONDS = 5
MAX_UNCOMMITTED_OPERATIONS = 64
MAX_FRAMES_PER_TURN = 16
DRAIN_TIMEOUT_SECONDS = 2


class Connection:
    """One authenticated socket: a subscriber of the hub, and a client of the writer."""

    def __init__(self, realtime: Realtime, websocket: WebSocket, actor: Actor, last_sequence: int | None) -> None:
        self.id = uuid4().hex
        self.actor = actor
        self.album_id = str(actor.album_id)
        self._user_id = str(actor.user_id)
        self.presence: Notification | None = None
        self._realtime = realtime
        self._websocket = websocket
        self._sender = Sender(realtime, websocket, actor, last_sequence)
        self._rate_limiter = AsyncLimiter(RATE_LIMIT_UNITS, RATE_LIMIT_SECONDS)
        self._operation_semaphore = asyncio.Semaphore(MAX_UNCOMMITTED_OPERATIONS)
        self._close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    @property
    def is_closing(self) -> bool:
        return self._close_code.done() or self._sender.is_draining

    async def serve(self, *, token_lifetime_seconds: float) -> None:
        """Exchange messages until either side ends the connection."""
        expiry = asyncio.get_running_loop().call_later(token_lifetime_seconds, self._close, CloseCode.UNAUTHENTICATED)
        # Subscribing precedes the first snapshot, so no change can fall between the two.
        room = self._realtime.hub.subscribe(self)
        tasks = [asyncio.create_task(self._sender.run(room)), asyncio.create_task(self._receive_messages())]
        for task in tasks:
            task.add_done_callback(self._close_after_task)
        try:
            code = await self._close_code
        finally:
            expiry.cancel()
            self._realtime.hub.unsubscribe(self)
            for task in tasks:
                task.cancel()
        await asyncio.wait(tasks)
        await close_socket(self._websocket, code, self._sender.queue.take_replies())

    def deliver_change(self, change: Notification) -> None:
        self._sender.queue.add_change(change)
        self._wake_sender()

    def deliver_live(self, notifications: Sequence[Notification]) -> None:
        self._sender.queue.add_live(notifications, excluded_connection_id=self.id)
        self._sender.wake()

    def invalidate_presence(self) -> None:
        self._sender.invalidate_presence()

    def request_catch_up(self) -> None:
        self._sender.queue.request_catch_up()
        self._sender.wake()

    def report_outcome(self, operation_id: int, outcome: Outcome) -> None:
        self._operation_semaphore.release()
        if isinstance(outcome, ApiError):
            self._send_error(outcome, operation_id)
        else:
            self._sender.queue.add_ack(outcome, AckEvent(operation_id=operation_id).model_dump_json())
            self._wake_sender()

    async def _receive_messages(self) -> CloseCode:
        frame_count = 0
        while True:
            frame = await receive_frame(self._websocket)
            await self._rate_limiter.acquire(1 + len(frame) // 1024)
            await self._sender.access_verified.wait()
            try:
                await self._handle_frame(frame)
            except InvalidMessageError as error:
                self._send_error(error, error.operation_id)
            # Buffered frames are received without suspending, so a backlog would starve the writer and other sockets.
            frame_count += 1
            if frame_count % MAX_FRAMES_PER_TURN == 0:
                await asyncio.sleep(0)

    async def _handle_frame(self, frame: str | bytes) -> None:
        match message := parse_client_message(frame).root:
            case LiveStrokeMessage() | CancelStrokeMessage():
                self._publish(NotificationKind.LIVE, message.photo_id, serialize_stroke_event(message, self._user_id))
            case BaseOperation():
                await self._operation_semaphore.acquire()
                origin = Origin(self.id, self._sender.first_sequence)
                self._realtime.writer.submit(self, Request(self.actor, origin, message))
            case PresenceMessage():
                self.presence = self._publish(NotificationKind.PRESENCE, message.photo_id or self.actor.guest_photo_id)
            case PingMessage():
                self._sender.queue.add_reply(PongEvent().model_dump_json())
                self._wake_sender()
            case _:
                raise InvalidMessageError(f"type={message.type!r} is only valid as the first message")

    def _publish(self, kind: NotificationKind, photo_id: UUID | None, text: str = "") -> Notification:
        if self.actor.guest_photo_id not in (None, photo_id):
            raise InvalidMessageError(f"photoId must be {self.actor.guest_photo_id} on this connection")
        notification = Notification(
            kind,
            album_id=self.album_id,
            photo_id=str(photo_id or ""),
            user_id=self._user_id,
            connection_id=self.id,
            text=text,
        )
        self._realtime.relay.publish(notification)
        return notification

    def _send_error(self, error: ApiError, operation_id: int | None) -> None:
        is_retryable = isinstance(error, WriteUnavailableError)
        event = ErrorEvent(operation_id=operation_id, code=error.code, message=str(error), is_retryable=is_retryable)
        self._sender.queue.add_reply(event.model_dump_json())
        if is_retryable and not self._sender.is_draining:
            # Without their acks, the client would resend committed updates, possibly over another phone's.
            self._sender.is_draining = True
            asyncio.get_running_loop().call_later(DRAIN_TIMEOUT_SECONDS, self._close, CloseCode.TRY_AGAIN_LATER)
        self._wake_sender()

    def _wake_sender(self) -> None:
        self._sender.wake()
        if self._sender.queue.is_overflowing:
            self._close(CloseCode.SLOW_CONSUMER)

    def _close_after_task(self, task: asyncio.Task[CloseCode]) -> None:
        if not task.cancelled():
            error = task.exception()
            self._close(get_close_code(error) if error else task.result())

    def _close(self, code: CloseCode) -> None:
        if not self._close_code.done():
            self._close_code.set_result(code)
