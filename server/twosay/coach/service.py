from sqlalchemy import delete, exists, select

from twosay.auth.caller import Caller
from twosay.coach.content import load_content
from twosay.coach.conversations import get_quota, lock_conversation
from twosay.coach.schemas import CoachMessagePage, CoachMessageResponse, CoachQuota
from twosay.context import Context
from twosay.localization import Language
from twosay.models.coach import CoachConversation, CoachMessage
from twosay.models.quiz_session import Participant

# Deleting a completed shared session only hides it, so the foreign key's cascade does not apply.
_CITES_HIDDEN_SESSION = exists().where(
    Participant.quiz_session_id == CoachMessage.quiz_session_id,
    Participant.user_id == CoachMessage.user_id,
    Participant.hidden_at.is_not(None),
)


async def list_messages(
    context: Context, caller: Caller, language: Language, cursor: int | None, page_size: int
) -> CoachMessagePage:
    caller.require_premium()
    statement = (
        select(CoachMessage)
        .where(CoachMessage.user_id == caller.user.id, ~_CITES_HIDDEN_SESSION)
        .order_by(CoachMessage.sequence_number.desc())
        .limit(page_size + 1)
    )
    if cursor is not None:
        statement = statement.where(CoachMessage.sequence_number < cursor)
    messages = (await context.db_session.scalars(statement)).all()
    page = messages[:page_size]
    conversation = await context.db_session.get(CoachConversation, caller.user.id)
    return CoachMessagePage(
        items=[CoachMessageResponse.model_validate(message) for message in page],
        next_cursor=str(page[-1].sequence_number) if len(messages) > page_size else None,
        quota=CoachQuota.model_validate(get_quota(context, caller.user, conversation)),
        openers=[opener.text for opener in load_content(language).openers],
    )


async def delete_messages(context: Context, caller: Caller) -> None:
    """Needs no premium, so that a lapsed subscriber can still erase the thread."""
    conversation = await lock_conversation(context, caller.user)
    conversation.dialogue_state = {}
    await context.db_session.execute(
        delete(CoachMessage).where(CoachMessage.user_id == caller.user.id)
    )
