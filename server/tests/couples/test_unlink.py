import pytest

from tests.support.play import play_shared_session, play_solo_session, post_note, start_session
from tests.support.responses import get_home, get_ids, get_items
from tests.support.users import create_couple, link_clients

SHARED_TABLES = [
    "couples",
    "couple_members",
    "streak_days",
    "quiz_sessions",
    "participants",
    "answers",
    "mismatches",
    "notes",
    "quizzes WHERE kind = 'custom'",
    "questions WHERE is_custom",
]


@pytest.fixture(autouse=True)
async def shared_history(maya, deniz):
    for mode in ("couple", "guess", "custom", "daily"):
        await post_note(maya, await play_shared_session(maya, deniz, 2, mode))
    await start_session(maya)


async def test_unlink_deletes_all_shared_rows(deniz, execute_sql):
    await deniz.delete("/couple")

    assert [table for table in SHARED_TABLES if await execute_sql(f"SELECT 1 FROM {table}")] == []


async def test_unlink_keeps_solo_history(maya, deniz):
    solo_session = await play_solo_session(maya)

    await deniz.delete("/couple")

    assert get_ids(await get_items(maya, "/history")) == [solo_session["id"]]


async def test_unlink_keeps_other_couples(app, maya):
    first, second = await create_couple(app)
    session = await play_shared_session(first, second)

    await maya.delete("/couple")

    assert get_ids(await get_items(first, "/history")) == [session["id"]]


async def test_repeated_unlink_succeeds(maya):
    await maya.delete("/couple")

    assert (await maya.delete("/couple")).status_code == 204


async def test_new_couple_sees_nothing_of_the_former_couple(app, maya, user):
    await maya.delete("/couple")
    await link_clients(app, maya, user)

    assert await get_items(maya, "/inbox") == await get_items(maya, "/history") == []
    assert (await get_home(maya))["daily"]["streakDays"] == 0
