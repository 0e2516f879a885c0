import asyncio
import json
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from twosay.account.service import delete_account
from twosay.adapters import Adapters, get_current_time
from twosay.auth.email_address import normalize_email
from twosay.coach.commands import classify_messages
from twosay.config import DatabaseSettings, Settings
from twosay.context import open_context
from twosay.couples.service import find_couple
from twosay.database import migrate_database, open_db_session
from twosay.main import create_http_api
from twosay.models.user import User
from twosay.quizzes.content_files import load_content
from twosay.quizzes.content_import import import_content
from twosay.reports.service import list_reports
from twosay.runtime import Runtime
from twosay.schema_version import has_current_schema
from twosay.serving import run_server
from twosay.subscriptions.entitlements import grant_premium

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)
ResultT = TypeVar("ResultT")
EmailArgument = Annotated[str, typer.Argument(parser=normalize_email, metavar="EMAIL")]

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("classify-messages")(classify_messages)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Exits with status 2 and the name of each missing or invalid environment variable."""
    try:
        return settings_type()
    except ValidationError as validation_error:
        for error in validation_error.errors():
            variable = f"TWOSAY_{error['loc'][0]}".upper()
            typer.echo(f"{variable}: {error['msg']}", err=True)
        raise typer.Exit(2) from None


def run_in_transaction(
    settings: DatabaseSettings, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    async def run_operation() -> ResultT:
        async with open_db_session(settings) as db_session:
            return await operation(db_session)

    check_database(settings)
    return asyncio.run(run_operation())


def check_database(settings: DatabaseSettings) -> None:
    with exit_on_connection_error():
        if not has_current_schema(settings.database_url):
            sys.exit("The database schema does not match this release. Run `twosay migrate`.")


@contextmanager
def exit_on_connection_error() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        sys.exit(f"Cannot connect to TWOSAY_DATABASE_URL: {error.orig}")


async def require_user(db_session: AsyncSession, email: str) -> User:
    user = await db_session.scalar(select(User).where(User.email == email))
    if user is None:
        raise typer.BadParameter(f"No user has {email=}")
    return user


@app.command("serve")
def serve_api(workers: Annotated[int, typer.Option(min=1)] = 1) -> None:
    """Serve the API on TWOSAY_HOST and TWOSAY_PORT."""
    settings = load_settings(Settings)
    if workers > 1 and not settings.redis_url:
        raise typer.BadParameter(f"{workers=} requires TWOSAY_REDIS_URL")
    # The logs of a running server would omit the exception's message, which names the cause.
    check_database(settings)
    run_server("twosay.main:create_production_app", settings, workers)


@app.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database schema to this release."""
    with exit_on_connection_error():
        migrate_database(load_settings(DatabaseSettings).database_url)


@app.command("import-content")
def import_bundled_content() -> None:
    """Import this release's question bank, keeping rows that were edited in the database."""
    settings = load_settings(DatabaseSettings)
    content = load_content()
    counts = run_in_transaction(settings, lambda db_session: import_content(db_session, content))
    typer.echo(", ".join(f"{count} {outcome}" for outcome, count in counts.items()))


@app.command("grant-premium")
def grant_premium_by_email(
    email: EmailArgument, days: Annotated[int, typer.Option(min=1, max=36_500)]
) -> None:
    """Give a user premium, or extend an earlier grant. It also covers their partner."""

    async def grant_to_user(db_session: AsyncSession) -> datetime:
        user = await require_user(db_session, email)
        return await grant_premium(db_session, user.id, timedelta(days=days), get_current_time())

    period_end = run_in_transaction(load_settings(DatabaseSettings), grant_to_user)
    typer.echo(f"Granted premium to {email} until {period_end.isoformat(timespec='minutes')}")


@app.command("delete-account")
def delete_account_by_email(email: EmailArgument) -> None:
    """Unlink a user and erase their data and photo. Needs all of the server's settings."""
    settings = load_settings(Settings)
    check_database(settings)
    typer.confirm(f"Erase {email} and everything that they share with a partner?", abort=True)

    async def delete_user() -> None:
        runtime = Runtime(settings, Adapters())
        try:
            async with open_context(runtime) as context:
                user = await require_user(context.db_session, email)
                await delete_account(context, user, await find_couple(context, user.id))
        finally:
            await runtime.engine.dispose()

    asyncio.run(delete_user())
    typer.echo(f"Deleted {email}")


@app.command("list-reports")
def print_reports() -> None:
    """Print reported notes and custom quizzes as JSON lines, oldest first."""
    for report in run_in_transaction(load_settings(DatabaseSettings), list_reports):
        typer.echo(report.model_dump_json())


@app.command("export-openapi")
def export_openapi(output_path: Annotated[Path, typer.Argument()] = Path("openapi.json")) -> None:
    """Write the OpenAPI document from which the app's client is generated."""
    document = json.dumps(create_http_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(document + "\n", encoding="utf-8")
