from collections.abc import Awaitable, Callable, Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.models import Album
from gridoodle.batches import equals_any, stream_id_batches
from gridoodle.cleanup.objects import delete_unreferenced_objects
from gridoodle.context import AppContext

# Changes locked albums, and returns the object keys whose references it removed.
AlbumAction = Callable[[AsyncSession, Sequence[Album]], Awaitable[Sequence[str | None]]]


async def process_albums(context: AppContext, condition: ColumnElement[bool], action: AlbumAction) -> None:
    """Apply `action`, one transaction per batch, to the albums that still match `condition` once they are locked."""
    async for album_ids in stream_id_batches(context.session_factory, select(Album.id).where(condition)):
        is_in_batch = equals_any(Album.id, album_ids)
        async with context.session_factory.begin() as session:
            await session.execute(
                select(Album.id).where(is_in_batch).order_by(Album.id).with_for_update(key_share=True)
            )
            # A second statement sees everything that was committed while the first one waited.
            albums = (await session.scalars(select(Album).where(is_in_batch, condition))).all()
            released_keys = await action(session, albums)
        await delete_unreferenced_objects(context, released_keys)
