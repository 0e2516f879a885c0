"""What the coach knows about a user. All text is already in the language of the reply."""

from dataclasses import dataclass, field
from uuid import UUID


@dataclass(frozen=True)
class AnswerSummary:
    """One question of a completed session. Answers are given as their labels.

    `own_answer` and `partner_answer` are always real views. The user's guess is `prediction`, and
    the partner's guess is left out.
    """

    question_id: UUID
    question_text: str
    subject: str
    own_answer: str | None = None
    partner_answer: str | None = None
    prediction: str | None = None
    trait_tag: str | None = None
    own_trait_pole: str | None = None
    own_feedback: str | None = None
    discussion_prompt: str | None = None

    @property
    def quotable_text(self) -> str:
        """The question with single quotation marks, for use inside double ones."""
        return self.question_text.replace("“", "‘").replace("”", "’")

    @property
    def is_compared(self) -> bool:
        return self.own_answer is not None and self.partner_answer is not None

    @property
    def is_mismatch(self) -> bool:
        return self.is_compared and self.own_answer != self.partner_answer


@dataclass(frozen=True)
class ResultSummary:
    quiz_session_id: UUID
    quiz_slug: str | None
    quiz_title: str
    is_guess: bool
    # None for a solo session.
    match_percent: int | None
    answers: list[AnswerSummary]


@dataclass(frozen=True)
class Citation:
    result: ResultSummary
    answer: AnswerSummary

    @property
    def key(self) -> str:
        return f"{self.result.quiz_session_id}:{self.answer.question_id}"


@dataclass(frozen=True)
class QuizSummary:
    id: UUID
    slug: str
    title: str
    description: str


@dataclass(frozen=True)
class UserContext:
    partner_name: str | None = None
    # Newest first.
    results: list[ResultSummary] = field(default_factory=list)
    quizzes: list[QuizSummary] = field(default_factory=list)

    def list_citations(self) -> list[Citation]:
        return [Citation(result, answer) for result in self.results for answer in result.answers]

    def find_citation(self, quiz_session_id: UUID, question_id: UUID) -> Citation | None:
        matches = (
            citation
            for citation in self.list_citations()
            if citation.result.quiz_session_id == quiz_session_id
            and citation.answer.question_id == question_id
        )
        return next(matches, None)
