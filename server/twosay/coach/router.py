from typing import Annotated

from fastapi import APIRouter, Query, status

from twosay.coach import service
from twosay.coach.schemas import (
    CoachMessagePage,
    CoachReplyPayload,
    CoachSendAcknowledgement,
    CoachSendPayload,
)
from twosay.coach.sending import send_message
from twosay.dependencies import CallerDep, ContextDep
from twosay.localization import Language
from twosay.pagination import DEFAULT_PAGE_SIZE, PageSize
from twosay.realtime import SocketHandler

router = APIRouter(prefix="/coach", tags=["coach"])
send_handler = SocketHandler("coach:send", CoachSendPayload, send_message)
# OpenAPI has no socket events. Declared as webhooks, their payloads reach the generated client.
socket_event_docs = APIRouter(tags=["coach"])


@router.get("/messages")
async def list_coach_messages(
    context: ContextDep,
    caller: CallerDep,
    language: Language | None = None,
    cursor: Annotated[str | None, Query(pattern="^[0-9]{1,18}$")] = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> CoachMessagePage:
    """`language` is that of the openers, and defaults to the user's."""
    return await service.list_messages(
        context, caller, language or caller.user.language, int(cursor) if cursor else None, limit
    )


@router.delete("/messages", status_code=status.HTTP_204_NO_CONTENT)
async def delete_coach_messages(context: ContextDep, caller: CallerDep) -> None:
    await service.delete_messages(context, caller)


@socket_event_docs.post("coach:send", response_model=CoachSendAcknowledgement)
def send_coach_message(payload: CoachSendPayload) -> None:
    """Socket.IO event from the app. The response is the event's acknowledgement."""


@socket_event_docs.post("coach:reply", response_model=CoachReplyPayload)
def receive_coach_reply() -> None:
    """Socket.IO event to each of the sender's devices. The response is the event's payload."""
