import asyncio
from uuid import UUID

from fastapi import WebSocket

from gridoodle.doodles.rules import Actor
from gridoodle.realtime.messages import CloseCode, PresenceEvent, Viewer
from gridoodle.realtime.room import Room
from gridoodle.realtime.send_queue import SendQueue
from gridoodle.realtime.service import Realtime
from gridoodle.realtime.sockets import send_events

CATCH_UP_TIMEOUT_SECONDS = 30
EMPTY_PRESENCE_TEXT = PresenceEvent(viewers=[]).model_dump_json()


class Sender:
    """Writes one connection's queue to its socket. Only this task waits for a slow client."""

    def __init__(self, realtime: Realtime, websocket: WebSocket, actor: Actor, last_sequence: int | None) -> None:
        self._guest_photo_id = str(actor.guest_photo_id) if actor.guest_photo_id else None
        self.queue = SendQueue(cursor=last_sequence or 0, guest_photo_id=self._guest_photo_id)
        # Set while no album change since the latest snapshot can have revoked the user's access.
        self.access_verified = asyncio.Event()
        # The album's sequence number in the first snapshot, once `access_verified` has been set.
        self.first_sequence = 0
        # Once set, `run` ends when it has sent the queued acks.
        self.is_draining = False
        self._has_snapshot = False
        self._has_cursor = last_sequence is not None
        self._realtime = realtime
        self._websocket = websocket
        self._actor = actor
        self._has_work = asyncio.Event()
        self._is_presence_stale = False
        self._presence_text = EMPTY_PRESENCE_TEXT
        self._shared_photo_description: str | None = None

    def wake(self) -> None:
        self._has_work.set()
        if self.queue.needs_catch_up:
            self.access_verified.clear()

    def invalidate_presence(self) -> None:
        self._is_presence_stale = True
        self.wake()

    async def run(self, room: Room) -> CloseCode:
        while True:
            self._has_work.clear()
            if self.queue.needs_catch_up:
                if not await self._catch_up():
                    return CloseCode.RESET
                if not self.queue.needs_catch_up:
                    self.access_verified.set()
            events = self.queue.take_events()
            if self.queue.needs_catch_up:
                self.wake()
            elif self._is_presence_stale:
                events += self._take_presence_events(room)
            if events:
                await send_events(self._websocket, events)
            if self.is_draining and not self.queue.has_acks:
                return CloseCode.TRY_AGAIN_LATER
            await self._has_work.wait()

    async def _catch_up(self) -> bool:
        """Send a `sync` event. Return False if the client must reload over HTTP."""
        async with asyncio.timeout(CATCH_UP_TIMEOUT_SECONDS):
            await self._realtime.listener.subscribed.wait()
            self.queue.begin_catch_up()
            cursor = self.queue.cursor if self._has_cursor else None
            snapshot = await self._realtime.snapshot_reader.read_snapshot(self._actor, cursor)
        event = snapshot.event
        if not self._has_snapshot:
            self.first_sequence = event.sequence
        self._has_snapshot = self._has_cursor = True
        self.queue.finish_catch_up(sequence=event.sequence, known_user_ids=snapshot.known_user_ids)
        self._is_presence_stale = True

        description = snapshot.describe_shared_photo()
        # A guest is not told about a change elsewhere in the album, not even that there was one.
        if event.album or event.items or event.is_reset or description != self._shared_photo_description:
            self._shared_photo_description = description
            await send_events(self._websocket, [snapshot.text])
        return not event.is_reset

    def _take_presence_events(self, room: Room) -> list[str]:
        self._is_presence_stale = False
        visible_user_ids = self.queue.known_user_ids - {str(self._actor.user_id)}
        pairs = {
            (user_id, photo_id)
            for user_id, photo_id, _ in room.presences.values()
            if user_id in visible_user_ids and self._guest_photo_id in (None, photo_id)
        }
        viewers = [
            Viewer(user_id=UUID(user_id), photo_id=UUID(photo_id) if photo_id else None)
            for user_id, photo_id in sorted(pairs)
        ]
        text = PresenceEvent(viewers=viewers).model_dump_json()
        if text == self._presence_text:
            return []
        self._presence_text = text
        return [text]
