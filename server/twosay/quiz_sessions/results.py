from collections import defaultdict
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select

from twosay.context import Context
from twosay.models.discussion import Mismatch, Note
from twosay.models.quiz import Choice
from twosay.quiz_sessions.access import Participation, SessionNotFoundError
from twosay.quiz_sessions.schemas import Comparison, SessionNote, SessionResult
from twosay.quiz_sessions.scoring import calculate_match_percent, find_matches

_IS_OWN_MISMATCH = Mismatch.quiz_session_id == bindparam("id")
_SELECT_MISMATCHES_WITH_NOTES = (
    select(Mismatch.question_id, Mismatch.discussed_at, Note)
    .outerjoin_from(
        Mismatch,
        Note,
        and_(
            _IS_OWN_MISMATCH,
            Note.quiz_session_id == Mismatch.quiz_session_id,
            Note.question_id == Mismatch.question_id,
        ),
    )
    .where(or_(_IS_OWN_MISMATCH, Mismatch.resolving_session_id == bindparam("id")))
    .order_by(Note.created_at, Note.id)
)


async def load_result(
    context: Context,
    participation: Participation,
    my_choices: dict[UUID, Choice],
    partner_choices: dict[UUID, Choice],
) -> SessionResult:
    quiz_session = participation.quiz_session
    if not partner_choices:
        raise SessionNotFoundError(quiz_session.id)
    matches = find_matches(my_choices, partner_choices)
    rows = await context.db_session.execute(_SELECT_MISMATCHES_WITH_NOTES, {"id": quiz_session.id})
    # A row for a matching question is an earlier mismatch that this session resolved.
    discussed_times = {}
    notes = defaultdict(list)
    for question_id, discussed_at, note in rows:
        discussed_times[question_id] = discussed_at
        if note:
            notes[question_id].append(build_session_note(note, participation.participant.user_id))
    return SessionResult(
        match_count=len(matches),
        question_count=quiz_session.question_count,
        match_percent=calculate_match_percent(len(matches), quiz_session.question_count),
        comparisons=[
            Comparison(
                question_id=question_id,
                my_choice=my_choices[question_id],
                partner_choice=partner_choices[question_id],
                is_match=question_id in matches,
                is_new_match=question_id in matches and question_id in discussed_times,
                discussed_at=None if question_id in matches else discussed_times.get(question_id),
                notes=notes[question_id],
            )
            for question_id in quiz_session.question_ids
        ],
    )


def build_session_note(note: Note, user_id: UUID) -> SessionNote:
    return SessionNote(
        id=note.id, is_mine=note.author_id == user_id, body=note.body, created_at=note.created_at
    )
