from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from gridoodle.users.models import User
from tests.support.cli import run_command


@pytest.fixture
def grant_premium(database_url):
    return partial(run_command, database_url, "grant-premium")


async def test_free_user_gets_a_plan_that_starts_now(session_factory, mia, grant_premium):
    await grant_premium("MIA@example.com", "--days", "7")

    async with session_factory() as session:
        user = await session.get(User, mia.id)
    assert user.premium_until - user.premium_since == timedelta(days=7)


async def test_days_are_added_to_the_end_of_an_active_plan(factory, grant_premium):
    await factory.create_user("Mia", premium_until=datetime(2100, 1, 1, tzinfo=UTC))

    result = await grant_premium("mia@example.com")

    assert result.output == "mia@example.com has Premium until 2100-01-31 00:00 UTC\n"


@pytest.mark.parametrize("account_count", [0, 2])
async def test_unknown_or_ambiguous_address_is_refused(factory, grant_premium, account_count):
    for _ in range(account_count):
        await factory.create_user("Mia")

    result = await grant_premium("mia@example.com")

    assert (result.exit_code, result.output) == (
        1,
        f"email='mia@example.com' matches {account_count} accounts, not 1\n",
    )
