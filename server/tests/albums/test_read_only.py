from datetime import timedelta

import pytest

from tests.support.api import get_album, get_error, upload_photo
from tests.support.images import create_jpeg


@pytest.fixture
async def subscriber(factory):
    return await factory.create_user("Kai", is_premium=True)


@pytest.fixture
async def album(factory, clock, mia, subscriber):
    return await factory.create_album(mia, members=[subscriber], originals_purged_at=clock.now() - timedelta(days=1))


@pytest.fixture
async def photos(factory, album, mia):
    return [await factory.create_photo(album, mia, original_key=None) for _ in range(2)]


async def test_purged_album_stays_viewable(client, album, photos, mia):
    response = await get_album(client, mia, album)

    assert response["state"] == "originalsPurged"
    assert (await client.get(response["photos"][0]["previewUrl"])).status_code == 200


async def test_free_member_cannot_edit_a_purged_album(client, album, photos, mia):
    swap = {"photoId": str(photos[0].id), "cellIndex": 1, "otherPhotoId": str(photos[1].id), "otherCellIndex": 0}
    album_before = await get_album(client, mia, album)

    responses = [
        await upload_photo(client, mia, album),
        await client.patch(f"/albums/{album.id}", json={"title": "New"}, headers=mia.headers),
        await client.post(f"/albums/{album.id}/swap", json=swap, headers=mia.headers),
        await client.post(f"/albums/{album.id}/keep", headers=mia.headers),
        await client.patch(f"/photos/{photos[0].id}", json={"cropOffset": 0}, headers=mia.headers),
        await client.delete(f"/photos/{photos[0].id}", headers=mia.headers),
    ]

    assert [get_error(response) for response in responses] == [(403, "album_read_only")] * 6
    assert await get_album(client, mia, album) == album_before


async def test_premium_member_can_edit_a_purged_album(client, album, subscriber):
    assert (await upload_photo(client, subscriber, album)).status_code == 201


async def test_photo_added_offline_before_the_purge_is_accepted_without_its_original(client, album, mia):
    response = await upload_photo(client, mia, album, original=create_jpeg(), addedAt="2027-03-01T12:00:00Z")

    assert (response.status_code, response.json()["originalUrl"]) == (201, None)


async def test_original_is_refused_after_the_purge(client, photos, mia):
    files = {"original": create_jpeg()}

    response = await client.put(f"/photos/{photos[0].id}/original", files=files, headers=mia.headers)

    assert get_error(response) == (409, "originals_purged")


async def test_free_owner_can_delete_a_purged_album(client, album, mia):
    assert (await client.delete(f"/albums/{album.id}", headers=mia.headers)).status_code == 204
