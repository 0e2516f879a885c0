"""Rates weigh every question equally, so a daily session counts less than a full quiz."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from twosay.insights.schemas import CategoryMatchRate, InsightQuiz, MatchRatePoint
from twosay.quiz_sessions.scoring import calculate_match_percent

# A day often has only three questions, and its own rate would jump between 0 and 100.
SMOOTHING_WINDOW = timedelta(days=7)


class SessionScore(NamedTuple):
    day: date
    quiz_id: UUID
    match_count: int
    question_count: int


def calculate_overall_percent(scores: Sequence[SessionScore]) -> int:
    return calculate_match_percent(
        sum(score.match_count for score in scores), sum(score.question_count for score in scores)
    )


def build_series(scores: Sequence[SessionScore]) -> tuple[MatchRatePoint, ...]:
    def build_point(day: date) -> MatchRatePoint:
        window_start = day - SMOOTHING_WINDOW
        window = [score for score in scores if window_start < score.day <= day]
        return MatchRatePoint(date=day, match_percent=calculate_overall_percent(window))

    return tuple(build_point(day) for day in sorted({score.day for score in scores}))


def build_category_rates(
    scores: Sequence[SessionScore], quizzes_by_id: Mapping[UUID, InsightQuiz]
) -> tuple[CategoryMatchRate, ...]:
    scores_by_quiz_id = defaultdict[UUID, list[SessionScore]](list)
    for score in scores:
        scores_by_quiz_id[score.quiz_id].append(score)
    rates = (
        CategoryMatchRate(
            quiz=quizzes_by_id[quiz_id],
            match_percent=calculate_overall_percent(quiz_scores),
            quiz_count=len(quiz_scores),
        )
        for quiz_id, quiz_scores in scores_by_quiz_id.items()
    )
    return tuple(sorted(rates, key=lambda rate: (-rate.match_percent, rate.quiz.slug)))
