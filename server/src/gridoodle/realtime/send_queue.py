from collections.abc import Sequence, Set

from gridoodle.realtime.channel import Notification

LIVE_LIMIT_CHARACTERS = 256 * 1024
LIMIT_CHARACTERS = 1024 * 1024


class SendQueue:
    """What one connection has yet to be sent. Changes leave in sequence order, each exactly once.

    A change that cannot be sent as an event sets `needs_catch_up`, and nothing of the album leaves before
    that catch-up. A removed member therefore receives nothing that was committed after the removal.
    """

    def __init__(self, *, cursor: int, guest_photo_id: str | None) -> None:
        # The client has been sent every change up to this sequence number that it may see.
        self.cursor = cursor
        # The people whose name and avatar the client has been sent.
        self.known_user_ids: Set[str] = frozenset()
        self._guest_photo_id = guest_photo_id
        self._is_catch_up_requested = True
        # The latest change that was announced without an event.
        self._required_sequence = 0
        # Lists, because an empty deque takes 760 bytes of every idle connection.
        self._changes: list[Notification] = []
        self._live_events: list[str] = []
        self._acks: list[tuple[int, str]] = []
        self._replies: list[str] = []
        self._character_count = 0

    @property
    def is_overflowing(self) -> bool:
        return self._character_count > LIMIT_CHARACTERS

    @property
    def has_acks(self) -> bool:
        return bool(self._acks)

    @property
    def needs_catch_up(self) -> bool:
        return self._is_catch_up_requested or self._required_sequence > self.cursor

    def request_catch_up(self) -> None:
        self._is_catch_up_requested = True

    def begin_catch_up(self) -> None:
        """Call before reading the snapshot, so that a change that arrives during the read is not forgotten."""
        self._is_catch_up_requested = False
        self._required_sequence = 0

    def finish_catch_up(self, *, sequence: int, known_user_ids: Set[str]) -> None:
        self.cursor = sequence
        self.known_user_ids = known_user_ids

    def add_change(self, change: Notification) -> None:
        if change.text:
            self._changes.append(change)
            self._character_count += len(change.text)
        else:
            self._required_sequence = max(self._required_sequence, change.sequence)

    def add_live(self, notifications: Sequence[Notification], *, excluded_connection_id: str) -> None:
        """Live points are dropped if they would take the backlog past LIVE_LIMIT_CHARACTERS."""
        events = [
            notification.text
            for notification in notifications
            if notification.connection_id != excluded_connection_id
            and self._guest_photo_id in (None, notification.photo_id)
        ]
        character_count = self._character_count + sum(map(len, events))
        if character_count <= LIVE_LIMIT_CHARACTERS:
            self._live_events += events
            self._character_count = character_count

    def add_ack(self, sequence: int, text: str) -> None:
        """Hold `text` until the client has been sent the changes up to `sequence`."""
        self._acks.append((sequence, text))
        self._character_count += len(text)

    def add_reply(self, text: str) -> None:
        self._replies.append(text)
        self._character_count += len(text)

    def take_replies(self) -> list[str]:
        replies, self._replies = self._replies, []
        self._character_count -= sum(map(len, replies))
        return replies

    def take_events(self) -> list[str]:
        """Remove and return the events that can be sent now."""
        events = [] if self.needs_catch_up else self._take_live_events() + self._take_changes()
        while self._acks and self._acks[0][0] <= self.cursor:
            _, text = self._acks.pop(0)
            self._character_count -= len(text)
            events.append(text)
        return events + self.take_replies() if self._replies else events

    def _take_live_events(self) -> list[str]:
        events, self._live_events = self._live_events, []
        self._character_count -= sum(map(len, events))
        return events

    def _take_changes(self) -> list[str]:
        events = []
        while self._changes:
            _, _, sequence, photo_id, user_id, _, text = self._changes.pop(0)
            self._character_count -= len(text)
            if sequence <= self.cursor:
                continue
            is_visible = self._guest_photo_id in (None, photo_id)
            if sequence > self.cursor + 1 or (is_visible and user_id not in self.known_user_ids):
                self.request_catch_up()
                break
            self.cursor = sequence
            if is_visible:
                events.append(text)
        return events
