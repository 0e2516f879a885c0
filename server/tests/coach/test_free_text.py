import pytest

from tests.coach.conversation import Conversation, build_user_context, get_text
from twosay.coach.classification.worker import load_classifier
from twosay.coach.dialogue.state import Prompt
from twosay.localization import Language

MONEY_MESSAGE = "we keep fighting about money"
UNRECOGNISED_ANSWER = "it began with the caravan"
REPORTED_SPEECH = "he says the caravan stays"


def get_lines(conversation, phrase_key):
    return conversation.content.phrases[phrase_key].lines


def test_unrecognised_answer_gets_a_follow_up_question(conversation):
    reply = conversation.send_messages(MONEY_MESSAGE, UNRECOGNISED_ANSWER)
    assert get_text(reply) in get_lines(conversation, "follow_up")


def test_follow_up_question_fits_reported_speech(conversation):
    assert "when you hear it" in get_text(
        conversation.send_messages(MONEY_MESSAGE, REPORTED_SPEECH)
    )


def test_answer_to_a_follow_up_question_gets_a_reflection(conversation):
    reply = conversation.send_messages(MONEY_MESSAGE, UNRECOGNISED_ANSWER, UNRECOGNISED_ANSWER)
    assert reply.blocks[0].text in conversation.content.topics["money_finances"].reflections


def test_no_follow_up_question_is_asked_after_abuse(conversation):
    conversation.send_messages("my husband hit me last night", "yes", MONEY_MESSAGE)
    reply = conversation.send_messages(REPORTED_SPEECH)
    assert reply.blocks[0].text in conversation.content.internal_topics["abuse"].reflections


@pytest.mark.parametrize("text", ["i was so angry", "i don't know"])
def test_emotion_or_doubt_gets_no_immediate_step(conversation, text):
    conversation.send_messages(MONEY_MESSAGE, "Money is tight", text)
    assert conversation.state.suggested_step is None


def test_emotion_after_the_last_topic_question_gets_a_listening_reply(conversation):
    question_count = len(conversation.content.topics["money_finances"].questions)
    reply = conversation.send_messages(MONEY_MESSAGE, *["i was so angry"] * question_count)
    assert get_text(reply).endswith(tuple(get_lines(conversation, "listening")))


@pytest.mark.parametrize(
    ("language", "texts", "phrase_key"),
    [
        (Language.EN, ("recommend a quiz", "ok i'll try it"), "quiz.accepted"),
        (Language.TR, ("test öner", "tamam deneyeceğim"), "quiz.accepted"),
        (Language.TR, ("test öner", "yok istemem"), "deny.no_topic"),
    ],
)
def test_reaction_after_a_quiz_card_refers_to_the_quiz(language, texts, phrase_key):
    conversation = Conversation(language, build_user_context())
    assert get_text(conversation.send_messages(*texts)) in get_lines(conversation, phrase_key)


@pytest.mark.parametrize("text", ["am i overreacting?", "is that weird?", "is this healthy?"])
def test_concern_is_not_answered_with_yes(conversation, text):
    assert not get_text(conversation.send_messages(MONEY_MESSAGE, text)).startswith("Yes")


def test_affirming_the_options_suggests_a_step(conversation):
    conversation.send_messages(MONEY_MESSAGE, "Money is tight", "is that normal?", "ok")
    assert conversation.state.prompt == Prompt.STEP


def test_explanation_returns_to_the_open_suggestion(conversation):
    reply = conversation.send_messages(MONEY_MESSAGE, "what should I do?", "why would that help")
    assert reply.blocks[-1].text in get_lines(conversation, "suggestion_reminder")


def test_verdict_keeps_the_suggestion_open(conversation):
    conversation.send_messages(MONEY_MESSAGE, "what should I do?", "should i text him?")
    assert conversation.state.prompt == Prompt.STEP


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        (Language.EN, "give me something to say", "ask_script"),
        (Language.EN, "how often should we call", "ask_advice"),
        (Language.EN, "do you think he's wasting my time", "ask_verdict"),
        (Language.EN, "i just laugh it off", "elaborate"),
        (Language.TR, "bi cümle önersene", "ask_script"),
        (Language.TR, "ne siklikla konusmaliyiz", "ask_advice"),
        (Language.TR, "sence beni oyaliyor mu", "ask_verdict"),
        (Language.TR, "nerden başlasam bilmiyorum", "unsure"),
    ],
)
def test_informal_message_gets_its_act(language, text, expected):
    assert load_classifier().classify_message(text, language).act == expected


@pytest.mark.parametrize(
    ("language", "texts", "expected"),
    [
        (Language.EN, ("We’ve been feeling distant", "i feel like i'm boring to her"), "painful"),
        (Language.EN, ("i think he's cheating", "what if i'm wrong"), "ask and not accuse"),
        (Language.TR, ("para yüzünden kavga ediyoruz", "çok sinirlendim"), "Sinirlenmen"),
    ],
)
def test_reply_addresses_the_detail(language, texts, expected):
    assert expected in get_text(Conversation(language).send_messages(*texts))
