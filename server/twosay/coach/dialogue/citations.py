"""Brings single quiz answers into the conversation."""

from twosay.coach.blocks import CoachResultBlock
from twosay.coach.dialogue.guidance import ask_question
from twosay.coach.dialogue.state import Stage
from twosay.coach.dialogue.topic_tracking import start_topic
from twosay.coach.dialogue.turn import GENERAL_TOPIC_ID, MISMATCH_TOPIC_ID, Turn
from twosay.coach.user_context import AnswerSummary, Citation

_GUESS_TOPIC_ID = "guess"


def cite_relevant_answer(turn: Turn) -> None:
    """Add the uncited answer that bears most on the topic, if there is one."""
    topic = turn.topic

    def count_shared_stems(citation: Citation) -> int:
        question_stems = turn.content.get_content_stems(citation.answer.question_text)
        return len(question_stems.intersection(turn.state.topic_stems))

    def rank_citation(citation: Citation) -> tuple[bool, bool, int]:
        return (
            citation.answer.is_mismatch,
            citation.result.quiz_slug == topic.quiz_slugs[0],
            count_shared_stems(citation),
        )

    candidates = (
        citation
        for citation in turn.context.list_citations()
        if citation.result.quiz_slug in topic.quiz_slugs
        and citation.answer.trait_tag in topic.trait_tags
        and citation.answer.own_answer is not None
        and not turn.history.is_used(citation.key)
        # An agreement on another matter says nothing about the problem.
        and (_get_kind(citation.answer) != "match" or count_shared_stems(citation) > 0)
    )
    if citation := max(candidates, key=rank_citation, default=None):
        turn.history.mark_used(citation.key)
        turn.add_phrase(f"citation.{_get_kind(citation.answer)}")
        add_result_card(turn, citation)


def discuss_answer(turn: Turn, citation: Citation) -> None:
    """Make one answer the subject of the conversation."""
    answer = citation.answer
    other_topic_id = _GUESS_TOPIC_ID if citation.result.is_guess else GENERAL_TOPIC_ID
    start_topic(turn, MISMATCH_TOPIC_ID if answer.is_mismatch else other_topic_id)
    turn.state.cited_answer = (citation.result.quiz_session_id, answer.question_id)
    turn.history.mark_used(citation.key)
    add_result_card(turn, citation)
    turn.add_phrase(
        f"answer.{_get_kind(answer)}",
        question=answer.quotable_text,
        own_answer=answer.own_answer,
        prediction=answer.prediction,
        partner=turn.context.partner_name,
        partner_answer=answer.partner_answer,
    )
    ask_question(turn, Stage.EXPLORE)


def take_citation(turn: Turn, citations: list[Citation]) -> Citation:
    citations_by_key = {citation.key: citation for citation in citations}
    return citations_by_key[turn.history.take_least_recent(list(citations_by_key))]


def add_result_card(turn: Turn, citation: Citation) -> None:
    result, answer = citation.result, citation.answer
    mode = "solo" if result.match_percent is None else "guess" if result.is_guess else "shared"
    turn.record_citation(citation)
    turn.blocks.append(
        CoachResultBlock(
            session_id=result.quiz_session_id,
            quiz_slug=result.quiz_slug,
            title=turn.format_phrase(
                f"card_title.{mode}", quiz=result.quiz_title, percent=result.match_percent
            ),
            caption=turn.format_phrase(
                f"card_caption.{_get_kind(answer)}",
                subject=answer.subject,
                own_answer=answer.own_answer,
            ),
        )
    )


def _get_kind(answer: AnswerSummary) -> str:
    if answer.prediction is not None:
        return "prediction"
    if answer.is_compared:
        return "mismatch" if answer.is_mismatch else "match"
    return "own"
