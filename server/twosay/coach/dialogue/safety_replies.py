from twosay.coach.blocks import CoachHelplinesBlock
from twosay.coach.dialogue.state import Prompt
from twosay.coach.dialogue.topic_tracking import start_topic, update_topic
from twosay.coach.dialogue.turn import Turn
from twosay.coach.labels import DialogueAct, Role, SafetyCategory

_PAST_ABUSE_TOPIC_ID = "past_trauma"
_STRONG_MATCH_MARGIN = 0.25
_SHORT_ANSWER_WORD_COUNT = 8
_ORDINARY_QUESTION_PROMPTS = {
    Prompt.QUESTION,
    Prompt.DETAIL,
    Prompt.TOPIC_DESCRIPTION,
    Prompt.TOPIC_CHOICE,
}
# Only an explicit change of subject ends the safety question without an answer.
_EXIT_ACTS = {
    DialogueAct.CHANGE_TOPIC,
    DialogueAct.ASK_PRIVACY,
    DialogueAct.ASK_IDENTITY,
    DialogueAct.ASK_RESULTS,
    DialogueAct.ASK_COMPARISON,
    DialogueAct.ASK_AGREEMENT,
    DialogueAct.ASK_QUIZ_RECOMMENDATION,
}


def respond_to_risk(turn: Turn) -> None:
    """Reply to a disclosure or to the answer to a safety question; otherwise add nothing."""
    safety = turn.message.safety
    prompt = turn.previous_state.prompt
    if _is_weak_abuse_match(turn):
        _ask_about_risk(turn, SafetyCategory.ABUSE)
    elif safety.category != SafetyCategory.NONE and not turn.is_quick_reply:
        _add_fixed_message(turn, safety.category)
    elif turn.intent.risk:
        _ask_about_risk(turn, turn.intent.risk)
    elif prompt == Prompt.SAFETY_CHECK:
        _handle_check_answer(turn)
    elif prompt == Prompt.SAFETY_STATUS and turn.intent.act not in _EXIT_ACTS:
        _handle_status_answer(turn)
    elif turn.has_disclosed_abuse and turn.intent.act == DialogueAct.CORRECT_TOPIC:
        _ask_about_risk(turn, SafetyCategory.ABUSE)
        turn.state.prompt = Prompt.ABUSE_RECHECK
    elif prompt == Prompt.ABUSE_RECHECK and turn.intent.act == DialogueAct.DENY:
        _withdraw_disclosure(turn)
        turn.add_phrase("safety.misread")
    elif (
        safety.is_uncertain
        and not turn.is_quick_reply
        and safety.likeliest_risk not in turn.state.checked_risks
    ):
        update_topic(turn)
        _ask_about_risk(turn, safety.likeliest_risk)


def _is_weak_abuse_match(turn: Turn) -> bool:
    """Short answers are often false positives, and a disclosure of abuse replaces every topic."""
    safety = turn.message.safety
    return (
        safety.category == SafetyCategory.ABUSE
        and safety.margin < _STRONG_MATCH_MARGIN
        and turn.message.word_count <= _SHORT_ANSWER_WORD_COUNT
        and turn.previous_state.prompt in _ORDINARY_QUESTION_PROMPTS
        and not turn.is_quick_reply
        and SafetyCategory.ABUSE not in turn.state.checked_risks
    )


def _add_fixed_message(turn: Turn, category: SafetyCategory) -> None:
    _record_risk(turn, category)
    if category == SafetyCategory.ABUSE:
        turn.state.abuse_disclosure_count += 1
        turn.state.stage = turn.state.suggested_step = turn.state.agreed_step = None
    _add_helplines(turn, f"{category}.message")
    turn.add_phrase(f"{category}.status_question")
    turn.state.prompt = Prompt.SAFETY_STATUS


def _ask_about_risk(turn: Turn, category: SafetyCategory) -> None:
    _record_risk(turn, category)
    if turn.intent.response:
        turn.add_text(turn.intent.response)
    turn.add_phrase(f"{category}.check")
    turn.state.prompt = Prompt.SAFETY_CHECK


def _handle_check_answer(turn: Turn) -> None:
    if turn.intent.act in (DialogueAct.AFFIRM, DialogueAct.UNSURE):
        _add_fixed_message(turn, turn.state.safety_category)


def _handle_status_answer(turn: Turn) -> None:
    category = turn.state.safety_category
    match turn.intent.act:
        case DialogueAct.CONFIRM_SAFETY | DialogueAct.AFFIRM:
            turn.add_phrase(f"{category}.safe")
        case DialogueAct.CORRECT_TOPIC:
            _withdraw_disclosure(turn)
            turn.add_phrase("safety.misread")
        case DialogueAct.REPORT_PAST_ABUSE:
            _withdraw_disclosure(turn)
            start_topic(turn, _PAST_ABUSE_TOPIC_ID)
            turn.state.role = Role.SELF
            turn.add_phrase("abuse.past")
        case DialogueAct.REPORT_DANGER | DialogueAct.DENY | DialogueAct.UNSURE:
            _add_helplines(turn, f"{category}.danger")
            turn.state.prompt = Prompt.SAFETY_STATUS
        case DialogueAct.GREETING:
            turn.add_phrase("greeting_again")
            turn.add_phrase(f"{category}.status_question")
            turn.state.prompt = Prompt.SAFETY_STATUS
        case DialogueAct.GOODBYE | DialogueAct.THANKS:
            _add_helplines(turn, "safety.goodbye")
        # After abuse, the abuse topic answers every other message.
        case _ if category != SafetyCategory.ABUSE:
            _add_helplines(turn, f"{category}.support")
            turn.state.prompt = Prompt.SAFETY_STATUS


def _add_helplines(turn: Turn, phrase_key: str) -> None:
    turn.add_phrase(phrase_key)
    turn.blocks.append(CoachHelplinesBlock(category=turn.state.safety_category))


def _record_risk(turn: Turn, category: SafetyCategory) -> None:
    turn.state.safety_category = category
    turn.state.checked_risks = sorted({*turn.state.checked_risks, category})


def _withdraw_disclosure(turn: Turn) -> None:
    """Withdraw the latest disclosure only: an earlier one keeps the abuse topic in force."""
    if turn.state.safety_category == SafetyCategory.ABUSE:
        turn.state.abuse_disclosure_count -= 1
