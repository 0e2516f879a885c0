from datetime import datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.couples.service import lock_couple
from twosay.errors import ApiError, ErrorCode
from twosay.models.quiz_session import QuizSession, SessionMode
from twosay.quiz_sessions.creation import insert_session
from twosay.quiz_sessions.question_selection import select_daily_questions
from twosay.quizzes.service import load_question_pools


async def get_or_create_daily_session(context: Context, caller: Caller) -> UUID:
    couple = await lock_couple(context, caller)
    today = couple.get_local_date(context.now)
    existing_id = await context.db_session.scalar(
        select(QuizSession.id).where(
            QuizSession.couple_id == couple.id, QuizSession.daily_date == today
        )
    )
    if existing_id:
        return existing_id

    quiz_session_id = uuid4()
    quiz_id, question_ids = await _draw_daily_questions(context, couple.id)
    end_of_tomorrow = datetime.combine(
        today + timedelta(days=2), time.min, ZoneInfo(couple.time_zone)
    )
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
    rows = await context.db_session.execute(
        select(QuizSession.quiz_id, QuizSession.question_ids)
        .where(QuizSession.couple_id == couple_id, QuizSession.daily_date.is_not(None))
        .order_by(QuizSession.daily_date.desc())
    )
    previous_draws = [(row.quiz_id, row.question_ids) for row in rows]
    return select_daily_questions(pools, previous_draws, context.random)
