from uuid import uuid4

import pytest

from tests.support.bank import get_question_ids, get_quiz_id
from tests.support.play import (
    answer_session,
    build_session_request,
    play_solo_session,
    put_answers,
    start_session,
)
from tests.support.responses import get_error, get_field_errors, get_ids, get_items, get_json

QUESTION_IDS = get_question_ids()
RECENT_SESSIONS_PATH = f"/quizzes/{get_quiz_id()}/recent-sessions"


@pytest.fixture
async def session(user):
    return await start_session(user, "solo")


async def post_solo_session(user, **fields):
    return await user.post("/sessions", json=build_session_request("solo", **fields))


async def test_session_keeps_the_question_order_of_the_app(user):
    question_ids = QUESTION_IDS[9::-1]

    session = await start_session(user, "solo", questionIds=question_ids)

    assert session["questionIds"] == get_ids(session["questions"]) == question_ids


@pytest.mark.parametrize(
    ("choices", "expected_state"), [("", "pending"), ("A", "inProgress"), ("A" * 10, "complete")]
)
async def test_state_follows_the_answer_count(user, session, choices, expected_state):
    assert get_json(await put_answers(user, session, choices))["state"] == expected_state


async def test_complete_session_has_a_tally_and_no_comparison(user):
    session = await play_solo_session(user, "AAAABBBBBB")

    assert (session["choiceACount"], session["choiceBCount"], session["result"]) == (4, 6, None)


async def test_upload_replaces_earlier_answers(user, session):
    await answer_session(user, session, "AAA")

    session = await answer_session(user, session, "AB")

    assert [answer["choice"] for answer in session["myAnswers"]] == ["A", "B"]


async def test_repeating_both_uploads_leaves_one_attempt(user):
    session = await play_solo_session(user)

    await start_session(user, "solo", id=session["id"])

    assert await answer_session(user, session) == session
    assert len(await get_items(user, "/history")) == 1


@pytest.mark.parametrize("choices", ["AAAAAAAAAB", "AAAAAAAAA"])
async def test_finished_answers_cannot_change(user, choices):
    session = await play_solo_session(user)

    assert get_error(await put_answers(user, session, choices)) == (409, "answers_locked")


async def test_answer_to_a_question_outside_the_session_is_refused(user, session):
    response = await put_answers(user, session | {"questionIds": QUESTION_IDS[10:]}, "A")

    assert get_error(response) == (422, "unknown_question")


async def test_two_answers_to_one_question_are_refused(user, session):
    response = await put_answers(user, session | {"questionIds": QUESTION_IDS[:1] * 2}, "AB")

    assert get_field_errors(response) == {"answers": "duplicate"}


@pytest.mark.parametrize(
    ("question_ids", "expected_cause"),
    [(None, "required"), (QUESTION_IDS[:11], "too_many"), (QUESTION_IDS[:1] * 2, "duplicate")],
)
async def test_invalid_question_list_is_refused(user, question_ids, expected_cause):
    response = await post_solo_session(user, questionIds=question_ids)

    assert get_field_errors(response) == {"questionIds": expected_cause}


async def test_question_of_another_quiz_is_refused(user):
    response = await post_solo_session(user, quizId=get_quiz_id("money"))

    assert get_error(response) == (422, "unknown_question")


async def test_unknown_quiz_is_refused(user):
    assert get_error(await post_solo_session(user, quizId=str(uuid4()))) == (404, "quiz_not_found")


async def test_answers_are_accepted_after_seven_days(user, session, clock):
    clock.advance(days=30)

    assert (await answer_session(user, session))["state"] == "complete"


async def test_offline_attempt_keeps_the_times_of_the_device(user):
    created_at, answered_at = "2027-03-01T09:00:00Z", "2027-03-01T09:01:00Z"
    session = await start_session(user, "solo", createdAt=created_at, questionIds=QUESTION_IDS[:1])
    answer = {"questionId": QUESTION_IDS[0], "choice": "A", "answeredAt": answered_at}

    await user.put(f"/sessions/{session['id']}/answers", json={"answers": [answer]})

    [summary] = await get_items(user, "/history")
    assert (summary["createdAt"], summary["completedAt"]) == (created_at, answered_at)


@pytest.mark.parametrize("created_at", ["9999-12-31T23:59:59-12:00", "0001-01-01T00:00:00+12:00"])
async def test_implausible_device_time_is_replaced(user, created_at):
    session = await start_session(user, "solo", createdAt=created_at)

    assert session["createdAt"] == "2027-03-10T12:00:00Z"


async def test_partner_cannot_see_a_solo_session(maya, deniz):
    session = await play_solo_session(maya)

    assert get_error(await deniz.get(f"/sessions/{session['id']}")) == (404, "session_not_found")
    for path in ("/inbox", "/history", RECENT_SESSIONS_PATH):
        assert await get_items(deniz, path) == []


async def test_reusing_the_session_id_of_another_user_reveals_nothing(maya, session):
    assert get_error(await post_solo_session(maya, id=session["id"])) == (404, "session_not_found")


async def test_delete_erases_the_answers(user, execute_sql):
    session = await play_solo_session(user)

    await user.delete(f"/sessions/{session['id']}")

    assert await execute_sql("SELECT 1 FROM answers") == []


async def test_recent_sessions_are_the_last_three_of_the_quiz(user, clock):
    sessions = []
    for slug in ("trust", "trust", "trust", "trust", "money"):
        sessions.insert(0, await start_session(user, "solo", slug))
        clock.advance(minutes=1)

    assert get_ids(await get_items(user, RECENT_SESSIONS_PATH)) == get_ids(sessions[1:4])
