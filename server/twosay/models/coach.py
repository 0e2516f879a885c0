from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from twosay.models.base import Base


class CoachRole(StrEnum):
    USER = "user"
    COACH = "coach"


class CoachConversation(Base):
    """One row per user, whose lock serializes their sends. Deleting the thread keeps the quota."""

    __tablename__ = "coach_conversations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    dialogue_state: Mapped[dict[str, Any]] = mapped_column(JSONB)
    quota_used_count: Mapped[int]
    quota_date: Mapped[date]
    quota_resets_at: Mapped[datetime]


class CoachMessage(Base):
    __tablename__ = "coach_messages"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    # The client generates a user message's id, so an id is unique only within one user's thread.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    role: Mapped[CoachRole]
    # The plain text of `blocks`.
    body: Mapped[str]
    blocks: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    quick_replies: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # A message is deleted with the session that it cites or the couple whose results it sums.
    quiz_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("quiz_sessions.id", ondelete="CASCADE"), index=True
    )
    couple_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
