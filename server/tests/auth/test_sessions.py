import asyncio
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select

from gridoodle.auth.models import RefreshToken
from tests.support.api import create_auth_headers, get_error, refresh_session, sign_in

REFUSAL = (401, "invalid_refresh_token")


@pytest.fixture
async def refresh_token(client, google):
    return (await sign_in(client, google))["refreshToken"]


async def get_successor(client, token):
    return (await refresh_session(client, token)).raise_for_status().json()["refreshToken"]


async def get_me(client, access_token):
    return await client.get("/me", headers=create_auth_headers(access_token))


async def test_access_token_expires_after_an_hour(client, clock, mia):
    access_token = mia.access_token
    clock.advance(timedelta(hours=1))

    assert get_error(await get_me(client, access_token)) == (401, "token_expired")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("another-secret" * 3, "HS256"), "HS256"), (None, "none")]
)
async def test_forged_access_token_is_refused(client, mia, key, algorithm):
    access_token = jwt.encode({"sub": str(mia.id), "sid": str(mia.family_id), "exp": 4_000_000_000}, key, algorithm)

    assert get_error(await get_me(client, access_token)) == (401, "invalid_token")


async def test_refresh_returns_a_valid_access_token(client, clock, refresh_token):
    clock.advance(timedelta(days=179))

    session = (await refresh_session(client, refresh_token)).json()

    assert (await get_me(client, session["accessToken"])).json()["displayName"] == "Mia"


async def test_refresh_token_expires_after_180_unused_days(client, clock, refresh_token):
    clock.advance(timedelta(days=180))

    assert get_error(await refresh_session(client, refresh_token)) == REFUSAL


async def test_refresh_token_is_stored_hashed(session_factory, refresh_token):
    async with session_factory() as session:
        token_hash = await session.scalar(select(RefreshToken.token_hash))

    assert len(token_hash) == 32
    assert token_hash not in refresh_token.encode()


async def test_old_token_works_after_a_lost_response(client, refresh_token):
    await get_successor(client, refresh_token)

    successor = await get_successor(client, refresh_token)

    assert (await refresh_session(client, successor)).status_code == 200


async def test_concurrent_refreshes_all_succeed(client, refresh_token):
    responses = await asyncio.gather(*(refresh_session(client, refresh_token) for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5


async def test_reuse_after_the_successor_was_used_revokes_the_family(client, refresh_token):
    latest_token = await get_successor(client, await get_successor(client, refresh_token))

    assert get_error(await refresh_session(client, refresh_token)) == REFUSAL
    assert get_error(await refresh_session(client, latest_token)) == REFUSAL


async def test_using_two_successors_of_one_token_revokes_the_family(client, refresh_token):
    first_successor, second_successor = [await get_successor(client, refresh_token) for _ in range(2)]
    latest_token = await get_successor(client, first_successor)

    assert get_error(await refresh_session(client, second_successor)) == REFUSAL
    assert get_error(await refresh_session(client, latest_token)) == REFUSAL


async def test_logout_revokes_only_this_phone(client, google, refresh_token):
    other_phone_token = (await sign_in(client, google))["refreshToken"]

    await client.post("/auth/logout", json={"refreshToken": refresh_token})

    assert get_error(await refresh_session(client, refresh_token)) == REFUSAL
    assert (await refresh_session(client, other_phone_token)).status_code == 200
