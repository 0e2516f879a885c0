from datetime import datetime
from typing import Any

from twosay.models.quiz_session import Participant, QuizSession
from twosay.quiz_sessions.reminders import calculate_reminder_delay
from twosay.quiz_sessions.scoring import calculate_match_percent
from twosay.quiz_sessions.session_state import get_state, is_guesser
from twosay.quiz_sessions.summary_rows import ParticipantRow, SessionRow
from twosay.quizzes.schemas import QuizSummary


def build_summary_fields(
    quiz_session: QuizSession | SessionRow,
    participant: Participant | ParticipantRow,
    quiz: QuizSummary,
    now: datetime,
) -> dict[str, Any]:
    """Returns the keyword arguments that `SessionSummary` and its subclasses share."""
    match_percent = None
    if quiz_session.match_count is not None:
        match_percent = calculate_match_percent(
            quiz_session.match_count, quiz_session.question_count
        )
    return {
        "id": quiz_session.id,
        "mode": quiz_session.mode,
        "state": get_state(quiz_session, now),
        "quiz": quiz,
        "is_initiator": quiz_session.initiator_id == participant.user_id,
        "is_guesser": is_guesser(quiz_session, participant.user_id),
        "has_finished": participant.finished_at is not None,
        "has_seen_result": participant.result_seen_at is not None,
        "can_remind": calculate_reminder_delay(quiz_session, participant, now) == 0,
        "question_count": quiz_session.question_count,
        "choice_a_count": participant.choice_a_count,
        "choice_b_count": participant.choice_b_count,
        "match_percent": match_percent,
        "created_at": quiz_session.created_at,
        "expires_at": quiz_session.closes_at,
        "completed_at": quiz_session.completed_at,
    }
