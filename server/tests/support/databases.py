from contextlib import asynccontextmanager

from sqlalchemy import text

from dev.databases import create_temporary_database
from tests.support.bank import build_content
from twosay.config import DatabaseSettings
from twosay.database import migrate_database, open_db_session
from twosay.quizzes.content_import import import_content


@asynccontextmanager
async def create_test_database():
    """Yields the URL of a migrated temporary database that holds the synthetic bank."""
    with create_temporary_database() as url:
        migrate_database(url)
        async with open_db_session(DatabaseSettings(database_url=url)) as db_session:
            name = await db_session.scalar(text("SELECT current_database()"))
            await db_session.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
            await import_content(db_session, build_content())
        yield url
