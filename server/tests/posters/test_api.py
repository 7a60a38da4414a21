from datetime import timedelta

import pytest

from tests.support.api import get_error, list_object_keys, list_posters, upload_poster_image
from tests.support.images import create_jpeg


@pytest.fixture
async def poster(client, factory, mia, album, run_poster_job):
    await factory.create_photo(album, mia)
    await run_poster_job()
    return (await list_posters(client, mia))[0]


async def test_before_sunday_the_list_counts_this_weeks_photos(client, clock, factory, mia, album):
    await factory.create_photo(album, mia)
    await factory.create_photo(album, mia, removed_at=clock.now())
    await factory.create_photo(album, mia, added_at=clock.now() - timedelta(days=3))

    response = await client.get("/posters", headers=mia.headers)

    assert response.json() == {"items": [], "nextCursor": None, "currentWeekPhotoCount": 1}


async def test_earlier_weeks_follow_the_cursor(client, clock, factory, mia, album, run_poster_job):
    for week_count in range(12):
        await factory.create_photo(album, mia, added_at=clock.now() - timedelta(weeks=week_count))
    await run_poster_job()

    first_page = (await client.get("/posters", headers=mia.headers)).json()
    last_page = (await client.get("/posters", params={"cursor": first_page["nextCursor"]}, headers=mia.headers)).json()

    assert (len(first_page["items"]), last_page["nextCursor"]) == (10, None)
    assert [item["weekStart"] for item in last_page["items"]] == ["2026-12-21", "2026-12-14"]


async def test_poster_is_readable_by_id(client, mia, poster):
    assert (await client.get(f"/posters/{poster['id']}", headers=mia.headers)).json() == poster


async def test_another_user_can_neither_read_nor_replace_the_poster(client, sam, poster):
    read_response = await client.get(f"/posters/{poster['id']}", headers=sam.headers)
    upload_response = await upload_poster_image(client, sam, poster)

    assert (read_response.status_code, upload_response.status_code) == (404, 404)


async def test_repeated_image_upload_stores_one_object(client, storage, mia, poster):
    responses = [await upload_poster_image(client, mia, poster) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert len([key for key in await list_object_keys(storage) if key.startswith("posters/")]) == 1


async def test_image_for_an_old_revision_gets_409(client, factory, mia, album, poster, run_poster_job):
    await factory.create_photo(album, mia)
    await run_poster_job()

    response = await upload_poster_image(client, mia, poster)

    assert get_error(response) == (409, "stale_poster_revision")
    assert (await list_posters(client, mia))[0]["image"] is None


async def test_image_that_is_not_story_sized_is_refused(client, mia, poster):
    response = await upload_poster_image(client, mia, poster, create_jpeg(1920, 1080))

    assert get_error(response) == (422, "invalid_poster_size")


async def test_only_the_posters_user_can_sign_its_image_key(client, mia, sam, poster):
    key = (await upload_poster_image(client, mia, poster)).json()["image"]["key"]

    responses = [await client.post("/media/urls", json={"keys": [key]}, headers=user.headers) for user in (mia, sam)]

    assert [len(response.json()) for response in responses] == [1, 0]
