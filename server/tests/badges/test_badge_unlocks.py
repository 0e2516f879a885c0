import asyncio
from datetime import datetime
from zoneinfo import ZoneInfo

from tests.support.play import play_shared_session, put_discussed
from tests.support.premium import get_badges, patch_start_date, put_photo
from tests.support.responses import get_json
from tests.support.users import create_couple
from twosay.badges import evaluation


async def get_unseen_codes(user):
    return [badge["code"] for badge in get_json(await user.get("/home"))["unseenBadges"]]


async def test_perfect_guess_unlocks_telepathy_for_both_partners(maya, deniz):
    await play_shared_session(maya, deniz, match_count=10, mode="guess")

    assert "telepathy" in await get_unseen_codes(maya)
    assert "telepathy" in await get_unseen_codes(deniz)


async def test_unlock_emits_event_to_both_partners(maya, deniz, connect_socket):
    sockets = [await connect_socket(maya), await connect_socket(deniz)]

    await put_photo(maya)

    for socket in sockets:
        assert await socket.wait_for_event("badge:unlocked") == {"coupleId": str(maya.couple_id)}


async def test_discussed_mark_triggers_evaluation(maya, deniz):
    await put_discussed(maya, await play_shared_session(maya, deniz))

    assert "heart_to_heart" in await get_unseen_codes(deniz)


async def test_daily_sessions_unlock_streak_badge(maya, deniz, clock):
    for _ in range(3):
        clock.advance(days=1)
        await play_shared_session(maya, deniz, match_count=2, mode="daily")

    assert await get_unseen_codes(maya) == ["linked", "spark"]


async def test_first_open_after_couples_midnight_unlocks_anniversary(app, clock):
    clock.now = datetime(2025, 2, 27, 23, 45, tzinfo=ZoneInfo("Europe/Istanbul"))
    maya, deniz = await create_couple(app, is_premium=True, time_zone="Europe/Istanbul")
    await patch_start_date(maya, "2024-02-29")
    assert "anniversary" not in await get_unseen_codes(deniz)
    clock.advance(minutes=30)

    await maya.get("/home")

    assert "anniversary" in await get_unseen_codes(deniz)


async def test_home_with_unseen_badges_runs_at_most_five_statements(maya, deniz, sql_statements):
    await play_shared_session(maya, deniz, match_count=2, mode="daily")
    sql_statements.clear()

    assert await get_unseen_codes(maya) == ["linked"]
    assert len(sql_statements) <= 5


async def test_seen_mark_applies_to_named_badges_of_caller_only(maya, deniz):
    await put_photo(maya)

    await maya.post("/badges/seen", json={"codes": ["linked"]})

    assert await get_unseen_codes(maya) == ["say_cheese"]
    assert await get_unseen_codes(deniz) == ["linked", "say_cheese"]


async def test_free_couples_badges_show_once_it_is_premium(app, execute_sql):
    maya, deniz = await create_couple(app)
    await play_shared_session(maya, deniz)
    assert await get_unseen_codes(maya) == []

    await execute_sql("UPDATE users SET premium_until = '2030-01-01'")

    assert "first_match" in await get_unseen_codes(maya)


async def test_badge_is_not_revoked_when_metric_falls(maya):
    await put_photo(maya)

    await maya.delete("/couple/photo")

    badge = (await get_badges(maya))["say_cheese"]
    assert (badge["unlockedAt"], badge["progress"]) == ("2027-03-10T12:00:00Z", 1)


async def test_concurrent_evaluations_agree(maya, deniz, execute_sql):
    await execute_sql("DELETE FROM couple_badges")

    first, second = await asyncio.gather(get_badges(maya), get_badges(deniz))

    assert first == second


async def test_failed_evaluation_keeps_result_and_is_repaired(maya, deniz, monkeypatch):
    async def raise_error(*_):
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(evaluation, "calculate_metrics", raise_error)
        await play_shared_session(maya, deniz)

    assert (await get_badges(maya))["first_match"]["unlockedAt"] is not None
