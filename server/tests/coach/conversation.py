"""Holds a conversation with the coach without a database."""

from datetime import UTC, datetime
from uuid import uuid4

from twosay.coach.blocks import format_plain_text
from twosay.coach.classification.worker import load_classifier
from twosay.coach.content import load_content
from twosay.coach.dialogue.composition import compose_reply
from twosay.coach.dialogue.state import DialogueState
from twosay.coach.user_context import AnswerSummary, QuizSummary, ResultSummary, UserContext
from twosay.localization import Language


class Conversation:
    def __init__(self, language=Language.EN, user_context=None):
        self.language = language
        self.content = load_content(language)
        self.user_context = user_context or UserContext()
        self.state = DialogueState()
        self.now = datetime(2027, 3, 10, 12, tzinfo=UTC)

    def send_messages(self, *texts):
        """Returns the reply to the last of `texts`."""
        for text in texts:
            message = load_classifier().classify_message(text, self.language)
            reply = compose_reply(message, self.state, self.user_context, self.content, self.now)
            self.state = DialogueState.model_validate_json(reply.state.model_dump_json())
        return reply


def get_text(reply):
    return format_plain_text(reply.blocks)


def get_block_types(reply):
    return [block.type for block in reply.blocks]


def build_user_context():
    """One couple session of the money quiz, with one mismatch and one match."""
    answers = [
        AnswerSummary(
            question_id=uuid4(),
            question_text=f"Your partner suggests {subject}.",
            subject=subject,
            own_answer="No deal",
            partner_answer=partner_answer,
            trait_tag="joint_decisions",
            own_trait_pole="Decides together",
            own_feedback="You like to be asked first.",
            discussion_prompt=f"What do you think of {subject}?",
        )
        for subject, partner_answer in [("a surprise purchase", "Deal"), ("a loan", "No deal")]
    ]
    return UserContext(
        partner_name="Deniz",
        results=[ResultSummary(uuid4(), "money", "Money", False, 50, answers)],
        quizzes=[
            QuizSummary(uuid4(), slug, slug.title(), "Description")
            for slug in ("acceptable", "jealousy", "money")
        ],
    )
