"""Statistics of shared sessions. A session that the user deleted from History is left out."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, all_, func, literal, select

from twosay.context import Context
from twosay.insights.match_rates import SessionScore
from twosay.insights.schemas import InsightQuiz, MatchRate, UndiscussedMismatch
from twosay.localization import LocalizedText
from twosay.models.couple import Couple
from twosay.models.discussion import Mismatch
from twosay.models.quiz import Question, Quiz
from twosay.models.quiz_session import Participant, QuizSession, SessionMode
from twosay.quiz_sessions.scoring import calculate_match_percent

MATCH_RATE_PERIOD = timedelta(days=30)
MAX_LISTED_MISMATCH_COUNT = 20


async def load_hidden_session_ids(context: Context, user_id: UUID) -> list[UUID]:
    statement = select(Participant.quiz_session_id).where(
        Participant.user_id == user_id, Participant.hidden_at.is_not(None)
    )
    return list(await context.db_session.scalars(statement))


async def load_session_scores(
    context: Context, couple: Couple, hidden_session_ids: list[UUID]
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
            _is_visible(QuizSession.id, hidden_session_ids),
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
    context: Context, couple: Couple, hidden_session_ids: list[UUID]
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
            _is_visible(QuizSession.id, hidden_session_ids),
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


async def load_undiscussed_mismatches(
    context: Context, couple: Couple, hidden_session_ids: list[UUID]
) -> tuple[int, tuple[UndiscussedMismatch, ...]]:
    """Returns the total count and the newest mismatches.

    Excludes wrong guesses, and differences on which the partners have since agreed.
    """
    is_undiscussed = (
        (Mismatch.couple_id == couple.id)
        & ~Mismatch.is_guess
        & Mismatch.discussed_at.is_(None)
        & Mismatch.resolving_session_id.is_(None)
        & _is_visible(Mismatch.quiz_session_id, hidden_session_ids)
    )
    newest = (
        select(Mismatch.quiz_session_id, Mismatch.question_id, Mismatch.created_at)
        .where(is_undiscussed)
        .order_by(Mismatch.created_at.desc(), Mismatch.question_id)
        .limit(MAX_LISTED_MISMATCH_COUNT)
        .subquery()
    )
    total_count = select(func.count()).where(is_undiscussed).label("total_count")
    result = await context.db_session.execute(
        select(
            newest, total_count, Question.text_en, Question.text_tr, Quiz.title_en, Quiz.title_tr
        )
        .join_from(newest, Question, Question.id == newest.c.question_id)
        .join(Quiz, Quiz.id == Question.quiz_id)
        .order_by(newest.c.created_at.desc(), Question.id)
    )
    rows = result.all()
    mismatches = tuple(
        UndiscussedMismatch(
            session_id=row.quiz_session_id,
            question_id=row.question_id,
            question_text=LocalizedText(en=row.text_en, tr=row.text_tr),
            quiz_title=LocalizedText(en=row.title_en, tr=row.title_tr),
            completed_at=row.created_at,
        )
        for row in rows
    )
    return (rows[0].total_count if rows else 0), mismatches


def _is_visible(
    session_id: SQLColumnExpression[UUID], hidden_session_ids: list[UUID]
) -> ColumnElement[bool]:
    return session_id != all_(literal(hidden_session_ids, ARRAY(Uuid)))
