import asyncio
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import text

from tests.support.doodles import build_add, build_delete, build_stroke, build_text, build_update


async def test_acceptance_check_4_a_stroke_appears_on_the_other_device(mia_socket, jun_socket, mia, photo):
    """acceptance check 4: a stroke that A draws appears on B within 2 seconds"""
    operation = build_add(photo)

    async with asyncio.timeout(2):
        await mia_socket.send(operation)
        event = await jun_socket.receive_next()

    assert event == {
        "type": "doodle.add",
        "sequence": 1,
        "item": {
            "id": operation["id"],
            "photoId": str(photo.id),
            "authorId": str(mia.id),
            "z": 1,
            "data": {"type": "stroke", "color": "#FF7AAE", "width": 24, "points": "FCgoKA=="},
        },
    }


async def test_acceptance_check_5_a_forced_foreign_delete_is_rejected(mia_socket, jun_socket, client, mia, photo):
    """acceptance check 5: B's forced request to delete A's stroke is rejected"""
    item_id = await mia_socket.add_item(build_add(photo))

    assert await jun_socket.submit(build_delete(item_id)) == "foreign_doodle"

    response = await client.get(f"/photos/{photo.id}/doodles", headers=mia.headers)
    assert [item["id"] for item in response.json()["items"]] == [item_id]


async def test_a_foreign_update_is_rejected(mia_socket, jun_socket, photo):
    item_id = await mia_socket.add_item(build_add(photo, build_text("Mine")))

    assert await jun_socket.submit(build_update(item_id, build_text("Yours"))) == "foreign_doodle"


async def test_the_ack_follows_the_event_with_its_result(mia_socket, photo):
    await mia_socket.add_item(build_add(photo))

    assert [event["type"] for event in mia_socket.events] == ["sync", "doodle.add", "ack"]


async def test_an_update_keeps_the_stacking_order(mia_socket, jun_socket, photo):
    item_id = await mia_socket.add_item(build_add(photo, build_text("Before")))

    await mia_socket.submit(build_update(item_id, build_text("After")))

    event = await jun_socket.receive("doodle.update")
    assert (event["sequence"], event["item"]["z"], event["item"]["data"]["text"]) == (2, 1, "After")


async def test_a_repeated_operation_takes_no_sequence_number_and_changes_no_count(mia_socket, factory, album, photo):
    add = build_add(photo, build_text("Before"))
    update = build_update(add["id"], build_text("After"))

    replies = [await mia_socket.submit(operation) for operation in (add, add, update, update, add)]

    assert replies == ["ack"] * 5
    assert (await factory.reload(album)).sequence == 2
    assert (await factory.reload(photo)).doodle_count == 1


async def test_a_resent_add_stays_undone(mia_socket, jun_socket, sockets, factory, jun, album, photo):
    add = build_add(photo)
    await mia_socket.add_item(add)
    jun_item_id = await jun_socket.add_item(build_add(photo))

    operations = [build_delete(add["id"]), build_delete(add["id"]), add]
    replies = [await mia_socket.submit(operation) for operation in operations]

    assert replies == ["ack"] * 3
    assert (await sockets.connect(jun, album)).get_item_ids() == [jun_item_id]
    assert (await factory.reload(photo)).doodle_count == 1


async def test_an_update_does_not_restore_a_deleted_item(mia_socket, photo):
    item_id = await mia_socket.add_item(build_add(photo, build_text()))
    await mia_socket.submit(build_delete(item_id))

    assert await mia_socket.submit(build_update(item_id, build_text("Again"))) == "ack"
    assert mia_socket.get_items() == []


async def test_pipelined_operations_on_one_item_apply_in_order(mia_socket, sockets, jun, album, photo):
    add = build_add(photo, build_text("1"))
    await mia_socket.send(add, build_update(add["id"], build_text("2")), build_update(add["id"], build_text("3")))
    for _ in range(3):
        await mia_socket.receive("ack")

    assert [item["data"]["text"] for item in (await sockets.connect(jun, album)).get_items()] == ["3"]


async def test_an_update_of_an_unknown_item_is_refused(mia_socket):
    assert await mia_socket.submit(build_update(str(uuid4()), build_text())) == "doodle_not_found"


async def test_an_item_of_another_album_is_unknown(mia_socket, sockets, factory, mia, photo):
    item_id = await mia_socket.add_item(build_add(photo, build_text()))
    other_socket = await sockets.connect(mia, await factory.create_album(mia))

    assert await other_socket.submit(build_update(item_id, build_text("Moved"))) == "doodle_not_found"


async def test_an_add_to_a_photo_of_another_album_is_refused(mia_socket, factory, mia):
    other_photo = await factory.create_photo(await factory.create_album(mia), mia)

    assert await mia_socket.submit(build_add(other_photo)) == "photo_not_found"


async def test_a_repeated_id_succeeds_only_for_its_author(mia_socket, jun_socket, photo):
    add = build_add(photo)
    await mia_socket.add_item(add)

    assert await jun_socket.submit(add) == "id_conflict"


async def test_an_update_cannot_change_the_type(mia_socket, photo):
    item_id = await mia_socket.add_item(build_add(photo, build_text()))

    assert await mia_socket.submit(build_update(item_id, build_stroke())) == "doodle_type_changed"


async def test_a_photo_holds_20000_items(mia_socket, factory, album, mia):
    photo = await factory.create_photo(album, mia, doodle_count=19_999)

    assert [await mia_socket.submit(build_add(photo)) for _ in range(2)] == ["ack", "too_many_doodles"]


async def test_a_doodle_restarts_the_cleanup_period(sockets, factory, clock, mia):
    album = await factory.create_album(mia, purge_warned_at=clock.now())
    photo = await factory.create_photo(album, mia)
    clock.advance(timedelta(days=3))

    await (await sockets.connect(mia, album)).add_item(build_add(photo))

    album = await factory.reload(album)
    assert (album.last_edit_at.isoformat(), album.purge_warned_at) == ("2027-03-06T12:00:00+00:00", None)


async def test_an_invalid_operation_is_refused_by_its_id_and_the_socket_stays_open(mia_socket, photo):
    assert await mia_socket.submit(build_add(photo, build_text("\ud800"))) == "invalid_message"
    assert await mia_socket.submit(build_add(photo)) == "ack"


async def test_an_operation_that_the_database_rejects_fails_only_itself(mia_socket, session_factory, photo):
    operations = [build_add(photo) for _ in range(9)]
    constraint = f"ALTER TABLE doodle_items ADD CONSTRAINT reject_one CHECK (id <> '{operations[4]['id']}')"
    async with session_factory.begin() as session:
        await session.execute(text(constraint))
    try:
        await mia_socket.send(*operations)
        for _ in operations:
            await mia_socket.receive("ack", "error")
    finally:
        async with session_factory.begin() as session:
            await session.execute(text("ALTER TABLE doodle_items DROP CONSTRAINT reject_one"))

    [error] = mia_socket.get_events("error")
    assert (error["operationId"], error["isRetryable"]) == (operations[4]["operationId"], False)
    assert mia_socket.get_item_ids() == [operation["id"] for operation in operations[:4] + operations[5:]]


async def test_2000_pipelined_operations_drain_in_order(mia_socket, factory, photo):
    operations = [build_add(photo) for _ in range(2000)]

    sending = asyncio.create_task(mia_socket.send(*operations))
    replies = [await mia_socket.receive("ack", "error") for _ in operations]
    await sending

    assert replies == [{"type": "ack", "operationId": operation["operationId"]} for operation in operations]
    assert (await factory.reload(photo)).doodle_count == 2000
