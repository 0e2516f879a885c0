"""Chooses the reply for each dialogue act."""

from twosay.coach.dialogue import result_replies, stages
from twosay.coach.dialogue.guidance import (
    acknowledge_detail,
    acknowledge_message,
    add_reflection,
    ask_question,
    skip_answered_questions,
    suggest_script,
    suggest_step,
)
from twosay.coach.dialogue.state import Prompt, Stage
from twosay.coach.dialogue.topic_evidence import has_topic_candidates, rank_candidates
from twosay.coach.dialogue.topic_tracking import (
    ask_role,
    needs_role,
    offer_topic_candidates,
    select_fallback_topic,
)
from twosay.coach.dialogue.turn import Turn
from twosay.coach.labels import STATEMENT_ACTS
from twosay.coach.labels import DialogueAct as Act

_SUGGESTION_PROMPTS = (Prompt.STEP, Prompt.SCRIPT)
_TOPIC_REQUESTS = {
    Act.ASK_ADVICE,
    Act.ASK_SCRIPT,
    Act.ASK_EXPLANATION,
    Act.ASK_NORMALITY,
    Act.ASK_ALTERNATIVE,
    Act.ALREADY_TRIED,
    Act.REJECT_ADVICE,
}


def respond_to_act(turn: Turn) -> None:
    act = turn.intent.act
    if act in STATEMENT_ACTS:
        _respond_to_statement(turn)
    elif act in _TOPIC_REQUESTS:
        turn.state.is_listening = False
        _respond_within_topic(turn, act)
    else:
        _respond_without_topic(turn)


def _respond_to_statement(turn: Turn) -> None:
    match turn.previous_state.prompt, turn.intent.act:
        case Prompt.STEP | Prompt.SCRIPT, Act.AFFIRM:
            stages.agree_on_step(turn)
        case Prompt.STEP | Prompt.SCRIPT, Act.UNSURE:
            turn.add_phrase("step_unsure")
            _keep_suggestion_open(turn)
        case Prompt.STEP_TIME, _ if turn.state.stage == Stage.FOLLOW_UP:
            if turn.intent.act == Act.EXPRESS_EMOTION:
                acknowledge_detail(turn)
            turn.add_phrase("step_scheduled")
        case Prompt.SUCCESS_CAUSE, _ if turn.state.stage == Stage.FOLLOW_UP:
            turn.add_phrase("success_cause")
        case Prompt.SAFETY_CHECK, Act.DENY:
            turn.add_phrase("safety.denied")
            _respond_within_topic(turn, Act.ELABORATE)
        case Prompt.QUIZ, Act.AFFIRM:
            turn.add_phrase("quiz.accepted")
        case Prompt.NEXT_OPTIONS, Act.AFFIRM:
            suggest_step(turn)
        case None | Prompt.QUIZ | Prompt.NEXT_OPTIONS, Act.AFFIRM | Act.DENY if (
            not turn.state.is_listening
        ):
            turn.add_phrase(f"{turn.intent.act}.{'topic' if turn.has_topic else 'no_topic'}")
        case _ if turn.state.is_listening:
            if not acknowledge_message(turn):
                add_reflection(turn)
            turn.add_phrase("listening")
        case _:
            _respond_within_topic(turn, turn.previous_state.deferred_act or turn.intent.act)


def _respond_within_topic(turn: Turn, act: Act) -> None:
    if not turn.has_topic:
        select_fallback_topic(turn)
    if not turn.has_topic or needs_role(turn):
        turn.state.deferred_act = act if act in _TOPIC_REQUESTS else None
        _ask_for_context(turn)
        return
    match act:
        case Act.ASK_ADVICE:
            _acknowledge_request(turn)
            suggest_step(turn)
        case Act.ASK_SCRIPT:
            _acknowledge_request(turn)
            suggest_script(turn)
        case Act.ASK_EXPLANATION:
            _add_topic_fact(turn, turn.topic.explanation, act)
        case Act.ASK_NORMALITY if _is_concern(turn):
            turn.add_phrase("concern")
            _continue_after_answer(turn)
        case Act.ASK_NORMALITY:
            _add_topic_fact(turn, turn.topic.normality, act)
        case Act.ASK_ALTERNATIVE | Act.ALREADY_TRIED | Act.REJECT_ADVICE:
            stages.replace_suggestion(turn, act)
        case _:
            if act == Act.UNSURE and not turn.intent.response:
                turn.add_phrase("unsure")
            stages.advance_stage(turn)


