from collections import deque

from gridoodle.realtime.channel import Notification, NotificationKind

LIVE_LIMIT_CHARACTERS = 256 * 1024
LIMIT_CHARACTERS = 1024 * 1024


class SendQueue:
    """What one connection has yet to be sent. Changes leave in sequence order, each exactly once.

    A change that cannot be sent as an event sets `needs_catch_up`, and nothing of the album leaves until
    `finish_catch_up`. A removed member therefore receives nothing that was committed after the removal.
    """

    def __init__(self, *, cursor: int, guest_photo_id: str | None) -> None:
        # The client has been sent every change up to this sequence number that it may see.
        self.cursor = cursor
        self.needs_catch_up = True
        # The people whose name and avatar the client has been sent.
        self.known_user_ids: set[str] = set()
        self._guest_photo_id = guest_photo_id
        self._notifications: list[Notification] = []
        self._acks: deque[tuple[int, str]] = deque()
        self._replies: list[str] = []
        self._character_count = 0

    @property
    def is_overflowing(self) -> bool:
        return self._character_count > LIMIT_CHARACTERS

    def add_notification(self, notification: Notification) -> None:
        if notification.kind == NotificationKind.LIVE and self._character_count > LIVE_LIMIT_CHARACTERS:
            return
        self._notifications.append(notification)
        self._character_count += _measure_notification(notification)

    def add_ack(self, sequence: int, text: str) -> None:
        """Hold `text` until the client has been sent the changes up to `sequence`."""
        self._acks.append((sequence, text))
        self._character_count += len(text)

    def add_reply(self, text: str) -> None:
        self._replies.append(text)
        self._character_count += len(text)

    def finish_catch_up(self, *, sequence: int, known_user_ids: set[str]) -> None:
        self.cursor = sequence
        self.known_user_ids = known_user_ids

    def take_replies(self) -> list[str]:
        replies, self._replies = self._replies, []
        self._character_count -= sum(map(len, replies))
        return replies

    def take_events(self) -> list[str]:
        """Remove and return the events that can be sent now."""
        events = self._take_notifications()
        while self._acks and self._acks[0][0] <= self.cursor:
            _, text = self._acks.popleft()
            self._character_count -= len(text)
            events.append(text)
        return events + self.take_replies() if self._replies else events

    def _take_notifications(self) -> list[str]:
        events = []
        taken_count = 0
        for notification in self._notifications:
            if self.needs_catch_up:
                break
            taken_count += 1
            self._character_count -= _measure_notification(notification)
            is_visible = self._guest_photo_id in (None, notification.photo_id)
            if notification.kind == NotificationKind.CHANGE:
                if notification.sequence <= self.cursor:
                    continue
                is_author_unknown = is_visible and notification.user_id not in self.known_user_ids
                if not notification.text or notification.sequence != self.cursor + 1 or is_author_unknown:
                    self.needs_catch_up = True
                    continue
                self.cursor = notification.sequence
            if is_visible:
                events.append(notification.text)
        del self._notifications[:taken_count]
        return events


def _measure_notification(notification: Notification) -> int:
    # The constant stands for the other fields, so that notifications without text are bounded too.
    return len(notification.text) + 128
