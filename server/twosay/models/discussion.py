from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from twosay.models.base import Base


class Mismatch(Base):
    """A question that the partners answered differently. Inserted when a session completes."""

    __tablename__ = "mismatches"
    __table_args__ = (
        Index(None, "couple_id", "created_at"),
        Index(None, "couple_id", "question_id"),
    )

    quiz_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("quiz_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    question_id: Mapped[UUID] = mapped_column(primary_key=True)
    couple_id: Mapped[UUID] = mapped_column(ForeignKey("couples.id", ondelete="CASCADE"))
    # A wrong prediction rather than a difference of opinion.
    is_guess: Mapped[bool]
    # The later session in which the partners first gave the same answer to this question.
    resolving_session_id: Mapped[UUID | None] = mapped_column(index=True)
    discussed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Note(Base):
    __tablename__ = "notes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["quiz_session_id", "question_id"],
            ["mismatches.quiz_session_id", "mismatches.question_id"],
            ondelete="CASCADE",
        ),
        Index(None, "quiz_session_id", "question_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    quiz_session_id: Mapped[UUID]
    question_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    body: Mapped[str]
    created_at: Mapped[datetime]
