from collections.abc import Callable, Mapping, Sequence
from itertools import pairwise
from typing import Generic, TypeVar

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.pipeline import FeatureUnion, make_pipeline
from sklearn.svm import LinearSVC

from twosay.coach.normalization import get_stems

Label = TypeVar("Label", bound=str)
FeatureExtractor = Callable[[str], list[str]]

# Scales the SVM's margins before the softmax, so that a clear winner scores near 1.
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
    """A linear SVM over one weighted TF-IDF vector for each extractor in `feature_weights`."""

    def __init__(
        self,
        examples: Mapping[Label, Sequence[str]],
        feature_weights: Mapping[FeatureExtractor, float],
    ) -> None:
        self.labels = list(examples)
        features = FeatureUnion(
            [
                (extractor.__name__, TfidfVectorizer(analyzer=extractor, sublinear_tf=True))
                for extractor in feature_weights
            ],
            transformer_weights={
                extractor.__name__: weight for extractor, weight in feature_weights.items()
            },
        )
        self._pipeline = make_pipeline(
            features, LinearSVC(C=0.3, class_weight="balanced", random_state=0)
        ).fit(
            [text for texts in examples.values() for text in texts],
            [index for index, texts in enumerate(examples.values()) for _ in texts],
        )

    def calculate_margins(self, texts: Sequence[str]) -> list[NDArray[np.float64]]:
        """Return, for each text, the SVM's margin for each label."""
        return list(self._pipeline.decision_function(texts))

    def convert_to_scores(self, margins: NDArray[np.float64]) -> dict[Label, float]:
        """Return scores that sum to 1, ordered from the best label to the worst."""
        weights = np.exp(_MARGIN_SCALE * margins)
        scores = weights / weights.sum()
        return {self.labels[index]: float(scores[index]) for index in np.argsort(-scores)}
