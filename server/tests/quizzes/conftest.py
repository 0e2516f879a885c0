import pytest

from tests.support.bank import build_content
from twosay.context import open_context
from twosay.quizzes.content_import import import_content


@pytest.fixture
async def run_import(runtime, execute_sql):
    """Imports content. Afterwards the synthetic bank is restored, so a test may also edit it."""

    async def run_import(content):
        async with open_context(runtime) as context:
            return await import_content(context.db_session, content)

    yield run_import
    await execute_sql("TRUNCATE traits, quizzes CASCADE")
    await run_import(build_content())
