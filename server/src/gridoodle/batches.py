"""Helpers for jobs that process any number of rows in linear time and constant memory."""

from collections.abc import AsyncIterator, Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, any_, literal
from sqlalchemy.orm import InstrumentedAttribute

from gridoodle.database import SessionFactory

BATCH_SIZE = 500


async def stream_id_batches(session_factory: SessionFactory, statement: Select[UUID]) -> AsyncIterator[Sequence[UUID]]:
    """Run `statement` once on a server-side cursor. Its rows can be stale, so recheck each batch under a lock."""
    async with session_factory() as session:
        result = await session.stream_scalars(statement.execution_options(yield_per=BATCH_SIZE))
        async for batch in result.partitions():
            yield batch


def equals_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like `IN`, with one array parameter: one prepared statement for every length, and no limit of 32,767 values."""
    return column == any_(literal(list(values), ARRAY(column.type)))
