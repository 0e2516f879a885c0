"""Derives `User.premium_until` and the status in Settings from a user's subscriptions."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from twosay.auth.caller import Caller, load_caller
from twosay.context import Context
from twosay.couples.service import find_couple
from twosay.events import Event
from twosay.models.subscription import Store, Subscription, SubscriptionStatus
from twosay.models.user import User
from twosay.subscriptions.schemas import Entitlement


async def get_entitlement(context: Context, caller: Caller) -> Entitlement:
    own_premium_until = caller.user.premium_until or context.now
    if caller.is_premium and own_premium_until <= context.now:
        return Entitlement(
            is_premium=True, is_paid_by_partner=True, period_end=caller.premium_until
        )

    # A running store subscription precedes a longer grant, because the user may want to cancel it.
    is_billed = and_(Subscription.store != Store.OPERATOR, Subscription.period_end > context.now)
    subscription = await context.db_session.scalar(
        select(Subscription)
        .where(Subscription.user_id == caller.user.id)
        .order_by(is_billed.desc(), Subscription.period_end.desc())
        .limit(1)
    )
    if subscription is None:
        return Entitlement(is_premium=caller.is_premium, period_end=caller.premium_until)
    return Entitlement(
        is_premium=caller.is_premium,
        store=subscription.store,
        plan=subscription.plan,
        status=subscription.get_status(context.now),
        period_end=subscription.period_end,
    )


async def reload_entitlement(context: Context, caller: Caller) -> Entitlement:
    """Includes what this transaction, or one that it waited for, changed since authentication."""
    await context.db_session.flush()
    context.db_session.expire_all()
    return await get_entitlement(context, await load_caller(context, caller.auth_session_id))


async def update_entitlement(context: Context, user_id: UUID) -> None:
    """Call after any change to a subscription of `user_id`."""
    await _update_premium_until(context.db_session, user_id)
    if couple := await find_couple(context, user_id):
        context.emit_event(Event.COUPLE_UPDATED, couple.user_ids, {"coupleId": couple.id})


async def grant_premium(
    db_session: AsyncSession, user_id: UUID, duration: timedelta, now: datetime
) -> datetime:
    """Extends a running grant or starts a new one, and returns its end."""
    grant = await db_session.get(Subscription, (Store.OPERATOR, str(user_id)), with_for_update=True)
    period_end = (max(grant.period_end, now) if grant else now) + duration
    await db_session.merge(
        Subscription(
            store=Store.OPERATOR,
            provider_ref=str(user_id),
            user_id=user_id,
            status=SubscriptionStatus.ACTIVE,
            purchased_at=now,
            period_end=period_end,
            verified_at=now,
        )
    )
    await _update_premium_until(db_session, user_id)
    return period_end


async def _update_premium_until(db_session: AsyncSession, user_id: UUID) -> None:
    # The lock precedes the aggregate, so that it includes a concurrent change to another row.
    user = await db_session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    user.premium_until = await db_session.scalar(
        select(func.max(Subscription.period_end)).where(Subscription.user_id == user_id)
    )
