from datetime import datetime

import pytest

from tests.support.play import play_shared_session, start_daily_session
from tests.support.responses import get_error
from tests.support.users import create_couple


@pytest.fixture
async def couple(app):
    return await create_couple(app, time_zone="Europe/Berlin")


async def test_daily_session_has_three_questions(maya):
    session = await start_daily_session(maya)

    assert (session["mode"], len(session["questions"])) == ("daily", 3)


async def test_daily_session_requires_a_couple(user):
    assert get_error(await user.post("/daily-session")) == (409, "not_linked")


async def test_daily_session_is_the_same_until_local_midnight(maya, deniz, clock):
    session = await play_shared_session(maya, deniz, 2, "daily")
    clock.now = datetime.fromisoformat("2027-03-10T23:59+01")

    assert (await start_daily_session(deniz))["id"] == session["id"]


async def test_local_midnight_brings_a_session_from_another_quiz(maya, clock):
    session = await start_daily_session(maya)
    clock.now = datetime.fromisoformat("2027-03-11T00:00+01")

    assert (await start_daily_session(maya))["quiz"]["id"] != session["quiz"]["id"]


async def test_daily_session_expires_at_the_end_of_the_next_day_across_a_clock_change(maya, clock):
    clock.now = datetime.fromisoformat("2027-03-27T12:00+01")

    assert (await start_daily_session(maya))["expiresAt"] == "2027-03-28T22:00:00Z"


async def test_daily_sessions_of_two_weeks_share_no_question(maya, clock):
    question_ids = set()
    for _ in range(14):
        question_ids.update((await start_daily_session(maya))["questionIds"])
        clock.advance(days=1)

    assert len(question_ids) == 14 * 3
