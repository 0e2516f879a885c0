from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from twosay.models.subscription import Plan, Store, SubscriptionStatus
from twosay.schemas import Schema

# An App Store notification nests three JWS documents, each with its certificate chain.
StoreToken = Annotated[str, Field(max_length=50_000, pattern=r"^[!-~]+$")]


class PurchaseRequest(Schema):
    """`purchaseToken` is a StoreKit 2 signed transaction or a Play purchase token."""

    store: Literal[Store.APP_STORE, Store.PLAY_STORE]
    purchase_token: StoreToken


class AppStoreNotification(Schema):
    signed_payload: StoreToken


class Entitlement(Schema):
    """`store`, `plan` and `status` describe the user's own subscription, never the partner's."""

    is_premium: bool
    is_paid_by_partner: bool = False
    store: Store | None = None
    plan: Plan | None = None
    status: SubscriptionStatus | None = None
    period_end: datetime | None = None
