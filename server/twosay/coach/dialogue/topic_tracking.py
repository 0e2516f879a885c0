import math

from twosay.coach.content_schemas import QuickReply, Topic
from twosay.coach.dialogue.state import Prompt
from twosay.coach.dialogue.turn import GENERAL_TOPIC_ID, Turn
from twosay.coach.labels import STATEMENT_ACTS, DialogueAct, Role

_START_SCORE = 0.3
_SWITCH_SCORE = 0.7
# The three topics on offer must reach this score together.
_CANDIDATES_SCORE = 0.33
_SWITCH_WORD_COUNT = 3
_INTERRUPT_WORD_COUNT = 12
_MAXIMUM_STEM_COUNT = 60

_FOLLOW_UP_ACTS = {DialogueAct.ASK_VERDICT, DialogueAct.ASK_SCRIPT}
_TOPICAL_ACTS = {
    DialogueAct.ELABORATE,
    DialogueAct.EXPRESS_EMOTION,
    DialogueAct.ASK_ADVICE,
    DialogueAct.ASK_SCRIPT,
    DialogueAct.ASK_EXPLANATION,
    DialogueAct.ASK_NORMALITY,
    DialogueAct.ASK_VERDICT,
    DialogueAct.ASK_PROFESSIONAL_ADVICE,
    DialogueAct.ALREADY_TRIED,
    DialogueAct.CORRECT_TOPIC,
    DialogueAct.CHANGE_TOPIC,
}


def update_topic(turn: Turn) -> None:
    intent, state = turn.intent, turn.state
    if intent.act in (DialogueAct.CORRECT_TOPIC, DialogueAct.CHANGE_TOPIC):
        start_topic(turn, None)
    if topic_id := intent.topic_id or _detect_new_topic(turn):
        start_topic(turn, topic_id)
        # A message that opens a topic was no answer to the last question, however similar.
        turn.intent = intent.model_copy(update={"response": None})
    state.role = intent.role or state.role or _infer_role(turn)
    new_stems = turn.content.get_content_stems(turn.message.text).difference(state.topic_stems)
    state.topic_stems = [*state.topic_stems, *sorted(new_stems)][-_MAXIMUM_STEM_COUNT:]


def start_topic(turn: Turn, topic_id: str | None) -> None:
    state = turn.state
    state.topic_id = topic_id
    state.role = state.stage = state.suggested_step = state.cited_answer = None
    state.topic_stems = []


def select_fallback_topic(turn: Turn) -> None:
    """Start some topic if asking for it has not helped, so that the coach does not ask forever."""
    previous_state = turn.previous_state
    if previous_state.prompt == Prompt.TOPIC_CHOICE:
        is_declined = turn.is_quick_reply or turn.intent.act == DialogueAct.DENY
        best_topic_id = previous_state.quick_replies[0].topic_id
        start_topic(turn, GENERAL_TOPIC_ID if is_declined else best_topic_id)
    elif previous_state.prompt == Prompt.TOPIC_DESCRIPTION and not has_topic_candidates(turn):
        start_topic(turn, GENERAL_TOPIC_ID)


def has_topic_candidates(turn: Turn) -> bool:
    has_content = bool(turn.content.get_content_stems(turn.message.text))
    scores = (turn.message.topic_scores[topic_id] for topic_id in turn.message.best_topic_ids)
    return has_content and sum(scores) >= _CANDIDATES_SCORE


def offer_topic_candidates(turn: Turn) -> None:
    turn.add_phrase("topic_choice")
    turn.state.prompt = Prompt.TOPIC_CHOICE
    turn.state.quick_replies = [
        QuickReply(text=turn.content.topics[topic_id].name, topic_id=topic_id)
        for topic_id in turn.message.best_topic_ids
    ] + turn.get_quick_replies("other_topic")


def find_related_topic(turn: Turn) -> Topic | None:
    """Return a topic that the message clearly raises, if the coach kept to the current one."""
    topic_id = turn.message.best_topic_ids[0]
    is_related = (
        turn.message.topic_scores[topic_id] >= _SWITCH_SCORE
        and topic_id != turn.state.topic_id
        and not (turn.is_quick_reply or turn.has_disclosed_abuse or turn.state.is_listening)
    )
    return turn.content.topics[topic_id] if is_related else None


def offer_related_topic(turn: Turn) -> None:
    if turn.intent.act in STATEMENT_ACTS and (topic := find_related_topic(turn)):
        text = turn.format_phrase("related_topic_reply", topic=topic.name)
        turn.add_quick_reply(QuickReply(text=text, topic_id=topic.id))


def needs_role(turn: Turn) -> bool:
    is_unasked = turn.state.stage is None and turn.previous_state.prompt != Prompt.ROLE
    return turn.topic.role_question is not None and turn.state.role is None and is_unasked


def ask_role(turn: Turn) -> None:
    if question := turn.topic.role_question:
        turn.add_text(question.text)
        turn.state.prompt = Prompt.ROLE
        turn.state.quick_replies = [
            QuickReply(text=question.partner_reply, role=Role.PARTNER),
            QuickReply(text=question.self_reply, role=Role.SELF),
        ]


def _detect_new_topic(turn: Turn) -> str | None:
    message, state = turn.message, turn.state
    if turn.intent.act not in _TOPICAL_ACTS or turn.is_quick_reply:
        return None
    # "It's not about money, it's his mother" names the rejected topic too.
    is_correction = turn.intent.act == DialogueAct.CORRECT_TOPIC
    rejected_topic_id = turn.previous_state.topic_id if is_correction else None
    topic_id = next(other for other in message.topic_scores if other != rejected_topic_id)
    is_confident = message.topic_scores[topic_id] >= _get_required_score(turn)
    return topic_id if is_confident and topic_id != state.topic_id else None


def _get_required_score(turn: Turn) -> float:
    """The more a message looks like a follow-up, the clearer another topic has to be."""
    message, state, lexicon = turn.message, turn.state, turn.content.lexicon
    is_open = state.topic_id in (None, GENERAL_TOPIC_ID) or turn.previous_state.is_new_visit
    if lexicon.topic_shift.match(message.normalized_text) or (
        is_open and turn.previous_state.prompt != Prompt.SUCCESS_CAUSE
    ):
        return _START_SCORE
    is_answer = (
        turn.previous_state.prompt in (Prompt.QUESTION, Prompt.DETAIL, Prompt.ROLE)
        and turn.intent.act in STATEMENT_ACTS
    )
    is_follow_up = (
        is_answer or state.is_listening or turn.intent.act in _FOLLOW_UP_ACTS
    ) and not lexicon.subject_introduction.match(message.normalized_text)
    minimum_word_count = _INTERRUPT_WORD_COUNT if is_follow_up else _SWITCH_WORD_COUNT
    return _SWITCH_SCORE if message.word_count >= minimum_word_count else math.inf


def _infer_role(turn: Turn) -> Role | None:
    question = turn.topic.role_question
    if question is None:
        return None
    text = turn.message.normalized_text
    is_self = bool(question.self_pattern.search(text))
    is_partner = bool(question.partner_pattern.search(text))
    if is_self != is_partner:
        return Role.SELF if is_self else Role.PARTNER
    if turn.previous_state.prompt == Prompt.ROLE:
        return Role.SELF if turn.content.lexicon.self_reference.match(text) else Role.PARTNER
    return None
