from collections.abc import Sequence
from datetime import datetime
from itertools import chain
from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.changes import record_album_change
from gridoodle.albums.members import remove_membership
from gridoodle.albums.models import Album, Membership
from gridoodle.auth.refresh_tokens import record_deleted_account_tokens
from gridoodle.cleanup.deletion import delete_albums, delete_exports, delete_photos
from gridoodle.doodles.service import delete_author_items, select_author_album_ids
from gridoodle.exports.models import Export
from gridoodle.links.models import DoodleLink, LinkGuest
from gridoodle.photos.cells import compact_cells
from gridoodle.photos.models import Photo
from gridoodle.posters.models import Poster, PosterPhoto
from gridoodle.posters.revisions import select_author_poster_ids, start_revisions
from gridoodle.users.models import User


async def delete_user_data(session: AsyncSession, user_id: UUID, now: datetime) -> list[str | None]:
    """Delete the user and all of the user's content. Return the object keys to delete after the commit."""
    # Every writer locks its album before it references the user, so this takes the locks in the same order.
    await lock_affected_albums(session, user_id)
    await session.execute(select(User.id).where(User.id == user_id).with_for_update())
    # The user's lock blocks new references, so this second read also has any album joined during the first.
    albums = await lock_affected_albums(session, user_id)

    keys = await delete_photos(session, Photo.added_by == user_id)
    keys += await delete_exports(session, Export.created_by == user_id)
    keys += await detach_posters(session, user_id)
    await delete_author_items(session, author_id=user_id)
    member_album_ids = set(await session.scalars(select(Membership.album_id).where(Membership.user_id == user_id)))
    for album in albums:
        await compact_cells(session, album.id)
        # Either call makes the sockets of this album recheck their access, which closes the user's.
        if album.id in member_album_ids:
            await remove_membership(session, album, user_id, now)
        else:
            await record_album_change(session, album)
    await session.flush()
    keys += await delete_albums(session, [album for album in albums if album.owner_id == user_id])
    await record_deleted_account_tokens(session, user_id)
    # Cascades to tokens, links, posters, doodle snapshots, notifications, purchases, blocks and AI jobs.
    await session.execute(delete(User).where(User.id == user_id))
    return keys


async def lock_affected_albums(session: AsyncSession, user_id: UUID) -> Sequence[Album]:
    album_ids = union(
        select(Album.id).where(Album.owner_id == user_id),
        select(Membership.album_id).where(Membership.user_id == user_id),
        select(Photo.album_id).where(Photo.added_by == user_id),
        select(Photo.album_id).join(DoodleLink).join(LinkGuest).where(LinkGuest.user_id == user_id),
        select_author_album_ids(user_id),
    )
    statement = select(Album).where(Album.id.in_(album_ids)).order_by(Album.id).with_for_update(key_share=True)
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


async def detach_posters(session: AsyncSession, user_id: UUID) -> list[str | None]:
    """Revise the user's posters and those that show the user's doodles. Return the object keys that this releases."""
    poster_ids = union(select(Poster.id).where(Poster.user_id == user_id), select_author_poster_ids(user_id))
    image_keys = await start_revisions(session, Poster.id.in_(poster_ids))
    photo_keys = await session.execute(
        select(PosterPhoto.thumbnail_key, PosterPhoto.preview_key).where(PosterPhoto.user_id == user_id)
    )
    return [*image_keys, *chain.from_iterable(photo_keys)]
