from datetime import timedelta

import pytest
from sqlalchemy import delete

from gridoodle.albums.models import Album, Membership
from gridoodle.cleanup.deletion import purge_removed_content
from gridoodle.cleanup.objects import sweep_objects
from gridoodle.moderation.models import Block
from gridoodle.photos.models import Photo
from tests.support.api import list_object_keys, list_posters, upload_poster_image
from tests.support.database import update_row


@pytest.fixture
async def shared_album(factory, mia, jun):
    return await factory.create_album(jun, members=[mia])


async def test_hero_tie_goes_to_the_latest_photo(client, clock, factory, mia, album, run_poster_job):
    latest = await factory.create_photo(album, mia, doodle_count=2, added_at=clock.now() + timedelta(hours=1))
    await factory.create_photo(album, mia, doodle_count=2)
    await factory.create_photo(album, mia, doodle_count=1, added_at=clock.now() + timedelta(hours=2))

    await run_poster_job()

    assert (await list_posters(client, mia))[0]["heroPhotoId"] == str(latest.id)


async def test_poster_has_only_photos_that_its_user_added(client, factory, mia, jun, shared_album, run_poster_job):
    photo = await factory.create_photo(shared_album, mia)
    await factory.create_photo(shared_album, jun, doodle_count=9)

    await run_poster_job()

    assert [item["id"] for item in (await list_posters(client, mia))[0]["photos"]] == [str(photo.id)]


async def test_forty_photos_give_twenty_stickers_that_cover_every_day(
    client, clock, factory, mia, album, run_poster_job
):
    for _ in range(38):
        await factory.create_photo(album, mia, doodle_count=1)
    for day_offset in (-2, 3):
        await factory.create_photo(album, mia, added_at=clock.now() + timedelta(days=day_offset))

    await run_poster_job()

    [poster] = await list_posters(client, mia)
    assert [photo["dayIndex"] for photo in poster["photos"]] == [2, 0, *[2] * 18, 5]
    assert poster["dayCounts"] == [1, 0, 38, 0, 0, 1, 0]


@pytest.mark.parametrize("added_before", [timedelta(0), timedelta(days=4)], ids=["added_late", "synced_late"])
async def test_late_photo_revises_the_poster_without_a_second_notification(
    client, clock, factory, mia, album, run_poster_job, pushes, added_before
):
    await factory.create_photo(album, mia)
    await run_poster_job()
    await upload_poster_image(client, mia, (await list_posters(client, mia))[0])
    await factory.create_photo(album, mia, added_at=clock.now() - added_before)

    await run_poster_job("2027-03-07T21:00")

    [poster] = await list_posters(client, mia)
    assert (poster["revision"], len(poster["photos"]), poster["image"], len(pushes)) == (2, 2, None, 1)


async def test_removing_the_hero_promotes_the_next_photo(client, context, clock, factory, mia, album, run_poster_job):
    hero, next_hero = [await factory.create_photo(album, mia) for _ in range(2)]
    *_, stroke = [await factory.create_doodle(photo, mia) for photo in (hero, hero, next_hero)]
    await run_poster_job()
    await update_row(context, Photo, hero.id, removed_at=clock.now())

    await run_poster_job()

    [poster] = await list_posters(client, mia)
    assert (poster["revision"], [photo["id"] for photo in poster["photos"]]) == (2, [str(next_hero.id)])
    assert [doodle["id"] for doodle in poster["heroDoodles"]] == [str(stroke.id)]


async def test_removing_the_only_photo_hides_the_poster_until_it_is_restored(
    client, context, clock, factory, mia, album, run_poster_job, pushes
):
    photo = await factory.create_photo(album, mia)
    await run_poster_job()

    poster_counts = []
    for removed_at in (clock.now(), None):
        await update_row(context, Photo, photo.id, removed_at=removed_at)
        await run_poster_job()
        poster_counts.append(len(await list_posters(client, mia)))

    assert (poster_counts, len(pushes)) == ([0, 1], 1)


