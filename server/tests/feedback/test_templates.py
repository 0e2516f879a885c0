import re

import pytest
from pydantic_core import to_jsonable_python

from tests.support.feedback import load_bank
from twosay.feedback.content import DEFAULT_KEY, PHRASES, QUIZ_TEMPLATES, TRAIT_TEMPLATES
from twosay.feedback.renderer import capitalize_sentence
from twosay.localization import Language


def find_templates(node):
    if isinstance(node, dict) and "en" in node:
        return [node]
    children = node.values() if isinstance(node, dict) else node
    return [template for child in children for template in find_templates(child)]


def get_placeholders(text):
    return set(re.findall(r"{(\w+)}", text))


TEMPLATES = find_templates(to_jsonable_python([PHRASES, QUIZ_TEMPLATES, TRAIT_TEMPLATES]))


def test_every_trait_has_its_own_templates():
    _, _, traits = load_bank()
    assert set(TRAIT_TEMPLATES) == {*traits, DEFAULT_KEY}


def test_every_quiz_has_its_own_templates():
    quizzes, _, _ = load_bank()
    assert set(QUIZ_TEMPLATES) == {*quizzes, DEFAULT_KEY}


def test_both_languages_use_the_same_placeholders():
    for template in TEMPLATES:
        assert get_placeholders(template["en"]) == get_placeholders(template["tr"]), template


def test_turkish_attaches_no_suffix_to_a_placeholder():
    suffix_pattern = re.compile(r"}”?(’?\w| (de|da|mi|mı|mu|mü)\b)")
    assert [template for template in TEMPLATES if suffix_pattern.search(template["tr"])] == []


def test_only_the_first_sentence_starts_with_a_placeholder():
    # The renderer capitalizes only the start of a template.
    texts = [text for template in TEMPLATES for text in template.values()]
    assert [text for text in texts if re.search(r"[.?!] {", text)] == []


@pytest.mark.parametrize(
    ("sentence", "language", "expected"),
    [
        ("ikinci kahve", Language.TR, "İkinci kahve"),
        ("ıslak havlu", Language.TR, "Islak havlu"),
        ("“iyiyim” demek", Language.TR, "“İyiyim” demek"),
        ("10 tahminden", Language.TR, "10 tahminden"),
        ("in fact", Language.EN, "In fact"),
    ],
)
def test_capitalize_sentence(sentence, language, expected):
    assert capitalize_sentence(sentence, language) == expected
