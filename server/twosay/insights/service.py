from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.insights.couple_queries import load_day_scores, load_guess_rates, load_quiz_scores
from twosay.insights.match_rates import build_category_rates, build_match_rate, build_series
from twosay.insights.mismatch_queries import load_undiscussed_mismatches
from twosay.insights.personal_queries import load_suggested_quiz, load_trait_axes
from twosay.insights.schemas import Insights


async def load_insights(context: Context, caller: Caller) -> Insights:
    user_id, couple = caller.user.id, caller.couple
    trait_axes = await load_trait_axes(context, user_id)
    suggested_quiz = await load_suggested_quiz(context, caller)
    if couple is None:
        return Insights(trait_axes=trait_axes, suggested_quiz=suggested_quiz)

    scores_by_day = await load_day_scores(context, couple, user_id)
    quiz_scores = await load_quiz_scores(context, couple, user_id)
    guess_rates = await load_guess_rates(context, couple, user_id)
    undiscussed_count, undiscussed_mismatches = await load_undiscussed_mismatches(
        context, couple, user_id
    )
    overall_rate = build_match_rate(scores_by_day.values())
    return Insights(
        trait_axes=trait_axes,
        suggested_quiz=suggested_quiz,
        match_percent=overall_rate.match_percent if scores_by_day else None,
        quiz_count=overall_rate.quiz_count,
        series=build_series(scores_by_day),
        categories=build_category_rates(quiz_scores),
        own_guesses=guess_rates.get(user_id),
        partner_guesses=guess_rates.get(caller.require_partner().id),
        undiscussed_count=undiscussed_count,
        undiscussed_mismatches=undiscussed_mismatches,
    )
