"""Insights that draw on the user's solo sessions, and are never shown to the partner."""

from uuid import UUID

from sqlalchemy import and_, bindparam, exists, func, or_, select

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.feedback.trait_scores import MIN_PATTERN_ANSWER_COUNT, calculate_axis_position
from twosay.insights.schemas import InsightQuiz, TraitAxis
from twosay.models.quiz import Question, Quiz, Trait
from twosay.models.quiz_session import Answer, Participant, SessionMode

# Views change, so the axes follow recent sessions. This also bounds the rows that are read.
TRAIT_SESSION_LIMIT = 100

_IS_FINISHED = and_(
    Participant.user_id == bindparam("user_id"), Participant.finished_at.is_not(None)
)
_recent_session_ids = (
    select(Participant.quiz_session_id)
    .where(_IS_FINISHED, Participant.hidden_at.is_(None))
    .order_by(Participant.finished_at.desc())
    .limit(TRAIT_SESSION_LIMIT)
)
_answer_counts = (
    select(
        Question.trait_tag,
        func.count().filter(Answer.choice == Question.high_pole_choice).label("high_pole"),
        func.count().label("total"),
    )
    .join(Answer, Answer.question_id == Question.id)
    .where(
        Answer.quiz_session_id.in_(_recent_session_ids),
        Answer.user_id == bindparam("user_id"),
        ~Answer.is_guess,
    )
    .group_by(Question.trait_tag)
    .having(func.count() >= MIN_PATTERN_ANSWER_COUNT)
    .subquery()
)
_SELECT_TRAIT_COUNTS = select(Trait, _answer_counts.c.high_pole, _answer_counts.c.total).join(
    _answer_counts, _answer_counts.c.trait_tag == Trait.tag
)

_play_counts = (
    select(Participant.quiz_id, func.count().label("play_count"))
    .where(_IS_FINISHED, or_(Participant.mode != SessionMode.SOLO, bindparam("includes_solo")))
    .group_by(Participant.quiz_id)
    .subquery()
)
_SELECT_LEAST_PLAYED_QUIZ = (
    select(Quiz)
    .outerjoin(_play_counts, _play_counts.c.quiz_id == Quiz.id)
    .where(
        Quiz.couple_id.is_(None),
        ~Quiz.is_retired,
        exists().where(Question.quiz_id == Quiz.id, ~Question.is_retired),
    )
    .order_by(_play_counts.c.play_count.nulls_first(), Quiz.position, Quiz.slug)
    .limit(1)
)


async def load_trait_axes(context: Context, user_id: UUID) -> list[TraitAxis]:
    """Returns the axes of the user's own answers, without guesses, clearest first."""
    rows = await context.db_session.execute(_SELECT_TRAIT_COUNTS, {"user_id": user_id})
    axes = (
        TraitAxis(
            trait_tag=trait.tag,
            name=trait.name,
            low_pole=trait.low_pole,
            high_pole=trait.high_pole,
            position=calculate_axis_position(high_pole_count, answer_count),
            answer_count=answer_count,
        )
        for trait, high_pole_count, answer_count in rows
    )
    return sorted(axes, key=lambda axis: (-abs(axis.position - 0.5), axis.trait_tag))


async def load_suggested_quiz(context: Context, caller: Caller) -> InsightQuiz | None:
    """Returns the least played bank quiz. For a linked user, only shared sessions count."""
    quiz = await context.db_session.scalar(
        _SELECT_LEAST_PLAYED_QUIZ,
        {"user_id": caller.user.id, "includes_solo": caller.couple is None},
    )
    return InsightQuiz.model_validate(quiz) if quiz else None
