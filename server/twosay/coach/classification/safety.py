"""Finds disclosures of self-harm, abuse and risk to others: patterns first, then a classifier."""

import math
import re
from itertools import chain, combinations

from twosay.coach.classification.classified_message import SafetyAssessment
from twosay.coach.classification.text_classifier import (
    TextClassifier,
    extract_character_ngrams,
    extract_stem_skip_grams,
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
# Each segment of a long message is one more chance of a false positive. Both penalties are
# multiplied by the logarithm of the segment count.
_SEGMENT_PENALTY = 1.2
_WHOLE_TEXT_PENALTY = 0.3
# "I can't do this any more" is less alarming in a message that is clearly about housework.
_TOPIC_PENALTY = 1.0


def _is_too_short(text: str) -> bool:
    """In a short text one word, such as "tonight", decides the margin. Only patterns apply then."""
    return len(text.split()) < _MINIMUM_WORD_COUNT or len(text) < _MINIMUM_LENGTH


def _split_into_windows(sentence: str) -> list[str]:
    """Split into half-overlapping windows, so that text without punctuation hides nothing."""
    if _is_too_short(sentence):
        return []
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
            pattern = _TERM_REFERENCE.sub(lambda match: rules.terms[match[1]], "|".join(patterns))
            return compile_pattern(pattern.replace("~", _WORD_GAP))

        self._normalizer = content.normalizer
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
            {
                extract_word_ngrams: 1,
                extract_character_ngrams: 1,
                extract_stem_skip_grams: 0.8,
                self._extract_terms: 0.6,
            },
            minimum_text_count=2,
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
        topic_penalty = _TOPIC_PENALTY * best_topic_score
        length_factor = math.log(max(len(segments), 1))
        segment_penalty = topic_penalty + _SEGMENT_PENALTY * length_factor
        assessments = [
            self._assess_text(whole_text, topic_penalty + _WHOLE_TEXT_PENALTY * length_factor),
            *(self._assess_text(segment, segment_penalty) for segment in segments),
        ]
        return max(assessments, key=lambda assessment: assessment.margin)

    def _assess_text(self, normalized_text: str, penalty: float) -> SafetyAssessment:
        [label_margins] = self._classifier.calculate_margins([normalized_text])
        margins = dict(zip(self._classifier.labels, label_margins.tolist(), strict=True))
        harmless_margin = margins.pop(SafetyCategory.NONE)
        risk = max(margins, key=lambda category: margins[category])
        return SafetyAssessment(risk, margins[risk] - harmless_margin - penalty)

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
