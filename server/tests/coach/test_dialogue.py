from datetime import timedelta
from random import Random

import pytest

from tests.coach.conversation import Conversation, build_user_context, get_block_types, get_text
from twosay.coach.content import load_content
from twosay.localization import Language

MONEY_MESSAGE = "we keep fighting about money"


def test_new_topic_cites_a_relevant_mismatch(conversation):
    reply = conversation.send_messages(MONEY_MESSAGE)
    assert get_block_types(reply) == ["text", "result", "text"]
    assert reply.blocks[1].title == "Money · 50% same"
    assert reply.blocks[1].caption == "You differed on a surprise purchase"


def test_unrelated_result_is_not_cited(conversation):
    reply = conversation.send_messages("she dumped me and I can't get over her")
    assert "result" not in get_block_types(reply)


@pytest.mark.parametrize("answer", ["Money is tight", "honestly we're just broke"])
def test_answer_gets_the_response_of_its_quick_reply(conversation, answer):
    conversation.send_messages(MONEY_MESSAGE)
    expected = conversation.state.quick_replies[0].response
    assert get_text(conversation.send_messages(answer)).startswith(expected)


def test_negated_cue_does_not_select_its_answer(conversation):
    conversation.send_messages(MONEY_MESSAGE)
    response = conversation.state.quick_replies[0].response
    assert response not in get_text(conversation.send_messages("we aren't exactly broke"))


def test_vague_opener_gets_an_open_question(conversation):
    reply = conversation.send_messages("things with my husband are just off")
    assert get_text(reply) in conversation.content.phrases["announce_problem"].lines


def test_short_follow_up_keeps_the_topic(conversation):
    conversation.send_messages(MONEY_MESSAGE, "mostly his mother")
    assert conversation.state.topic_id == "money_finances"


def test_new_subject_changes_the_topic(conversation):
    conversation.send_messages(MONEY_MESSAGE, "also my mother in law keeps interfering")
    assert conversation.state.topic_id == "family_in_laws"


def test_unclear_message_offers_three_topics_and_something_else(conversation):
    text = "my girlfriend is moving to berlin for a year and im freaking out"
    reply = conversation.send_messages(text)
    assert len(reply.quick_replies) == 4
    assert reply.quick_replies[-1] == "Something else"


@pytest.mark.parametrize(
    ("text", "expected"), [("I cheated on my wife", "self"), ("my wife cheated on me", "partner")]
)
def test_role_is_read_from_the_message(conversation, text, expected):
    conversation.send_messages(text)
    assert conversation.state.role == expected


def test_request_is_answered_after_the_role_question(conversation):
    topic = conversation.content.topics["jealousy"]
    reply = conversation.send_messages("any advice about jealousy?")
    assert get_text(reply) == topic.role_question.text
    conversation.send_messages(topic.role_question.self_reply)
    assert conversation.state.suggested_step in topic.self_role.steps


def test_next_visit_asks_about_the_agreed_step(conversation):
    conversation.send_messages(MONEY_MESSAGE, "what should I do?", "I'll try that", "tonight")
    step = conversation.state.agreed_step
    conversation.now += timedelta(days=1)
    assert step in get_text(conversation.send_messages("hi"))


def test_listening_suggests_no_step(conversation):
    conversation.send_messages(
        MONEY_MESSAGE, "I just need to vent", "it was awful", "he went out", "I sat there"
    )
    assert conversation.state.suggested_step is None


def test_recommended_quiz_fits_the_topic(conversation):
    reply = conversation.send_messages("my boyfriend is so jealous", "recommend a quiz")
    assert reply.blocks[1].quiz_slug == "jealousy"


def test_comparison_states_the_rate_and_both_answers(conversation):
    text = get_text(conversation.send_messages("where do we differ?"))
    assert "1 of 2 recent questions (50%)" in text
    assert "You chose “No deal” and Deniz chose “Deal”" in text


@pytest.mark.parametrize("language", Language)
def test_every_topic_lasts_ten_turns_without_repeating_a_paragraph(language):
    for topic_id in load_content(language).topics:
        conversation = Conversation(language)
        conversation.state.topic_id = topic_id
        text = {"en": "small things", "tr": "ufak şeyler"}[language]
        paragraphs = [
            block.text for _ in range(10) for block in conversation.send_messages(text).blocks
        ]
        assert len(set(paragraphs)) == len(paragraphs), topic_id


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("seed", range(4))
def test_any_sequence_of_messages_gets_short_complete_replies(language, seed):
    random = Random(seed)
    conversation = Conversation(language, build_user_context() if seed % 2 else None)
    content = conversation.content
    example_lists = [
        *content.act_examples.values(),
        *content.safety_examples.values(),
        *(topic.examples for topic in random.sample(list(content.topics.values()), 10)),
    ]
    quick_replies = []
    for _ in range(80):
        is_tap = quick_replies and random.random() < 0.5
        text = random.choice(quick_replies if is_tap else random.choice(example_lists))
        conversation.now += timedelta(hours=random.choice([0, 0, 0, 0, 24]))
        reply = conversation.send_messages(text)
        quick_replies = reply.quick_replies
        spoken_text = " ".join(getattr(block, "text", "") for block in reply.blocks)
        assert 0 < len(spoken_text.split()) < 80, text
        assert "None" not in get_text(reply).replace("None of", ""), text
