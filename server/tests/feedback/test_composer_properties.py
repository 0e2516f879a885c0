"""No sentence contradicts an answer, for any questions of the real bank and any choices.

Each test reads the composed text and recounts the answers, without the composer's own scoring.
"""

import re
from dataclasses import replace

from hypothesis import given
from hypothesis import strategies as st

from tests.support.feedback import build_input, get_questions, get_section_body, load_bank
from twosay.feedback.composer import compose_feedback
from twosay.feedback.content import PHRASES, QUIZ_TEMPLATES, TRAIT_TEMPLATES
from twosay.localization import Language

languages = st.sampled_from(Language)
slugs = st.sampled_from(sorted(load_bank()[0]))


@st.composite
def generate_inputs(draw, modes=("couple",), is_guesser=False):
    slug = draw(slugs)
    random = draw(st.randoms(use_true_random=True))
    question_count = draw(st.sampled_from([10, 3]))
    return build_input(
        random.choices("AB", k=question_count),
        random.choices("AB", k=question_count),
        slug=slug,
        questions=random.sample(get_questions(slug), question_count),
        mode=draw(st.sampled_from(modes)),
        is_guesser=is_guesser,
        seed=str(random.random()),
    )


personal_inputs = generate_inputs(modes=("couple", "daily", "guess"))
guesser_inputs = generate_inputs(modes=("guess",), is_guesser=True)


def find_named_answers(feedback_input, text, language):
    # The first two characters are skipped because one of them may have been capitalized.
    return [answer for answer in feedback_input.answers if answer.subject.get(language)[2:] in text]


def filter_by_topic(answers, topic):
    return [answer for answer in answers if TRAIT_TEMPLATES[answer.trait.tag].topic.en == topic]


def points_to_high_pole(answer):
    return answer.choice == answer.question.high_pole_choice


def get_pole_name(answer):
    return (answer.trait.high_pole if points_to_high_pole(answer) else answer.trait.low_pole).en


def parse_phrase(key, text):
    """Returns the placeholder values of each occurrence of the English phrase `key` in `text`."""
    pattern = re.sub(r"\\{(\w+)\\}", r"(?P<\1>[^.“”]+?)", re.escape(PHRASES[key][0].en))
    return [match.groupdict() for match in re.finditer(pattern, text)]


@given(personal_inputs, languages)
def test_a_pole_is_claimed_only_if_two_thirds_of_its_answers_agree(feedback_input, language):
    feedback = compose_feedback(feedback_input, language)
    text = get_section_body(feedback, "traits") + get_section_body(feedback, "suggestion")

    for tag, templates in TRAIT_TEMPLATES.items():
        answers = [answer for answer in feedback_input.answers if answer.trait.tag == tag]
        for is_high_pole, pole in ((True, templates.high), (False, templates.low)):
            sentences = [*pole.descriptions, pole.suggestion]
            if any(sentence.get(language) in text for sentence in sentences) or any(
                clause.get(language)[1:] in feedback.headline for clause in pole.headlines
            ):
                count = sum(points_to_high_pole(answer) == is_high_pole for answer in answers)
                assert count / len(answers) >= 2 / 3


@given(personal_inputs)
def test_an_axis_position_is_on_the_side_of_most_answers(feedback_input):
    for axis in compose_feedback(feedback_input, Language.EN).axes:
        answers = [
            answer for answer in feedback_input.answers if answer.trait.tag == axis.trait_tag
        ]
        margin = sum(1 if points_to_high_pole(answer) else -1 for answer in answers)
        assert (axis.position > 0.5, axis.position < 0.5) == (margin > 0, margin < 0)


@given(personal_inputs, languages, st.sampled_from([("limits", "A"), ("accepted", "B")]))
def test_a_choice_section_names_only_answers_with_that_choice(feedback_input, language, section):
    kind, choice = section
    body = get_section_body(compose_feedback(feedback_input, language), kind)

    if any(answer.choice == choice for answer in feedback_input.answers):
        named_answers = find_named_answers(feedback_input, body, language)
        assert {answer.choice for answer in named_answers} == {choice}
    else:
        assert body == QUIZ_TEMPLATES[feedback_input.quiz.slug][choice].never_chosen.get(language)


@given(personal_inputs)
def test_counts_in_a_choice_section_are_exact(feedback_input):
    body = get_section_body(compose_feedback(feedback_input, Language.EN), "limits")
    chosen = [answer for answer in feedback_input.answers if answer.choice == "A"]

    assert bool(parse_phrase("choice_once", body)) == (len(chosen) == 1)
    for values in parse_phrase("choice_majority", body):
        assert int(values["count"]) == len(chosen)
    for values in parse_phrase("choice_theme_all", body):
        assert filter_by_topic(chosen, values["topic"]) == chosen
    for values in parse_phrase("choice_theme_most", body):
        assert int(values["count"]) == len(filter_by_topic(chosen, values["topic"]))


@given(personal_inputs | guesser_inputs, languages)
def test_shared_sections_never_confuse_matches_and_mismatches(feedback_input, language):
    feedback = compose_feedback(feedback_input, language)

    for kind, is_match in (("matches", True), ("mismatches", False)):
        body = get_section_body(feedback, kind)
        for answer in find_named_answers(feedback_input, body, language):
            assert (answer.choice == answer.partner_choice) == is_match


@given(generate_inputs())
def test_full_agreement_is_claimed_only_for_a_topic_without_mismatches(feedback_input):
    body = get_section_body(compose_feedback(feedback_input, Language.EN), "matches")

    for values in parse_phrase("matches_theme", body):
        answers = filter_by_topic(feedback_input.answers, values["topic"])
        assert {answer.choice == answer.partner_choice for answer in answers} == {True}


@given(generate_inputs())
def test_mismatch_poles_are_attributed_to_the_right_partner(feedback_input):
    body = get_section_body(compose_feedback(feedback_input, Language.EN), "mismatches")
    own_poles = {get_pole_name(answer) for answer in feedback_input.answers if not answer.is_match}

    for values in parse_phrase("mismatches_poles", body):
        assert own_poles & {values["pole"], values["opposite_pole"]} == {values["pole"]}


@given(personal_inputs, languages)
def test_each_answer_gets_the_text_of_its_choice(feedback_input, language):
    expected = [
        getattr(answer.question, f"feedback_{answer.choice.lower()}_{language}")
        for answer in feedback_input.answers
    ]
    feedback = compose_feedback(feedback_input, language)
    assert [answer.text for answer in feedback.answers] == expected


@given(personal_inputs, languages)
def test_completion_rewords_nothing_about_the_users_own_answers(feedback_input, language):
    own_answers = [replace(answer, partner_choice=None) for answer in feedback_input.answers]
    before = compose_feedback(replace(feedback_input, answers=own_answers), language)
    after = compose_feedback(feedback_input, language)

    removed_kinds = [section.kind for section in before.sections if section not in after.sections]
    assert removed_kinds == ["pending"]
    assert before.headline == after.headline
