from datetime import date
from uuid import UUID

from pydantic import Field

from twosay.schemas import Schema

MIN_START_DATE = date(1900, 1, 1)


class CoupleProfile(Schema):
    """`photoUrl` is relative to the API, changes with each upload and needs the bearer token."""

    id: UUID
    start_date: date | None
    days_together: int | None
    photo_url: str | None


class CoupleProfileUpdate(Schema):
    start_date: date = Field(ge=MIN_START_DATE)
