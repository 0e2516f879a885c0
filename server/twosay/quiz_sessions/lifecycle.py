from uuid import UUID

from sqlalchemy import delete, select, update

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.events import Event
from twosay.models.quiz import Quiz
from twosay.models.quiz_session import OPEN_STATES, QuizSession, SessionMode, SessionState
from twosay.quiz_sessions.access import lock_participation, require_complete


async def mark_result_seen(context: Context, caller: Caller, quiz_session_id: UUID) -> None:
    participation = await lock_participation(context, caller, quiz_session_id)
    require_complete(participation.quiz_session)
    participant = participation.participant
    participant.result_seen_at = participant.result_seen_at or context.now


async def delete_session(context: Context, caller: Caller, quiz_session_id: UUID) -> None:
    participation = await lock_participation(context, caller, quiz_session_id)
    quiz_session, partner = participation.quiz_session, participation.partner_participant
    if partner and quiz_session.state is SessionState.COMPLETE:
        participation.participant.hidden_at = context.now
        return
    if quiz_session.mode is SessionMode.CUSTOM:
        # A custom quiz has exactly one session, which cascades from it.
        await context.db_session.execute(delete(Quiz).where(Quiz.id == quiz_session.quiz_id))
    else:
        await context.db_session.delete(quiz_session)
    if partner:
        context.emit_event(Event.SESSION_UPDATED, [partner.user_id], {"sessionId": quiz_session_id})


async def expire_sessions(context: Context) -> None:
    overdue_ids = (
        select(QuizSession.id)
        .where(QuizSession.state.in_(OPEN_STATES), QuizSession.closes_at <= context.now)
        .with_for_update(key_share=True, skip_locked=True)
    )
    await context.db_session.execute(
        update(QuizSession)
        .where(QuizSession.id.in_(overdue_ids))
        .values(state=SessionState.EXPIRED)
        .execution_options(synchronize_session=False)
    )
