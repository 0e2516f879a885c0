"""Measures a couple's shared activity. Solo sessions have no `couple_id`, so none is counted."""

from sqlalchemy import and_, bindparam, func, select

from twosay.badges.rules import Metric, Metrics
from twosay.context import Context
from twosay.couple_profile.dates import count_days_together, is_anniversary
from twosay.models.couple import Couple, StreakDay
from twosay.models.discussion import Mismatch
from twosay.models.quiz import Quiz, QuizKind
from twosay.models.quiz_session import QuizSession, SessionMode, SessionState
from twosay.quiz_sessions.question_selection import QUESTIONS_PER_SESSION

LOW_MATCH_PERCENT = 30

_couple_id = bindparam("couple_id", type_=Couple.id.type)
_is_couple = QuizSession.mode == SessionMode.COUPLE
_is_guess = QuizSession.mode == SessionMode.GUESS
_is_custom = QuizSession.mode == SessionMode.CUSTOM
_is_daily = QuizSession.mode == SessionMode.DAILY
# A shorter quiz would make a high score too easy.
_is_scored = QuizSession.question_count == QUESTIONS_PER_SESSION
_match_percent = QuizSession.match_count * (100 // QUESTIONS_PER_SESSION)
_is_perfect_guess = and_(_is_guess, _is_scored, _match_percent == 100)
_is_low_match = and_(_is_couple, _is_scored, _match_percent <= LOW_MATCH_PERCENT)
_initiator_count = func.count(QuizSession.initiator_id.distinct())
_quiz_count = func.count(QuizSession.quiz_id.distinct())

_AGGREGATES = {
    Metric.COUPLE_SESSIONS: func.count().filter(_is_couple),
    Metric.BEST_MATCH_PERCENT: func.max(_match_percent).filter(_is_couple, _is_scored),
    Metric.LOW_MATCH_SESSIONS: func.count().filter(_is_low_match),
    Metric.GUESS_SESSIONS: func.count().filter(_is_guess),
    Metric.PERFECT_GUESSES: func.count().filter(_is_perfect_guess),
    Metric.PERFECT_GUESSERS: _initiator_count.filter(_is_perfect_guess),
    Metric.CUSTOM_SESSIONS: func.count().filter(_is_custom),
    Metric.CUSTOM_AUTHORS: _initiator_count.filter(_is_custom),
    Metric.FAMILIES_PLAYED: _quiz_count.filter(Quiz.kind == QuizKind.SWIPE, ~_is_daily),
    Metric.CATEGORIES_PLAYED: _quiz_count.filter(Quiz.kind == QuizKind.CATEGORY, ~_is_daily),
    Metric.MATCHING_ANSWERS: func.sum(QuizSession.match_count).filter(_is_couple | _is_daily),
    Metric.STREAK_DAYS: (
        select(func.max(StreakDay.streak_length))
        .where(StreakDay.couple_id == _couple_id)
        .scalar_subquery()
    ),
    Metric.DISCUSSED_MISMATCHES: (
        select(func.count(Mismatch.discussed_at))
        .where(Mismatch.couple_id == _couple_id)
        .scalar_subquery()
    ),
}
_SELECT_AGGREGATES = (
    select(*(func.coalesce(aggregate, 0) for aggregate in _AGGREGATES.values()))
    .select_from(QuizSession)
    .join(Quiz, Quiz.id == QuizSession.quiz_id)
    .where(QuizSession.couple_id == _couple_id, QuizSession.state == SessionState.COMPLETE)
)


async def calculate_metrics(context: Context, couple: Couple) -> Metrics:
    result = await context.execute_statement(_SELECT_AGGREGATES, couple_id=couple.id)
    start_date, today = couple.start_date, couple.get_local_date(context.now)
    return {
        **dict(zip(_AGGREGATES, result.one(), strict=True)),
        Metric.DAYS_TOGETHER: count_days_together(start_date, today) if start_date else 0,
        Metric.LINKED: 1,
        Metric.PHOTO_ADDED: int(couple.photo_id is not None),
        Metric.START_DATE_SET: int(start_date is not None),
        Metric.ANNIVERSARY: int(start_date is not None and is_anniversary(start_date, today)),
    }
