from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from twosay.localization import Language
from twosay.models.base import Base


class FeedbackSource(StrEnum):
    # Composed by the server.
    MODEL = "model"
    # Composed by the app while the server was unreachable.
    FALLBACK = "fallback"


class Feedback(Base):
    """A participant has no row until the unlock, and one row per language after it."""

    __tablename__ = "feedback"
    __table_args__ = (
        ForeignKeyConstraint(
            ["quiz_session_id", "user_id"],
            ["participants.quiz_session_id", "participants.user_id"],
            ondelete="CASCADE",
        ),
    )

    quiz_session_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    language: Mapped[Language] = mapped_column(primary_key=True)
    # A serialized `FeedbackBody`.
    body: Mapped[dict[str, Any]] = mapped_column(JSONB)
    source: Mapped[FeedbackSource]
    # Composed before the session was complete, so it is composed again afterwards.
    is_provisional: Mapped[bool]
    created_at: Mapped[datetime]
