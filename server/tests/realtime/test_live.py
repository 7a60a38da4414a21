import time

from tests.support.doodles import build_add, build_live_stroke


async def test_a_live_stroke_reaches_a_friend_with_its_author(mia_socket, jun_socket, mia, photo):
    message = build_live_stroke(photo, offset=12)

    await mia_socket.send(message)

    assert await jun_socket.receive_next() == message | {"authorId": str(mia.id)}


async def test_a_cancelled_stroke_is_cancelled_for_friends_and_leaves_no_item(mia_socket, jun_socket, factory, photo):
    message = build_live_stroke(photo)

    await mia_socket.send(message, {"type": "stroke.cancel", "id": message["id"], "photoId": message["photoId"]})

    assert (await jun_socket.receive("stroke.cancel"))["id"] == message["id"]
    assert (await factory.reload(photo)).doodle_count == 0


async def test_a_live_stroke_is_not_echoed(mia_socket, jun_socket, jun, photo):
    await mia_socket.send(build_live_stroke(photo))
    await jun_socket.receive("stroke.live")
    await jun_socket.send(build_live_stroke(photo))

    assert (await mia_socket.receive("stroke.live"))["authorId"] == str(jun.id)


async def test_each_part_of_a_live_stroke_arrives_once_and_in_order(mia_socket, jun_socket, photo):
    for offset in range(0, 30, 3):
        await mia_socket.send(*(build_live_stroke(photo, offset=offset + index) for index in range(3)))
        await jun_socket.receive("stroke.live")

    # Live points may follow a later change, so only the last part marks the end.
    while jun_socket.events[-1].get("offset") != 29:
        await jun_socket.receive("stroke.live")
    await jun_socket.wait_for_item(await mia_socket.add_item(build_add(photo)))

    assert [event["offset"] for event in jun_socket.get_events("stroke.live")] == list(range(30))


async def test_presence_follows_a_friend_from_the_grid_to_a_photo_and_out(mia_socket, jun_socket, mia, photo):
    await mia_socket.send({"type": "presence", "photoId": None})
    assert (await jun_socket.receive("presence"))["viewers"] == [{"userId": str(mia.id), "photoId": None}]

    await mia_socket.send({"type": "presence", "photoId": str(photo.id)})
    assert (await jun_socket.receive("presence"))["viewers"] == [{"userId": str(mia.id), "photoId": str(photo.id)}]

    await mia_socket.websocket.close()
    assert (await jun_socket.receive("presence"))["viewers"] == []


async def test_a_late_joiner_learns_who_is_present(mia_socket, jun_socket, sockets, mia, jun, album):
    await mia_socket.send({"type": "presence", "photoId": None})
    await jun_socket.receive("presence")

    late_socket = await sockets.connect(jun, album)

    assert (await late_socket.receive("presence"))["viewers"] == [{"userId": str(mia.id), "photoId": None}]


async def test_presence_that_is_not_repeated_expires_and_a_live_connection_repeats_it(app, mia_socket, jun_socket):
    await mia_socket.send({"type": "presence", "photoId": None})
    await jun_socket.receive("presence")

    app.state.realtime.hub.refresh_presence(time.monotonic() + 31)

    assert [len((await jun_socket.receive("presence"))["viewers"]) for _ in range(2)] == [0, 1]


async def test_a_ping_gets_a_pong(mia_socket):
    await mia_socket.send({"type": "ping"})

    assert await mia_socket.receive_next() == {"type": "pong"}
