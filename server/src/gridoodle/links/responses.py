from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.access import is_album_read_only
from gridoodle.albums.models import Album, Membership
from gridoodle.context import AppContext
from gridoodle.cooperative import iterate_cooperatively
from gridoodle.links.models import DoodleLink, LinkGuest
from gridoodle.links.schemas import SharedPhoto
from gridoodle.photos.access import is_photo_member
from gridoodle.photos.authors import SELECT_AUTHORS
from gridoodle.photos.models import Photo
from gridoodle.photos.schemas import PhotoResponse
from gridoodle.users.models import User
from gridoodle.users.schemas import Person

MAX_SHARED_PHOTO_COUNT = 500

LinkRows = Select[Photo, Album, User, int, bool]


def select_link_rows(user_id: UUID, *conditions: ColumnElement[bool]) -> LinkRows:
    """Select each link's photo, album, creator and creator's colour index, and whether `user_id` is a member."""
    return (
        select(Photo, Album, User, Membership.color_index, is_photo_member(user_id))
        .select_from(DoodleLink)
        .join(Photo, Photo.id == DoodleLink.photo_id)
        .join(Album, Album.id == Photo.album_id)
        .join(User, User.id == DoodleLink.created_by)
        .join(Membership, (Membership.album_id == Album.id) & (Membership.user_id == User.id))
        .where(Photo.removed_at.is_(None), Album.deleted_at.is_(None), *conditions)
    )


async def list_shared_photos(
    session: AsyncSession, context: AppContext, user: User, *conditions: ColumnElement[bool]
) -> list[SharedPhoto]:
    """Return the photos on which `user` is a guest, most recently accepted first."""
    statement = (
        select_link_rows(user.id, LinkGuest.user_id == user.id, *conditions)
        .join(LinkGuest, LinkGuest.link_id == DoodleLink.id)
        .order_by(LinkGuest.joined_at.desc(), DoodleLink.id)
        .limit(MAX_SHARED_PHOTO_COUNT)
    )
    return await build_shared_photos(session, context, user, statement)


async def find_shared_photo(
    session: AsyncSession, context: AppContext, photo_id: UUID, user: User
) -> SharedPhoto | None:
    """Return None unless `user` is a guest on the photo."""
    return next(iter(await list_shared_photos(session, context, user, Photo.id == photo_id)), None)


async def build_shared_photos(
    session: AsyncSession, context: AppContext, user: User, statement: LinkRows
) -> list[SharedPhoto]:
    # A guest can hold several members' links to one photo.
    row_by_photo_id = {row[0].id: row for row in await session.execute(statement)}
    authors_by_photo_id = defaultdict(list)
    for photo_id, author, color_index in await session.execute(SELECT_AUTHORS, {"photo_ids": list(row_by_photo_id)}):
        authors_by_photo_id[photo_id].append(Person.from_user(author, color_index))
    is_premium = user.is_premium(context.clock.now())
    return [
        SharedPhoto(
            photo=PhotoResponse.from_photo(photo, context.storage, is_for_guest=True),
            shared_by=Person.from_user(creator, color_index),
            authors=authors_by_photo_id[photo.id],
            sequence=album.sequence,
            is_read_only=is_album_read_only(album, is_premium=is_premium),
            album_id=album.id if is_member else None,
        )
        async for photo, album, creator, color_index, is_member in iterate_cooperatively(row_by_photo_id.values())
    ]
