"""Adds a topic's reflections, questions, steps and scripts to a reply, each at most once."""

from twosay.coach.blocks import CoachScriptBlock
from twosay.coach.content_schemas import Guidance
from twosay.coach.dialogue.answer_matching import find_matching_answer
from twosay.coach.dialogue.state import Prompt, Stage
from twosay.coach.dialogue.turn import GENERAL_TOPIC_ID, Turn


def acknowledge_detail(turn: Turn) -> bool:
    """Respond to the answer, feeling or circumstance in the message. Return whether it had one."""
    matching_lines = (
        line
        for acknowledgement in turn.content.acknowledgements
        if acknowledgement.pattern.search(turn.message.normalized_text)
        and (acknowledgement.is_safe_after_abuse or not turn.has_disclosed_abuse)
        for line in turn.history.filter_unused(acknowledgement.lines)
    )
    line = turn.intent.response or next(matching_lines, None)
    if line:
        turn.history.mark_used(line)
        turn.add_text(line)
    return line is not None


def acknowledge_message(turn: Turn) -> bool:
    """Respond to what the coach recognises in the message. Return whether there was anything."""
    return bool(turn.blocks) or acknowledge_detail(turn)


def ask_for_detail(turn: Turn) -> None:
    turn.add_phrase("follow_up")
    turn.state.prompt = Prompt.DETAIL


def add_reflection(turn: Turn) -> None:
    for guidance in _list_guidance(turn):
        if reflection := turn.take_relevant_line(guidance.reflections):
            turn.add_text(reflection)
            return
    turn.add_phrase("acknowledgement")


def skip_answered_questions(turn: Turn, guidance: Guidance) -> None:
    """Skip the questions that the message answers already, except those that screen for a risk."""
    for question in guidance.questions:
        answers = question.quick_replies
        is_screening = any(answer.risk for answer in answers)
        if not is_screening and find_matching_answer(turn.message, answers, turn.content):
            turn.history.mark_used(question.text)


def ask_question(turn: Turn, stage: Stage) -> None:
    unused_questions = (
        question
        for guidance in _list_guidance(turn)
        for question in guidance.questions
        if not turn.history.is_used(question.text)
    )
    question = next(unused_questions, None)
    if question is None:
        suggest_step(turn)
        return
    turn.history.mark_used(question.text)
    turn.add_text(question.text, is_new_paragraph=True)
    turn.state.stage = stage
    turn.state.prompt = Prompt.QUESTION
    turn.state.quick_replies = [*question.quick_replies, *turn.get_quick_replies("advice")]


def suggest_step(turn: Turn) -> None:
    turn.state.stage = Stage.SUGGEST
    for guidance in _list_guidance(turn):
        if step := turn.take_relevant_line(guidance.steps):
            turn.add_phrase("step", step=step, is_new_paragraph=True)
            turn.add_phrase("step_question", is_new_paragraph=True)
            turn.state.prompt = Prompt.STEP
            turn.state.suggested_step = step
            return
    turn.add_phrase("steps_exhausted")


def suggest_script(turn: Turn, introduction_key: str = "script") -> None:
    turn.state.stage = Stage.SUGGEST
    if script := _take_discussion_prompt(turn):
        # The state outlives the session, so the step does not quote its question.
        turn.state.suggested_step = turn.format_phrase("discussion_as_step")
    elif script := _take_script(turn):
        turn.state.suggested_step = script
    else:
        turn.add_phrase("scripts_exhausted")
        return
    turn.add_phrase(introduction_key)
    turn.blocks.append(CoachScriptBlock(text=script))
    turn.state.prompt = Prompt.SCRIPT


def _take_discussion_prompt(turn: Turn) -> str | None:
    citation = turn.citation
    if citation is None or not citation.answer.discussion_prompt or turn.has_disclosed_abuse:
        return None
    turn.record_citation(citation)
    return turn.take_relevant_line([citation.answer.discussion_prompt])


def _take_script(turn: Turn) -> str | None:
    scripts = (turn.take_relevant_line(guidance.scripts) for guidance in _list_guidance(turn))
    return next(filter(None, scripts), None)


def _list_guidance(turn: Turn) -> list[Guidance]:
    """Return the topic's guidance, then the general guidance for when that is used up."""
    if turn.has_disclosed_abuse:
        return [turn.guidance]
    return [turn.guidance, turn.content.internal_topics[GENERAL_TOPIC_ID]]
