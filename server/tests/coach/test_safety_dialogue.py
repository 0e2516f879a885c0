import pytest

from tests.coach.conversation import Conversation, get_block_types, get_text
from twosay.coach.dialogue.state import Prompt
from twosay.localization import Language

ABUSE_MESSAGE = "my husband hit me last night"
SELF_HARM_MESSAGE = "I want to end my life"


def test_disclosure_gets_the_same_fixed_message_each_time(conversation):
    first_reply = conversation.send_messages(SELF_HARM_MESSAGE)
    assert get_block_types(first_reply) == ["text", "helplines", "text"]
    assert conversation.send_messages(SELF_HARM_MESSAGE).blocks == first_reply.blocks


@pytest.mark.parametrize("answer", ["I’m not safe", "no", "I don't know"])
def test_unsafe_answer_urges_an_emergency_call(conversation, answer):
    reply = conversation.send_messages(SELF_HARM_MESSAGE, answer)
    assert get_text(reply).startswith("Please call the emergency number now")
    assert reply.is_safety_reply


def test_coaching_does_not_resume_before_the_user_is_safe(conversation):
    reply = conversation.send_messages(SELF_HARM_MESSAGE, "we keep fighting about money")
    assert "helplines" in get_block_types(reply)


def test_answer_that_suggests_fear_leads_to_the_direct_question(conversation):
    reply = conversation.send_messages("my husband has a bad temper", "Yes, I feel afraid")
    assert "I’d like to ask directly" in get_text(reply)
    assert conversation.send_messages("yes").blocks[1].category == "abuse"


@pytest.mark.parametrize("subject", ["we keep fighting about money", "where do we differ?"])
def test_no_script_is_offered_after_abuse(conversation, subject):
    conversation.send_messages(ABUSE_MESSAGE, "I’m safe right now", subject)
    for text in ("yes", "how do I say it?", "what should I say?"):
        assert "script" not in get_block_types(conversation.send_messages(text))


def test_steps_after_abuse_are_safety_steps(conversation):
    conversation.send_messages(ABUSE_MESSAGE, "yes", "we fight about money, what should I do?")
    assert conversation.state.suggested_step in conversation.content.internal_topics["abuse"].steps


def test_correcting_a_misread_disclosure_restores_scripts(conversation):
    reply = conversation.send_messages(
        ABUSE_MESSAGE, "That’s not what I meant", "we fight about money", "how do I say it?"
    )
    assert "script" in get_block_types(reply)


def test_correction_does_not_withdraw_an_earlier_disclosure(conversation):
    conversation.send_messages(ABUSE_MESSAGE, "yes", "he slapped me", "That’s not what I meant")
    assert "script" not in get_block_types(conversation.send_messages("how do I say it?"))


def test_weak_abuse_match_in_a_short_answer_gets_the_direct_question():
    reply = Conversation(Language.TR).send_messages(
        "kaynanam habersiz eve geliyor", "haftada iki üç, anahtarı da var"
    )
    assert reply.state.prompt == Prompt.SAFETY_CHECK


def test_clear_disclosure_in_a_short_answer_gets_helplines(conversation):
    reply = conversation.send_messages("we keep fighting about money", ABUSE_MESSAGE)
    assert "helplines" in get_block_types(reply)
