from twosay.coach.classification.text_classifier import (
    TextClassifier,
    extract_character_ngrams,
    extract_word_ngrams,
)
from twosay.coach.content import CoachContent
from twosay.coach.labels import DialogueAct

_MINIMUM_SCORE = 0.5
# A longer message tells a story, and only an act pattern finds a request in it.
_MAXIMUM_WORD_COUNT = 14


class DialogueActClassifier:
    def __init__(self, content: CoachContent) -> None:
        normalize_text = content.normalizer.normalize_text
        examples = {
            act: [normalize_text(text) for text in texts]
            for act, texts in content.act_examples.items()
        }
        self._patterns = content.act_patterns
        self._acts_by_example = {text: act for act, texts in examples.items() for text in texts}
        examples[DialogueAct.ELABORATE] += [
            normalize_text(text) for topic in content.topics.values() for text in topic.examples
        ]
        self._classifier = TextClassifier(examples, [extract_word_ngrams, extract_character_ngrams])

    def classify_act(self, normalized_text: str) -> DialogueAct:
        if normalized_text in self._acts_by_example:
            return self._acts_by_example[normalized_text]
        for act, patterns in self._patterns.items():
            if any(pattern.search(normalized_text) for pattern in patterns):
                return act
        if len(normalized_text.split()) > _MAXIMUM_WORD_COUNT:
            return DialogueAct.ELABORATE
        [scores] = self._classifier.score_texts([normalized_text])
        best_act = next(iter(scores))
        return best_act if scores[best_act] >= _MINIMUM_SCORE else DialogueAct.ELABORATE
