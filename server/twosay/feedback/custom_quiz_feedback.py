"""A custom quiz has no trait tags, so its feedback summarises agreement."""

from collections.abc import Iterator, Sequence

from twosay.feedback.answers import AnsweredQuestion, has_partner_choices, partition_by_match
from twosay.feedback.match_levels import get_match_level
from twosay.feedback.renderer import Renderer
from twosay.feedback.schemas import FeedbackBody, FeedbackSection, FeedbackSectionKind


def compose_custom_quiz_feedback(
    renderer: Renderer, answers: Sequence[AnsweredQuestion]
) -> FeedbackBody:
    return FeedbackBody(
        headline=renderer.render_phrase(f"headline_custom_{get_match_level(answers)}"),
        axes=[],
        sections=list(_compose_sections(renderer, answers)),
        answers=[
            renderer.build_answer(answer, _describe_answer(renderer, answer)) for answer in answers
        ],
    )


def _compose_sections(
    renderer: Renderer, answers: Sequence[AnsweredQuestion]
) -> Iterator[FeedbackSection]:
    if not has_partner_choices(answers):
        yield renderer.build_pending_section("pending_comparison")
        return
    matches, mismatches = partition_by_match(answers)
    if matches:
        summary = _summarize_group(renderer, "custom_matches", matches, len(answers))
        yield renderer.build_section(FeedbackSectionKind.MATCHES, "title_matches", [summary])
    if mismatches:
        summary = _summarize_group(renderer, "custom_mismatches", mismatches, len(answers))
        yield renderer.build_section(
            FeedbackSectionKind.MISMATCHES, "title_custom_mismatches", [summary]
        )
    suggestion = renderer.render_phrase(
        "mismatches_closing" if mismatches else "custom_all_matched"
    )
    yield renderer.build_section(FeedbackSectionKind.SUGGESTION, "title_suggestion", [suggestion])


def _summarize_group(
    renderer: Renderer, key: str, group: Sequence[AnsweredQuestion], question_count: int
) -> str:
    example = group[0]
    return renderer.render_choice_phrase(
        key, example.choice, count=len(group), total=question_count, question=example.question.text
    )


def _describe_answer(renderer: Renderer, answer: AnsweredQuestion) -> str:
    if answer.partner_choice is None:
        return renderer.render_phrase("answer_custom_pending")
    key = "answer_custom_match" if answer.is_match else "answer_custom_mismatch"
    return renderer.render_choice_phrase(key, answer.choice)
