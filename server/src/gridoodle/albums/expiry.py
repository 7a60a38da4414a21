from datetime import datetime, timedelta

from gridoodle.albums.models import Album

PURGE_AGE = timedelta(days=45)
WARNING_PERIOD = timedelta(days=7)
WARNING_AGE = PURGE_AGE - WARNING_PERIOD


def get_expiry_time(album: Album) -> datetime | None:
    """Return when a warned album loses its originals, unless it is edited or has a premium member by then."""
    if album.purge_warned_at is None or album.originals_purged_at is not None:
        return None
    return max(album.last_edit_at + PURGE_AGE, album.purge_warned_at + WARNING_PERIOD)
