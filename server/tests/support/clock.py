from datetime import UTC, datetime


class FrozenClock:
    """Returns a constant time, by default on a Wednesday, until a test changes it."""

    def __init__(self, now=datetime(2027, 3, 3, 12, tzinfo=UTC)):
        self._now = now

    def now(self):
        return self._now

    def set(self, now):
        self._now = now

    def advance(self, duration):
        self._now += duration
