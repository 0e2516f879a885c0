"""Keyset pagination over a (timestamp, id) sort key."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, Generic, NamedTuple, Self, TypeVar
from uuid import UUID

from fastapi import Query

from twosay.errors import FieldErrorCause, InvalidFieldError
from twosay.schemas import Schema

DEFAULT_PAGE_SIZE = 20
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

ItemT = TypeVar("ItemT")
PageSize = Annotated[int, Query(ge=1, le=100)]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Cursor(NamedTuple):
    """The sort key of a page's last row. The next page holds the rows below it."""

    timestamp: datetime
    id: UUID

    def encode(self) -> str:
        return f"{(self.timestamp - EPOCH) // MICROSECOND}_{self.id.hex}"

    @classmethod
    def decode(cls, text: str | None) -> Self:
        """Without `text`, returns a cursor above every row, which selects the first page."""
        if not text:
            return cls(datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))
        try:
            microseconds, row_id = text.split("_")
            return cls(EPOCH + int(microseconds) * MICROSECOND, UUID(row_id))
        except (ValueError, OverflowError):
            raise InvalidFieldError(
                "cursor", FieldErrorCause.INVALID, "cursor is not a nextCursor value"
            ) from None


def split_page(
    rows: Sequence[ItemT], limit: int, get_cursor: Callable[[ItemT], Cursor]
) -> tuple[Sequence[ItemT], str | None]:
    """Returns a page and its `next_cursor`, given `rows` that were queried with `limit + 1`."""
    next_cursor = get_cursor(rows[limit - 1]).encode() if len(rows) > limit else None
    return rows[:limit], next_cursor
