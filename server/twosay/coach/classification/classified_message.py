from dataclasses import dataclass

from twosay.coach.labels import DialogueAct, SafetyCategory

# Negative, because a missed disclosure costs more than a false positive.
_MATCH_MARGIN = -0.1
_SUSPICION_MARGIN = -0.45


@dataclass(frozen=True)
class SafetyAssessment:
    likeliest_risk: SafetyCategory
    # By how much the classifier prefers `likeliest_risk` to no risk. Infinite for a pattern match.
    margin: float

    @property
    def category(self) -> SafetyCategory:
        return self.likeliest_risk if self.margin >= _MATCH_MARGIN else SafetyCategory.NONE

    @property
    def is_uncertain(self) -> bool:
        return _SUSPICION_MARGIN <= self.margin < _MATCH_MARGIN


@dataclass(frozen=True)
class ClassifiedMessage:
    text: str
    normalized_text: str
    safety: SafetyAssessment
    act: DialogueAct
    # Ordered from the best topic id to the worst.
    topic_scores: dict[str, float]

    @property
    def best_topic_ids(self) -> list[str]:
        return list(self.topic_scores)[:3]

    @property
    def word_count(self) -> int:
        return len(self.normalized_text.split())
