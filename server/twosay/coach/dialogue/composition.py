from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from twosay.coach.blocks import CoachBlock, CoachTextBlock, format_plain_text
from twosay.coach.classification.classified_message import ClassifiedMessage
from twosay.coach.content import CoachContent
from twosay.coach.dialogue.act_replies import respond_to_act
from twosay.coach.dialogue.citations import discuss_answer
from twosay.coach.dialogue.safety_replies import respond_to_risk
from twosay.coach.dialogue.state import DialogueState, Prompt
from twosay.coach.dialogue.topic_tracking import offer_related_topic, update_topic
from twosay.coach.dialogue.turn import Turn
from twosay.coach.labels import STATEMENT_ACTS, DialogueAct
from twosay.coach.user_context import Citation, UserContext

VISIT_GAP = timedelta(hours=4)
_SAME_VISIT_PROMPTS = {
    Prompt.STEP_TIME,
    Prompt.SUCCESS_CAUSE,
    Prompt.TOPIC_DESCRIPTION,
    Prompt.NEXT_OPTIONS,
    Prompt.QUIZ,
}
# After one of these acts, "another one" repeats it.
_REPEATABLE_ACTS = {
    DialogueAct.ASK_IDEAS,
    DialogueAct.ASK_COMPARISON,
    DialogueAct.ASK_AGREEMENT,
    DialogueAct.ASK_QUIZ_RECOMMENDATION,
}


@dataclass(frozen=True)
class Reply:
    blocks: list[CoachBlock]
    state: DialogueState
    is_safety_reply: bool
    cited_session_id: UUID | None
    cites_shared_results: bool

    @property
    def quick_replies(self) -> list[str]:
        return [quick_reply.text for quick_reply in self.state.quick_replies]


def compose_reply(
    message: ClassifiedMessage,
    state: DialogueState,
    user_context: UserContext,
    content: CoachContent,
    now: datetime,
    citation: Citation | None = None,
) -> Reply:
    """Answer `message`. `citation` is the answer on which the user tapped "Ask the coach"."""
    turn = Turn(message, _resume_conversation(state, now), user_context, content)
    respond_to_risk(turn)
    is_safety_reply = bool(turn.blocks)
    if not is_safety_reply:
        if citation:
            discuss_answer(turn, citation)
        else:
            update_topic(turn)
            if turn.is_topic_resumed and turn.intent.act in STATEMENT_ACTS:
                turn.add_phrase("topic_resumed")
            respond_to_act(turn)
            offer_related_topic(turn)
        _mention_due_review(turn)
        _acknowledge_repetition(turn)
    turn.state.last_message_at = now
    turn.state.last_request = (
        turn.intent if turn.intent.act in _REPEATABLE_ACTS and not citation else None
    )
    return Reply(
        blocks=turn.blocks,
        state=turn.state,
        is_safety_reply=is_safety_reply,
        cited_session_id=turn.cited_session_id,
        cites_shared_results=turn.cites_shared_results,
    )


def _resume_conversation(state: DialogueState, now: datetime) -> DialogueState:
    if state.last_message_at is None or now - state.last_message_at < VISIT_GAP:
        return state
    return state.model_copy(
        update={
            "is_new_visit": True,
            "prompt": None if state.prompt in _SAME_VISIT_PROMPTS else state.prompt,
            "is_review_due": state.agreed_step is not None,
            "is_listening": False,
            "candidate_scores": {},
            "earlier_topic_roles": {},
            "checked_risks": [],
        }
    )


def _mention_due_review(turn: Turn) -> None:
    """The user opened the visit with something else, so the agreed step only gets a mention."""
    if turn.state.is_review_due and turn.state.agreed_step:
        turn.add_phrase("step_reminder", is_new_paragraph=True)
        turn.add_quick_reply(turn.content.quick_replies["review_step"])
    turn.state.is_review_due = False


def _acknowledge_repetition(turn: Turn) -> None:
    """A question that has used up its answers gets an earlier one, introduced as such."""
    plain_text = format_plain_text(turn.blocks)
    if turn.history.is_used(f"reply:{plain_text}"):
        turn.blocks.insert(0, CoachTextBlock(text=turn.format_phrase("repetition")))
    turn.history.mark_used(f"reply:{plain_text}")
