import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest

from gridoodle.albums.changes import lock_album
from gridoodle.storage.base import StorageUnavailableError
from tests.support.api import get_album, get_error, get_uploaded_photo, list_object_keys, upload_original, upload_photo
from tests.support.database import wait_for_blocked_query
from tests.support.images import create_jpeg, decode_image


async def test_upload_returns_urls_of_its_three_images(client, album, jun):
    photo = (await upload_photo(client, jun, album, create_jpeg(1600, 1200), original=create_jpeg(3200, 2400))).json()

    responses = [await client.get(photo[name]) for name in ("thumbnailUrl", "previewUrl", "originalUrl")]

    assert [decode_image(response.content).size for response in responses] == [(683, 512), (1600, 1200), (3200, 2400)]
    assert (photo["width"], photo["height"], photo["cellIndex"], photo["doodleCount"]) == (1600, 1200, 0, 0)


async def test_upload_counts_as_an_edit(client, clock, album, mia):
    clock.advance(timedelta(days=1))

    await upload_photo(client, mia, album)

    response = await get_album(client, mia, album)
    assert (response["lastEditAt"], response["sequence"]) == ("2027-03-04T12:00:00Z", 1)


async def test_file_name_appears_in_no_key_or_header(client, album, mia):
    response = await upload_photo(client, mia, album, file_name="IMG_20261224_183000.jpg")

    download = await client.get(response.json()["previewUrl"])

    assert "20261224_" not in response.text + str(download.headers)


async def test_acceptance_check_3_a_17th_photo_is_refused(client, factory, album, mia):
    """acceptance check 3: adding a photo to an album with 16 gives the full-album message"""
    await factory.create_photos(album, mia, 16)

    response = await upload_photo(client, mia, album)

    assert response.status_code == 409
    assert response.json() == {"code": "album_full", "message": "Album is full (16 photos)."}


async def test_resent_16th_photo_succeeds_and_changes_nothing(client, factory, album, mia):
    await factory.create_photos(album, mia, 15)
    photo = (await upload_photo(client, mia, album)).json()

    response = await upload_photo(client, mia, album, id=photo["id"])

    assert (response.status_code, response.json()) == (201, photo | {"change": None})
    album_after = await get_album(client, mia, album)
    assert (album_after["photoCount"], album_after["sequence"]) == (16, 1)


async def test_20_concurrent_uploads_leave_16_photos_in_16_cells(client, storage, album, mia, jun):
    responses = await asyncio.gather(*(upload_photo(client, user, album, cellIndex=3) for user in [mia, jun] * 10))

    assert Counter(response.status_code for response in responses) == {201: 16, 409: 4}
    assert [photo["cellIndex"] for photo in (await get_album(client, mia, album))["photos"]] == list(range(16))
    assert len(await list_object_keys(storage)) == 32


async def test_concurrent_uploads_with_one_id_store_one_photo(client, storage, album, mia):
    photo_id = uuid4()

    responses = await asyncio.gather(*(upload_photo(client, mia, album, id=photo_id) for _ in range(5)))

    [photo] = (await get_album(client, mia, album))["photos"]
    assert [get_uploaded_photo(response) for response in responses] == [photo] * 5
    assert await list_object_keys(storage) == {photo["previewKey"], photo["thumbnailKey"]}


async def test_upload_to_a_locked_album_does_not_block_other_albums(client, context, factory, album, mia):
    other_album = await factory.create_album(mia)
    async with context.session_factory() as session:
        await lock_album(session, album.id)
        blocked_upload = asyncio.create_task(upload_photo(client, mia, album))
        await wait_for_blocked_query(context)

        response = await upload_photo(client, mia, other_album)

    assert (response.status_code, (await blocked_upload).status_code) == (201, 201)


async def test_id_of_another_members_photo_is_refused(client, factory, album, mia, jun):
    photo = await factory.create_photo(album, mia)

    assert get_error(await upload_photo(client, jun, album, id=photo.id)) == (409, "id_conflict")


