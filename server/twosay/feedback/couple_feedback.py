"""The sections that compare both partners' own answers in a couple or daily session."""

from collections.abc import Iterator, Sequence

from twosay.feedback.answers import (
    BankAnswer,
    filter_by_choice,
    has_partner_choices,
    partition_by_match,
)
from twosay.feedback.renderer import MAX_LISTED_SUBJECT_COUNT, Renderer
from twosay.feedback.schemas import FeedbackSection, FeedbackSectionKind
from twosay.feedback.trait_scores import find_fully_matched_score, score_traits
from twosay.models.quiz import Choice


def compose_couple_sections(
    renderer: Renderer, answers: Sequence[BankAnswer]
) -> Iterator[FeedbackSection]:
    if not has_partner_choices(answers):
        yield renderer.build_pending_section("pending_comparison")
        return
    matches, mismatches = partition_by_match(answers)
    if matches:
        sentences = list(_describe_matches(renderer, matches))
        if not mismatches:
            sentences.append(renderer.render_phrase("matches_all"))
        elif score := find_fully_matched_score(answers):
            sentences.append(renderer.render_score_phrase("matches_theme", score))
        yield renderer.build_section(FeedbackSectionKind.MATCHES, "title_matches", sentences)
    if mismatches:
        sentences = [] if matches else [renderer.render_phrase("mismatches_all")]
        sentences += _describe_mismatches(renderer, mismatches)
        yield renderer.build_section(FeedbackSectionKind.MISMATCHES, "title_mismatches", sentences)


def _describe_matches(renderer: Renderer, matches: Sequence[BankAnswer]) -> Iterator[str]:
    for choice, key in ((Choice.B, "matches_choice_b"), (Choice.A, "matches_choice_a")):
        if chosen := filter_by_choice(matches, choice):
            # The sections above name the first answers, so the last is the least likely repeat.
            subjects = renderer.join_subjects(chosen[-1:])
            yield renderer.render_choice_phrase(key, choice, subjects=subjects)


def _describe_mismatches(renderer: Renderer, mismatches: Sequence[BankAnswer]) -> Iterator[str]:
    is_truncated = len(mismatches) > MAX_LISTED_SUBJECT_COUNT
    yield renderer.render_phrase(
        "mismatches_sampled" if is_truncated else "mismatches_listed",
        subjects=renderer.join_subjects(mismatches),
        total=len(mismatches),
    )
    if len(mismatches) > 1:
        yield from _describe_mismatch_pattern(renderer, mismatches)
    yield renderer.render_phrase("mismatches_closing")


def _describe_mismatch_pattern(
    renderer: Renderer, mismatches: Sequence[BankAnswer]
) -> Iterator[str]:
    score, *other_scores = score_traits(mismatches)
    first_choice = mismatches[0].choice
    if score.is_pattern:
        key = "mismatches_theme_some" if other_scores else "mismatches_theme_all"
        yield renderer.render_score_phrase(key, score)
        if not score.minority_answers:
            yield renderer.render_score_phrase("mismatches_poles", score)
    elif all(mismatch.choice == first_choice for mismatch in mismatches):
        yield renderer.render_choice_phrase("mismatches_same_choice", first_choice)
    else:
        yield renderer.render_phrase("mismatches_scattered")
