import asyncio

from typer.testing import CliRunner

from gridoodle.cli import cli


async def run_command(database_url, *arguments, stdin=None):
    # Each command starts its own event loop.
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, stdin, {"DATABASE_URL": database_url})
