from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.couples.service import lock_couple
from twosay.errors import ApiError, ErrorCode
from twosay.models.discussion import Note
from twosay.models.quiz import Question, Quiz
from twosay.models.report import Report, ReportKind
from twosay.models.user import User
from twosay.reports.schemas import ReportCreate, ReportRecord


async def create_report(context: Context, caller: Caller, request: ReportCreate) -> None:
    await lock_couple(context, caller)
    author_id = caller.require_partner().id
    find_text = _find_note_text if request.kind is ReportKind.NOTE else _find_custom_quiz_text
    text = await find_text(context.db_session, request.subject_id, author_id)
    if text is None:
        raise ApiError(
            ErrorCode.NOT_FOUND,
            f"The partner wrote no {request.kind} with subject_id={request.subject_id}",
        )
    identity = {"reporter_id": caller.user.id, **dict(request)}
    if await context.db_session.scalar(select(Report.id).filter_by(**identity)) is None:
        context.db_session.add(
            Report(**identity, author_id=author_id, text=text, created_at=context.now)
        )


async def list_reports(db_session: AsyncSession) -> list[ReportRecord]:
    reporter, author = aliased(User), aliased(User)
    rows = await db_session.execute(
        select(
            Report.id,
            Report.created_at,
            Report.kind,
            Report.text,
            reporter.email.label("reporter_email"),
            author.email.label("author_email"),
        )
        .join(reporter, reporter.id == Report.reporter_id)
        .join(author, author.id == Report.author_id)
        .order_by(Report.created_at)
    )
    return [ReportRecord.model_validate(row) for row in rows]


async def _find_note_text(db_session: AsyncSession, note_id: UUID, author_id: UUID) -> str | None:
    note = await db_session.get(Note, note_id)
    return note.body if note and note.author_id == author_id else None


async def _find_custom_quiz_text(
    db_session: AsyncSession, quiz_id: UUID, author_id: UUID
) -> str | None:
    quiz = await db_session.get(Quiz, quiz_id)
    if quiz is None or quiz.author_id != author_id:
        return None
    question_texts = await db_session.scalars(
        select(Question.text_en).where(Question.quiz_id == quiz_id).order_by(Question.position)
    )
    return "\n".join([quiz.title_en, f"{quiz.label_a_en} | {quiz.label_b_en}", *question_texts])
