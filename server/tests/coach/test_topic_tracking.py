import pytest

from tests.coach.conversation import Conversation, get_text
from twosay.localization import Language

MONEY_MESSAGE = "we keep fighting about money"
JEALOUSY_MESSAGE = "i get really jealous when she goes out"
CHORES_MESSAGES = ("i do everything around the house", "cooking, laundry, bins, all of it")
IN_LAWS_MESSAGES = ("his mum turns up at ours without asking", "twice a week, she has a key")


def test_one_weak_candidate_is_offered_among_three(conversation):
    reply = conversation.send_messages(IN_LAWS_MESSAGES[0])
    assert reply.quick_replies[0] == "Family and in-laws"
    assert len(reply.quick_replies) == 4


def test_scores_of_consecutive_messages_select_the_topic(conversation):
    conversation.send_messages(*IN_LAWS_MESSAGES)
    assert conversation.state.topic_id == "family_in_laws"


def test_close_candidates_select_no_topic(conversation):
    conversation.send_messages(
        "my girlfriend barely talks to me anymore", "since she started the new job"
    )
    assert conversation.state.topic_id == "general"


def test_message_typed_after_the_topic_choice_is_acknowledged(conversation):
    assert "who comes in" in get_text(conversation.send_messages(*IN_LAWS_MESSAGES))


def test_question_answered_before_the_topic_choice_is_skipped(conversation):
    assert "family or your own" not in get_text(conversation.send_messages(*IN_LAWS_MESSAGES))


def test_difficulty_explaining_starts_no_topic(conversation):
    conversation.send_messages("something feels off", "hard to explain")
    assert conversation.state.topic_id is None


@pytest.mark.parametrize(
    "text",
    ["ok but back to his mum", "back to what we were talking about", "can we get back to his mum?"],
)
def test_return_resumes_the_earlier_topic(conversation, text):
    reply = conversation.send_messages(*IN_LAWS_MESSAGES, "where do we differ?", text)
    assert conversation.state.topic_id == "family_in_laws"
    assert reply.blocks[0].text in conversation.content.phrases["topic_resumed"].lines


def test_return_without_an_earlier_topic_keeps_the_current_one(conversation):
    conversation.send_messages(MONEY_MESSAGE, "anyway back to what we were talking about")
    assert conversation.state.topic_id == "money_finances"


def test_resumed_topic_keeps_the_role(conversation):
    conversation.send_messages(JEALOUSY_MESSAGE, "where do we differ?", "back to the jealousy")
    assert conversation.state.role == "self"


def test_other_topic_in_one_answer_is_only_offered(conversation):
    conversation.send_messages(MONEY_MESSAGE, CHORES_MESSAGES[0])
    assert conversation.state.topic_id == "money_finances"
    assert conversation.state.quick_replies[-1].topic_id == "cohabitation_chores"


def test_other_topic_in_two_consecutive_answers_changes_the_topic(conversation):
    conversation.send_messages(MONEY_MESSAGE, *CHORES_MESSAGES)
    assert conversation.state.topic_id == "cohabitation_chores"


def test_background_keeps_the_topic(conversation):
    conversation.send_messages(JEALOUSY_MESSAGE, "what should I do?", "my ex cheated on me")
    assert conversation.state.topic_id == "jealousy"


@pytest.mark.parametrize(
    ("language", "texts"),
    [
        (Language.EN, (MONEY_MESSAGE, "i was so angry")),
        (Language.TR, ("para yüzünden sürekli kavga ediyoruz", "çok sinirlendim")),
    ],
)
def test_emotion_offers_no_other_topic(language, texts):
    conversation = Conversation(language)
    conversation.send_messages(*texts)
    assert conversation.state.topic_id == "money_finances"
    assert not any(reply.topic_id for reply in conversation.state.quick_replies)
