"""Reads and validates the YAML files of the question bank."""

from dataclasses import dataclass
from pathlib import Path

import yaml
from pydantic import BaseModel, ConfigDict, TypeAdapter

from twosay.localization import LocalizedText
from twosay.models.badge import BadgeColor
from twosay.models.quiz import Choice, QuizKind

CONTENT_DIRECTORY = Path(__file__).parent.parent / "content"


class ContentEntry(BaseModel):
    model_config = ConfigDict(extra="forbid")


class TraitEntry(ContentEntry):
    tag: str
    name: LocalizedText
    low_pole: LocalizedText
    high_pole: LocalizedText


class QuestionEntry(ContentEntry):
    key: str
    trait_tag: str
    high_pole_choice: Choice
    text: LocalizedText
    subject: LocalizedText
    feedback_a: LocalizedText
    feedback_b: LocalizedText
    discussion_prompt: LocalizedText


class QuizEntry(ContentEntry):
    slug: str
    kind: QuizKind
    order: int
    title: LocalizedText
    description: LocalizedText
    label_a: LocalizedText
    label_b: LocalizedText
    heading_a: LocalizedText | None = None
    heading_b: LocalizedText | None = None
    poster_url: str | None = None
    questions: list[QuestionEntry]


class BadgeEntry(ContentEntry):
    code: str
    rule_key: str
    icon: str
    color: BadgeColor
    name: LocalizedText
    description: LocalizedText


@dataclass
class Content:
    traits: list[TraitEntry]
    quizzes: list[QuizEntry]
    badges: list[BadgeEntry]


def load_content() -> Content:
    quiz_paths = sorted((CONTENT_DIRECTORY / "quizzes").glob("*.yaml"))
    return Content(
        traits=TypeAdapter(list[TraitEntry]).validate_python(
            read_yaml(CONTENT_DIRECTORY / "traits.yaml")
        ),
        quizzes=[QuizEntry.model_validate(read_yaml(path)) for path in quiz_paths],
        badges=load_badges(),
    )


def load_badges() -> list[BadgeEntry]:
    return TypeAdapter(list[BadgeEntry]).validate_python(
        read_yaml(CONTENT_DIRECTORY / "badges.yaml")
    )


def read_yaml(path: Path) -> object:
    return yaml.load(path.read_bytes(), yaml.CSafeLoader)
