"""The parts of a message, in the form that is both stored and sent to the app."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from twosay.coach.labels import SafetyCategory
from twosay.schemas import Schema


class CoachTextBlock(Schema):
    type: Literal["text"] = "text"
    text: str


class CoachScriptBlock(Schema):
    """A sentence that the user could say. `text` has no quotation marks."""

    type: Literal["script"] = "script"
    text: str


class CoachResultBlock(Schema):
    """A card that opens a result. `quizSlug` is null for a custom quiz."""

    type: Literal["result"] = "result"
    session_id: UUID
    quiz_slug: str | None
    title: str
    caption: str


class CoachQuizBlock(Schema):
    """A card that opens a recommended quiz."""

    type: Literal["quiz"] = "quiz"
    quiz_id: UUID
    quiz_slug: str
    title: str
    caption: str


class CoachHelplinesBlock(Schema):
    """Marks where the app lists the helplines of the device's region."""

    type: Literal["helplines"] = "helplines"
    category: SafetyCategory


CoachBlock = Annotated[
    CoachTextBlock | CoachScriptBlock | CoachResultBlock | CoachQuizBlock | CoachHelplinesBlock,
    Field(discriminator="type"),
]


def format_plain_text(blocks: list[CoachBlock]) -> str:
    paragraphs = []
    for block in blocks:
        match block:
            case CoachTextBlock():
                paragraphs.append(block.text)
            case CoachScriptBlock():
                paragraphs.append(f"“{block.text}”")
            case CoachResultBlock() | CoachQuizBlock():
                paragraphs.append(f"{block.title}\n{block.caption}")
    return "\n\n".join(paragraphs)
