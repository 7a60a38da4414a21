import asyncio
from datetime import datetime, timedelta
from unittest.mock import AsyncMock

import pytest

from gridoodle import batches
from gridoodle.albums.changes import lock_album, record_album_edit
from gridoodle.albums.models import Album
from gridoodle.cleanup import originals
from gridoodle.cleanup.objects import sweep_objects
from gridoodle.cleanup.originals import expire_originals, purge_originals
from gridoodle.notifications.delivery import send_mails, send_pushes
from gridoodle.notifications.models import Notification
from gridoodle.notifications.senders import DeliveryStatus
from gridoodle.storage.base import StorageUnavailableError
from gridoodle.users.models import User
from tests.support.api import get_album, get_error, join_album, list_object_keys, upload_export, upload_photo
from tests.support.database import count_rows, update_row, wait_for_blocked_query
from tests.support.images import create_jpeg

DAY = timedelta(days=1)


@pytest.fixture
async def mia(factory, mia):
    await factory.create_push_token(mia)
    return mia


@pytest.fixture
async def photo(factory, album, mia):
    return await factory.create_photo(album, mia)


@pytest.fixture
def run_jobs_on_days(context, clock, factory, album, photo):
    """Runs the job on each given day after the album's creation, and returns the album's state after each."""

    async def run_jobs(*day_numbers):
        states = []
        for day_number in day_numbers:
            clock.set(album.created_at + day_number * DAY)
            for job in (expire_originals, send_pushes, send_mails):
                await job(context)
            current = await factory.reload(album)
            states.append(
                "purged" if current.originals_purged_at else "warned" if current.purge_warned_at else "active"
            )
        return states

    return run_jobs


async def test_acceptance_check_8_warning_at_38_days(client, clock, backends, mia, album, run_jobs_on_days):
    """acceptance check 8: at 38 days a warning is sent and the badge reads 7 days"""
    await run_jobs_on_days(38)

    body = await get_album(client, mia, album)
    assert datetime.fromisoformat(body["expiresAt"]) - clock.now() == 7 * DAY
    assert [push.url for push in backends.push_sender.messages] == [f"/albums/{album.id}"]
    assert sorted(mail.recipient for mail in backends.mail_sender.messages) == ["jun@example.com", "mia@example.com"]


async def test_acceptance_check_9_purge_at_45_days(client, storage, mia, album, photo, run_jobs_on_days):
    """acceptance check 9: at 45 days the originals are removed and the exports still open"""
    await upload_export(client, mia, album)

    await run_jobs_on_days(38, 45)

    body = await get_album(client, mia, album)
    [export] = (await client.get(f"/albums/{album.id}/exports", headers=mia.headers)).json()
    assert (body["state"], body["photos"][0]["originalUrl"]) == ("originalsPurged", None)
    assert photo.original_key not in await list_object_keys(storage)
    assert (await client.get(export["imageUrl"])).status_code == 200
    assert (await client.get(body["photos"][0]["previewUrl"])).status_code == 200


async def test_album_is_warned_from_day_38_and_purged_from_day_45(run_jobs_on_days):
    assert await run_jobs_on_days(37.99, 38, 44.99, 45, 100) == ["active", "warned", "warned", "purged", "purged"]


async def test_later_runs_do_not_repeat_the_warning(backends, run_jobs_on_days):
    await run_jobs_on_days(38, 39, 45, 100)

    assert len(backends.push_sender.messages) == 1


async def test_downtime_never_shortens_the_warning(run_jobs_on_days):
    assert await run_jobs_on_days(60, 66.99, 67) == ["warned", "warned", "purged"]


async def test_lapsed_plan_is_warned_that_day_and_purged_7_days_later(context, clock, jun, run_jobs_on_days):
    await update_row(context, User, jun.id, premium_until=clock.now() + 100 * DAY)

    assert await run_jobs_on_days(99, 100, 106.99, 107) == ["active", "warned", "warned", "purged"]


async def test_plan_bought_after_the_warning_withdraws_it(context, clock, jun, run_jobs_on_days):
    await run_jobs_on_days(38)
    await update_row(context, User, jun.id, premium_until=clock.now() + 30 * DAY)

    assert await run_jobs_on_days(45) == ["active"]


async def test_plan_that_began_and_lapsed_between_runs_needs_a_new_warning(context, clock, jun, run_jobs_on_days):
    await run_jobs_on_days(38)
    await update_row(context, User, jun.id, premium_until=clock.now() + 30 * DAY)

    assert await run_jobs_on_days(70, 77) == ["warned", "purged"]


async def test_keeping_the_album_restarts_the_period(client, jun, album, run_jobs_on_days):
    await run_jobs_on_days(38, 40)

    await client.post(f"/albums/{album.id}/keep", headers=jun.headers)

    assert await run_jobs_on_days(45, 77, 78, 85) == ["active", "active", "warned", "purged"]


async def test_member_who_joins_after_the_warning_gets_a_push_and_a_mail(
    client, backends, factory, sam, album, run_jobs_on_days
):
    await factory.create_push_token(sam, "ExponentPushToken[sam]")
    await run_jobs_on_days(38, 44)

    await join_album(client, sam, album.invite_code)
    await run_jobs_on_days(44)

    assert [push.token for push in backends.push_sender.messages].count("ExponentPushToken[sam]") == 1
    assert [mail.recipient for mail in backends.mail_sender.messages].count("sam@example.com") == 1


