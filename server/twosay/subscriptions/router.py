from fastapi import APIRouter

from twosay.dependencies import CallerDep, ContextDep
from twosay.subscriptions import entitlements, service
from twosay.subscriptions.schemas import AppStoreNotification, Entitlement, PurchaseRequest

router = APIRouter(tags=["subscriptions"])


@router.get("/subscriptions/current")
async def get_entitlement(context: ContextDep, caller: CallerDep) -> Entitlement:
    return await entitlements.get_entitlement(context, caller)


@router.post("/subscriptions")
async def create_subscription(
    context: ContextDep, caller: CallerDep, body: PurchaseRequest
) -> Entitlement:
    """Verifies a new or restored purchase. Idempotent; an expired purchase is not an error."""
    await service.redeem_purchase(context, caller.user.id, body.store, body.purchase_token)
    return await entitlements.reload_entitlement(context, caller)


@router.post("/subscriptions/app-store-notifications", status_code=204)
async def receive_app_store_notification(context: ContextDep, body: AppStoreNotification) -> None:
    """Called by Apple (Server Notifications V2). The payload's signature authenticates it."""
    await service.apply_app_store_notification(context, body.signed_payload)
