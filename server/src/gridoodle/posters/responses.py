from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.batches import equals_any
from gridoodle.cooperative import iterate_cooperatively
from gridoodle.doodles.schemas import DoodleItemResponse
from gridoodle.moderation.models import Block
from gridoodle.posters.models import Poster, PosterDoodle, PosterPhoto
from gridoodle.posters.revisions import RANK_ORDER
from gridoodle.posters.schemas import PosterPhotoResponse, PosterResponse
from gridoodle.posters.weeks import DAYS_PER_WEEK
from gridoodle.storage.base import ObjectStorage
from gridoodle.storage.schemas import StoredImage
from gridoodle.vision.cutout import create_fallback_cutout
from gridoodle.vision.schemas import Cutout

MAX_STICKER_COUNT = 20


async def build_poster_responses(
    session: AsyncSession, storage: ObjectStorage, user_id: UUID, posters: Sequence[Poster]
) -> list[PosterResponse]:
    """Needs a repeatable-read transaction or locked `posters`, so that no revision falls between the queries."""
    poster_ids = [poster.id for poster in posters]
    photos_by_poster_id = defaultdict(list)
    for photo in await session.scalars(
        select(PosterPhoto)
        .where(equals_any(PosterPhoto.poster_id, poster_ids), ~PosterPhoto.is_removed)
        .order_by(*RANK_ORDER)
    ):
        photos_by_poster_id[photo.poster_id].append(photo)
    blocked_ids = select(Block.blocked_id).where(Block.blocker_id == user_id)
    doodles_by_poster_id = defaultdict(list)
    doodles = await session.scalars(
        select(PosterDoodle)
        .where(equals_any(PosterDoodle.poster_id, poster_ids), PosterDoodle.author_id.not_in(blocked_ids))
        .order_by(PosterDoodle.z)
    )
    # Validation decodes the points of each stroke, and a hero can have 20,000.
    async for doodle in iterate_cooperatively(doodles):
        doodles_by_poster_id[doodle.poster_id].append(DoodleItemResponse.model_validate(doodle))
    return [
        await build_poster_response(storage, poster, photos_by_poster_id[poster.id], doodles_by_poster_id[poster.id])
        async for poster in iterate_cooperatively(posters)
    ]


async def build_poster_response(
    storage: ObjectStorage, poster: Poster, ranked_photos: Sequence[PosterPhoto], doodles: list[DoodleItemResponse]
) -> PosterResponse:
    hero, *other_photos = ranked_photos
    shown_photos = (hero, *choose_stickers(other_photos))
    return PosterResponse(
        id=poster.id,
        week_start=poster.week_start,
        revision=poster.revision,
        hero_photo_id=hero.id,
        hero_doodles=doodles,
        photos=[build_photo_response(storage, photo) async for photo in iterate_cooperatively(shown_photos)],
        day_counts=[sum(photo.day_index == index for photo in ranked_photos) for index in range(DAYS_PER_WEEK)],
        image=StoredImage.from_key(storage, poster.image_key) if poster.image_key else None,
    )


def choose_stickers(ranked_photos: Sequence[PosterPhoto]) -> list[PosterPhoto]:
    """Take the best photo of each day and then the best of the rest. Return them oldest first."""
    best_photo_by_day = {photo.day_index: photo for photo in reversed(ranked_photos)}
    prioritized_photos = sorted(ranked_photos, key=lambda photo: photo is not best_photo_by_day[photo.day_index])
    return sorted(prioritized_photos[:MAX_STICKER_COUNT], key=lambda photo: photo.added_at)


def build_photo_response(storage: ObjectStorage, photo: PosterPhoto) -> PosterPhotoResponse:
    return PosterPhotoResponse(
        id=photo.id,
        day_index=photo.day_index,
        width=photo.width,
        height=photo.height,
        crop_offset=photo.crop_offset,
        doodle_count=photo.doodle_count,
        preview_key=photo.preview_key,
        preview_url=storage.create_signed_url(photo.preview_key),
        thumbnail_key=photo.thumbnail_key,
        thumbnail_url=storage.create_signed_url(photo.thumbnail_key),
        cutout=Cutout.model_validate(photo.cutout or create_fallback_cutout(photo.id, photo.width, photo.height)),
    )
