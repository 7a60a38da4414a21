"""Rebuilds posters from their photos, with a fixed number of statements for any number of posters.

A revision supersedes the poster's rendered image. Callers delete the returned object keys after their commit.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, exists, insert, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from gridoodle.albums.models import Album, Membership
from gridoodle.batches import BULK_OPTIONS, equals_any
from gridoodle.doodles.models import DoodleItem
from gridoodle.photos.models import Photo
from gridoodle.posters.models import Poster, PosterDoodle, PosterPhoto
from gridoodle.users.models import User

RANK_ORDER = (PosterPhoto.doodle_count.desc(), PosterPhoto.added_at.desc(), PosterPhoto.id.desc())


async def revise_posters(session: AsyncSession, poster_ids: Collection[UUID]) -> list[str]:
    """Choose each hero again and copy its doodles. Nothing is copied from an album that the poster's user has left."""
    await session.execute(
        update(PosterPhoto)
        .where(equals_any(PosterPhoto.poster_id, poster_ids), Photo.id == PosterPhoto.id)
        .where(is_readable_own_photo(PosterPhoto.user_id))
        .where(or_(PosterPhoto.doodle_count != Photo.doodle_count, PosterPhoto.crop_offset != Photo.crop_offset))
        .values(doodle_count=Photo.doodle_count, crop_offset=Photo.crop_offset),
        execution_options=BULK_OPTIONS,
    )
    shown_photo_ids = select(PosterPhoto.id).where(PosterPhoto.poster_id == Poster.id, ~PosterPhoto.is_removed)
    hero_id = shown_photo_ids.order_by(*RANK_ORDER).limit(1).scalar_subquery()
    image_keys = await start_revisions(session, equals_any(Poster.id, poster_ids), hero_photo_id=hero_id)
    await copy_hero_doodles(session, poster_ids)
    return image_keys


async def start_revisions(session: AsyncSession, condition: ColumnElement[bool], **values: object) -> list[str]:
    """Increment the revision of the posters that match `condition`, and return the keys of their rendered images."""
    # The lock orders this read after any upload that is setting `image_key`.
    statement = select(Poster.id, Poster.image_key).where(condition).order_by(Poster.id).with_for_update(key_share=True)
    image_key_by_id = dict((await session.execute(statement)).all())
    await session.execute(
        update(Poster)
        .where(equals_any(Poster.id, image_key_by_id))
        .values(revision=Poster.revision + 1, image_key=None, **values),
        execution_options=BULK_OPTIONS,
    )
    return [key for key in image_key_by_id.values() if key is not None]


def select_author_poster_ids(author_id: UUID) -> Select[UUID]:
    return select(PosterDoodle.poster_id).where(PosterDoodle.author_id == author_id)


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
