from collections.abc import Callable, Mapping, Sequence
from itertools import pairwise
from typing import Generic, TypeVar

import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.pipeline import make_pipeline, make_union
from sklearn.svm import LinearSVC

from twosay.coach.normalization import get_stems

Label = TypeVar("Label", bound=str)
FeatureExtractor = Callable[[str], list[str]]

# Scales the SVM's margins so that their softmax approximates the rate of correct predictions.
_MARGIN_SCALE = 5.0


def extract_word_ngrams(text: str) -> list[str]:
    words = text.split()
    return [*words, *(" ".join(pair) for pair in pairwise(words))]


def extract_stem_ngrams(text: str) -> list[str]:
    return extract_word_ngrams(" ".join(get_stems(text)))


def extract_character_ngrams(text: str) -> list[str]:
    return [
        f" {word} "[start : start + length]
        for word in text.split()
        for length in (3, 4, 5)
        for start in range(len(word) + 3 - length)
    ]


class TextClassifier(Generic[Label]):
    """A linear SVM over one TF-IDF vector for each of `feature_extractors`."""

    def __init__(
        self,
        examples: Mapping[Label, Sequence[str]],
        feature_extractors: Sequence[FeatureExtractor],
    ) -> None:
        self._labels = list(examples)
        vectorizers = [
            TfidfVectorizer(analyzer=extractor, sublinear_tf=True)
            for extractor in feature_extractors
        ]
        self._pipeline = make_pipeline(
            make_union(*vectorizers), LinearSVC(C=0.3, class_weight="balanced", random_state=0)
        ).fit(
            [text for texts in examples.values() for text in texts],
            [index for index, texts in enumerate(examples.values()) for _ in texts],
        )

    def score_texts(self, texts: Sequence[str]) -> list[dict[Label, float]]:
        """Return, for each text, scores that sum to 1, ordered from the best label to the worst."""
        weights = np.exp(_MARGIN_SCALE * self._pipeline.decision_function(texts))
        return [
            {self._labels[index]: float(row[index]) for index in np.argsort(-row)}
            for row in weights / weights.sum(axis=1, keepdims=True)
        ]
