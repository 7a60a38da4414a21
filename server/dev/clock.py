from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at the system clock's rate from wherever it was last set."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)
