from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray


@dataclass(frozen=True)
class LinearSvm:
    feature_indices: dict[str, int]
    # One row per feature and one column per label.
    weights: NDArray[np.float32]
    intercepts: NDArray[np.float64]

    def calculate_margins(self, features: Mapping[str, float]) -> NDArray[np.float64]:
        """Every key of `features` must have occurred in training."""
        weights = self.weights[[self.feature_indices[name] for name in features]]
        values = np.fromiter(features.values(), dtype=np.float64)
        return values @ weights + self.intercepts


def train_linear_svm(
    examples: Iterable[Mapping[str, float]], label_indices: Sequence[int]
) -> LinearSvm:
    # Imported here, because a worker only loads the result, and scikit-learn occupies 85 MB.
    from sklearn.feature_extraction import DictVectorizer
    from sklearn.svm import LinearSVC

    vectorizer = DictVectorizer()
    features = vectorizer.fit_transform(examples)
    # DictVectorizer emits 64-bit indices, which LinearSVC refuses.
    features.indices = features.indices.astype(np.int32)
    features.indptr = features.indptr.astype(np.int32)
    model = LinearSVC(C=0.3, tol=0.01, class_weight="balanced", random_state=0)
    model.fit(features, label_indices)
    return LinearSvm(vectorizer.vocabulary_, model.coef_.T.astype(np.float32), model.intercept_)
