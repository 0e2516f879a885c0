from collections.abc import Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete, text

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.errors import ApiError, ErrorCode
from twosay.events import Event
from twosay.models.quiz import Choice
from twosay.models.quiz_session import Answer, SessionState
from twosay.notifications import Notification, send_notification
from twosay.quiz_sessions.access import Participation
from twosay.quiz_sessions.client_time import sanitize_client_time
from twosay.quiz_sessions.completion import complete_shared_session, complete_solo_session
from twosay.quiz_sessions.details import load_choices
from twosay.quiz_sessions.schemas import AnswerSubmission
from twosay.quiz_sessions.scoring import find_matches
from twosay.quiz_sessions.session_state import get_state, is_guesser

# One prepared statement serves any number of answers. Encoding JSON is faster than encoding arrays.
_INSERT_ANSWERS = text("""
    INSERT INTO answers (quiz_session_id, user_id, is_guess, question_id, choice, answered_at)
    SELECT :quiz_session_id, :user_id, :is_guess, *
    FROM json_to_recordset(:answers) AS (question_id uuid, choice text, answered_at timestamptz)
""")


async def submit_answers(
    context: Context,
    caller: Caller,
    participation: Participation,
    answers: Sequence[AnswerSubmission],
) -> None:
    """Replaces the caller's answers and advances the state. `participation` must be locked."""
    quiz_session, participant = participation.quiz_session, participation.participant
    partner = participation.partner_participant
    if unknown_ids := {answer.question_id for answer in answers} - set(quiz_session.question_ids):
        raise ApiError(
            ErrorCode.UNKNOWN_QUESTION,
            f"question_id={unknown_ids.pop()} is not in quiz_session_id={quiz_session.id}",
        )
    if participant.finished_at:
        await _require_unchanged_answers(context, participation, answers)
        return
    # A solo session is exempt: it may have been finished offline before it expired.
    if partner and get_state(quiz_session, context.now) is SessionState.EXPIRED:
        raise ApiError(ErrorCode.SESSION_EXPIRED, f"quiz_session_id={quiz_session.id} has expired")

    # Loaded before the session changes: a later read would flush it, and it would be updated twice.
    partner_choices = {}
    if partner and partner.finished_at:
        partner_choices = await load_choices(context, quiz_session, partner.user_id)
    await store_answers(context, participation, answers)
    if participant.finished_at is None:
        return
    if partner is None:
        complete_solo_session(participation, participant.finished_at)
    elif partner.finished_at:
        matches = find_matches(_index_choices(answers), partner_choices)
        await complete_shared_session(
            context, caller, quiz_session, (participant, partner), matches
        )
    else:
        payload = {"sessionId": quiz_session.id}
        context.emit_event(Event.SESSION_PARTNER_FINISHED, [partner.user_id], payload)
        await send_notification(
            context, Notification.PARTNER_FINISHED, caller.user, partner.user_id, quiz_session.id
        )


async def store_answers(
    context: Context, participation: Participation, answers: Sequence[AnswerSubmission]
) -> None:
    quiz_session, participant = participation.quiz_session, participation.participant
    participant_key = {"quiz_session_id": quiz_session.id, "user_id": participant.user_id}
    choices = [answer.choice for answer in answers]
    times = [sanitize_client_time(answer.answered_at, context.now) for answer in answers]
    rows = [
        {"question_id": answer.question_id, "choice": answer.choice, "answered_at": time}
        for answer, time in zip(answers, times, strict=True)
    ]

    if participant.choice_a_count or participant.choice_b_count:
        await context.db_session.execute(delete(Answer).filter_by(**participant_key))
    await context.execute_statement(
        _INSERT_ANSWERS,
        **participant_key,
        is_guess=is_guesser(quiz_session, participant.user_id),
        answers=to_json(rows).decode(),
    )

    participant.choice_a_count = choices.count(Choice.A)
    participant.choice_b_count = choices.count(Choice.B)
    if len(answers) == quiz_session.question_count:
        participant.finished_at = max(times)
        quiz_session.state = SessionState.WAITING_PARTNER
    elif answers and quiz_session.state is SessionState.PENDING:
        quiz_session.state = SessionState.IN_PROGRESS


def _index_choices(answers: Sequence[AnswerSubmission]) -> dict[UUID, Choice]:
    return {answer.question_id: answer.choice for answer in answers}


async def _require_unchanged_answers(
    context: Context, participation: Participation, answers: Sequence[AnswerSubmission]
) -> None:
    quiz_session = participation.quiz_session
    stored_choices = await load_choices(context, quiz_session, participation.participant.user_id)
    if _index_choices(answers) != stored_choices:
        raise ApiError(
            ErrorCode.ANSWERS_LOCKED,
            f"answers differ from the finished set of quiz_session_id={quiz_session.id}",
        )
