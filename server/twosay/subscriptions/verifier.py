from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from twosay.errors import ApiError, ErrorCode
from twosay.models.subscription import Plan, SubscriptionStatus

PLANS_BY_PRODUCT_ID = {f"twosay_premium_{plan}": plan for plan in Plan}


class PurchaseInvalidError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.PURCHASE_INVALID, message)


@dataclass(frozen=True)
class VerifiedPurchase:
    """The state of one subscription, as its store reported it at `verified_at`."""

    provider_ref: str
    # The account that the app named at checkout; None for a purchase made outside the app.
    user_id: UUID | None
    plan: Plan
    status: SubscriptionStatus
    purchased_at: datetime
    # The end of access: extended by a grace period, shortened by a refund.
    period_end: datetime
    verified_at: datetime
    # True if the source has no renewal state, so it cannot show a cancellation or a grace period.
    is_status_inferred: bool = False
    replaced_provider_ref: str | None = None


class PurchaseVerifier(Protocol):
    async def verify_purchase(
        self, purchase_token: str, user_id: UUID, now: datetime
    ) -> VerifiedPurchase:
        """`user_id` claims the purchase; the result names the account that made it.

        Raises `purchase_invalid`, `purchase_pending` or `store_unavailable`.
        """


class StorePayload(BaseModel):
    """Base of the stores' JSON documents, whose unknown fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


def get_plan(product_id: str) -> Plan:
    if product_id not in PLANS_BY_PRODUCT_ID:
        raise PurchaseInvalidError(f"product_id={product_id} is not a Twosay plan")
    return PLANS_BY_PRODUCT_ID[product_id]
