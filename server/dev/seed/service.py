import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import cycle
from uuid import NAMESPACE_URL, UUID, uuid4, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.samples.catalog import Sample
from dev.seed.doodles import CORNER_DOODLES, DOODLES_BY_SAMPLE
from dev.seed.plan import ALBUMS, LOGINS, PREMIUM_SUBJECT, AlbumPlan
from gridoodle.albums.expiry import WARNING_AGE
from gridoodle.albums.invite_codes import generate_invite_code
from gridoodle.albums.members import add_membership
from gridoodle.albums.models import Album
from gridoodle.context import AppContext
from gridoodle.doodles.models import DoodleItem
from gridoodle.links.models import DoodleLink, LinkGuest
from gridoodle.photos.models import Photo, PhotoSource
from gridoodle.posters.generation import generate_posters
from gridoodle.storage.base import ObjectStorage
from gridoodle.users.models import User


async def seed_once(context: AppContext, samples: Sequence[Sample]) -> None:
    """Seed a database that has no users. Also store the images again if the database has outlived its directory."""
    samples_by_album = assign_samples(samples)
    if await anext(context.storage.list_objects(), None) is None:
        await store_sample_images(context.storage, samples_by_album)
    async with context.session_factory.begin() as session:
        if await session.scalar(select(User.id).limit(1)) is not None:
            return
        await store_sample_images(context.storage, samples_by_album)
        now = context.clock.now()
        users = await add_users(session, now)
        for plan in ALBUMS:
            await add_album(session, plan, users, samples_by_album[plan.title], now)
    # The scheduler adds the slow cut-outs to the posters within its first minutes.
    await generate_posters(context)


def assign_samples(samples: Sequence[Sample]) -> dict[str, list[Sample]]:
    """Use the sample that the plan names, or else the next one, which is the case for DEV_PHOTO_DIRECTORY."""
    samples_by_name, substitutes = {sample.name: sample for sample in samples}, cycle(samples)
    return {
        plan.title: [samples_by_name.get(name) or next(substitutes) for name in plan.sample_names] for plan in ALBUMS
    }


def get_photo_id(album_title: str, cell_index: int) -> UUID:
    return uuid5(NAMESPACE_URL, f"{album_title}/{cell_index}")


def get_image_key(photo_id: UUID, name: str) -> str:
    return f"photos/{photo_id}/{name}.jpg"


async def store_sample_images(storage: ObjectStorage, samples_by_album: dict[str, list[Sample]]) -> None:
    async def store_sample(photo_id: UUID, sample: Sample) -> None:
        images = await asyncio.to_thread(lambda: sample.images)
        for name, image in (("thumbnail", images.thumbnail), ("preview", images.preview), ("original", images.preview)):
            await storage.put_object(get_image_key(photo_id, name), image.content, "image/jpeg")

    for title, samples in samples_by_album.items():
        await asyncio.gather(
            *(store_sample(get_photo_id(title, index), sample) for index, sample in enumerate(samples))
        )


async def add_users(session: AsyncSession, now: datetime) -> dict[str, User]:
    created_at = now - timedelta(days=90)
    users = {
        subject: User(google_subject=subject, display_name=name, email=f"{subject}@example.com", created_at=created_at)
        for subject, name in LOGINS.items()
    }
    users[PREMIUM_SUBJECT].premium_since = now
    users[PREMIUM_SUBJECT].premium_until = now + timedelta(days=365)
    session.add_all(users.values())
    await session.flush()
    return users


def get_added_time(plan: AlbumPlan, cell_index: int, now: datetime) -> datetime:
    if not plan.is_from_last_week:
        return now - plan.idle_duration - timedelta(minutes=len(plan.sample_names) - cell_index)
    last_monday_noon = (now - timedelta(days=now.weekday() + 7)).replace(hour=12, minute=0)
    return last_monday_noon + timedelta(days=cell_index * 7 // len(plan.sample_names))


async def add_album(
    session: AsyncSession, plan: AlbumPlan, users: dict[str, User], samples: Sequence[Sample], now: datetime
) -> None:
    members = [users[subject] for subject in plan.members]
    last_edit_at = now - plan.idle_duration
    album = Album(
        id=uuid4(),
        owner_id=members[0].id,
        title=plan.title,
        invite_code=generate_invite_code(),
        last_edit_at=last_edit_at,
        created_at=get_added_time(plan, 0, now),
    )
    session.add(album)
    for member in members:
        await add_membership(session, album, member.id, album.created_at)
    if plan.idle_duration > WARNING_AGE:
        album.purge_warned_at = last_edit_at + WARNING_AGE
    for index, sample in enumerate(samples):
        photo_id = get_photo_id(plan.title, index)
        photo = Photo(
            id=photo_id,
            album_id=album.id,
            added_by=members[index % len(members)].id,
            cell_index=index,
            source=PhotoSource.LIBRARY,
            thumbnail_key=get_image_key(photo_id, "thumbnail"),
            preview_key=get_image_key(photo_id, "preview"),
            original_key=get_image_key(photo_id, "original"),
            width=sample.images.preview.width,
            height=sample.images.preview.height,
            added_at=get_added_time(plan, index, now),
        )
        session.add(photo)
        await session.flush()
        add_doodles(session, album, photo, sample, members)
    if plan.guests:
        await add_link(session, album, [users[subject] for subject in plan.guests], now)


def add_doodles(session: AsyncSession, album: Album, photo: Photo, sample: Sample, members: Sequence[User]) -> None:
    doodles = DOODLES_BY_SAMPLE.get(sample.name, CORNER_DOODLES[photo.cell_index % len(CORNER_DOODLES)])
    for doodle, author in zip(doodles, cycle(members)):
        for data in doodle.create_items((photo.width, photo.height)):
            album.sequence += 1
            photo.doodle_count += 1
            session.add(
                DoodleItem(
                    id=uuid4(),
                    album_id=album.id,
                    photo_id=photo.id,
                    author_id=author.id,
                    updated_by=author.id,
                    data=data.model_dump(mode="json"),
                    z=album.sequence,
                    sequence=album.sequence,
                    created_at=photo.added_at,
                )
            )


async def add_link(session: AsyncSession, album: Album, guests: Sequence[User], now: datetime) -> None:
    link = DoodleLink(photo_id=get_photo_id(album.title, 0), created_by=album.owner_id, created_at=now)
    session.add(link)
    await session.flush()
    session.add_all(LinkGuest(link_id=link.id, user_id=guest.id, joined_at=now) for guest in guests)
