"""Scores of shared sessions. SQL sums them, so the rows returned do not grow with the history."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, bindparam, func, select

from twosay.context import Context
from twosay.insights.match_rates import Score, build_match_rate
from twosay.insights.schemas import InsightQuiz, MatchRate
from twosay.models.couple import Couple
from twosay.models.quiz import Quiz
from twosay.models.quiz_session import QuizSession, SessionMode
from twosay.quiz_sessions.visibility import is_visible

MATCH_RATE_PERIOD = timedelta(days=30)

_SELECT_SCORE = select(
    func.count(), func.sum(QuizSession.match_count), func.sum(QuizSession.question_count)
).where(
    QuizSession.couple_id == bindparam("couple_id"),
    QuizSession.completed_at.is_not(None),
    is_visible(QuizSession.id),
)
_SELECT_RECENT_SCORE = _SELECT_SCORE.where(
    (QuizSession.mode == SessionMode.COUPLE) | (QuizSession.mode == SessionMode.DAILY),
    # Equal to `completed_at` in a complete session, and indexed.
    QuizSession.closes_at > bindparam("start_time"),
)
# Days are passed as boundaries, because PostgreSQL may not know a time zone that Python accepted.
_day_number = func.width_bucket(
    QuizSession.closes_at, bindparam("midnights", type_=ARRAY(DateTime(timezone=True)))
).label("day_number")
_SELECT_DAY_SCORES = _SELECT_RECENT_SCORE.add_columns(_day_number).group_by("day_number")
_SELECT_QUIZ_SCORES = (
    _SELECT_RECENT_SCORE.add_columns(Quiz).join_from(QuizSession, Quiz).group_by(Quiz.id)
)
_SELECT_GUESS_SCORES = (
    _SELECT_SCORE.add_columns(QuizSession.initiator_id)
    .where(QuizSession.mode == SessionMode.GUESS)
    .group_by(QuizSession.initiator_id)
)


async def load_day_scores(context: Context, couple: Couple, user_id: UUID) -> dict[date, Score]:
    start_time = context.now - MATCH_RATE_PERIOD
    first_day, today = couple.get_local_date(start_time), couple.get_local_date(context.now)
    days = [first_day + timedelta(days=offset) for offset in range((today - first_day).days + 1)]
    rows = await context.execute_statement(
        _SELECT_DAY_SCORES,
        couple_id=couple.id,
        user_id=user_id,
        start_time=start_time,
        midnights=[couple.get_day_start(day) for day in days],
    )
    return {days[day_number - 1]: Score(*totals) for *totals, day_number in rows}


async def load_quiz_scores(
    context: Context, couple: Couple, user_id: UUID
) -> list[tuple[InsightQuiz, Score]]:
    rows = await context.db_session.execute(
        _SELECT_QUIZ_SCORES,
        {"couple_id": couple.id, "user_id": user_id, "start_time": context.now - MATCH_RATE_PERIOD},
    )
    return [(InsightQuiz.model_validate(quiz), Score(*totals)) for *totals, quiz in rows]


async def load_guess_rates(
    context: Context, couple: Couple, user_id: UUID
) -> dict[UUID, MatchRate]:
    """Returns the all-time rates by guesser id."""
    rows = await context.execute_statement(
        _SELECT_GUESS_SCORES, couple_id=couple.id, user_id=user_id
    )
    return {guesser_id: build_match_rate([Score(*totals)]) for *totals, guesser_id in rows}
