from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from twosay.models.quiz import MAX_CUSTOM_QUESTION_COUNT, MAX_QUESTION_LENGTH, Choice
from twosay.schemas import Schema
from twosay.user_text import UserText

MIN_CUSTOM_QUESTION_COUNT = 3
MAX_TITLE_LENGTH = 60
MAX_LABEL_LENGTH = 24


class CustomQuestionCreate(Schema):
    """`choice` is the author's own answer."""

    text: Annotated[str, UserText(MAX_QUESTION_LENGTH, is_multiline=True)]
    choice: Choice


class CustomQuizCreate(Schema):
    """`id` becomes the id of both the quiz and its session."""

    id: UUID
    title: Annotated[str, UserText(MAX_TITLE_LENGTH)]
    label_a: Annotated[str, UserText(MAX_LABEL_LENGTH)]
    label_b: Annotated[str, UserText(MAX_LABEL_LENGTH)]
    questions: list[CustomQuestionCreate] = Field(
        min_length=MIN_CUSTOM_QUESTION_COUNT, max_length=MAX_CUSTOM_QUESTION_COUNT
    )

    @field_validator("label_b")
    @classmethod
    def validate_label_b(cls, label_b: str, info: ValidationInfo) -> str:
        if label_b.lower() == info.data.get("label_a", "").lower():
            raise PydanticCustomError("duplicate", "labelB equals labelA")
        return label_b
