"""Deletes stored objects that no row references."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import ARRAY, Text, any_, bindparam, select, union_all

from gridoodle.batches import BATCH_SIZE
from gridoodle.context import AppContext
from gridoodle.exports.models import Export
from gridoodle.photos.models import Photo
from gridoodle.posters.models import Poster, PosterPhoto
from gridoodle.storage.base import StorageUnavailableError

# An upload writes its object before its row, so a recent object may be about to get one.
MIN_SWEEP_AGE = timedelta(hours=24)
KEY_COLUMNS = (
    Photo.thumbnail_key,
    Photo.preview_key,
    Photo.original_key,
    PosterPhoto.thumbnail_key,
    PosterPhoto.preview_key,
    Poster.image_key,
    Export.image_key,
    Export.thumbnail_key,
)
_keys = bindparam("keys", type_=ARRAY(Text))
SELECT_REFERENCED_KEYS = union_all(*(select(column).where(column == any_(_keys)) for column in KEY_COLUMNS))


async def delete_unreferenced_objects(context: AppContext, keys: Iterable[str | None]) -> None:
    """Call this after the commit that removed the references. The sweep finishes what a crash interrupts."""
    candidates = list({key for key in keys if key is not None})
    for start in range(0, len(candidates), BATCH_SIZE):
        batch = set(candidates[start : start + BATCH_SIZE])
        async with context.session_factory() as session:
            batch -= set(await session.scalars(SELECT_REFERENCED_KEYS, {"keys": list(batch)}))
        if batch:
            await context.storage.delete_objects(sorted(batch))


async def try_delete_unreferenced_objects(context: AppContext, keys: Iterable[str | None]) -> None:
    """For a committed change that must not be reported as failed. After a storage outage, the sweep deletes `keys`."""
    with suppress(StorageUnavailableError):
        await delete_unreferenced_objects(context, keys)


async def sweep_objects(context: AppContext) -> None:
    cutoff = context.clock.now() - MIN_SWEEP_AGE
    keys = []
    async for stored_object in context.storage.list_objects():
        if stored_object.modified_at < cutoff:
            keys.append(stored_object.key)
        if len(keys) == BATCH_SIZE:
            await delete_unreferenced_objects(context, keys)
            keys.clear()
    await delete_unreferenced_objects(context, keys)
