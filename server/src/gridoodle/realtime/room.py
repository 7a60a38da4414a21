from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import NamedTuple, Protocol

from gridoodle.realtime.channel import Notification


class Subscriber(Protocol):
    id: str
    album_id: str
    # The latest PRESENCE notification of this connection, or None while it is invisible.
    presence: Notification | None

    def deliver_change(self, change: Notification) -> None: ...

    def deliver_live(self, notifications: Sequence[Notification]) -> None: ...

    def invalidate_presence(self) -> None: ...

    def request_catch_up(self) -> None: ...


class Presence(NamedTuple):
    user_id: str
    photo_id: str
    received_at: float


@dataclass(eq=False)
class Room:
    """One album's connections to this process, and its viewers on all processes by connection ID."""

    subscribers: set[Subscriber] = field(default_factory=set)
    presences: dict[str, Presence] = field(default_factory=dict)
    # When live points were last delivered, in the event loop's time.
    live_delivered_at: float = 0

    def invalidate_presence(self) -> None:
        for subscriber in self.subscribers:
            subscriber.invalidate_presence()
