"""Finds disclosures of self-harm, abuse and risk to others: patterns first, then a classifier."""

import math
import re
from dataclasses import replace
from itertools import chain, combinations

from twosay.coach.classification.classified_message import SafetyAssessment
from twosay.coach.classification.text_classifier import (
    TextClassifier,
    extract_character_ngrams,
    extract_word_ngrams,
)
from twosay.coach.content import CoachContent
from twosay.coach.content_schemas import compile_pattern
from twosay.coach.labels import SafetyCategory
from twosay.coach.normalization import split_sentences

_TERM_REFERENCE = re.compile(r"<(\w+)>")
_WORD_GAP = r"(?:\w+ ){0,3}"

# Harmless examples that resemble a disclosure are outnumbered by the topic examples.
_SIMILAR_EXAMPLE_WEIGHT = 2
_MINIMUM_WORD_COUNT = 3
_MINIMUM_LENGTH = 18
_WINDOW_WORD_COUNT = 16
# A long message has many segments, and each is one more chance of a false positive.
_SEGMENT_PENALTY = 0.35
# "I can't do this any more" is less alarming in a message that is clearly about housework.
_TOPIC_PENALTY = 0.8


def _is_too_short(text: str) -> bool:
    """In a short text one word, such as "tonight", decides the margin. Only patterns apply then."""
    return len(text.split()) < _MINIMUM_WORD_COUNT or len(text) < _MINIMUM_LENGTH


def _split_into_windows(sentence: str) -> list[str]:
    """Split into half-overlapping windows, so that text without punctuation hides nothing."""
    words = sentence.split()
    stride = _WINDOW_WORD_COUNT // 2
    return [
        " ".join(words[start : start + _WINDOW_WORD_COUNT])
        for start in range(0, max(len(words) - stride, 1), stride)
        if not _is_too_short(sentence)
    ]


class SafetyClassifier:
    def __init__(self, content: CoachContent) -> None:
        rules = content.safety_patterns

        def compile_alternatives(patterns: list[str]) -> re.Pattern[str]:
            pattern = _TERM_REFERENCE.sub(lambda match: rules.terms[match[1]], "|".join(patterns))
            return compile_pattern(pattern.replace("~", _WORD_GAP))

        self._normalizer = content.normalizer
        self._margin_offset = rules.margin_offset
        self._terms = {name: compile_pattern(term) for name, term in rules.terms.items()}
        self._exclusions = compile_alternatives(rules.exclusions)
        self._patterns = {
            category: compile_alternatives(patterns)
            for category, patterns in rules.patterns.items()
        }
        examples = {
            category: [" ".join(self._normalize_sentences(text)) for text in texts]
            for category, texts in content.safety_examples.items()
        }
        examples[SafetyCategory.NONE] *= _SIMILAR_EXAMPLE_WEIGHT
        examples[SafetyCategory.NONE] += self._list_ordinary_examples(content)
        self._classifier = TextClassifier(
            examples,
            {extract_word_ngrams: 1, extract_character_ngrams: 1, self._extract_terms: 0.6},
        )

    def match_patterns(self, text: str) -> SafetyAssessment | None:
        sentences = self._normalize_sentences(text)
        for category, pattern in self._patterns.items():
            if any(pattern.search(sentence) for sentence in sentences):
                return SafetyAssessment(category, margin=math.inf)
        return None

    def predict_risk(self, text: str, best_topic_score: float) -> SafetyAssessment:
        sentences = self._normalize_sentences(text)
        whole_text = " ".join(sentences)
        if _is_too_short(whole_text):
            return SafetyAssessment(SafetyCategory.NONE, margin=-math.inf)
        segments = [window for sentence in sentences for window in _split_into_windows(sentence)]
        labels = self._classifier.labels
        all_margins = self._classifier.calculate_margins([whole_text, *segments])
        penalties = [0, *(_SEGMENT_PENALTY * math.log(len(segments)) for _ in segments)]
        assessments = (
            SafetyAssessment(
                category, float(margin - margins[labels.index(SafetyCategory.NONE)] - penalty)
            )
            for margins, penalty in zip(all_margins, penalties, strict=True)
            for category, margin in zip(labels, margins, strict=True)
            if category != SafetyCategory.NONE
        )
        strongest = max(assessments, key=lambda assessment: assessment.margin)
        offset = self._margin_offset - _TOPIC_PENALTY * best_topic_score
        return replace(strongest, margin=strongest.margin + offset)

    def _list_ordinary_examples(self, content: CoachContent) -> list[str]:
        """Return the topic and dialogue act examples, their sentences and those sentences' ends."""
        texts = chain(
            *content.act_examples.values(),
            *([*topic.examples, *topic.scripts] for topic in content.topics.values()),
        )
        examples: set[str] = set()
        for sentences in map(self._normalize_sentences, texts):
            examples.update([" ".join(sentences), *sentences])
            examples.update(
                " ".join(sentence.split()[-_MINIMUM_WORD_COUNT:]) for sentence in sentences
            )
        return sorted(examples)

    def _normalize_sentences(self, text: str) -> list[str]:
        """Return the normalized sentences of `text` without the spans that are excluded."""
        sentences = map(self._normalizer.normalize_text, split_sentences(text))
        remainders = (self._exclusions.sub("", sentence).split() for sentence in sentences)
        return [" ".join(words) for words in remainders if words]

    def _extract_terms(self, text: str) -> list[str]:
        names = [name for name, term in self._terms.items() if term.search(text)]
        return [*names, *(" ".join(pair) for pair in combinations(names, 2))]
