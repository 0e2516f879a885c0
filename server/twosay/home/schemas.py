from datetime import datetime
from enum import StrEnum
from uuid import UUID

from twosay.badges.schemas import BadgeSummary
from twosay.couples.schemas import CoupleSummary
from twosay.invitations.schemas import InvitationDetails
from twosay.quiz_sessions.schemas import SessionSummary
from twosay.schemas import Schema
from twosay.users.schemas import Me


class LinkStatus(StrEnum):
    NOT_LINKED = "notLinked"
    WAITING = "waiting"
    LINKED = "linked"


class DailyStatus(StrEnum):
    YOUR_TURN = "yourTurn"
    WAITING = "waiting"
    COMPLETE = "complete"


class DailySummary(Schema):
    """`sessionId` is null before either partner starts, and after the caller deletes the result."""

    session_id: UUID | None = None
    status: DailyStatus
    partner_has_finished: bool = False
    match_percent: int | None = None
    streak_days: int
    # Midnight in the couple's time zone, after which a cached summary describes a past day.
    day_ends_at: datetime


class Home(Schema):
    """`yourTurnSessions` holds the first two of the Inbox's `yourTurnCount` sessions."""

    me: Me
    link_status: LinkStatus
    couple: CoupleSummary | None
    invitation: InvitationDetails | None
    your_turn_count: int
    your_turn_sessions: list[SessionSummary]
    daily: DailySummary | None
    unseen_badges: list[BadgeSummary]
    # A free couple cannot read its profile, but can still delete the photo.
    has_couple_photo: bool
