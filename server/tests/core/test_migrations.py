from io import StringIO

from alembic import command

from dev.databases import create_temporary_database
from twosay.database import create_alembic_config


def test_schema_matches_the_models_after_a_downgrade_and_upgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        config.stdout = output = StringIO()
        command.upgrade(config, "head")
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)

    assert "No new upgrade operations detected" in output.getvalue()
