import pytest

from tests.support.play import (
    answer_session,
    play_shared_session,
    play_solo_session,
    send_custom_quiz,
    start_session,
)
from tests.support.responses import get_json


async def get_reply_text(coach, text, **fields):
    return (await coach.send_message(text, **fields))["reply"]["body"]


async def list_bodies(user):
    return [item["body"] for item in get_json(await user.get("/coach/messages"))["items"]]


def build_answer_reference(session):
    return {"sessionId": session["id"], "questionId": session["questionIds"][-1]}


async def test_summary_states_the_match_rate(coach, maya, deniz):
    await play_shared_session(maya, deniz, match_count=7)
    assert "7 of 10 recent questions (70%)" in await get_reply_text(coach, "my results?")


async def test_summary_names_the_pole_that_the_answers_point_to(coach, maya):
    await play_solo_session(maya, "B" * 10)
    text = await get_reply_text(coach, "what do my results say?")
    assert "high_pole" in text
    assert "low_pole" not in text


async def test_only_the_last_ten_results_count(coach, maya, deniz, clock):
    await play_shared_session(maya, deniz)
    for _ in range(10):
        clock.advance(minutes=1)
        await play_solo_session(maya)
    assert "Deniz" not in await get_reply_text(coach, "what do my results say?")


async def test_guess_is_not_taken_for_the_guessers_own_view(coach, maya, deniz):
    await play_shared_session(maya, deniz, match_count=6, mode="guess")
    text = await get_reply_text(coach, "what do my results say?")
    assert "You guessed 6 of Deniz’s 10 answers" in text
    assert "_pole" not in text


async def test_partners_guess_is_not_taken_for_a_difference(coach, maya, deniz):
    await play_shared_session(deniz, maya, match_count=2, mode="guess")
    assert "haven’t finished a couple quiz" in await get_reply_text(coach, "where do we differ?")


async def test_partners_solo_session_is_unknown(coach, deniz):
    await play_solo_session(deniz)
    assert "haven’t finished a quiz" in await get_reply_text(coach, "what do my results say?")


async def test_unfinished_session_is_unknown(coach, maya, deniz):
    session = await start_session(deniz)
    await answer_session(deniz, session)
    await answer_session(maya, session, "B" * 9)
    assert "haven’t finished a quiz" in await get_reply_text(coach, "what do my results say?")


@pytest.mark.parametrize("mode", ["couple", "custom", "daily"])
async def test_asking_about_an_answer_states_both_choices(coach, maya, deniz, mode):
    session = await play_shared_session(maya, deniz, match_count=1, mode=mode)
    payload = await coach.send_message("About this one", **build_answer_reference(session))
    card, answers, *_ = payload["reply"]["blocks"]
    assert card["sessionId"] == session["id"]
    assert "and Deniz chose" in answers["text"]


async def test_quoted_question_is_not_taken_for_a_disclosure(coach, maya, deniz):
    scene = "A stranger slaps me"
    session = await send_custom_quiz(
        maya, questions=[{"text": text, "choice": "A"} for text in ("First", "Second", scene)]
    )
    await answer_session(deniz, session, "BBB")
    payload = await coach.send_message(f"We differed: “{scene}”", **build_answer_reference(session))
    assert payload["reply"]["blocks"][0]["type"] == "result"


async def test_asking_about_the_partners_solo_answer_is_refused(coach, deniz):
    session = await play_solo_session(deniz)
    error = await coach.try_send("About this one", **build_answer_reference(session))
    assert error["code"] == "session_not_found"


async def test_unlinking_removes_every_trace_of_shared_results(coach, maya, deniz, execute_sql):
    await play_shared_session(maya, deniz)
    for text in ("hi", "what do my results say?", "where do we differ?", "yes", "I'll try it"):
        await coach.send_message(text)
    await deniz.delete("/couple")
    await coach.send_message("how do I say it?")
    bodies = await list_bodies(maya)
    [(state,)] = await execute_sql("SELECT dialogue_state::text FROM coach_conversations")
    stored_text = " ".join([*bodies, state])
    assert "hi" in bodies
    assert "Deniz" not in stored_text
    assert "trust.q" not in stored_text


async def test_unlinking_keeps_replies_about_solo_results(coach, maya):
    await play_solo_session(maya)
    text = await get_reply_text(coach, "what do my results say?")
    await maya.delete("/couple")
    assert text in await list_bodies(maya)


@pytest.mark.parametrize("is_solo", [True, False])
async def test_deleting_an_attempt_removes_the_reply_that_cites_it(coach, maya, deniz, is_solo):
    session = await (play_solo_session(maya) if is_solo else play_shared_session(maya, deniz))
    await coach.send_message("what do my results say?")
    await maya.delete(f"/sessions/{session['id']}")
    assert await list_bodies(maya) == ["what do my results say?"]
