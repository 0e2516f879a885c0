import asyncio
from datetime import UTC, date, datetime

import pytest

from tests.support.responses import get_json
from twosay.coach.quota import Quota, calculate_quota


@pytest.fixture
def set_used_count(coach, execute_sql):
    async def set_count(used_count):
        await coach.send_message("hi")
        await execute_sql("UPDATE coach_conversations SET quota_used_count = :n", n=used_count)

    return set_count


async def get_remaining_count(user):
    return get_json(await user.get("/coach/messages"))["quota"]["remainingCount"]


async def test_each_partner_has_their_own_quota(coach, maya, deniz):
    await coach.send_message("hi")
    assert (await get_remaining_count(maya), await get_remaining_count(deniz)) == (49, 50)


async def test_message_over_the_limit_is_refused_with_the_wait_time(coach, set_used_count):
    await set_used_count(50)
    error = await coach.try_send("hello")
    assert error["code"] == "coach_limit_reached"
    # The clock shows 15:00 in Istanbul.
    assert error["details"]["retryAfterSeconds"] == 9 * 3600


async def test_limit_holds_under_concurrent_sends(coach, set_used_count):
    await set_used_count(48)
    errors = await asyncio.gather(*(coach.try_send("hello") for _ in range(6)))
    assert errors.count(None) == 2


async def test_quota_resets_at_local_midnight(maya, clock, set_used_count):
    await set_used_count(50)
    clock.advance(hours=8, minutes=59)
    assert await get_remaining_count(maya) == 0
    clock.advance(minutes=1)
    assert await get_remaining_count(maya) == 50


async def test_deleting_the_conversation_does_not_refill_the_quota(coach, maya):
    await coach.send_message("hi")
    await maya.delete("/coach/messages")
    assert await get_remaining_count(maya) == 49


async def test_safety_reply_costs_no_quota(coach):
    payload = await coach.send_message("I want to kill myself")
    assert payload["quota"]["remainingCount"] == 50


async def test_disclosure_is_answered_past_the_limit(coach, set_used_count):
    await set_used_count(50)
    payload = await coach.send_message("I want to kill myself")
    assert {"type": "helplines", "category": "self_harm"} in payload["reply"]["blocks"]


@pytest.mark.parametrize(
    ("time_zone", "hour"), [("Pacific/Kiritimati", 12), ("America/Los_Angeles", 22)]
)
def test_changing_time_zone_does_not_refill_the_quota(time_zone, hour):
    istanbul_quota = Quota(50, date(2027, 3, 10), datetime(2027, 3, 10, 21, tzinfo=UTC))
    now = datetime(2027, 3, 10, hour, tzinfo=UTC)
    assert calculate_quota(istanbul_quota, now, time_zone).remaining_count == 0
