import asyncio
import json

import pytest
from typer.testing import CliRunner

from tests.support.play import play_shared_session, post_note, send_custom_quiz
from tests.support.responses import get_error, get_json
from tests.support.users import create_couple
from twosay import cli


@pytest.fixture
async def note(maya, deniz):
    return get_json(await post_note(maya, await play_shared_session(maya, deniz), "Unkind words"))


@pytest.fixture
def list_reports(database_url):
    async def run_command():
        runner = CliRunner(env={"TWOSAY_DATABASE_URL": database_url})
        result = await asyncio.to_thread(runner.invoke, cli.app, ["list-reports"])
        return [json.loads(line) for line in result.stdout.splitlines()]

    return run_command


async def post_report(user, subject, kind="note"):
    return await user.post("/reports", json={"kind": kind, "subjectId": subject["id"]})


async def test_operator_can_read_a_reported_note_after_an_unlink(maya, deniz, note, list_reports):
    await post_report(deniz, note)
    await deniz.delete("/couple")

    [report] = await list_reports()

    assert (report["text"], report["authorEmail"]) == ("Unkind words", maya.email)


async def test_report_copies_all_text_of_a_custom_quiz(maya, deniz, list_reports):
    await post_report(deniz, await send_custom_quiz(maya, "AAA"), kind="customQuiz")

    [report] = await list_reports()

    assert report["text"] == "Our trip\nNo | Yes\nQuestion 0\nQuestion 1\nQuestion 2"


async def test_repeated_report_is_stored_once(deniz, note, list_reports):
    await post_report(deniz, note)
    await post_report(deniz, note)

    assert len(await list_reports()) == 1


async def test_only_the_recipient_can_report(app, maya, note):
    stranger, _ = await create_couple(app)

    for reporter in (maya, stranger):
        assert get_error(await post_report(reporter, note)) == (404, "not_found")
