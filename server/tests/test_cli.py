import asyncio
import json

from alembic import command
from typer.testing import CliRunner

from dev.database import create_temporary_database
from gridoodle.cli import cli
from gridoodle.migrate import create_alembic_config
from tests.support.cli import run_command


async def test_list_reports_prints_one_escaped_json_line_for_each_report(client, database_url, album, mia):
    await client.post("/reports", json={"albumId": str(album.id), "reason": "Spam\n\x1b[2J"}, headers=mia.headers)

    result = await run_command(database_url, "list-reports")

    [line] = result.output.splitlines()
    assert line.isprintable()
    assert (json.loads(line)["reason"], json.loads(line)["reporterId"]) == ("Spam\n\x1b[2J", str(mia.id))


async def test_delete_account_deletes_it_after_a_confirmation(client, database_url, mia):
    await run_command(database_url, "delete-account", "mia@example.com", stdin="y")

    assert (await client.get("/me", headers=mia.headers)).status_code == 401


async def test_delete_account_keeps_it_without_a_confirmation(client, database_url, mia):
    await run_command(database_url, "delete-account", "mia@example.com", stdin="n")

    assert (await client.get("/me", headers=mia.headers)).status_code == 200


async def test_migrate_after_a_full_downgrade_matches_the_models(migrated_database_url):
    async with create_temporary_database(migrated_database_url) as database_url:
        config = create_alembic_config(database_url)
        await run_command(database_url, "migrate")
        await asyncio.to_thread(command.downgrade, config, "base")

        assert (await run_command(database_url, "migrate")).exit_code == 0
        await asyncio.to_thread(command.check, config)


def test_exported_openapi_document_includes_the_websocket_messages(tmp_path):
    CliRunner().invoke(cli, ["export-openapi", str(tmp_path / "openapi.json")])

    schemas = json.loads((tmp_path / "openapi.json").read_text())["components"]["schemas"]

    assert {"ClientMessage", "ServerMessage", "AlbumResponse"} <= set(schemas)
