from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, select

from twosay.models.quiz_session import Participant

_HIDDEN_SESSION_IDS = select(Participant.quiz_session_id).where(
    Participant.user_id == bindparam("user_id"), Participant.hidden_at.is_not(None)
)


def is_visible(session_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Excludes the sessions that the statement's `user_id` deleted from History."""
    return session_id.not_in(_HIDDEN_SESSION_IDS)
