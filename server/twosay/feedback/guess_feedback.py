"""Both sides of a guess session. A guess says nothing about the guesser's own traits."""

from collections.abc import Iterator, Sequence

from twosay.feedback.answers import (
    BankAnswer,
    filter_by_choice,
    has_partner_choices,
    partition_by_match,
)
from twosay.feedback.match_levels import get_match_level
from twosay.feedback.renderer import Renderer
from twosay.feedback.schemas import FeedbackBody, FeedbackSection, FeedbackSectionKind
from twosay.feedback.trait_scores import find_fully_matched_score, find_unanimous_score
from twosay.models.quiz import Choice


def compose_guesser_feedback(renderer: Renderer, guesses: Sequence[BankAnswer]) -> FeedbackBody:
    if has_partner_choices(guesses):
        sections = _compose_outcome_sections(renderer, guesses)
    else:
        sections = _compose_prediction_sections(renderer, guesses)
    return FeedbackBody(
        headline=renderer.render_phrase(f"headline_guesses_{get_match_level(guesses)}"),
        axes=[],
        sections=list(sections),
        answers=[
            renderer.build_answer(guess, _describe_guess(renderer, guess)) for guess in guesses
        ],
    )


def compose_guessed_partner_sections(
    renderer: Renderer, answers: Sequence[BankAnswer]
) -> Iterator[FeedbackSection]:
    """For the user who answered as themselves: each `partner_choice` is a guess about them."""
    if not has_partner_choices(answers):
        yield renderer.build_pending_section("pending_guessed")
        return
    matches, mismatches = partition_by_match(answers)
    if matches:
        # The sections above name the first answers, so start from the last.
        subjects = renderer.join_subjects(matches[::-1])
        sentence = renderer.render_phrase(
            "guessed_correctly", count=len(matches), total=len(answers), subjects=subjects
        )
        yield renderer.build_section(
            FeedbackSectionKind.MATCHES, "title_guessed_correctly", [sentence]
        )
    if mismatches:
        subjects = renderer.join_subjects(mismatches[::-1])
        sentences = [renderer.render_phrase("guessed_wrongly", subjects=subjects)]
        if score := find_unanimous_score(mismatches):
            sentences.append(renderer.render_score_phrase("guessed_wrongly_pole", score))
        sentences.append(renderer.render_phrase("guessed_wrongly_closing"))
        yield renderer.build_section(
            FeedbackSectionKind.MISMATCHES, "title_guessed_wrongly", sentences
        )


def _compose_prediction_sections(
    renderer: Renderer, guesses: Sequence[BankAnswer]
) -> Iterator[FeedbackSection]:
    kinds = {Choice.B: FeedbackSectionKind.ACCEPTED, Choice.A: FeedbackSectionKind.LIMITS}
    for choice, kind in kinds.items():
        if chosen := filter_by_choice(guesses, choice):
            subjects = renderer.join_subjects(chosen)
            yield FeedbackSection(
                kind=kind,
                title=renderer.render_choice_phrase("title_predicted", choice),
                body=renderer.render_phrase("predicted_choice", subjects=subjects),
            )
    yield renderer.build_pending_section("pending_guesser")


def _compose_outcome_sections(
    renderer: Renderer, guesses: Sequence[BankAnswer]
) -> Iterator[FeedbackSection]:
    matches, mismatches = partition_by_match(guesses)
    if matches:
        subjects = renderer.join_subjects(matches)
        sentences = [
            renderer.render_phrase(
                "correct_guesses", count=len(matches), total=len(guesses), subjects=subjects
            )
        ]
        if mismatches and (score := find_fully_matched_score(guesses)):
            sentences.append(renderer.render_score_phrase("correct_guesses_theme", score))
        yield renderer.build_section(
            FeedbackSectionKind.MATCHES, "title_correct_guesses", sentences
        )
    sentences = list(_describe_wrong_guesses(renderer, mismatches))
    yield renderer.build_section(FeedbackSectionKind.MISMATCHES, "title_wrong_guesses", sentences)


def _describe_wrong_guesses(renderer: Renderer, mismatches: Sequence[BankAnswer]) -> Iterator[str]:
    if not mismatches:
        yield renderer.render_phrase("wrong_guesses_none")
        return
    for choice, key in ((Choice.A, "wrong_guesses_choice_a"), (Choice.B, "wrong_guesses_choice_b")):
        if chosen := filter_by_choice(mismatches, choice):
            subjects = renderer.join_subjects(chosen)
            yield renderer.render_choice_phrase(key, choice, subjects=subjects)
    if score := find_unanimous_score(mismatches):
        yield renderer.render_score_phrase("wrong_guesses_pole", score)
    yield renderer.render_phrase("wrong_guesses_closing")


def _describe_guess(renderer: Renderer, guess: BankAnswer) -> str:
    if guess.partner_choice is None:
        return renderer.render_phrase("answer_guess_pending")
    if guess.is_match:
        return renderer.render_phrase("answer_guess_correct")
    return renderer.render_choice_phrase(
        "answer_guess_wrong", guess.choice, discussion_prompt=guess.discussion_prompt
    )
