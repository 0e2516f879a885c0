from itertools import pairwise
from random import Random

from tests.support.shared_cases import parametrize_shared_cases
from twosay.quiz_sessions.question_selection import select_daily_questions, select_questions

POOLS = {
    slug: [f"{slug}{index}" for index in range(size)]
    for slug, size in {"a": 9, "b": 9, "c": 6, "d": 3}.items()
}


def draw_daily_sessions(day_count):
    random = Random(0)
    draws = []
    for _ in range(day_count):
        draws.insert(0, select_daily_questions(POOLS, draws, random))
    return draws


@parametrize_shared_cases("question_selection")
def test_select_questions(case):
    for seed in range(20):
        selected_ids = select_questions(
            case["poolIds"], case["recentQuestionIds"], case["count"], Random(seed)
        )

        assert len(selected_ids) == len(set(selected_ids)) == case["expectedCount"]
        assert set(case["requiredIds"]) <= set(selected_ids) <= set(case["allowedIds"])


def test_select_questions_can_draw_any_question():
    first_ids = {select_questions(POOLS["a"], [], 1, Random(seed))[0] for seed in range(100)}

    assert first_ids == set(POOLS["a"])


def test_daily_draws_repeat_no_question_until_the_bank_is_used_up():
    drawn_ids = [question_id for _, ids in draw_daily_sessions(9) for question_id in ids]

    assert len(set(drawn_ids)) == 27


def test_daily_draws_change_the_quiz_every_day():
    assert all(first[0] != second[0] for first, second in pairwise(draw_daily_sessions(50)))


def test_daily_draws_keep_three_questions_of_one_quiz_after_the_bank_is_used_up():
    for slug, question_ids in draw_daily_sessions(50):
        assert len(set(question_ids) & set(POOLS[slug])) == 3


def test_daily_draw_skips_a_quiz_with_fewer_than_three_questions():
    pools = POOLS | {"new": ["new0", "new1"]}

    slug, _ = select_daily_questions(pools, draw_daily_sessions(4), Random(0))

    assert slug != "new"
