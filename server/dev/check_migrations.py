"""`python -m dev.check_migrations`: runs `alembic check` on a temporary, migrated database."""

import asyncio

from alembic import command

from dev.database import create_database_if_missing, create_temporary_database_url, drop_database
from dev.settings import DevSettings
from gridoodle.migrate import create_alembic_config, migrate_database


def main() -> None:
    database_url = create_temporary_database_url(DevSettings().database_url)
    asyncio.run(create_database_if_missing(database_url))
    try:
        migrate_database(database_url)
        command.check(create_alembic_config(database_url))
    finally:
        asyncio.run(drop_database(database_url))


if __name__ == "__main__":
    main()
