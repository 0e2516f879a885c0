from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.couples.service import lock_couple
from twosay.errors import ApiError, ErrorCode, FieldErrorCause, InvalidFieldError
from twosay.events import Event
from twosay.models.quiz import Question
from twosay.models.quiz_session import OPEN_STATES, Participant, QuizSession, SessionMode
from twosay.notifications import Notification, send_notification
from twosay.quiz_sessions.client_time import sanitize_client_time
from twosay.quiz_sessions.listing import list_recent_sessions
from twosay.quiz_sessions.question_selection import QUESTIONS_PER_SESSION, select_questions
from twosay.quiz_sessions.schemas import SessionCreate
from twosay.quizzes.service import load_question_pools

SESSION_LIFETIME = timedelta(days=7)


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
    inserted_id = await context.db_session.scalar(
        insert(QuizSession)
        .on_conflict_do_nothing(index_elements=[QuizSession.id])
        .returning(QuizSession.id),
        {
            **shared_values,
            "id": quiz_session_id,
            "couple_id": couple.id if couple else None,
            "initiator_id": caller.user.id,
            "question_ids": question_ids,
            "question_count": len(question_ids),
            "daily_date": daily_date,
            "closes_at": expires_at or context.now + SESSION_LIFETIME,
        },
    )
    if inserted_id is None:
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
    known_ids = set(
        await context.db_session.scalars(
            select(Question.id).where(Question.quiz_id == request.quiz_id, ~Question.is_custom)
        )
    )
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
    statement = select(QuizSession).where(
        QuizSession.couple_id == caller.require_couple().id,
        QuizSession.quiz_id == request.quiz_id,
        QuizSession.mode == request.mode,
        QuizSession.state.in_(OPEN_STATES),
    )
    if request.mode is SessionMode.GUESS:
        statement = statement.where(QuizSession.initiator_id == caller.user.id)
    quiz_session = await context.db_session.scalar(statement)
    if quiz_session is None:
        return None
    # Storing an expiry that the job has not reached frees the unique index for a new session.
    quiz_session.state = quiz_session.get_state(context.now)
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
