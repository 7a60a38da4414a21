import asyncio
from collections import Counter
from datetime import timedelta

import httpx
import pytest

from gridoodle.main import create_app
from tests.support.api import get_album, get_error, join_album


@pytest.fixture
async def client_at_other_address(settings, backends):
    """Also reaches a second app on the same database, as a request to another process would."""
    app = create_app(settings, backends)
    transport = httpx.ASGITransport(app, client=("192.0.2.7", 50000))
    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        yield client
    await app.state.context.engine.dispose()


async def send_invalid_codes(client, user, count):
    return await asyncio.gather(*(join_album(client, user, "22222222") for _ in range(count)))


async def test_acceptance_check_12_scanning_the_qr_code_adds_a_participant(client, album, mia, sam):
    """acceptance check 12: scanning the owner's QR code adds the album to the list, as a participant"""
    qr_content = (await get_album(client, mia, album))["inviteUrl"]

    await join_album(client, sam, qr_content)

    [listed_album] = (await client.get("/albums", headers=sam.headers)).json()["items"]
    assert listed_album["id"] == str(album.id)
    assert {member["displayName"]: member["role"] for member in listed_album["members"]}["Sam"] == "participant"


async def test_joining_twice_succeeds_and_changes_nothing(client, album, sam):
    first_response = await join_album(client, sam, "k7qm-2xwd")

    second_response = await join_album(client, sam, "K7QM2XWD")

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


async def test_concurrent_joiners_get_distinct_colors(client, factory, album, mia):
    users = [await factory.create_user() for _ in range(5)]

    await asyncio.gather(*(join_album(client, user, album.invite_code) for user in users))

    members = (await get_album(client, mia, album))["members"]
    assert sorted(member["colorIndex"] for member in members) == [0, 1, 2, 3, 4, 5, 6]


@pytest.mark.parametrize("text", ["22222222", "", "no code", "a\x00"])
async def test_unknown_code_is_no_longer_valid(client, album, sam, text):
    response = await join_album(client, sam, text)

    assert response.status_code == 404
    assert response.json() == {"code": "invalid_invite", "message": "This invite is no longer valid."}


async def test_code_of_a_deleted_album_is_no_longer_valid(client, album, mia, sam):
    await client.delete(f"/albums/{album.id}", headers=mia.headers)

    assert get_error(await join_album(client, sam, album.invite_code)) == (404, "invalid_invite")


async def test_reset_replaces_the_code(client, album, mia, sam):
    new_code = (await client.post(f"/albums/{album.id}/invite-code", headers=mia.headers)).json()["inviteCode"]

    assert get_error(await join_album(client, sam, "K7QM2XWD")) == (404, "invalid_invite")
    assert (await join_album(client, sam, new_code)).status_code == 200


async def test_exactly_20_of_30_concurrent_guesses_are_checked(client, sam):
    responses = await send_invalid_codes(client, sam, 30)

    assert Counter(map(get_error, responses)) == {(404, "invalid_invite"): 20, (429, "too_many_invite_attempts"): 10}


async def test_limit_follows_the_user_to_another_address_and_process(client, client_at_other_address, album, sam):
    await send_invalid_codes(client, sam, 20)

    assert (await join_album(client_at_other_address, sam, album.invite_code)).status_code == 429


async def test_limit_applies_to_other_users_only_at_the_same_address(client, client_at_other_address, album, jun, sam):
    await send_invalid_codes(client, jun, 20)

    assert (await join_album(client, sam, album.invite_code)).status_code == 429
    assert (await join_album(client_at_other_address, sam, album.invite_code)).status_code == 200


async def test_limit_ends_after_an_hour(client, clock, album, sam):
    await send_invalid_codes(client, sam, 20)
    clock.advance(timedelta(hours=1))

    assert (await join_album(client, sam, album.invite_code)).status_code == 200
