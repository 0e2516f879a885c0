"""Builds the schemas of quizzes and questions from column values.

The same few bank rows recur in every response. The values are the cache key, so an edit takes
effect at once.
"""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any

from sqlalchemy.orm import InstrumentedAttribute

from twosay.models.quiz import Question, Quiz
from twosay.quizzes.schemas import QuizSummary, SessionQuestion

CACHE_SIZE = 2048

QUIZ_SUMMARY_COLUMNS = (
    Quiz.id,
    Quiz.slug,
    Quiz.kind,
    Quiz.title_en,
    Quiz.title_tr,
    Quiz.label_a_en,
    Quiz.label_a_tr,
    Quiz.label_b_en,
    Quiz.label_b_tr,
    Quiz.poster_url,
)
SESSION_QUESTION_COLUMNS = (
    Question.id,
    Question.text_en,
    Question.text_tr,
    Question.trait_tag,
    Question.high_pole_choice,
    Question.discussion_prompt_en,
    Question.discussion_prompt_tr,
)


@lru_cache(CACHE_SIZE)
def build_quiz_summary(values: tuple[object, ...]) -> QuizSummary:
    return QuizSummary.model_validate(Quiz(**_name_values(QUIZ_SUMMARY_COLUMNS, values)))


@lru_cache(CACHE_SIZE)
def build_session_question(values: tuple[object, ...]) -> SessionQuestion:
    question = Question(**_name_values(SESSION_QUESTION_COLUMNS, values))
    return SessionQuestion.model_validate(question)


def _name_values(
    columns: Sequence[InstrumentedAttribute[Any]], values: Sequence[object]
) -> dict[str, object]:
    return {column.key: value for column, value in zip(columns, values, strict=True)}
