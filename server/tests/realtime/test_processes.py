import asyncio

import pytest

from tests.support.doodles import build_add, build_live_stroke
from tests.support.server_process import run_server_process


@pytest.fixture
async def mia(factory):
    return await factory.create_user("Mia", google_subject="mia")


@pytest.fixture
async def jun(factory):
    return await factory.create_user("Jun", google_subject="jun")


@pytest.fixture
async def first_server(database_url, tmp_path):
    async with run_server_process(database_url, tmp_path) as server:
        yield server


@pytest.fixture(scope="module")
async def second_server(migrated_database_url, tmp_path_factory):
    async with run_server_process(migrated_database_url, tmp_path_factory.mktemp("objects")) as server:
        yield server


async def test_two_processes_deliver_concurrent_writes_in_one_order(first_server, second_server, album, photo):
    sockets = [await first_server.connect("mia", album), await second_server.connect("jun", album)]

    async def exchange_items(socket):
        for _ in range(100):
            await socket.add_item(build_add(photo))
        while len(socket.get_items()) < 200:
            await socket.receive_next()

    await asyncio.gather(*map(exchange_items, sockets))

    first_events, second_events = (socket.get_events("doodle.add") for socket in sockets)
    assert [event["sequence"] for event in first_events] == list(range(1, 201))
    assert first_events == second_events


async def test_presence_and_live_strokes_cross_processes(first_server, second_server, mia, album, photo):
    mia_socket = await first_server.connect("mia", album)
    await mia_socket.send({"type": "presence", "photoId": str(photo.id)})

    jun_socket = await second_server.connect("jun", album)
    assert (await jun_socket.receive("presence"))["viewers"] == [{"userId": str(mia.id), "photoId": str(photo.id)}]

    await mia_socket.send(build_live_stroke(photo))
    assert (await jun_socket.receive("stroke.live"))["authorId"] == str(mia.id)


async def test_no_acknowledged_item_is_lost_after_sigkill(first_server, second_server, album, photo):
    socket = await first_server.connect("mia", album)
    operations = [build_add(photo) for _ in range(500)]
    await socket.send(*operations)
    await socket.receive("ack")

    first_server.process.kill()
    await socket.receive_close_code()

    acknowledged_ids = [operation["id"] for operation in operations[: len(socket.get_events("ack"))]]
    stored_ids = (await second_server.connect("jun", album)).get_item_ids()
    assert stored_ids[: len(acknowledged_ids)] == acknowledged_ids


async def test_sigterm_closes_sockets_for_a_reconnect_and_ends_presence(first_server, second_server, album):
    mia_socket, jun_socket = await first_server.connect("mia", album), await second_server.connect("jun", album)
    await mia_socket.send({"type": "presence", "photoId": None})
    await jun_socket.receive("presence")

    first_server.process.terminate()

    assert await mia_socket.receive_close_code() == 1012
    assert (await jun_socket.receive("presence"))["viewers"] == []
