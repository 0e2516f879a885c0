from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from twosay.localization import Language
from twosay.models.feedback import FeedbackSource
from twosay.models.quiz import Choice
from twosay.schemas import Schema

MAX_FALLBACK_JSON_LENGTH = 20_000

# JSONB cannot store NUL.
FeedbackText = Annotated[str, Field(pattern=r"^[^\x00]*$")]


class FeedbackSectionKind(StrEnum):
    TRAITS = "traits"
    ACCEPTED = "accepted"
    LIMITS = "limits"
    MATCHES = "matches"
    MISMATCHES = "mismatches"
    PENDING = "pending"
    SUGGESTION = "suggestion"


class FeedbackAxis(Schema):
    """`position` is 0 at the low pole and 1 at the high pole."""

    trait_tag: FeedbackText
    name: FeedbackText
    low_pole: FeedbackText
    high_pole: FeedbackText
    position: float = Field(ge=0, le=1)


class FeedbackSection(Schema):
    """A blank line separates the paragraphs of `body`."""

    kind: FeedbackSectionKind
    title: FeedbackText
    body: FeedbackText


class FeedbackAnswer(Schema):
    question_id: UUID
    question_text: FeedbackText
    choice: Choice
    label: FeedbackText
    text: FeedbackText


class FeedbackBody(Schema):
    """Feedback in one language. A guesser's and a custom quiz's have no axes."""

    headline: FeedbackText
    axes: list[FeedbackAxis]
    sections: list[FeedbackSection]
    answers: list[FeedbackAnswer]


class SessionFeedback(FeedbackBody):
    language: Language
    source: FeedbackSource
    created_at: datetime


class FeedbackState(Schema):
    """Both languages are null until the feedback is unlocked."""

    is_unlocked: bool
    en: SessionFeedback | None
    tr: SessionFeedback | None


class FeedbackUnlock(Schema):
    language: Language


def _validate_fallback_size(body: FeedbackBody) -> FeedbackBody:
    json_length = len(body.model_dump_json())
    if json_length > MAX_FALLBACK_JSON_LENGTH:
        raise ValueError(f"json_length={json_length} exceeds {MAX_FALLBACK_JSON_LENGTH}")
    return body


class FallbackFeedbackUpload(Schema):
    """Each language is limited to 20,000 characters of JSON."""

    en: Annotated[FeedbackBody, AfterValidator(_validate_fallback_size)]
    tr: Annotated[FeedbackBody, AfterValidator(_validate_fallback_size)]
