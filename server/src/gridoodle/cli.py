import json
from pathlib import Path

import typer

from gridoodle.openapi import create_openapi_document

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def describe_commands() -> None:
    """Run and operate the Gridoodle server."""


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document, from which the app's client is generated."""
    output_path.write_text(json.dumps(create_openapi_document(), indent=2) + "\n")
