from functools import cache
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, ScalarSelect, Select, Text, bindparam, cast, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.changes import record_album_change
from gridoodle.albums.models import Album
from gridoodle.cooperative import iterate_cooperatively
from gridoodle.doodles.models import DoodleItem
from gridoodle.doodles.schemas import DoodleItemResponse
from gridoodle.photos.models import Photo

# Beyond these, the compressed HTTP response is the cheaper way to catch up. A socket holds its event in memory.
MAX_CATCH_UP_ITEM_COUNT = 500
MAX_CATCH_UP_BYTES = 1024 * 1024

ItemSelect = Select[UUID, UUID, UUID, int, object]


def select_items(album_id: BindParameter[UUID], photo_id: UUID | BindParameter[UUID] | None) -> ItemSelect:
    """Select the wire fields of the items on the album's current photos, or only on `photo_id`."""
    # NOT IN is evaluated once. A join would probe the photos for each item whenever the statistics are stale.
    removed_photo_ids = select(Photo.id).where(Photo.album_id == album_id, Photo.removed_at.is_not(None))
    statement = select(DoodleItem.id, DoodleItem.photo_id, DoodleItem.author_id, DoodleItem.z, DoodleItem.data).where(
        DoodleItem.album_id == album_id, DoodleItem.photo_id.not_in(removed_photo_ids)
    )
    return statement if photo_id is None else statement.where(DoodleItem.photo_id == photo_id)


@cache
def select_changed_items(*, is_for_one_photo: bool) -> tuple[Select[int], ItemSelect]:
    """Return the statements for the sizes and for the items. Cached, because building takes longer than running."""
    items = (
        select_items(bindparam("album_id"), bindparam("photo_id") if is_for_one_photo else None)
        .where(DoodleItem.sequence > bindparam("after_sequence"))
        .order_by(DoodleItem.sequence)
        .limit(MAX_CATCH_UP_ITEM_COUNT + 1)
    )
    return items.with_only_columns(func.coalesce(func.octet_length(cast(DoodleItem.data, Text)), 0)), items


async def list_changed_items(
    session: AsyncSession, *, album_id: UUID, photo_id: UUID | None, after_sequence: int
) -> list[DoodleItemResponse] | None:
    """Return the items and tombstones that changed after `after_sequence`, or None if they exceed a catch-up limit.

    Needs a repeatable-read transaction, so that the items that are returned are those that were measured.
    """
    sizes, items = select_changed_items(is_for_one_photo=photo_id is not None)
    parameters = {"album_id": album_id, "photo_id": photo_id, "after_sequence": after_sequence}
    byte_counts = (await session.scalars(sizes, parameters)).all()
    if not byte_counts:
        return []
    if len(byte_counts) > MAX_CATCH_UP_ITEM_COUNT or sum(byte_counts) > MAX_CATCH_UP_BYTES:
        return None
    rows = (await session.execute(items, parameters)).mappings()
    return [DoodleItemResponse.model_validate(dict(row)) async for row in iterate_cooperatively(rows)]


def select_photo_authors(photo_ids: Select[UUID]) -> Select[UUID, UUID]:
    """Select each (photo_id, author_id) that has an item, with one index probe for each pair instead of each item."""

    def select_first_author(*conditions: ColumnElement[bool]) -> ScalarSelect[UUID]:
        statement = select(DoodleItem.author_id).where(DoodleItem.data.is_not(None), *conditions)
        return statement.order_by(DoodleItem.author_id).limit(1).scalar_subquery()

    photo_id = photo_ids.subquery().c[0]
    first_author = select_first_author(DoodleItem.photo_id == photo_id)
    pairs = select(photo_id.label("photo_id"), first_author.label("author_id")).cte(recursive=True)
    next_author = select_first_author(DoodleItem.photo_id == pairs.c.photo_id, DoodleItem.author_id > pairs.c.author_id)
    pairs = pairs.union_all(select(pairs.c.photo_id, next_author).where(pairs.c.author_id.is_not(None)))
    return select(pairs.c.photo_id, pairs.c.author_id).where(pairs.c.author_id.is_not(None))


def select_author_album_ids(author_id: UUID) -> Select[UUID]:
    return select(DoodleItem.album_id).where(DoodleItem.author_id == author_id, DoodleItem.data.is_not(None)).distinct()


async def delete_author_items(session: AsyncSession, *, author_id: UUID) -> None:
    """Turn every item of `author_id` into a tombstone. Locks the affected albums in ID order."""
    albums = await session.scalars(
        select(Album)
        .where(Album.id.in_(select_author_album_ids(author_id)))
        .order_by(Album.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    for album in albums.all():
        await record_album_change(session, album)
        deleted = (
            update(DoodleItem)
            .where(DoodleItem.album_id == album.id, DoodleItem.author_id == author_id, DoodleItem.data.is_not(None))
            .values(data=None, updated_by=author_id, sequence=album.sequence)
            .returning(DoodleItem.photo_id)
            .cte()
        )
        counts = select(deleted.c.photo_id, func.count().label("item_count")).group_by(deleted.c.photo_id).subquery()
        await session.execute(
            update(Photo)
            .where(Photo.id == counts.c.photo_id)
            .values(doodle_count=Photo.doodle_count - counts.c.item_count)
            .execution_options(synchronize_session=False)
        )
