"""The dev entry, `python -m dev`: prepares the database and serves the API with stand-ins. See settings.py."""

import asyncio
import logging
import signal
import socket
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import uvloop
from asyncpg import PostgresError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError
from structlog.dev import ConsoleRenderer

from dev.app import create_dev_app
from dev.database import create_database_if_missing, create_temporary_database_url, drop_database
from dev.samples.catalog import list_samples
from dev.seed.service import seed_once
from dev.settings import DevSettings
from gridoodle.logs import configure_logging
from gridoodle.migrate import migrate_database
from gridoodle.server import ApiServer, create_server_config
from gridoodle.settings import exit_on_invalid_settings


def open_listener(settings: DevSettings) -> socket.socket:
    try:
        return socket.create_server((settings.api_host, settings.api_port))
    except OSError as error:
        sys.exit(f"Cannot listen on {settings.api_host}:{settings.api_port}: {error.strerror}. Set another API_PORT.")


def create_database(database_url: str) -> None:
    try:
        asyncio.run(create_database_if_missing(database_url))
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(error).partition("\n")[0]
        sys.exit(f"Cannot use PostgreSQL at {make_url(database_url)} ({reason}). Start it, or set DATABASE_URL.")


async def seed_and_serve(settings: DevSettings, listener: socket.socket) -> None:
    samples = list_samples(settings.dev_photo_directory)
    if not samples:
        sys.exit(f"DEV_PHOTO_DIRECTORY={settings.dev_photo_directory} has no JPEG, PNG, WebP or AVIF file.")
    port = listener.getsockname()[1]
    public_url = settings.get_public_url(port)
    app = create_dev_app(settings, public_url, samples)
    if settings.dev_seed:
        await seed_once(app.state.context, samples)
    print(f"Gridoodle API: {public_url}", flush=True)
    await ApiServer(create_server_config(app, host=settings.api_host, port=port)).serve([listener])


def main() -> None:
    with exit_on_invalid_settings():
        settings = DevSettings()
    configure_logging(logging.WARNING, ConsoleRenderer(colors=False))
    logging.getLogger("dev").setLevel(logging.INFO)
    # SIGTERM would otherwise end the process without the cleanup below.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), ExitStack() as stack:
        listener = stack.enter_context(open_listener(settings))
        if settings.dev_temporary:
            settings.database_url = create_temporary_database_url(settings.database_url)
            settings.dev_data_directory = Path(stack.enter_context(TemporaryDirectory(prefix="gridoodle-")))
        create_database(settings.database_url)
        if settings.dev_temporary:
            stack.callback(lambda: asyncio.run(drop_database(settings.database_url)))
        migrate_database(settings.database_url)
        uvloop.run(seed_and_serve(settings, listener))


if __name__ == "__main__":
    main()
