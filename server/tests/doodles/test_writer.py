import asyncio
import json
from uuid import uuid4

import pytest
from sqlalchemy import delete, select, update

from gridoodle.albums.changes import lock_album, record_album_change
from gridoodle.albums.members import remove_membership
from gridoodle.doodles.models import DoodleItem
from gridoodle.doodles.rules import Actor, Origin, Request
from gridoodle.doodles.writer import MAX_OPTIMISTIC_BATCH_SIZE, DoodleWriter
from gridoodle.photos.models import Photo
from gridoodle.priority import PriorityGate
from gridoodle.realtime.parser import parse_client_message
from tests.support.database import count_rows, wait_for_blocked_query
from tests.support.doodles import build_add, build_delete, build_stroke, build_update


class RecordingClient:
    is_closing = False

    def __init__(self, writer, actor):
        self._actor = actor
        self._origin = Origin(uuid4().hex, first_sequence=0)
        self._writer = writer
        self._outcomes = asyncio.Queue()

    def submit(self, *operations):
        """Operations that are submitted without an `await` between them form one batch."""
        for operation in operations:
            message = parse_client_message(json.dumps(operation)).root
            self._writer.submit(self, Request(self._actor, self._origin, message))

    def report_outcome(self, _operation_id, outcome):
        self._outcomes.put_nowait(getattr(outcome, "code", outcome))

    async def receive_outcomes(self, count):
        async with asyncio.timeout(30):
            return [await self._outcomes.get() for _ in range(count)]


@pytest.fixture
async def writer(database_url, clock):
    writer = DoodleWriter(database_url, clock, PriorityGate())
    task = asyncio.create_task(writer.run())
    yield writer
    task.cancel()
    await asyncio.wait([task])


@pytest.fixture
async def photo(factory, album, mia):
    return await factory.create_photo(album, mia)


@pytest.fixture
def jun_client(writer, jun, album):
    return RecordingClient(writer, Actor(jun.id, album.id, None))


async def list_items(session_factory):
    async with session_factory() as session:
        statement = select(DoodleItem.z, DoodleItem.sequence, DoodleItem.data).order_by(DoodleItem.z)
        return [tuple(row) for row in await session.execute(statement)]


async def test_items_that_are_added_and_changed_in_one_batch_are_stored_in_their_final_state(
    jun_client, session_factory, photo
):
    first, second, stroke = build_add(photo), build_add(photo), build_stroke(width=99)

    jun_client.submit(first, second, build_update(first["id"], stroke), build_delete(second["id"]))

    assert await jun_client.receive_outcomes(4) == [1, 2, 3, 4]
    assert await list_items(session_factory) == [(1, 3, stroke), (2, 4, None)]


@pytest.mark.parametrize("batch_size", [1, MAX_OPTIMISTIC_BATCH_SIZE + 1])
async def test_a_batch_follows_an_album_change_that_commits_while_it_waits(
    jun_client, context, album, photo, batch_size
):
    async with context.session_factory.begin() as session:
        await record_album_change(session, await lock_album(session, album.id))
        jun_client.submit(*(build_add(photo) for _ in range(batch_size)))
        await wait_for_blocked_query(context)

    assert await jun_client.receive_outcomes(batch_size) == list(range(2, batch_size + 2))


async def test_a_conflict_in_one_album_writes_each_item_of_the_batch_once(
    writer, jun_client, context, factory, mia, album, photo
):
    other_album = await factory.create_album(mia)
    other_photo = await factory.create_photo(other_album, mia)
    mia_client = RecordingClient(writer, Actor(mia.id, other_album.id, None))

    async with context.session_factory.begin() as session:
        await record_album_change(session, await lock_album(session, album.id))
        jun_client.submit(build_add(photo))
        mia_client.submit(build_add(other_photo))
        await wait_for_blocked_query(context)

    assert (await mia_client.receive_outcomes(1), await jun_client.receive_outcomes(1)) == ([1], [2])
    assert [(await factory.reload(row)).doodle_count for row in (photo, other_photo)] == [1, 1]


async def test_an_update_does_not_undo_one_that_a_newer_connection_commits_while_it_waits(
    jun_client, context, jun, album, photo
):
    operation, newer_stroke = build_add(photo), build_stroke(width=99)
    jun_client.submit(operation)
    await jun_client.receive_outcomes(1)

    async with context.session_factory.begin() as session:
        await record_album_change(session, await lock_album(session, album.id))
        values = {"data": newer_stroke, "sequence": 2, "updated_by": jun.id, "update_connection_id": "newer"}
        await session.execute(update(DoodleItem).values(values))
        jun_client.submit(build_update(operation["id"], build_stroke(width=50)), build_add(photo))
        await wait_for_blocked_query(context)

    assert await jun_client.receive_outcomes(2) == ["temporarily_unavailable"] * 2
    assert await list_items(context.session_factory) == [(1, 2, newer_stroke)]


async def test_an_update_does_not_undo_one_that_another_connection_made_earlier_in_the_batch(
    writer, jun_client, session_factory, jun, album, photo
):
    newer_client = RecordingClient(writer, Actor(jun.id, album.id, None))
    operation, newer_stroke = build_add(photo), build_stroke(width=99)

    newer_client.submit(operation, build_update(operation["id"], newer_stroke))
    jun_client.submit(build_update(operation["id"], build_stroke(width=50)))

    assert await jun_client.receive_outcomes(1) == ["temporarily_unavailable"]
    assert await list_items(session_factory) == [(1, 2, newer_stroke)]


async def test_a_member_who_is_removed_between_the_read_and_the_write_is_refused(
    jun_client, context, clock, jun, album, photo
):
    async with context.session_factory.begin() as session:
        await remove_membership(session, await lock_album(session, album.id), jun.id, clock.now())
        jun_client.submit(build_add(photo))
        await wait_for_blocked_query(context)

    assert await jun_client.receive_outcomes(1) == ["album_not_found"]
    assert await count_rows(context, DoodleItem) == 0


async def test_a_photo_that_is_deleted_between_the_read_and_the_write_is_not_found(jun_client, context, album, photo):
    async with context.session_factory.begin() as session:
        await record_album_change(session, await lock_album(session, album.id))
        await session.execute(delete(Photo).where(Photo.id == photo.id))
        jun_client.submit(build_add(photo))
        await wait_for_blocked_query(context)

    assert await jun_client.receive_outcomes(1) == ["photo_not_found"]
