"""Who may read a photo: the members of its album, and the guests of its doodle links."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.access import select_member_albums
from gridoodle.albums.changes import lock_album
from gridoodle.albums.models import Album, Membership
from gridoodle.links.models import DoodleLink, LinkGuest
from gridoodle.photos.errors import PhotoNotFoundError
from gridoodle.photos.models import Photo

SELECT_MEMBER_PHOTO = (
    select_member_albums(bindparam("user_id"))
    .add_columns(Photo)
    .join(Photo, Photo.album_id == Album.id)
    .where(Photo.id == bindparam("photo_id"))
    .execution_options(populate_existing=True)
)


def select_visible_photos() -> Select[Photo]:
    return select(Photo).join(Album).where(Photo.removed_at.is_(None), Album.deleted_at.is_(None))


def is_photo_member(user_id: UUID) -> ColumnElement[bool]:
    return exists().where(Membership.album_id == Photo.album_id, Membership.user_id == user_id).correlate(Photo)


def is_photo_guest(user_id: UUID) -> ColumnElement[bool]:
    return (
        exists()
        .where(DoodleLink.photo_id == Photo.id, LinkGuest.link_id == DoodleLink.id, LinkGuest.user_id == user_id)
        .correlate(Photo)
    )


def select_accessible_photos(user_id: UUID) -> Select[Photo]:
    return select_visible_photos().where(is_photo_member(user_id) | is_photo_guest(user_id))


async def get_accessible_photo(session: AsyncSession, photo_id: UUID, user_id: UUID) -> Photo:
    photo = await session.scalar(select_accessible_photos(user_id).where(Photo.id == photo_id))
    if photo is None:
        raise PhotoNotFoundError(photo_id)
    return photo


async def lock_photo_album(session: AsyncSession, photo_id: UUID) -> Album | None:
    album_id = await session.scalar(select(Photo.album_id).where(Photo.id == photo_id))
    return None if album_id is None else await lock_album(session, album_id)


async def get_member_photo(
    session: AsyncSession, photo_id: UUID, user_id: UUID, *, include_removed: bool = False
) -> tuple[Album, Photo]:
    row = (await session.execute(SELECT_MEMBER_PHOTO, {"user_id": user_id, "photo_id": photo_id})).one_or_none()
    if row is None or (row.Photo.removed_at is not None and not include_removed):
        raise PhotoNotFoundError(photo_id)
    return row.Album, row.Photo


async def lock_member_photo(
    session: AsyncSession, photo_id: UUID, user_id: UUID, *, include_removed: bool = False
) -> tuple[Album, Photo]:
    """Lock the photo's album for a member, and read the photo under that lock."""
    await lock_photo_album(session, photo_id)
    return await get_member_photo(session, photo_id, user_id, include_removed=include_removed)
