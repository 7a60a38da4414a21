from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.changes import record_album_change
from gridoodle.albums.members import is_banned
from gridoodle.context import AppContext
from gridoodle.links.errors import InvalidLinkError
from gridoodle.links.models import DoodleLink, LinkGuest
from gridoodle.links.responses import build_shared_photos, select_link_rows
from gridoodle.links.schemas import SharedPhoto
from gridoodle.photos.access import lock_member_photo, lock_photo_album
from gridoodle.users.models import User


async def get_or_create_link(session: AsyncSession, user: User, photo_id: UUID, now: datetime) -> DoodleLink:
    await lock_member_photo(session, photo_id, user.id)
    link = await session.scalar(select(DoodleLink).filter_by(photo_id=photo_id, created_by=user.id))
    if link is None:
        link = DoodleLink(photo_id=photo_id, created_by=user.id, created_at=now)
        session.add(link)
        await session.flush()
    return link


async def revoke_links(session: AsyncSession, user: User, photo_id: UUID) -> None:
    """Revoke the caller's link to the photo, or every member's link if the caller owns the album."""
    album, _ = await lock_member_photo(session, photo_id, user.id)
    statement = delete(DoodleLink).where(DoodleLink.photo_id == photo_id)
    if user.id != album.owner_id:
        statement = statement.where(DoodleLink.created_by == user.id)
    if await session.scalar(statement.returning(DoodleLink.id)):
        await record_album_change(session, album)


async def accept_link(session: AsyncSession, context: AppContext, user: User, token: str) -> SharedPhoto:
    """Make `user` a guest on the link's photo, unless the user is a member of its album. Idempotent."""
    link = await session.scalar(select(DoodleLink).where(DoodleLink.token == token))
    album = None if link is None else await lock_photo_album(session, link.photo_id)
    if link is None or album is None or await is_banned(session, album, user.id):
        raise InvalidLinkError
    # Read again under the lock, in case the link was revoked meanwhile.
    shared_photos = await build_shared_photos(
        session, context, user, select_link_rows(user.id, DoodleLink.id == link.id)
    )
    if not shared_photos:
        raise InvalidLinkError
    if shared_photos[0].album_id is None:
        guest = insert(LinkGuest).values(link_id=link.id, user_id=user.id, joined_at=context.clock.now())
        await session.execute(guest.on_conflict_do_nothing())
    return shared_photos[0]


async def leave_shared_photo(session: AsyncSession, user: User, photo_id: UUID) -> None:
    """End the caller's guest access. Does nothing, and reveals nothing, if there is none."""
    album = await lock_photo_album(session, photo_id)
    link_ids = select(DoodleLink.id).where(DoodleLink.photo_id == photo_id)
    statement = delete(LinkGuest).where(LinkGuest.user_id == user.id, LinkGuest.link_id.in_(link_ids))
    if album is not None and await session.scalar(statement.returning(LinkGuest.link_id)):
        await record_album_change(session, album)
