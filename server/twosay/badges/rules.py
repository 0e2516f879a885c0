from dataclasses import dataclass
from enum import StrEnum, auto


class Metric(StrEnum):
    COUPLE_SESSIONS = auto()
    BEST_MATCH_PERCENT = auto()
    LOW_MATCH_SESSIONS = auto()
    GUESS_SESSIONS = auto()
    PERFECT_GUESSES = auto()
    PERFECT_GUESSERS = auto()
    CUSTOM_SESSIONS = auto()
    CUSTOM_AUTHORS = auto()
    STREAK_DAYS = auto()
    FAMILIES_PLAYED = auto()
    CATEGORIES_PLAYED = auto()
    MATCHING_ANSWERS = auto()
    DISCUSSED_MISMATCHES = auto()
    DAYS_TOGETHER = auto()
    # The remaining metrics are 0 or 1.
    LINKED = auto()
    PHOTO_ADDED = auto()
    START_DATE_SET = auto()
    ANNIVERSARY = auto()


Metrics = dict[Metric, int]


@dataclass(frozen=True)
class Rule:
    metric: Metric
    threshold: int

    def is_satisfied(self, metrics: Metrics) -> bool:
        return metrics[self.metric] >= self.threshold


def parse_rule_key(rule_key: str) -> Rule:
    """rule_key has the form METRIC:THRESHOLD, such as "streak_days:7"."""
    metric, threshold = rule_key.split(":")
    return Rule(Metric(metric), int(threshold))
