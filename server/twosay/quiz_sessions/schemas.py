from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, computed_field, field_validator
from pydantic_core import PydanticCustomError

from twosay.models.quiz import MAX_CUSTOM_QUESTION_COUNT, Choice
from twosay.models.quiz_session import OPEN_STATES, SessionMode, SessionState
from twosay.pagination import Page
from twosay.quiz_sessions.question_selection import QUESTIONS_PER_SESSION
from twosay.quizzes.schemas import QuizSummary, SessionQuestion
from twosay.schemas import Schema
from twosay.user_text import UserText

MAX_NOTE_LENGTH = 280


def _require_distinct_ids(question_ids: Sequence[UUID]) -> None:
    if len(set(question_ids)) < len(question_ids):
        raise PydanticCustomError("duplicate", "A question id occurs more than once")


class SessionCreate(Schema):
    """`questionIds` is required in solo mode. Other modes ignore it and `createdAt`."""

    id: UUID
    quiz_id: UUID
    mode: Literal[SessionMode.SOLO, SessionMode.COUPLE, SessionMode.GUESS]
    question_ids: list[UUID] | None = Field(default=None, max_length=QUESTIONS_PER_SESSION)
    created_at: AwareDatetime | None = None

    @field_validator("question_ids")
    @classmethod
    def validate_question_ids(cls, question_ids: list[UUID] | None) -> list[UUID] | None:
        _require_distinct_ids(question_ids or [])
        return question_ids


class SessionAnswer(Schema):
    question_id: UUID
    choice: Choice


class AnswerSubmission(SessionAnswer):
    answered_at: AwareDatetime | None = None


class AnswersUpdate(Schema):
    answers: list[AnswerSubmission] = Field(max_length=MAX_CUSTOM_QUESTION_COUNT)

    @field_validator("answers")
    @classmethod
    def validate_answers(cls, answers: list[AnswerSubmission]) -> list[AnswerSubmission]:
        _require_distinct_ids([answer.question_id for answer in answers])
        return answers


class NoteCreate(Schema):
    id: UUID
    question_id: UUID
    body: Annotated[str, UserText(MAX_NOTE_LENGTH, is_multiline=True)]


class DiscussedUpdate(Schema):
    is_discussed: bool


class SessionNote(Schema):
    id: UUID
    is_mine: bool
    body: str
    created_at: datetime


class Comparison(Schema):
    """`isNewMatch` means that the partners differed the last time they had this question."""

    question_id: UUID
    my_choice: Choice
    partner_choice: Choice
    is_match: bool
    is_new_match: bool
    discussed_at: datetime | None
    notes: list[SessionNote]


class SessionResult(Schema):
    match_count: int
    question_count: int
    match_percent: int
    comparisons: list[Comparison]


class SessionSummary(Schema):
    """A session as the caller sees it. Once it is complete, `expiresAt` equals `completedAt`."""

    id: UUID
    mode: SessionMode
    state: SessionState
    quiz: QuizSummary
    is_initiator: bool
    is_guesser: bool
    has_finished: bool
    has_seen_result: bool
    can_remind: bool
    question_count: int
    choice_a_count: int
    choice_b_count: int
    match_percent: int | None
    created_at: datetime
    expires_at: datetime
    completed_at: datetime | None


class SessionDetails(SessionSummary):
    """`result` is null in solo mode and until both partners have finished."""

    question_ids: list[UUID]
    questions: list[SessionQuestion]
    my_answers: list[SessionAnswer]
    partner_has_finished: bool
    result: SessionResult | None


class InboxGroup(StrEnum):
    YOUR_TURN = "yourTurn"
    WAITING = "waiting"
    RESULTS = "results"


class InboxItem(SessionSummary):
    @computed_field  # type: ignore[prop-decorator]
    @property
    def group(self) -> InboxGroup:
        if self.state not in OPEN_STATES:
            return InboxGroup.RESULTS
        return InboxGroup.WAITING if self.has_finished else InboxGroup.YOUR_TURN


class InboxPage(Page[InboxItem]):
    pass


class HistoryPage(Page[SessionSummary]):
    pass


class RecentSession(Schema):
    id: UUID
    created_at: datetime
    question_ids: list[UUID]


class RecentSessionList(Schema):
    items: list[RecentSession]
