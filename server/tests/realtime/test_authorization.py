import json
from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, select
from websockets.exceptions import ConnectionClosed

from gridoodle.albums.models import Membership
from gridoodle.doodles.models import DoodleItem
from gridoodle.realtime.messages import ClientMessage
from tests.support.doodles import build_add, build_delete, build_live_stroke, build_text, build_update

# Each client message type, aimed at `photo` and at an item on it.
MESSAGE_BUILDERS = {
    "auth": lambda photo, item_id: {"type": "auth", "accessToken": "token", "lastSequence": 0},
    "doodle.add": lambda photo, item_id: build_add(photo),
    "doodle.update": lambda photo, item_id: build_update(item_id, build_text("Changed")),
    "doodle.delete": lambda photo, item_id: build_delete(item_id),
    "stroke.live": lambda photo, item_id: build_live_stroke(photo),
    "stroke.cancel": lambda photo, item_id: {"type": "stroke.cancel", "id": item_id, "photoId": str(photo.id)},
    "presence": lambda photo, item_id: {"type": "presence", "photoId": str(photo.id)},
    "ping": lambda photo, item_id: {"type": "ping"},
}

# The same replies as for a photo and an item that do not exist.
GUEST_REPLIES = {
    "auth": "invalid_message",
    "doodle.add": "photo_not_found",
    "doodle.update": "doodle_not_found",
    "doodle.delete": "ack",
    "stroke.live": "invalid_message",
    "stroke.cancel": "invalid_message",
    "presence": "invalid_message",
    "ping": "pong",
}


@pytest.fixture
async def other_photo(factory, album, jun):
    return await factory.create_photo(album, jun)


@pytest.fixture
async def item_id(jun_socket, other_photo):
    return await jun_socket.add_item(build_add(other_photo, build_text("Original")))


@pytest.fixture
def assert_album_untouched(sockets, session_factory, mia_socket, mia, album, photo, item_id):
    async def assert_untouched():
        # Notifications keep their order, so anything relayed earlier arrives before this marker.
        await (await sockets.connect(mia, album)).send(build_live_stroke(photo))
        event = await mia_socket.receive("stroke.live", "stroke.cancel", "presence")
        assert event.get("authorId") == str(mia.id)
        async with session_factory() as session:
            assert list(await session.scalars(select(DoodleItem.data))) == [build_text("Original")]

    return assert_untouched


def test_every_client_message_type_is_listed():
    message_types = set(ClientMessage.model_json_schema()["discriminator"]["mapping"])

    assert set(MESSAGE_BUILDERS) == set(GUEST_REPLIES) == message_types


@pytest.mark.parametrize("message_type", MESSAGE_BUILDERS)
async def test_a_stranger_is_disconnected(
    sockets, factory, album, other_photo, item_id, assert_album_untouched, message_type
):
    stranger = await factory.create_user("Eve")

    for target in (album, other_photo):
        socket = await sockets.authenticate(stranger, target)
        with suppress(ConnectionClosed):
            await socket.send(MESSAGE_BUILDERS[message_type](other_photo, item_id))
        assert (await socket.receive_close_code(), socket.events) == (4404, [])
    await assert_album_untouched()


@pytest.mark.parametrize("message_type", MESSAGE_BUILDERS)
async def test_a_removed_member_is_disconnected(
    client, mia_socket, jun_socket, mia, jun, album, other_photo, item_id, assert_album_untouched, message_type
):
    jun_socket.events.clear()
    await client.delete(f"/albums/{album.id}/members/{jun.id}", headers=mia.headers)
    await mia_socket.receive("sync")

    with suppress(ConnectionClosed):
        await jun_socket.send(MESSAGE_BUILDERS[message_type](other_photo, item_id))

    assert (await jun_socket.receive_close_code(), jun_socket.events) == (4404, [])
    await assert_album_untouched()


@pytest.mark.parametrize("message_type", MESSAGE_BUILDERS)
async def test_a_guest_cannot_reach_another_photo(
    sockets, guest, photo, other_photo, item_id, assert_album_untouched, message_type
):
    socket = await sockets.connect(guest, photo)

    await socket.send(MESSAGE_BUILDERS[message_type](other_photo, item_id))

    reply = await socket.receive_next()
    assert reply.get("code", reply["type"]) == GUEST_REPLIES[message_type]
    await assert_album_untouched()


