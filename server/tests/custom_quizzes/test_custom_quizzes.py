import pytest

from tests.support.bank import get_quiz_id
from tests.support.play import (
    answer_session,
    build_custom_quiz,
    build_session_request,
    get_session,
    send_custom_quiz,
)
from tests.support.responses import get_error, get_field_errors, get_items
from tests.support.shared_cases import parametrize_shared_cases


async def post_custom_quiz(user, **fields):
    return await user.post("/custom-quizzes", json=build_custom_quiz(**fields))


@parametrize_shared_cases("custom_quiz_limits")
async def test_editor_limits(maya, case):
    questions = [{"text": text, "choice": "A"} for text in case["quiz"]["questions"]]

    response = await post_custom_quiz(maya, **case["quiz"] | {"questions": questions})

    assert ({} if response.is_success else get_field_errors(response)) == case["expectedErrors"]


async def test_partner_receives_the_quiz_as_written_in_both_languages(maya, deniz):
    await send_custom_quiz(maya, title="<b>x</b>")

    [item] = await get_items(deniz, "/inbox")

    assert (item["group"], item["mode"], item["questionCount"]) == ("yourTurn", "custom", 5)
    assert item["quiz"]["title"] == {"en": "<b>x</b>", "tr": "<b>x</b>"}


async def test_questions_keep_the_order_of_the_editor(maya):
    session = await send_custom_quiz(maya)

    texts = [question["text"]["tr"] for question in session["questions"]]
    assert texts == [f"Question {index}" for index in range(5)]


async def test_author_sees_the_answers_of_the_partner_and_a_score(maya, deniz):
    session = await send_custom_quiz(maya, "AAAAAAAA")
    await answer_session(deniz, session, "AAAAABBB")

    result = (await get_session(maya, session))["result"]

    assert result["matchPercent"] == 63
    assert "".join(item["partnerChoice"] for item in result["comparisons"]) == "AAAAABBB"


async def test_send_requires_a_couple(user):
    assert get_error(await post_custom_quiz(user)) == (409, "not_linked")


async def test_send_is_rate_limited(maya, settings):
    settings.partner_texts_per_user_per_hour = 1
    await send_custom_quiz(maya)

    assert get_error(await post_custom_quiz(maya)) == (429, "rate_limited")


async def test_id_of_a_bank_quiz_is_refused(maya):
    assert get_error(await post_custom_quiz(maya, id=get_quiz_id())) == (409, "conflict")


async def test_custom_quiz_leaves_the_bank_revision_unchanged(maya, execute_sql):
    previous_revision = await execute_sql("SELECT revision FROM bank_revision")

    await send_custom_quiz(maya)

    assert await execute_sql("SELECT revision FROM bank_revision") == previous_revision


@pytest.mark.parametrize("mode", ["solo", "couple"])
async def test_custom_quiz_cannot_be_started_like_a_bank_quiz(maya, mode):
    session = await send_custom_quiz(maya)
    request = build_session_request(mode, quizId=session["id"], questionIds=session["questionIds"])

    assert get_error(await maya.post("/sessions", json=request)) == (404, "quiz_not_found")


async def test_declining_deletes_the_questions(maya, deniz, execute_sql):
    session = await send_custom_quiz(maya)

    await deniz.delete(f"/sessions/{session['id']}")

    assert await execute_sql("SELECT 1 FROM questions WHERE is_custom") == []
