from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from twosay.localization import Language
from twosay.models.base import Base


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token and stops its notifications."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    # Open Socket.IO connections, so that any worker can close them on sign-out.
    socket_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code sent to an address, which need not belong to a user yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    language: Mapped[Language]
    attempts_left: Mapped[int]
    expires_at: Mapped[datetime]
