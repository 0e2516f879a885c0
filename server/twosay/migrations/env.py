from alembic import context
from sqlalchemy import NullPool, create_engine

from twosay.config import DatabaseSettings
from twosay.database import get_driver_url
from twosay.models.discovery import load_metadata

# `migrate_database` passes the URL; the `alembic` command reads TWOSAY_DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
