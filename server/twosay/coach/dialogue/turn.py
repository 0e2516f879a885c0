from collections.abc import Sequence
from uuid import UUID

from twosay.coach.blocks import CoachBlock, CoachTextBlock
from twosay.coach.classification.classified_message import ClassifiedMessage
from twosay.coach.content import CoachContent
from twosay.coach.content_schemas import Guidance, Phrase, QuickReply, Topic
from twosay.coach.dialogue.intents import resolve_intent
from twosay.coach.dialogue.state import DialogueState
from twosay.coach.dialogue.usage_history import UsageHistory
from twosay.coach.labels import Role
from twosay.coach.user_context import Citation, UserContext

GENERAL_TOPIC_ID = "general"
MISMATCH_TOPIC_ID = "mismatch"
ABUSE_TOPIC_ID = "abuse"

_MAXIMUM_QUICK_REPLY_COUNT = 4


class Turn:
    """One message, the reply under construction, and the state that the next turn will get."""

    def __init__(
        self,
        message: ClassifiedMessage,
        previous_state: DialogueState,
        context: UserContext,
        content: CoachContent,
    ) -> None:
        self.message = message
        self.context = context
        self.content = content
        self.previous_state = previous_state
        self.intent = resolve_intent(message, previous_state, content)
        self.state = previous_state.model_copy(
            update={
                "prompt": None,
                "quick_replies": [],
                "deferred_act": None,
                "is_new_visit": False,
            },
            deep=True,
        )
        self.history = UsageHistory(self.state.used_checksums)
        self.blocks: list[CoachBlock] = []
        self.cited_session_id: UUID | None = None
        self.cites_shared_results = False
        self.is_topic_resumed = False

    @property
    def is_quick_reply(self) -> bool:
        """Whether the user sent an offered text verbatim, as opposed to words of their own."""
        return any(reply.text == self.message.text for reply in self.previous_state.quick_replies)

    @property
    def has_disclosed_abuse(self) -> bool:
        return self.state.abuse_disclosure_count > 0

    @property
    def has_topic(self) -> bool:
        return self.state.topic_id is not None or self.has_disclosed_abuse

    @property
    def topic(self) -> Topic:
        # Advice to open up to the partner can be dangerous, so this topic replaces all others.
        if self.has_disclosed_abuse:
            return self.content.internal_topics[ABUSE_TOPIC_ID]
        topics = self.content.topics | self.content.internal_topics
        return topics.get(self.state.topic_id or GENERAL_TOPIC_ID, topics[GENERAL_TOPIC_ID])

    @property
    def guidance(self) -> Guidance:
        topic = self.topic
        return topic.self_role if topic.self_role and self.state.role == Role.SELF else topic

    @property
    def citation(self) -> Citation | None:
        """The answer under discussion, unless its session has been deleted since."""
        answer_ids = self.state.cited_answer
        return self.context.find_citation(*answer_ids) if answer_ids else None

    def record_citation(self, citation: Citation) -> None:
        """Tie the reply to the session of `citation`, so that both are deleted together."""
        self.cited_session_id = citation.result.quiz_session_id

    def add_text(self, text: str, *, is_new_paragraph: bool = False) -> None:
        last_block = self.blocks[-1] if self.blocks else None
        if isinstance(last_block, CoachTextBlock) and not is_new_paragraph:
            self.blocks[-1] = CoachTextBlock(text=f"{last_block.text} {text}")
        else:
            self.blocks.append(CoachTextBlock(text=text))

    def add_phrase(self, key: str, *, is_new_paragraph: bool = False, **values: object) -> None:
        """Add a line of the phrase `key`, and offer the phrase's quick replies if it has any."""
        self.add_text(self.format_phrase(key, **values), is_new_paragraph=is_new_paragraph)
        if quick_reply_keys := self._get_phrase(key).quick_replies:
            self.state.quick_replies = self.get_quick_replies(*quick_reply_keys)

    def format_phrase(self, key: str, **values: object) -> str:
        phrase = self._get_phrase(key)
        text = self.content.normalizer.normalize_text(self.intent.text)
        matching_lines = (case.lines for case in phrase.cases if case.pattern.search(text))
        return self.history.take_least_recent(next(matching_lines, phrase.lines)).format(**values)

    def add_quick_reply(self, quick_reply: QuickReply) -> None:
        """Append `quick_reply`, in place of the last one if the list is full."""
        self.state.quick_replies[_MAXIMUM_QUICK_REPLY_COUNT - 1 :] = [quick_reply]

    def get_quick_replies(self, *keys: str) -> list[QuickReply]:
        return [self.content.quick_replies[key] for key in keys]

    def take_relevant_line(self, lines: Sequence[str]) -> str | None:
        """Mark and return the unused line that shares the most stems with what the user wrote."""
        selected = max(
            self.history.filter_unused(lines),
            key=lambda line: len(
                self.content.get_content_stems(line).intersection(self.state.topic_stems)
            ),
            default=None,
        )
        if selected:
            self.history.mark_used(selected)
        return selected

    def _get_phrase(self, key: str) -> Phrase:
        if self.has_disclosed_abuse and key in self.content.abuse_phrases:
            return self.content.abuse_phrases[key]
        return self.content.phrases[key]
