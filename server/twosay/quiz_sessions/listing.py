"""History, Inbox and recent sessions. Each is one statement over one index range."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, bindparam, select, tuple_
from sqlalchemy.orm import defer

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.models.quiz import Quiz
from twosay.models.quiz_session import Participant, QuizSession, SessionMode
from twosay.pagination import Cursor, split_page
from twosay.quiz_sessions.schemas import (
    HistoryPage,
    InboxItem,
    InboxPage,
    RecentSession,
    SessionSummary,
)
from twosay.quiz_sessions.summaries import build_summary_fields
from twosay.quizzes.schemas import QuizSummary

RECENT_SESSION_COUNT = 3
INBOX_RETENTION = timedelta(days=14)

_SELECT_SUMMARIES = (
    select(QuizSession, Participant, Quiz)
    .join(Participant, Participant.quiz_session_id == QuizSession.id)
    .join(Quiz, Quiz.id == QuizSession.quiz_id)
    .where(Participant.user_id == bindparam("user_id"), Participant.hidden_at.is_(None))
    .options(defer(QuizSession.question_ids, raiseload=True))
)
_CURSOR = tuple_(bindparam("timestamp"), bindparam("id"))

_SELECT_HISTORY = (
    _SELECT_SUMMARIES.where(
        Participant.completed_at.is_not(None),
        tuple_(Participant.completed_at, Participant.quiz_session_id) < _CURSOR,
    )
    .order_by(Participant.completed_at.desc(), Participant.quiz_session_id.desc())
    .limit(bindparam("limit"))
)
_SELECT_HISTORY_BY_MODE = _SELECT_HISTORY.where(Participant.mode == bindparam("mode"))

_SELECT_INBOX = (
    _SELECT_SUMMARIES.where(
        QuizSession.couple_id == bindparam("couple_id"),
        QuizSession.closes_at > bindparam("cutoff_time"),
        tuple_(QuizSession.closes_at, QuizSession.id) < _CURSOR,
    )
    .order_by(QuizSession.closes_at.desc(), QuizSession.id.desc())
    .limit(bindparam("limit"))
)
_SELECT_YOUR_TURN = _SELECT_SUMMARIES.where(
    QuizSession.couple_id == bindparam("couple_id"),
    QuizSession.closes_at > bindparam("now"),
    Participant.finished_at.is_(None),
).order_by(QuizSession.closes_at.desc(), QuizSession.id.desc())

_SELECT_RECENT_SESSIONS = (
    select(QuizSession.id, QuizSession.created_at, QuizSession.question_ids)
    .join(Participant)
    .where(Participant.user_id == bindparam("user_id"), Participant.quiz_id == bindparam("quiz_id"))
    .order_by(Participant.created_at.desc())
    .limit(RECENT_SESSION_COUNT)
)


async def list_history(
    context: Context, caller: Caller, mode: SessionMode | None, cursor: Cursor, limit: int
) -> HistoryPage:
    statement = _SELECT_HISTORY_BY_MODE if mode else _SELECT_HISTORY
    rows = await _load_summary_fields(
        context, statement, user_id=caller.user.id, mode=mode, limit=limit + 1, **cursor._asdict()
    )
    items, next_cursor = split_page([SessionSummary(**row) for row in rows], limit, _get_cursor)
    return HistoryPage(items=items, next_cursor=next_cursor)


async def list_inbox(context: Context, caller: Caller, cursor: Cursor, limit: int) -> InboxPage:
    if caller.couple is None:
        return InboxPage(items=[], next_cursor=None)
    rows = await _load_summary_fields(
        context,
        _SELECT_INBOX,
        user_id=caller.user.id,
        couple_id=caller.couple.id,
        cutoff_time=context.now - INBOX_RETENTION,
        limit=limit + 1,
        **cursor._asdict(),
    )
    items, next_cursor = split_page([InboxItem(**row) for row in rows], limit, _get_cursor)
    return InboxPage(items=items, next_cursor=next_cursor)


async def list_your_turn_sessions(context: Context, caller: Caller) -> list[SessionSummary]:
    if caller.couple is None:
        return []
    rows = await _load_summary_fields(
        context,
        _SELECT_YOUR_TURN,
        user_id=caller.user.id,
        couple_id=caller.couple.id,
        now=context.now,
    )
    return [SessionSummary(**row) for row in rows]


async def list_recent_sessions(
    context: Context, user_id: UUID, quiz_id: UUID
) -> list[RecentSession]:
    rows = await context.db_session.execute(
        _SELECT_RECENT_SESSIONS, {"user_id": user_id, "quiz_id": quiz_id}
    )
    return [RecentSession.model_validate(row) for row in rows]


async def _load_summary_fields(
    context: Context, statement: Executable, **parameters: object
) -> list[dict[str, Any]]:
    rows = (await context.db_session.execute(statement, parameters)).all()
    quizzes = {quiz: QuizSummary.model_validate(quiz) for quiz in {row.Quiz for row in rows}}
    return [
        build_summary_fields(quiz_session, participant, quizzes[quiz], context.now)
        for quiz_session, participant, quiz in rows
    ]


def _get_cursor(summary: SessionSummary) -> Cursor:
    return Cursor(summary.expires_at, summary.id)
