"""`python -m dev` prepares a database and serves the development app."""

import asyncio
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import psycopg
import typer
import uvicorn

from dev.app import create_development_app, create_settings
from dev.databases import (
    create_database_if_missing,
    create_temporary_database,
    get_development_database_url,
)
from dev.smtp_inbox import serve_smtp_inbox
from twosay.database import migrate_database, open_db_session
from twosay.quizzes.content_files import load_content
from twosay.quizzes.content_import import import_content
from twosay.serving import install_sigterm_handler

DATA_DIRECTORY = Path(__file__).parent.parent / "var"
SHUTDOWN_TIMEOUT_SECONDS = 3


def run_development_server(
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database and photo directory, and delete both on exit.")
    ] = False,
) -> None:
    install_sigterm_handler()
    try:
        if temporary_database:
            with create_temporary_database() as database_url, TemporaryDirectory() as directory:
                asyncio.run(serve_app(database_url, Path(directory)))
        else:
            database_url = get_development_database_url()
            create_database_if_missing(database_url)
            asyncio.run(serve_app(database_url, DATA_DIRECTORY))
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot connect to PostgreSQL. Start it, or set TWOSAY_DATABASE_URL.\n{error}")


async def serve_app(database_url: str, data_directory: Path) -> None:
    migrate_database(database_url)
    async with serve_smtp_inbox() as inbox:
        settings = create_settings(database_url, data_directory, inbox)
        async with open_db_session(settings) as db_session:
            await import_content(db_session, load_content())
        config = uvicorn.Config(
            create_development_app(settings, inbox),
            host=settings.host,
            port=settings.port,
            proxy_headers=False,
            access_log=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        await uvicorn.Server(config).serve()


if __name__ == "__main__":
    typer.run(run_development_server)
