import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from typer.testing import CliRunner

from gridoodle.cli import cli
from gridoodle.users.models import User


@pytest.fixture
def grant_premium(database_url):
    async def invoke(*arguments):
        environment = {"DATABASE_URL": database_url}
        return await asyncio.to_thread(CliRunner().invoke, cli, ["grant-premium", *arguments], env=environment)

    return invoke


async def test_free_user_gets_a_plan_that_starts_now(session_factory, factory, grant_premium):
    mia = await factory.create_user("Mia")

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
