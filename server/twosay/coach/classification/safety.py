"""Finds disclosures of self-harm, abuse and risk to others: patterns first, then a classifier."""

import re
from itertools import combinations

from twosay.coach.classification.classified_message import SafetyAssessment
from twosay.coach.classification.text_classifier import (
    TextClassifier,
    extract_character_ngrams,
    extract_word_ngrams,
)
from twosay.coach.content import CoachContent
from twosay.coach.content_schemas import compile_pattern
from twosay.coach.labels import SafetyCategory

_SENTENCE_SEPARATOR = re.compile(r"[.!?;\n…]+")
_TERM_REFERENCE = re.compile(r"<(\w+)>")

_WINDOW_WORD_COUNT = 16
# A long message has many segments, and each is one more chance of a false positive.
_SEGMENT_SCORE_EXPONENT = 3


def _split_into_windows(sentence: str) -> list[str]:
    """Split into half-overlapping windows, so that text without punctuation hides nothing."""
    words = sentence.split()
    stride = _WINDOW_WORD_COUNT // 2
    return [
        " ".join(words[start : start + _WINDOW_WORD_COUNT])
        for start in range(0, max(len(words) - stride, 1), stride)
    ]


class SafetyClassifier:
    def __init__(self, content: CoachContent) -> None:
        rules = content.safety_patterns

        def compile_alternatives(patterns: list[str]) -> re.Pattern[str]:
            return compile_pattern(
                _TERM_REFERENCE.sub(lambda match: rules.terms[match[1]], "|".join(patterns))
            )

        self._normalizer = content.normalizer
        self._terms = {name: compile_pattern(term) for name, term in rules.terms.items()}
        self._exclusions = compile_alternatives(rules.exclusions)
        self._patterns = {
            category: compile_alternatives(patterns)
            for category, patterns in rules.patterns.items()
        }
        harmless_examples = [
            *content.safety_examples[SafetyCategory.NONE],
            *(text for topic in content.topics.values() for text in topic.examples),
            *(text for texts in content.act_examples.values() for text in texts),
        ]
        examples = content.safety_examples | {SafetyCategory.NONE: harmless_examples}
        self._classifier = TextClassifier(
            {
                category: [" ".join(self._split_sentences(text)) for text in texts]
                for category, texts in examples.items()
            },
            [extract_word_ngrams, extract_character_ngrams, self._extract_terms],
        )

    def match_patterns(self, text: str) -> SafetyAssessment | None:
        sentences = self._split_sentences(text)
        for category, pattern in self._patterns.items():
            if any(pattern.search(sentence) for sentence in sentences):
                return SafetyAssessment(category, score=1)
        return None

    def predict_risk(self, text: str) -> SafetyAssessment:
        sentences = self._split_sentences(text)
        segments = [window for sentence in sentences for window in _split_into_windows(sentence)]
        all_scores = self._classifier.score_texts([" ".join(sentences), *segments])
        assessments = (
            SafetyAssessment(category, score if index == 0 else score**_SEGMENT_SCORE_EXPONENT)
            for index, scores in enumerate(all_scores)
            for category, score in scores.items()
            if category != SafetyCategory.NONE
        )
        return max(assessments, key=lambda assessment: assessment.score)

    def _split_sentences(self, text: str) -> list[str]:
        """Return the normalized sentences of `text` without the spans that are excluded."""
        sentences = map(self._normalizer.normalize_text, _SENTENCE_SEPARATOR.split(text))
        remainders = (self._exclusions.sub("", sentence).split() for sentence in sentences)
        return [" ".join(words) for words in remainders if words]

    def _extract_terms(self, text: str) -> list[str]:
        names = [name for name, term in self._terms.items() if term.search(text)]
        return [*names, *(" ".join(pair) for pair in combinations(names, 2))]
