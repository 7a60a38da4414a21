"""The steps of a write to an album: lock it, change it, record the change.

Doodles and uploads read without the lock and compare the sequence number instead, so every change must take one.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.models import Album
from gridoodle.realtime.channel import notify_album_changed

LOCK_ALBUM = (
    select(Album)
    .where(Album.id == bindparam("album_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_album(session: AsyncSession, album_id: UUID) -> Album | None:
    """Take the row lock that orders all changes to the album. Lock several albums in ID order."""
    return await session.scalar(LOCK_ALBUM, {"album_id": album_id})


async def record_album_change(session: AsyncSession, album: Album) -> None:
    """Give the change the next sequence number and notify connected clients on commit. `album` must be locked."""
    album.sequence += 1
    await notify_album_changed(session, album_id=album.id, sequence=album.sequence)


def restart_cleanup_period(album: Album, now: datetime) -> None:
    album.last_edit_at = now
    album.purge_warned_at = None


async def record_album_edit(session: AsyncSession, album: Album, now: datetime) -> None:
    """Record a change that counts as an edit."""
    restart_cleanup_period(album, now)
    await record_album_change(session, album)
