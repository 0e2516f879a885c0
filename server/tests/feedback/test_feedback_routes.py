import asyncio
import json

import pytest

from tests.support.play import (
    answer_session,
    play_shared_session,
    play_solo_session,
    start_session,
)
from tests.support.responses import get_error, get_json


def get_path(session):
    return f"/sessions/{session['id']}/feedback"


def build_fallback(headline="Offline headline"):
    section = {"kind": "accepted", "title": "What you accept", "body": "Six of ten"}
    body = {"headline": headline, "axes": [], "sections": [section], "answers": []}
    return {"en": body, "tr": body}


async def post_feedback(user, session, language="en"):
    return await user.post(get_path(session), json={"language": language})


async def unlock_feedback(user, session, language="en"):
    return get_json(await post_feedback(user, session, language))


async def get_state(user, session):
    return get_json(await user.get(get_path(session)))


async def put_fallback(user, session, **fields):
    # json.dumps escapes an unpaired surrogate, which the client's own encoder refuses.
    return await user.put(
        f"{get_path(session)}/fallback",
        content=json.dumps(build_fallback(**fields)),
        headers={"Content-Type": "application/json"},
    )


def get_kinds(feedback):
    return [section["kind"] for section in feedback["sections"]]


@pytest.fixture
async def session(user):
    return await play_solo_session(user, "AAAABBBBBB")


async def test_feedback_is_locked_at_first(user, session):
    assert await get_state(user, session) == {"isUnlocked": False, "en": None, "tr": None}


async def test_unlock_returns_the_requested_language(user, session):
    feedback = await unlock_feedback(user, session, "tr")

    assert (feedback["language"], feedback["source"]) == ("tr", "model")
    assert feedback["answers"][4] == {
        "questionId": session["questionIds"][4],
        "questionText": "trust.q4 text (tr)",
        "choice": "B",
        "label": "trust label_b (tr)",
        "text": "trust.q4 feedback_b (tr)",
    }


async def test_one_unlock_covers_both_languages(user, session):
    english = await unlock_feedback(user, session)

    state = await get_state(user, session)

    assert state["en"] == english
    assert state["tr"]["sections"][1]["title"] == "Kabul ettiklerin"


async def test_stored_feedback_survives_a_content_edit(user, session, execute_sql):
    expected = await unlock_feedback(user, session)
    reverse_texts = "UPDATE questions SET feedback_a_en = reverse(feedback_a_en)"

    await execute_sql(reverse_texts)
    response = await post_feedback(user, session)
    await execute_sql(reverse_texts)

    assert get_json(response) == expected


async def test_concurrent_unlocks_return_the_same_feedback(user, session):
    first, second = await asyncio.gather(*(unlock_feedback(user, session) for _ in range(2)))
    assert first == second


@pytest.mark.parametrize("send_request", [post_feedback, put_fallback])
async def test_feedback_requires_every_answer(user, send_request):
    session = await answer_session(user, await start_session(user, "solo"), "AB")
    assert get_error(await send_request(user, session)) == (409, "answers_incomplete")


async def test_a_partner_cannot_reach_solo_feedback(maya, deniz):
    session = await play_solo_session(maya)
    await unlock_feedback(maya, session)

    responses = [
        await deniz.get(get_path(session)),
        await post_feedback(deniz, session),
        await put_fallback(deniz, session),
    ]

    assert {get_error(response) for response in responses} == {(404, "session_not_found")}


async def test_each_partner_unlocks_their_own_feedback(maya, deniz):
    session = await play_shared_session(maya, deniz)
    await unlock_feedback(maya, session)
    assert not (await get_state(deniz, session))["isUnlocked"]


@pytest.mark.parametrize("mode", ["couple", "guess"])
async def test_an_unfinished_partners_answers_have_no_effect(maya, deniz, execute_sql, mode):
    session = await answer_session(maya, await start_session(maya, mode))
    expected = await unlock_feedback(maya, session)
    await execute_sql("DELETE FROM feedback")

    await answer_session(deniz, session, "B" * 9)

    assert await unlock_feedback(maya, session) == expected


async def test_an_expired_session_has_only_the_users_own_sections(maya, deniz, clock):
    session = await answer_session(maya, await start_session(maya))
    await answer_session(deniz, session, "B" * 9)
    clock.advance(days=8)

    feedback = await unlock_feedback(maya, session)

    assert get_kinds(feedback) == ["traits", "accepted", "limits", "suggestion"]


async def test_feedback_gains_the_shared_sections_on_completion(maya, deniz):
    session = await answer_session(maya, await start_session(maya))
    assert "pending" in get_kinds(await unlock_feedback(maya, session))

    await answer_session(deniz, session, "AAAAAAABBB")

    state = await get_state(maya, session)
    expected = ["traits", "accepted", "limits", "matches", "mismatches", "suggestion"]
    assert get_kinds(state["en"]) == get_kinds(state["tr"]) == expected


@pytest.mark.parametrize(
    ("mode", "initiator_title", "partner_title"),
    [
        ("couple", "Behind your differences", "Behind your differences"),
        ("daily", "Behind your differences", "Behind your differences"),
        ("guess", "What surprised you", "Where you surprised your partner"),
        ("custom", "Where you differ", "Where you differ"),
    ],
)
async def test_feedback_suits_the_mode_and_role(maya, deniz, mode, initiator_title, partner_title):
    session = await play_shared_session(maya, deniz, match_count=2, mode=mode)

    for user, expected in ((maya, initiator_title), (deniz, partner_title)):
        feedback = await unlock_feedback(user, session)
        assert expected in [section["title"] for section in feedback["sections"]]


async def test_a_fallback_is_stored_with_its_source(user, session):
    await put_fallback(user, session)

    state = await get_state(user, session)

    assert state["isUnlocked"]
    assert (state["tr"]["source"], state["tr"]["headline"]) == ("fallback", "Offline headline")


async def test_a_repeated_fallback_changes_nothing(user, session, clock):
    expected = get_json(await put_fallback(user, session))
    clock.advance(hours=1)
    assert get_json(await put_fallback(user, session)) == expected


async def test_a_late_fallback_keeps_composed_feedback(user, session):
    expected = await unlock_feedback(user, session)
    assert get_json(await put_fallback(user, session))["en"] == expected


async def test_a_retry_replaces_the_fallback_in_both_languages(user, session):
    await put_fallback(user, session)

    feedback = await unlock_feedback(user, session)

    assert feedback["source"] == (await get_state(user, session))["tr"]["source"] == "model"


@pytest.mark.parametrize(
    "headline", ["x" * 20_000, "a\x00b", "\ud800"], ids=["too_long", "nul", "unpaired_surrogate"]
)
async def test_an_unstorable_fallback_is_refused(user, session, headline):
    response = await put_fallback(user, session, headline=headline)
    assert get_error(response) == (422, "validation_failed")


async def test_unlinking_deletes_shared_feedback(maya, deniz, execute_sql):
    await unlock_feedback(maya, await play_shared_session(maya, deniz))
    await deniz.delete("/couple")
    assert await execute_sql("SELECT body FROM feedback") == []
