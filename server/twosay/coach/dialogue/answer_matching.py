"""Finds the quick reply that a typed answer stands for."""

import re
from collections.abc import Sequence

from twosay.coach.classification.classified_message import ClassifiedMessage
from twosay.coach.content import CoachContent
from twosay.coach.content_schemas import QuickReply


def find_matching_answer(
    message: ClassifiedMessage, answers: Sequence[QuickReply], content: CoachContent
) -> QuickReply | None:
    """Return the answer with the longest match in `message`, or None for no match or a tie."""
    lengths = [_measure_match(message, answer, content) for answer in answers]
    longest = max(lengths, default=0)
    return answers[lengths.index(longest)] if longest and lengths.count(longest) == 1 else None


def _measure_match(message: ClassifiedMessage, answer: QuickReply, content: CoachContent) -> int:
    # A stored dialogue state can name a cue that a later release has removed.
    patterns = [content.answer_cues[name] for name in answer.cues if name in content.answer_cues]
    lengths = [
        len(match[0])
        for pattern in patterns
        for match in pattern.finditer(message.normalized_text)
        if not _is_negated(match, content.lexicon.negation)
    ]
    if _repeats_answer(message, answer, content):
        lengths.append(len(answer.text))
    return max(lengths, default=0)


def _is_negated(match: re.Match[str], negation: re.Pattern[str]) -> bool:
    """English negates in the two words before a match, Turkish in its suffix or the next word."""
    preceding_words = match.string[: match.start()].split()[-2:]
    following_words = match.string[match.start() :].split()[: len(match[0].split()) + 1]
    surroundings = " ".join([*preceding_words, *following_words])
    return bool(negation.search(surroundings)) and not negation.search(match[0])


def _repeats_answer(message: ClassifiedMessage, answer: QuickReply, content: CoachContent) -> bool:
    negation = content.lexicon.negation
    is_answer_negated = bool(negation.search(content.normalizer.normalize_text(answer.text)))
    answer_stems = content.get_content_stems(answer.text)
    return (
        bool(answer_stems)
        and answer_stems <= content.get_content_stems(message.text)
        and is_answer_negated == bool(negation.search(message.normalized_text))
    )
