from collections.abc import Sequence
from enum import StrEnum

from twosay.feedback.answers import AnsweredQuestion, has_partner_choices
from twosay.quiz_sessions.scoring import calculate_match_percent

MIN_PERCENT_FOR_MOST = 70
MIN_PERCENT_FOR_SOME = 40


class MatchLevel(StrEnum):
    """Selects the headline where there are no trait axes. Each value ends a phrase key."""

    PENDING = "pending"
    ALL = "all"
    MOST = "most"
    SOME = "some"
    FEW = "few"


def get_match_level(answers: Sequence[AnsweredQuestion]) -> MatchLevel:
    if not has_partner_choices(answers):
        return MatchLevel.PENDING
    match_count = sum(answer.is_match for answer in answers)
    if match_count == len(answers):
        return MatchLevel.ALL
    match_percent = calculate_match_percent(match_count, len(answers))
    if match_percent >= MIN_PERCENT_FOR_MOST:
        return MatchLevel.MOST
    return MatchLevel.SOME if match_percent >= MIN_PERCENT_FOR_SOME else MatchLevel.FEW
