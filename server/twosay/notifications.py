"""Remote notifications. Their text names the partner, never a question, answer or note."""

from enum import Enum
from functools import partial
from uuid import UUID

from sqlalchemy import select

from twosay.adapters import PushMessage
from twosay.context import Context
from twosay.localization import LocalizedText
from twosay.models.auth import AuthSession
from twosay.models.user import User


class Notification(Enum):
    COUPLE_LINKED = LocalizedText(en="You and {name} are linked.", tr="{name} ile eşleştiniz.")
    QUIZ_RECEIVED = LocalizedText(en="{name} sent you a quiz.", tr="{name} sana bir test gönderdi.")
    PARTNER_FINISHED = LocalizedText(
        en="{name} has answered. Your turn!", tr="{name} cevapladı. Sıra sende!"
    )
    RESULT_READY = LocalizedText(
        en="{name} has answered. Your result is ready.", tr="{name} cevapladı. Sonucunuz hazır."
    )
    REMINDER = LocalizedText(
        en="{name} is waiting for your answers.", tr="{name} cevaplarını bekliyor."
    )
    NOTE_RECEIVED = LocalizedText(en="{name} left you a note.", tr="{name} sana bir not bıraktı.")


async def send_notification(
    context: Context,
    notification: Notification,
    sender: User,
    recipient_id: UUID,
    quiz_session_id: UUID | None = None,
) -> None:
    """Passes one message per signed-in device to the `PushSender`, if any, after the commit."""
    push_sender = context.adapters.push_sender
    if push_sender is None:
        return
    devices = await context.db_session.execute(
        select(AuthSession.push_token, User.language)
        .join(User)
        .where(User.id == recipient_id, AuthSession.expires_at > context.now)
    )
    data = {"sessionId": str(quiz_session_id)} if quiz_session_id else {}
    for push_token, language in devices:
        if push_token:
            body = notification.value.get(language).format(name=sender.display_name)
            message = PushMessage(push_token, body, data)
            context.call_after_commit(partial(push_sender.send, message))
