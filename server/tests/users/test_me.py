from datetime import timedelta

import pytest

from tests.support.api import get_error


async def test_update_changes_only_the_given_fields(client, mia):
    await client.patch("/me", json={"timezone": "America/New_York"}, headers=mia.headers)
    await client.patch("/me", json={"areNotificationsEnabled": False}, headers=mia.headers)

    user = (await client.get("/me", headers=mia.headers)).json()

    assert (user["timezone"], user["areNotificationsEnabled"]) == ("America/New_York", False)


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "", "../zone", "localtime"])
async def test_update_refuses_an_unknown_timezone(client, mia, timezone):
    response = await client.patch("/me", json={"timezone": timezone}, headers=mia.headers)

    assert get_error(response) == (422, "invalid_request")


async def test_update_cannot_grant_premium(client, mia):
    body = {"tier": "premium", "premiumUntil": "2099-01-01T00:00:00Z"}

    assert (await client.patch("/me", json=body, headers=mia.headers)).json()["tier"] == "free"


async def test_tier_becomes_free_when_premium_ends(client, factory, clock):
    user = await factory.create_user(premium_until=clock.now() + timedelta(days=1))
    assert (await client.get("/me", headers=user.headers)).json()["tier"] == "premium"

    clock.advance(timedelta(days=1))

    assert (await client.get("/me", headers=user.headers)).json()["tier"] == "free"
