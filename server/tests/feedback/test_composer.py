from dataclasses import replace
from uuid import uuid4

import pytest

from tests.support.feedback import build_input, get_questions, get_section_body, load_bank
from twosay.feedback.answers import AnsweredQuestion
from twosay.feedback.composer import FeedbackInput, compose_feedback
from twosay.feedback.content import PHRASES
from twosay.localization import Language
from twosay.models.quiz import Choice, Question, Quiz, Trait
from twosay.models.quiz_session import SessionMode


def compose_english(*arguments, **options):
    return compose_feedback(build_input(*arguments, **options), Language.EN)


def get_kinds(feedback):
    return [section.kind for section in feedback.sections]


def build_quiz(slug=None):
    return Quiz(slug=slug, label_a_en="No", label_a_tr="No", label_b_en="Yes", label_b_tr="Yes")


def compose_custom(choices, partner_choices, text="Camping?"):
    answers = [
        AnsweredQuestion(Question(id=uuid4(), text_en=text, text_tr=text), Choice(own), partner)
        for own, partner in zip(choices, partner_choices, strict=True)
    ]
    feedback_input = FeedbackInput(build_quiz(), SessionMode.CUSTOM, False, answers, "0")
    return compose_feedback(feedback_input, Language.EN)


@pytest.fixture
def privacy_questions():
    """Choice B points to "Keeps some privacy" in each."""
    return get_questions(trait_tag="privacy", high_pole_choice="B")


@pytest.mark.parametrize("slug", load_bank()[0])
def test_all_a_and_all_b_share_no_text_about_the_choices(slug):
    def get_texts(feedback):
        bodies = {get_section_body(feedback, kind) for kind in ("accepted", "limits")}
        return bodies | {answer.text for answer in feedback.answers}

    all_a, all_b = (compose_english(choice * 10, slug=slug) for choice in "AB")
    assert get_texts(all_a).isdisjoint(get_texts(all_b))


def test_opposite_poles_give_different_headlines(privacy_questions):
    low, high = (compose_english(choice * 3, questions=privacy_questions) for choice in "AB")
    assert low.headline != high.headline


def test_an_answer_against_the_pattern_is_named(privacy_questions):
    feedback = compose_english("BBA", questions=privacy_questions)
    assert f"“Not okay” for {privacy_questions[2].subject_en}" in get_section_body(
        feedback, "traits"
    )


def test_an_even_split_gives_the_mixed_headline(privacy_questions):
    feedback = compose_english("AABB", questions=privacy_questions)
    assert feedback.headline in [variant.en for variant in PHRASES["headline_mixed"]]


def test_an_axis_with_one_answer_is_called_a_hint():
    questions = [get_questions(trait_tag=tag)[0] for tag in ("privacy", "candor", "reliability")]
    feedback = compose_english("ABA", questions=questions, mode="daily")
    assert "take it as a hint" in get_section_body(feedback, "traits")


def test_a_quiz_can_replace_the_headings():
    titles = [section.title for section in compose_english("AB" * 5, slug="effort").sections]
    assert titles[1:3] == ["What feels special", "What you expect"]


def test_a_quiz_without_templates_is_described_with_its_labels():
    feedback_input = replace(build_input("BBB"), quiz=build_quiz("added_by_editor"))
    feedback = compose_feedback(feedback_input, Language.EN)
    assert get_section_body(feedback, "limits").startswith("You didn’t choose “No”")


def test_a_trait_without_templates_is_described_with_its_poles(privacy_questions):
    texts = {"name": "Pace", "low_pole": "Slow", "high_pole": "Fast"}
    columns = {f"{name}_{language}": text for name, text in texts.items() for language in Language}
    feedback_input = build_input("BBB", questions=privacy_questions)
    trait = Trait(tag="added_by_editor", **columns)
    answers = [replace(answer, trait=trait) for answer in feedback_input.answers]

    feedback = compose_feedback(replace(feedback_input, answers=answers), Language.EN)

    assert "“Fast”" in feedback.headline


@pytest.mark.parametrize("mode", ["couple", "daily", "guess"])
@pytest.mark.parametrize(
    ("partner_choices", "shared_kinds"),
    [
        (None, ["pending"]),
        ("AAB", ["matches"]),
        ("BBA", ["mismatches"]),
        ("ABB", ["matches", "mismatches"]),
    ],
)
def test_shared_sections_follow_the_partners_choices(mode, partner_choices, shared_kinds):
    feedback = compose_english("AAB", partner_choices, mode=mode)
    assert get_kinds(feedback) == ["traits", "accepted", "limits", *shared_kinds, "suggestion"]


@pytest.mark.parametrize("partner_choices", [None, "ABB"])
def test_a_guesser_is_told_nothing_about_their_own_traits(partner_choices):
    feedback = compose_english("AAB", partner_choices, mode="guess", is_guesser=True)
    assert feedback.axes == []
    assert "traits" not in get_kinds(feedback)


def test_a_guesser_learns_the_pole_that_they_underestimated(privacy_questions):
    feedback = compose_english(
        "AAA", "BBA", questions=privacy_questions, mode="guess", is_guesser=True
    )
    body = get_section_body(feedback, "mismatches")
    assert body.startswith("You didn’t expect “Fine by me”")
    assert "your partner is nearer “Keeps some privacy” than you thought" in body


def test_the_guessed_partner_learns_the_pole_that_was_underestimated(privacy_questions):
    feedback = compose_english("BBA", "AAA", questions=privacy_questions, mode="guess")
    assert "you are nearer “Keeps some privacy”" in get_section_body(feedback, "mismatches")


@pytest.mark.parametrize(
    ("match_count", "level"), [(10, "all"), (7, "most"), (6, "some"), (4, "some"), (3, "few")]
)
def test_a_guessers_headline_follows_the_score(match_count, level):
    partner_choices = ("A" * match_count).ljust(10, "B")
    feedback = compose_english("A" * 10, partner_choices, mode="guess", is_guesser=True)
    assert feedback.headline == PHRASES[f"headline_guesses_{level}"][0].en


def test_custom_feedback_summarises_agreement():
    feedback = compose_custom("AAABB", "AAAAA")
    assert "same answer to 3 of the 5" in get_section_body(feedback, "matches")
    assert feedback.answers[-1].text == "Your partner chose “No”."


def test_custom_question_text_is_quoted_as_typed():
    text = "{total} {{count}} <b>x</b>"
    assert f"“{text}”" in get_section_body(compose_custom("AAA", "AAA", text), "matches")
