"""Changes to the photos of a grid. A repeated request changes nothing and takes no sequence number."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.access import ensure_album_editable, lock_member_album
from gridoodle.albums.changes import record_album_edit
from gridoodle.albums.models import Album
from gridoodle.doodles.models import DoodleItem
from gridoodle.photos.access import lock_member_photo
from gridoodle.photos.cells import compact_cells, list_grid_photos, move_photo, reclaim_cell
from gridoodle.photos.errors import ForeignPhotoError, PhotoNotFoundError
from gridoodle.photos.models import Photo
from gridoodle.photos.schemas import SwapPhotosRequest
from gridoodle.users.models import User


async def set_crop_offset(
    session: AsyncSession, user: User, *, photo_id: UUID, crop_offset: float, now: datetime
) -> Photo:
    album, photo = await lock_member_photo(session, photo_id, user.id)
    if photo.crop_offset != crop_offset:
        ensure_album_editable(album, is_premium=user.is_premium(now))
        photo.crop_offset = crop_offset
        await record_album_edit(session, album, now)
    return photo


async def swap_photos(
    session: AsyncSession, user: User, *, album_id: UUID, swap: SwapPhotosRequest, now: datetime
) -> Album:
    album = await lock_member_album(session, album_id, user.id)
    photos = await list_grid_photos(session, album.id)
    previous_cell_indexes = [photo.cell_index for photo in photos]
    photos_by_id = {photo.id: photo for photo in photos}
    for photo_id, cell_index in ((swap.photo_id, swap.cell_index), (swap.other_photo_id, swap.other_cell_index)):
        if photo_id not in photos_by_id:
            raise PhotoNotFoundError(photo_id)
        move_photo(photos, photos_by_id[photo_id], cell_index)
    if [photo.cell_index for photo in photos] != previous_cell_indexes:
        ensure_album_editable(album, is_premium=user.is_premium(now))
        await record_album_edit(session, album, now)
    return album


async def remove_photo(session: AsyncSession, user: User, photo_id: UUID, now: datetime) -> Album:
    """Hide the photo with its doodles and links. The cleanup job deletes them unless the photo is restored."""
    album, photo = await lock_removable_photo(session, user, photo_id)
    if photo.removed_at is None:
        ensure_album_editable(album, is_premium=user.is_premium(now))
        photo.removed_at = now
        await compact_cells(session, album.id)
        await record_album_edit(session, album, now)
    return album


async def restore_photo(session: AsyncSession, user: User, photo_id: UUID, now: datetime) -> Album:
    album, photo = await lock_removable_photo(session, user, photo_id)
    if photo.removed_at is not None:
        ensure_album_editable(album, is_premium=user.is_premium(now))
        photo.cell_index = reclaim_cell(await list_grid_photos(session, album.id), photo.cell_index)
        photo.removed_at = None
        await record_album_edit(session, album, now)
        # Clients dropped these items with the photo, and only fetch rows above their cursor.
        await session.execute(
            update(DoodleItem)
            .where(DoodleItem.photo_id == photo.id)
            .values(sequence=album.sequence, updated_by=DoodleItem.author_id)
        )
    return album


async def lock_removable_photo(session: AsyncSession, user: User, photo_id: UUID) -> tuple[Album, Photo]:
    album, photo = await lock_member_photo(session, photo_id, user.id, include_removed=True)
    if user.id not in (photo.added_by, album.owner_id):
        raise ForeignPhotoError(f"Only the album's owner or the member who added photo id={photo_id} may do this")
    return album, photo
