import math
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.couples.service import lock_couple
from twosay.errors import ApiError, ErrorCode
from twosay.models.quiz_session import QuizSession, SessionMode
from twosay.quiz_sessions.creation import insert_session
from twosay.quiz_sessions.question_selection import (
    QUESTIONS_PER_DAILY_SESSION,
    select_daily_questions,
)
from twosay.quizzes.service import load_question_pools

_SELECT_DAILY_SESSION_ID = select(QuizSession.id).where(
    QuizSession.couple_id == bindparam("couple_id"), QuizSession.daily_date == bindparam("today")
)
_SELECT_PREVIOUS_DRAWS = (
    select(QuizSession.quiz_id, QuizSession.question_ids)
    .where(QuizSession.couple_id == bindparam("couple_id"), QuizSession.daily_date.is_not(None))
    .order_by(QuizSession.daily_date.desc())
    .limit(bindparam("limit"))
)


async def get_or_create_daily_session(context: Context, caller: Caller) -> UUID:
    couple = await lock_couple(context, caller)
    today = couple.get_local_date(context.now)
    result = await context.execute_statement(
        _SELECT_DAILY_SESSION_ID, couple_id=couple.id, today=today
    )
    existing_id: UUID | None = result.scalar()
    if existing_id:
        return existing_id

    quiz_session_id = uuid4()
    quiz_id, question_ids = await _draw_daily_questions(context, couple.id)
    end_of_tomorrow = couple.get_day_start(today + timedelta(days=2))
    await insert_session(
        context,
        caller,
        quiz_session_id,
        quiz_id,
        SessionMode.DAILY,
        question_ids,
        expires_at=end_of_tomorrow,
        daily_date=today,
    )
    return quiz_session_id


async def _draw_daily_questions(context: Context, couple_id: UUID) -> tuple[UUID, list[UUID]]:
    pools = await load_question_pools(context)
    if not pools:
        raise ApiError(ErrorCode.QUIZ_NOT_FOUND, "The bank has no active question")
    # One pass through the bank shows which questions are due, however long the history is.
    days_per_pass = sum(
        math.ceil(len(pool) / QUESTIONS_PER_DAILY_SESSION) for pool in pools.values()
    )
    previous_draws = await context.execute_statement(
        _SELECT_PREVIOUS_DRAWS, couple_id=couple_id, limit=days_per_pass
    )
    return select_daily_questions(pools, previous_draws.all(), context.random)
