from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.insights.couple_queries import (
    load_guess_rates,
    load_hidden_session_ids,
    load_quizzes,
    load_session_scores,
    load_undiscussed_mismatches,
)
from twosay.insights.match_rates import (
    build_category_rates,
    build_series,
    calculate_overall_percent,
)
from twosay.insights.personal_queries import load_suggested_quiz, load_trait_axes
from twosay.insights.schemas import Insights


async def load_insights(context: Context, caller: Caller) -> Insights:
    user_id, couple = caller.user.id, caller.couple
    trait_axes = await load_trait_axes(context, user_id)
    suggested_quiz = await load_suggested_quiz(context, caller)
    if couple is None:
        return Insights(trait_axes=trait_axes, suggested_quiz=suggested_quiz)

    hidden_session_ids = await load_hidden_session_ids(context, user_id)
    scores = await load_session_scores(context, couple, hidden_session_ids)
    quizzes_by_id = await load_quizzes(context, {score.quiz_id for score in scores})
    guess_rates = await load_guess_rates(context, couple, hidden_session_ids)
    undiscussed_count, undiscussed_mismatches = await load_undiscussed_mismatches(
        context, couple, hidden_session_ids
    )
    return Insights(
        trait_axes=trait_axes,
        suggested_quiz=suggested_quiz,
        match_percent=calculate_overall_percent(scores) if scores else None,
        quiz_count=len(scores),
        series=build_series(scores),
        categories=build_category_rates(scores, quizzes_by_id),
        own_guesses=guess_rates.get(user_id),
        partner_guesses=guess_rates.get(caller.require_partner().id),
        undiscussed_count=undiscussed_count,
        undiscussed_mismatches=undiscussed_mismatches,
    )