async def test_member_who_joins_after_the_warning_gets_7_days(client, sam, album, run_jobs_on_days):
    await run_jobs_on_days(38, 44)

    await join_album(client, sam, album.invite_code)

    assert await run_jobs_on_days(45, 51.99, 52) == ["warned", "warned", "purged"]


async def test_repeated_join_of_a_member_does_not_postpone_the_purge(client, jun, album, run_jobs_on_days):
    await run_jobs_on_days(38, 44)

    await join_album(client, jun, album.invite_code)

    assert await run_jobs_on_days(45) == ["purged"]


async def test_deleted_album_is_not_warned(context, clock, album, run_jobs_on_days):
    await update_row(context, Album, album.id, deleted_at=clock.now())

    assert await run_jobs_on_days(38) == ["active"]


async def test_mail_outage_postpones_the_purge_until_7_days_after_delivery(backends, run_jobs_on_days, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(backends.mail_sender, "send_message", AsyncMock(return_value=DeliveryStatus.RETRYABLE))
        assert await run_jobs_on_days(38, 45) == ["warned", "warned"]

    assert await run_jobs_on_days(50, 56.99, 57) == ["warned", "warned", "purged"]


async def test_unsent_warning_is_dropped_after_an_edit(client, context, clock, backends, mia, album):
    clock.advance(38 * DAY)
    await expire_originals(context)

    await client.post(f"/albums/{album.id}/keep", headers=mia.headers)
    await send_mails(context)

    assert backends.mail_sender.messages == []


async def test_failure_to_queue_the_warning_leaves_the_album_unwarned(
    context, factory, album, run_jobs_on_days, monkeypatch
):
    monkeypatch.setattr(originals, "queue_mails", AsyncMock(side_effect=ConnectionError))

    with pytest.raises(ConnectionError):
        await run_jobs_on_days(38)

    assert ((await factory.reload(album)).purge_warned_at, await count_rows(context, Notification)) == (None, 0)


async def test_concurrent_runs_warn_each_member_once(context, clock, album):
    clock.advance(38 * DAY)

    await asyncio.gather(*(expire_originals(context) for _ in range(4)))

    assert await count_rows(context, Notification) == 3


async def test_edit_that_commits_while_the_purge_waits_keeps_the_originals(
    context, clock, factory, album, photo, run_jobs_on_days
):
    await run_jobs_on_days(38)

    async with context.session_factory.begin() as session:
        locked_album = await lock_album(session, album.id)
        purge = asyncio.create_task(run_jobs_on_days(45))
        await wait_for_blocked_query(context)
        await record_album_edit(session, locked_album, clock.now())

    assert await purge == ["active"]
    assert (await factory.reload(photo)).original_key in await list_object_keys(context.storage)


async def test_edit_that_waits_for_the_purge_is_refused(client, context, clock, mia, album):
    async with context.session_factory.begin() as session:
        await purge_originals(session, [await lock_album(session, album.id)], clock.now())
        edit = asyncio.create_task(client.post(f"/albums/{album.id}/keep", headers=mia.headers))
        await wait_for_blocked_query(context)

    assert get_error(await edit) == (403, "album_read_only")


async def test_purge_during_an_upload_leaves_no_row_without_its_object(
    client, storage, mia, album, photo, run_jobs_on_days, monkeypatch
):
    await run_jobs_on_days(38)
    put_object = storage.put_object

    async def put_and_purge(*arguments):
        await put_object(*arguments)
        await run_jobs_on_days(45)

    monkeypatch.setattr(storage, "put_object", put_and_purge)

    added_photo = (await upload_photo(client, mia, album, original=create_jpeg())).json()

    assert added_photo["originalKey"] is None
    assert await list_object_keys(storage) == {
        photo.thumbnail_key,
        photo.preview_key,
        added_photo["thumbnailKey"],
        added_photo["previewKey"],
    }


async def test_purge_that_fails_midway_is_finished_by_the_next_run(
    context, storage, factory, mia, album, photo, run_jobs_on_days, monkeypatch
):
    photos = [photo, await factory.create_photo(await factory.create_album(mia), mia)]
    await run_jobs_on_days(38)
    with monkeypatch.context() as patch:
        patch.setattr(batches, "BATCH_SIZE", 1)
        patch.setattr(storage, "delete_objects", AsyncMock(side_effect=StorageUnavailableError))
        with pytest.raises(StorageUnavailableError):
            await run_jobs_on_days(45)
    assert sorted([(await factory.reload(row)).original_key is None for row in photos]) == [False, True]

    await run_jobs_on_days(45)
    await sweep_objects(context)

    assert await list_object_keys(storage) == {key for row in photos for key in (row.preview_key, row.thumbnail_key)}


async def test_warning_and_purge_each_advance_the_sequence(factory, album, run_jobs_on_days):
    await run_jobs_on_days(38, 45)

    assert (await factory.reload(album)).sequence == 2
