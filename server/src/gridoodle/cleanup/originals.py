"""Warns the members of an inactive free album, and later removes its original photos."""

from collections.abc import Sequence
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.expiry import PURGE_AGE, WARNING_AGE, WARNING_PERIOD, has_premium_member_after
from gridoodle.albums.models import Album, Membership
from gridoodle.batches import BULK_OPTIONS, equals_any
from gridoodle.cleanup.albums import process_albums, record_album_changes
from gridoodle.context import AppContext
from gridoodle.notifications.models import Notification
from gridoodle.notifications.queue import NotificationDraft, queue_mails, queue_pushes
from gridoodle.photos.models import Photo

WARNING_TITLE = f"An album's original photos expire in {WARNING_PERIOD.days} days"


async def expire_originals(context: AppContext) -> None:
    now = context.clock.now()
    is_inactive = and_(
        Album.originals_purged_at.is_(None), Album.deleted_at.is_(None), Album.last_edit_at <= now - WARNING_AGE
    )
    # A plan that was active at any time since the warning voids it, even if that plan has already lapsed.
    is_warning_void = has_premium_member_after(Album.purge_warned_at)
    await process_albums(context, and_(is_inactive, is_warning_void), withdraw_warnings)

    is_warning_due = and_(is_inactive, Album.purge_warned_at.is_(None), ~has_premium_member_after(now))
    await process_albums(context, is_warning_due, partial(warn_members, now=now))

    is_purge_due = and_(
        is_inactive,
        Album.last_edit_at <= now - PURGE_AGE,
        Album.purge_warned_at <= now - WARNING_PERIOD,
        ~is_warning_void,
        ~has_warning_unsent_at(now - WARNING_PERIOD),
    )
    await process_albums(context, is_purge_due, partial(purge_originals, now=now))


def has_warning_unsent_at(instant: datetime) -> ColumnElement[bool]:
    """The warning period counts from the last delivery, which an outage can put days after `purge_warned_at`."""
    return exists().where(
        Notification.warned_album_id == Album.id, or_(Notification.sent_at.is_(None), Notification.sent_at > instant)
    )


async def withdraw_warnings(session: AsyncSession, albums: Sequence[Album]) -> list[str]:
    await record_album_changes(session, albums, purge_warned_at=None)
    return []


async def warn_members(session: AsyncSession, albums: Sequence[Album], now: datetime) -> list[str]:
    album_by_id = {album.id: album for album in albums}
    memberships = await session.execute(
        select(Membership.album_id, Membership.user_id).where(equals_any(Membership.album_id, album_by_id))
    )
    drafts = [create_warning(album_by_id[album_id], user_id) for album_id, user_id in memberships]
    await queue_pushes(session, drafts, now)
    await queue_mails(session, drafts, now)
    await record_album_changes(session, albums, purge_warned_at=now)
    return []


async def purge_originals(session: AsyncSession, albums: Sequence[Album], now: datetime) -> Sequence[str | None]:
    is_purged_photo = equals_any(Photo.album_id, [album.id for album in albums])
    original_keys = (await session.scalars(select(Photo.original_key).where(is_purged_photo))).all()
    statement = update(Photo).where(is_purged_photo).values(original_key=None)
    await session.execute(statement, execution_options=BULK_OPTIONS)
    await record_album_changes(session, albums, originals_purged_at=now)
    return original_keys


def create_warning(album: Album, user_id: UUID) -> NotificationDraft:
    return NotificationDraft(
        user_id=user_id,
        title=WARNING_TITLE,
        body=(
            f"Nobody has edited “{album.title}” for a while, so its full-size photos will be removed. "
            "Open it in Gridoodle and choose “Keep this album” to hold on to them. Previews and exports stay."
        ),
        url=f"/albums/{album.id}",
        warned_album_id=album.id,
    )
