from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from twosay.database import CONNECTION_TIMEOUT_SECONDS, create_alembic_config, get_driver_url


def has_current_schema(database_url: str) -> bool:
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    engine = create_engine(
        get_driver_url(database_url),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    return revision == scripts.get_current_head()
