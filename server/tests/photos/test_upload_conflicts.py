"""Another transaction commits between an upload's last read and its write."""

import asyncio
from contextlib import asynccontextmanager
from functools import partial
from uuid import uuid4

from sqlalchemy import delete

from gridoodle.albums.changes import lock_album, record_album_change
from gridoodle.albums.models import Membership
from gridoodle.cleanup.deletion import RETENTION_PERIOD, purge_removed_content
from gridoodle.photos import upload_session
from gridoodle.photos.models import Photo
from gridoodle.photos.upload_write import StaleAlbumError, run_upload_write
from tests.support.api import get_album, get_error, get_uploaded_photo, list_object_keys, upload_original, upload_photo
from tests.support.database import wait_for_blocked_query
from tests.support.images import create_jpeg


@asynccontextmanager
async def change_album_before_write(context, album, request):
    """Start `request`, and yield its task and a transaction that commits while the request's write waits."""
    async with context.session_factory.begin() as session:
        locked_album = await lock_album(session, album.id)
        task = asyncio.create_task(request)
        await wait_for_blocked_query(context)
        yield task, session
        await record_album_change(session, locked_album)


async def test_a_photo_takes_the_next_sequence_number(client, context, storage, album, mia):
    async with change_album_before_write(context, album, upload_photo(client, mia, album)) as (upload, _):
        pass
    photo = get_uploaded_photo(await upload)

    album_after = await get_album(client, mia, album)
    assert (album_after["sequence"], album_after["photos"]) == (2, [photo])
    assert await list_object_keys(storage) == {photo["previewKey"], photo["thumbnailKey"]}


async def test_an_original_takes_the_next_sequence_number(client, context, storage, factory, album, mia):
    photo = await factory.create_photo(album, mia, original_key=None)
    request = upload_original(client, mia, photo.id, create_jpeg())

    async with change_album_before_write(context, album, request) as (upload, _):
        pass
    response = get_uploaded_photo(await upload)

    album_after = await get_album(client, mia, album)
    assert (album_after["sequence"], album_after["photos"]) == (2, [response])
    assert response["originalKey"] in await list_object_keys(storage)


async def test_a_photo_does_not_take_the_cell_of_a_restored_one(client, context, clock, factory, album, mia):
    removed_photo = await factory.create_photo(album, mia, removed_at=clock.now())

    async with change_album_before_write(context, album, upload_photo(client, mia, album)) as (upload, session):
        (await session.get_one(Photo, removed_photo.id)).removed_at = None

    assert (await upload).json()["cellIndex"] == 1


async def test_a_removed_member_adds_nothing(client, context, storage, album, mia, jun):
    async with change_album_before_write(context, album, upload_photo(client, jun, album)) as (upload, session):
        await session.execute(delete(Membership).where(Membership.user_id == jun.id))

    assert get_error(await upload) == (404, "album_not_found")
    assert (await get_album(client, mia, album))["photos"] == []
    assert await list_object_keys(storage) == set()


async def test_a_purged_album_gets_no_original(client, context, clock, factory, album, mia):
    photo = await factory.create_photo(album, mia, original_key=None)
    request = upload_original(client, mia, photo.id, create_jpeg())

    async with change_album_before_write(context, album, request) as (upload, session):
        (await lock_album(session, album.id)).originals_purged_at = clock.now()

    assert get_error(await upload) == (409, "originals_purged")
    assert (await factory.reload(photo)).original_key is None


async def test_an_id_that_another_album_has_taken_is_refused(client, context, storage, factory, album, mia):
    other_album, photo_id = await factory.create_album(mia), uuid4()
    async with context.session_factory() as session:
        await lock_album(session, album.id)
        blocked_upload = asyncio.create_task(upload_photo(client, mia, album, id=photo_id))
        await wait_for_blocked_query(context)
        photo = (await upload_photo(client, mia, other_album, id=photo_id)).json()

    assert get_error(await blocked_upload) == (409, "id_conflict")
    assert (await get_album(client, mia, album))["sequence"] == 0
    assert await list_object_keys(storage) == {photo["previewKey"], photo["thumbnailKey"]}


async def test_a_permanently_deleted_photo_gets_no_original(client, context, clock, storage, factory, album, mia):
    photo = await factory.create_photo(album, mia, original_key=None, removed_at=clock.now() - RETENTION_PERIOD)
    async with context.session_factory() as session:
        await lock_album(session, album.id)
        purge = asyncio.create_task(purge_removed_content(context))
        await wait_for_blocked_query(context)
        upload = asyncio.create_task(upload_original(client, mia, photo.id, create_jpeg()))
        await wait_for_blocked_query(context, query_count=2)
    await purge

    assert get_error(await upload) == (404, "photo_not_found")
    assert await list_object_keys(storage) == set()


async def test_a_retry_precedes_the_next_upload(context, album, monkeypatch):
    monkeypatch.setattr(upload_session, "MAX_LOCK_WAIT_SECONDS", 3600)
    attempts = []

    async def record_attempt(name, _session):
        attempts.append(name)
        if attempts == ["first"]:
            raise StaleAlbumError

    await asyncio.gather(
        *(run_upload_write(context, album.id, partial(record_attempt, name)) for name in ("first", "second"))
    )

    assert attempts == ["first", "first", "second"]
