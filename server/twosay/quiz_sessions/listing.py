"""History, Inbox and recent sessions. Each is one statement over one index range."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, bindparam, select, tuple_

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.models.quiz import Quiz
from twosay.models.quiz_session import Participant, QuizSession, SessionMode
from twosay.pagination import Cursor, split_page
from twosay.quiz_sessions.schemas import (
    HistoryPage,
    InboxPage,
    RecentSession,
    SessionSummary,
)
from twosay.quiz_sessions.summaries import build_summary_fields
from twosay.quiz_sessions.summary_rows import (
    PARTICIPANT_COLUMNS,
    SESSION_COLUMNS,
    ParticipantRow,
    SessionRow,
)
from twosay.quiz_sessions.visibility import is_visible
from twosay.quizzes.summaries import QUIZ_SUMMARY_COLUMNS, build_quiz_summary

RECENT_SESSION_COUNT = 3
INBOX_RETENTION = timedelta(days=14)

_SELECT_SUMMARIES = (
    select(*SESSION_COLUMNS, *PARTICIPANT_COLUMNS, *QUIZ_SUMMARY_COLUMNS)
    .select_from(QuizSession)
    .join(Participant, Participant.quiz_session_id == QuizSession.id)
    .join(Quiz, Quiz.id == QuizSession.quiz_id)
    .where(Participant.user_id == bindparam("user_id"), Participant.hidden_at.is_(None))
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

_INBOX_ORDER = (QuizSession.closes_at.desc(), QuizSession.id.desc())
# The page is selected first, because the planner would otherwise join every retained session.
_inbox_page_ids = (
    select(QuizSession.id)
    .where(
        QuizSession.couple_id == bindparam("couple_id"),
        QuizSession.closes_at > bindparam("cutoff_time"),
        tuple_(QuizSession.closes_at, QuizSession.id) < _CURSOR,
        is_visible(QuizSession.id),
    )
    .order_by(*_INBOX_ORDER)
    .limit(bindparam("limit"))
)
_SELECT_INBOX = _SELECT_SUMMARIES.where(QuizSession.id.in_(_inbox_page_ids)).order_by(*_INBOX_ORDER)
_SELECT_YOUR_TURN = _SELECT_SUMMARIES.where(
    QuizSession.couple_id == bindparam("couple_id"),
    QuizSession.closes_at > bindparam("now"),
    Participant.finished_at.is_(None),
).order_by(*_INBOX_ORDER)

_SELECT_RECENT_SESSIONS = (
    select(QuizSession.id, QuizSession.created_at, QuizSession.question_ids)
    .join(Participant)
    .where(Participant.user_id == bindparam("user_id"), Participant.quiz_id == bindparam("quiz_id"))
    .order_by(Participant.created_at.desc())
    .limit(RECENT_SESSION_COUNT)
)


async def list_history(
    context: Context, user_id: UUID, mode: SessionMode | None, cursor: Cursor, limit: int
) -> HistoryPage:
    statement = _SELECT_HISTORY_BY_MODE if mode else _SELECT_HISTORY
    rows = await _load_summary_fields(
        context, statement, user_id=user_id, mode=mode, limit=limit + 1, **cursor._asdict()
    )
    items, next_cursor = split_page(rows, limit, _get_cursor)
    return HistoryPage(items=items, next_cursor=next_cursor)


async def list_inbox(
    context: Context, user_id: UUID, couple_id: UUID | None, cursor: Cursor, limit: int
) -> InboxPage:
    if couple_id is None:
        return InboxPage(items=[], next_cursor=None)
    rows = await _load_summary_fields(
        context,
        _SELECT_INBOX,
        user_id=user_id,
        couple_id=couple_id,
        cutoff_time=context.now - INBOX_RETENTION,
        limit=limit + 1,
        **cursor._asdict(),
    )
    items, next_cursor = split_page(rows, limit, _get_cursor)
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
    rows = await context.execute_statement(
        _SELECT_RECENT_SESSIONS, user_id=user_id, quiz_id=quiz_id
    )
    return [RecentSession.model_validate(row) for row in rows]


async def _load_summary_fields(
    context: Context, statement: Executable, **parameters: object
) -> list[dict[str, Any]]:
    result = await context.execute_statement(statement, **parameters)
    participant_index = len(SESSION_COLUMNS)
    quiz_index = participant_index + len(PARTICIPANT_COLUMNS)
    return [
        build_summary_fields(
            SessionRow._make(row[:participant_index]),
            ParticipantRow._make(row[participant_index:quiz_index]),
            build_quiz_summary(row[quiz_index:]),
            context.now,
        )
        for row in result.all()
    ]


def _get_cursor(summary_fields: dict[str, Any]) -> Cursor:
    return Cursor(summary_fields["expires_at"], summary_fields["id"])
