from datetime import datetime

import pytest

from tests.support.play import complete_session, play_shared_session, start_daily_session
from tests.support.responses import get_home
from tests.support.users import create_couple


@pytest.fixture
async def couple(app):
    return await create_couple(app, time_zone="Europe/Berlin")


@pytest.fixture
def play_at(maya, deniz, clock):
    async def play_at(*timestamps):
        for timestamp in timestamps:
            clock.now = datetime.fromisoformat(timestamp)
            await play_shared_session(deniz, maya)

    return play_at


async def get_streak_days(user):
    return (await get_home(user))["daily"]["streakDays"]


@pytest.mark.parametrize(
    ("mode", "expected_days"), [("couple", 1), ("daily", 1), ("guess", 0), ("custom", 0)]
)
async def test_only_couple_and_daily_sessions_count(maya, deniz, mode, expected_days):
    await play_shared_session(maya, deniz, 2, mode)

    assert await get_streak_days(maya) == expected_days


@pytest.mark.parametrize(
    ("timestamps", "expected_days"),
    [
        pytest.param(["2027-03-11T00:01+01", "2027-03-11T23:59+01"], 1, id="same local day"),
        pytest.param(["2027-03-11T23:59+01", "2027-03-12T00:01+01"], 2, id="across midnight"),
        pytest.param(["2027-03-11T23:59+01", "2027-03-13T00:01+01"], 1, id="missed day"),
        pytest.param(
            ["2027-03-27T23:50+01", "2027-03-28T12:00+02", "2027-03-29T00:10+02"],
            3,
            id="clock change",
        ),
    ],
)
async def test_streak_counts_consecutive_local_days(maya, play_at, timestamps, expected_days):
    await play_at(*timestamps)

    assert await get_streak_days(maya) == expected_days


async def test_partner_in_another_time_zone_has_the_same_streak(maya, deniz, play_at):
    await deniz.patch("/me", json={"timeZone": "America/Los_Angeles"})

    await play_at("2027-03-11T23:59+01", "2027-03-12T00:01+01")

    assert await get_streak_days(deniz) == await get_streak_days(maya) == 2


@pytest.mark.parametrize(("idle_days", "expected_days"), [(1, 1), (2, 0)])
async def test_streak_ends_after_a_whole_idle_day(maya, deniz, clock, idle_days, expected_days):
    await play_shared_session(maya, deniz)
    clock.advance(days=idle_days)

    assert await get_streak_days(maya) == expected_days


@pytest.fixture
async def late_daily_session(maya, deniz, clock):
    """Yesterday's unanswered daily session, which follows a one-day streak."""
    await play_shared_session(maya, deniz)
    clock.advance(days=1)
    session = await start_daily_session(maya)
    clock.advance(days=1)
    return session


async def test_open_daily_session_of_yesterday_keeps_the_streak(maya, late_daily_session):
    assert await get_streak_days(maya) == 1


async def test_late_daily_session_counts_for_its_own_day(maya, deniz, late_daily_session):
    await play_shared_session(maya, deniz)

    await complete_session(maya, deniz, late_daily_session, 3)

    assert await get_streak_days(maya) == 3


async def test_playing_today_keeps_a_streak_in_its_grace_period(maya, play_at, clock):
    await play_at("2027-03-11T12:00+01", "2027-03-12T12:00+01")
    clock.advance(days=1)
    await start_daily_session(maya)

    await play_at("2027-03-14T12:00+01")

    assert await get_streak_days(maya) == 2


async def test_streak_ends_when_the_late_daily_session_expires(maya, late_daily_session, clock):
    clock.now = datetime.fromisoformat(late_daily_session["expiresAt"])

    assert await get_streak_days(maya) == 0
