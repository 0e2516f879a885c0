import math
from datetime import datetime, timedelta
from uuid import UUID

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.errors import ApiError, ErrorCode, ErrorDetails
from twosay.events import Event
from twosay.models.quiz_session import (
    OPEN_STATES,
    Participant,
    QuizSession,
    SessionMode,
    SessionState,
)
from twosay.notifications import Notification, send_notification
from twosay.quiz_sessions.access import lock_participation
from twosay.quiz_sessions.session_state import get_state
from twosay.quiz_sessions.summary_rows import ParticipantRow, SessionRow

REMINDER_INTERVAL = timedelta(days=1)


def calculate_reminder_delay(
    quiz_session: QuizSession | SessionRow, participant: Participant | ParticipantRow, now: datetime
) -> int | None:
    """Returns the seconds until `participant` may remind, or None if nothing awaits the partner."""
    state = get_state(quiz_session, now)
    if quiz_session.mode is SessionMode.SOLO or state not in OPEN_STATES:
        return None
    if state is SessionState.WAITING_PARTNER:
        is_requester = participant.finished_at is not None
    else:
        is_requester = quiz_session.initiator_id == participant.user_id
    if not is_requester:
        return None
    if participant.reminder_sent_at is None:
        return 0
    delay = participant.reminder_sent_at + REMINDER_INTERVAL - now
    return max(0, math.ceil(delay.total_seconds()))


async def send_reminder(context: Context, caller: Caller, quiz_session_id: UUID) -> None:
    participation = await lock_participation(context, caller, quiz_session_id)
    participant = participation.participant
    delay_seconds = calculate_reminder_delay(participation.quiz_session, participant, context.now)
    if delay_seconds is None:
        raise ApiError(
            ErrorCode.REMINDER_NOT_ALLOWED,
            f"quiz_session_id={quiz_session_id} is not waiting for the partner",
        )
    if delay_seconds > 0:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"quiz_session_id={quiz_session_id} had a reminder at {participant.reminder_sent_at}",
            ErrorDetails(retry_after_seconds=delay_seconds),
        )
    participant.reminder_sent_at = context.now
    partner_id = caller.require_partner().id
    payload = {"sessionId": quiz_session_id, "remindedUserId": partner_id}
    context.emit_event(Event.SESSION_UPDATED, [partner_id], payload)
    await send_notification(
        context, Notification.REMINDER, caller.user, partner_id, quiz_session_id
    )
