from collections.abc import Sequence
from datetime import date, datetime
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.models import Album
from gridoodle.context import AppContext
from gridoodle.photos.images import EncodedImage, normalize_original, open_image, process_image
from gridoodle.photos.models import Photo
from gridoodle.posters.errors import InvalidPosterSizeError, PosterNotFoundError, StalePosterRevisionError
from gridoodle.posters.models import Poster, PosterPhoto
from gridoodle.posters.responses import build_poster_responses
from gridoodle.posters.schemas import PosterPage, PosterResponse
from gridoodle.posters.weeks import get_local_day
from gridoodle.storage.base import ObjectStorage
from gridoodle.storage.uploads import store_images
from gridoodle.users.models import User

PAGE_SIZE = 10
STORY_SIZE = (1080, 1920)


def select_user_posters(user_id: UUID) -> Select[Poster]:
    return select(Poster).where(Poster.user_id == user_id, Poster.hero_photo_id.is_not(None))


async def get_poster(session: AsyncSession, poster_id: UUID, user_id: UUID, *, should_lock: bool = False) -> Poster:
    statement = select_user_posters(user_id).where(Poster.id == poster_id)
    poster = await session.scalar(statement.with_for_update(key_share=True) if should_lock else statement)
    if poster is None:
        raise PosterNotFoundError(f"The user has no poster with id={poster_id}")
    return poster


async def build_poster_page(
    session: AsyncSession, storage: ObjectStorage, user: User, cursor: date | None, now: datetime
) -> PosterPage:
    statement = select_user_posters(user.id).order_by(Poster.week_start.desc()).limit(PAGE_SIZE + 1)
    if cursor is not None:
        statement = statement.where(Poster.week_start < cursor)
    posters = (await session.scalars(statement)).all()
    return PosterPage(
        items=await build_poster_responses(session, storage, user.id, posters[:PAGE_SIZE]),
        next_cursor=posters[PAGE_SIZE - 1].week_start if len(posters) > PAGE_SIZE else None,
        current_week_photo_count=await count_current_week_photos(session, user, now),
    )


async def count_current_week_photos(session: AsyncSession, user: User, now: datetime) -> int:
    statement = (
        select(func.count())
        .join_from(Photo, Album)
        .where(Photo.added_by == user.id, Photo.added_at >= get_local_day(now, user.timezone).week_starts_at)
        .where(Photo.removed_at.is_(None), Album.deleted_at.is_(None))
    )
    return (await session.execute(statement)).scalar_one()


async def save_poster_image(
    context: AppContext, poster_id: UUID, user_id: UUID, revision: int, file: BinaryIO
) -> PosterResponse:
    """Store the first render of `revision`. No connection is held while the image is processed or stored."""
    async with context.session_factory() as session:
        ensure_current_revision(await get_poster(session, poster_id, user_id), revision)
    images = {"image": await process_image(normalize_poster_image, file)}
    async with (
        store_images(context, f"posters/{poster_id}", images) as keys,
        context.session_factory.begin() as session,
    ):
        poster = await get_poster(session, poster_id, user_id, should_lock=True)
        ensure_current_revision(poster, revision)
        if poster.image_key is None:
            poster.image_key = keys["image"]
        [response] = await build_poster_responses(session, context.storage, user_id, [poster])
        return response


def ensure_current_revision(poster: Poster, revision: int) -> None:
    if revision != poster.revision:
        raise StalePosterRevisionError(f"revision={revision} is not the poster's revision {poster.revision}")


def normalize_poster_image(content: bytes) -> EncodedImage:
    with open_image(content) as image:
        if image.size != STORY_SIZE:
            raise InvalidPosterSizeError(f"The image's size is {image.size}, not {STORY_SIZE}")
    return normalize_original(content)


def select_readable_poster_keys(user_id: UUID, keys: Sequence[str]) -> list[Select[str | None]]:
    is_shown = (PosterPhoto.user_id == user_id, PosterPhoto.poster_id.is_not(None), ~PosterPhoto.is_removed)
    return [
        select(Poster.image_key).where(Poster.image_key.in_(keys), Poster.user_id == user_id),
        *(select(key).where(key.in_(keys), *is_shown) for key in (PosterPhoto.thumbnail_key, PosterPhoto.preview_key)),
    ]
