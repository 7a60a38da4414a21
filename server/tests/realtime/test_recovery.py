import asyncio
import socket

import pytest
from sqlalchemy import make_url, text
from tenacity import retry, retry_if_exception_type, stop_after_attempt
from websockets.exceptions import ConnectionClosed

from gridoodle.realtime.listener import APPLICATION_NAME
from tests.support.doodles import build_add, build_live_stroke, build_stroke
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
async def proxy(database_url):
    url = make_url(database_url)
    async with TcpProxy(url.host, url.port or 5432) as proxy:
        yield proxy


@pytest.fixture
def settings(settings, proxy):
    url = make_url(settings.database_url).set(host="127.0.0.1", port=proxy.port)
    return settings.model_copy(update={"database_url": url.render_as_string(hide_password=False)})


async def terminate_listener(session_factory):
    statement = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    async with session_factory() as session:
        assert list(await session.scalars(statement, {"name": APPLICATION_NAME})) == [True]


async def test_a_presence_sent_while_listen_is_down_is_repeated(mia_socket, jun_socket, session_factory, jun):
    await terminate_listener(session_factory)

    await jun_socket.send({"type": "presence", "photoId": None})

    assert (await mia_socket.receive("presence"))["viewers"] == [{"userId": str(jun.id), "photoId": None}]


async def test_a_change_made_while_listen_is_down_arrives_in_a_catch_up(mia_socket, jun_socket, session_factory, photo):
    await terminate_listener(session_factory)

    item_id = await mia_socket.add_item(build_add(photo))
    await jun_socket.wait_for_item(item_id)

    assert mia_socket.get_item_ids() == jun_socket.get_item_ids() == [item_id]


async def test_a_member_removed_while_listen_is_down_receives_no_live_stroke(
    client, mia_socket, jun_socket, session_factory, mia, jun, album, photo
):
    await terminate_listener(session_factory)
    (await client.delete(f"/albums/{album.id}/members/{jun.id}", headers=mia.headers)).raise_for_status()

    await mia_socket.send(build_live_stroke(photo))

    assert (await jun_socket.receive_close_code(), jun_socket.get_events("stroke.live")) == (4404, [])


async def test_a_database_outage_gives_one_retryable_error_and_closes_the_socket(mia_socket, proxy, photo):
    proxy.is_available = False
    proxy.drop_connections()

    operation = build_add(photo)
    await mia_socket.send(operation)

    assert await mia_socket.receive_close_code() == 1013
    assert [(event["operationId"], event["code"], event["isRetryable"]) for event in mia_socket.events[1:]] == [
        (operation["operationId"], "temporarily_unavailable", True)
    ]


async def test_an_outbox_resent_after_a_database_restart_loses_nothing_and_keeps_its_order(
    mia_socket, jun_socket, sockets, proxy, mia, album, photo
):
    outbox = [build_add(photo) for _ in range(200)]
    await mia_socket.send(*outbox)
    await mia_socket.receive("ack")

    proxy.drop_connections()
    mia_socket.websocket.transport.abort()
    # A pooled connection that died with the database can fail one attempt, which the app repeats.
    reconnect = retry(retry=retry_if_exception_type(ConnectionClosed), stop=stop_after_attempt(3))(sockets.connect)
    restarted_socket = await reconnect(mia, album)
    await restarted_socket.send(*outbox)
    await jun_socket.wait_for_item(outbox[-1]["id"])

    assert jun_socket.get_item_ids() == [operation["id"] for operation in outbox]


async def test_no_operation_overtakes_one_that_failed(mia_socket, session_factory, factory, photo):
    operations = [build_add(photo) for _ in range(5)]
    # Division by zero is not an integrity error, so the server cannot know that a retry would fail too.
    condition = f"1 / (id <> '{operations[2]['id']}')::int = 1"
    async with session_factory.begin() as session:
        await session.execute(text(f"ALTER TABLE doodle_items ADD CONSTRAINT fail_one CHECK ({condition})"))
    try:
        await mia_socket.send(*operations)
        assert await mia_socket.receive_close_code() == 1013
    finally:
        async with session_factory.begin() as session:
            await session.execute(text("ALTER TABLE doodle_items DROP CONSTRAINT fail_one"))

    assert (await factory.reload(photo)).doodle_count == 2


async def test_a_client_that_stops_reading_is_dropped_and_its_room_goes_on(mia_socket, jun_socket, photo):
    await jun_socket.send({"type": "presence", "photoId": None})
    await mia_socket.receive("presence")
    jun_transport = jun_socket.websocket.transport
    jun_transport.get_extra_info("socket").setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 65536)
    jun_transport.pause_reading()
    stroke = build_stroke([(0, 0), (4096, 4096)] * 650)

    # The kernel's buffers fill first, so the number of strokes varies.
    async with asyncio.timeout(120):
        while mia_socket.get_events("presence")[-1]["viewers"]:
            await mia_socket.send(*(build_add(photo, stroke) for _ in range(20)))
            for _ in range(20):
                await mia_socket.receive("ack")
    jun_transport.resume_reading()

    assert await jun_socket.receive_close_code() in (4429, 1006)
    assert await mia_socket.submit(build_add(photo)) == "ack"
