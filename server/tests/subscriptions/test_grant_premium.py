import asyncio

import pytest
from typer.testing import CliRunner

from tests.support.premium import get_days_left, get_entitlement, post_purchase
from twosay import cli


@pytest.fixture
def run_command(database_url, clock, monkeypatch):
    monkeypatch.setenv("TWOSAY_DATABASE_URL", database_url)
    monkeypatch.setattr(cli, "get_current_time", clock)

    async def run_command(email, days):
        arguments = ["grant-premium", email, "--days", str(days)]
        return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments)

    return run_command


async def test_grant_normalizes_email(user, run_command, clock):
    await run_command(f" {user.email.upper()} ", days=10)

    assert await get_days_left(user, clock) == 10


async def test_second_grant_extends_first(user, run_command, clock):
    await run_command(user.email, days=10)

    await run_command(user.email, days=5)

    assert await get_days_left(user, clock) == 15


async def test_longer_grant_does_not_hide_store_subscription(user, run_command, app_store):
    await post_purchase(user, app_store.sign_payload(app_store.build_transaction(user)))

    await run_command(user.email, days=90)

    assert (await get_entitlement(user))["store"] == "app_store"


async def test_grant_rejects_unknown_email(run_command):
    result = await run_command("nobody@example.com", days=10)

    assert result.exit_code == 2
    assert "nobody@example.com" in result.output
