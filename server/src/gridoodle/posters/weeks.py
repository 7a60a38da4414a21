from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DAYS_PER_WEEK = 7
POSTER_TIME = time(19)


@dataclass(frozen=True)
class LocalDay:
    """A calendar day in a timezone, as a position in its Monday-to-Sunday week."""

    week_start: date
    day_index: int
    timezone: ZoneInfo

    @property
    def week_starts_at(self) -> datetime:
        return datetime.combine(self.week_start, time.min, self.timezone).astimezone(UTC)

    @property
    def poster_due_at(self) -> datetime:
        sunday = self.week_start + timedelta(days=DAYS_PER_WEEK - 1)
        return datetime.combine(sunday, POSTER_TIME, self.timezone).astimezone(UTC)


def get_local_day(instant: datetime, timezone_name: str) -> LocalDay:
    timezone = ZoneInfo(timezone_name)
    local_date = instant.astimezone(timezone).date()
    day_index = local_date.weekday()
    return LocalDay(week_start=local_date - timedelta(days=day_index), day_index=day_index, timezone=timezone)
