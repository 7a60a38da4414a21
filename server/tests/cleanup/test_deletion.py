from datetime import timedelta
from uuid import uuid4

import pytest

from gridoodle.ai.models import AiJob, AiJobState
from gridoodle.albums.models import Album, FailedInviteAttempt
from gridoodle.auth.models import RefreshToken
from gridoodle.cleanup import objects
from gridoodle.cleanup.deletion import purge_removed_content
from gridoodle.cleanup.objects import KEY_COLUMNS, sweep_objects
from gridoodle.cleanup.stale_rows import delete_stale_rows
from gridoodle.database import Base
from gridoodle.doodles.models import DoodleItem
from gridoodle.notifications.models import Notification
from gridoodle.photos.models import Photo
from gridoodle.posters.generation import generate_posters
from tests.support.api import list_object_keys, list_posters, upload_export, upload_poster_image
from tests.support.database import count_rows, update_row

DAY = timedelta(days=1)


async def test_removed_photo_is_deleted_with_its_doodles_after_30_days(context, clock, storage, factory, mia, album):
    expired = await factory.create_photo(album, mia, removed_at=clock.now() - 30 * DAY)
    recent = await factory.create_photo(album, mia, removed_at=clock.now() - 29 * DAY)
    await factory.create_doodle(expired, mia)

    await purge_removed_content(context)

    assert (await count_rows(context, Photo), await count_rows(context, DoodleItem)) == (1, 0)
    assert await list_object_keys(storage) == {recent.thumbnail_key, recent.preview_key, recent.original_key}


async def test_deleted_album_is_deleted_with_its_objects_after_30_days(client, context, clock, factory, mia, album):
    await factory.create_photo(album, mia)
    await upload_export(client, mia, album)
    await update_row(context, Album, album.id, deleted_at=clock.now())

    counts = []
    for duration in (29 * DAY, DAY):
        clock.advance(duration)
        await purge_removed_content(context)
        counts.append((await count_rows(context, Album), len(await list_object_keys(context.storage))))

    assert counts == [(1, 5), (0, 0)]


async def test_sweep_deletes_unreferenced_objects_older_than_24_hours(context, clock, storage, monkeypatch):
    monkeypatch.setattr(objects, "BATCH_SIZE", 2)
    for index in range(5):
        await storage.put_object(f"photos/old-{index}.jpg", b"x", "image/jpeg")
    clock.advance(timedelta(hours=2))
    await storage.put_object("photos/recent.jpg", b"x", "image/jpeg")
    clock.advance(timedelta(hours=23))

    await sweep_objects(context)

    assert await list_object_keys(storage) == {"photos/recent.jpg"}


async def test_sweep_keeps_photos_exports_and_posters(client, context, clock, storage, factory, mia, album):
    await factory.create_photo(album, mia)
    await upload_export(client, mia, album)
    clock.advance(7 * DAY)
    await generate_posters(context)
    await upload_poster_image(client, mia, (await list_posters(client, mia))[0])
    clock.advance(7 * DAY)

    await sweep_objects(context)

    assert len(await list_object_keys(storage)) == 6


def test_sweep_knows_every_column_that_holds_an_object_key():
    columns = {column for table in Base.metadata.sorted_tables for column in table.c if column.name.endswith("_key")}

    assert {str(column) for column in columns} == {str(column.expression) for column in KEY_COLUMNS}


def create_refresh_token(user_id, time):
    return RefreshToken(token_hash=uuid4().bytes, user_id=user_id, family_id=uuid4(), generation=0, expires_at=time)


def create_invite_attempt(user_id, time):
    return FailedInviteAttempt(user_id=user_id, address="127.0.0.1", attempted_at=time)


def create_notification(user_id, time):
    return Notification(user_id=user_id, title="", body="", url="", sent_at=time, created_at=time)


def create_ai_job(user_id, time):
    return AiJob(id=uuid4(), user_id=user_id, trace_points="", state=AiJobState.DONE, created_at=time)


@pytest.mark.parametrize(
    ("create_row", "retention_days"),
    [(create_refresh_token, 0), (create_invite_attempt, 1), (create_notification, 7), (create_ai_job, 62)],
)
async def test_stale_row_is_deleted_after_its_retention(context, clock, factory, mia, create_row, retention_days):
    cutoff = clock.now() - retention_days * DAY
    rows = [create_row(mia.id, cutoff), create_row(mia.id, cutoff + timedelta(seconds=1))]
    await factory.add_rows(*rows)

    await delete_stale_rows(context)

    assert [await factory.reload(row) is not None for row in rows] == [False, True]
