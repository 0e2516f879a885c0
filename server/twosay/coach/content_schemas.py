"""The structure of the YAML files in `content/coach/`."""

import re
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field

from twosay.coach.labels import DialogueAct, Role, SafetyCategory


def compile_pattern(pattern: str) -> re.Pattern[str]:
    """Compile a content pattern, which matches from the start of a word."""
    return re.compile(rf"(?<!\S)(?:{pattern})")


Pattern = Annotated[re.Pattern[str], BeforeValidator(compile_pattern)]
Lines = Annotated[list[str], Field(min_length=1)]


class ContentModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class QuickReply(ContentModel):
    """A message with a known meaning, which bypasses the act and topic classifiers."""

    text: str
    act: DialogueAct = DialogueAct.ELABORATE
    response: str | None = None
    # Names in answer_cues.yaml. A typed answer that matches one counts as this quick reply.
    cues: list[str] = []
    topic_id: str | None = None
    role: Role | None = None
    # An answer that suggests this risk leads to the direct question about it.
    risk: SafetyCategory | None = None


class Question(ContentModel):
    text: str
    quick_replies: list[QuickReply]


class Guidance(ContentModel):
    reflections: Lines
    questions: list[Question]
    steps: Lines
    scripts: list[str]


class RoleQuestion(ContentModel):
    """Asked unless exactly one of the two patterns matches the message that opened the topic."""

    text: str
    self_reply: str
    partner_reply: str
    self_pattern: Pattern
    partner_pattern: Pattern


class Topic(Guidance):
    """One language of a topic. With `self_role`, the inherited lists address `Role.PARTNER`."""

    id: str
    name: str
    explanation: str
    normality: str
    quiz_slugs: list[str] = []
    trait_tags: list[str] = []
    examples: list[str] = []
    keywords: list[str] = []
    role_question: RoleQuestion | None = None
    self_role: Guidance | None = None


class PhraseCase(ContentModel):
    pattern: Pattern
    lines: Lines


class Acknowledgement(PhraseCase):
    is_safe_after_abuse: bool = False


class Phrase(ContentModel):
    """Interchangeable lines for one purpose. The first case that matches replaces `lines`."""

    lines: Lines
    cases: list[PhraseCase] = []
    quick_replies: list[str] = []


class SafetyPatterns(ContentModel):
    terms: dict[str, str]
    exclusions: list[str]
    patterns: dict[SafetyCategory, list[str]]


class Lexicon(ContentModel):
    rewrites: dict[str, str]
    stop_words: frozenset[str]
    fillers: frozenset[str]
    question: Pattern
    negation: Pattern
    affirmation: Pattern
    denial: Pattern
    acceptance: Pattern
    past_attempt: Pattern
    objection: Pattern
    good_news: Pattern
    # "The first one", "the second one" and "the third one".
    ordinals: list[Pattern]
    time_reference: Pattern
    self_reference: Pattern
    emotion: Pattern
    # Asks whether something is wrong, so the "yes" of a topic's `normality` would confirm it.
    concern: Pattern
    # History that explains the current topic and opens no other.
    background: Pattern
    topic_shift: Pattern
    topic_return: Pattern
    subject_introduction: Pattern
