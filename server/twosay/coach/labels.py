from enum import StrEnum, auto


class SafetyCategory(StrEnum):
    SELF_HARM = auto()
    ABUSE = auto()
    THIRD_PARTY_RISK = auto()
    NONE = auto()


class Role(StrEnum):
    """Who did or feels the thing that a topic is about."""

    SELF = auto()
    PARTNER = auto()


class DialogueAct(StrEnum):
    GREETING = auto()
    GOODBYE = auto()
    THANKS = auto()
    AFFIRM = auto()
    DENY = auto()
    UNSURE = auto()
    ELABORATE = auto()
    # "Things are weird between us": there is a problem, but the message names no topic.
    ANNOUNCE_PROBLEM = auto()
    EXPRESS_EMOTION = auto()
    REQUEST_LISTENING = auto()
    SHARE_SUCCESS = auto()
    ASK_ADVICE = auto()
    ASK_SCRIPT = auto()
    ASK_ALTERNATIVE = auto()
    ASK_WHAT_IF = auto()
    ASK_EXPLANATION = auto()
    ASK_CLARIFICATION = auto()
    ASK_NORMALITY = auto()
    ASK_VERDICT = auto()
    ASK_IDEAS = auto()
    ASK_DEFINITION = auto()
    ASK_RESULTS = auto()
    ASK_COMPARISON = auto()
    ASK_AGREEMENT = auto()
    ASK_QUIZ_RECOMMENDATION = auto()
    ALREADY_TRIED = auto()
    REJECT_ADVICE = auto()
    POSTPONE_STEP = auto()
    CORRECT_TOPIC = auto()
    CHANGE_TOPIC = auto()
    ASK_IDENTITY = auto()
    ASK_PRIVACY = auto()
    COMPLAIN = auto()
    ASK_PROFESSIONAL_ADVICE = auto()
    OFF_TOPIC = auto()
    UNINTELLIGIBLE = auto()
    # Only quick replies carry the remaining acts.
    CONFIRM_SAFETY = auto()
    REPORT_DANGER = auto()
    REPORT_PAST_ABUSE = auto()
    REVIEW_STEP = auto()


# Acts that tell the coach something and request nothing.
STATEMENT_ACTS = frozenset(
    {
        DialogueAct.ELABORATE,
        DialogueAct.EXPRESS_EMOTION,
        DialogueAct.AFFIRM,
        DialogueAct.DENY,
        DialogueAct.UNSURE,
    }
)
