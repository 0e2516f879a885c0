from uuid import UUID

from sqlalchemy import and_, bindparam, func, select

from twosay.context import Context
from twosay.insights.schemas import UndiscussedMismatch
from twosay.localization import LocalizedText
from twosay.models.couple import Couple
from twosay.models.discussion import Mismatch
from twosay.models.quiz import Question, Quiz
from twosay.quiz_sessions.visibility import is_visible

MAX_LISTED_MISMATCH_COUNT = 20

_IS_UNDISCUSSED = and_(
    Mismatch.couple_id == bindparam("couple_id"),
    ~Mismatch.is_guess,
    Mismatch.discussed_at.is_(None),
    Mismatch.resolving_session_id.is_(None),
    is_visible(Mismatch.quiz_session_id),
)
_newest = (
    select(Mismatch.quiz_session_id, Mismatch.question_id, Mismatch.created_at)
    .where(_IS_UNDISCUSSED)
    .order_by(Mismatch.created_at.desc(), Mismatch.question_id)
    .limit(MAX_LISTED_MISMATCH_COUNT)
    .subquery()
)
_total_count = select(func.count()).where(_IS_UNDISCUSSED).label("total_count")
_SELECT_UNDISCUSSED = (
    select(_newest, _total_count, Question.text_en, Question.text_tr, Quiz.title_en, Quiz.title_tr)
    .join_from(_newest, Question, Question.id == _newest.c.question_id)
    .join(Quiz, Quiz.id == Question.quiz_id)
    .order_by(_newest.c.created_at.desc(), Question.id)
)


async def load_undiscussed_mismatches(
    context: Context, couple: Couple, user_id: UUID
) -> tuple[int, tuple[UndiscussedMismatch, ...]]:
    """Returns the total count and the newest mismatches.

    Excludes wrong guesses, and differences on which the partners have since agreed.
    """
    result = await context.execute_statement(
        _SELECT_UNDISCUSSED, couple_id=couple.id, user_id=user_id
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
