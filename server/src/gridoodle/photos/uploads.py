"""Adding photos and originals.

An upload is checked twice: before decoding, to refuse it cheaply, and again under the album's lock, where the answer
is final. No database connection is held in between, while images are processed and stored.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.access import SELECT_MEMBER_ALBUM, ensure_album_editable
from gridoodle.albums.changes import lock_album, record_album_change, record_album_edit
from gridoodle.albums.errors import AlbumNotFoundError
from gridoodle.albums.models import Album, Membership
from gridoodle.context import AppContext
from gridoodle.database import acquire_transaction_lock
from gridoodle.errors import IdConflictError
from gridoodle.photos.access import get_member_photo
from gridoodle.photos.cells import choose_free_cell
from gridoodle.photos.errors import ForeignPhotoError, OriginalsPurgedError, PhotoNotFoundError
from gridoodle.photos.images import normalize_original, normalize_preview, process_image
from gridoodle.photos.models import Photo
from gridoodle.photos.schemas import AddPhotoForm, OriginalForm
from gridoodle.photos.upload_transaction import begin_upload_transaction
from gridoodle.storage.uploads import store_images
from gridoodle.users.models import User
from gridoodle.users.service import get_signed_in_user

# An earlier `addedAt` comes from a wrong clock and not from a phone that was offline.
MAX_OFFLINE_DURATION = timedelta(days=365)

SELECT_ALBUM_AND_MEMBER = SELECT_MEMBER_ALBUM.add_columns(User).join_from(Membership, User)
SELECT_GRID_AND_DUPLICATE = select(Photo).where(
    ((Photo.album_id == bindparam("album_id")) & Photo.removed_at.is_(None)) | (Photo.id == bindparam("photo_id"))
)


@dataclass(frozen=True)
class FreeCell:
    album: Album
    index: int


async def add_photo(context: AppContext, user_id: UUID, form: AddPhotoForm) -> Photo:
    """Idempotent for the member who added the photo with `form.id`."""
    now = context.clock.now()
    is_plausible_time = form.added_at is not None and now - MAX_OFFLINE_DURATION < form.added_at < now
    added_at = form.added_at.astimezone(UTC) if form.added_at is not None and is_plausible_time else now
    async with begin_upload_transaction(context) as session:
        outcome = await find_duplicate_or_free_cell(session, user_id, form, added_at=added_at, now=now)
    if isinstance(outcome, Photo):
        return outcome

    previews = await process_image(normalize_preview, form.preview.file)
    images = {"thumbnail": previews.thumbnail, "preview": previews.preview}
    if form.original is not None:
        images["original"] = await process_image(normalize_original, form.original.file)

    async with (
        store_images(context, f"photos/{form.id}", images) as keys,
        begin_upload_transaction(context, locked_album_id=form.album_id) as session,
    ):
        await lock_album(session, form.album_id)
        # The album's lock does not cover the same photo ID sent to another album.
        await acquire_transaction_lock(session, f"photo:{form.id}")
        outcome = await find_duplicate_or_free_cell(session, user_id, form, added_at=added_at, now=now)
        if isinstance(outcome, Photo):
            return outcome
        photo = Photo(
            id=form.id,
            album_id=form.album_id,
            added_by=user_id,
            cell_index=outcome.index,
            source=form.source,
            thumbnail_key=keys.pop("thumbnail"),
            preview_key=keys.pop("preview"),
            original_key=keys.pop("original", None) if outcome.album.originals_purged_at is None else None,
            width=previews.preview.width,
            height=previews.preview.height,
            added_at=added_at,
        )
        session.add(photo)
        await record_album_edit(session, outcome.album, now)
        return photo


async def find_duplicate_or_free_cell(
    session: AsyncSession, user_id: UUID, form: AddPhotoForm, *, added_at: datetime, now: datetime
) -> Photo | FreeCell:
    row = (await session.execute(SELECT_ALBUM_AND_MEMBER, {"album_id": form.album_id, "user_id": user_id})).first()
    if row is None:
        await get_signed_in_user(session, user_id)
        raise AlbumNotFoundError(form.album_id)
    album, user = row
    photos = (await session.scalars(SELECT_GRID_AND_DUPLICATE, {"album_id": album.id, "photo_id": form.id})).all()
    if duplicate := next((photo for photo in photos if photo.id == form.id), None):
        if (duplicate.added_by, duplicate.album_id) != (user_id, album.id):
            raise IdConflictError(f"id={form.id} is already in use")
        return duplicate
    ensure_album_editable(album, is_premium=user.is_premium(now), edited_at=added_at)
    return FreeCell(album, choose_free_cell(photos, form.cell_index))


async def add_original(context: AppContext, user_id: UUID, photo_id: UUID, form: OriginalForm) -> Photo:
    """Store the first original that arrives. A later one changes nothing."""
    async with begin_upload_transaction(context) as session:
        _, photo = await get_photo_for_original(session, user_id, photo_id)
    if photo.original_key is not None:
        return photo

    images = {"original": await process_image(normalize_original, form.original.file)}
    async with (
        store_images(context, f"photos/{photo_id}", images) as keys,
        begin_upload_transaction(context, locked_album_id=photo.album_id) as session,
    ):
        await lock_album(session, photo.album_id)
        album, photo = await get_photo_for_original(session, user_id, photo_id)
        if photo.original_key is None:
            photo.original_key = keys.pop("original")
            await record_album_change(session, album)
        return photo


async def get_photo_for_original(session: AsyncSession, user_id: UUID, photo_id: UUID) -> tuple[Album, Photo]:
    try:
        # A removed photo can be restored, and should then have its original.
        album, photo = await get_member_photo(session, photo_id, user_id, include_removed=True)
    except PhotoNotFoundError:
        await get_signed_in_user(session, user_id)
        raise
    if photo.added_by != user_id:
        raise ForeignPhotoError(f"Only the member who added photo id={photo_id} may upload its original")
    if album.originals_purged_at is not None:
        raise OriginalsPurgedError("The album's originals were removed, so it accepts no more")
    return album, photo
