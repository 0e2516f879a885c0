from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, func, select

from twosay.context import Context
from twosay.models.quiz import Choice, Question
from twosay.models.quiz_session import Answer, QuizSession, SessionState
from twosay.quiz_sessions.access import Participation, SessionNotFoundError
from twosay.quiz_sessions.results import load_result
from twosay.quiz_sessions.schemas import SessionAnswer, SessionDetails
from twosay.quiz_sessions.summaries import build_summary_fields
from twosay.quizzes.schemas import SessionQuestion
from twosay.quizzes.summaries import SESSION_QUESTION_COLUMNS, build_session_question

QuestionT = TypeVar("QuestionT", Question, SessionQuestion)

_IS_IN_SESSION = Question.id.in_(
    select(func.unnest(QuizSession.question_ids)).where(QuizSession.id == bindparam("id"))
)
_SELECT_QUESTIONS = select(Question).where(_IS_IN_SESSION)
_SELECT_CHOICES = select(Answer.question_id, Answer.choice).where(
    Answer.quiz_session_id == bindparam("id")
)
_SELECT_USER_CHOICES = _SELECT_CHOICES.where(Answer.user_id == bindparam("user_id"))
_my_answers = _SELECT_USER_CHOICES.subquery()
_partner_answers = _SELECT_CHOICES.where(Answer.user_id == bindparam("partner_id")).subquery()
_SELECT_ANSWERED_QUESTIONS = (
    select(_my_answers.c.choice, _partner_answers.c.choice, *SESSION_QUESTION_COLUMNS)
    .select_from(Question)
    .outerjoin(_my_answers, _my_answers.c.question_id == Question.id)
    .outerjoin(_partner_answers, _partner_answers.c.question_id == Question.id)
    .where(_IS_IN_SESSION)
)


async def load_questions(context: Context, quiz_session: QuizSession) -> list[Question]:
    """Returns the session's questions in play order, retired ones included."""
    questions = await context.db_session.scalars(_SELECT_QUESTIONS, {"id": quiz_session.id})
    return _sort_in_play_order({question.id: question for question in questions}, quiz_session)


async def load_choices(
    context: Context, quiz_session: QuizSession, user_id: UUID
) -> dict[UUID, Choice]:
    """Returns choices by question id. Reveal the partner's only if the session is complete."""
    rows = await context.execute_statement(
        _SELECT_USER_CHOICES, id=quiz_session.id, user_id=user_id
    )
    return {row.question_id: row.choice for row in rows}


async def load_session_details(context: Context, participation: Participation) -> SessionDetails:
    quiz_session, participant = participation.quiz_session, participation.participant
    partner = participation.partner_participant
    revealed_partner = partner if quiz_session.state is SessionState.COMPLETE else None
    rows = await context.execute_statement(
        _SELECT_ANSWERED_QUESTIONS,
        id=quiz_session.id,
        user_id=participant.user_id,
        partner_id=revealed_partner.user_id if revealed_partner else None,
    )
    questions_by_id, my_choices, partner_choices = {}, {}, {}
    for my_choice, partner_choice, *question_values in rows.all():
        question = build_session_question(tuple(question_values))
        questions_by_id[question.id] = question
        if my_choice:
            my_choices[question.id] = my_choice
        if partner_choice:
            partner_choices[question.id] = partner_choice

    result = None
    if revealed_partner:
        result = await load_result(context, participation, my_choices, partner_choices)
    return SessionDetails(
        **build_summary_fields(quiz_session, participant, participation.quiz, context.now),
        question_ids=quiz_session.question_ids,
        questions=_sort_in_play_order(questions_by_id, quiz_session),
        my_answers=[
            SessionAnswer(question_id=question_id, choice=my_choices[question_id])
            for question_id in quiz_session.question_ids
            if question_id in my_choices
        ],
        partner_has_finished=partner is not None and partner.finished_at is not None,
        result=result,
    )


def _sort_in_play_order(
    questions_by_id: dict[UUID, QuestionT], quiz_session: QuizSession
) -> list[QuestionT]:
    # An unlink can delete a custom quiz's questions between the statements of a read.
    if len(questions_by_id) < len(quiz_session.question_ids):
        raise SessionNotFoundError(quiz_session.id)
    return [questions_by_id[question_id] for question_id in quiz_session.question_ids]
