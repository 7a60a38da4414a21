"""Rebuilds posters from their photos, with a fixed number of statements for any number of posters."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, insert, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from gridoodle.albums.models import Album, Membership
from gridoodle.batches import equals_any
from gridoodle.doodles.models import DoodleItem
from gridoodle.photos.models import Photo
from gridoodle.posters.models import Poster, PosterDoodle, PosterPhoto
from gridoodle.users.models import User

RANK_ORDER = (PosterPhoto.doodle_count.desc(), PosterPhoto.added_at.desc(), PosterPhoto.id.desc())
BULK_OPTIONS = {"synchronize_session": False}


async def revise_posters(session: AsyncSession, poster_ids: Collection[UUID]) -> None:
    """Choose each hero again and copy its doodles. Nothing is copied from an album that the poster's user has left."""
    is_revised = equals_any(Poster.id, poster_ids)
    await session.execute(
        update(PosterPhoto)
        .where(equals_any(PosterPhoto.poster_id, poster_ids), Photo.id == PosterPhoto.id)
        .where(is_readable_own_photo(PosterPhoto.user_id))
        .where(or_(PosterPhoto.doodle_count != Photo.doodle_count, PosterPhoto.crop_offset != Photo.crop_offset))
        .values(doodle_count=Photo.doodle_count, crop_offset=Photo.crop_offset),
        execution_options=BULK_OPTIONS,
    )
    hero_id = select(PosterPhoto.id).where(PosterPhoto.poster_id == Poster.id, ~PosterPhoto.is_removed)
    await start_revisions(session, is_revised, hero_photo_id=hero_id.order_by(*RANK_ORDER).limit(1).scalar_subquery())
    await copy_hero_doodles(session, poster_ids)


async def start_revisions(session: AsyncSession, condition: ColumnElement[bool], **values: object) -> None:
    """Invalidate the rendered images of the posters that match `condition`. The sweep deletes their objects."""
    statement = update(Poster).where(condition).values(revision=Poster.revision + 1, image_key=None, **values)
    await session.execute(statement, execution_options=BULK_OPTIONS)


def has_doodles_by(author_id: UUID) -> ColumnElement[bool]:
    return Poster.id.in_(select(PosterDoodle.poster_id).where(PosterDoodle.author_id == author_id))


async def copy_hero_doodles(session: AsyncSession, poster_ids: Collection[UUID]) -> None:
    is_revised = equals_any(Poster.id, poster_ids)
    is_hero_readable = (
        exists().where(Photo.id == Poster.hero_photo_id, is_readable_own_photo(Poster.user_id)).correlate(Poster)
    )
    await session.execute(
        delete(PosterDoodle)
        .where(equals_any(PosterDoodle.poster_id, poster_ids), PosterDoodle.poster_id == Poster.id, is_revised)
        .where(or_(PosterDoodle.photo_id.is_distinct_from(Poster.hero_photo_id), is_hero_readable)),
        execution_options=BULK_OPTIONS,
    )
    columns = (DoodleItem.id, DoodleItem.photo_id, DoodleItem.author_id, DoodleItem.z, DoodleItem.data)
    hero_doodles = (
        select(Poster.id, *columns)
        .join(DoodleItem, DoodleItem.photo_id == Poster.hero_photo_id)
        .join(User, User.id == DoodleItem.author_id)
        .where(is_revised, is_hero_readable, DoodleItem.data.is_not(None))
        # Skips an author whose account is being deleted. Waiting would deadlock, or violate the foreign key.
        .with_for_update(of=User, read=True, key_share=True, skip_locked=True)
    )
    column_names = ["poster_id", *(column.key for column in columns)]
    await session.execute(insert(PosterDoodle).from_select(column_names, hero_doodles))


def is_readable_own_photo(user_id: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    """`added_by` is compared because clients choose photo IDs, and another user can reuse that of a deleted photo."""
    is_member = (
        exists()
        .where(Membership.album_id == Photo.album_id, Membership.user_id == Photo.added_by)
        .where(Album.id == Membership.album_id, Album.deleted_at.is_(None))
        .correlate(Photo)
    )
    return and_(Photo.added_by == user_id, is_member)
