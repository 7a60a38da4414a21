"""The job that creates and revises posters, from the `poster_photos` rows that are due."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.models import Album
from gridoodle.batches import equals_any, stream_id_batches, update_rows
from gridoodle.cleanup.objects import try_delete_unreferenced_objects
from gridoodle.context import AppContext
from gridoodle.notifications.queue import NotificationDraft, queue_pushes
from gridoodle.photos.models import Photo
from gridoodle.posters.models import Poster, PosterPhoto
from gridoodle.posters.revisions import revise_posters
from gridoodle.posters.weeks import LocalDay, get_local_day
from gridoodle.users.models import User

# After downtime or a late sync, only the latest week is announced.
MAX_ANNOUNCEMENT_DELAY = timedelta(days=7)


@dataclass
class DuePhoto:
    """The columns of a locked `poster_photos` row that this job reads and writes."""

    id: UUID
    user_id: UUID
    added_at: datetime
    poster_id: UUID | None
    day_index: int
    is_removed: bool
    due_at: datetime | None = None


@dataclass(frozen=True)
class SourceState:
    """The current state of the album photo that a `poster_photos` row copies."""

    is_removed: bool
    is_album_deleted: bool


async def generate_posters(context: AppContext) -> None:
    due_user_ids = select(PosterPhoto.user_id).where(PosterPhoto.due_at <= context.clock.now()).distinct()
    # In ID order, a batch reads adjacent pages of every index on a user ID, which keeps a large run in the cache.
    async for user_ids in stream_id_batches(context.session_factory, due_user_ids.order_by(PosterPhoto.user_id)):
        async with context.session_factory.begin() as session:
            image_keys = await update_posters(session, user_ids, context.clock.now())
        await try_delete_unreferenced_objects(context, image_keys)


async def update_posters(session: AsyncSession, user_ids: Sequence[UUID], now: datetime) -> list[str]:
    """Return the keys of the superseded images. A user whom another transaction has locked stays due."""
    locked_users = await session.execute(
        select(User.id, User.timezone)
        .where(equals_any(User.id, user_ids))
        .with_for_update(key_share=True, skip_locked=True)
    )
    timezone_by_user_id = dict(locked_users.all())
    changed_poster_ids: set[UUID] = set()
    new_photos: list[tuple[DuePhoto, LocalDay]] = []
    photos = await lock_due_photos(session, timezone_by_user_id, now)
    # A separate statement sees the removal that the lock may have waited for.
    source_by_id = await load_source_states(session, photos)
    for photo in photos:
        source = source_by_id.get(photo.id)
        if source is None:
            continue
        if photo.poster_id is not None:
            if photo.is_removed != source.is_removed:
                photo.is_removed = source.is_removed
                changed_poster_ids.add(photo.poster_id)
        elif not source.is_removed and not source.is_album_deleted:
            day = get_local_day(photo.added_at, timezone_by_user_id[photo.user_id])
            if day.poster_due_at <= now:
                new_photos.append((photo, day))
            else:
                photo.due_at = day.poster_due_at
    if new_photos:
        changed_poster_ids |= await assign_photos(session, new_photos, now)
    await update_rows(session, PosterPhoto, [vars(photo) for photo in photos])
    return await revise_posters(session, changed_poster_ids) if changed_poster_ids else []


async def lock_due_photos(session: AsyncSession, user_ids: Collection[UUID], now: datetime) -> list[DuePhoto]:
    rows = await session.execute(
        select(PosterPhoto.id, PosterPhoto.user_id, PosterPhoto.added_at)
        .add_columns(PosterPhoto.poster_id, PosterPhoto.day_index, PosterPhoto.is_removed)
        .where(equals_any(PosterPhoto.user_id, user_ids), PosterPhoto.due_at <= now)
        .with_for_update()
    )
    return [DuePhoto(*row) for row in rows]


async def load_source_states(session: AsyncSession, photos: Sequence[DuePhoto]) -> dict[UUID, SourceState]:
    """Omit a photo that is permanently deleted, also if another user has since reused its ID."""
    user_id_by_photo_id = {photo.id: photo.user_id for photo in photos}
    rows = await session.execute(
        select(Photo.id, Photo.added_by, Photo.removed_at.is_not(None), Album.deleted_at.is_not(None))
        .join(Album, Album.id == Photo.album_id)
        .where(equals_any(Photo.id, user_id_by_photo_id))
    )
    return {
        photo_id: SourceState(is_removed, is_album_deleted)
        for photo_id, added_by, is_removed, is_album_deleted in rows
        if added_by == user_id_by_photo_id[photo_id]
    }


async def assign_photos(session: AsyncSession, photos: Sequence[tuple[DuePhoto, LocalDay]], now: datetime) -> set[UUID]:
    """Put each photo on its week's poster, which is created and announced if missing. Return the posters' IDs."""
    day_by_week = {(photo.user_id, day.week_start): day for photo, day in photos}
    poster_id_by_week = await find_poster_ids(session, day_by_week)
    new_posters, announcements = [], []
    for (user_id, week_start), day in day_by_week.items():
        if (user_id, week_start) not in poster_id_by_week:
            poster_id = poster_id_by_week[user_id, week_start] = uuid4()
            new_posters.append({"id": poster_id, "user_id": user_id, "week_start": week_start})
            if now - day.poster_due_at < MAX_ANNOUNCEMENT_DELAY:
                announcements.append(create_announcement(user_id, poster_id))
    if new_posters:
        await session.execute(insert(Poster).values(revision=0, created_at=now), new_posters)
    await queue_pushes(session, announcements, now)
    for photo, day in photos:
        photo.poster_id = poster_id_by_week[photo.user_id, day.week_start]
        photo.day_index = day.day_index
    return {poster_id_by_week[week] for week in day_by_week}


async def find_poster_ids(session: AsyncSession, weeks: Collection[tuple[UUID, date]]) -> dict[tuple[UUID, date], UUID]:
    rows = await session.execute(
        select(Poster.user_id, Poster.week_start, Poster.id).where(
            equals_any(Poster.user_id, {user_id for user_id, _ in weeks}),
            equals_any(Poster.week_start, {week_start for _, week_start in weeks}),
        )
    )
    return {(user_id, week_start): poster_id for user_id, week_start, poster_id in rows}


def create_announcement(user_id: UUID, poster_id: UUID) -> NotificationDraft:
    return NotificationDraft(
        user_id=user_id,
        title="Your week in photos is ready",
        body="Tap to see your poster and share it as a story.",
        url=f"/week?posterId={poster_id}",
    )
