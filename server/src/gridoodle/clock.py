from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    """The only source of the current time for product rules, so that tests and the dev entry can adjust it."""

    def now(self) -> datetime: ...


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)
