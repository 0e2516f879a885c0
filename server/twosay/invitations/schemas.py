from datetime import datetime
from enum import StrEnum

from twosay.schemas import Schema


class InvitationState(StrEnum):
    CREATED = "created"
    OPENED = "opened"
    EXPIRED = "expired"


class InvitationDetails(Schema):
    code: str
    state: InvitationState
    expires_at: datetime
    url: str


class InvitationPreview(Schema):
    code: str
    inviter_name: str
