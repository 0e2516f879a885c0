"""Unlocks badges. Metrics are recomputed each time, so the next run repairs a missed one."""

from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from twosay.badges.metrics import calculate_metrics
from twosay.badges.rules import Metrics, parse_rule_key
from twosay.context import Context, open_context
from twosay.events import Event
from twosay.models.badge import Badge, CoupleBadge
from twosay.models.couple import Couple
from twosay.runtime import Runtime

_LOCK_COUPLE = select(Couple).where(Couple.id == bindparam("id")).with_for_update(key_share=True)
_SELECT_LOCKED_BADGES = select(Badge.id, Badge.rule_key).where(
    ~Badge.is_retired,
    ~exists().where(
        CoupleBadge.couple_id == bindparam("couple_id"), CoupleBadge.badge_id == Badge.id
    ),
)


def schedule_badge_evaluation(context: Context, couple_id: UUID) -> None:
    """Evaluates after the response. Call it last, so that it delays no event of the request."""
    context.call_after_commit(partial(_evaluate_in_transaction, context.runtime, couple_id))


def schedule_daily_badge_evaluation(context: Context, couple: Couple) -> None:
    if couple.badges_evaluated_on != couple.get_local_date(context.now):
        schedule_badge_evaluation(context, couple.id)


async def evaluate_badges(context: Context, couple: Couple) -> Metrics:
    """The caller holds the lock on the row of `couple`, so that each badge unlocks once."""
    metrics = await calculate_metrics(context, couple)
    locked_badges = await context.execute_statement(_SELECT_LOCKED_BADGES, couple_id=couple.id)
    unlocks = [
        CoupleBadge(
            couple_id=couple.id,
            badge_id=badge_id,
            unlocked_at=context.now,
            unseen_user_ids=list(couple.user_ids),
        )
        for badge_id, rule_key in locked_badges
        if parse_rule_key(rule_key).is_satisfied(metrics)
    ]
    if unlocks:
        context.db_session.add_all(unlocks)
        context.emit_event(Event.BADGE_UNLOCKED, couple.user_ids, {"coupleId": couple.id})
    couple.badges_evaluated_on = couple.get_local_date(context.now)
    return metrics


async def _evaluate_in_transaction(runtime: Runtime, couple_id: UUID) -> None:
    async with open_context(runtime) as context:
        couple = await context.db_session.scalar(_LOCK_COUPLE, {"id": couple_id})
        if couple:
            await evaluate_badges(context, couple)
