import asyncio

import pytest
from sqlalchemy import text

from gridoodle.albums.errors import AlbumNotFoundError
from gridoodle.albums.models import Album
from gridoodle.doodles.rules import Actor
from gridoodle.realtime.snapshot_reader import SnapshotReader
from tests.support.database import update_row, wait_for_blocked_query


@pytest.fixture
def start_read(context, album):
    reader = SnapshotReader(context)

    def start_read(user, *, cursor=0, guest_photo_id=None):
        return asyncio.create_task(reader.read_snapshot(Actor(user.id, album.id, guest_photo_id), cursor))

    return start_read


async def test_members_at_the_same_cursor_share_one_snapshot(start_read, mia, jun):
    first, second = await asyncio.gather(start_read(mia), start_read(jun))

    assert first is second


async def test_a_member_at_another_cursor_gets_their_own_snapshot(start_read, mia, jun):
    first, second = await asyncio.gather(start_read(mia), start_read(jun, cursor=1))

    assert (first.event.is_reset, second.event.is_reset) == (False, True)


async def test_a_stranger_does_not_get_a_members_snapshot(start_read, factory, mia):
    stranger = await factory.create_user("Ada")

    _, error = await asyncio.gather(start_read(mia), start_read(stranger), return_exceptions=True)

    assert isinstance(error, AlbumNotFoundError)


async def test_a_guest_does_not_get_a_members_snapshot(start_read, mia, guest, photo):
    _, snapshot = await asyncio.gather(start_read(mia), start_read(guest, guest_photo_id=photo.id))

    assert (snapshot.event.album, snapshot.event.shared_photo.photo.id) == (None, photo.id)


async def test_a_member_is_not_refused_with_the_stranger_whose_read_they_joined(start_read, factory, mia, album):
    stranger = await factory.create_user("Ada")

    _, snapshot = await asyncio.gather(start_read(stranger), start_read(mia), return_exceptions=True)

    assert snapshot.event.album.id == album.id


@pytest.mark.parametrize("cancelled_index", [0, 1])
async def test_cancelling_one_read_does_not_affect_the_other(start_read, mia, jun, album, cancelled_index):
    reads = [start_read(mia), start_read(jun)]
    await asyncio.sleep(0)

    reads.pop(cancelled_index).cancel()

    assert (await reads[0]).event.album.id == album.id


async def test_a_read_that_has_started_is_not_shared(start_read, context, mia, jun, album):
    async with context.session_factory() as session:
        # Blocks the first read after its snapshot is taken.
        await session.execute(text("LOCK TABLE doodle_items"))
        first_read = start_read(mia)
        await wait_for_blocked_query(context)
        await update_row(context, Album, album.id, title="Porto")
        second_read = start_read(jun)

    first, second = await asyncio.gather(first_read, second_read)

    assert (first.event.album.title, second.event.album.title) == (album.title, "Porto")
