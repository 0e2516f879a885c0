from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from twosay.context import Context
from twosay.couples.streaks import get_streak_days
from twosay.home.schemas import DailyStatus, DailySummary
from twosay.models.couple import Couple
from twosay.models.quiz_session import Participant, QuizSession, SessionState
from twosay.quiz_sessions.scoring import calculate_match_percent

_SELECT_DAILY_SESSION = (
    select(
        QuizSession.id,
        QuizSession.state,
        QuizSession.match_count,
        QuizSession.question_count,
        Participant.finished_at,
        Participant.hidden_at,
    )
    .join(Participant)
    .where(
        QuizSession.couple_id == bindparam("couple_id"),
        QuizSession.daily_date == bindparam("today"),
        Participant.user_id == bindparam("user_id"),
    )
)


async def load_daily_summary(context: Context, couple: Couple, user_id: UUID) -> DailySummary:
    today = couple.get_local_date(context.now)
    summary = DailySummary(
        status=DailyStatus.YOUR_TURN,
        streak_days=await get_streak_days(context, couple),
        day_ends_at=couple.get_day_start(today + timedelta(days=1)),
    )
    result = await context.execute_statement(
        _SELECT_DAILY_SESSION, couple_id=couple.id, today=today, user_id=user_id
    )
    row = result.one_or_none()
    if row is None:
        return summary
    if row.state is SessionState.COMPLETE:
        summary.status = DailyStatus.COMPLETE
        summary.partner_has_finished = True
        if row.hidden_at:
            return summary
        summary.match_percent = calculate_match_percent(row.match_count, row.question_count)
    elif row.finished_at:
        summary.status = DailyStatus.WAITING
    else:
        summary.partner_has_finished = row.state is SessionState.WAITING_PARTNER
    summary.session_id = row.id
    return summary
