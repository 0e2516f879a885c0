import math

from twosay.coach.content_schemas import QuickReply, Topic
from twosay.coach.dialogue.state import Prompt, Stage
from twosay.coach.dialogue.topic_evidence import (
    find_leading_candidate,
    has_topic_candidates,
    rank_candidates,
)
from twosay.coach.dialogue.turn import GENERAL_TOPIC_ID, Turn
from twosay.coach.labels import STATEMENT_ACTS, DialogueAct, Role

_START_SCORE = 0.3
_SWITCH_SCORE = 0.7
_SWITCH_WORD_COUNT = 3
_INTERRUPT_WORD_COUNT = 12
_MAXIMUM_STEM_COUNT = 60

_UNKNOWN_TOPIC_IDS = (None, GENERAL_TOPIC_ID)
_TOPIC_RESET_ACTS = (DialogueAct.CORRECT_TOPIC, DialogueAct.CHANGE_TOPIC)
_FOLLOW_UP_ACTS = {DialogueAct.ASK_VERDICT, DialogueAct.ASK_SCRIPT, DialogueAct.EXPRESS_EMOTION}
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
    if intent.act in _TOPIC_RESET_ACTS:
        start_topic(turn, None)
    if topic_id := intent.topic_id or _detect_new_topic(turn):
        start_topic(turn, topic_id)
        _resume_topic(turn, topic_id)
        # A message that opens a topic was no answer to the last question, however similar.
        turn.intent = intent.model_copy(update={"response": None})
    elif state.stage and _is_topic_return(turn):
        turn.is_topic_resumed = True
    state.candidate_scores = rank_candidates(turn) if _is_topic_evidence(turn) else {}
    state.role = intent.role or state.role or _infer_role(turn)
    new_stems = turn.content.get_content_stems(turn.message.text).difference(state.topic_stems)
    state.topic_stems = [*state.topic_stems, *sorted(new_stems)][-_MAXIMUM_STEM_COUNT:]


def start_topic(turn: Turn, topic_id: str | None) -> None:
    state = turn.state
    is_discussed = state.stage is not None and turn.intent.act != DialogueAct.CORRECT_TOPIC
    if is_discussed and state.topic_id in turn.content.topics:
        state.earlier_topic_roles[state.topic_id] = state.role
    state.topic_id = topic_id
    state.role = state.stage = state.suggested_step = state.cited_answer = None
    state.topic_stems = []


def select_fallback_topic(turn: Turn) -> None:
    """Start some topic if asking for it has not helped, so that the coach does not ask forever."""
    prompt = turn.previous_state.prompt
    is_vague = turn.intent.act != DialogueAct.UNSURE and not has_topic_candidates(turn)
    if prompt == Prompt.TOPIC_CHOICE and turn.intent.act == DialogueAct.AFFIRM:
        start_topic(turn, turn.previous_state.quick_replies[0].topic_id)
    elif prompt == Prompt.TOPIC_CHOICE or (prompt == Prompt.TOPIC_DESCRIPTION and is_vague):
        start_topic(turn, GENERAL_TOPIC_ID)


def offer_topic_candidates(turn: Turn) -> None:
    turn.add_phrase("topic_choice")
    turn.state.prompt = Prompt.TOPIC_CHOICE
    turn.state.quick_replies = [
        QuickReply(text=turn.content.topics[topic_id].name, topic_id=topic_id)
        for topic_id in rank_candidates(turn)
    ] + turn.get_quick_replies("other_topic")


def _find_related_topic(turn: Turn) -> Topic | None:
    """Return a topic that the message clearly raises, if the coach kept to the current one."""
    topic_id = turn.message.best_topic_ids[0]
    is_related = (
        turn.message.topic_scores[topic_id] >= _SWITCH_SCORE
        and topic_id != turn.state.topic_id
        and turn.intent.act != DialogueAct.EXPRESS_EMOTION
        and not turn.content.lexicon.background.match(turn.message.normalized_text)
        and not (turn.is_quick_reply or turn.has_disclosed_abuse or turn.state.is_listening)
    )
    return turn.content.topics[topic_id] if is_related else None


def offer_related_topic(turn: Turn) -> None:
    if turn.intent.act in STATEMENT_ACTS and (topic := _find_related_topic(turn)):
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


def _resume_topic(turn: Turn, topic_id: str) -> None:
    """Continue a topic that was discussed earlier, without its introduction and role question."""
    state = turn.state
    if topic_id in state.earlier_topic_roles and not turn.has_disclosed_abuse:
        earlier_role = state.earlier_topic_roles.pop(topic_id)
        state.role = _infer_role(turn) or earlier_role
        state.stage = Stage.EXPLORE
        turn.is_topic_resumed = True


def _is_topic_return(turn: Turn) -> bool:
    return bool(turn.content.lexicon.topic_return.search(turn.message.normalized_text))


def _find_discussed_topic(turn: Turn) -> str | None:
    """Return the discussed topic that the message names, or else the one that was left last.

    Other topics are excluded, because "back to" alone scores high for `ex_reconciliation`.
    """
    scores, state = turn.message.topic_scores, turn.state
    discussed_ids = [*reversed(state.earlier_topic_roles), state.topic_id]
    topic_ids = [topic_id for topic_id in discussed_ids if topic_id in scores]
    named_ids = [topic_id for topic_id in topic_ids if scores[topic_id] >= _START_SCORE]
    return next(iter(named_ids or topic_ids), None)


def _is_topic_evidence(turn: Turn) -> bool:
    return (
        turn.state.topic_id in _UNKNOWN_TOPIC_IDS
        and turn.intent.act in _TOPICAL_ACTS
        and turn.intent.act not in _TOPIC_RESET_ACTS
        and not turn.is_quick_reply
        and turn.citation is None
    )


def _detect_new_topic(turn: Turn) -> str | None:
    message, state = turn.message, turn.state
    if turn.intent.act not in _TOPICAL_ACTS or turn.is_quick_reply:
        return None
    if _is_topic_return(turn) and (discussed_topic_id := _find_discussed_topic(turn)):
        return discussed_topic_id if discussed_topic_id != state.topic_id else None
    # "It's not about money, it's his mother" names the rejected topic too.
    is_correction = turn.intent.act == DialogueAct.CORRECT_TOPIC
    rejected_topic_id = turn.previous_state.topic_id if is_correction else None
    topic_id = next(other for other in message.topic_scores if other != rejected_topic_id)
    if message.topic_scores[topic_id] >= _get_required_score(turn, topic_id):
        return topic_id if topic_id != state.topic_id else None
    return find_leading_candidate(turn) if _is_topic_evidence(turn) else None


def _get_required_score(turn: Turn, topic_id: str) -> float:
    """The more a message looks like a follow-up, the clearer another topic has to be."""
    message, state, lexicon = turn.message, turn.state, turn.content.lexicon
    is_open = state.topic_id in _UNKNOWN_TOPIC_IDS or turn.previous_state.is_new_visit
    if lexicon.topic_shift.match(message.normalized_text) or (
        is_open and turn.previous_state.prompt != Prompt.SUCCESS_CAUSE
    ):
        return _START_SCORE
    if lexicon.background.match(message.normalized_text):
        return math.inf
    # The last reply offered this topic, so two consecutive messages have raised it.
    if any(reply.topic_id == topic_id for reply in turn.previous_state.quick_replies):
        return _SWITCH_SCORE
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
