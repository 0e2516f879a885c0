"""The two sections on what the user accepts (choice B) and where they set limits (choice A)."""

from collections.abc import Iterator, Sequence

from twosay.feedback.answers import BankAnswer, filter_by_choice
from twosay.feedback.content import get_choice_templates
from twosay.feedback.renderer import Renderer
from twosay.feedback.schemas import FeedbackSection, FeedbackSectionKind
from twosay.feedback.trait_scores import find_dominant_score
from twosay.models.quiz import Choice


def compose_choice_section(
    renderer: Renderer, answers: Sequence[BankAnswer], choice: Choice
) -> FeedbackSection:
    quiz = renderer.quiz
    if choice == Choice.A:
        kind, title_key, heading = FeedbackSectionKind.LIMITS, "title_limits", quiz.heading_a
    else:
        kind, title_key, heading = FeedbackSectionKind.ACCEPTED, "title_accepted", quiz.heading_b
    return FeedbackSection(
        kind=kind,
        title=heading.get(renderer.language) if heading else renderer.render_phrase(title_key),
        body=" ".join(_describe_choice(renderer, answers, choice)),
    )


def _describe_choice(
    renderer: Renderer, answers: Sequence[BankAnswer], choice: Choice
) -> Iterator[str]:
    templates = get_choice_templates(renderer.quiz.slug, choice)
    label = renderer.get_label(choice)
    chosen = filter_by_choice(answers, choice)
    if not chosen:
        yield renderer.render_sentence([templates.never_chosen], label=label)
        return

    subjects = renderer.join_subjects(chosen)
    yield renderer.render_sentence(templates.chosen, label=label, subjects=subjects)
    if len(chosen) == 1:
        yield renderer.render_phrase("choice_once", label=label)
    elif len(chosen) == len(answers):
        yield renderer.render_phrase("choice_always")
    elif score := find_dominant_score(chosen):
        key = "choice_theme_all" if len(score.answers) == len(chosen) else "choice_theme_most"
        yield renderer.render_score_phrase(key, score, label=label, total=len(chosen))
    elif 2 * len(chosen) > len(answers):
        yield renderer.render_phrase(
            "choice_majority", label=label, count=len(chosen), total=len(answers)
        )
