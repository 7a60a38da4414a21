from datetime import timedelta

import pytest

from tests.support.api import get_album, get_uploaded_photo, upload_original, upload_photo
from tests.support.doodles import build_add
from tests.support.images import create_jpeg


async def test_a_new_photo_arrives_without_a_catch_up(client, jun_socket, mia, album):
    photo = get_uploaded_photo(await upload_photo(client, mia, album))

    event = await jun_socket.receive("photo", "sync")

    assert (event["type"], event["sequence"], event["photo"]) == ("photo", 1, photo)


async def test_the_response_has_the_same_change_as_the_event(client, jun_socket, mia, album):
    change = (await upload_photo(client, mia, album)).json()["change"]

    event = await jun_socket.receive("photo")

    assert change == {"sequence": event["sequence"], "summary": event["summary"]}


@pytest.mark.parametrize("is_premium", [False, True])
async def test_the_event_turns_the_previous_album_into_the_current_one(
    client, clock, sockets, factory, mia, is_premium
):
    member = await factory.create_user("Kai", is_premium=is_premium)
    earlier_time = clock.now() - timedelta(days=40)
    album = await factory.create_album(mia, members=[member], last_edit_at=earlier_time, purge_warned_at=clock.now())
    await factory.create_photo(album, mia)
    socket = await sockets.connect(member, album)

    await upload_photo(client, mia, album)
    event = await socket.receive("photo")

    previous_album = socket.events[0]["album"]
    changes = {**event["summary"], "sequence": event["sequence"], "photos": [*previous_album["photos"], event["photo"]]}
    assert previous_album | changes == await get_album(client, member, album)


async def test_an_original_arrives_without_a_summary(client, sockets, factory, mia, jun, album):
    photo = await factory.create_photo(album, mia, original_key=None)
    socket = await sockets.connect(jun, album)

    response = await upload_original(client, mia, photo.id, create_jpeg())

    expected_event = {"type": "photo", "sequence": 1, "photo": get_uploaded_photo(response), "summary": None}
    assert await socket.receive("photo", "sync") == expected_event


async def test_the_original_of_a_removed_photo_is_no_change_to_apply(client, clock, sockets, factory, mia, jun, album):
    photo = await factory.create_photo(album, mia, original_key=None, removed_at=clock.now())
    socket = await sockets.connect(jun, album)

    response = await upload_original(client, mia, photo.id, create_jpeg())

    assert response.json()["change"] is None
    event = await socket.receive("photo", "sync")
    assert (event["type"], event["sequence"], event["album"]["photos"]) == ("sync", 1, [])


async def test_a_guest_receives_neither_another_photo_nor_an_original(client, sockets, factory, mia, album):
    photo = await factory.create_photo(album, mia, original_key=None)
    guest = await factory.create_user("Sam")
    await factory.create_link(photo, mia, guests=[guest])
    socket = await sockets.connect(guest, photo)

    await upload_photo(client, mia, album)
    await upload_original(client, mia, photo.id, create_jpeg())
    await socket.add_item(build_add(photo))

    assert socket.get_events("photo") == []


async def test_a_photo_whose_urls_exceed_a_notification_arrives_in_a_catch_up(client, storage, jun_socket, mia, album):
    storage.public_url += "/" + "a" * 4000

    photo = get_uploaded_photo(await upload_photo(client, mia, album))

    assert (await jun_socket.receive("sync"))["album"]["photos"][1] == photo
