from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any, TypeVar

from pydantic import TypeAdapter

from twosay.coach.content_schemas import (
    Acknowledgement,
    Lexicon,
    Pattern,
    Phrase,
    QuickReply,
    SafetyPatterns,
    Topic,
)
from twosay.coach.labels import DialogueAct, SafetyCategory
from twosay.coach.normalization import Normalizer, get_stems
from twosay.localization import Language
from twosay.quizzes.content_files import CONTENT_DIRECTORY, read_yaml

COACH_DIRECTORY = CONTENT_DIRECTORY / "coach"

T = TypeVar("T")


@dataclass(frozen=True)
class CoachContent:
    """Everything that the coach understands and says in one language."""

    lexicon: Lexicon
    normalizer: Normalizer
    safety_patterns: SafetyPatterns
    safety_examples: dict[SafetyCategory, list[str]]
    act_patterns: dict[DialogueAct, list[Pattern]]
    act_examples: dict[DialogueAct, list[str]]
    topics: dict[str, Topic]
    # Selected by the dialogue, never by the topic classifier.
    internal_topics: dict[str, Topic]
    phrases: dict[str, Phrase]
    abuse_phrases: dict[str, Phrase]
    acknowledgements: list[Acknowledgement]
    quick_replies: dict[str, QuickReply]
    answer_cues: dict[str, Pattern]

    @property
    def openers(self) -> list[QuickReply]:
        return [self.quick_replies[key] for key in self.phrases["greeting"].quick_replies]

    def get_content_stems(self, text: str) -> set[str]:
        """Return the stems of the words in `text` that are not stop words."""
        words = set(self.normalizer.normalize_text(text).split()) - self.lexicon.stop_words
        return set(get_stems(" ".join(words)))


def _load_topic(path: Path, language: Language) -> Topic:
    document = TypeAdapter(dict[str, Any]).validate_python(read_yaml(path))
    shared_fields = {key: document[key] for key in ("id", "quiz_slugs", "trait_tags")}
    return Topic(**shared_fields, **document[language])


@cache
def load_content(language: Language) -> CoachContent:
    def load_file(name: str, schema: type[T]) -> T:
        document = read_yaml(COACH_DIRECTORY / language / f"{name}.yaml")
        return TypeAdapter(schema).validate_python(document)

    lexicon = load_file("lexicon", Lexicon)
    topics = [_load_topic(path, language) for path in sorted(COACH_DIRECTORY.glob("topics/*.yaml"))]
    return CoachContent(
        lexicon=lexicon,
        normalizer=Normalizer(lexicon.rewrites),
        safety_patterns=load_file("safety_patterns", SafetyPatterns),
        safety_examples={
            category: load_file(f"safety_examples/{category}", list[str])
            for category in SafetyCategory
        },
        act_patterns=load_file("act_patterns", dict[DialogueAct, list[Pattern]]),
        act_examples=load_file("act_examples", dict[DialogueAct, list[str]]),
        topics={topic.id: topic for topic in topics},
        internal_topics={topic.id: topic for topic in load_file("internal_topics", list[Topic])},
        phrases=load_file("phrases", dict[str, Phrase])
        | load_file("answers", dict[str, Phrase])
        | load_file("safety_phrases", dict[str, Phrase]),
        abuse_phrases=load_file("abuse_phrases", dict[str, Phrase]),
        acknowledgements=load_file("acknowledgements", list[Acknowledgement]),
        quick_replies=load_file("quick_replies", dict[str, QuickReply]),
        answer_cues=load_file("answer_cues", dict[str, Pattern]),
    )
