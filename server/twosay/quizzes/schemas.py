from uuid import UUID

from twosay.localization import LocalizedText
from twosay.models.quiz import Choice, QuizKind
from twosay.schemas import Schema


class QuizSummary(Schema):
    """`slug` is null for a custom quiz."""

    id: UUID
    slug: str | None
    kind: QuizKind
    title: LocalizedText
    label_a: LocalizedText
    label_b: LocalizedText
    poster_url: str | None


class SessionQuestion(Schema):
    """The nullable fields are null in a custom quiz."""

    id: UUID
    text: LocalizedText
    trait_tag: str | None
    high_pole_choice: Choice | None
    discussion_prompt: LocalizedText | None


class BankQuestion(SessionQuestion):
    trait_tag: str
    high_pole_choice: Choice
    discussion_prompt: LocalizedText


class BankQuiz(QuizSummary):
    slug: str
    description: LocalizedText
    heading_a: LocalizedText | None
    heading_b: LocalizedText | None
    questions: list[BankQuestion]


class BankTrait(Schema):
    tag: str
    name: LocalizedText
    low_pole: LocalizedText
    high_pole: LocalizedText


class Bank(Schema):
    quizzes: list[BankQuiz]
    traits: list[BankTrait]
