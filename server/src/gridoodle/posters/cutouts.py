"""Computes each photo's cut-out soon after its upload, which spreads the work over the week before the poster."""

from datetime import timedelta

import structlog
from sqlalchemy import and_, select, update

from gridoodle.cleanup.objects import try_delete_unreferenced_objects
from gridoodle.context import AppContext
from gridoodle.posters.models import Poster, PosterPhoto
from gridoodle.posters.revisions import start_revisions
from gridoodle.users.models import User
from gridoodle.vision.cutout import create_cutout
from gridoodle.vision.schemas import Cutout

# The delay after each attempt but the last. It is also the lease that makes a crashed attempt run again.
RETRY_DELAYS = (timedelta(minutes=5), timedelta(hours=1), timedelta(hours=12))

logger = structlog.get_logger()


async def compute_cutouts(context: AppContext) -> None:
    while (photo := await claim_photo(context)) is not None:
        try:
            content = await context.storage.get_object(photo.thumbnail_key)
            cutout = await create_cutout(context.backends.detector, photo.id, content)
        except Exception:
            logger.exception("cutout_failed", photo_id=str(photo.id), attempt_count=photo.cutout_attempt_count)
        else:
            await save_cutout(context, photo, cutout)


async def claim_photo(context: AppContext) -> PosterPhoto | None:
    now = context.clock.now()
    async with context.session_factory.begin() as session:
        photo = await session.scalar(
            select(PosterPhoto)
            .where(PosterPhoto.cutout_due_at <= now)
            .order_by(PosterPhoto.cutout_due_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if photo is not None:
            has_retry = photo.cutout_attempt_count < len(RETRY_DELAYS)
            photo.cutout_due_at = now + RETRY_DELAYS[photo.cutout_attempt_count] if has_retry else None
            photo.cutout_attempt_count += 1
        return photo


async def save_cutout(context: AppContext, photo: PosterPhoto, cutout: Cutout) -> None:
    """Store the outline, and revise a poster that has been showing the fallback shape instead."""
    async with context.session_factory.begin() as session:
        await session.execute(select(User.id).where(User.id == photo.user_id).with_for_update(key_share=True))
        poster_id = await session.scalar(
            update(PosterPhoto)
            .where(PosterPhoto.id == photo.id)
            .values(cutout=cutout.model_dump(mode="json"), cutout_due_at=None)
            .returning(PosterPhoto.poster_id)
        )
        if poster_id is None:
            return
        image_keys = await start_revisions(session, and_(Poster.id == poster_id, Poster.hero_photo_id != photo.id))
    await try_delete_unreferenced_objects(context, image_keys)
