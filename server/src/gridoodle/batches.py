"""Helpers for jobs that process any number of rows in linear time and constant memory."""

from collections.abc import AsyncIterator, Iterable, Mapping, Sequence
from typing import Any, TypeVar

from sqlalchemy import ARRAY, ColumnElement, Select, any_, func, literal, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from gridoodle.database import Base, SessionFactory

BATCH_SIZE = 500
# For an UPDATE or DELETE whose rows the session has not loaded, or does not read again.
BULK_OPTIONS = {"synchronize_session": False}

Id = TypeVar("Id")


async def stream_id_batches(
    session_factory: SessionFactory, statement: Select[Id], batch_size: int | None = None
) -> AsyncIterator[Sequence[Id]]:
    """Run `statement` once on a server-side cursor. Its rows can be stale, so recheck each batch under a lock."""
    async with session_factory() as session:
        result = await session.stream_scalars(statement.execution_options(yield_per=BATCH_SIZE))
        async for batch in result.partitions(batch_size or BATCH_SIZE):
            yield batch


def equals_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like `IN`, with one array parameter: one prepared statement for every length, and no limit of 32,767 values."""
    return column == any_(literal(list(values), ARRAY(column.type)))


async def update_rows(session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Update many rows by `id` in one statement, skipping missing ones. All of `rows` must have the same keys."""
    if not rows:
        return
    columns = model.__table__.c
    arrays = [literal([row[name] for row in rows], ARRAY(columns[name].type)) for name in rows[0]]
    source = func.unnest(*arrays).table_valued(*rows[0]).render_derived()
    values = {name: source.c[name] for name in rows[0] if name != "id"}
    statement = update(model).where(columns.id == source.c.id).values(values)
    await session.execute(statement, execution_options=BULK_OPTIONS)
