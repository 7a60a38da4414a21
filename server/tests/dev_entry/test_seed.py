import shutil

import pytest

from dev.samples.catalog import list_samples
from dev.seed.service import seed_once
from tests.support.api import create_auth_headers, list_object_keys, sign_in
from tests.support.images import create_jpeg


@pytest.fixture
def samples(tmp_path):
    (tmp_path / "portrait.JPG").write_bytes(create_jpeg(30, 90))
    (tmp_path / "notes.md").write_text("Not a photo")
    return list_samples(tmp_path)


@pytest.fixture
def get_json(client, google):
    async def get_json_as_user(subject, path):
        headers = create_auth_headers((await sign_in(client, google, subject))["accessToken"])
        return (await client.get(path, headers=headers)).json()

    return get_json_as_user


async def test_default_seed_has_the_planned_albums_with_doodles(context, get_json):
    await seed_once(context, list_samples(None))

    albums = (await get_json("jun", "/albums"))["items"]
    assert [(album["title"], album["photoCount"], album["expiresAt"]) for album in albums] == [
        ("Coast road", 5, None),
        ("Space camp", 4, None),
        ("Our best week", 9, None),
        ("Slow Sundays", 3, "2027-03-08T12:00:00Z"),
    ]
    assert all(photo["doodleCount"] > 0 for album in albums for photo in album["photos"])


async def test_seed_has_a_shared_photo(context, samples, get_json):
    await seed_once(context, samples)

    assert len(await get_json("mia", "/shared-photos")) == 1


async def test_seed_has_last_weeks_poster(context, samples, get_json):
    await seed_once(context, samples)

    assert [poster["weekStart"] for poster in (await get_json("mia", "/posters"))["items"]] == ["2027-02-22"]


async def test_seed_has_an_account_without_albums(context, samples, get_json):
    await seed_once(context, samples)

    assert (await get_json("noor", "/albums"))["items"] == []


async def test_photo_directory_replaces_the_built_in_samples(context, samples, get_json):
    await seed_once(context, samples)

    albums = (await get_json("mia", "/albums"))["items"]

    assert {(photo["width"], photo["height"]) for album in albums for photo in album["photos"]} == {(30, 90)}


async def test_second_start_changes_nothing(context, samples, get_json):
    await seed_once(context, samples)
    albums = await get_json("mia", "/albums")

    await seed_once(context, samples)

    assert await get_json("mia", "/albums") == albums


async def test_images_are_stored_again_for_a_database_that_outlived_them(context, storage, samples):
    await seed_once(context, samples)
    keys = await list_object_keys(storage)
    shutil.rmtree(storage.directory)

    await seed_once(context, samples)

    assert await list_object_keys(storage) == keys
