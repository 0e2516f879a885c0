from twosay.coach.classification.text_classifier import (
    TextClassifier,
    extract_character_ngrams,
    extract_word_ngrams,
)
from twosay.coach.content import CoachContent
from twosay.coach.labels import DialogueAct
from twosay.coach.normalization import get_stems

_MINIMUM_SCORE = 0.5
# A longer message tells a story, and only an act pattern finds a request in it.
_MAXIMUM_WORD_COUNT = 14
# "OK, so there's this guy at work" starts like an affirmation, but its other words are unlike one.
_MINIMUM_FAMILIAR_SHARE = 0.7
_OPEN_VOCABULARY_ACTS = {DialogueAct.OFF_TOPIC, DialogueAct.SHARE_SUCCESS}
_OPEN_VOCABULARY_SCORE = 0.8


class DialogueActClassifier:
    def __init__(self, content: CoachContent) -> None:
        normalize_text = content.normalizer.normalize_text
        examples = {
            act: [normalize_text(text) for text in texts]
            for act, texts in content.act_examples.items()
        }
        self._fillers = content.lexicon.fillers
        self._good_news = content.lexicon.good_news
        self._patterns = content.act_patterns
        self._acts_by_example = {text: act for act, texts in examples.items() for text in texts}
        self._stems_by_act = {
            act: set(get_stems(" ".join(texts))) for act, texts in examples.items()
        }
        examples[DialogueAct.ELABORATE] += [
            normalize_text(text) for topic in content.topics.values() for text in topic.examples
        ]
        self._classifier = TextClassifier(
            examples, {extract_word_ngrams: 1, extract_character_ngrams: 1}
        )

    def classify_act(self, normalized_text: str) -> DialogueAct:
        if normalized_text in self._acts_by_example:
            return self._acts_by_example[normalized_text]
        for act, patterns in self._patterns.items():
            if any(pattern.search(normalized_text) for pattern in patterns):
                return act
        return self._predict_act(normalized_text) or DialogueAct.ELABORATE

    def _predict_act(self, normalized_text: str) -> DialogueAct | None:
        words = (word for word in normalized_text.split() if word not in self._fillers)
        stems = get_stems(" ".join(words))
        if len(stems) > _MAXIMUM_WORD_COUNT:
            return None
        [margins] = self._classifier.calculate_margins([normalized_text])
        act, score = next(iter(self._classifier.convert_to_scores(margins).items()))
        # "We had a big fight" has the form of "we had a good talk".
        if act == DialogueAct.SHARE_SUCCESS and not self._good_news.search(normalized_text):
            return None
        if act in _OPEN_VOCABULARY_ACTS and score >= _OPEN_VOCABULARY_SCORE:
            return act
        familiar_count = sum(stem in self._stems_by_act[act] for stem in stems)
        is_familiar = familiar_count >= _MINIMUM_FAMILIAR_SHARE * len(stems)
        return act if score >= _MINIMUM_SCORE and is_familiar else None
