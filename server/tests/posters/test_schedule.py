import asyncio
from datetime import datetime
from unittest.mock import AsyncMock

import pytest

from gridoodle.albums.models import Album
from gridoodle.notifications.models import Notification
from gridoodle.posters import generation
from gridoodle.posters.generation import generate_posters
from gridoodle.posters.models import Poster
from gridoodle.posters.weeks import get_local_day
from gridoodle.users.models import User
from tests.support.api import list_posters, upload_poster_image
from tests.support.database import count_rows, update_row
from tests.support.images import decode_image

parse_time = datetime.fromisoformat


async def test_acceptance_check_10_sunday_makes_a_poster_with_the_most_doodled_photo(
    client, factory, mia, album, run_poster_job, pushes
):
    """acceptance check 10: Sunday 19:00 makes a poster with the most-doodled photo as the polaroid"""
    photos = [await factory.create_photo(album, mia) for _ in range(3)]
    for index in (0, 1, 1):
        await factory.create_doodle(photos[index], mia)

    await run_poster_job()

    [poster] = await list_posters(client, mia)
    assert (poster["weekStart"], poster["revision"], poster["image"]) == ("2027-03-01", 1, None)
    assert (poster["heroPhotoId"], len(poster["heroDoodles"]), len(poster["photos"])) == (str(photos[1].id), 2, 3)
    assert [push.url for push in pushes] == [f"/week?posterId={poster['id']}"]
    image_url = (await upload_poster_image(client, mia, poster)).json()["image"]["url"]
    assert decode_image((await client.get(image_url)).content).size == (1080, 1920)


async def test_a_week_without_photos_has_no_poster(client, mia, run_poster_job, pushes):
    await run_poster_job()

    assert (await list_posters(client, mia), pushes) == ([], [])


@pytest.mark.parametrize(
    ("timezone", "added_at", "minute_before", "due_at"),
    [
        ("UTC", "2027-03-03T12:00Z", "2027-03-07T18:59", "2027-03-07T19:00"),
        ("America/New_York", "2027-03-03T12:00Z", "2027-03-07T23:59", "2027-03-08T00:00"),
        ("America/New_York", "2027-03-10T12:00Z", "2027-03-14T22:59", "2027-03-14T23:00"),
        ("America/New_York", "2027-11-03T12:00Z", "2027-11-07T23:59", "2027-11-08T00:00"),
        ("Asia/Kathmandu", "2027-03-03T12:00Z", "2027-03-07T13:14", "2027-03-07T13:15"),
        ("Pacific/Kiritimati", "2027-03-03T12:00Z", "2027-03-07T04:59", "2027-03-07T05:00"),
    ],
)
async def test_poster_is_made_once_at_sunday_19_local_time(
    context, factory, mia, album, run_poster_job, pushes, timezone, added_at, minute_before, due_at
):
    await update_row(context, User, mia.id, timezone=timezone)
    await factory.create_photo(album, mia, added_at=parse_time(added_at))

    counts = []
    for time in (minute_before, due_at, due_at):
        await run_poster_job(time)
        counts.append((await count_rows(context, Poster), len(pushes)))

    assert counts == [(0, 0), (1, 1), (1, 1)]


def test_early_utc_morning_is_the_previous_day_in_new_york():
    day = get_local_day(parse_time("2025-12-20T01:30Z"), "America/New_York")

    assert (day.week_start.isoformat(), day.day_index) == ("2025-12-15", 4)


async def test_week_runs_from_monday_midnight_to_sunday_midnight(client, factory, mia, album, run_poster_job):
    for added_at in ("2027-02-28T23:59:59Z", "2027-03-01T00:00Z", "2027-03-07T23:59:59Z", "2027-03-08T00:00Z"):
        await factory.create_photo(album, mia, added_at=parse_time(added_at))

    await run_poster_job("2027-03-08T01:00")

    assert [(poster["weekStart"], poster["dayCounts"]) for poster in await list_posters(client, mia)] == [
        ("2027-03-01", [1, 0, 0, 0, 0, 0, 1]),
        ("2027-02-22", [0, 0, 0, 0, 0, 0, 1]),
    ]


async def test_concurrent_runs_make_one_poster_and_one_notification(client, context, clock, factory, mia, album):
    await factory.create_photo(album, mia)
    clock.set(parse_time("2027-03-07T19:00Z"))

    await asyncio.gather(*(generate_posters(context) for _ in range(6)))

    assert [poster["revision"] for poster in await list_posters(client, mia)] == [1]
    assert await count_rows(context, Notification) == 1


async def test_downtime_makes_every_missed_poster_and_announces_the_latest(
    client, factory, mia, album, run_poster_job, pushes
):
    for added_at in ("2027-03-03T12:00Z", "2027-03-10T12:00Z"):
        await factory.create_photo(album, mia, added_at=parse_time(added_at))

    await run_poster_job("2027-03-17T09:00")

    posters = await list_posters(client, mia)
    assert [poster["weekStart"] for poster in posters] == ["2027-03-08", "2027-03-01"]
    assert [push.url for push in pushes] == [f"/week?posterId={posters[0]['id']}"]


async def test_run_that_fails_midway_leaves_nothing_and_the_next_completes(
    client, context, factory, mia, album, run_poster_job, pushes, monkeypatch
):
    await factory.create_photo(album, mia)
    with monkeypatch.context() as patch:
        patch.setattr(generation, "revise_posters", AsyncMock(side_effect=ConnectionError))
        with pytest.raises(ConnectionError):
            await run_poster_job()
    assert await count_rows(context, Poster) == 0

    await run_poster_job()

    assert (len(await list_posters(client, mia)), len(pushes)) == (1, 1)


@pytest.mark.parametrize(("timezone", "expected_counts"), [("Asia/Tokyo", [1, 1]), ("America/Los_Angeles", [0, 0])])
async def test_timezone_change_during_the_week_moves_the_poster_time(
    context, factory, mia, album, run_poster_job, timezone, expected_counts
):
    await factory.create_photo(album, mia)
    await run_poster_job("2027-03-04T12:00")
    await update_row(context, User, mia.id, timezone=timezone)

    counts = []
    for time in ("2027-03-07T10:00", "2027-03-07T19:00"):
        await run_poster_job(time)
        counts.append(await count_rows(context, Poster))

    assert counts == expected_counts


async def test_timezone_change_after_the_poster_does_not_repeat_its_photos(
    client, context, factory, mia, album, run_poster_job, pushes
):
    await factory.create_photo(album, mia, added_at=parse_time("2027-03-07T18:00Z"))
    await run_poster_job()
    await update_row(context, User, mia.id, timezone="Asia/Tokyo")

    await run_poster_job("2027-03-14T19:00")

    assert [(poster["weekStart"], poster["revision"]) for poster in await list_posters(client, mia)] == [
        ("2027-03-01", 1)
    ]
    assert len(pushes) == 1


async def test_photo_removed_before_sunday_makes_no_poster(context, clock, factory, mia, album, run_poster_job):
    await factory.create_photo(album, mia, removed_at=clock.now())

    await run_poster_job()

    assert await count_rows(context, Poster) == 0


async def test_album_deleted_before_sunday_makes_no_poster(context, clock, factory, mia, album, run_poster_job):
    await factory.create_photo(album, mia)
    await update_row(context, Album, album.id, deleted_at=clock.now())

    await run_poster_job()

    assert await count_rows(context, Poster) == 0
