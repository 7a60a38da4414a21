import json
from contextlib import closing

import pytest

from gridoodle.dedicated_connection import DedicatedConnection
from gridoodle.doodles.batch_read import LOCK_ALBUMS, READ_REQUEST_ROWS
from gridoodle.doodles.batch_write import WRITE_AND_NOTIFY


def list_table_scans(plan):
    scans = [plan] if "Relation Name" in plan and plan["Node Type"].endswith("Scan") else []
    return scans + [scan for child in plan.get("Plans", []) for scan in list_table_scans(child)]


@pytest.mark.parametrize("query", [LOCK_ALBUMS, READ_REQUEST_ROWS, WRITE_AND_NOTIFY], ids=["lock", "read", "write"])
async def test_a_plan_made_for_small_tables_scans_none_of_them_whole(database_url, factory, mia, album, query):
    await factory.create_link(await factory.create_photo(album, mia), mia)
    arguments = ", ".join("NULL" for _ in query.parameter_names)

    with closing(DedicatedConnection(database_url, statement_timeout_seconds=30)) as dedicated_connection:
        async with dedicated_connection.acquire() as connection:
            await connection.execute(f"ANALYZE; PREPARE query AS {query.sql}")
            [result] = json.loads(await connection.fetchval(f"EXPLAIN (FORMAT JSON) EXECUTE query({arguments})"))

    scans = list_table_scans(result["Plan"])
    assert scans
    assert [scan["Relation Name"] for scan in scans if not {"Index Cond", "Recheck Cond"} & scan.keys()] == []
