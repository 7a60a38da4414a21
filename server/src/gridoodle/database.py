from datetime import datetime
from enum import StrEnum

from sqlalchemy import DateTime, Enum, MetaData, Text, bindparam, event, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from gridoodle.database_outages import reject_closed_connection

DRIVER_URL = "postgresql+asyncpg://"
CONNECT_TIMEOUT_SECONDS = 10

ACQUIRE_TRANSACTION_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("name", type_=Text), 0)))

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 - SQLAlchemy reads this as a plain class attribute.
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=lambda enum: [m.value for m in enum]),
    }


def create_engine(database_url: str) -> AsyncEngine:
    """Create an asyncpg engine for a standard `postgresql://` URL."""
    # asyncpg parses the URL itself, because SQLAlchemy does not translate parameters such as `sslmode`.
    connect_args = {"dsn": database_url, "timeout": CONNECT_TIMEOUT_SECONDS}
    engine = create_async_engine(
        DRIVER_URL,
        connect_args=connect_args,
        pool_size=10,
        max_overflow=5,
        # The most recently used connection has the statements prepared.
        pool_use_lifo=True,
        # Parameters include tokens and users' text, which must stay out of logged exceptions.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def acquire_transaction_lock(session: AsyncSession, name: str) -> None:
    """Wait for the advisory lock `name`, which all processes share and the end of the transaction releases."""
    await session.execute(ACQUIRE_TRANSACTION_LOCK, {"name": name})
