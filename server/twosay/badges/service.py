from datetime import datetime

from sqlalchemy import and_, any_, bindparam, func, select, update

from twosay.auth.caller import Caller
from twosay.badges.evaluation import evaluate_badges
from twosay.badges.rules import Metrics, parse_rule_key
from twosay.badges.schemas import BadgeProgress, BadgeSummary
from twosay.context import Context
from twosay.couples.service import lock_couple
from twosay.models.badge import Badge, CoupleBadge

_SELECT_BADGES = (
    select(Badge, CoupleBadge.unlocked_at)
    .outerjoin(
        CoupleBadge,
        and_(CoupleBadge.badge_id == Badge.id, CoupleBadge.couple_id == bindparam("couple_id")),
    )
    .where(~Badge.is_retired | CoupleBadge.unlocked_at.is_not(None))
    .order_by(Badge.position)
)
_SELECT_UNSEEN_BADGES = (
    select(Badge)
    .join(CoupleBadge)
    .where(
        CoupleBadge.couple_id == bindparam("couple_id"),
        bindparam("user_id") == any_(CoupleBadge.unseen_user_ids),
    )
    .order_by(CoupleBadge.unlocked_at, Badge.position)
)


async def list_badges(context: Context, caller: Caller) -> list[BadgeProgress]:
    couple = await lock_couple(context, caller)
    # A scheduled evaluation may not have run yet, and a locked badge must not show full progress.
    metrics = await evaluate_badges(context, couple)
    rows = await context.db_session.execute(_SELECT_BADGES, {"couple_id": couple.id})
    return [_build_progress(badge, unlocked_at, metrics) for badge, unlocked_at in rows]


async def list_unseen_badges(context: Context, caller: Caller) -> list[BadgeSummary]:
    """A free couple's badges stay unseen until it is premium."""
    if caller.couple is None or not caller.is_premium:
        return []
    badges = await context.db_session.scalars(
        _SELECT_UNSEEN_BADGES, {"couple_id": caller.couple.id, "user_id": caller.user.id}
    )
    return [BadgeSummary.model_validate(badge) for badge in badges]


async def mark_badges_seen(context: Context, caller: Caller, codes: list[str]) -> None:
    couple = await lock_couple(context, caller)
    await context.db_session.execute(
        update(CoupleBadge)
        .where(
            CoupleBadge.couple_id == couple.id,
            CoupleBadge.badge_id.in_(select(Badge.id).where(Badge.code.in_(codes))),
        )
        .values(unseen_user_ids=func.array_remove(CoupleBadge.unseen_user_ids, caller.user.id))
    )


def _build_progress(badge: Badge, unlocked_at: datetime | None, metrics: Metrics) -> BadgeProgress:
    rule = parse_rule_key(badge.rule_key)
    return BadgeProgress(
        **dict(BadgeSummary.model_validate(badge)),
        progress=rule.threshold if unlocked_at else metrics[rule.metric],
        threshold=rule.threshold,
        unlocked_at=unlocked_at,
    )
