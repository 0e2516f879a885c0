"""Statistics of shared sessions. A session that the user deleted from History is left out."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from twosay.context import Context
from twosay.insights.match_rates import SessionScore
from twosay.insights.schemas import InsightQuiz, MatchRate, UndiscussedMismatch
from twosay.models.couple import Couple
from twosay.models.discussion import Mismatch
from twosay.models.quiz import Question, Quiz
from twosay.models.quiz_session import Participant, QuizSession, SessionMode
from twosay.quiz_sessions.scoring import calculate_match_percent

MATCH_RATE_PERIOD = timedelta(days=30)
MAX_LISTED_MISMATCH_COUNT = 20


async def load_session_scores(
    context: Context, couple: Couple, user_id: UUID
) -> list[SessionScore]:
    rows = await context.db_session.execute(
        select(
            QuizSession.closes_at,
            QuizSession.quiz_id,
            QuizSession.match_count,
            QuizSession.question_count,
        ).where(
            QuizSession.couple_id == couple.id,
            QuizSession.mode.in_([SessionMode.COUPLE, SessionMode.DAILY]),
            QuizSession.completed_at.is_not(None),
            # Equal to `completed_at` in a complete session, and indexed.
            QuizSession.closes_at > context.now - MATCH_RATE_PERIOD,
            _is_visible(QuizSession.id, user_id),
        )
    )
    return [
        SessionScore(
            couple.get_local_date(row.closes_at), row.quiz_id, row.match_count, row.question_count
        )
        for row in rows
    ]


async def load_quizzes(context: Context, quiz_ids: Collection[UUID]) -> dict[UUID, InsightQuiz]:
    quizzes = await context.db_session.scalars(select(Quiz).where(Quiz.id.in_(quiz_ids)))
    return {quiz.id: InsightQuiz.model_validate(quiz) for quiz in quizzes}


async def load_guess_rates(
    context: Context, couple: Couple, user_id: UUID
) -> dict[UUID, MatchRate]:
    """Returns the all-time rates by guesser id."""
    rows = await context.db_session.execute(
        select(
            QuizSession.initiator_id,
            func.count(),
            func.sum(QuizSession.match_count),
            func.sum(QuizSession.question_count),
        )
        .where(
            QuizSession.couple_id == couple.id,
            QuizSession.mode == SessionMode.GUESS,
            QuizSession.completed_at.is_not(None),
            _is_visible(QuizSession.id, user_id),
        )
        .group_by(QuizSession.initiator_id)
    )
    return {
        guesser_id: MatchRate(
            match_percent=calculate_match_percent(match_count or 0, question_count),
            quiz_count=session_count,
        )
        for guesser_id, session_count, match_count, question_count in rows
    }


async def count_undiscussed_mismatches(context: Context, couple: Couple, user_id: UUID) -> int:
    statement = select(func.count()).where(_is_undiscussed(couple, user_id))
    return (await context.db_session.execute(statement)).scalar_one()


async def load_undiscussed_mismatches(
    context: Context, couple: Couple, user_id: UUID
) -> tuple[UndiscussedMismatch, ...]:
    newest = (
        select(Mismatch.quiz_session_id, Mismatch.question_id, Mismatch.created_at)
        .where(_is_undiscussed(couple, user_id))
        .order_by(Mismatch.created_at.desc(), Mismatch.question_id)
        .limit(MAX_LISTED_MISMATCH_COUNT)
        .subquery()
    )
    rows = await context.db_session.execute(
        select(newest.c.quiz_session_id, newest.c.created_at, Question, Quiz)
        .join_from(newest, Question, Question.id == newest.c.question_id)
        .join(Quiz, Quiz.id == Question.quiz_id)
        .order_by(newest.c.created_at.desc(), Question.id)
    )
    return tuple(
        UndiscussedMismatch(
            session_id=session_id,
            question_id=question.id,
            question_text=question.text,
            quiz_title=quiz.title,
            completed_at=completed_at,
        )
        for session_id, completed_at, question, quiz in rows
    )


def _is_undiscussed(couple: Couple, user_id: UUID) -> ColumnElement[bool]:
    """Excludes wrong guesses, and differences on which the partners have since agreed."""
    return (
        (Mismatch.couple_id == couple.id)
        & ~Mismatch.is_guess
        & Mismatch.discussed_at.is_(None)
        & Mismatch.resolving_session_id.is_(None)
        & _is_visible(Mismatch.quiz_session_id, user_id)
    )


def _is_visible(session_id: SQLColumnExpression[UUID], user_id: UUID) -> ColumnElement[bool]:
    return session_id.not_in(
        select(Participant.quiz_session_id).where(
            Participant.user_id == user_id, Participant.hidden_at.is_not(None)
        )
    )
