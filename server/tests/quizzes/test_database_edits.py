import re
from pathlib import Path

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.bank import build_content, get_question_ids
from tests.support.play import get_session, play_shared_session, play_solo_session, start_session
from tests.support.responses import get_ids, get_json

pytestmark = pytest.mark.usefixtures("run_import")

EDITOR_GUIDE_PATH = Path(__file__).parents[3] / "docs" / "content.md"
RETIRE_FIRST_30_QUESTIONS = "UPDATE questions SET is_retired = true WHERE position <= 30"


async def get_quizzes_by_slug(user):
    return {quiz["slug"]: quiz for quiz in get_json(await user.get("/quizzes"))["quizzes"]}


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE questions SET text_tr = 'Edited' WHERE key = 'trust.q0'",
        "UPDATE quizzes SET title_en = 'Edited' WHERE slug = 'trust'",
        "UPDATE traits SET name_en = 'Edited' WHERE tag = 'privacy'",
    ],
)
async def test_edit_is_served_without_a_restart(user, execute_sql, statement):
    entity_tag = (await user.get("/quizzes")).headers["ETag"]

    await execute_sql(statement)

    assert "Edited" in (await user.get("/quizzes", headers={"If-None-Match": entity_tag})).text


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE questions SET text_tr = ' '",
        "UPDATE questions SET text_en = repeat('x', 141)",
        "UPDATE questions SET feedback_b_tr = NULL",
        "UPDATE questions SET discussion_prompt_en = ''",
        "UPDATE questions SET trait_tag = NULL",
        "UPDATE questions SET trait_tag = 'unknown'",
        "UPDATE questions SET high_pole_choice = 'C'",
        "UPDATE questions SET key = key || '.renamed'",
        "UPDATE questions SET quiz_id = (SELECT id FROM quizzes WHERE slug = 'money')",
        "UPDATE quizzes SET kind = 'unknown'",
        "UPDATE quizzes SET description_tr = NULL",
        "UPDATE quizzes SET heading_a_en = 'English only'",
        "UPDATE quizzes SET poster_url = 'poster.png'",
        "UPDATE traits SET low_pole_tr = ''",
        "DELETE FROM questions",
        "DELETE FROM quizzes",
    ],
)
async def test_database_refuses_an_invalid_edit(execute_sql, statement):
    with pytest.raises(IntegrityError):
        await execute_sql(statement)


async def test_quiz_added_as_documented_is_served_and_survives_an_import(
    user, execute_sql, run_import
):
    guide = EDITOR_GUIDE_PATH.read_text(encoding="utf-8")
    for statement in re.findall(r"```sql\n(.*?)```", guide, re.DOTALL):
        await execute_sql(statement)
    await run_import(build_content())

    quiz = (await get_quizzes_by_slug(user))["travel"]

    assert (quiz["posterUrl"], len(quiz["questions"])) == ("https://example.com/travel.webp", 1)


async def test_retired_questions_leave_the_bank(user, execute_sql):
    await execute_sql(RETIRE_FIRST_30_QUESTIONS)

    questions = (await get_quizzes_by_slug(user))["trust"]["questions"]

    assert get_ids(questions) == get_question_ids()[30:]


@pytest.mark.parametrize(
    "statement",
    [RETIRE_FIRST_30_QUESTIONS, "UPDATE quizzes SET is_retired = true WHERE slug = 'money'"],
)
async def test_empty_or_retired_quiz_leaves_the_bank(user, execute_sql, statement):
    await execute_sql(statement)

    assert "money" not in await get_quizzes_by_slug(user)


async def test_retired_questions_are_not_drawn(maya, execute_sql):
    await execute_sql(RETIRE_FIRST_30_QUESTIONS)

    assert set((await start_session(maya))["questionIds"]) == set(get_question_ids()[30:])


async def test_retiring_questions_leaves_a_result_whole(maya, deniz, execute_sql):
    session = await play_shared_session(maya, deniz)

    await execute_sql("UPDATE questions SET is_retired = true")

    assert await get_session(maya, session) == session


async def test_offline_attempt_with_retired_questions_is_accepted(user, execute_sql):
    await execute_sql(RETIRE_FIRST_30_QUESTIONS)

    assert (await play_solo_session(user))["state"] == "complete"


async def test_edited_title_shows_in_history_at_once(user, execute_sql):
    await play_solo_session(user)
    await user.get("/history")

    await execute_sql("UPDATE quizzes SET title_en = 'Edited'")

    assert "Edited" in (await user.get("/history")).text


async def test_edited_question_shows_in_a_session_at_once(user, execute_sql):
    session = await start_session(user, "solo")

    await execute_sql("UPDATE questions SET text_en = 'Edited'")

    assert (await get_session(user, session))["questions"][0]["text"]["en"] == "Edited"
