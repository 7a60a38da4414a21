import unicodedata
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.access import (
    ensure_album_editable,
    ensure_album_owner,
    get_member_album,
    lock_member_album,
    select_member_albums,
)
from gridoodle.albums.changes import record_album_change, record_album_edit
from gridoodle.albums.errors import InvalidTitleError
from gridoodle.albums.invites import generate_unused_invite_code
from gridoodle.albums.members import add_membership
from gridoodle.albums.models import Album
from gridoodle.errors import IdConflictError
from gridoodle.pagination import decode_cursor, encode_cursor
from gridoodle.text import count_graphemes
from gridoodle.users.models import User

MAX_TITLE_LENGTH = 40


def normalize_title(text: str) -> str:
    title = " ".join(text.split())
    if any(unicodedata.category(character) == "Cc" for character in title):
        raise InvalidTitleError("title must not contain control characters")
    length = count_graphemes(title)
    if not 1 <= length <= MAX_TITLE_LENGTH:
        raise InvalidTitleError(f"title must have 1 to {MAX_TITLE_LENGTH} characters, but has {length}")
    return title


async def create_album(session: AsyncSession, user: User, *, album_id: UUID, title: str, now: datetime) -> Album:
    """Idempotent for the album's owner: a repeated `album_id` returns the album as it is now."""
    statement = insert(Album).values(
        id=album_id,
        owner_id=user.id,
        title=normalize_title(title),
        invite_code=await generate_unused_invite_code(session),
        last_edit_at=now,
        created_at=now,
    )
    if album := await session.scalar(statement.on_conflict_do_nothing(index_elements=[Album.id]).returning(Album)):
        await add_membership(session, album, user.id, now)
        return album
    if (await session.get_one(Album, album_id)).owner_id != user.id:
        raise IdConflictError(f"id={album_id} is already in use")
    return await get_member_album(session, album_id, user.id)


async def list_albums(
    session: AsyncSession, user: User, *, cursor: str | None, limit: int
) -> tuple[Sequence[Album], str | None]:
    """Return one page, most recently edited first, and the cursor of the next page."""
    statement = select_member_albums(user.id).order_by(Album.last_edit_at.desc(), Album.id.desc()).limit(limit + 1)
    if cursor:
        statement = statement.where(tuple_(Album.last_edit_at, Album.id) < decode_cursor(cursor))
    albums = (await session.scalars(statement)).all()
    page = albums[:limit]
    return page, encode_cursor(page[-1].last_edit_at, page[-1].id) if len(albums) > limit else None


async def lock_owned_album(session: AsyncSession, user: User, album_id: UUID) -> Album:
    album = await lock_member_album(session, album_id, user.id)
    ensure_album_owner(album, user.id)
    return album


async def rename_album(session: AsyncSession, user: User, *, album_id: UUID, title: str, now: datetime) -> Album:
    album = await lock_owned_album(session, user, album_id)
    new_title = normalize_title(title)
    if album.title != new_title:
        ensure_album_editable(album, is_premium=user.is_premium(now))
        album.title = new_title
        await record_album_edit(session, album, now)
    return album


async def keep_album(session: AsyncSession, user: User, album_id: UUID, now: datetime) -> Album:
    album = await lock_member_album(session, album_id, user.id)
    ensure_album_editable(album, is_premium=user.is_premium(now))
    await record_album_edit(session, album, now)
    return album


async def delete_album(session: AsyncSession, user: User, album_id: UUID, now: datetime) -> None:
    """End all access at once. The cleanup job removes the rows and objects later."""
    album = await lock_owned_album(session, user, album_id)
    album.deleted_at = now
    await record_album_change(session, album)
