"""Streams all doodles of an album or photo in pages, so that memory use does not grow with the album."""

from collections.abc import AsyncIterator
from uuid import UUID

from sqlalchemy import Select, Text, bindparam, cast, func, literal
from sqlalchemy.ext.asyncio import AsyncEngine

from gridoodle.doodles.models import DoodleItem
from gridoodle.doodles.service import select_items

# A sequence number has one item, or all items of a restored photo.
SEQUENCES_PER_PAGE = 1000
# PostgreSQL builds the text, because validating every stored item again would block the event loop. The values are
# UUIDs, an integer and JSON, so none needs escaping, which is what makes `row_to_json` take twice as long.
ITEM_JSON = (
    literal('{"id":"')
    + cast(DoodleItem.id, Text)
    + '","z":'
    + cast(DoodleItem.z, Text)
    + ',"authorId":"'
    + cast(DoodleItem.author_id, Text)
    + '","photoId":"'
    + cast(DoodleItem.photo_id, Text)
    + '","data":'
    + cast(DoodleItem.data, Text)
    + "}"
)
SELECT_ALBUM_PAGE: Select[str] = (
    select_items(bindparam("album_id"), None)
    .where(DoodleItem.sequence.between(bindparam("first_sequence"), bindparam("last_sequence")))
    .where(DoodleItem.data.is_not(None))
    .with_only_columns(func.aggregate_strings(ITEM_JSON, ","))
)
SELECT_PHOTO_PAGE = SELECT_ALBUM_PAGE.where(DoodleItem.photo_id == bindparam("photo_id"))


async def stream_doodles_json(
    engine: AsyncEngine, *, album_id: UUID, photo_id: UUID | None, sequence: int
) -> AsyncIterator[str]:
    """Yield a DoodlesResponse. An item that changes meanwhile gets a number above `sequence`, so the catch-up has it.

    Pages therefore need no common snapshot, and no connection is held while a slow client reads one.
    """
    yield f'{{"sequence":{sequence},"items":['
    select_page = SELECT_PHOTO_PAGE if photo_id else SELECT_ALBUM_PAGE
    autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    separator = ""
    for start in range(0, sequence, SEQUENCES_PER_PAGE):
        bounds = {"first_sequence": start + 1, "last_sequence": min(start + SEQUENCES_PER_PAGE, sequence)}
        async with autocommit_engine.connect() as connection:
            page = await connection.scalar(select_page, {"album_id": album_id, "photo_id": photo_id, **bounds})
        if page:
            yield separator + page
            separator = ","
    yield "]}"
