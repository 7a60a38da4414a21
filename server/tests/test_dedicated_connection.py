import asyncio
from contextlib import closing

import pytest
from sqlalchemy import Integer, bindparam, literal, select

from gridoodle.dedicated_connection import CompiledQuery, DedicatedConnection


@pytest.fixture
async def dedicated_connection(database_url):
    with closing(DedicatedConnection(database_url, statement_timeout_seconds=5)) as connection:
        yield connection


async def test_a_compiled_query_binds_its_constants_and_parameters(dedicated_connection):
    number = bindparam("number", type_=Integer)
    query = CompiledQuery(select(literal("constant"), number + 1, number * 2))

    async with dedicated_connection.acquire() as connection:
        [row] = await query.fetch_rows(connection, {"number": 5})

    assert tuple(row) == ("constant", 6, 10)


async def test_a_commit_without_a_reply_times_out_and_the_next_use_reconnects(dedicated_connection):
    async def commit_slowly():
        async with asyncio.timeout(1), dedicated_connection.acquire() as connection:
            # PostgreSQL runs the query of a held cursor during COMMIT.
            await connection.execute("BEGIN; DECLARE slow CURSOR WITH HOLD FOR SELECT pg_sleep(10)")
            await connection.execute("COMMIT")

    with pytest.raises(TimeoutError):
        await commit_slowly()

    async with dedicated_connection.acquire() as connection:
        assert await connection.fetchval("SELECT 1") == 1


async def test_an_error_leaves_no_open_transaction(dedicated_connection):
    async def fail_in_transaction():
        async with dedicated_connection.acquire() as connection:
            await connection.execute("BEGIN")
            raise ValueError("Simulated failure")

    with pytest.raises(ValueError, match="Simulated"):
        await fail_in_transaction()

    async with dedicated_connection.acquire() as connection:
        assert connection.is_in_transaction() is False
