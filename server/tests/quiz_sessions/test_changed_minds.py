import pytest

from tests.support.play import play_shared_session, post_note


@pytest.fixture
def play_session(maya, deniz, clock):
    """Plays the quiz with a pool of 12, so that most questions return in the next session."""

    async def play_session(match_count, mode="couple"):
        clock.advance(minutes=1)
        return await play_shared_session(maya, deniz, match_count, mode, slug="money")

    return play_session


def get_new_match_ids(session):
    return {item["questionId"] for item in session["result"]["comparisons"] if item["isNewMatch"]}


async def test_former_mismatch_that_now_matches_is_a_new_match(play_session):
    first, second = await play_session(5), await play_session(10)

    assert get_new_match_ids(second) == set(first["questionIds"][5:]) & set(second["questionIds"])


async def test_new_match_is_reported_once(play_session):
    _, second, third = await play_session(0), await play_session(10), await play_session(10)

    assert get_new_match_ids(third).isdisjoint(second["questionIds"])


async def test_repeated_mismatch_is_not_a_new_match(play_session):
    await play_session(0)

    assert get_new_match_ids(await play_session(0)) == set()


@pytest.mark.parametrize(("first_mode", "second_mode"), [("guess", "couple"), ("couple", "guess")])
async def test_guess_is_not_an_opinion(play_session, first_mode, second_mode):
    await play_session(0, first_mode)

    assert get_new_match_ids(await play_session(10, second_mode)) == set()


async def test_notes_of_a_former_mismatch_stay_in_their_session(play_session, maya):
    first = await play_session(0)
    for question_index in range(10):
        await post_note(maya, first, question_index=question_index)

    second = await play_session(10)

    assert [item["notes"] for item in second["result"]["comparisons"]] == [[]] * 10
