from datetime import datetime
from uuid import UUID

from twosay.models.quiz_session import OPEN_STATES, QuizSession, SessionMode, SessionState
from twosay.quiz_sessions.summary_rows import SessionRow


def get_state(quiz_session: QuizSession | SessionRow, now: datetime) -> SessionState:
    if quiz_session.state in OPEN_STATES and quiz_session.closes_at <= now:
        return SessionState.EXPIRED
    return quiz_session.state


def is_guesser(quiz_session: QuizSession | SessionRow, user_id: UUID) -> bool:
    return quiz_session.mode is SessionMode.GUESS and quiz_session.initiator_id == user_id
