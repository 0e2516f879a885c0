from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from twosay.models.base import Base
from twosay.models.quiz import Choice


class SessionMode(StrEnum):
    SOLO = "solo"
    COUPLE = "couple"
    GUESS = "guess"
    CUSTOM = "custom"
    DAILY = "daily"


class SessionState(StrEnum):
    PENDING = "pending"
    IN_PROGRESS = "inProgress"
    WAITING_PARTNER = "waitingPartner"
    COMPLETE = "complete"
    EXPIRED = "expired"


OPEN_STATES = (SessionState.PENDING, SessionState.IN_PROGRESS, SessionState.WAITING_PARTNER)
IS_OPEN_SQL = "state IN ('pending', 'inProgress', 'waitingPartner')"
_IS_IN_HISTORY_SQL = "completed_at IS NOT NULL AND hidden_at IS NULL"


class QuizSession(Base):
    __tablename__ = "quiz_sessions"
    __table_args__ = (
        CheckConstraint("(mode = 'solo') = (couple_id IS NULL)", name="shared_has_couple"),
        CheckConstraint("(mode = 'daily') = (daily_date IS NOT NULL)", name="daily_has_date"),
        CheckConstraint(
            "(state = 'complete') = (completed_at IS NOT NULL)", name="complete_has_time"
        ),
        Index("ix_quiz_sessions_inbox", "couple_id", "closes_at", "id"),
        Index("ix_quiz_sessions_expiry", "closes_at", postgresql_where=text(IS_OPEN_SQL)),
        Index(
            "uq_quiz_sessions_open_couple",
            "couple_id",
            "quiz_id",
            unique=True,
            postgresql_where=text(f"mode = 'couple' AND {IS_OPEN_SQL}"),
        ),
        Index(
            "uq_quiz_sessions_open_guess",
            "couple_id",
            "quiz_id",
            "initiator_id",
            unique=True,
            postgresql_where=text(f"mode = 'guess' AND {IS_OPEN_SQL}"),
        ),
        Index(
            "uq_quiz_sessions_daily",
            "couple_id",
            "daily_date",
            unique=True,
            postgresql_where=text("daily_date IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    quiz_id: Mapped[UUID] = mapped_column(ForeignKey("quizzes.id", ondelete="CASCADE"), index=True)
    couple_id: Mapped[UUID | None] = mapped_column(ForeignKey("couples.id", ondelete="CASCADE"))
    # The guesser of a guess session, and the author of a custom quiz.
    initiator_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    mode: Mapped[SessionMode]
    # Remains open after `closes_at` until the expiry job runs; `get_state` accounts for that.
    state: Mapped[SessionState] = mapped_column(default=SessionState.PENDING)
    question_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    question_count: Mapped[int]
    # Null in a solo session and until completion.
    match_count: Mapped[int | None]
    daily_date: Mapped[date | None]
    created_at: Mapped[datetime]
    # The expiry time, replaced by `completed_at` on completion. In descending order, open
    # sessions therefore precede closed ones, which lets one index serve the Inbox.
    closes_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]


class Participant(Base):
    """One user's side of a session."""

    __tablename__ = "participants"
    __table_args__ = (
        Index("ix_participants_recent", "user_id", "quiz_id", "created_at"),
        Index("ix_participants_hidden", "user_id", postgresql_where=text("hidden_at IS NOT NULL")),
        Index(
            "ix_participants_history",
            "user_id",
            "completed_at",
            "quiz_session_id",
            postgresql_where=text(_IS_IN_HISTORY_SQL),
        ),
        Index(
            "ix_participants_history_by_mode",
            "user_id",
            "mode",
            "completed_at",
            "quiz_session_id",
            postgresql_where=text(_IS_IN_HISTORY_SQL),
        ),
    )

    quiz_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("quiz_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    choice_a_count: Mapped[int] = mapped_column(default=0)
    choice_b_count: Mapped[int] = mapped_column(default=0)
    finished_at: Mapped[datetime | None]
    reminder_sent_at: Mapped[datetime | None]
    result_seen_at: Mapped[datetime | None]
    # Set when this user deleted a completed shared session, which the partner still sees.
    hidden_at: Mapped[datetime | None]

    # Copied from the session, so that one index range scan yields a page of a user's sessions.
    quiz_id: Mapped[UUID]
    mode: Mapped[SessionMode]
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]


class Answer(Base):
    __tablename__ = "answers"
    __table_args__ = (
        ForeignKeyConstraint(
            ["quiz_session_id", "user_id"],
            ["participants.quiz_session_id", "participants.user_id"],
            ondelete="CASCADE",
        ),
        Index(None, "question_id", "user_id"),
    )

    quiz_session_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), primary_key=True
    )
    choice: Mapped[Choice]
    is_guess: Mapped[bool]
    answered_at: Mapped[datetime]
