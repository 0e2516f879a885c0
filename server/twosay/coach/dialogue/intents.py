"""Interprets a message in the light of what the coach has just asked."""

from twosay.coach.classification.classified_message import ClassifiedMessage
from twosay.coach.content import CoachContent
from twosay.coach.content_schemas import Lexicon, QuickReply
from twosay.coach.dialogue.answer_matching import find_matching_answer
from twosay.coach.dialogue.state import DialogueState, Prompt
from twosay.coach.labels import STATEMENT_ACTS
from twosay.coach.labels import DialogueAct as Act
from twosay.coach.normalization import fold_text

_MAXIMUM_ANSWER_WORD_COUNT = 24
_MAXIMUM_REFUSAL_WORD_COUNT = 4
# "Maybe tonight" accepts a suggestion, while a longer message only mentions a time.
_MAXIMUM_TIME_WORD_COUNT = 6
# A longer message that names an emotion also describes its cause.
_MAXIMUM_EMOTION_WORD_COUNT = 6

_REACTION_ACTS = {Act.ELABORATE, Act.EXPRESS_EMOTION, Act.POSTPONE_STEP, Act.ASK_EXPLANATION}
_YES_NO_PROMPTS = {Prompt.QUESTION, Prompt.SAFETY_CHECK, Prompt.SAFETY_STATUS, Prompt.ABUSE_RECHECK}
# Without the prompt, answers such as "football" or "I already told her" read as other acts.
_ACTS_IN_CONTEXT: dict[tuple[Prompt | None, Act], Act] = {
    (Prompt.QUESTION, Act.OFF_TOPIC): Act.ELABORATE,
    (Prompt.QUESTION, Act.ALREADY_TRIED): Act.ELABORATE,
    (Prompt.QUESTION, Act.REJECT_ADVICE): Act.ELABORATE,
    (Prompt.DETAIL, Act.OFF_TOPIC): Act.ELABORATE,
    (Prompt.DETAIL, Act.REJECT_ADVICE): Act.ELABORATE,
    (Prompt.STEP, Act.DENY): Act.REJECT_ADVICE,
    (Prompt.SCRIPT, Act.DENY): Act.REJECT_ADVICE,
    (Prompt.STEP_OUTCOME, Act.AFFIRM): Act.SHARE_SUCCESS,
    (Prompt.STEP_OUTCOME, Act.DENY): Act.POSTPONE_STEP,
    (Prompt.QUESTION, Act.POSTPONE_STEP): Act.ELABORATE,
    (Prompt.SUCCESS_CAUSE, Act.SHARE_SUCCESS): Act.ELABORATE,
    (Prompt.STEP_TIME, Act.POSTPONE_STEP): Act.ELABORATE,
}


def resolve_intent(
    message: ClassifiedMessage, state: DialogueState, content: CoachContent
) -> QuickReply:
    """Return the quick reply that `message` equals or paraphrases, or else one with its own act."""
    folded_text = fold_text(message.text)
    for quick_reply in (*state.quick_replies, *content.openers):
        if fold_text(quick_reply.text) == folded_text:
            return quick_reply
    if message.act == Act.ASK_ALTERNATIVE and state.last_request:
        return state.last_request

    act = _resolve_act(message, state, content)
    is_answer = state.prompt in (Prompt.QUESTION, Prompt.TOPIC_CHOICE) and act in STATEMENT_ACTS
    if is_answer and (answer := _find_answer(message, act, state, content)):
        return answer
    return QuickReply(text=message.text, act=act)


def _resolve_act(message: ClassifiedMessage, state: DialogueState, content: CoachContent) -> Act:
    is_after_suggestion = state.prompt in (Prompt.STEP, Prompt.SCRIPT)
    if is_after_suggestion and (reaction := _classify_reaction(message, content.lexicon)):
        return reaction
    if state.prompt == Prompt.QUIZ and (
        reaction := _classify_quiz_reaction(message, content.lexicon)
    ):
        return reaction
    if message.act == Act.ELABORATE and content.lexicon.topic_return.search(
        message.normalized_text
    ):
        return message.act
    is_question = message.text.endswith("?") or content.lexicon.question.search(
        message.normalized_text
    )
    if is_question and message.act == Act.OFF_TOPIC:
        return message.act
    if is_question and message.act == Act.ELABORATE and state.stage:
        return Act.ASK_EXPLANATION if message.word_count > 2 else message.act
    if message.act == Act.ANNOUNCE_PROBLEM and (state.prompt or state.is_listening):
        return Act.ELABORATE
    act = _ACTS_IN_CONTEXT.get((state.prompt, message.act), message.act)
    if act == Act.POSTPONE_STEP and state.agreed_step is None:
        return Act.ELABORATE
    if state.prompt in _YES_NO_PROMPTS and act in (Act.ELABORATE, Act.EXPRESS_EMOTION):
        if content.lexicon.affirmation.match(message.normalized_text):
            return Act.AFFIRM
        if content.lexicon.denial.match(message.normalized_text):
            return Act.DENY
    if act == Act.ELABORATE and state.stage and _is_emotion(message, content.lexicon):
        return Act.EXPRESS_EMOTION
    return act


def _is_emotion(message: ClassifiedMessage, lexicon: Lexicon) -> bool:
    is_short = message.word_count <= _MAXIMUM_EMOTION_WORD_COUNT
    return is_short and bool(lexicon.emotion.search(message.normalized_text))


def _classify_reaction(message: ClassifiedMessage, lexicon: Lexicon) -> Act | None:
    """Return the act with which `message` answers a suggestion, or None if it does not."""
    text = message.normalized_text
    if message.act not in _REACTION_ACTS:
        return None
    if lexicon.past_attempt.search(text):
        return Act.ALREADY_TRIED
    if lexicon.objection.search(text):
        return Act.REJECT_ADVICE
    is_time = message.word_count <= _MAXIMUM_TIME_WORD_COUNT and lexicon.time_reference.search(text)
    if (is_time or lexicon.acceptance.search(text)) and not lexicon.negation.search(text):
        return Act.AFFIRM
    return None


def _classify_quiz_reaction(message: ClassifiedMessage, lexicon: Lexicon) -> Act | None:
    is_short = message.act == Act.ELABORATE and message.word_count <= _MAXIMUM_REFUSAL_WORD_COUNT
    if is_short and lexicon.denial.match(message.normalized_text):
        return Act.DENY
    return Act.AFFIRM if _classify_reaction(message, lexicon) == Act.AFFIRM else None


def _find_answer(
    message: ClassifiedMessage, act: Act, state: DialogueState, content: CoachContent
) -> QuickReply | None:
    is_topic_shift = content.lexicon.topic_shift.match(message.normalized_text)
    if is_topic_shift or message.word_count > _MAXIMUM_ANSWER_WORD_COUNT:
        return None
    answers = [reply for reply in state.quick_replies if reply.act in STATEMENT_ACTS]
    for ordinal, answer in zip(content.lexicon.ordinals, answers, strict=False):
        if ordinal.match(message.normalized_text):
            return answer
    same_act_answers = [answer for answer in answers if answer.act == act]
    if act != Act.ELABORATE and len(same_act_answers) == 1:
        return same_act_answers[0]
    return find_matching_answer(message, answers, content)
