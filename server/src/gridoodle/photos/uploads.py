"""Adding photos and originals.

An upload is checked twice: before decoding, to refuse it cheaply, and again just before it is written, where the
answer is final. No database connection is held in between, while images are processed and stored.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.access import SELECT_MEMBER_ALBUM, ensure_album_editable
from gridoodle.albums.changes import restart_cleanup_period
from gridoodle.albums.errors import AlbumNotFoundError
from gridoodle.albums.expiry import has_premium_member_after
from gridoodle.albums.models import Album, Membership
from gridoodle.albums.responses import summarize_album
from gridoodle.context import AppContext
from gridoodle.errors import IdConflictError
from gridoodle.photos.access import get_member_photo
from gridoodle.photos.cells import choose_free_cell
from gridoodle.photos.errors import ForeignPhotoError, OriginalsPurgedError, PhotoNotFoundError
from gridoodle.photos.images import normalize_original, normalize_preview, process_image
from gridoodle.photos.models import CENTERED_CROP_OFFSET, Photo
from gridoodle.photos.schemas import AddPhotoForm, OriginalForm
from gridoodle.photos.upload_schemas import UploadResponse
from gridoodle.photos.upload_session import acquire_upload_lock, open_upload_session
from gridoodle.photos.upload_write import INSERT_PHOTO, UPDATE_ORIGINAL, run_upload_write, write_photo_change
from gridoodle.storage.uploads import store_images
from gridoodle.users.models import User
from gridoodle.users.service import get_signed_in_user

# An earlier `addedAt` comes from a wrong clock and not from a phone that was offline.
MAX_OFFLINE_DURATION = timedelta(days=365)

SELECT_ALBUM_AND_MEMBER = SELECT_MEMBER_ALBUM.join_from(Membership, User).add_columns(
    User, has_premium_member_after(bindparam("now"))
)
SELECT_GRID_AND_DUPLICATE = select(Photo).where(
    ((Photo.album_id == bindparam("album_id")) & Photo.removed_at.is_(None)) | (Photo.id == bindparam("photo_id"))
)


@dataclass(frozen=True)
class InsertPlan:
    album: Album
    cell_index: int
    photo_count: int
    has_premium_member: bool


async def add_photo(context: AppContext, user_id: UUID, form: AddPhotoForm) -> UploadResponse:
    """Idempotent for the member who added the photo with `form.id`."""
    now = context.clock.now()
    is_plausible_time = form.added_at is not None and now - MAX_OFFLINE_DURATION < form.added_at < now
    added_at = form.added_at.astimezone(UTC) if form.added_at is not None and is_plausible_time else now
    async with acquire_upload_lock(context), open_upload_session(context) as session:
        outcome = await find_duplicate_or_plan_insert(session, user_id, form, added_at=added_at, now=now)
    if isinstance(outcome, Photo):
        return UploadResponse.from_photo(outcome, context.storage)

    previews = await process_image(normalize_preview, form.preview.file)
    images = {"thumbnail": previews.thumbnail, "preview": previews.preview}
    if form.original is not None:
        images["original"] = await process_image(normalize_original, form.original.file)

    async def insert_photo(session: AsyncSession) -> UploadResponse:
        outcome = await find_duplicate_or_plan_insert(session, user_id, form, added_at=added_at, now=now)
        if isinstance(outcome, Photo):
            return UploadResponse.from_photo(outcome, context.storage)
        album = outcome.album
        photo = Photo(
            id=form.id,
            album_id=album.id,
            added_by=user_id,
            cell_index=outcome.cell_index,
            source=form.source,
            thumbnail_key=keys["thumbnail"],
            preview_key=keys["preview"],
            original_key=keys.get("original") if album.originals_purged_at is None else None,
            width=previews.preview.width,
            height=previews.preview.height,
            crop_offset=CENTERED_CROP_OFFSET,
            doodle_count=0,
            added_at=added_at,
        )
        restart_cleanup_period(album, now)
        summary = summarize_album(
            album, photo_count=outcome.photo_count + 1, has_premium_member=outcome.has_premium_member
        )
        response = await write_photo_change(
            session, INSERT_PHOTO, storage=context.storage, album=album, photo=photo, summary=summary
        )
        del keys["thumbnail"], keys["preview"]
        if photo.original_key is not None:
            del keys["original"]
        return response

    async with store_images(context, f"photos/{form.id}", images) as keys:
        return await run_upload_write(context, form.album_id, insert_photo)


async def find_duplicate_or_plan_insert(
    session: AsyncSession, user_id: UUID, form: AddPhotoForm, *, added_at: datetime, now: datetime
) -> Photo | InsertPlan:
    parameters = {"album_id": form.album_id, "user_id": user_id, "now": now}
    row = (await session.execute(SELECT_ALBUM_AND_MEMBER, parameters)).first()
    if row is None:
        await get_signed_in_user(session, user_id)
        raise AlbumNotFoundError(form.album_id)
    album, user, has_premium_member = row
    photos = (await session.scalars(SELECT_GRID_AND_DUPLICATE, {"album_id": album.id, "photo_id": form.id})).all()
    if duplicate := next((photo for photo in photos if photo.id == form.id), None):
        if (duplicate.added_by, duplicate.album_id) != (user_id, album.id):
            raise IdConflictError(f"id={form.id} is already in use")
        return duplicate
    ensure_album_editable(album, is_premium=user.is_premium(now), edited_at=added_at)
    return InsertPlan(album, choose_free_cell(photos, form.cell_index), len(photos), has_premium_member)


async def add_original(context: AppContext, user_id: UUID, photo_id: UUID, form: OriginalForm) -> UploadResponse:
    """Store the first original that arrives. A later one changes nothing."""
    async with acquire_upload_lock(context), open_upload_session(context) as session:
        _, photo = await get_photo_for_original(session, user_id, photo_id)
    if photo.original_key is not None:
        return UploadResponse.from_photo(photo, context.storage)

    images = {"original": await process_image(normalize_original, form.original.file)}

    async def update_original(session: AsyncSession) -> UploadResponse:
        album, photo = await get_photo_for_original(session, user_id, photo_id)
        if photo.original_key is not None:
            return UploadResponse.from_photo(photo, context.storage)
        photo.original_key = keys["original"]
        response = await write_photo_change(session, UPDATE_ORIGINAL, storage=context.storage, album=album, photo=photo)
        del keys["original"]
        return response

    async with store_images(context, f"photos/{photo_id}", images) as keys:
        return await run_upload_write(context, photo.album_id, update_original)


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
