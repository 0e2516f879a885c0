from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from twosay.localization import Language
from twosay.models.base import Base


class ThemeId(StrEnum):
    ROSE = "rose"
    MIDNIGHT = "midnight"
    OCEAN = "ocean"
    SUNSET = "sunset"
    FOREST = "forest"
    CUSTOM = "custom"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    language: Mapped[Language]
    theme_id: Mapped[ThemeId] = mapped_column(default=ThemeId.ROSE)
    custom_color: Mapped[str | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    # The user's own entitlement. `Caller.is_premium` also counts the partner's.
    premium_until: Mapped[datetime | None]
    # The time of the last purchase whose subscription moved to another account.
    transferred_purchase_at: Mapped[datetime | None]
    disclaimer_accepted_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
