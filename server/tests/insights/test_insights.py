import pytest

from tests.support.play import (
    answer_session,
    play_shared_session,
    play_solo_session,
    put_discussed,
    start_session,
)
from tests.support.responses import get_json
from tests.support.users import create_couple


async def get_insights(user):
    return get_json(await user.get("/insights"))


async def get_suggested_slug(user):
    return (await get_insights(user))["suggestedQuiz"]["slug"]


@pytest.mark.parametrize("is_linked", [False, True])
async def test_a_new_user_has_only_a_suggestion(user, maya, is_linked):
    insights = await get_insights(maya if is_linked else user)

    assert [name for name, value in insights.items() if value] == ["suggestedQuiz"]
    assert insights["matchPercent"] is None


async def test_match_percent_pools_the_questions_of_couple_and_daily_sessions(maya, deniz):
    for mode, match_count in (("couple", 5), ("daily", 3), ("guess", 0), ("custom", 0)):
        await play_shared_session(maya, deniz, match_count, mode)

    insights = await get_insights(maya)

    assert (insights["matchPercent"], insights["quizCount"]) == (62, 2)


async def test_match_percent_covers_30_days(maya, deniz, clock):
    await play_shared_session(maya, deniz, match_count=7)

    clock.advance(days=29, hours=23)
    assert (await get_insights(maya))["matchPercent"] == 70
    clock.advance(hours=1)
    assert (await get_insights(maya))["matchPercent"] is None


async def test_an_unfinished_session_reveals_nothing(maya, deniz):
    session = await start_session(maya)
    await answer_session(maya, session, "A" * 9)
    expected = await get_insights(maya)

    await answer_session(deniz, session, "B" * 10)

    assert await get_insights(maya) == expected


async def test_another_couples_sessions_are_not_counted(app, maya):
    expected = await get_insights(maya)
    other_couple = await create_couple(app)

    await play_shared_session(*other_couple)
    await play_shared_session(*other_couple, mode="guess")

    assert await get_insights(maya) == expected


async def test_a_deleted_session_is_left_out_for_that_user_only(maya, deniz):
    expected = await get_insights(maya)
    for mode in ("couple", "guess"):
        session = await play_shared_session(maya, deniz, mode=mode)
        await maya.delete(f"/sessions/{session['id']}")

    assert await get_insights(maya) == expected
    assert (await get_insights(deniz))["matchPercent"] == 70


async def test_series_has_the_seven_day_rate_for_each_day_played(maya, deniz, clock):
    for elapsed_days, match_count in ((0, 2), (6, 6), (1, 10)):
        clock.advance(days=elapsed_days)
        await play_shared_session(maya, deniz, match_count)

    assert (await get_insights(maya))["series"] == [
        {"date": "2027-03-10", "matchPercent": 20},
        {"date": "2027-03-16", "matchPercent": 40},
        {"date": "2027-03-17", "matchPercent": 80},
    ]


@pytest.mark.parametrize("time_zone", ["Europe/Istanbul", "Asia/Calcutta"])
async def test_series_uses_the_couples_time_zone(app, clock, time_zone):
    maya, deniz = await create_couple(app, time_zone=time_zone)
    clock.advance(hours=10)
    await play_shared_session(maya, deniz)

    assert (await get_insights(deniz))["series"][0]["date"] == "2027-03-11"


async def test_categories_are_ordered_by_rate(maya, deniz):
    for slug, match_count in (("money", 4), ("trust", 9), ("money", 5)):
        await play_shared_session(maya, deniz, match_count, slug=slug)

    categories = (await get_insights(maya))["categories"]

    rates = [(item["quiz"]["slug"], item["matchPercent"], item["quizCount"]) for item in categories]
    assert rates == [("trust", 90, 1), ("money", 45, 2)]


async def test_each_guess_rate_belongs_to_the_guesser(maya, deniz):
    await play_shared_session(maya, deniz, match_count=9, mode="guess")
    await play_shared_session(deniz, maya, match_count=4, mode="guess")

    insights = await get_insights(deniz)

    assert insights["ownGuesses"] == {"matchPercent": 40, "quizCount": 1}
    assert insights["partnerGuesses"] == {"matchPercent": 90, "quizCount": 1}


async def test_a_discussed_mismatch_is_not_listed(maya, deniz):
    session = await play_shared_session(maya, deniz, match_count=8)
    await put_discussed(deniz, session, question_index=9)

    insights = await get_insights(maya)

    (mismatch,) = insights["undiscussedMismatches"]
    assert insights["undiscussedCount"] == 1
    assert mismatch["sessionId"] == session["id"]
    assert mismatch["questionId"] == session["questionIds"][8]
    assert mismatch["questionText"]["tr"].endswith("text (tr)")


async def test_a_wrong_guess_is_not_an_undiscussed_mismatch(maya, deniz):
    await play_shared_session(maya, deniz, match_count=0, mode="guess")
    assert (await get_insights(maya))["undiscussedCount"] == 0


async def test_a_mismatch_that_became_a_match_is_not_listed(maya, deniz, clock):
    first = await play_shared_session(maya, deniz, match_count=0, slug="money")
    clock.advance(hours=1)
    second = await play_shared_session(maya, deniz, match_count=10, slug="money")

    mismatches = (await get_insights(maya))["undiscussedMismatches"]

    expected = set(first["questionIds"]) - set(second["questionIds"])
    assert {mismatch["questionId"] for mismatch in mismatches} == expected


async def test_only_the_newest_20_mismatches_are_listed(maya, deniz, clock):
    for slug in ("money", "trust", "acceptable"):
        clock.advance(hours=1)
        await play_shared_session(maya, deniz, match_count=0, slug=slug)

    insights = await get_insights(maya)

    titles = [mismatch["quizTitle"]["en"] for mismatch in insights["undiscussedMismatches"]]
    assert titles == ["acceptable title (en)"] * 10 + ["trust title (en)"] * 10
    assert insights["undiscussedCount"] == 30


async def test_trait_axes_need_no_partner(user):
    # The synthetic bank's questions cycle through privacy, candor, reliability and independence.
    await play_solo_session(user, "BAAABAABBB")

    axes = (await get_insights(user))["traitAxes"]

    assert [(axis["traitTag"], axis["position"], axis["answerCount"]) for axis in axes] == [
        ("privacy", 0.875, 3),
        ("reliability", 0.167, 2),
        ("candor", 0.375, 3),
        ("independence", 0.5, 2),
    ]


async def test_trait_axes_exclude_guesses(maya, deniz):
    await play_shared_session(maya, deniz, mode="guess")

    assert (await get_insights(maya))["traitAxes"] == []
    assert (await get_insights(deniz))["traitAxes"] != []


async def test_a_partners_solo_session_changes_nothing(maya, deniz):
    expected = await get_insights(maya)
    await play_solo_session(deniz, slug="acceptable")
    assert await get_insights(maya) == expected


async def test_the_least_played_quiz_is_suggested(user):
    await play_solo_session(user, slug="acceptable")
    assert await get_suggested_slug(user) == "trust"


async def test_a_quiz_played_only_alone_is_still_suggested_to_a_couple(maya):
    await play_solo_session(maya, slug="acceptable")
    assert await get_suggested_slug(maya) == "acceptable"


async def test_statement_count_is_independent_of_session_count(maya, deniz, sql_statements):
    statement_counts = set()
    for slug in ("acceptable", "trust", "money"):
        await play_shared_session(maya, deniz, slug=slug)
        sql_statements.clear()
        await get_insights(maya)
        statement_counts.add(len(sql_statements))

    assert len(statement_counts) == 1
