from datetime import date, datetime
from uuid import UUID

from twosay.localization import LocalizedText
from twosay.schemas import Schema


class InsightQuiz(Schema):
    id: UUID
    slug: str
    title: LocalizedText


class MatchRate(Schema):
    match_percent: int
    quiz_count: int


class CategoryMatchRate(MatchRate):
    quiz: InsightQuiz


class MatchRatePoint(Schema):
    """The rate of the seven days that end with `date`, in the couple's time zone."""

    date: date
    match_percent: int


class UndiscussedMismatch(Schema):
    session_id: UUID
    question_id: UUID
    question_text: LocalizedText
    quiz_title: LocalizedText
    completed_at: datetime


class TraitAxis(Schema):
    """`position` is 0 at the low pole and 1 at the high pole."""

    trait_tag: str
    name: LocalizedText
    low_pole: LocalizedText
    high_pole: LocalizedText
    position: float
    answer_count: int


class Insights(Schema):
    """`matchPercent`, `quizCount`, `series` and `categories` cover the couple and daily sessions
    of the last 30 days. A user without a partner has only `traitAxes` and `suggestedQuiz`.
    """

    trait_axes: list[TraitAxis]
    suggested_quiz: InsightQuiz | None
    match_percent: int | None = None
    quiz_count: int = 0
    series: tuple[MatchRatePoint, ...] = ()
    categories: tuple[CategoryMatchRate, ...] = ()
    own_guesses: MatchRate | None = None
    partner_guesses: MatchRate | None = None
    undiscussed_count: int = 0
    undiscussed_mismatches: tuple[UndiscussedMismatch, ...] = ()
