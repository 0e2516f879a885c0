from dataclasses import dataclass, replace
from datetime import datetime
from enum import IntEnum
from uuid import UUID

from cryptography import x509
from pydantic import AwareDatetime

from twosay.models.subscription import SubscriptionStatus
from twosay.subscriptions.app_store_jws import SignedPayload, decode_jws
from twosay.subscriptions.verifier import (
    PurchaseInvalidError,
    StorePayload,
    VerifiedPurchase,
    get_plan,
)


class AppStoreStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    BILLING_GRACE_PERIOD = 4
    REVOKED = 5


class _Transaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None


class _RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class _NotificationData(StorePayload):
    status: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class _Notification(SignedPayload):
    data: _NotificationData = _NotificationData()


@dataclass(frozen=True)
class AppStoreVerifier:
    """Verifies StoreKit 2 transactions and Server Notifications V2 offline, by their signatures."""

    root_certificate: x509.Certificate
    bundle_id: str
    is_sandbox_allowed: bool

    async def verify_purchase(
        self, purchase_token: str, user_id: UUID, now: datetime
    ) -> VerifiedPurchase:
        return self._verify_transaction(purchase_token, now)

    def verify_notification(self, signed_payload: str, now: datetime) -> VerifiedPurchase | None:
        """Returns None for a notification that concerns no subscription, such as TEST."""
        notification = decode_jws(signed_payload, _Notification, self.root_certificate)
        data = notification.data
        if data.signed_transaction_info is None or data.signed_renewal_info is None:
            return None

        purchase = self._verify_transaction(data.signed_transaction_info, now)
        renewal_info = decode_jws(data.signed_renewal_info, _RenewalInfo, self.root_certificate)
        status, period_end = purchase.status, purchase.period_end
        match data.status:
            case AppStoreStatus.EXPIRED | AppStoreStatus.REVOKED:
                status, period_end = SubscriptionStatus.EXPIRED, min(period_end, now)
            case AppStoreStatus.BILLING_RETRY | AppStoreStatus.BILLING_GRACE_PERIOD:
                status = SubscriptionStatus.PAST_DUE
                period_end = renewal_info.grace_period_expires_date or period_end
            case AppStoreStatus.ACTIVE if not renewal_info.auto_renew_status:
                status = SubscriptionStatus.CANCELED
        return replace(
            purchase,
            status=status,
            period_end=period_end,
            verified_at=notification.signed_date,
            is_status_inferred=False,
        )

    def _verify_transaction(self, signed_transaction: str, now: datetime) -> VerifiedPurchase:
        transaction = decode_jws(signed_transaction, _Transaction, self.root_certificate)
        if transaction.bundle_id != self.bundle_id:
            raise PurchaseInvalidError(f"bundle_id={transaction.bundle_id} is not this app's")
        if transaction.environment != "Production" and not self.is_sandbox_allowed:
            raise PurchaseInvalidError(f"environment={transaction.environment} is not accepted")

        period_end = transaction.expires_date
        if transaction.revocation_date is not None:
            period_end = min(period_end, transaction.revocation_date, now)
        return VerifiedPurchase(
            provider_ref=transaction.original_transaction_id,
            user_id=transaction.app_account_token,
            plan=get_plan(transaction.product_id),
            status=SubscriptionStatus.ACTIVE if period_end > now else SubscriptionStatus.EXPIRED,
            purchased_at=transaction.purchase_date,
            period_end=period_end,
            verified_at=transaction.signed_date,
            is_status_inferred=transaction.revocation_date is None,
        )
