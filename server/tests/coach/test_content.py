import json
from pathlib import Path
from string import Formatter

import pytest

from twosay.coach.content import load_content
from twosay.coach.normalization import fold_text
from twosay.localization import Language
from twosay.quizzes import content_files

BENCHMARK_DIRECTORY = Path(__file__).parents[2] / "benchmarks" / "coach"


@pytest.fixture(params=Language)
def content(request):
    return load_content(request.param)


def get_placeholders(phrases):
    return {
        key: {name for line in phrase.lines for _, name, *_ in Formatter().parse(line) if name}
        for key, phrase in phrases.items()
    }


def list_answers(content):
    topics = [*content.topics.values(), *content.internal_topics.values()]
    guidance = [*topics, *(topic.self_role for topic in topics if topic.self_role)]
    questions = [question for item in guidance for question in item.questions]
    return [answer for question in questions for answer in question.quick_replies]


def test_all_48_topics_have_30_examples(content):
    assert sum(len(set(topic.examples)) >= 30 for topic in content.topics.values()) == 48


def test_every_answer_to_a_question_has_a_response(content):
    assert all(answer.response for answer in list_answers(content))


def test_answers_refer_to_existing_cues(content):
    cues = {name for answer in list_answers(content) for name in answer.cues}
    assert cues == set(content.answer_cues)


def test_topics_refer_to_existing_quizzes_and_traits():
    bank = content_files.load_content()
    for topic in load_content(Language.EN).topics.values():
        assert set(topic.quiz_slugs) <= {quiz.slug for quiz in bank.quizzes}
        assert set(topic.trait_tags) <= {trait.tag for trait in bank.traits}


def test_phrases_refer_to_existing_quick_replies(content):
    for phrase in [*content.phrases.values(), *content.abuse_phrases.values()]:
        assert set(phrase.quick_replies) <= set(content.quick_replies)


def test_abuse_phrases_replace_existing_phrases(content):
    assert set(content.abuse_phrases) <= set(content.phrases)


@pytest.mark.parametrize("attribute", ["phrases", "abuse_phrases"])
def test_both_languages_have_the_same_phrases_and_placeholders(attribute):
    english, turkish = (getattr(load_content(language), attribute) for language in Language)
    assert get_placeholders(english) == get_placeholders(turkish)


def test_held_out_messages_are_not_training_examples(content):
    example_lists = [
        *content.safety_examples.values(),
        *content.act_examples.values(),
        *(topic.examples for topic in content.topics.values()),
    ]
    held_out_texts = {
        fold_text(json.loads(line)["text"])
        for path in BENCHMARK_DIRECTORY.glob("*_held_out.jsonl")
        for line in path.read_bytes().splitlines()
    }
    assert held_out_texts
    assert held_out_texts & {fold_text(text) for texts in example_lists for text in texts} == set()
