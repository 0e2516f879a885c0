"""The question bank and custom quizzes.

Content editors change these tables in SQL, hence the flat columns, server defaults and checks.
"""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, false, func
from sqlalchemy.orm import Mapped, mapped_column

from twosay.localization import Language, LocalizedText
from twosay.models.base import Base

MAX_QUESTION_LENGTH = 140
MAX_CUSTOM_QUESTION_COUNT = 20


class Choice(StrEnum):
    A = "A"
    B = "B"


class QuizKind(StrEnum):
    SWIPE = "swipe"
    CATEGORY = "category"
    CUSTOM = "custom"


def _require_text(field: str, unless: str = "false") -> CheckConstraint:
    """Refuses a null or blank `field` in either language, except where the SQL `unless` holds."""
    conditions = [f"coalesce(btrim({field}_{language}), '') <> ''" for language in Language]
    return CheckConstraint(f"{unless} OR ({' AND '.join(conditions)})", name=f"{field}_required")


def _get_optional_text(en: str | None, tr: str | None) -> LocalizedText | None:
    return LocalizedText(en=en, tr=tr) if en and tr else None


class ImportedContent(Base):
    __abstract__ = True

    is_retired: Mapped[bool] = mapped_column(server_default=false())
    # Hash of the values that the last import wrote. Null for a row that no import created.
    imported_hash: Mapped[str | None]


class Trait(ImportedContent):
    __tablename__ = "traits"
    __table_args__ = (_require_text("name"), _require_text("low_pole"), _require_text("high_pole"))

    tag: Mapped[str] = mapped_column(primary_key=True)
    name_en: Mapped[str]
    name_tr: Mapped[str]
    low_pole_en: Mapped[str]
    low_pole_tr: Mapped[str]
    high_pole_en: Mapped[str]
    high_pole_tr: Mapped[str]

    @property
    def name(self) -> LocalizedText:
        return LocalizedText(en=self.name_en, tr=self.name_tr)

    @property
    def low_pole(self) -> LocalizedText:
        return LocalizedText(en=self.low_pole_en, tr=self.low_pole_tr)

    @property
    def high_pole(self) -> LocalizedText:
        return LocalizedText(en=self.high_pole_en, tr=self.high_pole_tr)


class Quiz(ImportedContent):
    """A custom quiz stores the author's text in the columns of both languages."""

    __tablename__ = "quizzes"
    __table_args__ = (
        CheckConstraint("kind IN ('swipe', 'category', 'custom')", name="known_kind"),
        CheckConstraint("(kind = 'custom') = (slug IS NULL)", name="slug_required"),
        CheckConstraint("(kind = 'custom') = (couple_id IS NOT NULL)", name="custom_has_couple"),
        CheckConstraint("starts_with(poster_url, 'https://')", name="poster_url_is_https"),
        _require_text("title"),
        _require_text("label_a"),
        _require_text("label_b"),
        _require_text("description", unless="kind = 'custom'"),
        _require_text("heading_a", unless="coalesce(heading_a_en, heading_a_tr) IS NULL"),
        _require_text("heading_b", unless="coalesce(heading_b_en, heading_b_tr) IS NULL"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    slug: Mapped[str | None] = mapped_column(unique=True)
    kind: Mapped[QuizKind]
    position: Mapped[int] = mapped_column(server_default="1000")
    title_en: Mapped[str]
    title_tr: Mapped[str]
    description_en: Mapped[str | None]
    description_tr: Mapped[str | None]
    label_a_en: Mapped[str]
    label_a_tr: Mapped[str]
    label_b_en: Mapped[str]
    label_b_tr: Mapped[str]
    heading_a_en: Mapped[str | None]
    heading_a_tr: Mapped[str | None]
    heading_b_en: Mapped[str | None]
    heading_b_tr: Mapped[str | None]
    poster_url: Mapped[str | None]
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    couple_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), index=True
    )

    @property
    def title(self) -> LocalizedText:
        return LocalizedText(en=self.title_en, tr=self.title_tr)

    @property
    def description(self) -> LocalizedText | None:
        return _get_optional_text(self.description_en, self.description_tr)

    @property
    def label_a(self) -> LocalizedText:
        return LocalizedText(en=self.label_a_en, tr=self.label_a_tr)

    @property
    def label_b(self) -> LocalizedText:
        return LocalizedText(en=self.label_b_en, tr=self.label_b_tr)

    @property
    def heading_a(self) -> LocalizedText | None:
        return _get_optional_text(self.heading_a_en, self.heading_a_tr)

    @property
    def heading_b(self) -> LocalizedText | None:
        return _get_optional_text(self.heading_b_en, self.heading_b_tr)


class Question(ImportedContent):
    """The nullable columns are null only in a custom question."""

    __tablename__ = "questions"
    __table_args__ = (
        CheckConstraint("is_custom OR key IS NOT NULL", name="key_required"),
        CheckConstraint("is_custom OR trait_tag IS NOT NULL", name="trait_tag_required"),
        CheckConstraint(
            "is_custom OR coalesce(high_pole_choice, '') IN ('A', 'B')",
            name="high_pole_choice_required",
        ),
        CheckConstraint(
            f"greatest(length(text_en), length(text_tr)) <= {MAX_QUESTION_LENGTH}",
            name="text_length",
        ),
        _require_text("text"),
        _require_text("subject", unless="is_custom"),
        _require_text("feedback_a", unless="is_custom"),
        _require_text("feedback_b", unless="is_custom"),
        _require_text("discussion_prompt", unless="is_custom"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    quiz_id: Mapped[UUID] = mapped_column(ForeignKey("quizzes.id", ondelete="CASCADE"), index=True)
    key: Mapped[str | None] = mapped_column(unique=True)
    is_custom: Mapped[bool] = mapped_column(server_default=false())
    position: Mapped[int] = mapped_column(server_default="1000")
    trait_tag: Mapped[str | None] = mapped_column(ForeignKey("traits.tag"))
    high_pole_choice: Mapped[Choice | None]
    text_en: Mapped[str]
    text_tr: Mapped[str]
    subject_en: Mapped[str | None]
    subject_tr: Mapped[str | None]
    feedback_a_en: Mapped[str | None]
    feedback_a_tr: Mapped[str | None]
    feedback_b_en: Mapped[str | None]
    feedback_b_tr: Mapped[str | None]
    discussion_prompt_en: Mapped[str | None]
    discussion_prompt_tr: Mapped[str | None]

    @property
    def text(self) -> LocalizedText:
        return LocalizedText(en=self.text_en, tr=self.text_tr)

    @property
    def subject(self) -> LocalizedText | None:
        return _get_optional_text(self.subject_en, self.subject_tr)

    @property
    def feedback_a(self) -> LocalizedText | None:
        return _get_optional_text(self.feedback_a_en, self.feedback_a_tr)

    @property
    def feedback_b(self) -> LocalizedText | None:
        return _get_optional_text(self.feedback_b_en, self.feedback_b_tr)

    @property
    def discussion_prompt(self) -> LocalizedText | None:
        return _get_optional_text(self.discussion_prompt_en, self.discussion_prompt_tr)


class BankRevision(Base):
    """A single row. Triggers replace `revision` whenever a row of the bank changes."""

    __tablename__ = "bank_revision"

    revision: Mapped[UUID] = mapped_column(primary_key=True)
