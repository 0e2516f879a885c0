from uuid import UUID, uuid4

from sqlalchemy import insert

from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.couples.service import lock_couple
from twosay.custom_quizzes.schemas import CustomQuizCreate
from twosay.models.quiz import Question, Quiz, QuizKind
from twosay.models.quiz_session import QuizSession, SessionMode
from twosay.quiz_sessions.access import Participation, get_participation
from twosay.quiz_sessions.answers import store_answers
from twosay.quiz_sessions.creation import insert_session
from twosay.quiz_sessions.schemas import AnswerSubmission
from twosay.rate_limits import consume_partner_text_limit


async def send_custom_quiz(
    context: Context, caller: Caller, request: CustomQuizCreate
) -> Participation:
    await lock_couple(context, caller)
    if await context.db_session.get(QuizSession, request.id):
        return await get_participation(context, caller, request.id)

    await consume_partner_text_limit(context, caller.user.id)
    question_ids = await _insert_quiz(context, caller, request)
    await insert_session(context, caller, request.id, request.id, SessionMode.CUSTOM, question_ids)
    participation = await get_participation(context, caller, request.id)
    author_answers = [
        AnswerSubmission(question_id=question_id, choice=question.choice)
        for question_id, question in zip(question_ids, request.questions, strict=True)
    ]
    await store_answers(context, participation, author_answers)
    return participation


async def _insert_quiz(context: Context, caller: Caller, request: CustomQuizCreate) -> list[UUID]:
    """Returns the new question ids, in the order of `request.questions`."""
    context.db_session.add(
        Quiz(
            id=request.id,
            kind=QuizKind.CUSTOM,
            title_en=request.title,
            title_tr=request.title,
            label_a_en=request.label_a,
            label_a_tr=request.label_a,
            label_b_en=request.label_b,
            label_b_tr=request.label_b,
            author_id=caller.user.id,
            couple_id=caller.require_couple().id,
        )
    )
    question_ids = [uuid4() for _ in request.questions]
    await context.db_session.execute(
        insert(Question),
        [
            {
                "id": question_ids[index],
                "quiz_id": request.id,
                "is_custom": True,
                "position": index + 1,
                "text_en": question.text,
                "text_tr": question.text,
            }
            for index, question in enumerate(request.questions)
        ],
    )
    return question_ids
