import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError

from gatecue.app import MAX_BODY_BYTES, create_app
from gatecue.geocoding.commands import import_addresses
from gatecue.logs import LOGGING_CONFIG
from gatecue.migration import DatabaseSetupError, create_database_if_missing, upgrade_database
from gatecue.settings import get_settings

# Longer than a proxy keeps an idle connection, so the server never closes one as it is reused.
KEEP_ALIVE_SECONDS = 130
# Uvicorn kills a worker that has not imported the app by then; its default of 5 s is too short.
WORKER_HEALTH_CHECK_SECONDS = 60

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command("import-addresses")(import_addresses)


@cli.callback()
def validate_settings() -> None:
    """The GateCue API server. Settings come from the environment; see .env.example."""
    try:
        get_settings()
    except ValidationError as error:
        issues = (
            ": ".join([*(str(name).upper() for name in issue["loc"]), issue["msg"]])
            for issue in error.errors()
        )
        raise SystemExit(f"Invalid settings. {'; '.join(issues)}") from error


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: int = 1, reload: bool = False
) -> None:
    """Serve the HTTP API."""
    uvicorn.run(
        "gatecue.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        reload=reload,
        reload_dirs=[str(Path(__file__).parent)] if reload else None,
        log_config=LOGGING_CONFIG,
        # A phone's HTTP cache would keep codes and notes on disk after sign-out.
        headers=[("Cache-Control", "no-store")],
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_SECONDS,
        ws_max_size=MAX_BODY_BYTES,
    )


@cli.command("migrate")
def migrate_database(
    create_database: Annotated[
        bool, typer.Option("--create-database", help="Create the database if it is missing.")
    ] = False,
) -> None:
    """Upgrade the database to the latest revision."""
    database_url = get_settings().database_url
    try:
        if create_database:
            create_database_if_missing(database_url)
        upgrade_database(database_url)
    except DatabaseSetupError as error:
        raise SystemExit(str(error)) from error


@cli.command("export-openapi")
def export_openapi(file: Path) -> None:
    """Write the OpenAPI document to FILE."""
    file.write_text(json.dumps(create_app().openapi(), indent=2) + "\n", encoding="utf-8")
