import asyncio
import os
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection

import gridoodle
from gridoodle.database import Base, create_engine


def import_models() -> None:
    for path in sorted(Path(gridoodle.__file__).parent.glob("*/models.py")):
        import_module(f"gridoodle.{path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


import_models()
asyncio.run(connect_and_migrate(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]))
