from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from gridoodle.albums.models import Album, Membership
from gridoodle.users.models import User

PURGE_AGE = timedelta(days=45)
WARNING_PERIOD = timedelta(days=7)
WARNING_AGE = PURGE_AGE - WARNING_PERIOD


def get_expiry_time(album: Album) -> datetime | None:
    """Return when a warned album loses its originals, unless it is edited or has a premium member by then."""
    if album.purge_warned_at is None or album.originals_purged_at is not None:
        return None
    return max(album.last_edit_at + PURGE_AGE, album.purge_warned_at + WARNING_PERIOD)


def has_premium_member_after(instant: datetime | SQLColumnExpression[datetime | None]) -> ColumnElement[bool]:
    return (
        exists()
        .where(Membership.album_id == Album.id, User.id == Membership.user_id, User.premium_until > instant)
        .correlate(Album)
    )
