"""Rates weigh every question equally, so a daily session counts less than a full quiz."""

from collections.abc import Collection, Iterable, Mapping
from datetime import date, timedelta
from typing import NamedTuple

from twosay.insights.schemas import CategoryMatchRate, InsightQuiz, MatchRate, MatchRatePoint
from twosay.quiz_sessions.scoring import calculate_match_percent

# A day often has only three questions, and its own rate would jump between 0 and 100.
SMOOTHING_WINDOW_DAYS = 7


class Score(NamedTuple):
    """Totals over a group of sessions."""

    session_count: int
    match_count: int
    question_count: int


def build_match_rate(scores: Collection[Score]) -> MatchRate:
    match_percent = calculate_match_percent(
        sum(score.match_count for score in scores), sum(score.question_count for score in scores)
    )
    return MatchRate(
        match_percent=match_percent, quiz_count=sum(score.session_count for score in scores)
    )


def build_series(scores_by_day: Mapping[date, Score]) -> tuple[MatchRatePoint, ...]:
    def build_point(last_day: date) -> MatchRatePoint:
        days = [last_day - timedelta(days=offset) for offset in range(SMOOTHING_WINDOW_DAYS)]
        rate = build_match_rate([scores_by_day[day] for day in days if day in scores_by_day])
        return MatchRatePoint(date=last_day, match_percent=rate.match_percent)

    return tuple(build_point(day) for day in sorted(scores_by_day))


def build_category_rates(
    quiz_scores: Iterable[tuple[InsightQuiz, Score]],
) -> tuple[CategoryMatchRate, ...]:
    rates = (
        CategoryMatchRate(quiz=quiz, **dict(build_match_rate([score])))
        for quiz, score in quiz_scores
    )
    return tuple(sorted(rates, key=lambda rate: (-rate.match_percent, rate.quiz.slug)))
