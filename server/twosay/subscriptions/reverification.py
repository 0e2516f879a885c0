"""Polls Google Play for renewals, cancellations and refunds. Apple sends notifications instead."""

from datetime import timedelta

import structlog
from sqlalchemy import and_, or_, select

from twosay.context import Context, open_context
from twosay.errors import ApiError, ErrorCode
from twosay.models.subscription import Store, Subscription, SubscriptionStatus
from twosay.subscriptions.service import apply_store_update, expire_subscription
from twosay.subscriptions.verifier import PurchaseVerifier

VERIFICATION_INTERVAL = timedelta(hours=6)
# Within this margin of `period_end` every run verifies, so that a renewal is seen promptly.
RENEWAL_MARGIN = timedelta(minutes=30)

logger = structlog.get_logger()


async def reverify_play_subscriptions(context: Context) -> None:
    verifier = context.runtime.purchase_verifiers.get(Store.PLAY_STORE)
    if verifier is None:
        return
    now = context.now
    subscriptions = await context.db_session.scalars(
        select(Subscription)
        .where(
            Subscription.store == Store.PLAY_STORE,
            Subscription.status != SubscriptionStatus.EXPIRED,
            or_(
                Subscription.verified_at <= now - VERIFICATION_INTERVAL,
                Subscription.period_end.between(now - RENEWAL_MARGIN, now + RENEWAL_MARGIN),
                # The period ended while the server or the store was down.
                and_(
                    Subscription.verified_at < Subscription.period_end,
                    Subscription.period_end <= now,
                ),
            ),
        )
        .order_by(Subscription.period_end)
    )
    for subscription in subscriptions:
        # One transaction each, so that no row lock is held during a request to Google.
        async with open_context(context.runtime) as subscription_context:
            await _reverify_subscription(subscription_context, verifier, subscription)


async def _reverify_subscription(
    context: Context, verifier: PurchaseVerifier, subscription: Subscription
) -> None:
    try:
        purchase = await verifier.verify_purchase(
            subscription.provider_ref, subscription.user_id, context.now
        )
    except ApiError as error:
        logger.warning("play_verification_failed", code=error.code, reason=str(error))
        # A wrong package name also reads as an unknown token, so paid time is never cut short.
        if error.code is ErrorCode.PURCHASE_INVALID and subscription.period_end <= context.now:
            await expire_subscription(context, Store.PLAY_STORE, subscription.provider_ref)
    else:
        await apply_store_update(context, Store.PLAY_STORE, purchase)
