import math
import sys
from collections import Counter
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from itertools import chain, pairwise
from typing import Generic, TypeVar

import numpy as np
from numpy.typing import NDArray

from twosay.coach.classification.linear_svm import train_linear_svm
from twosay.coach.normalization import get_stems

Label = TypeVar("Label", bound=str)
FeatureExtractor = Callable[[str], list[str]]
Features = dict[str, float]

# Scales the SVM's margins before the softmax, so that a clear winner scores near 1.
_MARGIN_SCALE = 5.0
_SKIP_GRAM_DISTANCE = 3


def extract_word_ngrams(text: str) -> list[str]:
    words = text.split()
    return [*words, *(" ".join(pair) for pair in pairwise(words))]


def extract_stem_ngrams(text: str) -> list[str]:
    return extract_word_ngrams(" ".join(get_stems(text)))


def extract_stem_skip_grams(text: str) -> list[str]:
    """Pair nearby stems, so that "locks me in" and "locks us all in" share a feature."""
    stems = get_stems(text)
    return [
        f"{first} {second}"
        for distance in range(1, _SKIP_GRAM_DISTANCE + 1)
        for first, second in zip(stems, stems[distance:], strict=False)
    ]


def extract_character_ngrams(text: str) -> list[str]:
    return [
        f" {word} "[start : start + length]
        for word in text.split()
        for length in (3, 4, 5)
        for start in range(len(word) + 3 - length)
    ]


class _TfidfWeighter:
    """Sublinear TF-IDF, scaled to the length `weight`.

    scikit-learn's `TfidfVectorizer` gives the same values, but spends over a millisecond a call on
    input validation, and one message needs seven calls.
    """

    def __init__(self, extractor: FeatureExtractor, weight: float) -> None:
        self._extractor = extractor
        self._weight = weight
        self._idf: dict[str, float] = {}

    def fit_texts(self, texts: Sequence[str], minimum_text_count: int) -> Iterator[Features]:
        """Learn the features of at least `minimum_text_count` distinct texts; weigh each text."""
        # Interned, because most n-grams occur in many texts.
        features_by_text = {text: list(map(sys.intern, self._extractor(text))) for text in texts}
        text_counts = Counter(chain.from_iterable(map(set, features_by_text.values())))
        self._idf = {
            feature: 1 + math.log((1 + len(texts)) / (1 + text_count))
            for feature, text_count in text_counts.items()
            if text_count >= minimum_text_count
        }
        return (self._weigh_features(features_by_text[text]) for text in texts)

    def weigh_text(self, text: str) -> Features:
        return self._weigh_features(self._extractor(text))

    def _weigh_features(self, features: list[str]) -> Features:
        values = {
            feature: (1 + math.log(count)) * self._idf[feature]
            for feature, count in Counter(features).items()
            if feature in self._idf
        }
        length = math.hypot(*values.values())
        return {feature: self._weight * value / length for feature, value in values.items()}


def _merge_features(vectors: Iterable[Features]) -> Features:
    return {
        f"{index}:{feature}": value
        for index, features in enumerate(vectors)
        for feature, value in features.items()
    }


class TextClassifier(Generic[Label]):
    """A linear SVM over one weighted TF-IDF vector for each extractor in `feature_weights`."""

    def __init__(
        self,
        examples: Mapping[Label, Sequence[str]],
        feature_weights: Mapping[FeatureExtractor, float],
        minimum_text_count: int = 1,
    ) -> None:
        self.labels = list(examples)
        texts = [text for label_texts in examples.values() for text in label_texts]
        self._weighters = [
            _TfidfWeighter(extractor, weight) for extractor, weight in feature_weights.items()
        ]
        vectors = [weighter.fit_texts(texts, minimum_text_count) for weighter in self._weighters]
        self._model = train_linear_svm(
            map(_merge_features, zip(*vectors, strict=True)),
            [index for index, label_texts in enumerate(examples.values()) for _ in label_texts],
        )

    def calculate_margins(self, texts: Sequence[str]) -> list[NDArray[np.float64]]:
        """Return, for each text, the SVM's margin for each label."""
        return [self._model.calculate_margins(self._extract_features(text)) for text in texts]

    def convert_to_scores(self, margins: NDArray[np.float64]) -> dict[Label, float]:
        """Return scores that sum to 1, ordered from the best label to the worst."""
        weights = np.exp(_MARGIN_SCALE * margins)
        scores = weights / weights.sum()
        return {self.labels[index]: float(scores[index]) for index in np.argsort(-scores)}

    def _extract_features(self, text: str) -> Features:
        return _merge_features(weighter.weigh_text(text) for weighter in self._weighters)
