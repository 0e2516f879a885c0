from collections import Counter
from collections.abc import Mapping, Sequence
from random import Random
from typing import TypeVar

QUESTIONS_PER_SESSION = 10
QUESTIONS_PER_DAILY_SESSION = 3

IdT = TypeVar("IdT")


def select_questions(
    pool_ids: Sequence[IdT],
    recent_question_ids: Sequence[Sequence[IdT]],
    count: int,
    random: Random,
) -> list[IdT]:
    """Draws up to `count` ids: unseen questions first, then the least recently seen.

    `recent_question_ids` holds one list per session, newest first.
    """
    recency_by_id = {
        question_id: recency
        for recency, question_ids in enumerate(reversed(recent_question_ids), start=1)
        for question_id in question_ids
    }
    candidate_ids = random.sample(pool_ids, len(pool_ids))
    candidate_ids.sort(key=lambda question_id: recency_by_id.get(question_id, 0))
    selected_ids = candidate_ids[:count]
    random.shuffle(selected_ids)
    return selected_ids


def select_daily_questions(
    pools_by_quiz_id: Mapping[IdT, Sequence[IdT]],
    previous_draws: Sequence[tuple[IdT, Sequence[IdT]]],
    random: Random,
) -> tuple[IdT, list[IdT]]:
    """Returns a quiz id and its question ids. `previous_draws` has that shape, newest first.

    Quizzes take turns, and one whose questions are used up waits until the others' are too.
    """
    recent_question_ids = [question_ids for _, question_ids in previous_draws]
    draw_counts = Counter(question_id for ids in recent_question_ids for question_id in ids)
    recency_by_quiz_id = {
        quiz_id: recency for recency, (quiz_id, _) in enumerate(reversed(previous_draws), start=1)
    }

    def get_sort_key(quiz_id: IdT) -> tuple[bool, bool, int, int]:
        recency = recency_by_quiz_id.get(quiz_id, 0)
        is_previous_quiz = recency == len(previous_draws)
        counts = sorted(draw_counts[question_id] for question_id in pools_by_quiz_id[quiz_id])
        is_too_small = len(counts) < QUESTIONS_PER_DAILY_SESSION
        return is_too_small, is_previous_quiz, sum(counts[:QUESTIONS_PER_DAILY_SESSION]), recency

    quiz_id = min(random.sample(list(pools_by_quiz_id), len(pools_by_quiz_id)), key=get_sort_key)
    return quiz_id, select_questions(
        pools_by_quiz_id[quiz_id], recent_question_ids, QUESTIONS_PER_DAILY_SESSION, random
    )
