from twosay.coach.classification.text_classifier import (
    TextClassifier,
    extract_character_ngrams,
    extract_stem_ngrams,
)
from twosay.coach.content import CoachContent

# Trained on the dialogue act examples, so that "what should I do?" scores low for every topic.
_NO_TOPIC = ""


class TopicClassifier:
    def __init__(self, content: CoachContent) -> None:
        normalize_text = content.normalizer.normalize_text
        self._stop_words = content.lexicon.stop_words
        examples = {
            topic.id: [topic.name, *topic.examples, *topic.keywords]
            for topic in content.topics.values()
        }
        examples[_NO_TOPIC] = [text for texts in content.act_examples.values() for text in texts]
        self._classifier = TextClassifier(
            {label: [normalize_text(text) for text in texts] for label, texts in examples.items()},
            [extract_stem_ngrams, self._extract_content_ngrams],
        )

    def score_topics(self, normalized_text: str) -> dict[str, float]:
        """Return the score of each topic id, best first."""
        [scores] = self._classifier.score_texts([normalized_text])
        del scores[_NO_TOPIC]
        return scores

    def _extract_content_ngrams(self, text: str) -> list[str]:
        words = (word for word in text.split() if word not in self._stop_words)
        return extract_character_ngrams(" ".join(words))
