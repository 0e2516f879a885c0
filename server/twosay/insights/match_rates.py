"""Rates weigh every question equally, so a daily session counts less than a full quiz."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from twosay.insights.schemas import CategoryMatchRate, InsightQuiz, MatchRatePoint
from twosay.quiz_sessions.scoring import calculate_match_percent

# A day often has only three questions, and its own rate would jump between 0 and 100.
SMOOTHING_WINDOW_DAYS = 7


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
    match_counts, question_counts = Counter[date](), Counter[date]()
    for score in scores:
        match_counts[score.day] += score.match_count
        question_counts[score.day] += score.question_count

    def build_point(last_day: date) -> MatchRatePoint:
        days = [last_day - timedelta(days=offset) for offset in range(SMOOTHING_WINDOW_DAYS)]
        match_percent = calculate_match_percent(
            sum(match_counts[day] for day in days), sum(question_counts[day] for day in days)
        )
        return MatchRatePoint(date=last_day, match_percent=match_percent)

    return tuple(build_point(day) for day in sorted(question_counts))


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
