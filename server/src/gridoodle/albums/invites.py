from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.changes import lock_album, record_album_change
from gridoodle.albums.invite_attempts import ensure_attempt_allowed, normalize_address
from gridoodle.albums.invite_codes import generate_invite_code, parse_invite_codes
from gridoodle.albums.members import add_membership, is_banned
from gridoodle.albums.models import Album, AlbumBan, FailedInviteAttempt


async def join_by_invite(session: AsyncSession, *, user_id: UUID, text: str, host: str, now: datetime) -> Album | None:
    """Join the album whose code is in `text`, or count a failure and return None. The caller commits in both cases."""
    address = normalize_address(host)
    await ensure_attempt_allowed(session, user_id, address, now)
    for invite_code in parse_invite_codes(text):
        album = await lock_invited_album(session, invite_code)
        if album is not None and not await is_banned(session, album, user_id):
            await add_membership(session, album, user_id, now)
            return album
    session.add(FailedInviteAttempt(user_id=user_id, address=address, attempted_at=now))
    return None


async def lock_invited_album(session: AsyncSession, invite_code: str) -> Album | None:
    album_id = await session.scalar(select(Album.id).where(Album.invite_code == invite_code))
    album = None if album_id is None else await lock_album(session, album_id)
    return album if album is not None and album.invite_code == invite_code and album.deleted_at is None else None


async def generate_unused_invite_code(session: AsyncSession) -> str:
    while True:
        invite_code = generate_invite_code()
        if await session.scalar(select(Album.id).where(Album.invite_code == invite_code)) is None:
            return invite_code


async def replace_invite_code(session: AsyncSession, album: Album) -> None:
    """Invalidate the old code. Removed members may join with the new one, which they can only get from a member."""
    album.invite_code = await generate_unused_invite_code(session)
    await session.execute(delete(AlbumBan).where(AlbumBan.album_id == album.id))
    await record_album_change(session, album)
