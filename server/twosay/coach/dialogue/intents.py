"""Interprets a message in the light of what the coach has just asked."""

from twosay.coach.classification.classified_message import ClassifiedMessage
from twosay.coach.content import CoachContent
from twosay.coach.content_schemas import QuickReply
from twosay.coach.dialogue.state import DialogueState, Prompt
from twosay.coach.labels import STATEMENT_ACTS
from twosay.coach.labels import DialogueAct as Act
from twosay.coach.normalization import fold_text

_MINIMUM_STEM_OVERLAP = 0.6

_YES_NO_PROMPTS = {Prompt.QUESTION, Prompt.SAFETY_CHECK, Prompt.SAFETY_STATUS}
# Without the prompt, answers such as "football" or "I already told her" read as other acts.
_ACTS_IN_CONTEXT: dict[tuple[Prompt | None, Act], Act] = {
    (Prompt.QUESTION, Act.OFF_TOPIC): Act.ELABORATE,
    (Prompt.QUESTION, Act.ALREADY_TRIED): Act.ELABORATE,
    (Prompt.QUESTION, Act.REJECT_ADVICE): Act.ELABORATE,
    (Prompt.STEP, Act.DENY): Act.REJECT_ADVICE,
    (Prompt.SCRIPT, Act.DENY): Act.REJECT_ADVICE,
    (Prompt.STEP_OUTCOME, Act.AFFIRM): Act.SHARE_SUCCESS,
}


def resolve_intent(
    message: ClassifiedMessage, state: DialogueState, content: CoachContent
) -> QuickReply:
    """Return the quick reply that `message` equals or paraphrases, or else one with its own act."""
    folded_text = fold_text(message.text)
    for quick_reply in (*state.quick_replies, *content.openers):
        if fold_text(quick_reply.text) == folded_text:
            return quick_reply

    act = _resolve_act(message, state.prompt, content)
    if state.prompt in (Prompt.QUESTION, Prompt.TOPIC_CHOICE) and act in STATEMENT_ACTS:
        answers = [reply for reply in state.quick_replies if reply.act in STATEMENT_ACTS]
        matches = [answer for answer in answers if _is_paraphrase(message, answer, content)] or [
            answer for answer in answers if answer.act == act != Act.ELABORATE
        ]
        if len(matches) == 1:
            return matches[0]
    return QuickReply(text=message.text, act=act)


def _resolve_act(message: ClassifiedMessage, prompt: Prompt | None, content: CoachContent) -> Act:
    if "?" in message.text:
        return message.act
    act = _ACTS_IN_CONTEXT.get((prompt, message.act), message.act)
    if prompt in _YES_NO_PROMPTS and act in (Act.ELABORATE, Act.EXPRESS_EMOTION):
        if content.lexicon.affirmation.match(message.normalized_text):
            return Act.AFFIRM
        if content.lexicon.denial.match(message.normalized_text):
            return Act.DENY
    return act


def _is_paraphrase(message: ClassifiedMessage, answer: QuickReply, content: CoachContent) -> bool:
    negation = content.lexicon.negation
    normalized_answer = content.normalizer.normalize_text(answer.text)
    if bool(negation.search(normalized_answer)) != bool(negation.search(message.normalized_text)):
        return False
    answer_stems = content.get_content_stems(answer.text)
    shared_stems = answer_stems & content.get_content_stems(message.text)
    return len(shared_stems) > _MINIMUM_STEM_OVERLAP * len(answer_stems)
