import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from gridoodle.auth.refresh_tokens import lock_token, revoke_family
from gridoodle.cleanup.stale_rows import delete_stale_rows
from gridoodle.notifications.models import PushToken
from tests.support.api import get_error, refresh_session, register_push_token, sign_in
from tests.support.database import wait_for_blocked_query

PHONE_TOKEN, TABLET_TOKEN = "ExponentPushToken[phone]", "ExponentPushToken[tablet]"


@pytest.fixture
def sign_in_device(client, google):
    async def sign_in_and_register(push_token):
        credentials = await sign_in(client, google)
        await register_push_token(client, credentials["accessToken"], push_token)
        return credentials

    return sign_in_and_register


@pytest.fixture
async def phone(sign_in_device):
    return await sign_in_device(PHONE_TOKEN)


async def list_push_tokens(context):
    async with context.session_factory() as session:
        return set(await session.scalars(select(PushToken.token)))


async def log_out(client, credentials):
    await client.post("/auth/logout", json={"refreshToken": credentials["refreshToken"]})


async def test_user_keeps_the_20_latest_tokens(client, context, clock, mia):
    for index in range(21):
        clock.advance(timedelta(minutes=1))
        await register_push_token(client, mia.access_token, str(index))

    assert await list_push_tokens(context) == {str(index) for index in range(1, 21)}


@pytest.mark.parametrize("token", ["", "a\x00b", "a" * 257], ids=["empty", "nul", "too_long"])
async def test_malformed_token_is_refused(client, mia, token):
    assert get_error(await register_push_token(client, mia.access_token, token)) == (422, "invalid_request")


async def test_logout_deletes_only_the_token_of_its_sign_in(client, context, sign_in_device, phone):
    await sign_in_device(TABLET_TOKEN)

    await log_out(client, phone)

    assert await list_push_tokens(context) == {TABLET_TOKEN}


async def test_late_logout_keeps_a_token_that_a_later_sign_in_registered(client, context, sign_in_device, phone):
    await sign_in_device(PHONE_TOKEN)

    await log_out(client, phone)

    assert await list_push_tokens(context) == {PHONE_TOKEN}


async def test_reuse_of_a_refresh_token_deletes_the_push_token(client, context, phone):
    successor = (await refresh_session(client, phone["refreshToken"])).json()
    await refresh_session(client, successor["refreshToken"])

    await refresh_session(client, phone["refreshToken"])

    assert await list_push_tokens(context) == set()


async def test_refusal_of_an_expired_refresh_token_deletes_the_push_token(client, context, clock, phone):
    clock.advance(timedelta(days=180))

    await refresh_session(client, phone["refreshToken"])

    assert await list_push_tokens(context) == set()


async def test_daily_job_deletes_only_the_tokens_of_expired_sign_ins(client, context, clock, sign_in_device, phone):
    await sign_in_device(TABLET_TOKEN)
    clock.advance(timedelta(days=90))
    await refresh_session(client, phone["refreshToken"])
    clock.advance(timedelta(days=90))

    await delete_stale_rows(context)

    assert await list_push_tokens(context) == {PHONE_TOKEN}


async def test_registration_that_waits_for_a_revocation_is_refused(client, context, phone):
    async with context.session_factory.begin() as session:
        await revoke_family(session, (await lock_token(session, phone["refreshToken"])).family_id)
        registration = asyncio.create_task(register_push_token(client, phone["accessToken"], TABLET_TOKEN))
        await wait_for_blocked_query(context)

    assert (get_error(await registration), await list_push_tokens(context)) == ((401, "invalid_token"), set())
