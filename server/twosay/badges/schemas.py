from datetime import datetime
from typing import Annotated

from pydantic import Field

from twosay.localization import LocalizedText
from twosay.models.badge import BadgeColor
from twosay.schemas import Schema

BadgeCode = Annotated[str, Field(max_length=64, pattern=r"^[a-z0-9_]+$")]


class BadgeSummary(Schema):
    """`icon` is the name of an Ionicons glyph."""

    code: str
    name: LocalizedText
    description: LocalizedText
    icon: str
    color: BadgeColor


class BadgeProgress(BadgeSummary):
    """`progress` equals `threshold` once the badge is unlocked."""

    progress: int
    threshold: int
    unlocked_at: datetime | None


class BadgeList(Schema):
    items: list[BadgeProgress]


class SeenBadges(Schema):
    codes: list[BadgeCode] = Field(max_length=100)
