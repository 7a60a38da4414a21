from unittest.mock import AsyncMock

import pytest

from gridoodle.cleanup.objects import sweep_objects
from gridoodle.moderation.models import Block
from gridoodle.posters.cutouts import compute_cutouts
from gridoodle.storage.base import StorageUnavailableError
from tests.support.api import list_object_keys, list_posters, upload_poster_image


@pytest.fixture
async def image_key(client, factory, mia, jun, album, run_poster_job):
    """The rendered image of Mia's poster, which has one sticker and Jun's doodle on its hero."""
    hero, _ = await factory.create_photos(album, mia, 2)
    await factory.create_doodle(hero, jun)
    await run_poster_job()
    [poster] = await list_posters(client, mia)
    return (await upload_poster_image(client, mia, poster)).json()["image"]["key"]


async def test_late_photo_deletes_the_image(storage, factory, mia, album, image_key, run_poster_job):
    await factory.create_photo(album, mia)

    await run_poster_job()

    assert image_key not in await list_object_keys(storage)


async def test_late_cutout_deletes_the_image(context, storage, image_key, create_cutout):
    await compute_cutouts(context)

    assert image_key not in await list_object_keys(storage)


async def test_blocking_an_author_deletes_the_image(client, storage, mia, jun, image_key):
    await client.put(f"/me/blocks/{jun.id}", headers=mia.headers)

    assert image_key not in await list_object_keys(storage)


async def test_unblocking_an_author_deletes_the_image(client, clock, storage, factory, mia, jun, image_key):
    await factory.add_rows(Block(blocker_id=mia.id, blocked_id=jun.id, created_at=clock.now()))

    await client.delete(f"/me/blocks/{jun.id}", headers=mia.headers)

    assert image_key not in await list_object_keys(storage)


async def test_storage_outage_leaves_the_image_to_the_sweep(
    context, storage, factory, mia, album, image_key, run_poster_job, monkeypatch
):
    await factory.create_photo(album, mia)
    with monkeypatch.context() as patch:
        patch.setattr(storage, "delete_objects", AsyncMock(side_effect=StorageUnavailableError))
        await run_poster_job("2027-03-10T12:00")

    await sweep_objects(context)

    assert image_key not in await list_object_keys(storage)


async def test_equal_image_uploaded_while_the_old_one_is_being_deleted_is_kept(
    client, storage, factory, mia, album, image_key, run_poster_job, monkeypatch
):
    await factory.create_photo(album, mia)
    delete_objects = storage.delete_objects

    async def upload_and_delete(keys):
        await upload_poster_image(client, mia, (await list_posters(client, mia))[0])
        await delete_objects(keys)

    monkeypatch.setattr(storage, "delete_objects", upload_and_delete)

    await run_poster_job()

    assert (await list_posters(client, mia))[0]["image"]["key"] in await list_object_keys(storage)
