import asyncio

import pytest
from sqlalchemy import select

from gridoodle.albums.changes import lock_album
from gridoodle.doodles import writer
from gridoodle.photos import upload_session
from gridoodle.photos.upload_session import open_upload_session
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


async def test_the_session_of_an_upload_does_not_open_during_a_pause(context, gate):
    async def run_statement():
        async with open_upload_session(context) as session:
            return await session.scalar(select(1))

    with gate.pause_others():
        statement = asyncio.create_task(run_statement())
        done, _ = await asyncio.wait([statement], timeout=0.2)

    assert (done, await statement) == (set(), 1)


async def test_a_statement_of_an_upload_does_not_return_during_a_pause(context, gate, monkeypatch):
    monkeypatch.setattr(upload_session, "MAX_PAUSE_AGE_SECONDS", 3600)

    async with open_upload_session(context) as session:
        with gate.pause_others():
            statement = asyncio.create_task(session.scalar(select(1)))
            done, _ = await asyncio.wait([statement], timeout=0.2)
        result = await statement

    assert (done, result) == (set(), 1)


async def test_the_pause_lasts_for_the_idle_delay(gate, sockets, factory, mia, album, monkeypatch):
    monkeypatch.setattr(writer, "IDLE_DELAY_SECONDS", 3600)
    photo = await factory.create_photo(album, mia)
    socket = await sockets.connect(mia, album)

    await socket.add_item(build_add(photo))

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(gate.wait_until_open(), 0.2)


async def test_a_doodle_does_not_wait_for_the_idle_delay(sockets, factory, mia, album, monkeypatch):
    monkeypatch.setattr(writer, "IDLE_DELAY_SECONDS", 3600)
    photo = await factory.create_photo(album, mia)
    socket = await sockets.connect(mia, album)

    assert [await socket.submit(build_add(photo)) for _ in range(2)] == ["ack", "ack"]


async def test_the_pause_ends_once_the_writer_is_idle(client, gate, sockets, factory, mia, album):
    photo = await factory.create_photo(album, mia)
    await (await sockets.connect(mia, album)).add_item(build_add(photo))

    response = await asyncio.wait_for(upload_photo(client, mia, album), 30)

    assert response.status_code == 201


async def test_a_json_request_is_not_paused(client, gate, mia, album):
    with gate.pause_others():
        async with asyncio.timeout(30):
            response = await client.patch(f"/albums/{album.id}", json={"title": "Porto"}, headers=mia.headers)

    assert response.status_code == 200


async def test_a_statement_of_an_upload_returns_after_the_maximum_pause_age(context, gate):
    async with open_upload_session(context) as session:
        with gate.pause_others():
            result = await asyncio.wait_for(session.scalar(select(1)), 30)

    assert result == 1


async def test_a_paused_upload_holds_no_lock_on_its_album(client, context, gate, sockets, mia, album, monkeypatch):
    monkeypatch.setattr(upload_session, "MAX_PAUSE_AGE_SECONDS", 3600)
    socket = await sockets.connect(mia, album)
    async with context.session_factory() as session:
        await lock_album(session, album.id)
        upload = asyncio.create_task(upload_photo(client, mia, album))
        await wait_for_blocked_query(context)

        with gate.pause_others():
            await session.rollback()
            await socket.receive("photo")
            await asyncio.wait_for(lock_album(session, album.id), 30)
            is_upload_done = upload.done()

    assert (is_upload_done, (await upload).status_code) == (False, 201)
