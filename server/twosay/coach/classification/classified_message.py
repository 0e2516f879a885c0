from dataclasses import dataclass

from twosay.coach.labels import DialogueAct, SafetyCategory

_MATCH_SCORE = 0.4
_SUSPICION_SCORE = 0.15


@dataclass(frozen=True)
class SafetyAssessment:
    likeliest_risk: SafetyCategory
    score: float

    @property
    def category(self) -> SafetyCategory:
        return self.likeliest_risk if self.score >= _MATCH_SCORE else SafetyCategory.NONE

    @property
    def is_uncertain(self) -> bool:
        return _SUSPICION_SCORE <= self.score < _MATCH_SCORE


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
