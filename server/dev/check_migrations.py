"""`python -m dev.check_migrations`: runs `alembic check` on a temporary, migrated database."""

import asyncio

from alembic import command

from dev.database import create_temporary_database
from dev.settings import DevSettings
from gridoodle.migrate import create_alembic_config, migrate_database


async def check_migrations() -> None:
    async with create_temporary_database(DevSettings().database_url) as database_url:
        # Alembic starts its own event loop.
        await asyncio.to_thread(migrate_database, database_url)
        await asyncio.to_thread(command.check, create_alembic_config(database_url))


if __name__ == "__main__":
    asyncio.run(check_migrations())
