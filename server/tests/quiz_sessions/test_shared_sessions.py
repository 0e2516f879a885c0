from uuid import uuid4

import pytest

from tests.support.play import (
    answer_session,
    build_session_request,
    complete_session,
    get_session,
    play_shared_session,
    play_solo_session,
    post_note,
    put_answers,
    put_discussed,
    start_session,
)
from tests.support.responses import get_error, get_ids, get_items
from tests.support.users import create_couple

NOT_FOUND = (404, "session_not_found")


@pytest.fixture
async def session(maya):
    return await start_session(maya)


async def test_both_partners_get_the_same_ten_questions(deniz, session):
    assert len(set(session["questionIds"])) == 10
    assert (await get_session(deniz, session))["questions"] == session["questions"]


async def test_start_requires_a_couple(user):
    response = await user.post("/sessions", json=build_session_request())

    assert get_error(response) == (409, "not_linked")


async def test_start_rejects_an_unknown_quiz(maya):
    response = await maya.post("/sessions", json=build_session_request(quizId=str(uuid4())))

    assert get_error(response) == (404, "quiz_not_found")


async def test_seven_matches_give_both_partners_70_percent(maya, deniz):
    session = await play_shared_session(maya, deniz, match_count=7)

    for partner in (maya, deniz):
        result = (await get_session(partner, session))["result"]
        assert (result["matchCount"], result["matchPercent"]) == (7, 70)
        assert [item["isMatch"] for item in result["comparisons"]] == [True] * 7 + [False] * 3


async def test_comparison_is_from_the_side_of_the_caller(maya, deniz):
    session = await play_shared_session(maya, deniz)

    comparison = (await get_session(deniz, session))["result"]["comparisons"][-1]

    assert (comparison["myChoice"], comparison["partnerChoice"]) == ("B", "A")


async def test_finishing_first_reveals_only_that_the_partner_finished(maya, deniz, session):
    previous_view = await get_session(deniz, session)

    await answer_session(maya, session, "ABBBABBBAB")

    expected_view = previous_view | {"state": "waitingPartner", "partnerHasFinished": True}
    assert await get_session(deniz, session) == expected_view


async def test_partial_answers_of_the_second_partner_reveal_nothing(maya, deniz, session):
    await answer_session(maya, session)

    view = await answer_session(deniz, session, "A" * 9)

    assert (view["state"], view["result"], view["matchPercent"]) == ("waitingPartner", None, None)


async def test_starting_again_returns_the_open_couple_session(deniz, session):
    assert (await start_session(deniz))["id"] == session["id"]


async def test_each_guesser_has_one_open_guess_session(maya, deniz):
    first, second, third = [await start_session(user, "guess") for user in (maya, maya, deniz)]

    assert first["id"] == second["id"] != third["id"]


async def test_perfect_guess_scores_100_percent(maya, deniz):
    session = await play_shared_session(maya, deniz, match_count=10, mode="guess")

    assert session["result"]["matchPercent"] == 100


async def test_only_the_initiator_guesses(maya, deniz, execute_sql):
    session = await play_shared_session(maya, deniz, mode="guess")

    assert (session["isGuesser"], (await get_session(deniz, session))["isGuesser"]) == (True, False)
    assert await execute_sql("SELECT DISTINCT user_id FROM answers WHERE is_guess") == [(maya.id,)]


async def test_four_sessions_in_a_row_repeat_no_question(maya, deniz):
    sessions = [await play_shared_session(maya, deniz) for _ in range(4)]

    assert len({question_id for item in sessions for question_id in item["questionIds"]}) == 40


async def test_draw_excludes_the_recent_questions_of_the_partner(maya, deniz):
    solo_session = await play_solo_session(deniz)

    session = await start_session(maya)

    assert set(session["questionIds"]).isdisjoint(solo_session["questionIds"])


async def test_expiry_reveals_nothing(maya, deniz, session, clock):
    await answer_session(maya, session)
    clock.advance(days=7)

    view = await get_session(deniz, session)

    assert (view["state"], view["result"], view["myAnswers"]) == ("expired", None, [])


async def test_expired_session_refuses_answers(deniz, session, clock):
    clock.advance(days=7)

    assert get_error(await put_answers(deniz, session, "A")) == (410, "session_expired")


async def test_expired_session_does_not_block_a_new_one(maya, session, clock):
    clock.advance(days=7)

    assert (await start_session(maya))["id"] != session["id"]


async def test_complete_session_does_not_expire(maya, deniz, session, clock):
    await complete_session(maya, deniz, session, 7)
    clock.advance(days=8)

    assert (await get_session(maya, session))["state"] == "complete"


async def test_deleting_an_unfinished_session_removes_it_for_both(maya, deniz, session):
    await deniz.delete(f"/sessions/{session['id']}")

    assert get_error(await maya.get(f"/sessions/{session['id']}")) == NOT_FOUND


async def test_deleting_a_complete_session_hides_it_from_the_caller_only(maya, deniz):
    session = await play_shared_session(maya, deniz)

    await maya.delete(f"/sessions/{session['id']}")

    assert get_error(await maya.get(f"/sessions/{session['id']}")) == NOT_FOUND
    assert await get_items(maya, "/history") == await get_items(maya, "/inbox") == []
    assert get_ids(await get_items(deniz, "/history")) == [session["id"]]


async def test_session_of_another_couple_is_not_found(app, maya, deniz):
    session = await play_shared_session(maya, deniz)
    stranger, _ = await create_couple(app)
    path = f"/sessions/{session['id']}"

    responses = [
        await stranger.get(path),
        await stranger.delete(path),
        await stranger.post(f"{path}/seen"),
        await stranger.post(f"{path}/reminders"),
        await stranger.post("/sessions", json=build_session_request(id=session["id"])),
        await put_answers(stranger, session, "A"),
        await post_note(stranger, session),
        await put_discussed(stranger, session),
    ]

    assert {get_error(response) for response in responses} == {NOT_FOUND}
