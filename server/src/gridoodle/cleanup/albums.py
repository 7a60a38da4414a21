from collections.abc import Awaitable, Callable, Sequence

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.models import Album
from gridoodle.batches import BULK_OPTIONS, equals_any, stream_id_batches
from gridoodle.cleanup.objects import delete_unreferenced_objects
from gridoodle.context import AppContext
from gridoodle.realtime.channel import SEND_PAYLOADS, Notification, NotificationKind, encode_payloads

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


async def record_album_changes(session: AsyncSession, albums: Sequence[Album], **values: object) -> None:
    """Set `values` on locked albums and announce the change: `record_album_change` in two statements for a batch."""
    changes = await session.execute(
        update(Album)
        .where(equals_any(Album.id, [album.id for album in albums]))
        .values(sequence=Album.sequence + 1, **values)
        .returning(Album.id, Album.sequence),
        execution_options=BULK_OPTIONS,
    )
    notifications = [Notification(NotificationKind.CHANGE, str(album_id), sequence) for album_id, sequence in changes]
    await session.execute(SEND_PAYLOADS, {"payloads": encode_payloads(notifications)})
