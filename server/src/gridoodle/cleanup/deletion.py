"""Permanently deletes what users have removed. Each function that deletes rows returns the object keys they held."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import chain

from sqlalchemy import ColumnElement, and_, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.models import Album
from gridoodle.batches import equals_any
from gridoodle.cleanup.albums import process_albums, record_album_changes
from gridoodle.context import AppContext
from gridoodle.exports.models import Export
from gridoodle.photos.models import Photo
from gridoodle.posters.models import PosterPhoto

RETENTION_PERIOD = timedelta(days=30)


async def purge_removed_content(context: AppContext) -> None:
    cutoff = context.clock.now() - RETENTION_PERIOD
    is_expired_photo = Photo.removed_at <= cutoff

    async def delete_expired_photos(session: AsyncSession, albums: Sequence[Album]) -> list[str | None]:
        await record_album_changes(session, albums)
        is_in_albums = equals_any(Photo.album_id, [album.id for album in albums])
        return await delete_photos(session, and_(is_in_albums, is_expired_photo))

    await process_albums(context, Album.id.in_(select(Photo.album_id).where(is_expired_photo)), delete_expired_photos)
    await process_albums(context, Album.deleted_at <= cutoff, delete_albums)


async def delete_albums(session: AsyncSession, albums: Sequence[Album]) -> list[str | None]:
    album_ids = [album.id for album in albums]
    keys = await delete_photos(session, equals_any(Photo.album_id, album_ids))
    keys += await delete_exports(session, equals_any(Export.album_id, album_ids))
    await session.execute(delete(Album).where(equals_any(Album.id, album_ids)))
    return keys


async def delete_photos(session: AsyncSession, condition: ColumnElement[bool]) -> list[str | None]:
    """A photo that is on a poster keeps its `poster_photos` row, and with it its thumbnail and preview."""
    await session.execute(
        delete(PosterPhoto)
        .where(PosterPhoto.id.in_(select(Photo.id).where(condition)))
        .where(or_(PosterPhoto.poster_id.is_(None), PosterPhoto.is_removed))
    )
    rows = await session.execute(
        delete(Photo).where(condition).returning(Photo.thumbnail_key, Photo.preview_key, Photo.original_key)
    )
    return list(chain.from_iterable(rows))


async def delete_exports(session: AsyncSession, condition: ColumnElement[bool]) -> list[str | None]:
    rows = await session.execute(delete(Export).where(condition).returning(Export.image_key, Export.thumbnail_key))
    return list(chain.from_iterable(rows))
