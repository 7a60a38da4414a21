import asyncio
import time

from gridoodle.realtime.channel import Notification, NotificationKind
from gridoodle.realtime.live_batcher import LiveBatcher
from gridoodle.realtime.relay import Relay
from gridoodle.realtime.room import Presence, Room, Subscriber

PRESENCE_REFRESH_SECONDS = 15
PRESENCE_TIMEOUT_SECONDS = 30


class Hub:
    """Routes the channel's notifications to this process's connections."""

    def __init__(self, relay: Relay) -> None:
        self._relay = relay
        self._rooms: dict[str, Room] = {}
        self._live_batcher = LiveBatcher()

    def subscribe(self, subscriber: Subscriber) -> Room:
        room = self._rooms.get(subscriber.album_id)
        if room is None:
            room = self._rooms[subscriber.album_id] = Room()
            self._relay.publish(Notification(NotificationKind.PRESENCE_QUERY, subscriber.album_id))
        room.subscribers.add(subscriber)
        return room

    def unsubscribe(self, subscriber: Subscriber) -> None:
        room = self._rooms[subscriber.album_id]
        room.subscribers.remove(subscriber)
        if not room.subscribers:
            del self._rooms[subscriber.album_id]
        if subscriber.presence:
            self._relay.publish(Notification(NotificationKind.LEAVE, subscriber.album_id, connection_id=subscriber.id))

    def dispatch(self, notification: Notification) -> None:
        room = self._rooms.get(notification.album_id)
        if room is None:
            return
        match notification.kind:
            case NotificationKind.LIVE:
                self._live_batcher.add_notification(room, notification)
            case NotificationKind.CHANGE:
                self._live_batcher.flush_room(room)
                for subscriber in room.subscribers:
                    subscriber.deliver_change(notification)
            case NotificationKind.PRESENCE:
                previous = room.presences.get(notification.connection_id)
                presence = Presence(notification.user_id, notification.photo_id, time.monotonic())
                room.presences[notification.connection_id] = presence
                if previous is None or previous.photo_id != presence.photo_id:
                    room.invalidate_presence()
            case NotificationKind.LEAVE:
                room.presences.pop(notification.connection_id, None)
                room.invalidate_presence()
            case NotificationKind.PRESENCE_QUERY:
                self._announce_presence(room)

    def resynchronize(self) -> None:
        for album_id, room in self._rooms.items():
            self._relay.publish(Notification(NotificationKind.PRESENCE_QUERY, album_id))
            for subscriber in room.subscribers:
                subscriber.request_catch_up()

    async def run_presence_refresh(self) -> None:
        while True:
            await asyncio.sleep(PRESENCE_REFRESH_SECONDS)
            self.refresh_presence(time.monotonic())

    def refresh_presence(self, now: float) -> None:
        """Repeat this process's viewers, and drop those whose process has stopped repeating them."""
        cutoff = now - PRESENCE_TIMEOUT_SECONDS
        for room in self._rooms.values():
            self._announce_presence(room)
            current = {key: presence for key, presence in room.presences.items() if presence.received_at > cutoff}
            if len(current) < len(room.presences):
                room.presences = current
                room.invalidate_presence()

    def _announce_presence(self, room: Room) -> None:
        for subscriber in room.subscribers:
            if subscriber.presence:
                self._relay.publish(subscriber.presence)
