from pathlib import Path

from alembic import command
from alembic.config import Config

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    return config


def migrate_database(database_url: str) -> None:
    """Apply all pending revisions. Starts its own event loop."""
    command.upgrade(create_alembic_config(database_url), "head")
