from twosay.coach.classification.text_classifier import (
    TextClassifier,
    extract_character_ngrams,
    extract_stem_ngrams,
)
from twosay.coach.content import CoachContent
from twosay.coach.labels import DialogueAct
from twosay.coach.normalization import split_sentences

# Trained on the dialogue act examples, so that "what should I do?" scores low for every topic.
_NO_TOPIC = ""
# A long message touches many subjects. Its questions and last sentence say which one it is about.
_FOCUS_WEIGHT = 0.35


class TopicClassifier:
    def __init__(self, content: CoachContent) -> None:
        self._normalize_text = content.normalizer.normalize_text
        self._stop_words = content.lexicon.stop_words
        examples = {
            topic.id: [topic.name, " ".join(topic.keywords), *topic.examples]
            for topic in content.topics.values()
        }
        examples[_NO_TOPIC] = [
            text
            for act, texts in content.act_examples.items()
            if act != DialogueAct.ASK_VERDICT
            for text in texts
        ]
        self._classifier = TextClassifier(
            {label: list(map(self._normalize_text, texts)) for label, texts in examples.items()},
            {extract_stem_ngrams: 1, self._extract_content_ngrams: 1},
        )

    def score_topics(self, text: str) -> dict[str, float]:
        """Return the score of each topic id, best first."""
        sentences = split_sentences(text)
        focus = [sentence for sentence in sentences[:-1] if "?" in sentence] + sentences[-1:]
        text_margins, focus_margins = self._classifier.calculate_margins(
            [self._normalize_text(text), self._normalize_text(" ".join(focus))]
        )
        scores = self._classifier.convert_to_scores(
            (1 - _FOCUS_WEIGHT) * text_margins + _FOCUS_WEIGHT * focus_margins
        )
        del scores[_NO_TOPIC]
        return scores

    def _extract_content_ngrams(self, text: str) -> list[str]:
        words = (word for word in text.split() if word not in self._stop_words)
        return extract_character_ngrams(" ".join(words))
