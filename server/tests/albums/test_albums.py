import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api import get_album, get_error

FAMILY_EMOJI = "👩‍👩‍👧"


async def create_album(client, user, title="Porto", album_id=None):
    return await client.post("/albums", json={"id": str(album_id or uuid4()), "title": title}, headers=user.headers)


async def rename_album(client, user, album, title):
    return await client.patch(f"/albums/{album.id}", json={"title": title}, headers=user.headers)


async def test_new_album_is_empty_and_owned_by_its_creator(client, mia):
    album = (await create_album(client, mia)).json()

    assert (album["title"], album["photoCount"], album["layout"], album["state"]) == ("Porto", 0, 1, "active")
    assert [(member["displayName"], member["role"]) for member in album["members"]] == [("Mia", "owner")]


async def test_invite_url_ends_with_the_invite_code(client, mia):
    album = (await create_album(client, mia)).json()

    assert album["inviteUrl"] == f"https://gridoodle.test/join/{album['inviteCode']}"


async def test_concurrent_creates_with_one_id_return_the_same_album(client, mia):
    album_id = uuid4()

    responses = await asyncio.gather(*(create_album(client, mia, album_id=album_id) for _ in range(5)))

    assert [response.status_code for response in responses] == [201] * 5
    assert len({response.text for response in responses}) == 1


async def test_create_with_the_id_of_a_foreign_album_reveals_nothing(client, album, sam):
    response = await create_album(client, sam, album_id=album.id)

    assert response.json() == {"code": "id_conflict", "message": f"id={album.id} is already in use"}


async def test_repeated_create_does_not_revive_a_deleted_album(client, album, mia):
    await client.delete(f"/albums/{album.id}", headers=mia.headers)

    assert get_error(await create_album(client, mia, album_id=album.id)) == (404, "album_not_found")


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ("  Porto\n2027 ", "Porto 2027"),
        ("x" * 40, "x" * 40),
        (FAMILY_EMOJI * 40, FAMILY_EMOJI * 40),
        ("<b>';", "<b>';"),
    ],
    ids=["whitespace", "40 letters", "40 emoji", "markup"],
)
async def test_valid_title_is_stored(client, mia, title, expected_title):
    assert (await create_album(client, mia, title)).json()["title"] == expected_title


@pytest.mark.parametrize("title", ["", " \t", "x" * 41, "a\x00b"])
async def test_invalid_title_is_refused(client, mia, title):
    assert get_error(await create_album(client, mia, title)) == (422, "invalid_title")


@pytest.mark.parametrize(
    ("photo_count", "expected"),
    [(1, (1, "active")), (2, (2, "complete")), (4, (4, "complete")), (5, (9, "active")), (10, (16, "active"))],
)
async def test_layout_and_state_follow_the_photo_count(client, factory, album, mia, photo_count, expected):
    await factory.create_photos(album, mia, photo_count)

    response = await get_album(client, mia, album)

    assert (response["layout"], response["state"]) == expected


async def test_repeated_rename_takes_one_sequence_number(client, album, mia):
    await rename_album(client, mia, album, "Porto")

    response = (await rename_album(client, mia, album, "Porto")).json()

    assert (response["title"], response["sequence"]) == ("Porto", 1)


@pytest.mark.parametrize(("method", "path"), [("PATCH", ""), ("DELETE", ""), ("POST", "/invite-code")])
async def test_participant_cannot_manage_the_album(client, album, jun, method, path):
    response = await client.request(method, f"/albums/{album.id}{path}", json={"title": "Mine"}, headers=jun.headers)

    assert get_error(response) == (403, "owner_required")


async def test_deleted_album_is_gone_for_every_member(client, album, mia, jun):
    await client.delete(f"/albums/{album.id}", headers=mia.headers)

    assert get_error(await client.get(f"/albums/{album.id}", headers=jun.headers)) == (404, "album_not_found")
    assert (await client.get("/albums", headers=jun.headers)).json()["items"] == []


async def test_other_authors_are_non_members_with_photos_or_doodles(client, factory, album, mia, jun, sam):
    photo = await factory.create_photo(album, await factory.create_user("Kai"))
    for author in (jun, sam, sam):
        await factory.create_doodle(photo, author)

    response = await get_album(client, mia, album)

    assert [person["displayName"] for person in response["otherAuthors"]] == ["Kai", "Sam"]


@pytest.fixture
async def warned_album(factory, clock, mia):
    album = await factory.create_album(mia, last_edit_at=clock.now() - timedelta(days=100), purge_warned_at=clock.now())
    await factory.create_photo(album, mia)
    return album


async def test_late_warning_still_gives_seven_days(client, warned_album, mia):
    assert (await get_album(client, mia, warned_album))["expiresAt"] == "2027-03-10T12:00:00Z"


async def test_keep_restarts_the_cleanup_period(client, warned_album, mia):
    response = (await client.post(f"/albums/{warned_album.id}/keep", headers=mia.headers)).json()

    assert (response["expiresAt"], response["warningDueAt"]) == (None, "2027-04-10T12:00:00Z")


async def test_empty_album_reports_the_warning_that_the_cleanup_job_will_send(client, album, mia):
    assert (await get_album(client, mia, album))["warningDueAt"] == "2027-04-10T12:00:00Z"


async def test_album_with_a_premium_member_does_not_expire(client, factory, warned_album):
    subscriber = await factory.create_user("Kai", is_premium=True)

    body = {"inviteCode": warned_album.invite_code}
    response = (await client.post("/albums/join", json=body, headers=subscriber.headers)).json()

    assert (response["expiresAt"], response["warningDueAt"]) == (None, None)
