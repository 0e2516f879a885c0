"""Interprets a message in the light of what the coach has just asked."""

from twosay.coach.classification.classified_message import ClassifiedMessage
from twosay.coach.content import CoachContent
from twosay.coach.content_schemas import QuickReply
from twosay.coach.dialogue.state import DialogueState, Prompt
from twosay.coach.labels import STATEMENT_ACTS
from twosay.coach.labels import DialogueAct as Act
from twosay.coach.normalization import fold_text

_MAXIMUM_ANSWER_WORD_COUNT = 14
# "Maybe tonight" accepts a suggestion, while a longer message only mentions a time.
_MAXIMUM_TIME_WORD_COUNT = 6

_YES_NO_PROMPTS = {Prompt.QUESTION, Prompt.SAFETY_CHECK, Prompt.SAFETY_STATUS, Prompt.ABUSE_RECHECK}
# Without the prompt, answers such as "football" or "I already told her" read as other acts.
_ACTS_IN_CONTEXT: dict[tuple[Prompt | None, Act], Act] = {
    (Prompt.QUESTION, Act.OFF_TOPIC): Act.ELABORATE,
    (Prompt.QUESTION, Act.ALREADY_TRIED): Act.ELABORATE,
    (Prompt.QUESTION, Act.REJECT_ADVICE): Act.ELABORATE,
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
    if state.prompt in (Prompt.QUESTION, Prompt.TOPIC_CHOICE) and act in STATEMENT_ACTS:
        answers = [reply for reply in state.quick_replies if reply.act in STATEMENT_ACTS]
        matches = [answer for answer in answers if answer.act == act != Act.ELABORATE] or [
            answer for answer in answers if is_paraphrase(message, answer, content)
        ]
        if len(matches) == 1:
            return matches[0]
    return QuickReply(text=message.text, act=act)


def _resolve_act(message: ClassifiedMessage, state: DialogueState, content: CoachContent) -> Act:
    if (
        state.prompt in (Prompt.STEP, Prompt.SCRIPT)
        and message.act in (Act.ELABORATE, Act.POSTPONE_STEP)
        and message.word_count <= _MAXIMUM_TIME_WORD_COUNT
        and content.lexicon.time_reference.search(message.normalized_text)
        and not content.lexicon.negation.search(message.normalized_text)
    ):
        return Act.AFFIRM
    is_question = message.text.endswith("?") or content.lexicon.question.search(
        message.normalized_text
    )
    if is_question and message.act == Act.OFF_TOPIC:
        return message.act
    if is_question and message.act == Act.ELABORATE and state.stage:
        return Act.ASK_EXPLANATION if message.word_count > 2 else message.act
    act = _ACTS_IN_CONTEXT.get((state.prompt, message.act), message.act)
    if act == Act.POSTPONE_STEP and state.agreed_step is None:
        return Act.ELABORATE
    if state.prompt in _YES_NO_PROMPTS and act in (Act.ELABORATE, Act.EXPRESS_EMOTION):
        if content.lexicon.affirmation.match(message.normalized_text):
            return Act.AFFIRM
        if content.lexicon.denial.match(message.normalized_text):
            return Act.DENY
    return act


def is_paraphrase(
    message: ClassifiedMessage,
    answer: QuickReply,
    content: CoachContent,
    minimum_stem_overlap: float = 0.5,
) -> bool:
    lexicon = content.lexicon
    texts = (message.normalized_text, content.normalizer.normalize_text(answer.text))
    is_negated = [bool(lexicon.negation.search(text)) for text in texts]
    if (
        is_negated[0] != is_negated[1]
        or message.word_count > _MAXIMUM_ANSWER_WORD_COUNT
        or lexicon.topic_shift.match(message.normalized_text)
    ):
        return False
    if any(all(map(group.search, texts)) for group in lexicon.synonym_groups):
        return True
    answer_stems = content.get_content_stems(answer.text)
    shared_stems = answer_stems & content.get_content_stems(message.text)
    return len(shared_stems) >= max(minimum_stem_overlap * len(answer_stems), 1)
