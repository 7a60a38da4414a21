import asyncio

from gridoodle.albums.changes import lock_album
from gridoodle.priority import PriorityGate
from tests.support.api import upload_photo
from tests.support.database import wait_for_blocked_query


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


async def test_a_json_request_is_not_paused(client, context, mia, album, monkeypatch):
    monkeypatch.setattr(context.writer_gate, "_max_pause_seconds", 3600)

    with context.writer_gate.pause_others():
        async with asyncio.timeout(30):
            response = await client.patch(f"/albums/{album.id}", json={"title": "Porto"}, headers=mia.headers)

    assert response.status_code == 200


async def test_an_upload_that_holds_its_album_lock_is_not_paused(client, context, mia, album, monkeypatch):
    monkeypatch.setattr(context.writer_gate, "_max_pause_seconds", 3600)
    async with context.session_factory() as session:
        await lock_album(session, album.id)
        upload = asyncio.create_task(upload_photo(client, mia, album))
        await wait_for_blocked_query(context)

        with context.writer_gate.pause_others():
            await session.rollback()
            response = await asyncio.wait_for(upload, 30)

    assert response.status_code == 201
