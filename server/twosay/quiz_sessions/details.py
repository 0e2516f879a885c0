from collections import defaultdict
from uuid import UUID

from sqlalchemy import any_, bindparam, or_, select

from twosay.context import Context
from twosay.models.discussion import Mismatch, Note
from twosay.models.quiz import Choice, Question
from twosay.models.quiz_session import Answer, QuizSession, SessionState
from twosay.quiz_sessions.access import Participation, SessionNotFoundError
from twosay.quiz_sessions.schemas import (
    Comparison,
    SessionAnswer,
    SessionDetails,
    SessionNote,
    SessionResult,
)
from twosay.quiz_sessions.scoring import calculate_match_percent, find_matches
from twosay.quiz_sessions.summaries import build_summary_fields
from twosay.quizzes.schemas import QuizSummary, SessionQuestion

_SELECT_QUESTIONS = select(Question).where(Question.id == any_(bindparam("question_ids")))
_SELECT_CHOICES = select(Answer.question_id, Answer.choice).where(
    Answer.quiz_session_id == bindparam("id"), Answer.user_id == bindparam("user_id")
)
_SELECT_MISMATCHES = select(Mismatch.question_id, Mismatch.discussed_at).where(
    or_(
        Mismatch.quiz_session_id == bindparam("id"),
        Mismatch.resolving_session_id == bindparam("id"),
    )
)
_SELECT_NOTES = (
    select(Note).where(Note.quiz_session_id == bindparam("id")).order_by(Note.created_at, Note.id)
)


async def load_questions(context: Context, quiz_session: QuizSession) -> list[Question]:
    """Returns the session's questions in play order, retired ones included."""
    question_ids = quiz_session.question_ids
    questions = await context.db_session.scalars(_SELECT_QUESTIONS, {"question_ids": question_ids})
    questions_by_id = {question.id: question for question in questions}
    # An unlink can delete a custom quiz's questions between the statements of a read.
    if len(questions_by_id) < len(question_ids):
        raise SessionNotFoundError(quiz_session.id)
    return [questions_by_id[question_id] for question_id in question_ids]


async def load_choices(
    context: Context, quiz_session: QuizSession, user_id: UUID
) -> dict[UUID, Choice]:
    """Returns choices by question id. Reveal the partner's only if the session is complete."""
    rows = await context.db_session.execute(
        _SELECT_CHOICES, {"id": quiz_session.id, "user_id": user_id}
    )
    return {row.question_id: row.choice for row in rows}


async def load_session_details(context: Context, participation: Participation) -> SessionDetails:
    quiz_session, participant = participation.quiz_session, participation.participant
    partner = participation.partner_participant
    questions = await load_questions(context, quiz_session)
    my_choices = await load_choices(context, quiz_session, participant.user_id)
    result = None
    if partner and quiz_session.state is SessionState.COMPLETE:
        partner_choices = await load_choices(context, quiz_session, partner.user_id)
        result = await _load_result(context, participation, my_choices, partner_choices)
    quiz = QuizSummary.model_validate(participation.quiz)
    return SessionDetails(
        **build_summary_fields(quiz_session, participant, quiz, context.now),
        question_ids=quiz_session.question_ids,
        questions=[SessionQuestion.model_validate(question) for question in questions],
        my_answers=[
            SessionAnswer(question_id=question_id, choice=my_choices[question_id])
            for question_id in quiz_session.question_ids
            if question_id in my_choices
        ],
        partner_has_finished=partner is not None and partner.finished_at is not None,
        result=result,
    )


async def _load_result(
    context: Context,
    participation: Participation,
    my_choices: dict[UUID, Choice],
    partner_choices: dict[UUID, Choice],
) -> SessionResult:
    quiz_session = participation.quiz_session
    if not partner_choices:
        raise SessionNotFoundError(quiz_session.id)
    matches = find_matches(my_choices, partner_choices)
    rows = await context.db_session.execute(_SELECT_MISMATCHES, {"id": quiz_session.id})
    # A row for a matching question is an earlier mismatch that this session resolved.
    discussed_times = {row.question_id: row.discussed_at for row in rows}
    notes = await _load_notes(context, quiz_session.id, participation.participant.user_id)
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


async def _load_notes(
    context: Context, quiz_session_id: UUID, user_id: UUID
) -> defaultdict[UUID, list[SessionNote]]:
    notes_by_question_id = defaultdict(list)
    for note in await context.db_session.scalars(_SELECT_NOTES, {"id": quiz_session_id}):
        notes_by_question_id[note.question_id].append(build_session_note(note, user_id))
    return notes_by_question_id


def build_session_note(note: Note, user_id: UUID) -> SessionNote:
    return SessionNote(
        id=note.id, is_mine=note.author_id == user_id, body=note.body, created_at=note.created_at
    )
