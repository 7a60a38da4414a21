import asyncio
import time

import pytest

from dev.google import FakeGoogle
from tests.support.api import create_auth_headers, get_error


async def post_id_token(client, id_token, **fields):
    return await client.post("/auth/google", json={"idToken": id_token, **fields})


async def test_first_sign_in_creates_a_free_user_with_email_and_timezone(client, google):
    response = await post_id_token(client, google.create_id_token("mia", "Mia"), timezone="Europe/Lisbon")

    user = response.json()["user"]
    assert user == {
        "id": user["id"],
        "displayName": "Mia",
        "email": "mia@example.com",
        "avatarUrl": None,
        "timezone": "Europe/Lisbon",
        "tier": "free",
        "premiumUntil": None,
        "areNotificationsEnabled": True,
    }


async def test_a_new_user_has_no_albums(client, google):
    session = (await post_id_token(client, google.create_id_token("mia", "Mia"))).json()

    response = await client.get("/albums", headers=create_auth_headers(session["accessToken"]))

    assert response.json() == {"items": [], "nextCursor": None}


async def test_later_sign_in_updates_the_profile_and_keeps_the_timezone(client, google):
    first = (await post_id_token(client, google.create_id_token("mia", "Mia"), timezone="Asia/Tokyo")).json()["user"]

    second = (await post_id_token(client, google.create_id_token("mia", "Mia R."))).json()["user"]

    assert (second["id"], second["displayName"], second["timezone"]) == (first["id"], "Mia R.", "Asia/Tokyo")


async def test_concurrent_first_sign_ins_create_one_user(client, google):
    id_token = google.create_id_token("mia", "Mia")

    responses = await asyncio.gather(*(post_id_token(client, id_token) for _ in range(5)))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


async def test_unknown_timezone_does_not_block_sign_in(client, google):
    response = await post_id_token(client, google.create_id_token("mia", "Mia"), timezone="Mars/Olympus")

    assert response.json()["user"]["timezone"] == "UTC"


async def test_unverified_email_is_not_stored(client, google):
    response = await post_id_token(client, google.create_id_token("mia", "Mia", email_verified=False))

    assert response.json()["user"]["email"] is None


@pytest.mark.parametrize(
    "claims",
    [{"aud": "another-app"}, {"iss": "https://issuer.example"}, {"iat": 1_000, "exp": 2_000}, {"nonce": "other"}],
    ids=["audience", "issuer", "expiry", "nonce"],
)
async def test_id_token_with_a_wrong_claim_is_refused(client, google, claims):
    id_token = google.create_id_token("mia", "Mia", **{"nonce": "expected"} | claims)

    assert get_error(await post_id_token(client, id_token, nonce="expected")) == (401, "sign_in_failed")


async def test_id_token_with_the_expected_nonce_is_accepted(client, google):
    response = await post_id_token(client, google.create_id_token("mia", "Mia", nonce="expected"), nonce="expected")

    assert response.status_code == 200


async def test_small_clock_skew_is_tolerated(client, google):
    response = await post_id_token(client, google.create_id_token("mia", "Mia", iat=int(time.time()) + 10))

    assert response.status_code == 200


async def test_id_token_signed_with_another_key_is_refused(client):
    assert get_error(await post_id_token(client, FakeGoogle().create_id_token("mia", "Mia"))) == (401, "sign_in_failed")


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "e30.e30.e30", "W10.W10.W10", "é.é.é"])
async def test_malformed_id_token_is_refused(client, id_token):
    assert get_error(await post_id_token(client, id_token)) == (401, "sign_in_failed")