async def test_a_write_checks_the_membership_before_any_notification(jun_socket, session_factory, jun, photo):
    async with session_factory.begin() as session:
        await session.execute(delete(Membership).where(Membership.user_id == jun.id))

    assert await jun_socket.submit(build_add(photo)) == "album_not_found"


async def test_a_guest_receives_nothing_about_other_photos_and_members(
    client, sockets, mia_socket, jun_socket, guest, mia, jun, album, photo, other_photo, item_id
):
    guest_socket = await sockets.connect(guest, photo)

    await jun_socket.send(build_live_stroke(other_photo), {"type": "presence", "photoId": str(photo.id)})
    await mia_socket.receive("presence")
    await mia_socket.send({"type": "presence", "photoId": str(other_photo.id)})
    await jun_socket.receive("presence")
    await jun_socket.submit(build_update(item_id, build_text("Changed")))
    await client.patch(f"/albums/{album.id}", json={"title": "Porto"}, headers=mia.headers)
    await client.delete(f"/photos/{other_photo.id}", headers=mia.headers)
    await mia_socket.send(build_live_stroke(photo))
    await guest_socket.receive("stroke.live")

    assert [event["type"] for event in guest_socket.events] == ["sync", "stroke.live"]
    secrets = [album.id, album.title, album.invite_code, other_photo.id, item_id, jun.id]
    assert [secret for secret in secrets if str(secret) in json.dumps(guest_socket.events)] == []


async def test_a_guest_and_a_member_see_each_others_doodles(sockets, jun_socket, guest, photo):
    guest_socket = await sockets.connect(guest, photo)

    item_ids = [await jun_socket.add_item(build_add(photo)), await guest_socket.add_item(build_add(photo))]
    await jun_socket.wait_for_item(item_ids[1])

    assert guest_socket.get_item_ids() == jun_socket.get_item_ids() == item_ids


async def test_a_guest_cannot_open_the_album(sockets, guest, album):
    assert await (await sockets.authenticate(guest, album)).receive_close_code() == 4404


async def test_a_revoked_link_disconnects_its_guest(client, sockets, guest, mia, photo):
    guest_socket = await sockets.connect(guest, photo)

    await client.delete(f"/photos/{photo.id}/link", headers=mia.headers)

    assert await guest_socket.receive_close_code() == 4404


async def test_a_deleted_album_disconnects_its_members(client, jun_socket, mia, album):
    await client.delete(f"/albums/{album.id}", headers=mia.headers)

    assert await jun_socket.receive_close_code() == 4404


async def test_a_guest_loads_only_the_shared_photo(client, mia_socket, guest, album, photo, other_photo, item_id):
    shared_item_id = await mia_socket.add_item(build_add(photo))
    paths = [f"/photos/{photo.id}", f"/photos/{other_photo.id}", f"/albums/{album.id}"]

    responses = [await client.get(f"{path}/doodles", headers=guest.headers) for path in paths]

    assert [response.status_code for response in responses] == [200, 404, 404]
    assert [item["id"] for item in responses[0].json()["items"]] == [shared_item_id]


async def test_a_forged_token_closes_the_socket(sockets, mia, album):
    socket = await sockets.open(f"albumId={album.id}")

    await socket.send({"type": "auth", "accessToken": mia.access_token[:-8] + "A" * 8, "lastSequence": 0})

    assert (await socket.receive_close_code(), socket.events) == (4401, [])


async def test_the_socket_closes_when_its_token_expires(sockets, clock, mia, album):
    access_token = mia.access_token
    clock.advance(timedelta(minutes=59, seconds=59.9))
    socket = await sockets.open(f"albumId={album.id}")

    await socket.send({"type": "auth", "accessToken": access_token, "lastSequence": 0})

    assert await socket.receive_close_code() == 4401


async def test_the_first_message_must_be_auth(sockets, album, photo):
    socket = await sockets.open(f"albumId={album.id}")

    await socket.send(build_add(photo))

    assert await socket.receive_close_code() == 1008


@pytest.mark.parametrize("query", ["", "albumId=1", f"albumId={uuid4()}&photoId={uuid4()}"], ids=["none", "bad", "two"])
async def test_the_query_must_name_one_album_or_photo(sockets, mia, query):
    socket = await sockets.open(query)

    await socket.send({"type": "auth", "accessToken": mia.access_token, "lastSequence": 0})

    assert await socket.receive_close_code() == 1008


async def test_a_message_over_256_kb_closes_the_socket(mia_socket):
    await mia_socket.send({"type": "ping", "padding": "x" * 256 * 1024})

    assert await mia_socket.receive_close_code() in (1006, 1009)
