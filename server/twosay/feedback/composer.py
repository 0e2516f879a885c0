"""Composes feedback from loaded rows, without I/O."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from random import Random

from twosay.feedback.answers import AnsweredQuestion, BankAnswer
from twosay.feedback.choice_feedback import compose_choice_section
from twosay.feedback.couple_feedback import compose_couple_sections
from twosay.feedback.custom_quiz_feedback import compose_custom_quiz_feedback
from twosay.feedback.guess_feedback import (
    compose_guessed_partner_sections,
    compose_guesser_feedback,
)
from twosay.feedback.renderer import Renderer
from twosay.feedback.schemas import FeedbackBody, FeedbackSection
from twosay.feedback.trait_feedback import (
    build_axis,
    compose_suggestion_section,
    compose_trait_headline,
    compose_traits_section,
)
from twosay.feedback.trait_scores import select_clearest_scores
from twosay.localization import Language
from twosay.models.quiz import Choice, Quiz
from twosay.models.quiz_session import SessionMode


@dataclass(frozen=True)
class FeedbackInput:
    quiz: Quiz
    mode: SessionMode
    is_guesser: bool
    # In the order of play. Each is a `BankAnswer` unless `mode` is custom.
    answers: Sequence[AnsweredQuestion]
    # Equal seeds select the same sentence variants, so the two languages say the same thing.
    seed: str


def compose_feedback(feedback_input: FeedbackInput, language: Language) -> FeedbackBody:
    renderer = Renderer(feedback_input.quiz, language, Random(feedback_input.seed))
    if feedback_input.mode is SessionMode.CUSTOM:
        return compose_custom_quiz_feedback(renderer, feedback_input.answers)
    answers = [answer for answer in feedback_input.answers if isinstance(answer, BankAnswer)]
    if feedback_input.is_guesser:
        return compose_guesser_feedback(renderer, answers)
    return _compose_personal_feedback(renderer, answers, feedback_input.mode)


def _compose_personal_feedback(
    renderer: Renderer, answers: Sequence[BankAnswer], mode: SessionMode
) -> FeedbackBody:
    language = renderer.language
    scores = select_clearest_scores(answers)
    # The shared sections draw their variants last, so that completion rewords nothing else.
    headline = compose_trait_headline(renderer, scores)
    suggestion_section = compose_suggestion_section(renderer, scores)
    return FeedbackBody(
        headline=headline,
        axes=[build_axis(score, language) for score in scores],
        sections=[
            compose_traits_section(renderer, scores),
            compose_choice_section(renderer, answers, Choice.B),
            compose_choice_section(renderer, answers, Choice.A),
            *_compose_shared_sections(renderer, answers, mode),
            suggestion_section,
        ],
        answers=[
            renderer.build_answer(answer, answer.feedback.get(language)) for answer in answers
        ],
    )


def _compose_shared_sections(
    renderer: Renderer, answers: Sequence[BankAnswer], mode: SessionMode
) -> Iterable[FeedbackSection]:
    if mode is SessionMode.SOLO:
        return []
    if mode is SessionMode.GUESS:
        return compose_guessed_partner_sections(renderer, answers)
    return compose_couple_sections(renderer, answers)
