import asyncio
from uuid import uuid4

import pytest

from tests.support.play import (
    answer_session,
    play_shared_session,
    post_note,
    put_answers,
    send_custom_quiz,
    start_daily_session,
    start_session,
)
from tests.support.responses import get_json

pytestmark = pytest.mark.usefixtures("warm_connection_pool")


async def test_partners_finishing_at_once_complete_the_session_once(maya, deniz, execute_sql):
    session = await start_session(maya)

    views = await asyncio.gather(
        answer_session(maya, session), answer_session(deniz, session, "AAAAAAABBB")
    )

    assert sorted(view["state"] for view in views) == ["complete", "waitingPartner"]
    assert await execute_sql("SELECT state, match_count FROM quiz_sessions") == [("complete", 7)]


@pytest.mark.parametrize("start", [start_session, start_daily_session])
async def test_partners_starting_at_once_share_one_session(maya, deniz, start):
    first, second = await asyncio.gather(start(maya), start(deniz))

    assert first["id"] == second["id"]


async def test_duplicate_solo_uploads_store_one_attempt(user, execute_sql):
    session_id = str(uuid4())

    sessions = await asyncio.gather(*(start_session(user, "solo", id=session_id) for _ in range(3)))
    await asyncio.gather(*(answer_session(user, session) for session in sessions))

    assert await execute_sql("SELECT count(*) FROM answers") == [(10,)]


async def test_duplicate_custom_quiz_sends_store_one_quiz(maya):
    quiz_id = str(uuid4())

    first, second = await asyncio.gather(*(send_custom_quiz(maya, id=quiz_id) for _ in range(2)))

    assert first == second


async def test_duplicate_notes_are_stored_once(maya, deniz):
    session = await play_shared_session(maya, deniz)
    note_id = str(uuid4())

    first, second = await asyncio.gather(*(post_note(maya, session, id=note_id) for _ in range(2)))

    assert get_json(first) == get_json(second)


@pytest.mark.parametrize("is_unlink_first", [True, False])
async def test_unlink_during_completion_leaves_no_answers(
    maya, deniz, execute_sql, is_unlink_first
):
    session = await answer_session(maya, await start_session(maya))
    requests = [maya.delete("/couple"), put_answers(deniz, session, "B" * 10)]

    responses = await asyncio.gather(*(requests if is_unlink_first else reversed(requests)))

    assert {response.status_code for response in responses} in ({204, 200}, {204, 404})
    assert await execute_sql("SELECT 1 FROM answers") == []


async def test_unlink_during_a_solo_upload_keeps_the_attempt(maya, deniz):
    session = await start_session(deniz, "solo")

    _, view = await asyncio.gather(maya.delete("/couple"), answer_session(deniz, session))

    assert view["state"] == "complete"
