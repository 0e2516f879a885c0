"""The server half of the app's fake billing.

A purchase token is `fake:PLAN:PURCHASE_ID:STATE`, such as `fake:monthly:3f2a:active`. STATE is
`active`, which starts a new billing period, or `expired`.
"""

import re
from datetime import datetime, timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import update

from twosay.dependencies import CallerDep, ContextDep
from twosay.models.subscription import Plan, Store, Subscription, SubscriptionStatus
from twosay.models.user import User
from twosay.subscriptions.entitlements import update_entitlement
from twosay.subscriptions.verifier import PurchaseInvalidError, VerifiedPurchase

TOKEN_PATTERN = re.compile(r"fake:(weekly|monthly|yearly):([^:]{1,100}):(active|expired)")
BILLING_PERIODS = {
    Plan.WEEKLY: timedelta(days=7),
    Plan.MONTHLY: timedelta(days=30),
    Plan.YEARLY: timedelta(days=365),
}

router = APIRouter()


class FakePurchaseVerifier:
    """Stands in for the checkout too: a purchase names the account that first sends its id."""

    def __init__(self) -> None:
        self._purchaser_ids: dict[str, UUID] = {}

    async def verify_purchase(
        self, purchase_token: str, user_id: UUID, now: datetime
    ) -> VerifiedPurchase:
        match = TOKEN_PATTERN.fullmatch(purchase_token)
        if match is None:
            raise PurchaseInvalidError(f"purchase_token does not match {TOKEN_PATTERN.pattern}")
        plan, purchase_id, state = match.groups()
        return VerifiedPurchase(
            provider_ref=purchase_id,
            user_id=self._purchaser_ids.setdefault(purchase_id, user_id),
            plan=Plan(plan),
            status=SubscriptionStatus(state),
            purchased_at=now,
            period_end=now + BILLING_PERIODS[Plan(plan)] if state == "active" else now,
            verified_at=now,
        )


def create_fake_verifiers() -> dict[Store, FakePurchaseVerifier]:
    return dict.fromkeys((Store.APP_STORE, Store.PLAY_STORE), FakePurchaseVerifier())


@router.post("/lapse-premium", status_code=204)
async def lapse_premium(context: ContextDep, caller: CallerDep) -> None:
    """Ends the subscriptions of the caller and of the partner."""
    user_ids = caller.couple.user_ids if caller.couple else [caller.user.id]
    await context.db_session.execute(
        update(Subscription)
        .where(Subscription.user_id.in_(user_ids))
        .values(status=SubscriptionStatus.EXPIRED, period_end=context.now)
    )
    # A test login sets `premium_until` without a subscription.
    await context.db_session.execute(
        update(User).where(User.id.in_(user_ids)).values(premium_until=None)
    )
    await update_entitlement(context, caller.user.id)
