from uuid import UUID

from fastapi import APIRouter

from twosay.dependencies import CallerDep, ContextDep, ReaderDep
from twosay.models.quiz_session import SessionMode
from twosay.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from twosay.quiz_sessions import answers, creation, daily, discussion, lifecycle, listing, reminders
from twosay.quiz_sessions.access import get_participation, lock_participation
from twosay.quiz_sessions.details import load_session_details
from twosay.quiz_sessions.schemas import (
    AnswersUpdate,
    DiscussedUpdate,
    HistoryPage,
    InboxPage,
    NoteCreate,
    RecentSessionList,
    SessionCreate,
    SessionDetails,
    SessionNote,
)

router = APIRouter(tags=["sessions"])


@router.get("/inbox")
async def list_inbox(
    reader: ReaderDep, cursor: str | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> InboxPage:
    """The couple's open sessions, then those that completed or expired in the last 14 days."""
    return await listing.list_inbox(
        reader.context, reader.user_id, reader.couple_id, Cursor.decode(cursor), limit
    )


@router.get("/history")
async def list_history(
    reader: ReaderDep,
    mode: SessionMode | None = None,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> HistoryPage:
    """The caller's complete sessions, most recently completed first."""
    return await listing.list_history(
        reader.context, reader.user_id, mode, Cursor.decode(cursor), limit
    )


@router.get("/quizzes/{quiz_id}/recent-sessions")
async def list_recent_sessions(reader: ReaderDep, quiz_id: UUID) -> RecentSessionList:
    """The caller's last three sessions of a quiz, newest first, for the app's solo draw."""
    items = await listing.list_recent_sessions(reader.context, reader.user_id, quiz_id)
    return RecentSessionList(items=items)


@router.post("/sessions")
async def start_session(
    context: ContextDep, caller: CallerDep, body: SessionCreate
) -> SessionDetails:
    """Returns the couple's open session of this quiz and mode if there is one, under its own id."""
    session_id = await creation.start_session(context, caller, body)
    return await get_session(context, caller, session_id)


@router.post("/daily-session")
async def start_daily_session(context: ContextDep, caller: CallerDep) -> SessionDetails:
    """Creates or returns the session for today in the couple's time zone."""
    session_id = await daily.get_or_create_daily_session(context, caller)
    return await get_session(context, caller, session_id)


@router.get("/sessions/{session_id}")
async def get_session(context: ContextDep, caller: CallerDep, session_id: UUID) -> SessionDetails:
    return await load_session_details(context, await get_participation(context, caller, session_id))


@router.put("/sessions/{session_id}/answers")
async def submit_answers(
    context: ContextDep, caller: CallerDep, session_id: UUID, body: AnswersUpdate
) -> SessionDetails:
    """Replaces the caller's answers. A full set is final: it can be repeated, but not changed."""
    participation = await lock_participation(context, caller, session_id)
    await answers.submit_answers(context, caller, participation, body.answers)
    return await load_session_details(context, participation)


@router.delete("/sessions/{session_id}", status_code=204)
async def delete_session(context: ContextDep, caller: CallerDep, session_id: UUID) -> None:
    """Hides a complete shared session from the caller only. Erases any other, for both."""
    await lifecycle.delete_session(context, caller, session_id)


@router.post("/sessions/{session_id}/seen", status_code=204)
async def mark_result_seen(context: ContextDep, caller: CallerDep, session_id: UUID) -> None:
    await lifecycle.mark_result_seen(context, caller, session_id)


@router.post("/sessions/{session_id}/reminders", status_code=204)
async def send_reminder(context: ContextDep, caller: CallerDep, session_id: UUID) -> None:
    await reminders.send_reminder(context, caller, session_id)


@router.post("/sessions/{session_id}/notes")
async def create_note(
    context: ContextDep, caller: CallerDep, session_id: UUID, body: NoteCreate
) -> SessionNote:
    """Adds a note under a differing answer. Repeating an `id` returns the stored note."""
    return await discussion.create_note(context, caller, session_id, body)


@router.put("/sessions/{session_id}/questions/{question_id}/discussed", status_code=204)
async def set_discussed(
    context: ContextDep,
    caller: CallerDep,
    session_id: UUID,
    question_id: UUID,
    body: DiscussedUpdate,
) -> None:
    await discussion.set_discussed(context, caller, session_id, question_id, body.is_discussed)
