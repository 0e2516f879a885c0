from collections.abc import Mapping
from typing import TypeVar

from twosay.models.quiz import Choice

IdT = TypeVar("IdT")


def find_matches(first: Mapping[IdT, Choice], second: Mapping[IdT, Choice]) -> set[IdT]:
    """Returns the ids of the questions that have the same choice in both mappings."""
    return {question_id for question_id, _ in first.items() & second.items()}


def calculate_match_percent(match_count: int, question_count: int) -> int:
    """Rounds half up, unlike `round`: 5 of 8 is 63."""
    if question_count == 0:
        return 0
    return (200 * match_count + question_count) // (2 * question_count)
