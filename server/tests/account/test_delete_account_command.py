import asyncio

import pytest
from typer.testing import CliRunner

from tests.support.premium import list_photo_files
from tests.support.processes import build_environment
from tests.support.responses import get_error
from twosay import cli


@pytest.fixture
def run_command(settings):
    async def run_command(email, confirmation="y"):
        runner = CliRunner(env=build_environment(settings))
        arguments = ["delete-account", email]
        return await asyncio.to_thread(runner.invoke, cli.app, arguments, input=confirmation)

    return run_command


async def test_command_signs_the_user_out(maya, run_command):
    await run_command(maya.email)

    assert get_error(await maya.get("/me")) == (401, "unauthenticated")


async def test_command_removes_the_photo_file(maya, run_command, settings):
    await run_command(maya.email)

    assert list_photo_files(settings) == []


async def test_declined_confirmation_keeps_the_account(user, run_command):
    await run_command(user.email, confirmation="n")

    assert (await user.get("/me")).is_success
