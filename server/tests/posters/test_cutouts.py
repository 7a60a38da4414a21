import asyncio
from datetime import timedelta

from gridoodle.posters.cutouts import compute_cutouts
from gridoodle.posters.models import PosterPhoto
from tests.support.api import list_posters

FALLBACK_KINDS = {"scissor", "stamp", "torn"}


async def test_worker_process_computes_an_outline_from_the_thumbnail(context, session_factory, factory, mia, album):
    photo = await factory.create_photo(album, mia)

    await compute_cutouts(context)

    async with session_factory() as session:
        assert (await session.get(PosterPhoto, photo.id)).cutout["kind"] in FALLBACK_KINDS


async def test_concurrent_workers_compute_each_cutout_once(context, clock, factory, mia, album, create_cutout):
    photos = [await factory.create_photo(album, mia) for _ in range(5)]

    await asyncio.gather(*(compute_cutouts(context) for _ in range(3)))
    clock.advance(timedelta(days=1))
    await compute_cutouts(context)

    assert sorted(call.args[1] for call in create_cutout.call_args_list) == sorted(photo.id for photo in photos)


async def test_undecodable_thumbnail_gives_a_shape(client, context, storage, factory, mia, album, run_poster_job):
    photo = await factory.create_photo(album, mia)
    await storage.put_object(photo.thumbnail_key, b"not an image", "image/jpeg")

    await compute_cutouts(context)
    await run_poster_job()

    assert (await list_posters(client, mia))[0]["photos"][0]["cutout"]["kind"] in FALLBACK_KINDS


async def test_failing_cutout_is_attempted_four_times(context, clock, factory, mia, album, create_cutout):
    create_cutout.side_effect = TimeoutError
    await factory.create_photo(album, mia)

    for _ in range(6):
        await compute_cutouts(context)
        clock.advance(timedelta(days=1))

    assert create_cutout.call_count == 4


async def test_sticker_cutout_that_finishes_late_revises_the_poster(
    client, context, factory, mia, album, run_poster_job, create_cutout
):
    for _ in range(2):
        await factory.create_photo(album, mia)
    await run_poster_job()

    await compute_cutouts(context)

    [poster] = await list_posters(client, mia)
    assert (poster["revision"], poster["photos"][1]["cutout"]["kind"]) == (2, "subject")