async def test_resent_upload_does_not_revive_a_removed_photo(client, factory, clock, album, mia):
    photo = await factory.create_photo(album, mia, removed_at=clock.now())

    await upload_photo(client, mia, album, id=photo.id)

    assert (await get_album(client, mia, album))["photoCount"] == 0


@pytest.mark.parametrize(
    ("arguments", "expected_error"),
    [
        ({"content": b"Dear diary"}, (415, "unsupported_image")),
        ({"content": create_jpeg(400, 300)[:-300]}, (422, "corrupt_image")),
        ({"original": b"Dear diary"}, (415, "unsupported_image")),
        ({"cellIndex": 16}, (422, "invalid_request")),
        ({"source": "scanner"}, (422, "invalid_request")),
        ({"addedAt": "2027-03-01T12:00:00"}, (422, "invalid_request")),
    ],
    ids=["text", "truncated", "text as original", "cell", "source", "time without offset"],
)
async def test_invalid_upload_leaves_no_photo_and_no_object(client, storage, album, mia, arguments, expected_error):
    assert get_error(await upload_photo(client, mia, album, **arguments)) == expected_error
    assert (await get_album(client, mia, album))["photoCount"] == 0
    assert await list_object_keys(storage) == set()


async def test_storage_outage_leaves_no_photo(client, storage, album, mia):
    async def fail_put(*_):
        raise StorageUnavailableError

    storage.put_object = fail_put

    assert get_error(await upload_photo(client, mia, album)) == (503, "storage_unavailable")
    assert (await get_album(client, mia, album))["photoCount"] == 0


async def test_member_removed_during_an_upload_adds_nothing(client, storage, album, mia, jun):
    put_object = storage.put_object

    async def remove_member_and_put(*arguments):
        await client.delete(f"/albums/{album.id}/members/{jun.id}", headers=mia.headers)
        await put_object(*arguments)

    storage.put_object = remove_member_and_put

    assert get_error(await upload_photo(client, jun, album)) == (404, "album_not_found")
    assert await list_object_keys(storage) == set()


@pytest.mark.parametrize(
    ("added_at", "expected_added_at"),
    [
        ("2027-03-01T09:00:00+09:00", "2027-03-01T00:00:00Z"),
        ("2027-03-04T00:00:00Z", "2027-03-03T12:00:00Z"),
        ("1970-01-01T00:00:00Z", "2027-03-03T12:00:00Z"),
    ],
    ids=["offline", "future", "reset clock"],
)
async def test_added_at_is_kept_only_if_plausible(client, album, mia, added_at, expected_added_at):
    response = await upload_photo(client, mia, album, addedAt=added_at)

    assert response.json()["addedAt"] == expected_added_at


async def test_only_the_first_original_is_stored(client, storage, album, mia):
    photo_id = (await upload_photo(client, mia, album)).json()["id"]
    await upload_original(client, mia, photo_id, create_jpeg(640, 480))

    photo = (await upload_original(client, mia, photo_id, create_jpeg(320, 240))).json()

    assert decode_image(await storage.get_object(photo["originalKey"])).size == (640, 480)


async def test_concurrent_originals_leave_one_object(client, storage, album, mia):
    photo_id = (await upload_photo(client, mia, album)).json()["id"]

    responses = await asyncio.gather(*(upload_original(client, mia, photo_id, create_jpeg()) for _ in range(4)))

    original_keys = {key for key in await list_object_keys(storage) if "original" in key}
    assert len(original_keys) == 1
    assert {response.json()["originalKey"] for response in responses} == original_keys


async def test_owner_cannot_upload_the_original_of_another_members_photo(client, factory, album, mia, jun):
    photo = await factory.create_photo(album, jun, original_key=None)

    assert get_error(await upload_original(client, mia, photo.id, create_jpeg())) == (403, "foreign_photo")
