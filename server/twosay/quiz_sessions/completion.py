from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, update

from twosay.auth.caller import Caller
from twosay.badges.evaluation import schedule_badge_evaluation
from twosay.context import Context
from twosay.couples.streaks import record_streak_day
from twosay.events import Event
from twosay.models.discussion import Mismatch
from twosay.models.quiz_session import Participant, QuizSession, SessionMode, SessionState
from twosay.notifications import Notification, send_notification
from twosay.quiz_sessions.access import Participation

_RESOLVE_EARLIER_MISMATCHES = (
    update(Mismatch)
    .where(
        Mismatch.couple_id == bindparam("resolving_couple_id"),
        Mismatch.question_id == any_(bindparam("question_ids")),
        Mismatch.resolving_session_id.is_(None),
        ~Mismatch.is_guess,
    )
    .values(resolving_session_id=bindparam("resolving_session_id"))
)


def complete_solo_session(participation: Participation, finished_at: datetime) -> None:
    """Dates the session by its last answer, so that History shows when it was played offline."""
    _mark_complete(participation.quiz_session, [participation.participant], finished_at)
    participation.participant.result_seen_at = finished_at


async def complete_shared_session(
    context: Context,
    caller: Caller,
    quiz_session: QuizSession,
    participants: tuple[Participant, Participant],
    matches: set[UUID],
) -> None:
    """Runs once per session, under the couple's lock, when `caller` is the second to finish."""
    couple, partner = caller.require_couple(), caller.require_partner()
    quiz_session.match_count = len(matches)
    _mark_complete(quiz_session, participants, context.now)
    context.db_session.add_all(
        Mismatch(
            quiz_session_id=quiz_session.id,
            question_id=question_id,
            couple_id=couple.id,
            is_guess=quiz_session.mode is SessionMode.GUESS,
            created_at=context.now,
        )
        for question_id in quiz_session.question_ids
        if question_id not in matches
    )
    if quiz_session.mode in (SessionMode.COUPLE, SessionMode.DAILY):
        await context.execute_statement(
            _RESOLVE_EARLIER_MISMATCHES,
            resolving_session_id=quiz_session.id,
            resolving_couple_id=couple.id,
            question_ids=list(matches),
        )
        day = quiz_session.daily_date or couple.get_local_date(context.now)
        await record_streak_day(context, couple, day)

    payload = {"sessionId": quiz_session.id, "finisherId": caller.user.id}
    context.emit_event(Event.SESSION_COMPLETE, couple.user_ids, payload)
    await send_notification(
        context, Notification.RESULT_READY, caller.user, partner.id, quiz_session.id
    )
    schedule_badge_evaluation(context, couple.id)


def _mark_complete(
    quiz_session: QuizSession, participants: Iterable[Participant], completed_at: datetime
) -> None:
    quiz_session.state = SessionState.COMPLETE
    quiz_session.completed_at = quiz_session.closes_at = completed_at
    for participant in participants:
        participant.completed_at = completed_at
