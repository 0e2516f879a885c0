from datetime import datetime
from uuid import UUID

from twosay.models.report import ReportKind
from twosay.schemas import Schema


class ReportCreate(Schema):
    """`subjectId` is the id of a note or a custom quiz that the partner wrote."""

    kind: ReportKind
    subject_id: UUID


class ReportRecord(Schema):
    id: UUID
    created_at: datetime
    kind: ReportKind
    reporter_email: str
    author_email: str
    text: str
