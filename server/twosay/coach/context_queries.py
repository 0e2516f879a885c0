"""Loads the results that the coach may know: completed sessions that the user took part in."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, select, union
from sqlalchemy.orm import aliased

from twosay.auth.caller import Caller
from twosay.coach.user_context import AnswerSummary, QuizSummary, ResultSummary, UserContext
from twosay.context import Context
from twosay.localization import Language, LocalizedText
from twosay.models.quiz import Choice, Question, Quiz, Trait
from twosay.models.quiz_session import Answer, Participant, QuizSession, SessionMode
from twosay.quiz_sessions.scoring import calculate_match_percent

RESULT_COUNT = 10

_visible_session_ids = select(Participant.quiz_session_id).where(
    Participant.user_id == bindparam("user_id"),
    Participant.completed_at.is_not(None),
    Participant.hidden_at.is_(None),
)
_session_ids = union(
    _visible_session_ids.order_by(Participant.completed_at.desc()).limit(RESULT_COUNT),
    _visible_session_ids.where(Participant.quiz_session_id == bindparam("cited_session_id")),
)
_SELECT_SESSIONS = (
    select(QuizSession, Quiz)
    .join(Quiz, Quiz.id == QuizSession.quiz_id)
    .where(QuizSession.id.in_(_session_ids))
    .order_by(QuizSession.completed_at.desc(), QuizSession.id)
)
_partner_answer = aliased(Answer)
_SELECT_ANSWERS = (
    select(Question, Trait, Answer, _partner_answer.choice)
    .select_from(Answer)
    .join(Question, Question.id == Answer.question_id)
    .outerjoin(Trait, Trait.tag == Question.trait_tag)
    .outerjoin(
        _partner_answer,
        and_(
            _partner_answer.quiz_session_id == Answer.quiz_session_id,
            _partner_answer.question_id == Answer.question_id,
            _partner_answer.user_id != Answer.user_id,
            ~_partner_answer.is_guess,
        ),
    )
    .where(
        Answer.user_id == bindparam("user_id"), Answer.quiz_session_id.in_(bindparam("session_ids"))
    )
    .order_by(Question.position)
)
_SELECT_QUIZZES = (
    select(Quiz)
    .where(
        Quiz.slug.is_not(None),
        ~Quiz.is_retired,
        exists().where(Question.quiz_id == Quiz.id, ~Question.is_retired),
    )
    .order_by(Quiz.position)
)


async def load_user_context(
    context: Context, caller: Caller, language: Language, cited_session_id: UUID | None
) -> UserContext:
    """The session `cited_session_id` is included even if it precedes the last `RESULT_COUNT`."""
    session_rows = await context.db_session.execute(
        _SELECT_SESSIONS, {"user_id": caller.user.id, "cited_session_id": cited_session_id}
    )
    sessions = {quiz_session.id: (quiz_session, quiz) for quiz_session, quiz in session_rows}
    answer_rows = await context.db_session.execute(
        _SELECT_ANSWERS, {"user_id": caller.user.id, "session_ids": list(sessions)}
    )
    answers: defaultdict[UUID, list[AnswerSummary]] = defaultdict(list)
    for question, trait, answer, partner_choice in answer_rows:
        _, quiz = sessions[answer.quiz_session_id]
        answers[answer.quiz_session_id].append(
            _summarize_answer(quiz, question, trait, answer, partner_choice, language)
        )
    return UserContext(
        partner_name=caller.partner.display_name if caller.partner else None,
        results=[
            _summarize_result(quiz_session, quiz, answers[quiz_session.id], language)
            for quiz_session, quiz in sessions.values()
        ],
        quizzes=[
            QuizSummary(
                quiz.id, quiz.slug, quiz.title.get(language), quiz.description.get(language)
            )
            for quiz in await context.db_session.scalars(_SELECT_QUIZZES)
            if quiz.slug and quiz.description
        ],
    )


def _summarize_result(
    quiz_session: QuizSession, quiz: Quiz, answers: list[AnswerSummary], language: Language
) -> ResultSummary:
    match_count = quiz_session.match_count
    return ResultSummary(
        quiz_session_id=quiz_session.id,
        quiz_slug=quiz.slug,
        quiz_title=quiz.title.get(language),
        is_guess=quiz_session.mode is SessionMode.GUESS,
        match_percent=None
        if match_count is None
        else calculate_match_percent(match_count, quiz_session.question_count),
        answers=answers,
    )


def _summarize_answer(
    quiz: Quiz,
    question: Question,
    trait: Trait | None,
    answer: Answer,
    partner_choice: Choice | None,
    language: Language,
) -> AnswerSummary:
    def localize_text(text: LocalizedText | None) -> str | None:
        return text.get(language) if text else None

    labels = {Choice.A: quiz.label_a.get(language), Choice.B: quiz.label_b.get(language)}
    own_pole = own_feedback = None
    if trait and not answer.is_guess:
        own_pole = trait.high_pole if answer.choice == question.high_pole_choice else trait.low_pole
        own_feedback = question.feedback_a if answer.choice is Choice.A else question.feedback_b
    return AnswerSummary(
        question_id=question.id,
        question_text=question.text.get(language),
        subject=localize_text(question.subject) or f"“{question.text.get(language)}”",
        own_answer=None if answer.is_guess else labels[answer.choice],
        partner_answer=labels[partner_choice] if partner_choice else None,
        prediction=labels[answer.choice] if answer.is_guess else None,
        trait_tag=question.trait_tag,
        own_trait_pole=localize_text(own_pole),
        own_feedback=localize_text(own_feedback),
        discussion_prompt=localize_text(question.discussion_prompt),
    )
