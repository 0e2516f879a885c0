import pytest

from tests.support.play import answer_session, get_session, start_session
from tests.support.responses import get_error

NOT_ALLOWED = (409, "reminder_not_allowed")


@pytest.fixture
async def session(maya):
    return await start_session(maya)


async def post_reminder(user, session):
    return await user.post(f"/sessions/{session['id']}/reminders")


async def test_sender_can_remind(maya, session):
    assert session["canRemind"]
    assert (await post_reminder(maya, session)).status_code == 204


async def test_recipient_cannot_remind_before_answering(deniz, session):
    assert get_error(await post_reminder(deniz, session)) == NOT_ALLOWED


async def test_recipient_can_remind_after_answering(deniz, session):
    assert (await answer_session(deniz, session))["canRemind"]


async def test_partner_who_has_answered_cannot_be_reminded(maya, deniz, session):
    await answer_session(deniz, session)

    assert get_error(await post_reminder(maya, session)) == NOT_ALLOWED


async def test_expired_session_allows_no_reminder(maya, session, clock):
    clock.advance(days=7)

    assert get_error(await post_reminder(maya, session)) == NOT_ALLOWED


async def test_solo_session_allows_no_reminder(maya):
    assert get_error(await post_reminder(maya, await start_session(maya, "solo"))) == NOT_ALLOWED


async def test_second_reminder_within_a_day_returns_the_wait_time(maya, session, clock):
    await post_reminder(maya, session)
    clock.advance(hours=23)

    response = await post_reminder(maya, session)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")


@pytest.mark.parametrize(("hours", "expected_can_remind"), [(23, False), (24, True)])
async def test_reminder_is_offered_again_after_a_day(
    maya, session, clock, hours, expected_can_remind
):
    await post_reminder(maya, session)
    clock.advance(hours=hours)

    assert (await get_session(maya, session))["canRemind"] is expected_can_remind
