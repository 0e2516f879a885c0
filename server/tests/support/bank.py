"""A small synthetic question bank, so that tests do not depend on the real content."""

from twosay.localization import LocalizedText
from twosay.quizzes.content_files import Content, QuestionEntry, QuizEntry, TraitEntry, load_badges
from twosay.quizzes.content_import import derive_content_id

TRAIT_TAGS = ["privacy", "candor", "reliability", "independence"]
QUESTION_COUNTS = {"acceptable": 40, "trust": 40, "money": 12}


def get_quiz_id(slug="trust"):
    return str(derive_content_id(slug))


def get_question_ids(slug="trust"):
    return [str(derive_content_id(f"{slug}.q{index}")) for index in range(QUESTION_COUNTS[slug])]


def build_text(text):
    return LocalizedText(en=f"{text} (en)", tr=f"{text} (tr)")


def build_texts(prefix, *fields):
    return {field: build_text(f"{prefix} {field}") for field in fields}


def build_question(slug, index):
    key = f"{slug}.q{index}"
    return QuestionEntry(
        key=key,
        trait_tag=TRAIT_TAGS[index % len(TRAIT_TAGS)],
        high_pole_choice="B",
        **build_texts(key, "text", "subject", "feedback_a", "feedback_b", "discussion_prompt"),
    )


def build_content():
    return Content(
        badges=load_badges(),
        traits=[
            TraitEntry(tag=tag, **build_texts(tag, "name", "low_pole", "high_pole"))
            for tag in TRAIT_TAGS
        ],
        quizzes=[
            QuizEntry(
                slug=slug,
                kind="swipe" if slug == "acceptable" else "category",
                order=order,
                questions=[build_question(slug, index) for index in range(question_count)],
                **build_texts(slug, "title", "description", "label_a", "label_b"),
            )
            for order, (slug, question_count) in enumerate(QUESTION_COUNTS.items())
        ],
    )
