"""Handles `coach:send`."""

import asyncio
from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy import select

from twosay.auth.caller import Caller
from twosay.coach.blocks import CoachTextBlock, format_plain_text
from twosay.coach.classification.worker import classify_message
from twosay.coach.content import load_content
from twosay.coach.context_queries import load_user_context
from twosay.coach.conversations import consume_quota, get_quota, lock_conversation
from twosay.coach.dialogue.composition import Reply, compose_reply
from twosay.coach.dialogue.state import DialogueState
from twosay.coach.schemas import (
    CoachMessageResponse,
    CoachQuota,
    CoachReplyPayload,
    CoachSendPayload,
)
from twosay.context import Context
from twosay.errors import ApiError, ErrorCode
from twosay.events import Event
from twosay.models.coach import CoachConversation, CoachMessage, CoachRole
from twosay.rate_limits import RateLimit, consume_rate_limit

# Shorter than the app's 30 s, so that a message which the app reports as failed is rolled back.
REPLY_TIMEOUT_SECONDS = 25
# Safety replies cost no quota. This limit bounds their storage, far above a person's typing speed.
SAFETY_REPLY_LIMIT = RateLimit("coach_safety_reply", max_count=60, window=timedelta(minutes=1))


async def send_message(context: Context, caller: Caller, payload: CoachSendPayload) -> None:
    caller.require_premium()
    try:
        async with asyncio.timeout(REPLY_TIMEOUT_SECONDS):
            reply_payload = await _store_exchange(context, caller, payload)
    except TimeoutError:
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE,
            f"No reply to message_id={payload.id} within {REPLY_TIMEOUT_SECONDS} s",
        ) from None
    context.emit_event(Event.COACH_REPLY, [caller.user.id], reply_payload)


async def _store_exchange(
    context: Context, caller: Caller, payload: CoachSendPayload
) -> CoachReplyPayload:
    conversation = await lock_conversation(context, caller.user)
    reply_id = uuid5(payload.id, "reply")
    stored_messages = await _load_messages(context, caller, [payload.id, reply_id])

    message = stored_messages.get(payload.id) or _build_user_message(context, caller, payload)
    reply_message = stored_messages.get(reply_id)
    if reply_message is None:
        reply = await _compose_reply(context, caller, conversation, payload)
        if reply.is_safety_reply:
            await consume_rate_limit(context, SAFETY_REPLY_LIMIT, caller.user.id)
        else:
            consume_quota(context, caller.user, conversation)
        conversation.dialogue_state = reply.state.model_dump(mode="json", exclude_defaults=True)
        reply_message = _build_reply_message(context, caller, reply_id, reply)
    context.db_session.add_all([message, reply_message])
    await context.db_session.flush()
    return CoachReplyPayload(
        message=CoachMessageResponse.model_validate(message),
        reply=CoachMessageResponse.model_validate(reply_message),
        quota=CoachQuota.model_validate(get_quota(context, caller.user, conversation)),
    )


async def _compose_reply(
    context: Context, caller: Caller, conversation: CoachConversation, payload: CoachSendPayload
) -> Reply:
    state = DialogueState.model_validate(conversation.dialogue_state)
    cited_session_id = payload.session_id or (state.cited_answer[0] if state.cited_answer else None)
    user_context = await load_user_context(context, caller, payload.language, cited_session_id)
    citation = None
    if payload.session_id and payload.question_id:
        citation = user_context.find_citation(payload.session_id, payload.question_id)
        if citation is None:
            raise ApiError(
                ErrorCode.SESSION_NOT_FOUND,
                f"user_id={caller.user.id} has no completed quiz_session_id={payload.session_id} "
                f"with question_id={payload.question_id}",
            )
    # A quoted scene, such as "Your partner tracks your phone", is not the user's own disclosure.
    own_text = payload.text.replace(citation.answer.question_text, "") if citation else payload.text
    message = await classify_message(own_text, payload.language)
    content = load_content(payload.language)
    return compose_reply(message, state, user_context, content, context.now, citation)


async def _load_messages(
    context: Context, caller: Caller, message_ids: list[UUID]
) -> dict[UUID, CoachMessage]:
    messages = await context.db_session.scalars(
        select(CoachMessage).where(
            CoachMessage.user_id == caller.user.id, CoachMessage.id.in_(message_ids)
        )
    )
    return {message.id: message for message in messages}


def _build_user_message(
    context: Context, caller: Caller, payload: CoachSendPayload
) -> CoachMessage:
    return CoachMessage(
        user_id=caller.user.id,
        id=payload.id,
        role=CoachRole.USER,
        body=payload.text,
        blocks=[CoachTextBlock(text=payload.text).model_dump()],
        quick_replies=[],
        quiz_session_id=payload.session_id,
        created_at=context.now,
    )


def _build_reply_message(
    context: Context, caller: Caller, message_id: UUID, reply: Reply
) -> CoachMessage:
    return CoachMessage(
        user_id=caller.user.id,
        id=message_id,
        role=CoachRole.COACH,
        body=format_plain_text(reply.blocks),
        blocks=[block.model_dump(mode="json") for block in reply.blocks],
        quick_replies=reply.quick_replies,
        quiz_session_id=reply.cited_session_id,
        couple_id=caller.require_couple().id if reply.cites_shared_results else None,
        created_at=context.now,
    )
