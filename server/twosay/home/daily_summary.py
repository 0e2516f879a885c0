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
    streak_days = await get_streak_days(context, couple)
    result = await context.execute_statement(
        _SELECT_DAILY_SESSION,
        couple_id=couple.id,
        today=couple.get_local_date(context.now),
        user_id=user_id,
    )
    row = result.one_or_none()
    if row is None:
        return DailySummary(status=DailyStatus.YOUR_TURN, streak_days=streak_days)
    if row.state is not SessionState.COMPLETE:
        return DailySummary(
            session_id=row.id,
            status=DailyStatus.WAITING if row.finished_at else DailyStatus.YOUR_TURN,
            partner_has_finished=row.state is SessionState.WAITING_PARTNER and not row.finished_at,
            streak_days=streak_days,
        )
    summary = DailySummary(
        status=DailyStatus.COMPLETE, partner_has_finished=True, streak_days=streak_days
    )
    if row.hidden_at is None:
        summary.session_id = row.id
        summary.match_percent = calculate_match_percent(row.match_count, row.question_count)
    return summary
