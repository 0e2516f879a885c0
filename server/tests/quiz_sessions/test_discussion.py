import pytest

from tests.support.play import (
    answer_session,
    get_session,
    play_shared_session,
    post_note,
    put_discussed,
    start_session,
)
from tests.support.responses import get_error, get_field_errors, get_json


@pytest.fixture
async def session(maya, deniz):
    return await play_shared_session(maya, deniz)


async def get_last_comparison(user, session):
    return (await get_session(user, session))["result"]["comparisons"][-1]


async def test_notes_appear_as_typed_and_in_order(maya, deniz, session, clock):
    await post_note(maya, session, "<b>x</b>")
    clock.advance(seconds=1)
    await post_note(deniz, session, "{{count}}\n%s")

    notes = (await get_last_comparison(deniz, session))["notes"]

    assert [(note["body"], note["isMine"]) for note in notes] == [
        ("<b>x</b>", False),
        ("{{count}}\n%s", True),
    ]


async def test_note_of_280_emoji_is_accepted(maya, session):
    assert (await post_note(maya, session, "😀" * 280)).is_success


async def test_note_of_281_characters_is_refused(maya, session):
    assert get_field_errors(await post_note(maya, session, "x" * 281)) == {"body": "too_long"}


async def test_note_id_of_the_partner_is_refused(maya, deniz, session):
    note = get_json(await post_note(maya, session))

    assert get_error(await post_note(deniz, session, id=note["id"])) == (409, "conflict")


async def test_note_on_a_match_is_refused(maya, session):
    assert get_error(await post_note(maya, session, question_index=0)) == (422, "unknown_question")


async def test_note_on_an_unfinished_session_is_refused(maya):
    session = await answer_session(maya, await start_session(maya))

    assert get_error(await post_note(maya, session)) == (409, "session_not_complete")


async def test_note_on_a_session_that_the_author_deleted_is_refused(maya, session):
    await maya.delete(f"/sessions/{session['id']}")

    assert get_error(await post_note(maya, session)) == (404, "session_not_found")


async def test_note_over_the_rate_limit_is_not_stored(maya, session, settings):
    settings.partner_texts_per_user_per_hour = 1
    await post_note(maya, session)

    assert get_error(await post_note(maya, session)) == (429, "rate_limited")
    assert len((await get_last_comparison(maya, session))["notes"]) == 1


async def test_repeated_note_is_exempt_from_the_rate_limit(maya, session, settings):
    settings.partner_texts_per_user_per_hour = 1
    note = get_json(await post_note(maya, session))

    assert get_json(await post_note(maya, session, id=note["id"])) == note


async def test_discussed_mark_is_shared(maya, deniz, session):
    await put_discussed(maya, session)

    assert (await get_last_comparison(deniz, session))["discussedAt"] == "2027-03-10T12:00:00Z"


async def test_either_partner_can_remove_the_discussed_mark(maya, deniz, session):
    await put_discussed(maya, session)

    await put_discussed(deniz, session, is_discussed=False)

    assert (await get_last_comparison(maya, session))["discussedAt"] is None
