from fastapi import APIRouter

from twosay.custom_quizzes import service
from twosay.custom_quizzes.schemas import CustomQuizCreate
from twosay.dependencies import CallerDep, ContextDep
from twosay.quiz_sessions.details import load_session_details
from twosay.quiz_sessions.schemas import SessionDetails

router = APIRouter(tags=["sessions"])


@router.post("/custom-quizzes")
async def send_custom_quiz(
    context: ContextDep, caller: CallerDep, body: CustomQuizCreate
) -> SessionDetails:
    """Repeating an `id` returns the session that the first request created."""
    participation = await service.send_custom_quiz(context, caller, body)
    return await load_session_details(context, participation)
