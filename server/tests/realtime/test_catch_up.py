import asyncio
from operator import itemgetter

from gridoodle.doodles import download
from gridoodle.doodles.schemas import DoodlesResponse
from gridoodle.doodles.service import delete_author_items
from tests.support.doodles import build_add, build_ai_doodle, build_delete, build_stroke, build_update


async def test_a_reconnecting_client_gets_only_what_it_missed(mia_socket, sockets, jun, album, photo):
    deleted_id = await mia_socket.add_item(build_add(photo))
    await mia_socket.add_item(build_add(photo))
    added_id = await mia_socket.add_item(build_add(photo))
    await mia_socket.submit(build_delete(deleted_id))

    [event] = (await sockets.connect(jun, album, last_sequence=2)).events

    assert (event["sequence"], event["isReset"]) == (4, False)
    assert [(item["id"], item["data"] is None) for item in event["items"]] == [(added_id, False), (deleted_id, True)]


async def test_an_outbox_resent_after_a_lost_ack_converges(mia_socket, jun_socket, sockets, factory, mia, album, photo):
    outbox = [build_add(photo) for _ in range(3)]
    await mia_socket.send(outbox[0])
    await jun_socket.wait_for_item(outbox[0]["id"])
    mia_socket.websocket.transport.abort()
    jun_item_ids = [await jun_socket.add_item(build_add(photo)) for _ in range(2)]

    restarted_socket = await sockets.connect(mia, album)
    for operation in outbox:
        await restarted_socket.add_item(operation)
    await jun_socket.wait_for_item(outbox[2]["id"])

    expected_ids = [outbox[0]["id"], *jun_item_ids, outbox[1]["id"], outbox[2]["id"]]
    assert restarted_socket.get_item_ids() == jun_socket.get_item_ids() == expected_ids
    assert (await factory.reload(photo)).doodle_count == 5


async def test_a_photo_and_a_member_removed_while_offline_are_gone(client, sockets, factory, mia, jun):
    ada = await factory.create_user("Ada")
    album = await factory.create_album(mia, members=[jun, ada])
    photo = await factory.create_photo(album, mia)
    await (await sockets.connect(mia, album)).add_item(build_add(photo))
    await client.delete(f"/photos/{photo.id}", headers=mia.headers)
    await client.delete(f"/albums/{album.id}/members/{ada.id}", headers=mia.headers)

    [event] = (await sockets.connect(jun, album)).events

    assert (event["album"]["photos"], event["items"]) == ([], [])
    assert [member["displayName"] for member in event["album"]["members"]] == ["Mia", "Jun"]


async def test_a_renamed_album_reaches_a_connected_member(client, jun_socket, mia, album):
    await client.patch(f"/albums/{album.id}", json={"title": "Porto"}, headers=mia.headers)

    assert (await jun_socket.receive("sync"))["album"]["title"] == "Porto"


async def test_a_doodle_withdraws_the_expiry_from_a_connected_member(sockets, factory, clock, mia, jun):
    album = await factory.create_album(mia, members=[jun], purge_warned_at=clock.now())
    photo = await factory.create_photo(album, mia)
    socket = await sockets.connect(jun, album)

    item_id = await (await sockets.connect(mia, album)).add_item(build_add(photo))
    await socket.wait_for_item(item_id)

    assert [event["album"]["expiresAt"] is None for event in socket.get_events("sync")] == [False, True]


async def test_a_restored_photo_brings_back_doodles_from_before_and_during_its_removal(
    client, mia_socket, sockets, mia, jun, album, photo
):
    item_ids = [await mia_socket.add_item(build_add(photo))]
    await client.delete(f"/photos/{photo.id}", headers=mia.headers)
    item_ids.append(await mia_socket.add_item(build_add(photo)))
    jun_socket = await sockets.connect(jun, album)

    await client.post(f"/photos/{photo.id}/restore", headers=mia.headers)
    event = await jun_socket.receive("sync")

    assert jun_socket.get_item_ids() == item_ids
    assert event["album"]["photos"][0]["doodleCount"] == 2


async def test_an_item_too_large_for_a_notification_arrives_before_its_ack(mia_socket, jun_socket, photo):
    stroke = build_stroke([(0, 0), (4096, 4096)] * 2000)

    await mia_socket.add_item(build_add(photo, stroke))

    assert [item["data"] for item in mia_socket.get_items()] == [stroke]
    assert [item["data"] for item in (await jun_socket.receive("sync"))["items"]] == [stroke]


async def test_a_new_author_arrives_with_their_name(mia_socket, sockets, guest, photo):
    item_id = await (await sockets.connect(guest, photo)).add_item(build_add(photo))

    event = await mia_socket.receive("sync")

    assert [person["displayName"] for person in event["album"]["otherAuthors"]] == ["Sam"]
    assert mia_socket.get_item_ids() == [item_id]


async def test_without_a_cursor_only_later_changes_are_sent(mia_socket, sockets, jun, album, photo):
    await mia_socket.add_item(build_add(photo))
    socket = await sockets.connect(jun, album, last_sequence=None)

    later_id = await mia_socket.add_item(build_add(photo))
    await socket.wait_for_item(later_id)

    assert (socket.events[0]["sequence"], socket.get_item_ids()) == (1, [later_id])


