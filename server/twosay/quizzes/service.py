from collections import defaultdict
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select

from twosay.context import Context
from twosay.models.quiz import Question, Quiz, Trait
from twosay.quizzes.schemas import Bank, BankQuestion, BankQuiz, BankTrait, QuizSummary

_IS_ACTIVE = and_(
    Quiz.slug.is_not(None), ~Quiz.is_retired, ~Question.is_retired, ~Question.is_custom
)
_QUIZ_ORDER = (Quiz.position, Quiz.slug)
_QUESTION_ORDER = (Question.position, Question.key)
_SELECT_ACTIVE_QUESTIONS = (
    select(Quiz, Question)
    .join_from(Quiz, Question)
    .where(_IS_ACTIVE)
    .order_by(*_QUIZ_ORDER, *_QUESTION_ORDER)
)
_question_ids = func.array_agg(Question.id).aggregate_order_by(*_QUESTION_ORDER)
_SELECT_POOLS = (
    select(Quiz.id, _question_ids.label("question_ids"))
    .join_from(Quiz, Question)
    .where(_IS_ACTIVE)
    .group_by(Quiz.id)
    .order_by(*_QUIZ_ORDER)
)
_SELECT_QUIZ_POOL = _SELECT_POOLS.where(Quiz.id == bindparam("quiz_id"))


async def load_bank(context: Context) -> Bank:
    """Omits retired rows, and quizzes that have no active question."""
    questions_by_quiz: dict[Quiz, list[BankQuestion]] = defaultdict(list)
    used_tags = set()
    for quiz, question in await context.db_session.execute(_SELECT_ACTIVE_QUESTIONS):
        questions_by_quiz[quiz].append(BankQuestion.model_validate(question))
        used_tags.add(question.trait_tag)
    traits = await context.db_session.scalars(
        select(Trait).where(~Trait.is_retired | Trait.tag.in_(used_tags)).order_by(Trait.tag)
    )
    return Bank(
        quizzes=[_build_quiz(quiz, questions) for quiz, questions in questions_by_quiz.items()],
        traits=[BankTrait.model_validate(trait) for trait in traits],
    )


async def load_question_pools(
    context: Context, quiz_id: UUID | None = None
) -> dict[UUID, list[UUID]]:
    """Returns the active question ids by quiz id, for `quiz_id` or else for the whole bank."""
    statement = _SELECT_QUIZ_POOL if quiz_id else _SELECT_POOLS
    rows = await context.execute_statement(statement, quiz_id=quiz_id)
    return {row.id: row.question_ids for row in rows}


def _build_quiz(quiz: Quiz, questions: list[BankQuestion]) -> BankQuiz:
    return BankQuiz(
        **dict(QuizSummary.model_validate(quiz)),
        description=quiz.description,
        heading_a=quiz.heading_a,
        heading_b=quiz.heading_b,
        questions=questions,
    )
