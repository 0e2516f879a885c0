from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from twosay.models.base import Base


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class PlatformIdentity(Base):
    """An Apple or Google account. `subject` is stable, whereas its e-mail address can change."""

    __tablename__ = "platform_identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
