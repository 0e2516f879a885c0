"""Loads a session on behalf of one of its participants. Anyone else gets `session_not_found`."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Executable, and_, bindparam, select
from sqlalchemy.orm import aliased

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.couples.service import lock_couple_if_exists
from twosay.errors import ApiError, ErrorCode
from twosay.models.quiz import Quiz
from twosay.models.quiz_session import Participant, QuizSession, SessionState
from twosay.quizzes.schemas import QuizSummary
from twosay.quizzes.summaries import QUIZ_SUMMARY_COLUMNS, build_quiz_summary


class SessionNotFoundError(ApiError):
    def __init__(self, quiz_session_id: UUID) -> None:
        super().__init__(
            ErrorCode.SESSION_NOT_FOUND, f"quiz_session_id={quiz_session_id} was not found"
        )


@dataclass(frozen=True)
class Participation:
    quiz_session: QuizSession
    quiz: QuizSummary
    participant: Participant
    # None in a solo session.
    partner_participant: Participant | None


_partner = aliased(Participant)
_SELECT_PARTICIPATION = (
    select(QuizSession, Participant, _partner, *QUIZ_SUMMARY_COLUMNS)
    .select_from(QuizSession)
    .join(Quiz, Quiz.id == QuizSession.quiz_id)
    .join(Participant, Participant.quiz_session_id == QuizSession.id)
    .outerjoin(
        _partner,
        and_(_partner.quiz_session_id == QuizSession.id, _partner.user_id != Participant.user_id),
    )
    .where(
        QuizSession.id == bindparam("quiz_session_id"),
        Participant.user_id == bindparam("user_id"),
        Participant.hidden_at.is_(None),
    )
)
_LOCK_PARTICIPATION = _SELECT_PARTICIPATION.with_for_update(
    of=[QuizSession, Participant], key_share=True
)


async def get_participation(
    context: Context, caller: Caller, quiz_session_id: UUID
) -> Participation:
    return await _load_participation(context, caller, quiz_session_id, _SELECT_PARTICIPATION)


async def lock_participation(
    context: Context, caller: Caller, quiz_session_id: UUID
) -> Participation:
    """The couple's lock is a separate statement, so that the read sees the partner's commit."""
    if caller.couple:
        await lock_couple_if_exists(context, caller.couple)
    return await _load_participation(context, caller, quiz_session_id, _LOCK_PARTICIPATION)


def require_complete(quiz_session: QuizSession) -> None:
    if quiz_session.state is not SessionState.COMPLETE:
        raise ApiError(
            ErrorCode.SESSION_NOT_COMPLETE, f"quiz_session_id={quiz_session.id} is not complete"
        )


async def _load_participation(
    context: Context, caller: Caller, quiz_session_id: UUID, statement: Executable
) -> Participation:
    result = await context.db_session.execute(
        statement, {"quiz_session_id": quiz_session_id, "user_id": caller.user.id}
    )
    row = result.one_or_none()
    if row is None:
        raise SessionNotFoundError(quiz_session_id)
    quiz_session, participant, partner_participant, *quiz_values = row
    quiz = build_quiz_summary(tuple(quiz_values))
    return Participation(quiz_session, quiz, participant, partner_participant)