async def test_doodles_drawn_after_the_poster_are_not_in_it(client, factory, mia, album, run_poster_job):
    photo = await factory.create_photo(album, mia)
    stroke = await factory.create_doodle(photo, mia)
    await run_poster_job()
    await factory.create_doodle(photo, mia)

    await run_poster_job()

    assert (await list_posters(client, mia))[0]["heroDoodles"] == [
        {"id": str(stroke.id), "photoId": str(photo.id), "authorId": str(mia.id), "z": 1, "data": stroke.data}
    ]


async def test_hero_doodles_omit_blocked_authors(client, clock, factory, mia, jun, shared_album, run_poster_job):
    photo = await factory.create_photo(shared_album, mia)
    for author in (jun, mia):
        await factory.create_doodle(photo, author)
    await factory.add_rows(Block(blocker_id=mia.id, blocked_id=jun.id, created_at=clock.now()))

    await run_poster_job()

    assert [doodle["authorId"] for doodle in (await list_posters(client, mia))[0]["heroDoodles"]] == [str(mia.id)]


@pytest.mark.parametrize(
    ("methods", "expected_revision"), [(["PUT"], 2), (["PUT", "PUT"], 2), (["PUT", "DELETE"], 3), (["DELETE"], 1)]
)
async def test_each_change_of_a_block_on_an_author_starts_a_revision(
    client, factory, mia, jun, shared_album, run_poster_job, methods, expected_revision
):
    await factory.create_doodle(await factory.create_photo(shared_album, mia), jun)
    await run_poster_job()

    for method in methods:
        await client.request(method, f"/me/blocks/{jun.id}", headers=mia.headers)

    assert (await list_posters(client, mia))[0]["revision"] == expected_revision


async def test_revision_after_leaving_the_album_keeps_the_earlier_doodles_only(
    client, session_factory, factory, mia, jun, album, shared_album, run_poster_job
):
    photo = await factory.create_photo(shared_album, mia)
    stroke = await factory.create_doodle(photo, jun)
    await run_poster_job()
    async with session_factory.begin() as session:
        await session.execute(delete(Membership).filter_by(album_id=shared_album.id, user_id=mia.id))
    await factory.create_doodle(photo, jun)
    await factory.create_photo(album, mia)

    await run_poster_job()

    [poster] = await list_posters(client, mia)
    assert (poster["revision"], [doodle["id"] for doodle in poster["heroDoodles"]]) == (2, [str(stroke.id)])


async def test_poster_still_renders_after_its_album_is_permanently_deleted(
    client, context, clock, factory, mia, jun, shared_album, run_poster_job
):
    await factory.create_doodle(await factory.create_photo(shared_album, mia), jun)
    await run_poster_job()
    await update_row(context, Album, shared_album.id, deleted_at=clock.now())
    clock.advance(timedelta(days=31))

    await purge_removed_content(context)
    await sweep_objects(context)

    [poster] = await list_posters(client, mia)
    [photo] = poster["photos"]
    assert (await factory.reload(shared_album), len(poster["heroDoodles"])) == (None, 1)
    assert await list_object_keys(context.storage) == {photo["previewKey"], photo["thumbnailKey"]}
    assert (await client.get(photo["previewUrl"])).status_code == 200


async def test_reusing_a_deleted_photos_id_does_not_change_the_poster(
    client, context, clock, factory, mia, jun, album, shared_album, run_poster_job
):
    photo = await factory.create_photo(shared_album, mia, doodle_count=1)
    await run_poster_job()
    await update_row(context, Album, shared_album.id, deleted_at=clock.now() - timedelta(days=30))
    await purge_removed_content(context)
    await factory.create_doodle(await factory.create_photo(await factory.create_album(jun), jun, id=photo.id), jun)
    await update_row(context, Photo, photo.id, removed_at=clock.now())
    await factory.create_photo(album, mia)

    await run_poster_job()

    [poster] = await list_posters(client, mia)
    assert (poster["heroPhotoId"], poster["heroDoodles"]) == (str(photo.id), [])
