"""Changes to an album's members. Every function needs `album` to be locked."""

from datetime import datetime
from itertools import count
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.access import ensure_album_owner
from gridoodle.albums.changes import record_album_change
from gridoodle.albums.models import Album, AlbumBan, Membership
from gridoodle.links.models import DoodleLink, LinkGuest
from gridoodle.photos.models import Photo


async def is_banned(session: AsyncSession, album: Album, user_id: UUID) -> bool:
    return await session.get(AlbumBan, (album.id, user_id)) is not None


async def add_membership(session: AsyncSession, album: Album, user_id: UUID, now: datetime) -> None:
    """Idempotent for an existing member."""
    memberships = (await session.scalars(select(Membership).where(Membership.album_id == album.id))).all()
    if any(membership.user_id == user_id for membership in memberships):
        return
    used_color_indexes = {membership.color_index for membership in memberships}
    color_index = next(index for index in count() if index not in used_color_indexes)
    session.add(Membership(album_id=album.id, user_id=user_id, color_index=color_index, joined_at=now))
    await delete_guest_access(session, album, user_id)
    # The new member has not received the cleanup warning. The cleanup job sends a new one, with a full period.
    album.purge_warned_at = None
    await record_album_change(session, album)


async def remove_member(session: AsyncSession, album: Album, *, actor_id: UUID, user_id: UUID, now: datetime) -> None:
    """Let `actor_id` leave, or, as the owner, remove and ban `user_id`. Idempotent for a non-member."""
    is_leaving = user_id == actor_id
    if not is_leaving:
        ensure_album_owner(album, actor_id)
    if await session.get(Membership, (album.id, user_id)) is None:
        return
    if not is_leaving:
        session.add(AlbumBan(album_id=album.id, user_id=user_id))
    await remove_membership(session, album, user_id, now)


async def remove_membership(session: AsyncSession, album: Album, user_id: UUID, now: datetime) -> None:
    """Revoke the user's access and doodle links. The album passes to its earliest member, or is deleted if empty."""
    await session.execute(delete(Membership).where(Membership.album_id == album.id, Membership.user_id == user_id))
    await session.execute(
        delete(DoodleLink).where(
            DoodleLink.created_by == user_id, DoodleLink.photo_id == Photo.id, Photo.album_id == album.id
        )
    )
    if album.owner_id == user_id:
        successor_id = await session.scalar(
            select(Membership.user_id)
            .where(Membership.album_id == album.id)
            .order_by(Membership.joined_at, Membership.color_index)
            .limit(1)
        )
        if successor_id is not None:
            album.owner_id = successor_id
        elif album.deleted_at is None:
            album.deleted_at = now
    await record_album_change(session, album)


async def delete_guest_access(session: AsyncSession, album: Album, user_id: UUID) -> None:
    """A member is never also a guest, so ending a membership ends all access to the album's photos."""
    album_link_ids = select(DoodleLink.id).join(Photo).where(Photo.album_id == album.id)
    await session.execute(delete(LinkGuest).where(LinkGuest.user_id == user_id, LinkGuest.link_id.in_(album_link_ids)))
