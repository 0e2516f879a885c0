"""Moves a session or an invitation into the past, so that its expiry can be seen at once."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import update

from twosay.dependencies import ContextDep
from twosay.models.couple import Invitation
from twosay.models.quiz_session import Participant, QuizSession
from twosay.schemas import Schema

router = APIRouter()


class Age(Schema):
    hours: int = Field(ge=1, le=100_000)


@router.post("/sessions/{session_id}/age", status_code=204)
async def age_session(context: ContextDep, session_id: UUID, body: Age) -> None:
    age = timedelta(hours=body.hours)
    await context.db_session.execute(
        update(QuizSession)
        .where(QuizSession.id == session_id)
        .values(
            created_at=QuizSession.created_at - age,
            closes_at=QuizSession.closes_at - age,
            completed_at=QuizSession.completed_at - age,
            daily_date=QuizSession.daily_date - age.days,
        )
    )
    await context.db_session.execute(
        update(Participant)
        .where(Participant.quiz_session_id == session_id)
        .values(
            created_at=Participant.created_at - age,
            completed_at=Participant.completed_at - age,
            reminder_sent_at=Participant.reminder_sent_at - age,
        )
    )


@router.post("/invitations/{code}/age", status_code=204)
async def age_invitation(context: ContextDep, code: str, body: Age) -> None:
    await context.db_session.execute(
        update(Invitation)
        .where(Invitation.code == code)
        .values(expires_at=Invitation.expires_at - timedelta(hours=body.hours))
    )
