from collections.abc import Iterable, Mapping

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from twosay.context import Context
from twosay.errors import ApiError, ErrorCode
from twosay.feedback.composer import compose_feedback
from twosay.feedback.input_loading import load_feedback_input
from twosay.feedback.schemas import (
    FallbackFeedbackUpload,
    FeedbackBody,
    FeedbackSectionKind,
    FeedbackState,
    SessionFeedback,
)
from twosay.localization import Language
from twosay.models.feedback import Feedback, FeedbackSource
from twosay.models.quiz_session import SessionState
from twosay.quiz_sessions.access import Participation
from twosay.quiz_sessions.session_state import get_state

_SELECT_FEEDBACK = select(Feedback).where(
    Feedback.quiz_session_id == bindparam("quiz_session_id"),
    Feedback.user_id == bindparam("user_id"),
)
_insert = insert(Feedback)
_INSERT_MISSING_FEEDBACK = _insert.on_conflict_do_nothing()
_UPSERT_FEEDBACK = (
    _insert.on_conflict_do_update(
        index_elements=[Feedback.quiz_session_id, Feedback.user_id, Feedback.language],
        set_={name: _insert.excluded[name] for name in ("body", "source", "is_provisional")},
    )
    .returning(Feedback)
    .execution_options(populate_existing=True)
)


async def unlock_feedback(
    context: Context, participation: Participation, language: Language
) -> SessionFeedback:
    _require_finished(participation)
    rows = await _load_current_rows(context, participation)
    if not rows or rows[language].source is FeedbackSource.FALLBACK:
        rows = await _compose_rows(context, participation)
    return _build_session_feedback(context, participation, rows[language])


async def load_feedback_state(context: Context, participation: Participation) -> FeedbackState:
    rows = await _load_current_rows(context, participation)
    if not rows:
        return FeedbackState(is_unlocked=False, en=None, tr=None)
    return FeedbackState(
        is_unlocked=True,
        en=_build_session_feedback(context, participation, rows[Language.EN]),
        tr=_build_session_feedback(context, participation, rows[Language.TR]),
    )


async def store_fallback(
    context: Context, participation: Participation, upload: FallbackFeedbackUpload
) -> None:
    _require_finished(participation)
    bodies = {Language.EN: upload.en, Language.TR: upload.tr}
    values = _build_row_values(context, participation, bodies, FeedbackSource.FALLBACK)
    await context.db_session.execute(_INSERT_MISSING_FEEDBACK, values)


def _require_finished(participation: Participation) -> None:
    participant = participation.participant
    if participant.finished_at is None:
        raise ApiError(
            ErrorCode.ANSWERS_INCOMPLETE,
            f"user_id={participant.user_id} has not finished "
            f"quiz_session_id={participant.quiz_session_id}",
        )


async def _load_current_rows(
    context: Context, participation: Participation
) -> dict[Language, Feedback]:
    """Returns the stored rows, composed again if the session has completed since."""
    participant = participation.participant
    key = {"quiz_session_id": participant.quiz_session_id, "user_id": participant.user_id}
    rows = _index_by_language(await context.db_session.scalars(_SELECT_FEEDBACK, key))
    if participation.quiz_session.completed_at and any(row.is_provisional for row in rows.values()):
        return await _compose_rows(context, participation)
    return rows


async def _compose_rows(context: Context, participation: Participation) -> dict[Language, Feedback]:
    feedback_input = await load_feedback_input(context, participation)
    bodies = {language: compose_feedback(feedback_input, language) for language in Language}
    values = _build_row_values(context, participation, bodies, FeedbackSource.MODEL)
    return _index_by_language(await context.db_session.scalars(_UPSERT_FEEDBACK, values))


def _build_row_values(
    context: Context,
    participation: Participation,
    bodies: Mapping[Language, FeedbackBody],
    source: FeedbackSource,
) -> list[dict[str, object]]:
    shared_values = {
        "quiz_session_id": participation.quiz_session.id,
        "user_id": participation.participant.user_id,
        "source": source,
        "is_provisional": participation.quiz_session.completed_at is None,
        "created_at": context.now,
    }
    return [
        shared_values | {"language": language, "body": body.model_dump(mode="json")}
        for language, body in bodies.items()
    ]


def _index_by_language(rows: Iterable[Feedback]) -> dict[Language, Feedback]:
    return {row.language: row for row in rows}


def _build_session_feedback(
    context: Context, participation: Participation, row: Feedback
) -> SessionFeedback:
    feedback = SessionFeedback(
        **row.body, language=row.language, source=row.source, created_at=row.created_at
    )
    if get_state(participation.quiz_session, context.now) is SessionState.EXPIRED:
        feedback.sections = [
            section for section in feedback.sections if section.kind != FeedbackSectionKind.PENDING
        ]
    return feedback
