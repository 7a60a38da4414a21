from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.access import get_member_album, lock_member_album, select_member_albums
from gridoodle.albums.models import Album
from gridoodle.billing.errors import PremiumRequiredError
from gridoodle.context import AppContext
from gridoodle.errors import IdConflictError
from gridoodle.exports.errors import ExportTooLargeError
from gridoodle.exports.models import Export, ExportResolution
from gridoodle.exports.schemas import CreateExportForm
from gridoodle.photos.images import EncodedImage, normalize_original, normalize_preview, open_image, process_image
from gridoodle.storage.uploads import store_images
from gridoodle.users.models import User
from gridoodle.users.service import get_signed_in_user

MAX_LONG_EDGE_BY_RESOLUTION = {ExportResolution.STANDARD: 2048, ExportResolution.HIGH: 4096}
# An export rendered offline during a plan may reach the server this long after the plan ends.
HIGH_RESOLUTION_GRACE_PERIOD = timedelta(days=30)
MAX_LISTED_EXPORT_COUNT = 200


async def add_export(context: AppContext, user_id: UUID, form: CreateExportForm) -> Export:
    """Store the export once per ID. No connection is held while the image is processed or stored."""
    async with context.session_factory() as session:
        user = await get_signed_in_user(session, user_id)
        await get_member_album(session, form.album_id, user_id)
        if existing_export := await session.get(Export, form.id):
            return ensure_same_export(existing_export, user_id, form)
    ensure_resolution_allowed(user, form.resolution, context.clock.now())

    image, thumbnail = await process_image(partial(normalize_export, resolution=form.resolution), form.image.file)
    images = {"image": image, "thumbnail": thumbnail}
    async with store_images(context, f"exports/{form.id}", images) as keys, context.session_factory.begin() as session:
        await lock_member_album(session, form.album_id, user_id)
        statement = insert(Export).values(
            **form.model_dump(exclude={"image"}, by_alias=False),
            created_by=user_id,
            image_key=keys["image"],
            thumbnail_key=keys["thumbnail"],
            width=image.width,
            height=image.height,
            created_at=context.clock.now(),
        )
        await session.execute(statement.on_conflict_do_nothing())
        return ensure_same_export(await session.get_one(Export, form.id), user_id, form)


def ensure_same_export(export: Export, user_id: UUID, form: CreateExportForm) -> Export:
    if export.created_by != user_id or export.album_id != form.album_id:
        raise IdConflictError(f"id={form.id} is already in use")
    return export


def ensure_resolution_allowed(user: User, resolution: ExportResolution, now: datetime) -> None:
    if resolution is ExportResolution.HIGH and not user.is_premium(now - HIGH_RESOLUTION_GRACE_PERIOD):
        raise PremiumRequiredError(f"resolution={resolution} requires Premium")


def normalize_export(content: bytes, resolution: ExportResolution) -> tuple[EncodedImage, EncodedImage]:
    """Return the clean image and its thumbnail."""
    max_long_edge = MAX_LONG_EDGE_BY_RESOLUTION[resolution]
    with open_image(content) as image:
        if max(image.size) > max_long_edge:
            raise ExportTooLargeError(f"resolution={resolution} allows {max_long_edge} px, not {max(image.size)} px")
    return normalize_original(content), normalize_preview(content).thumbnail


async def list_exports(session: AsyncSession, album_id: UUID, user_id: UUID) -> Sequence[Export]:
    await get_member_album(session, album_id, user_id)
    statement = select(Export).where(Export.album_id == album_id).order_by(Export.created_at.desc(), Export.id)
    return (await session.scalars(statement.limit(MAX_LISTED_EXPORT_COUNT))).all()


def select_readable_export_keys(user_id: UUID, keys: Sequence[str]) -> list[Select[str]]:
    is_readable = Export.album_id.in_(select_member_albums(user_id).with_only_columns(Album.id))
    return [select(key).where(key.in_(keys), is_readable) for key in (Export.image_key, Export.thumbnail_key)]
