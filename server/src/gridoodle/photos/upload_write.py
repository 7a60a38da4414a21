"""Writes and announces an upload in one statement, because the doodles of its album wait for the lock."""

from collections.abc import Awaitable, Callable
from contextlib import suppress
from uuid import UUID

from asyncpg import UniqueViolationError
from sqlalchemy import Select, bindparam, exists, insert, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.changes import lock_album
from gridoodle.albums.models import Album
from gridoodle.albums.schemas import AlbumSummary
from gridoodle.context import AppContext
from gridoodle.errors import IdConflictError
from gridoodle.photos.models import Photo
from gridoodle.photos.schemas import PhotoResponse
from gridoodle.photos.upload_schemas import PhotoChange, UploadResponse
from gridoodle.photos.upload_session import acquire_upload_lock, open_upload_session
from gridoodle.realtime.channel import SEND_PAYLOADS, Notification, NotificationKind, encode_payloads
from gridoodle.realtime.messages import PhotoEvent
from gridoodle.storage.base import ObjectStorage


class StaleAlbumError(Exception):
    """Another transaction changed the album after it was read. Nothing was written."""


_album_parameters = {
    column.key: bindparam(f"new_album_{column.key}", type_=column.type)
    for column in (Album.sequence, Album.last_edit_at, Album.purge_warned_at)
}
# Every column is bound, so the defaults of the model do not apply.
_photo_parameters = {
    column.key: bindparam(f"new_photo_{column.key}", type_=column.type) for column in Photo.__table__.c
}
# After waiting for a lock, PostgreSQL compares the sequence of the row's latest version.
_changed_album = (
    update(Album)
    .where(Album.id == _photo_parameters["album_id"], Album.sequence == _album_parameters["sequence"] - 1)
    .values(_album_parameters)
    .returning(Album.id)
    .cte()
)
_is_current = exists(_changed_album.select())
INSERT_PHOTO = SEND_PAYLOADS.where(_is_current).add_cte(
    insert(Photo).from_select(list(_photo_parameters), select(*_photo_parameters.values()).where(_is_current)).cte()
)
UPDATE_ORIGINAL = SEND_PAYLOADS.where(_is_current).add_cte(
    update(Photo)
    .where(_is_current, Photo.id == _photo_parameters["id"])
    .values(original_key=_photo_parameters["original_key"])
    .cte()
)


async def run_upload_write(
    context: AppContext, album_id: UUID, read_and_write: Callable[[AsyncSession], Awaitable[UploadResponse]]
) -> UploadResponse:
    """Try `read_and_write` without a lock. After a conflict, run it again under the album's lock."""
    # Held for both attempts, because the second would otherwise make the next upload to the album stale too.
    async with acquire_upload_lock(context):
        with suppress(StaleAlbumError):
            async with open_upload_session(context) as session:
                return await read_and_write(session)
        async with context.session_factory.begin() as session:
            await lock_album(session, album_id)
            return await read_and_write(session)


async def write_photo_change(
    session: AsyncSession,
    statement: Select[object],
    *,
    storage: ObjectStorage,
    album: Album,
    photo: Photo,
    summary: AlbumSummary | None = None,
) -> UploadResponse:
    """Give the change the sequence number after `album.sequence`, or raise StaleAlbumError if that is taken.

    `statement` is INSERT_PHOTO or UPDATE_ORIGINAL. It takes the new values from `album` and `photo`.
    """
    # The session would otherwise flush their changes without the comparison.
    session.expunge_all()
    album.sequence += 1
    photo_response = PhotoResponse.from_photo(photo, storage)
    # No client shows a removed photo, so it has no change to apply, and the empty `text` causes a catch-up.
    change = PhotoChange(sequence=album.sequence, summary=summary) if photo.removed_at is None else None
    text = PhotoEvent(**dict(change), photo=photo_response).model_dump_json() if change else ""
    # Without `photo_id`, no link guest receives the event.
    notification = Notification(
        NotificationKind.CHANGE, album_id=str(album.id), sequence=album.sequence, user_id=str(photo.added_by), text=text
    )
    parameters = {
        **{parameter.key: getattr(album, name) for name, parameter in _album_parameters.items()},
        **{parameter.key: getattr(photo, name) for name, parameter in _photo_parameters.items()},
        "payloads": encode_payloads([notification]),
    }
    try:
        result = await session.execute(statement, parameters)
    except IntegrityError as error:
        # The same ID in the same album would have made the album stale.
        if isinstance(error.driver_exception, UniqueViolationError):
            raise IdConflictError(f"id={photo.id} is already in use") from error
        raise
    if result.first() is None:
        raise StaleAlbumError(f"Album id={album.id} changed after sequence={album.sequence - 1} was read")
    return UploadResponse(**dict(photo_response), change=change)
