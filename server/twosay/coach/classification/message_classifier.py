from twosay.coach.classification.classified_message import ClassifiedMessage
from twosay.coach.classification.dialogue_acts import DialogueActClassifier
from twosay.coach.classification.safety import SafetyClassifier
from twosay.coach.classification.topics import TopicClassifier
from twosay.coach.content import CoachContent, load_content
from twosay.coach.labels import DialogueAct
from twosay.coach.normalization import get_stems
from twosay.localization import Language


class _LanguageModel:
    def __init__(self, content: CoachContent) -> None:
        self.normalizer = content.normalizer
        self.safety = SafetyClassifier(content)
        self.acts = DialogueActClassifier(content)
        self.topics = TopicClassifier(content)
        example_lists = [
            *content.safety_examples.values(),
            *content.act_examples.values(),
            *([*topic.examples, *topic.keywords] for topic in content.topics.values()),
        ]
        self._known_stems = {
            stem for texts in example_lists for stem in self._get_stems(" ".join(texts))
        }

    def count_known_words(self, text: str) -> int:
        return sum(stem in self._known_stems for stem in self._get_stems(text))

    def _get_stems(self, text: str) -> list[str]:
        return get_stems(self.normalizer.normalize_text(text))


class MessageClassifier:
    """Construction trains every model, which takes seconds."""

    def __init__(self) -> None:
        self._models = {language: _LanguageModel(load_content(language)) for language in Language}

    def classify_message(self, text: str, language: Language) -> ClassifiedMessage:
        model = self._select_model(text, language)
        normalized_text = model.normalizer.normalize_text(text)
        topic_scores = model.topics.score_topics(text)
        # A message can mix languages, so the safety patterns of each apply.
        pattern_matches = (other.safety.match_patterns(text) for other in self._models.values())
        safety = next(filter(None, pattern_matches), None) or model.safety.predict_risk(
            text, best_topic_score=max(topic_scores.values())
        )
        is_intelligible = model.count_known_words(text) > 0
        act = (
            model.acts.classify_act(normalized_text)
            if is_intelligible
            else DialogueAct.UNINTELLIGIBLE
        )
        return ClassifiedMessage(text, normalized_text, safety, act, topic_scores)

    def _select_model(self, text: str, language: Language) -> _LanguageModel:
        """People also write in the language that the app is not set to. `language` wins a tie."""
        return max(
            self._models.values(),
            key=lambda model: (model.count_known_words(text), model is self._models[language]),
        )
