"""The sentence templates in `content/feedback/`, validated when the server starts."""

from pydantic import TypeAdapter

from twosay.localization import LocalizedText
from twosay.models.quiz import Choice
from twosay.quizzes.content_files import CONTENT_DIRECTORY, ContentEntry, read_yaml

DEFAULT_KEY = "default"


class PoleTemplates(ContentEntry):
    headlines: list[LocalizedText]
    descriptions: list[LocalizedText]
    suggestion: LocalizedText


class TraitTemplates(ContentEntry):
    topic: LocalizedText
    low: PoleTemplates
    high: PoleTemplates
    mixed: list[LocalizedText]


class ChoiceTemplates(ContentEntry):
    chosen: list[LocalizedText]
    never_chosen: LocalizedText


_DIRECTORY = CONTENT_DIRECTORY / "feedback"
PHRASES = TypeAdapter(dict[str, list[LocalizedText]]).validate_python(
    read_yaml(_DIRECTORY / "phrases.yaml")
)
TRAIT_TEMPLATES = TypeAdapter(dict[str, TraitTemplates]).validate_python(
    read_yaml(_DIRECTORY / "traits.yaml")
)
QUIZ_TEMPLATES = TypeAdapter(dict[str, dict[Choice, ChoiceTemplates]]).validate_python(
    read_yaml(_DIRECTORY / "quizzes.yaml")
)


def get_trait_templates(trait_tag: str) -> TraitTemplates:
    return TRAIT_TEMPLATES.get(trait_tag, TRAIT_TEMPLATES[DEFAULT_KEY])


def get_choice_templates(quiz_slug: str | None, choice: Choice) -> ChoiceTemplates:
    return QUIZ_TEMPLATES.get(quiz_slug or DEFAULT_KEY, QUIZ_TEMPLATES[DEFAULT_KEY])[choice]
