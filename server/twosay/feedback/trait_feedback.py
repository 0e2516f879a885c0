"""The parts that describe the user's clearest trait axes. `scores` is ordered clearest first."""

from collections.abc import Sequence
from itertools import product

from twosay.feedback.content import PoleTemplates, get_trait_templates
from twosay.feedback.renderer import Renderer
from twosay.feedback.schemas import FeedbackAxis, FeedbackSection, FeedbackSectionKind
from twosay.feedback.trait_scores import TraitScore
from twosay.localization import Language, LocalizedText


def compose_trait_headline(renderer: Renderer, scores: Sequence[TraitScore]) -> str:
    match [score for score in scores if not score.is_mixed]:
        case [first, second, *_]:
            first_clause, second_clause = _select_clause_pair(renderer, first, second)
            return renderer.render_phrase(
                "headline_two_traits",
                first=renderer.render_trait_text([first_clause], first.trait),
                second=renderer.render_trait_text([second_clause], second.trait),
            )
        case [first]:
            clause = renderer.render_trait_text(_get_pole_templates(first).headlines, first.trait)
            return renderer.render_phrase("headline_one_trait", first=clause)
        case _:
            return renderer.render_phrase("headline_mixed")


def build_axis(score: TraitScore, language: Language) -> FeedbackAxis:
    return FeedbackAxis(
        trait_tag=score.trait.tag,
        name=score.trait.name.get(language),
        low_pole=score.trait.low_pole.get(language),
        high_pole=score.trait.high_pole.get(language),
        position=score.position,
    )


def compose_traits_section(renderer: Renderer, scores: Sequence[TraitScore]) -> FeedbackSection:
    paragraphs = [_describe_score(renderer, score) for score in scores]
    if not all(score.is_pattern for score in scores):
        paragraphs.append(renderer.render_phrase("trait_single_answer"))
    return FeedbackSection(
        kind=FeedbackSectionKind.TRAITS,
        title=renderer.render_phrase("title_traits"),
        body="\n\n".join(paragraphs),
    )


def compose_suggestion_section(renderer: Renderer, scores: Sequence[TraitScore]) -> FeedbackSection:
    score = next((score for score in scores if not score.is_mixed), None)
    if score is None:
        sentence = renderer.render_phrase("suggestion_mixed")
    else:
        sentence = renderer.render_trait_text([_get_pole_templates(score).suggestion], score.trait)
    return renderer.build_section(FeedbackSectionKind.SUGGESTION, "title_suggestion", [sentence])


def _select_clause_pair(
    renderer: Renderer, first: TraitScore, second: TraitScore
) -> tuple[LocalizedText, LocalizedText]:
    """Avoids a repeated verb, as in "You like X, and like Y"."""
    pairs = list(
        product(_get_pole_templates(first).headlines, _get_pole_templates(second).headlines)
    )
    renderer.random.shuffle(pairs)
    return min(pairs, key=lambda pair: len(_get_words(pair[0]) & _get_words(pair[1])))


def _get_words(text: LocalizedText) -> set[str]:
    return {word for language in Language for word in text.get(language).split()}


def _describe_score(renderer: Renderer, score: TraitScore) -> str:
    if score.is_mixed:
        return renderer.render_trait_text(get_trait_templates(score.trait.tag).mixed, score.trait)
    description = renderer.render_trait_text(_get_pole_templates(score).descriptions, score.trait)
    exceptions = score.minority_answers
    if not exceptions:
        return description
    # On its own, the description would contradict the answers that point to the other pole.
    qualification = renderer.render_choice_phrase(
        "trait_one_exception" if len(exceptions) == 1 else "trait_exceptions",
        exceptions[0].choice,
        subjects=renderer.join_subjects(exceptions),
    )
    return f"{description} {qualification}"


def _get_pole_templates(score: TraitScore) -> PoleTemplates:
    templates = get_trait_templates(score.trait.tag)
    return templates.high if score.is_high_pole else templates.low
