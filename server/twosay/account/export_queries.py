"""One query per list of `AccountExport`. Columns are named, so that a new one cannot leak."""

from sqlalchemy import Executable, Uuid, bindparam, case, select
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import ColumnElement

from twosay.localization import Language
from twosay.models.auth import AuthSession
from twosay.models.badge import Badge, CoupleBadge
from twosay.models.coach import CoachMessage
from twosay.models.couple import Invitation, StreakDay
from twosay.models.discussion import Mismatch, Note
from twosay.models.feedback import Feedback
from twosay.models.platform_identity import PlatformIdentity
from twosay.models.quiz import Question, Quiz
from twosay.models.quiz_session import Answer, Participant, QuizSession
from twosay.models.report import Report
from twosay.models.subscription import Subscription


def _localize_column(
    en: InstrumentedAttribute[str], tr: InstrumentedAttribute[str]
) -> ColumnElement[str]:
    return case((bindparam("language") == Language.TR.value, tr), else_=en)


_user_id = bindparam("user_id", type_=Uuid())
# Null for an unlinked user, and then equal to no row's value.
_couple_id = bindparam("couple_id", type_=Uuid())
_quiz_title = _localize_column(Quiz.title_en, Quiz.title_tr).label("quiz")
_question_text = _localize_column(Question.text_en, Question.text_tr).label("question")

EXPORT_QUERIES: dict[str, Executable] = {
    "devices": select(AuthSession.created_at, AuthSession.expires_at).where(
        AuthSession.user_id == _user_id
    ),
    "platform_identities": select(PlatformIdentity.provider, PlatformIdentity.subject).where(
        PlatformIdentity.user_id == _user_id
    ),
    "subscriptions": select(
        Subscription.store,
        Subscription.plan,
        Subscription.status,
        Subscription.purchased_at,
        Subscription.period_end,
    ).where(Subscription.user_id == _user_id),
    "invitations": select(Invitation.opened_at, Invitation.expires_at).where(
        Invitation.inviter_id == _user_id
    ),
    "sessions": (
        select(
            QuizSession.id,
            QuizSession.quiz_id,
            _quiz_title,
            _localize_column(Quiz.label_a_en, Quiz.label_a_tr).label("label_a"),
            _localize_column(Quiz.label_b_en, Quiz.label_b_tr).label("label_b"),
            QuizSession.mode,
            QuizSession.question_count,
            QuizSession.match_count,
            QuizSession.created_at,
            QuizSession.completed_at,
            Participant.hidden_at,
        )
        .join_from(Participant, QuizSession)
        .join(Quiz)
        .where(Participant.user_id == _user_id)
        .order_by(QuizSession.created_at)
    ),
    "answers": (
        select(
            Answer.quiz_session_id,
            _question_text,
            Answer.choice,
            Answer.is_guess,
            Answer.answered_at,
        )
        .join_from(Participant, Answer)
        .join(Question)
        .where(Participant.user_id == _user_id)
        .order_by(Answer.answered_at)
    ),
    "feedback": (
        select(Feedback.quiz_session_id, Feedback.language, Feedback.body, Feedback.created_at)
        .where(Feedback.user_id == _user_id)
        .order_by(Feedback.created_at)
    ),
    "custom_questions": (
        select(
            Question.quiz_id,
            _quiz_title,
            _question_text,
            (Quiz.author_id == _user_id).label("is_own"),
        )
        .join_from(Quiz, Question)
        .where(Quiz.couple_id == _couple_id)
        .order_by(Question.quiz_id, Question.position)
    ),
    "mismatches": (
        select(Mismatch.quiz_session_id, _question_text, Mismatch.discussed_at)
        .join(Question, Question.id == Mismatch.question_id)
        .where(Mismatch.couple_id == _couple_id)
        .order_by(Mismatch.created_at)
    ),
    "notes": (
        select(
            Note.quiz_session_id,
            _question_text,
            Note.body,
            (Note.author_id == _user_id).label("is_own"),
            Note.created_at,
        )
        .join_from(Mismatch, Note)
        .join(Question, Question.id == Note.question_id)
        .where(Mismatch.couple_id == _couple_id)
        .order_by(Note.created_at)
    ),
    "reports": select(Report.kind, Report.text, Report.created_at).where(
        Report.reporter_id == _user_id
    ),
    "streak_days": select(StreakDay.day).where(StreakDay.couple_id == _couple_id),
    "badges": (
        select(
            _localize_column(Badge.name_en, Badge.name_tr).label("name"), CoupleBadge.unlocked_at
        )
        .join_from(CoupleBadge, Badge)
        .where(CoupleBadge.couple_id == _couple_id)
        .order_by(CoupleBadge.unlocked_at)
    ),
    "coach_messages": (
        select(CoachMessage.role, CoachMessage.body, CoachMessage.created_at)
        .where(CoachMessage.user_id == _user_id)
        .order_by(CoachMessage.sequence_number)
    ),
}
