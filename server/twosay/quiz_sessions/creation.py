from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, text
from sqlalchemy.dialects.postgresql import insert

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.couples.service import lock_couple
from twosay.errors import ApiError, ErrorCode, FieldErrorCause, InvalidFieldError
from twosay.events import Event
from twosay.models.quiz import Question
from twosay.models.quiz_session import (
    IS_OPEN_SQL,
    OPEN_STATES,
    Participant,
    QuizSession,
    SessionMode,
)
from twosay.notifications import Notification, send_notification
from twosay.quiz_sessions.client_time import sanitize_client_time
from twosay.quiz_sessions.listing import list_recent_sessions
from twosay.quiz_sessions.question_selection import QUESTIONS_PER_SESSION, select_questions
from twosay.quiz_sessions.schemas import SessionCreate
from twosay.quiz_sessions.session_state import get_state
from twosay.quizzes.service import load_question_pools

SESSION_LIFETIME = timedelta(days=7)

_INSERT_SESSION = (
    insert(QuizSession)
    .on_conflict_do_nothing(index_elements=[QuizSession.id])
    .returning(QuizSession.id)
)
_SELECT_BANK_QUESTION_IDS = select(Question.id).where(
    Question.quiz_id == bindparam("quiz_id"), ~Question.is_custom
)
_SELECT_OPEN_SESSION = select(QuizSession).where(
    QuizSession.couple_id == bindparam("couple_id"),
    QuizSession.quiz_id == bindparam("quiz_id"),
    text(IS_OPEN_SQL),
)
# With literal conditions, a prepared statement's cached plan can use the partial unique indexes.
_SELECT_OPEN_SESSION_BY_MODE = {
    SessionMode.COUPLE: _SELECT_OPEN_SESSION.where(text("mode = 'couple'")),
    SessionMode.GUESS: _SELECT_OPEN_SESSION.where(
        text("mode = 'guess'"), QuizSession.initiator_id == bindparam("user_id")
    ),
}


class QuizNotFoundError(ApiError):
    def __init__(self, quiz_id: UUID) -> None:
        super().__init__(ErrorCode.QUIZ_NOT_FOUND, f"quiz_id={quiz_id} is not in the bank")


async def start_session(context: Context, caller: Caller, request: SessionCreate) -> UUID:
    """Returns `request.id`, or the id of the couple's equivalent session if one is open."""
    if request.mode is SessionMode.SOLO:
        await _start_solo_session(context, caller, request)
        return request.id

    couple = await lock_couple(context, caller)
    if open_session := await _find_open_session(context, caller, request):
        return open_session.id
    question_ids = await _draw_shared_questions(context, couple.user_ids, request.quiz_id)
    await insert_session(context, caller, request.id, request.quiz_id, request.mode, question_ids)
    return request.id


async def insert_session(
    context: Context,
    caller: Caller,
    quiz_session_id: UUID,
    quiz_id: UUID,
    mode: SessionMode,
    question_ids: list[UUID],
    *,
    created_at: datetime | None = None,
    expires_at: datetime | None = None,
    daily_date: date | None = None,
) -> None:
    """Adds the session and its participants, unless a repeated request finds its id taken."""
    couple = None if mode is SessionMode.SOLO else caller.require_couple()
    shared_values = {"quiz_id": quiz_id, "mode": mode, "created_at": created_at or context.now}
    result = await context.execute_statement(
        _INSERT_SESSION,
        **shared_values,
        id=quiz_session_id,
        couple_id=couple.id if couple else None,
        initiator_id=caller.user.id,
        question_ids=question_ids,
        question_count=len(question_ids),
        daily_date=daily_date,
        closes_at=expires_at or context.now + SESSION_LIFETIME,
    )
    if result.first() is None:
        return
    context.db_session.add_all(
        Participant(quiz_session_id=quiz_session_id, user_id=user_id, **shared_values)
        for user_id in (couple.user_ids if couple else [caller.user.id])
    )
    if couple:
        partner_id = caller.require_partner().id
        context.emit_event(Event.INBOX_NEW, [partner_id], {"sessionId": quiz_session_id})
        await send_notification(
            context, Notification.QUIZ_RECEIVED, caller.user, partner_id, quiz_session_id
        )


async def _start_solo_session(context: Context, caller: Caller, request: SessionCreate) -> None:
    """Accepts retired quizzes and questions, because the app may have drawn them offline."""
    if not request.question_ids:
        raise InvalidFieldError(
            "questionIds", FieldErrorCause.REQUIRED, "mode=solo requires questionIds"
        )
    result = await context.execute_statement(_SELECT_BANK_QUESTION_IDS, quiz_id=request.quiz_id)
    known_ids = set(result.scalars().all())
    if not known_ids:
        raise QuizNotFoundError(request.quiz_id)
    if unknown_ids := set(request.question_ids) - known_ids:
        raise ApiError(
            ErrorCode.UNKNOWN_QUESTION,
            f"question_id={unknown_ids.pop()} is not in quiz_id={request.quiz_id}",
        )
    await insert_session(
        context,
        caller,
        request.id,
        request.quiz_id,
        SessionMode.SOLO,
        request.question_ids,
        created_at=sanitize_client_time(request.created_at, context.now),
    )


async def _find_open_session(
    context: Context, caller: Caller, request: SessionCreate
) -> QuizSession | None:
    quiz_session = await context.db_session.scalar(
        _SELECT_OPEN_SESSION_BY_MODE[request.mode],
        {
            "couple_id": caller.require_couple().id,
            "quiz_id": request.quiz_id,
            "user_id": caller.user.id,
        },
    )
    if quiz_session is None:
        return None
    # Storing an expiry that the job has not reached frees the unique index for a new session.
    quiz_session.state = get_state(quiz_session, context.now)
    return quiz_session if quiz_session.state in OPEN_STATES else None


async def _draw_shared_questions(
    context: Context, user_ids: tuple[UUID, UUID], quiz_id: UUID
) -> list[UUID]:
    pools = await load_question_pools(context, quiz_id)
    if quiz_id not in pools:
        raise QuizNotFoundError(quiz_id)
    recent_sessions = []
    for user_id in user_ids:
        recent_sessions += await list_recent_sessions(context, user_id, quiz_id)
    recent_sessions.sort(key=lambda session: session.created_at, reverse=True)
    recent_question_ids = [session.question_ids for session in recent_sessions]
    return select_questions(
        pools[quiz_id], recent_question_ids, QUESTIONS_PER_SESSION, context.random
    )
