from uuid import UUID

from twosay.schemas import Schema


class CoupleSummary(Schema):
    id: UUID
    partner_name: str
