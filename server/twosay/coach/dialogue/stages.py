"""Moves a topic through its stages: explore, reflect, suggest, follow up."""

from twosay.coach.dialogue.citations import cite_relevant_answer
from twosay.coach.dialogue.guidance import (
    acknowledge_detail,
    acknowledge_message,
    add_reflection,
    ask_for_detail,
    ask_question,
    skip_answered_questions,
    suggest_script,
    suggest_step,
)
from twosay.coach.dialogue.state import Prompt, Stage
from twosay.coach.dialogue.turn import Turn
from twosay.coach.labels import DialogueAct

_DETAILED_WORD_COUNT = 16
_FOLLOW_UP_WORD_COUNTS = range(4, 15)


def advance_stage(turn: Turn) -> None:
    """Continue the topic after the user has said more about it."""
    stage = turn.state.stage
    if stage is None:
        _introduce_topic(turn)
        return
    if not acknowledge_message(turn):
        if _needs_follow_up(turn):
            ask_for_detail(turn)
            return
        add_reflection(turn)
    # Advice straight after an expressed feeling or doubt reads as brushing it aside.
    defers_advice = turn.intent.act in (DialogueAct.EXPRESS_EMOTION, DialogueAct.UNSURE)
    if stage == Stage.EXPLORE and turn.citation:
        _add_answer_feedback(turn)
        suggest_script(turn, "script_offer")
    elif defers_advice and not _has_unused_question(turn):
        turn.add_phrase("listening")
    elif stage != Stage.REFLECT or defers_advice:
        ask_question(turn, Stage.REFLECT)
    elif turn.state.suggested_step in turn.guidance.steps and _has_unused_script(turn):
        suggest_script(turn, "script_offer")
    else:
        suggest_step(turn)


def agree_on_step(turn: Turn) -> None:
    turn.state.agreed_step = turn.state.suggested_step
    turn.state.stage = Stage.FOLLOW_UP
    if turn.content.lexicon.time_reference.search(turn.message.normalized_text):
        turn.add_phrase("step_scheduled")
    else:
        turn.add_phrase("step_agreed")
        turn.state.prompt = Prompt.STEP_TIME


def review_step(turn: Turn) -> None:
    turn.add_phrase("step_review", step=turn.state.agreed_step)
    turn.state.prompt = Prompt.STEP_OUTCOME
    turn.state.is_review_due = False


def postpone_step(turn: Turn) -> None:
    turn.add_phrase("step_postponed")
    turn.state.suggested_step = turn.state.agreed_step
    turn.state.prompt = Prompt.STEP
    turn.state.is_review_due = False


def acknowledge_success(turn: Turn) -> None:
    turn.state.agreed_step = None
    turn.state.stage = Stage.FOLLOW_UP
    turn.add_phrase("share_success")
    turn.state.prompt = Prompt.SUCCESS_CAUSE


def replace_suggestion(turn: Turn, act: DialogueAct) -> None:
    if act != DialogueAct.ASK_ALTERNATIVE:
        turn.state.agreed_step = None
        if act == DialogueAct.REJECT_ADVICE or not acknowledge_detail(turn):
            turn.add_phrase(act)
    is_script = turn.previous_state.prompt == Prompt.SCRIPT
    if is_script and act != DialogueAct.ALREADY_TRIED and _has_unused_script(turn):
        suggest_script(turn)
    else:
        suggest_step(turn)


def _introduce_topic(turn: Turn) -> None:
    is_internal_topic = turn.topic.id in turn.content.internal_topics
    # A reflection responds to the topic, which leaves a later message about it unanswered.
    is_continuation = bool(turn.previous_state.candidate_scores) and not turn.is_quick_reply
    if is_continuation or is_internal_topic:
        if not acknowledge_detail(turn):
            add_reflection(turn)
    else:
        if turn.message.word_count >= _DETAILED_WORD_COUNT:
            acknowledge_detail(turn)
        add_reflection(turn)
    cite_relevant_answer(turn)
    skip_answered_questions(turn, turn.guidance)
    ask_question(turn, Stage.EXPLORE)


def _needs_follow_up(turn: Turn) -> bool:
    return (
        turn.previous_state.prompt != Prompt.DETAIL
        and turn.intent.act != DialogueAct.EXPRESS_EMOTION
        and turn.message.word_count in _FOLLOW_UP_WORD_COUNTS
        # Some follow-up questions treat the partner's words as one of two valid views.
        and not turn.has_disclosed_abuse
    )


def _add_answer_feedback(turn: Turn) -> None:
    if turn.citation and turn.citation.answer.own_feedback:
        turn.record_citation(turn.citation)
        turn.add_text(turn.citation.answer.own_feedback)


def _has_unused_question(turn: Turn) -> bool:
    return bool(turn.history.filter_unused(question.text for question in turn.guidance.questions))


def _has_unused_script(turn: Turn) -> bool:
    return bool(turn.history.filter_unused(turn.guidance.scripts))
