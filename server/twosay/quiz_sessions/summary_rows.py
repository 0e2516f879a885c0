"""The columns that a summary needs. Lists load these tuples, because entities cost far more."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from twosay.models.quiz_session import Participant, QuizSession, SessionMode, SessionState


class SessionRow(NamedTuple):
    id: UUID
    mode: SessionMode
    state: SessionState
    initiator_id: UUID
    question_count: int
    match_count: int | None
    created_at: datetime
    closes_at: datetime
    completed_at: datetime | None


class ParticipantRow(NamedTuple):
    user_id: UUID
    choice_a_count: int
    choice_b_count: int
    finished_at: datetime | None
    reminder_sent_at: datetime | None
    result_seen_at: datetime | None


SESSION_COLUMNS = [getattr(QuizSession, name) for name in SessionRow._fields]
PARTICIPANT_COLUMNS = [getattr(Participant, name) for name in ParticipantRow._fields]
