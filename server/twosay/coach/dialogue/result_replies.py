"""Answers to questions about the user's results as a whole."""

from collections import Counter

from twosay.coach.blocks import CoachQuizBlock
from twosay.coach.dialogue.citations import add_result_card, discuss_answer, take_citation
from twosay.coach.dialogue.state import Prompt
from twosay.coach.dialogue.turn import MISMATCH_TOPIC_ID, Turn
from twosay.coach.user_context import Citation
from twosay.quiz_sessions.scoring import calculate_match_percent


def summarize_results(turn: Turn) -> None:
    results = turn.context.results
    if not results:
        turn.add_phrase("results.none")
        _add_quiz_card(turn)
        return
    _add_clearest_traits(turn)
    _add_match_rate(turn)
    _add_guess_rate(turn)
    turn.add_phrase("results.latest")
    latest_answers = sorted(results[0].answers, key=lambda answer: not answer.is_mismatch)
    add_result_card(turn, Citation(results[0], latest_answers[0]))
    turn.add_phrase("results.next_shared" if _list_compared(turn) else "results.next_solo")


def describe_mismatch(turn: Turn) -> None:
    compared = _list_compared(turn)
    mismatches = [citation for citation in compared if citation.answer.is_mismatch]
    if not mismatches:
        _explain_missing_citations(turn, "comparison.no_mismatch")
        return
    if turn.state.topic_id != MISMATCH_TOPIC_ID:
        _add_match_rate(turn)
    turn.add_phrase("comparison.mismatch", mismatch_count=len(mismatches))
    mismatches.sort(key=lambda citation: citation.result.match_percent or 0)
    discuss_answer(turn, take_citation(turn, mismatches))


def describe_match(turn: Turn) -> None:
    matches = [citation for citation in _list_compared(turn) if not citation.answer.is_mismatch]
    if not matches:
        _explain_missing_citations(turn, "comparison.no_match")
        return
    matches.sort(key=lambda citation: citation.result.match_percent or 0, reverse=True)
    citation = take_citation(turn, matches)
    _add_match_rate(turn)
    add_result_card(turn, citation)
    turn.add_phrase(
        "comparison.match",
        question=citation.answer.quotable_text,
        own_answer=citation.answer.own_answer,
    )


def recommend_quiz(turn: Turn) -> None:
    turn.add_phrase("quiz.for_topic" if turn.topic.quiz_slugs else "quiz.any")
    _add_quiz_card(turn)
    turn.add_phrase("quiz.linked" if turn.context.partner_name else "quiz.solo")


def _list_compared(turn: Turn) -> list[Citation]:
    return [citation for citation in turn.context.list_citations() if citation.answer.is_compared]


def _explain_missing_citations(turn: Turn, phrase_key: str) -> None:
    if turn.context.partner_name is None:
        turn.add_phrase("comparison.not_linked")
        return
    _add_match_rate(turn)
    turn.add_phrase(phrase_key if _list_compared(turn) else "comparison.none")
    _add_quiz_card(turn)


def _add_clearest_traits(turn: Turn) -> None:
    answers = [citation.answer for citation in turn.context.list_citations()]
    pole_counts = Counter(
        (answer.trait_tag, answer.own_trait_pole) for answer in answers if answer.own_trait_pole
    )
    answer_counts = Counter(tag for tag, _ in pole_counts.elements())
    margins = Counter(
        {(tag, pole): 2 * count - answer_counts[tag] for (tag, pole), count in pole_counts.items()}
    )
    clearest = [key for key, margin in margins.most_common(2) if margin >= 2]
    phrase_keys = ("results.first_trait", "results.second_trait")
    for (tag, pole), phrase_key in zip(clearest, phrase_keys, strict=False):
        turn.add_phrase(
            phrase_key,
            pole=pole,
            pole_count=pole_counts[tag, pole],
            answer_count=answer_counts[tag],
        )
    if pole_counts and not clearest:
        turn.add_phrase("results.mixed_traits")


def _add_match_rate(turn: Turn) -> None:
    outcomes = [not citation.answer.is_mismatch for citation in _list_compared(turn)]
    _add_rate(turn, "results.match_rate", outcomes)


def _add_guess_rate(turn: Turn) -> None:
    answers = (citation.answer for citation in turn.context.list_citations())
    outcomes = [
        answer.prediction == answer.partner_answer for answer in answers if answer.prediction
    ]
    _add_rate(turn, "results.guess_rate", outcomes)


def _add_rate(turn: Turn, phrase_key: str, outcomes: list[bool]) -> None:
    if outcomes:
        turn.cites_shared_results = True
        turn.add_phrase(
            phrase_key,
            partner=turn.context.partner_name,
            match_count=sum(outcomes),
            question_count=len(outcomes),
            percent=calculate_match_percent(sum(outcomes), len(outcomes)),
        )


def _add_quiz_card(turn: Turn) -> None:
    """Prefer the topic's quizzes, and among those the ones that are not in the recent results."""
    played_slugs = {result.quiz_slug for result in turn.context.results}
    quizzes = {quiz.slug: quiz for quiz in turn.context.quizzes}
    slugs = [slug for slug in turn.topic.quiz_slugs if slug in quizzes] or list(quizzes)
    if slugs:
        turn.state.prompt = Prompt.QUIZ
        slugs.sort(key=played_slugs.__contains__)
        quiz = quizzes[turn.history.take_least_recent(slugs)]
        turn.blocks.append(
            CoachQuizBlock(
                quiz_id=quiz.id, quiz_slug=quiz.slug, title=quiz.title, caption=quiz.description
            )
        )
