import asyncio
from typing import NamedTuple

from gridoodle.realtime.channel import Notification
from gridoodle.realtime.room import Room

# A batch costs one frame for each member, so a process with many active rooms sends each of them fewer batches.
MIN_INTERVAL_SECONDS = 0.033
MAX_INTERVAL_SECONDS = 0.15
INTERVAL_SECONDS_PER_ROOM = 0.003


class LiveBatch(NamedTuple):
    notifications: list[Notification]
    timer: asyncio.TimerHandle


class LiveBatcher:
    """Delivers each room's live points at most once in an interval, or earlier when they can share a frame."""

    def __init__(self) -> None:
        self._batches: dict[Room, LiveBatch] = {}
        self._loop = asyncio.get_running_loop()

    def add_notification(self, room: Room, notification: Notification) -> None:
        if batch := self._batches.get(room):
            batch.notifications.append(notification)
            return
        interval = min(max(len(self._batches) * INTERVAL_SECONDS_PER_ROOM, MIN_INTERVAL_SECONDS), MAX_INTERVAL_SECONDS)
        timer = self._loop.call_at(room.live_delivered_at + interval, self.flush_room, room)
        self._batches[room] = LiveBatch([notification], timer)

    def flush_room(self, room: Room) -> None:
        if batch := self._batches.pop(room, None):
            batch.timer.cancel()
            room.live_delivered_at = self._loop.time()
            for subscriber in room.subscribers:
                subscriber.deliver_live(batch.notifications)
