import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from gridoodle.albums.changes import lock_album
from gridoodle.photos import upload_transaction
from gridoodle.photos.upload_transaction import begin_upload_transaction
from gridoodle.priority import PriorityGate
from tests.support.api import upload_photo
from tests.support.database import wait_for_blocked_query
from tests.support.doodles import build_add


async def test_a_waiter_continues_after_the_priority_block():
    gate, steps = PriorityGate(max_pause_seconds=60), []

    async def wait_and_record():
        await gate.wait_until_open()
        steps.append("waiter")

    with gate.pause_others():
        task = asyncio.create_task(wait_and_record())
        await asyncio.sleep(0.01)
        steps.append("block")
    await task

    assert steps == ["block", "waiter"]


async def test_a_block_that_waits_for_its_waiter_does_not_deadlock():
    gate = PriorityGate()

    with gate.pause_others():
        _, pending = await asyncio.wait([asyncio.create_task(gate.wait_until_open())], timeout=30)

    assert pending == set()


async def test_only_the_holder_of_a_needed_album_continues():
    gate, needed_album_id = PriorityGate(max_pause_seconds=60), uuid4()

    with gate.pause_others():
        tasks = [asyncio.create_task(gate.wait_until_open(album_id)) for album_id in (uuid4(), needed_album_id)]
        await asyncio.sleep(0)
        gate.set_needed_albums({needed_album_id})
        await asyncio.wait_for(tasks[1], 30)
        is_other_done = tasks[0].done()
    await tasks[0]

    assert not is_other_done


@pytest.fixture
def gate(context, monkeypatch):
    monkeypatch.setattr(context.writer_gate, "_max_pause_seconds", 3600)
    return context.writer_gate


async def test_the_body_of_an_upload_is_not_parsed_during_a_pause(client, gate, mia):
    with gate.pause_others():
        # Without its fields, the upload is refused as soon as it is parsed.
        upload = asyncio.create_task(client.post("/photos", files={"preview": b""}, headers=mia.headers))
        done, _ = await asyncio.wait([upload], timeout=0.2)

    assert (done, (await upload).status_code) == (set(), 422)


async def test_the_transaction_of_an_upload_does_not_begin_during_a_pause(context, gate):
    async def run_transaction():
        async with begin_upload_transaction(context) as session:
            return await session.scalar(select(1))

    with gate.pause_others():
        transaction = asyncio.create_task(run_transaction())
        done, _ = await asyncio.wait([transaction], timeout=0.2)

    assert (done, await transaction) == (set(), 1)


async def test_a_statement_of_an_upload_does_not_return_during_a_pause(context, gate, monkeypatch):
    monkeypatch.setattr(upload_transaction, "MAX_PAUSE_AGE_SECONDS", 3600)

    async with begin_upload_transaction(context) as session:
        with gate.pause_others():
            statement = asyncio.create_task(session.scalar(select(1)))
            done, _ = await asyncio.wait([statement], timeout=0.2)
        result = await statement

    assert (done, result) == (set(), 1)


async def test_an_upload_is_not_paused_while_the_writer_waits_for_its_album(
    client, context, gate, sockets, factory, mia, album, monkeypatch
):
    monkeypatch.setattr(upload_transaction, "MAX_PAUSE_AGE_SECONDS", 3600)
    photo = await factory.create_photo(album, mia)
    socket = await sockets.connect(mia, album)
    async with context.session_factory() as session:
        await lock_album(session, album.id)
        upload = asyncio.create_task(upload_photo(client, mia, album))
        await wait_for_blocked_query(context)
        await socket.send(build_add(photo))
        await wait_for_blocked_query(context, query_count=2)

    reply = await socket.receive("ack", "error")

    assert (reply["type"], (await upload).status_code) == ("ack", 201)


async def test_a_json_request_is_not_paused(client, gate, mia, album):
    with gate.pause_others():
        async with asyncio.timeout(30):
            response = await client.patch(f"/albums/{album.id}", json={"title": "Porto"}, headers=mia.headers)

    assert response.status_code == 200


async def test_an_upload_releases_its_album_lock_during_a_long_pause(client, context, gate, mia, album):
    async with context.session_factory() as session:
        await lock_album(session, album.id)
        upload = asyncio.create_task(upload_photo(client, mia, album))
        await wait_for_blocked_query(context)

        with gate.pause_others():
            await session.rollback()
            response = await asyncio.wait_for(upload, 30)

    assert response.status_code == 201