def _respond_without_topic(turn: Turn) -> None:
    match act := turn.intent.act:
        case Act.ASK_RESULTS:
            result_replies.summarize_results(turn)
        case Act.ASK_COMPARISON:
            result_replies.describe_mismatch(turn)
        case Act.ASK_AGREEMENT:
            result_replies.describe_match(turn)
        case Act.ASK_QUIZ_RECOMMENDATION:
            result_replies.recommend_quiz(turn)
        case Act.ANNOUNCE_PROBLEM:
            turn.add_phrase(act)
            turn.state.prompt = Prompt.TOPIC_DESCRIPTION
        case Act.SHARE_SUCCESS:
            stages.acknowledge_success(turn)
        case Act.POSTPONE_STEP:
            stages.postpone_step(turn)
        case Act.REVIEW_STEP:
            stages.review_step(turn)
        case Act.GREETING if turn.state.is_review_due:
            turn.add_phrase("greeting_again")
            stages.review_step(turn)
        case Act.REQUEST_LISTENING:
            turn.state.is_listening = True
            turn.add_phrase(act)
        case Act.CORRECT_TOPIC | Act.CHANGE_TOPIC if turn.state.topic_id:
            turn.add_phrase(f"{act}.named")
            _respond_within_topic(turn, Act.ELABORATE)
        case Act.ASK_VERDICT if turn.has_topic and _is_exploring(turn) and not needs_role(turn):
            turn.add_phrase(act)
            ask_question(turn, Stage.REFLECT if turn.state.stage else Stage.EXPLORE)
        case _:
            turn.add_phrase(act)
            _keep_suggestion_open(turn)


def _ask_for_context(turn: Turn) -> None:
    act = turn.intent.act
    if turn.has_topic:
        acknowledge_detail(turn)
        ask_role(turn)
    elif act == Act.UNSURE:
        turn.add_phrase("topic_unsure")
    elif has_topic_candidates(turn):
        acknowledge_detail(turn)
        offer_topic_candidates(turn)
        for topic_id in rank_candidates(turn):
            skip_answered_questions(turn, turn.content.topics[topic_id])
    elif act in _TOPIC_REQUESTS:
        turn.add_phrase("topic_needed")
        turn.state.deferred_act = None
    else:
        acknowledge_detail(turn)
        turn.add_phrase("topic_open")
        turn.state.prompt = Prompt.TOPIC_DESCRIPTION


def _acknowledge_request(turn: Turn) -> None:
    if turn.state.stage is None:
        add_reflection(turn)
    else:
        acknowledge_detail(turn)


def _add_topic_fact(turn: Turn, fact: str, act: Act) -> None:
    if turn.take_relevant_line([fact]):
        turn.add_text(fact)
    else:
        turn.add_phrase(act)
    _continue_after_answer(turn)


def _continue_after_answer(turn: Turn) -> None:
    if _is_exploring(turn):
        ask_question(turn, Stage.REFLECT)
        return
    _keep_suggestion_open(turn)
    if turn.state.prompt in _SUGGESTION_PROMPTS and not turn.has_disclosed_abuse:
        turn.add_phrase("suggestion_reminder", is_new_paragraph=True)
    else:
        turn.add_phrase("next_options", is_new_paragraph=True)
        turn.state.prompt = turn.state.prompt or Prompt.NEXT_OPTIONS


def _is_exploring(turn: Turn) -> bool:
    return turn.state.stage in (None, Stage.EXPLORE)


def _is_concern(turn: Turn) -> bool:
    """The abuse topic's own answer already says that the user is not overreacting."""
    has_concern = bool(turn.content.lexicon.concern.search(turn.message.normalized_text))
    return has_concern and not turn.has_disclosed_abuse


def _keep_suggestion_open(turn: Turn) -> None:
    """After an aside, "OK, I'll try" still refers to the suggestion that preceded it."""
    if turn.previous_state.prompt in _SUGGESTION_PROMPTS and turn.state.suggested_step:
        turn.state.prompt = turn.previous_state.prompt
