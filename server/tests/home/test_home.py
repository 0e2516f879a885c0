from datetime import datetime

from tests.support.play import (
    answer_session,
    play_shared_session,
    send_custom_quiz,
    start_daily_session,
    start_session,
)
from tests.support.responses import get_home, get_ids, get_items
from tests.support.users import create_couple


async def get_daily_values(user, *fields):
    daily = (await get_home(user))["daily"]
    return tuple(daily[field] for field in fields)


async def test_new_user_is_not_linked(user):
    home = await get_home(user)

    assert (home["linkStatus"], home["yourTurnCount"]) == ("notLinked", 0)
    assert home["couple"] is home["invitation"] is home["daily"] is None


async def test_home_does_not_reveal_the_email_address_of_the_partner(maya, deniz):
    assert deniz.email not in str(await get_home(maya))


async def test_home_previews_the_first_two_requests_of_the_inbox(maya, deniz):
    for _ in range(3):
        await send_custom_quiz(maya)

    home = await get_home(deniz)

    assert home["yourTurnCount"] == 3
    assert get_ids(home["yourTurnSessions"]) == get_ids(await get_items(deniz, "/inbox"))[:2]


async def test_answered_and_expired_sessions_are_not_requests(maya, clock):
    await start_session(maya)
    clock.advance(days=7)
    await send_custom_quiz(maya)

    assert (await get_home(maya))["yourTurnCount"] == 0


async def test_daily_quiz_is_offered_before_it_has_a_session(maya):
    assert await get_daily_values(maya, "status", "sessionId") == ("yourTurn", None)


async def test_daily_quiz_shows_whose_turn_it_is(maya, deniz):
    await answer_session(maya, await start_daily_session(maya))

    assert await get_daily_values(maya, "status", "partnerHasFinished") == ("waiting", False)
    assert await get_daily_values(deniz, "status", "partnerHasFinished") == ("yourTurn", True)


async def test_complete_daily_quiz_shows_its_rate(maya, deniz):
    await play_shared_session(maya, deniz, 2, "daily")

    assert await get_daily_values(deniz, "status", "matchPercent") == ("complete", 67)


async def test_deleted_daily_result_is_not_shown(maya, deniz):
    session = await play_shared_session(maya, deniz, 2, "daily")

    await maya.delete(f"/sessions/{session['id']}")

    assert await get_daily_values(maya, "sessionId", "matchPercent") == (None, None)


async def test_home_takes_at_most_five_statements(app, sql_statements):
    maya, deniz = await create_couple(app, is_premium=True)
    await play_shared_session(maya, deniz, 2, "daily")
    for _ in range(3):
        await send_custom_quiz(deniz)
    await get_home(maya)
    sql_statements.clear()

    await get_home(maya)

    assert len(sql_statements) <= 5


async def test_day_ends_at_the_couples_midnight_after_a_clock_change(app, clock):
    clock.now = datetime.fromisoformat("2027-03-28T00:30+01")
    maya, _ = await create_couple(app, time_zone="Europe/Berlin")

    (day_ends_at,) = await get_daily_values(maya, "dayEndsAt")

    assert datetime.fromisoformat(day_ends_at) == datetime.fromisoformat("2027-03-29T00:00+02")
