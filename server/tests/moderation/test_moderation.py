import asyncio
from uuid import uuid4

import pytest

from gridoodle.accounts.service import delete_user_data
from gridoodle.moderation.models import Report
from gridoodle.moderation.service import list_latest_reports
from tests.support.api import get_error
from tests.support.database import count_rows, wait_for_blocked_query


async def list_blocked_names(client, user):
    return [person["displayName"] for person in (await client.get("/me/blocks", headers=user.headers)).json()]


async def test_report_outlives_the_reported_account(client, factory, session_factory, album, mia, jun):
    photo = await factory.create_photo(album, jun)
    body = {"photoId": str(photo.id), "reportedUserId": str(jun.id), "reason": " Spam "}
    await client.post("/reports", json=body, headers=mia.headers)

    (await client.delete("/me", headers=jun.headers)).raise_for_status()

    async with session_factory() as session:
        [report] = await list_latest_reports(session, limit=10)
    assert (report.album_id, report.reported_user_id, report.reason) == (album.id, jun.id, "Spam")


async def test_repeated_report_is_stored_once(client, context, album, mia):
    for reason in ("Spam", "Spam", "Abuse"):
        await client.post("/reports", json={"albumId": str(album.id), "reason": reason}, headers=mia.headers)

    assert await count_rows(context, Report) == 2


@pytest.mark.parametrize("fields", [{"albumId": None}, {"reason": " "}, {"reason": "x" * 1001}, {"reason": "a\x00"}])
async def test_report_needs_a_target_and_a_reason(client, album, mia, fields):
    body = {"albumId": str(album.id), "reason": "Spam"} | fields

    assert get_error(await client.post("/reports", json=body, headers=mia.headers)) == (422, "invalid_request")


async def test_block_is_idempotent_and_one_sided(client, mia, jun):
    for _ in range(2):
        (await client.put(f"/me/blocks/{jun.id}", headers=mia.headers)).raise_for_status()

    assert [await list_blocked_names(client, user) for user in (mia, jun)] == [["Jun"], []]


async def test_unblock_removes_only_that_person(client, mia, jun, sam):
    for user in (jun, sam):
        await client.put(f"/me/blocks/{user.id}", headers=mia.headers)

    await client.delete(f"/me/blocks/{jun.id}", headers=mia.headers)

    assert await list_blocked_names(client, mia) == ["Sam"]


async def test_blocking_an_unknown_account_changes_nothing(client, mia):
    assert (await client.put(f"/me/blocks/{uuid4()}", headers=mia.headers)).status_code == 204
    assert await list_blocked_names(client, mia) == []


async def test_blocking_an_account_during_its_deletion_succeeds(client, context, clock, mia, jun):
    async with context.session_factory.begin() as session:
        await delete_user_data(session, jun.id, clock.now())
        block = asyncio.create_task(client.put(f"/me/blocks/{jun.id}", headers=mia.headers))
        await wait_for_blocked_query(context)

    assert (await block).status_code == 204


async def test_user_cannot_block_themselves(client, mia):
    assert get_error(await client.put(f"/me/blocks/{mia.id}", headers=mia.headers)) == (422, "invalid_request")
