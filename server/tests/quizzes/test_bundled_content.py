"""Checks the YAML files that ship with the server."""

import re
from collections import Counter
from itertools import combinations

import pytest

from twosay.localization import Language
from twosay.quizzes.content_files import load_content

MAX_LENGTHS = {
    "text": 140,
    "subject": 60,
    "feedback_a": 160,
    "feedback_b": 160,
    "discussion_prompt": 160,
}
MAX_WORD_SIMILARITY = 0.6
MAX_COMPRESSED_BANK_BYTES = 250_000


@pytest.fixture(scope="module")
def content():
    return load_content()


@pytest.fixture(scope="module")
def questions(content):
    return [question for quiz in content.quizzes for question in quiz.questions]


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_bank_has_4_swipe_families_and_12_categories(content):
    assert Counter(quiz.kind for quiz in content.quizzes) == {"swipe": 4, "category": 12}


def test_every_quiz_has_at_least_80_questions(content):
    assert [quiz.slug for quiz in content.quizzes if len(quiz.questions) < 80] == []


def test_keys_are_unique(questions):
    assert find_duplicates(question.key for question in questions) == []


def test_questions_use_exactly_the_defined_traits(content, questions):
    assert {question.trait_tag for question in questions} == {trait.tag for trait in content.traits}


def test_every_quiz_uses_four_to_six_traits(content):
    for quiz in content.quizzes:
        assert 4 <= len({question.trait_tag for question in quiz.questions}) <= 6, quiz.slug


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize(("field", "max_length"), MAX_LENGTHS.items())
def test_text_length_is_within_limits(questions, field, max_length, language):
    for question in questions:
        assert 0 < len(getattr(question, field).get(language).strip()) <= max_length, question.key


@pytest.mark.parametrize("field", MAX_LENGTHS)
def test_turkish_differs_from_english(questions, field):
    texts = [getattr(question, field) for question in questions]

    assert [text.en for text in texts if text.en == text.tr] == []


@pytest.mark.parametrize("language", Language)
def test_no_feedback_sentence_is_reused(questions, language):
    texts = [text for question in questions for text in (question.feedback_a, question.feedback_b)]

    assert find_duplicates(text.get(language) for text in texts) == []


@pytest.mark.parametrize("language", Language)
def test_no_two_questions_are_near_duplicates(questions, language):
    words_by_key = {
        question.key: set(re.findall(r"\w+", question.text.get(language).lower()))
        for question in questions
    }

    similar_keys = [
        (first_key, second_key)
        for (first_key, first), (second_key, second) in combinations(words_by_key.items(), 2)
        if len(first & second) / len(first | second) > MAX_WORD_SIMILARITY
    ]

    assert similar_keys == []


async def test_compressed_bank_is_under_250_kilobytes(content, run_import, user):
    await run_import(content)

    response = await user.get("/quizzes", headers={"Accept-Encoding": "gzip"})

    assert len(response.json()["quizzes"]) == len(content.quizzes)
    assert int(response.headers["Content-Length"]) < MAX_COMPRESSED_BANK_BYTES
