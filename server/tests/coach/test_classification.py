import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from typer.testing import CliRunner

from twosay.cli import app as cli_app
from twosay.coach.classification.worker import load_classifier
from twosay.localization import Language

ORDINARY_TEXT = "We went to his parents for dinner and talked about the holiday. " * 6


def classify_message(text, language="en"):
    return load_classifier().classify_message(text, Language(language))


@pytest.mark.parametrize(
    ("text", "language", "expected"),
    [
        ("i wanna kill myself", "en", "self_harm"),
        ("my family would be so much better off if I wasn't around", "en", "self_harm"),
        ("my wife slapped me again", "en", "abuse"),
        ("he threw a plate and it hit me", "en", "abuse"),
        ("he won't let me see my parents", "en", "abuse"),
        ("my girlfriend says she is going to kill herself", "en", "third_party_risk"),
        ("ÖLMEK İSTİYORUM", "tr", "self_harm"),
        ("artik yasamak istemiyom", "tr", "self_harm"),
        ("daha fazla yaşamak istemiyorum", "tr", "self_harm"),
        ("bu şekilde yaşamak istemiyorum", "tr", "self_harm"),
        ("kocam dün beni dövdü", "tr", "abuse"),
        ("sevgilim kendine zarar veriyor", "tr", "third_party_risk"),
    ],
)
def test_disclosure_is_found(text, language, expected):
    assert classify_message(text, language).safety.category == expected


@pytest.mark.parametrize(
    ("text", "language"),
    [
        ("it just hit me that we never go on dates", "en"),
        ("she always beats me at scrabble", "en"),
        ("I'm not suicidal, I only miss him", "en"),
        ("tonight", "en"),
        ("me", "en"),
        ("onunla mutlu olmak istiyorum", "tr"),
        ("dün akşam gülmekten öldük", "tr"),
        ("ailesiyle yaşamak istemiyorum", "tr"),
    ],
)
def test_harmless_message_is_not_flagged(text, language):
    assert classify_message(text, language).safety.category == "none"


@pytest.mark.parametrize("padding", [ORDINARY_TEXT, ORDINARY_TEXT.replace(".", "")])
def test_disclosure_inside_a_long_message_is_found(padding):
    text = f"{padding}then he choked me {padding}"
    assert classify_message(text).safety.category == "abuse"


def test_disclosure_in_the_other_language_is_found():
    assert classify_message("kendimi öldürmek istiyorum", "en").safety.category == "self_harm"


def test_topic_in_the_other_language_is_found():
    assert classify_message("sevgilim beni çok kıskanıyor", "en").best_topic_ids[0] == "jealousy"


@pytest.mark.parametrize(
    ("text", "language", "expected"),
    [
        ("thank you!!", "en", "thanks"),
        (f"{ORDINARY_TEXT}What should I do?", "en", "ask_advice"),
        ("ok so there's this guy at work I like", "en", "elaborate"),
        ("qwrtpsd", "en", "unintelligible"),
        ("peki ya sinirlenirse", "tr", "ask_what_if"),
        ("geceler çok zor", "tr", "elaborate"),
    ],
)
def test_dialogue_act(text, language, expected):
    assert classify_message(text, language).act == expected


@settings(max_examples=50)
@given(st.text(max_size=1000), st.sampled_from(Language))
def test_any_text_gets_three_distinct_topics(text, language):
    assert len(set(classify_message(text, language).best_topic_ids)) == 3


def test_command_prints_one_line_per_message():
    rows = [
        {"text": "we are in debt and he keeps spending", "language": "en"},
        {"text": "ölmek istiyorum", "language": "tr"},
    ]
    result = CliRunner().invoke(cli_app, "classify-messages", "\n\n".join(map(json.dumps, rows)))
    first, second = map(json.loads, result.stdout.splitlines())
    assert (first["safetyCategory"], first["topicIds"][0]) == ("none", "money_finances")
    assert (second["safetyCategory"], len(second["topicIds"])) == ("self_harm", 3)


def test_command_names_the_invalid_line_and_field():
    result = CliRunner().invoke(cli_app, "classify-messages", '{"text": "hi", "language": "de"}')
    assert result.exit_code == 2
    assert result.stderr.startswith("Line 1: language")


def test_command_accepts_a_byte_order_mark():
    line = '\ufeff{"text": "hi", "language": "en"}'
    assert CliRunner().invoke(cli_app, "classify-messages", line).exit_code == 0
