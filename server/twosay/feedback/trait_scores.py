"""Finds the patterns in a set of answers. Every claim in the feedback rests on one of these."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from twosay.feedback.answers import BankAnswer
from twosay.models.quiz import Trait

MIN_AXIS_COUNT = 2
MAX_AXIS_COUNT = 3
MIN_PATTERN_ANSWER_COUNT = 2


def calculate_axis_position(high_pole_count: int, answer_count: int) -> float:
    """Adds half an answer to each pole, so that a position nears 0 or 1 only with many answers."""
    return round((high_pole_count + 0.5) / (answer_count + 1), 3)


@dataclass(frozen=True)
class TraitScore:
    trait: Trait
    answers: list[BankAnswer]

    @property
    def position(self) -> float:
        high_pole_count = sum(answer.is_high_pole for answer in self.answers)
        return calculate_axis_position(high_pole_count, len(self.answers))

    @property
    def is_high_pole(self) -> bool:
        return self.position > 0.5

    @property
    def minority_answers(self) -> list[BankAnswer]:
        return [answer for answer in self.answers if answer.is_high_pole != self.is_high_pole]

    @property
    def margin(self) -> int:
        return len(self.answers) - 2 * len(self.minority_answers)

    @property
    def is_mixed(self) -> bool:
        """Whether fewer than two thirds of the answers point to one pole."""
        return 3 * len(self.minority_answers) > len(self.answers)

    @property
    def is_pattern(self) -> bool:
        return len(self.answers) >= MIN_PATTERN_ANSWER_COUNT


def score_traits(answers: Sequence[BankAnswer]) -> list[TraitScore]:
    """Returns one score per trait, in descending order of answer count."""
    answers_by_tag = defaultdict[str, list[BankAnswer]](list)
    for answer in answers:
        answers_by_tag[answer.trait.tag].append(answer)
    groups = sorted(answers_by_tag.values(), key=len, reverse=True)
    return [TraitScore(group[0].trait, group) for group in groups]


def select_clearest_scores(answers: Sequence[BankAnswer]) -> list[TraitScore]:
    """A trait with a single answer is selected only if too few traits have more."""
    scores = sorted(
        score_traits(answers),
        key=lambda score: (score.is_pattern, score.margin, -len(score.minority_answers)),
        reverse=True,
    )
    patterns = [score for score in scores if score.is_pattern]
    return (patterns if len(patterns) >= MIN_AXIS_COUNT else scores)[:MAX_AXIS_COUNT]


def find_dominant_score(answers: Sequence[BankAnswer]) -> TraitScore | None:
    """Returns the score of the trait that covers more than half of two or more `answers`."""
    for score in score_traits(answers):
        if score.is_pattern and 2 * len(score.answers) > len(answers):
            return score
    return None


def find_unanimous_score(answers: Sequence[BankAnswer]) -> TraitScore | None:
    """Returns the score of a trait whose two or more `answers` all point to one pole."""
    for score in score_traits(answers):
        if score.is_pattern and not score.minority_answers:
            return score
    return None


def find_fully_matched_score(answers: Sequence[BankAnswer]) -> TraitScore | None:
    """Returns the score of a trait whose two or more `answers` all match the partner's."""
    for score in score_traits(answers):
        if score.is_pattern and all(answer.is_match for answer in score.answers):
            return score
    return None
