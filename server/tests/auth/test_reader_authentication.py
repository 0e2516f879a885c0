"""GET /history stands for the routes that authenticate through `ReaderDep`."""

import pytest
from sqlalchemy import delete

from tests.support.responses import get_error
from twosay.context import open_context
from twosay.models.user import User

UNAUTHENTICATED = (401, "unauthenticated")


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"database_pool_size": 1})


async def test_sign_out_revokes_a_token_that_was_just_used(user):
    await user.get("/history")

    await user.post("/auth/logout")

    assert get_error(await user.get("/history")) == UNAUTHENTICATED


async def test_idle_token_expires(user, clock):
    clock.advance(days=180)

    assert get_error(await user.get("/history")) == UNAUTHENTICATED


async def test_a_read_extends_the_token(user, clock):
    clock.advance(days=179)
    await user.get("/history")
    clock.advance(days=179)

    assert (await user.get("/history")).is_success


async def test_a_readers_connection_returns_to_the_pool_with_transactions(
    user, runtime, execute_sql
):
    await user.get("/history")

    async with open_context(runtime) as context:
        await context.execute_statement(delete(User))
        await context.db_session.rollback()

    assert len(await execute_sql("SELECT id FROM users")) == 1
