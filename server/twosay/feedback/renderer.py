import re
from collections.abc import Sequence
from dataclasses import dataclass
from random import Random

from twosay.feedback.answers import AnsweredQuestion, BankAnswer, get_opposite_choice
from twosay.feedback.content import PHRASES, get_trait_templates
from twosay.feedback.schemas import FeedbackAnswer, FeedbackSection, FeedbackSectionKind
from twosay.feedback.trait_scores import TraitScore
from twosay.localization import Language, LocalizedText
from twosay.models.quiz import Choice, Quiz, Trait

MAX_LISTED_SUBJECT_COUNT = 2
FIRST_CHARACTER_PATTERN = re.compile(r"\w")

TemplateValue = LocalizedText | str | int


def capitalize_sentence(sentence: str, language: Language) -> str:
    """Skips an opening quotation mark. In Turkish the capital of "i" is "İ"."""

    def to_uppercase(match: re.Match[str]) -> str:
        return "İ" if language == Language.TR and match[0] == "i" else match[0].upper()

    return FIRST_CHARACTER_PATTERN.sub(to_uppercase, sentence, count=1)


@dataclass(frozen=True)
class Renderer:
    """Fills templates for one quiz in one language. `random` selects among their variants."""

    quiz: Quiz
    language: Language
    random: Random

    def render_sentence(self, variants: Sequence[LocalizedText], **values: TemplateValue) -> str:
        template = self.random.choice(variants)
        return capitalize_sentence(self._fill_template(template, **values), self.language)

    def render_phrase(self, key: str, **values: TemplateValue) -> str:
        return self.render_sentence(PHRASES[key], **values)

    def render_choice_phrase(self, key: str, choice: Choice, **values: TemplateValue) -> str:
        return self.render_phrase(
            key,
            label=self.get_label(choice),
            opposite_label=self.get_label(get_opposite_choice(choice)),
            **values,
        )

    def render_score_phrase(self, key: str, score: TraitScore, **values: TemplateValue) -> str:
        trait = score.trait
        return self.render_phrase(
            key,
            topic=self.render_trait_text([get_trait_templates(trait.tag).topic], trait),
            count=len(score.answers),
            pole=trait.high_pole if score.is_high_pole else trait.low_pole,
            opposite_pole=trait.low_pole if score.is_high_pole else trait.high_pole,
            **values,
        )

    def render_trait_text(self, variants: Sequence[LocalizedText], trait: Trait) -> str:
        return self._fill_template(
            self.random.choice(variants),
            name=trait.name,
            low_pole=trait.low_pole,
            high_pole=trait.high_pole,
        )

    def join_subjects(self, answers: Sequence[BankAnswer]) -> str:
        """Names the first two of `answers`: a longer list of scenes is hard to read."""
        conjunction = PHRASES["conjunction"][0].get(self.language)
        return f" {conjunction} ".join(
            answer.subject.get(self.language) for answer in answers[:MAX_LISTED_SUBJECT_COUNT]
        )

    def get_label(self, choice: Choice) -> str:
        return (self.quiz.label_a if choice == Choice.A else self.quiz.label_b).get(self.language)

    def build_section(
        self, kind: FeedbackSectionKind, title_key: str, sentences: Sequence[str]
    ) -> FeedbackSection:
        title = self.render_phrase(title_key)
        return FeedbackSection(kind=kind, title=title, body=" ".join(sentences))

    def build_pending_section(self, key: str) -> FeedbackSection:
        sentence = self.render_phrase(key)
        return self.build_section(FeedbackSectionKind.PENDING, "title_pending", [sentence])

    def build_answer(self, answer: AnsweredQuestion, text: str) -> FeedbackAnswer:
        return FeedbackAnswer(
            question_id=answer.question.id,
            question_text=answer.question.text.get(self.language),
            choice=answer.choice,
            label=self.get_label(answer.choice),
            text=text,
        )

    def _fill_template(self, template: LocalizedText, **values: TemplateValue) -> str:
        localized_values = {
            name: value.get(self.language) if isinstance(value, LocalizedText) else value
            for name, value in values.items()
        }
        return template.get(self.language).format_map(localized_values)