async def test_without_a_cursor_a_later_catch_up_has_its_items(mia_socket, sockets, jun, album, photo):
    socket = await sockets.connect(jun, album, last_sequence=None)

    item_id = await mia_socket.add_item(build_add(photo, build_stroke([(0, 0), (4096, 4096)] * 2000)))

    assert [item["id"] for item in (await socket.receive("sync"))["items"]] == [item_id]


async def test_a_cursor_ahead_of_the_server_forces_a_reload(sockets, mia, album):
    socket = await sockets.connect(mia, album, last_sequence=1)

    assert socket.events[0]["isReset"] is True
    assert await socket.receive_close_code() == 4409


async def test_more_than_500_missed_items_force_a_reload(mia_socket, sockets, jun, album, photo):
    await mia_socket.send(*(build_add(photo) for _ in range(501)))
    for _ in range(501):
        await mia_socket.receive("ack")

    [reset] = (await sockets.connect(jun, album, last_sequence=0)).events
    [catch_up] = (await sockets.connect(jun, album, last_sequence=1)).events

    assert (reset["isReset"], reset["items"]) == (True, [])
    assert (catch_up["isReset"], len(catch_up["items"])) == (False, 500)


async def test_more_than_1_mb_of_missed_items_forces_a_reload(sockets, factory, jun):
    subscriber = await factory.create_user("Kai", is_premium=True)
    album = await factory.create_album(subscriber, members=[jun])
    photo = await factory.create_photo(album, subscriber)
    subscriber_socket = await sockets.connect(subscriber, album)
    doodle_of_240_kb = build_ai_doodle("M0 0" + "l1 1" * 15_000, shape_count=4)
    for _ in range(5):
        await subscriber_socket.add_item(build_add(photo, doodle_of_240_kb))

    [reset] = (await sockets.connect(jun, album, last_sequence=0)).events
    [catch_up] = (await sockets.connect(jun, album, last_sequence=1)).events

    assert (reset["isReset"], reset["items"]) == (True, [])
    assert (catch_up["isReset"], len(catch_up["items"])) == (False, 4)


async def test_a_client_that_connects_during_writes_gets_each_item_once(mia_socket, sockets, jun, album, photo):
    async def add_items():
        return [await mia_socket.add_item(build_add(photo)) for _ in range(40)]

    writer_task = asyncio.create_task(add_items())
    late_sockets = [await sockets.connect(jun, album) for _ in range(5)]
    item_ids = await writer_task

    for socket in late_sockets:
        await socket.wait_for_item(item_ids[-1])
        items = socket.events[0]["items"] + [event["item"] for event in socket.get_events("doodle.add")]
        assert [item["id"] for item in items] == item_ids


async def test_the_first_load_equals_what_a_connected_client_holds(client, mia_socket, jun, album, photo):
    item_ids = [await mia_socket.add_item(build_add(photo)) for _ in range(5)]
    await mia_socket.submit(build_delete(item_ids[1]))

    response = await client.get(f"/albums/{album.id}/doodles", headers=jun.headers)

    assert response.json()["sequence"] == 6
    assert sorted(response.json()["items"], key=itemgetter("z")) == mia_socket.get_items()
    assert DoodlesResponse.model_validate_json(response.content).model_dump(mode="json") == response.json()
    assert response.headers["content-encoding"] == "gzip"


async def test_the_first_load_joins_its_pages(client, mia_socket, mia, album, photo, monkeypatch):
    monkeypatch.setattr(download, "SEQUENCES_PER_PAGE", 2)
    item_ids = [await mia_socket.add_item(build_add(photo)) for _ in range(5)]
    await mia_socket.submit(build_delete(item_ids[0]))
    await mia_socket.submit(build_delete(item_ids[1]))

    response = await client.get(f"/albums/{album.id}/doodles", headers=mia.headers)

    assert sorted(item["id"] for item in response.json()["items"]) == sorted(item_ids[2:])


async def test_an_item_that_changes_during_the_first_load_arrives_in_the_catch_up(
    app, sockets, mia_socket, jun, album, photo
):
    item_id = await mia_socket.add_item(build_add(photo))
    chunks = download.stream_doodles_json(app.state.context.engine, album_id=album.id, photo_id=None, sequence=1)
    first_chunk = await anext(chunks)

    await mia_socket.submit(build_update(item_id, build_stroke([(5, 5)])))
    response = DoodlesResponse.model_validate_json(first_chunk + "".join([chunk async for chunk in chunks]))
    jun_socket = await sockets.connect(jun, album, last_sequence=response.sequence)

    assert response.items == []
    assert jun_socket.get_items() == mia_socket.get_items()


async def test_the_first_load_of_an_album_without_doodles_is_empty(client, mia, album):
    response = await client.get(f"/albums/{album.id}/doodles", headers=mia.headers)

    assert response.json() == {"sequence": 0, "items": []}


async def test_deleting_an_authors_items_leaves_the_others(
    mia_socket, jun_socket, session_factory, factory, jun, photo
):
    mia_item_id = await mia_socket.add_item(build_add(photo))
    jun_item_ids = [await jun_socket.add_item(build_add(photo)) for _ in range(2)]
    await mia_socket.wait_for_item(jun_item_ids[-1])

    async with session_factory.begin() as session:
        await delete_author_items(session, author_id=jun.id)
    await mia_socket.receive("sync")

    assert mia_socket.get_item_ids() == [mia_item_id]
    assert (await factory.reload(photo)).doodle_count == 1
