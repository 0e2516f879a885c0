from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from twosay.config import DatabaseSettings

CONNECTION_TIMEOUT_SECONDS = 10


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        get_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
        # Bound parameters hold users' text, which must not reach logs through an exception.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "connect", _set_utc_time_zone)
    return engine


def _set_utc_time_zone(connection: DBAPIConnection, connection_record: object) -> None:
    """Timestamps load in the connection's zone, where a `timedelta` would add wall-clock time."""
    connection.cursor().execute("SET TIME ZONE 'UTC'")
    connection.commit()


@asynccontextmanager
async def open_db_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """One transaction on an engine of its own, for commands that run without a server."""
    engine = create_engine(settings)
    try:
        async with AsyncSession(engine, expire_on_commit=False) as db_session, db_session.begin():
            yield db_session
    finally:
        await engine.dispose()


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "twosay:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
