import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from gridoodle.production import create_production_app
from tests.support.api import get_error
from tests.support.production import PRODUCTION_ENVIRONMENT

FREE_STATUS = {"tier": "free", "premiumUntil": None, "aiUsesLeft": 0, "aiUsesResetAt": None}
PREMIUM_STATUS = {
    "tier": "premium",
    "premiumUntil": "2027-04-02T12:00:00Z",
    "aiUsesLeft": 10,
    "aiUsesResetAt": "2027-04-03T12:00:00Z",
}


async def submit_receipt(client, user, receipt):
    return await client.post("/billing/purchases", json={"receipt": receipt}, headers=user.headers)


async def get_status(client, user):
    return (await client.get("/billing/status", headers=user.headers)).json()


async def test_verified_purchase_grants_premium(client, mia):
    response = await submit_receipt(client, mia, "dev:premium:1")

    assert (response.json(), await get_status(client, mia)) == (PREMIUM_STATUS, PREMIUM_STATUS)


async def test_plan_ends_at_premium_until(client, clock, mia):
    await submit_receipt(client, mia, "dev:premium:1")

    clock.advance(timedelta(days=30))

    assert await get_status(client, mia) == FREE_STATUS | {"premiumUntil": "2027-04-02T12:00:00Z"}


async def test_refused_purchase_leaves_the_user_on_free(client, mia):
    response = await submit_receipt(client, mia, "dev:failed:1")

    assert get_error(response) == (402, "purchase_refused")
    assert await get_status(client, mia) == FREE_STATUS


async def test_expired_receipt_grants_nothing(client, mia):
    assert (await submit_receipt(client, mia, "dev:expired:1")).json() == FREE_STATUS


async def test_expired_receipt_does_not_shorten_a_plan(client, mia):
    await submit_receipt(client, mia, "dev:premium:1")

    assert (await submit_receipt(client, mia, "dev:expired:2")).json() == PREMIUM_STATUS


async def test_restoring_a_purchase_adds_no_time(client, clock, mia):
    await submit_receipt(client, mia, "dev:premium:1")
    clock.advance(timedelta(days=10))

    assert (await submit_receipt(client, mia, "dev:premium:1")).json() == PREMIUM_STATUS


async def test_one_receipt_serves_one_account(client, mia, jun, sam):
    responses = await asyncio.gather(*(submit_receipt(client, user, "dev:premium:1") for user in (mia, jun, sam)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize(
    ("day_count", "expected_reset_time"), [(29, "2027-04-03T12:00:00Z"), (40, "2027-05-12T12:00:00Z")]
)
async def test_ai_period_restarts_only_after_a_lapse(client, clock, mia, day_count, expected_reset_time):
    await submit_receipt(client, mia, "dev:premium:1")
    clock.advance(timedelta(days=day_count))

    assert (await submit_receipt(client, mia, "dev:premium:2")).json()["aiUsesResetAt"] == expected_reset_time


class TestProductionVerifier:
    @pytest.fixture
    def backends(self, backends, monkeypatch):
        with monkeypatch.context() as patch:
            for name, value in PRODUCTION_ENVIRONMENT.items():
                patch.setenv(name, value)
            production_backends = create_production_app().state.context.backends
        return replace(backends, purchase_verifier=production_backends.purchase_verifier)

    async def test_dev_receipt_is_refused(self, client, mia):
        response = await submit_receipt(client, mia, "dev:premium:1")

        assert get_error(response) == (403, "purchases_unavailable")
        assert await get_status(client, mia) == FREE_STATUS
