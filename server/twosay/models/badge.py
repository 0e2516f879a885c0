from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from twosay.localization import LocalizedText
from twosay.models.base import Base
from twosay.models.quiz import ImportedContent


class BadgeColor(StrEnum):
    ROSE = "rose"
    VIOLET = "violet"
    BLUE = "blue"
    GREEN = "green"
    AMBER = "amber"
    CORAL = "coral"


class Badge(ImportedContent):
    __tablename__ = "badges"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    code: Mapped[str] = mapped_column(unique=True)
    rule_key: Mapped[str]
    position: Mapped[int]
    # The name of an Ionicons glyph.
    icon: Mapped[str]
    color: Mapped[BadgeColor]
    name_en: Mapped[str]
    name_tr: Mapped[str]
    description_en: Mapped[str]
    description_tr: Mapped[str]

    @property
    def name(self) -> LocalizedText:
        return LocalizedText(en=self.name_en, tr=self.name_tr)

    @property
    def description(self) -> LocalizedText:
        return LocalizedText(en=self.description_en, tr=self.description_tr)


class CoupleBadge(Base):
    __tablename__ = "couple_badges"

    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    badge_id: Mapped[UUID] = mapped_column(ForeignKey("badges.id"), primary_key=True)
    unlocked_at: Mapped[datetime]
    # The partners whose app has not shown the unlock yet.
    unseen_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
