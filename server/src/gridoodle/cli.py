"""The `gridoodle` command. Settings come from environment variables."""

import asyncio
import json
import logging
import sys
from collections.abc import Awaitable, Callable
from datetime import timedelta
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from prometheus_client import start_http_server
from sqlalchemy.ext.asyncio import AsyncSession
from structlog.processors import JSONRenderer

from gridoodle.accounts.service import delete_user_data
from gridoodle.billing.service import grant_premium_by_email
from gridoodle.clock import SystemClock
from gridoodle.database import create_engine, create_session_factory
from gridoodle.logs import configure_logging
from gridoodle.migrate import migrate_database
from gridoodle.moderation.schemas import ReportRecord
from gridoodle.moderation.service import list_latest_reports
from gridoodle.openapi import create_openapi_document
from gridoodle.production import create_production_app
from gridoodle.server import ApiServer, create_server_config
from gridoodle.settings import DatabaseSettings, exit_on_invalid_settings
from gridoodle.users.service import get_user_by_email

Result = TypeVar("Result")

cli = typer.Typer(help="Run and operate the Gridoodle server.", no_args_is_help=True, pretty_exceptions_enable=False)


def get_database_url() -> str:
    with exit_on_invalid_settings():
        return DatabaseSettings().database_url


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    engine = create_engine(get_database_url())

    async def run_and_dispose() -> Result:
        try:
            async with create_session_factory(engine).begin() as session:
                return await operation(session)
        except LookupError as error:
            sys.exit(str(error))
        finally:
            await engine.dispose()

    return asyncio.run(run_and_dispose())


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    metrics_host: Annotated[str, typer.Option(envvar="METRICS_HOST")] = "127.0.0.1",
    metrics_port: Annotated[int | None, typer.Option(envvar="METRICS_PORT")] = None,
) -> None:
    """Serve the API and run the scheduled jobs. Behind a proxy, set FORWARDED_ALLOW_IPS to the proxy's address."""
    with exit_on_invalid_settings():
        app = create_production_app()
    configure_logging(logging.INFO, JSONRenderer())
    if metrics_port is not None:
        start_http_server(metrics_port, metrics_host)
    ApiServer(create_server_config(app, host=host, port=port)).run()


@cli.command("migrate")
def apply_migrations() -> None:
    """Bring the database's schema up to date."""
    migrate_database(get_database_url())


@cli.command()
def grant_premium(email: str, days: Annotated[int, typer.Option(min=1, max=3650)] = 30) -> None:
    """Add Premium days to the account with this email address."""
    duration, now = timedelta(days=days), SystemClock().now()
    user = run_in_transaction(lambda session: grant_premium_by_email(session, email, duration, now))
    typer.echo(f"{email} has Premium until {user.premium_until:%Y-%m-%d %H:%M %Z}")


@cli.command()
def delete_account(email: str) -> None:
    """Delete the account with this email address, at its owner's request. The daily sweep deletes its images."""
    user = run_in_transaction(lambda session: get_user_by_email(session, email))
    typer.confirm(f"Permanently delete the account of {user.display_name!r}?", abort=True)
    run_in_transaction(lambda session: delete_user_data(session, user.id, SystemClock().now()))


@cli.command()
def list_reports(limit: Annotated[int, typer.Option(min=1)] = 100) -> None:
    """Print the latest abuse reports, one JSON object a line."""
    for report in run_in_transaction(lambda session: list_latest_reports(session, limit)):
        # json.dumps escapes all control and non-ASCII characters, so a reason cannot control the terminal.
        typer.echo(json.dumps(ReportRecord.model_validate(report).model_dump(mode="json")))


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document, from which the app's client is generated."""
    output_path.write_text(json.dumps(create_openapi_document(), indent=2) + "\n")
