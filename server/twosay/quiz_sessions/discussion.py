"""Notes and "talked it over" marks on the mismatches of a complete session."""

from uuid import UUID

from sqlalchemy import text

from twosay.auth.caller import Caller
from twosay.badges.evaluation import schedule_badge_evaluation
from twosay.context import Context
from twosay.errors import ApiError, ErrorCode
from twosay.events import Event
from twosay.models.discussion import Mismatch, Note
from twosay.models.quiz_session import QuizSession
from twosay.notifications import Notification, send_notification
from twosay.quiz_sessions.access import get_participation, lock_participation, require_complete
from twosay.quiz_sessions.results import build_session_note
from twosay.quiz_sessions.schemas import NoteCreate, SessionNote
from twosay.rate_limits import consume_partner_text_limit

# Inserts only under a mismatch that the author can see, so a valid note needs no prior read.
_INSERT_NOTE = text("""
    INSERT INTO notes (id, quiz_session_id, question_id, author_id, body, created_at)
    SELECT :id, quiz_session_id, question_id, user_id, :body, :now
    FROM mismatches JOIN participants USING (quiz_session_id)
    WHERE quiz_session_id = :quiz_session_id AND question_id = :question_id
        AND user_id = :author_id AND hidden_at IS NULL
    ON CONFLICT (id) DO NOTHING
    RETURNING (
        SELECT user_id FROM participants
        WHERE quiz_session_id = :quiz_session_id AND user_id <> :author_id AND hidden_at IS NULL
    ) AS recipient_id
""")


async def create_note(
    context: Context, caller: Caller, quiz_session_id: UUID, request: NoteCreate
) -> SessionNote:
    result = await context.execute_statement(
        _INSERT_NOTE,
        **dict(request),
        quiz_session_id=quiz_session_id,
        author_id=caller.user.id,
        now=context.now,
    )
    row = result.one_or_none()
    if row is None:
        # Either one of these checks raises the cause, or the request is a repetition.
        participation = await get_participation(context, caller, quiz_session_id)
        await _get_mismatch(context, participation.quiz_session, request.question_id)
        return await _get_repeated_note(context, caller, request.id)

    await consume_partner_text_limit(context, caller.user.id)
    if row.recipient_id:
        payload = {"sessionId": quiz_session_id, "noteId": request.id}
        context.emit_event(Event.SESSION_UPDATED, [row.recipient_id], payload)
        await send_notification(
            context, Notification.NOTE_RECEIVED, caller.user, row.recipient_id, quiz_session_id
        )
    return SessionNote(id=request.id, is_mine=True, body=request.body, created_at=context.now)


async def set_discussed(
    context: Context, caller: Caller, quiz_session_id: UUID, question_id: UUID, is_discussed: bool
) -> None:
    participation = await lock_participation(context, caller, quiz_session_id)
    mismatch = await _get_mismatch(context, participation.quiz_session, question_id)
    mismatch.discussed_at = (mismatch.discussed_at or context.now) if is_discussed else None
    couple = caller.require_couple()
    context.emit_event(Event.SESSION_UPDATED, couple.user_ids, {"sessionId": quiz_session_id})
    schedule_badge_evaluation(context, couple.id)


async def _get_mismatch(context: Context, quiz_session: QuizSession, question_id: UUID) -> Mismatch:
    require_complete(quiz_session)
    mismatch = await context.db_session.get(Mismatch, (quiz_session.id, question_id))
    if mismatch is None:
        raise ApiError(
            ErrorCode.UNKNOWN_QUESTION,
            f"question_id={question_id} is not a mismatch of quiz_session_id={quiz_session.id}",
        )
    return mismatch


async def _get_repeated_note(context: Context, caller: Caller, note_id: UUID) -> SessionNote:
    note = await context.db_session.get(Note, note_id)
    if note is None or note.author_id != caller.user.id:
        raise ApiError(ErrorCode.CONFLICT, f"note_id={note_id} is already in use")
    return build_session_note(note, caller.user.id)
