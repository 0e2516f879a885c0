from uuid import UUID

from fastapi import APIRouter

from twosay.dependencies import CallerDep, ContextDep
from twosay.feedback import service
from twosay.feedback.schemas import (
    FallbackFeedbackUpload,
    FeedbackState,
    FeedbackUnlock,
    SessionFeedback,
)
from twosay.quiz_sessions.access import lock_participation

router = APIRouter(prefix="/sessions/{session_id}/feedback", tags=["feedback"])


@router.get("")
async def get_feedback(context: ContextDep, caller: CallerDep, session_id: UUID) -> FeedbackState:
    """Feedback that was unlocked before completion gains its shared sections on this read."""
    participation = await lock_participation(context, caller, session_id)
    return await service.load_feedback_state(context, participation)


@router.post("")
async def unlock_feedback(
    context: ContextDep, caller: CallerDep, session_id: UUID, body: FeedbackUnlock
) -> SessionFeedback:
    """Unlocks both languages permanently, replaces a fallback, and returns one language."""
    participation = await lock_participation(context, caller, session_id)
    return await service.unlock_feedback(context, participation, body.language)


@router.put("/fallback")
async def upload_fallback_feedback(
    context: ContextDep, caller: CallerDep, session_id: UUID, body: FallbackFeedbackUpload
) -> FeedbackState:
    """Stores the feedback that the app composed, unless feedback is already stored."""
    participation = await lock_participation(context, caller, session_id)
    await service.store_fallback(context, participation, body)
    return await service.load_feedback_state(context, participation)
