from datetime import datetime
from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from twosay.localization import Language
from twosay.models.user import ThemeId
from twosay.schemas import Schema
from twosay.user_text import UserText

MAX_DISPLAY_NAME_LENGTH = 30

_get_time_zones = cache(available_timezones)


def _validate_time_zone(time_zone: str) -> str:
    if time_zone not in _get_time_zones():
        raise ValueError("not an IANA time zone name")
    return time_zone


DisplayName = Annotated[str, UserText(MAX_DISPLAY_NAME_LENGTH)]
TimeZone = Annotated[str, AfterValidator(_validate_time_zone)]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]
PushToken = Annotated[str, Field(max_length=1024, pattern=r"^[!-~]+$")]


class Me(Schema):
    """`themeId` is the stored choice; `effectiveThemeId` reverts to rose without premium."""

    id: UUID
    email: str
    display_name: str | None
    language: Language
    theme_id: ThemeId
    effective_theme_id: ThemeId
    custom_color: str | None
    time_zone: str
    is_premium: bool
    premium_until: datetime | None
    disclaimer_accepted_at: datetime | None
    created_at: datetime


class MeUpdate(Schema):
    """An omitted or null field is unchanged, except that a null `pushToken` clears the token."""

    display_name: DisplayName | None = None
    language: Language | None = None
    theme_id: ThemeId | None = None
    custom_color: HexColor | None = None
    time_zone: TimeZone | None = None
    push_token: PushToken | None = None
    has_accepted_disclaimer: Literal[True] | None = None
