"""The composer's input: one user's answers, joined with the content of their questions."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar

from twosay.localization import LocalizedText
from twosay.models.quiz import Choice, Question, Trait


@dataclass(frozen=True)
class AnsweredQuestion:
    question: Question
    choice: Choice
    # None in a solo session, and until a shared session is complete.
    partner_choice: Choice | None

    @property
    def is_match(self) -> bool:
        return self.choice == self.partner_choice


@dataclass(frozen=True)
class BankAnswer(AnsweredQuestion):
    """An answer to a bank question, whose texts the database constraints guarantee."""

    trait: Trait

    @property
    def is_high_pole(self) -> bool:
        return self.choice == self.question.high_pole_choice

    @property
    def subject(self) -> LocalizedText:
        return self._require_text(self.question.subject)

    @property
    def discussion_prompt(self) -> LocalizedText:
        return self._require_text(self.question.discussion_prompt)

    @property
    def feedback(self) -> LocalizedText:
        question = self.question
        return self._require_text(
            question.feedback_a if self.choice == Choice.A else question.feedback_b
        )

    def _require_text(self, text: LocalizedText | None) -> LocalizedText:
        if text is None:
            raise ValueError(f"question_id={self.question.id} is not a complete bank question")
        return text


AnswerT = TypeVar("AnswerT", bound=AnsweredQuestion)


def get_opposite_choice(choice: Choice) -> Choice:
    return Choice.B if choice == Choice.A else Choice.A


def has_partner_choices(answers: Sequence[AnsweredQuestion]) -> bool:
    return all(answer.partner_choice is not None for answer in answers)


def filter_by_choice(answers: Sequence[AnswerT], choice: Choice) -> list[AnswerT]:
    return [answer for answer in answers if answer.choice == choice]


def partition_by_match(answers: Sequence[AnswerT]) -> tuple[list[AnswerT], list[AnswerT]]:
    """Returns the matches and the mismatches."""
    return (
        [answer for answer in answers if answer.is_match],
        [answer for answer in answers if not answer.is_match],
    )
