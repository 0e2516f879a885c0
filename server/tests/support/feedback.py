"""Composes feedback from the real bank, without a database."""

from functools import cache

from twosay.feedback.answers import BankAnswer
from twosay.feedback.composer import FeedbackInput
from twosay.localization import LocalizedText
from twosay.models.quiz import Choice, Question, Quiz, Trait
from twosay.models.quiz_session import SessionMode
from twosay.quizzes.content_files import load_content
from twosay.quizzes.content_import import derive_content_id


def build_row(model, entry, **columns):
    for name, value in entry:
        if isinstance(value, LocalizedText):
            columns |= {f"{name}_en": value.en, f"{name}_tr": value.tr}
        elif name in model.__table__.columns:
            columns[name] = value
    return model(**columns)


@cache
def load_bank():
    """Returns the quizzes by slug, their questions by slug, and the traits by tag."""
    content = load_content()
    quizzes = {quiz.slug: build_row(Quiz, quiz) for quiz in content.quizzes}
    questions = {
        quiz.slug: [
            build_row(Question, entry, id=derive_content_id(entry.key)) for entry in quiz.questions
        ]
        for quiz in content.quizzes
    }
    return quizzes, questions, {trait.tag: build_row(Trait, trait) for trait in content.traits}


def get_questions(slug="trust", **attributes):
    _, questions, _ = load_bank()
    return [
        question
        for question in questions[slug]
        if all(getattr(question, name) == value for name, value in attributes.items())
    ]


def build_input(
    choices,
    partner_choices=None,
    *,
    slug="trust",
    questions=None,
    mode="solo",
    is_guesser=False,
    seed="0",
):
    """`choices` and `partner_choices` are strings such as "AABB", one letter a question."""
    quizzes, _, traits = load_bank()
    answers = [
        BankAnswer(
            question=question,
            choice=Choice(choices[index]),
            partner_choice=Choice(partner_choices[index]) if partner_choices else None,
            trait=traits[question.trait_tag],
        )
        for index, question in enumerate((questions or get_questions(slug))[: len(choices)])
    ]
    return FeedbackInput(quizzes[slug], SessionMode(mode), is_guesser, answers, seed)


def get_section_body(feedback, kind):
    """Returns an empty string if there is no section of that kind."""
    return "".join(section.body for section in feedback.sections if section.kind == kind)
