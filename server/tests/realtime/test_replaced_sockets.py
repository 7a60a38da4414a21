"""A socket that the phone has replaced can still deliver operations, such as when its network returns."""

from contextlib import suppress

import pytest
from websockets.exceptions import ConnectionClosed

from gridoodle.realtime.connection import Connection
from tests.support.doodles import build_add, build_delete, build_stroke, build_update

OLDER_STROKE, NEWER_STROKE = build_stroke(width=50), build_stroke(width=99)


@pytest.fixture
async def item_id(mia_socket, sockets, mia, album, photo):
    """An item that Mia has updated on a socket that she opened after `mia_socket`."""
    item_id = await mia_socket.add_item(build_add(photo))
    newer_socket = await sockets.connect(mia, album)
    assert await newer_socket.submit(build_update(item_id, NEWER_STROKE)) == "ack"
    return item_id


async def test_a_late_update_does_not_undo_the_newer_sockets(mia_socket, sockets, jun, album, item_id):
    outcome = await mia_socket.submit(build_update(item_id, OLDER_STROKE))

    assert (outcome, await mia_socket.receive_close_code()) == ("temporarily_unavailable", 1013)
    assert [item["data"] for item in (await sockets.connect(jun, album)).get_items()] == [NEWER_STROKE]


async def test_a_late_update_is_also_refused_after_a_catch_up(client, mia_socket, mia, album, item_id):
    await client.patch(f"/albums/{album.id}", json={"title": "Porto"}, headers=mia.headers)
    await mia_socket.receive("sync")

    assert await mia_socket.submit(build_update(item_id, OLDER_STROKE)) == "temporarily_unavailable"


async def test_the_update_is_accepted_after_reconnecting(sockets, mia, album, item_id):
    socket = await sockets.connect(mia, album)

    await socket.submit(build_update(item_id, OLDER_STROKE))

    assert [item["data"] for item in socket.get_items()] == [OLDER_STROKE]


async def test_a_late_delete_is_accepted(mia_socket, item_id):
    await mia_socket.submit(build_delete(item_id))

    assert mia_socket.get_items() == []


async def test_a_socket_can_update_an_item_that_a_newer_one_has_only_added(mia_socket, sockets, mia, album, photo):
    item_id = await (await sockets.connect(mia, album)).add_item(build_add(photo))

    assert await mia_socket.submit(build_update(item_id, OLDER_STROKE)) == "ack"


async def test_an_operation_before_the_refused_update_is_acknowledged(mia_socket, photo, item_id):
    operation = build_add(photo)

    await mia_socket.send(operation, build_update(item_id, OLDER_STROKE))
    await mia_socket.receive_close_code()

    assert mia_socket.get_events("ack")[-1]["operationId"] == operation["operationId"]


async def test_no_operation_is_applied_while_the_socket_waits_to_send_an_ack(
    mia_socket, sockets, jun, album, photo, item_id, monkeypatch
):
    await mia_socket.receive("doodle.update")
    # Without its event, the ack of the add stays queued until the drain times out.
    monkeypatch.setattr(Connection, "deliver_change", lambda *_: None)
    await mia_socket.send(build_add(photo), build_update(item_id, OLDER_STROKE))
    await mia_socket.receive("error")

    with suppress(ConnectionClosed):
        await mia_socket.send(build_delete(item_id))

    assert await mia_socket.receive_close_code() == 1013
    assert item_id in (await sockets.connect(jun, album)).get_item_ids()
