"""Adds up the topic scores of consecutive messages while the topic is unknown."""

from twosay.coach.dialogue.turn import Turn

_CANDIDATE_COUNT = 3
# The candidates are worth offering if they reach the first score together, or one the second.
_CANDIDATES_SCORE = 0.33
_BEST_CANDIDATE_SCORE = 0.2
_LEAD_RATIO = 1.4


def rank_candidates(turn: Turn) -> dict[str, float]:
    """Return the best topic ids, best first, with their scores summed over the messages."""
    earlier_scores = turn.previous_state.candidate_scores
    scores = {
        topic_id: score + earlier_scores.get(topic_id, 0)
        for topic_id, score in turn.message.topic_scores.items()
    }
    return dict(sorted(scores.items(), key=lambda item: item[1], reverse=True)[:_CANDIDATE_COUNT])


def has_topic_candidates(turn: Turn) -> bool:
    has_content = bool(turn.content.get_content_stems(turn.message.text))
    scores = rank_candidates(turn).values()
    is_likely = sum(scores) >= _CANDIDATES_SCORE or max(scores) >= _BEST_CANDIDATE_SCORE
    return has_content and is_likely


def find_leading_candidate(turn: Turn) -> str | None:
    """Return the candidate from earlier messages that clearly leads after this one, if any."""
    (topic_id, score), (_, second_score), *_ = rank_candidates(turn).items()
    is_leading = score >= max(_BEST_CANDIDATE_SCORE, _LEAD_RATIO * second_score)
    return topic_id if is_leading and topic_id in turn.previous_state.candidate_scores else None
