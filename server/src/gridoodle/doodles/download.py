"""The response with all doodles of an album or photo, streamed in pages, so that its size does not bound memory."""

from collections.abc import AsyncIterator
from uuid import UUID

from sqlalchemy import Text, func, literal_column
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncEngine

from gridoodle.doodles.models import DoodleItem
from gridoodle.doodles.service import select_items

SEQUENCES_PER_PAGE = 1000
# PostgreSQL builds the text, because validating every stored item again would block the event loop. The values are
# UUIDs, an integer and JSON, so none needs escaping, which is what makes `row_to_json` take twice as long.
ITEM_TEMPLATE = '{"id":"%s","z":%s,"authorId":"%s","photoId":"%s","data":%s}'
ITEM_JSON = func.format(
    ITEM_TEMPLATE, DoodleItem.id, DoodleItem.z, DoodleItem.author_id, DoodleItem.photo_id, DoodleItem.data
)
PAGE_JSON = func.string_agg(ITEM_JSON, aggregate_order_by(literal_column("','"), DoodleItem.z), type_=Text)


async def stream_doodles_json(
    engine: AsyncEngine, *, album_id: UUID, photo_id: UUID | None, sequence: int
) -> AsyncIterator[str]:
    """Yield a DoodlesResponse. An item that changes meanwhile gets a number above `sequence`, so the catch-up has it.

    Pages therefore need no common snapshot, and no connection is held while a slow client reads one.
    """
    yield f'{{"sequence":{sequence},"items":['
    separator = ""
    for start in range(0, sequence, SEQUENCES_PER_PAGE):
        is_on_page = DoodleItem.sequence.between(start + 1, min(start + SEQUENCES_PER_PAGE, sequence))
        items = select_items(album_id, photo_id).where(is_on_page, DoodleItem.data.is_not(None))
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            page = await connection.scalar(items.with_only_columns(PAGE_JSON))
        if page:
            yield separator + page
            separator = ","
    yield "]}"
