"""Creates and drops databases on the PostgreSQL server that a database URL names."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from gridoodle.database import create_engine

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/gridoodle"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_temporary_database_url(database_url: str) -> str:
    return replace_database_name(database_url, f"gridoodle_test_{uuid4().hex}")


@asynccontextmanager
async def connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    engine = create_engine(replace_database_name(database_url, "postgres"))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        await engine.dispose()


def quote_database_name(connection: AsyncConnection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote_identifier(str(make_url(database_url).database))


async def create_database_if_missing(database_url: str) -> None:
    async with connect_to_server(database_url) as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": make_url(database_url).database}):
            await connection.exec_driver_sql(f"CREATE DATABASE {quote_database_name(connection, database_url)}")


async def drop_database(database_url: str) -> None:
    async with connect_to_server(database_url) as connection:
        await connection.exec_driver_sql(f"DROP DATABASE {quote_database_name(connection, database_url)} WITH (FORCE)")


@asynccontextmanager
async def create_temporary_database(database_url: str) -> AsyncIterator[str]:
    """Yield the URL of a new, empty database on the server of `database_url`, and drop the database on exit."""
    temporary_url = create_temporary_database_url(database_url)
    await create_database_if_missing(temporary_url)
    try:
        yield temporary_url
    finally:
        await drop_database(temporary_url)
