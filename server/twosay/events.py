from enum import StrEnum
from uuid import UUID


class Event(StrEnum):
    """Socket.IO events that the server emits."""

    INVITE_OPENED = "invite:opened"
    COUPLE_LINKED = "couple:linked"
    COUPLE_UPDATED = "couple:updated"
    COUPLE_UNLINKED = "couple:unlinked"
    INBOX_NEW = "inbox:new"
    SESSION_PARTNER_FINISHED = "session:partnerFinished"
    SESSION_COMPLETE = "session:complete"
    SESSION_UPDATED = "session:updated"
    BADGE_UNLOCKED = "badge:unlocked"
    COACH_REPLY = "coach:reply"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"
