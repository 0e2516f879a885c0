from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel

from twosay.coach.content_schemas import QuickReply
from twosay.coach.labels import DialogueAct, Role, SafetyCategory


class Stage(StrEnum):
    EXPLORE = auto()
    REFLECT = auto()
    SUGGEST = auto()
    FOLLOW_UP = auto()


class Prompt(StrEnum):
    """What the last reply asked for, which gives a bare "yes" its meaning."""

    QUESTION = auto()
    DETAIL = auto()
    ROLE = auto()
    TOPIC_DESCRIPTION = auto()
    TOPIC_CHOICE = auto()
    STEP = auto()
    SCRIPT = auto()
    NEXT_OPTIONS = auto()
    QUIZ = auto()
    STEP_TIME = auto()
    STEP_OUTCOME = auto()
    SUCCESS_CAUSE = auto()
    SAFETY_CHECK = auto()
    SAFETY_STATUS = auto()
    ABUSE_RECHECK = auto()


class DialogueState(BaseModel):
    """What the coach remembers between turns, stored as JSON: every field needs a default.

    It outlives unlinking, so it refers to quiz answers by id and never holds their text.
    """

    last_message_at: datetime | None = None
    is_new_visit: bool = False
    last_request: QuickReply | None = None
    prompt: Prompt | None = None
    quick_replies: list[QuickReply] = []

    topic_id: str | None = None
    role: Role | None = None
    stage: Stage | None = None
    # Stems of what the user wrote about the topic, for choosing the lines that fit it best.
    topic_stems: list[str] = []
    # Summed scores of the likeliest topics, while the topic is unknown.
    candidate_scores: dict[str, float] = {}
    # The user's role in each topic that the conversation has left and can return to.
    earlier_topic_roles: dict[str, Role | None] = {}
    # A request that waits until the user has named the topic or their role in it.
    deferred_act: DialogueAct | None = None
    is_listening: bool = False
    # The quiz session id and question id of the answer under discussion.
    cited_answer: tuple[UUID, UUID] | None = None

    suggested_step: str | None = None
    agreed_step: str | None = None
    is_review_due: bool = False

    safety_category: SafetyCategory = SafetyCategory.NONE
    checked_risks: list[SafetyCategory] = []
    abuse_disclosure_count: int = 0

    # Checksums of lines, citations and whole replies, least recently used first.
    used_checksums: list[int] = []
