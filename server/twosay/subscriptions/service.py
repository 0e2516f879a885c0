from uuid import UUID

from sqlalchemy import exists, func, select, update

from twosay.context import Context
from twosay.errors import ApiError, ErrorCode
from twosay.models.subscription import Store, Subscription, SubscriptionStatus
from twosay.models.user import User
from twosay.subscriptions.app_store import AppStoreVerifier
from twosay.subscriptions.entitlements import update_entitlement
from twosay.subscriptions.verifier import PurchaseInvalidError, VerifiedPurchase


async def redeem_purchase(
    context: Context, user_id: UUID, store: Store, purchase_token: str
) -> None:
    verifier = context.runtime.purchase_verifiers.get(store)
    if verifier is None:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, f"store={store} is not configured")
    purchase = await verifier.verify_purchase(purchase_token, user_id, context.now)

    subscription = await _lock_subscription(context, store, purchase.provider_ref)
    owner_id = await _find_owner_id(context, purchase, subscription)
    if owner_id is None and purchase.user_id is None:
        raise PurchaseInvalidError("The purchase names no account")
    # This includes the purchase of a deleted account, whose record of a refund is gone.
    if owner_id != user_id:
        raise ApiError(
            ErrorCode.PURCHASE_OWNED_BY_ANOTHER_ACCOUNT, f"user_id={user_id} is not the purchaser"
        )
    if _is_newer(purchase, subscription):
        await _save_purchase(context, store, purchase, user_id, subscription)


async def apply_app_store_notification(context: Context, signed_payload: str) -> None:
    verifier = context.runtime.purchase_verifiers.get(Store.APP_STORE)
    if not isinstance(verifier, AppStoreVerifier):
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, f"store={Store.APP_STORE} is not configured")
    if purchase := verifier.verify_notification(signed_payload, context.now):
        await apply_store_update(context, Store.APP_STORE, purchase)


async def apply_store_update(context: Context, store: Store, purchase: VerifiedPurchase) -> None:
    """Ignores a purchase that belongs to no account, such as that of a deleted user."""
    subscription = await _lock_subscription(context, store, purchase.provider_ref)
    owner_id = await _find_owner_id(context, purchase, subscription)
    if owner_id and _is_newer(purchase, subscription):
        await _save_purchase(context, store, purchase, owner_id, subscription)


async def expire_subscription(
    context: Context, store: Store, provider_ref: str, *, is_replaced: bool = False
) -> None:
    if subscription := await _lock_subscription(context, store, provider_ref):
        subscription.status = SubscriptionStatus.EXPIRED
        subscription.is_replaced |= is_replaced
        subscription.period_end = min(subscription.period_end, context.now)
        await update_entitlement(context, subscription.user_id)


async def _lock_subscription(
    context: Context, store: Store, provider_ref: str
) -> Subscription | None:
    # An advisory lock, because a first purchase has no row to lock yet.
    await context.db_session.execute(
        select(func.pg_advisory_xact_lock(func.hashtext(provider_ref)))
    )
    return await context.db_session.get(Subscription, (store, provider_ref))


async def _find_owner_id(
    context: Context, purchase: VerifiedPurchase, subscription: Subscription | None
) -> UUID | None:
    if subscription and not _is_newer(purchase, subscription):
        return subscription.user_id
    # Apple keeps the originalTransactionId when an Apple ID subscribes again from another Twosay
    # account, so the account named by the newest purchase overrides the stored one.
    is_named_owner = exists().where(
        User.id == purchase.user_id,
        # The moved row, with any refund, is deleted with its new account, so it cannot decide this.
        (User.transferred_purchase_at >= purchase.purchased_at).is_not(True),
    )
    if await context.db_session.scalar(select(is_named_owner)):
        return purchase.user_id
    return subscription.user_id if subscription else None


def _is_newer(purchase: VerifiedPurchase, subscription: Subscription | None) -> bool:
    """Notifications arrive repeated and out of order, and a client can replay an old token."""
    if subscription is None:
        return True
    if subscription.is_replaced:
        return False
    if purchase.purchased_at != subscription.purchased_at:
        return purchase.purchased_at > subscription.purchased_at
    return not purchase.is_status_inferred and purchase.verified_at >= subscription.verified_at


async def _save_purchase(
    context: Context,
    store: Store,
    purchase: VerifiedPurchase,
    user_id: UUID,
    subscription: Subscription | None,
) -> None:
    affected_user_ids = {user_id}
    if subscription and subscription.user_id != user_id:
        affected_user_ids.add(subscription.user_id)
        await context.db_session.execute(
            update(User)
            .where(User.id == subscription.user_id)
            .values(transferred_purchase_at=subscription.purchased_at)
        )
    await context.db_session.merge(
        Subscription(
            store=store,
            provider_ref=purchase.provider_ref,
            user_id=user_id,
            plan=purchase.plan,
            status=purchase.status,
            purchased_at=purchase.purchased_at,
            period_end=purchase.period_end,
            verified_at=purchase.verified_at,
        )
    )
    if purchase.replaced_provider_ref:
        await expire_subscription(context, store, purchase.replaced_provider_ref, is_replaced=True)
    for affected_user_id in sorted(affected_user_ids):
        await update_entitlement(context, affected_user_id)
