from datetime import datetime
from typing import Any

from twosay.schemas import Schema

Record = dict[str, Any]


class AccountExport(Schema):
    """The user's own data and the couple's shared data. `answers` never holds the partner's."""

    exported_at: datetime
    account: Record
    couple: Record | None
    devices: list[Record]
    platform_identities: list[Record]
    subscriptions: list[Record]
    invitations: list[Record]
    sessions: list[Record]
    answers: list[Record]
    feedback: list[Record]
    custom_questions: list[Record]
    mismatches: list[Record]
    notes: list[Record]
    reports: list[Record]
    streak_days: list[Record]
    badges: list[Record]
    coach_messages: list[Record]
