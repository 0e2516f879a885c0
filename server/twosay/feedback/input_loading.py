from sqlalchemy import any_, bindparam, select

from twosay.context import Context
from twosay.feedback.answers import AnsweredQuestion, BankAnswer
from twosay.feedback.composer import FeedbackInput
from twosay.models.quiz import Question, Quiz, Trait
from twosay.models.quiz_session import SessionState
from twosay.quiz_sessions.access import Participation
from twosay.quiz_sessions.details import load_choices, load_questions
from twosay.quiz_sessions.session_state import is_guesser

_SELECT_TRAITS = select(Trait).where(Trait.tag == any_(bindparam("tags")))


async def load_feedback_input(context: Context, participation: Participation) -> FeedbackInput:
    quiz_session, partner = participation.quiz_session, participation.partner_participant
    user_id = participation.participant.user_id
    quiz = await context.db_session.get_one(Quiz, quiz_session.quiz_id)
    questions = await load_questions(context, quiz_session)
    choices = await load_choices(context, quiz_session, user_id)
    partner_choices = {}
    # The composer cannot reveal choices that were never loaded.
    if partner and quiz_session.state is SessionState.COMPLETE:
        partner_choices = await load_choices(context, quiz_session, partner.user_id)
    traits = await context.db_session.scalars(
        _SELECT_TRAITS, {"tags": [question.trait_tag for question in questions]}
    )
    traits_by_tag = {trait.tag: trait for trait in traits}

    def build_answer(question: Question) -> AnsweredQuestion:
        choice, partner_choice = choices[question.id], partner_choices.get(question.id)
        if question.trait_tag is None:
            return AnsweredQuestion(question, choice, partner_choice)
        return BankAnswer(question, choice, partner_choice, traits_by_tag[question.trait_tag])

    return FeedbackInput(
        quiz=quiz,
        mode=quiz_session.mode,
        is_guesser=is_guesser(quiz_session, user_id),
        answers=[build_answer(question) for question in questions],
        seed=f"{quiz_session.id}:{user_id}",
    )
