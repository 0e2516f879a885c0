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
_QUOTABLE_WORD_COUNTS = range(4, 15)


def advance_stage(turn: Turn) -> None:
    """Continue the topic after the user has said more about it."""
    stage = turn.state.stage
    if stage is None:
        is_internal_topic = turn.topic.id in turn.content.internal_topics
        if turn.message.word_count >= _DETAILED_WORD_COUNT or is_internal_topic:
            acknowledge_detail(turn)
        add_reflection(turn)
        cite_relevant_answer(turn)
        skip_answered_questions(turn)
        ask_question(turn, Stage.EXPLORE)
        return
    if not acknowledge_message(turn):
        if turn.previous_state.prompt == Prompt.DETAIL:
            turn.add_phrase("follow_up.answered")
        elif turn.message.word_count in _QUOTABLE_WORD_COUNTS:
            ask_for_detail(turn)
            return
        else:
            add_reflection(turn)
    if stage == Stage.EXPLORE and turn.citation:
        _add_answer_feedback(turn)
        suggest_script(turn, "script_offer")
    # Advice straight after an expressed feeling reads as brushing it aside.
    elif stage != Stage.REFLECT or turn.intent.act == DialogueAct.EXPRESS_EMOTION:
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


def _add_answer_feedback(turn: Turn) -> None:
    if turn.citation and turn.citation.answer.own_feedback:
        turn.record_citation(turn.citation)
        turn.add_text(turn.citation.answer.own_feedback)


def _has_unused_script(turn: Turn) -> bool:
    return bool(turn.history.filter_unused(turn.guidance.scripts))
