from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import model_validator

from twosay.coach.blocks import CoachBlock
from twosay.errors import ErrorResponse
from twosay.localization import Language
from twosay.models.coach import CoachRole
from twosay.pagination import Page
from twosay.schemas import Schema
from twosay.user_text import UserText

MAX_MESSAGE_LENGTH = 1000


class CoachMessageResponse(Schema):
    """`body` is the plain text of `blocks`. A user's message has one text block."""

    id: UUID
    role: CoachRole
    body: str
    blocks: list[CoachBlock]
    quick_replies: list[str]
    created_at: datetime


class CoachQuota(Schema):
    remaining_count: int
    resets_at: datetime


class CoachMessagePage(Page[CoachMessageResponse]):
    """`items` are ordered newest first. `openers` are suggested first messages."""

    quota: CoachQuota
    openers: list[str]


class CoachSendPayload(Schema):
    """The payload of `coach:send`. Repeating an `id` repeats its reply and stores nothing.

    `sessionId` and `questionId` together name the answer that the message asks about.
    """

    id: UUID
    text: Annotated[str, UserText(max_length=MAX_MESSAGE_LENGTH, is_multiline=True)]
    language: Language
    session_id: UUID | None = None
    question_id: UUID | None = None

    @model_validator(mode="after")
    def check_answer_reference(self) -> Self:
        if (self.session_id is None) != (self.question_id is None):
            raise ValueError("sessionId and questionId must be given together")
        return self


class CoachSendAcknowledgement(Schema):
    error: ErrorResponse | None


class CoachReplyPayload(Schema):
    """The payload of `coach:reply`: the stored `message` of the user and the coach's `reply`."""

    message: CoachMessageResponse
    reply: CoachMessageResponse
    quota: CoachQuota
