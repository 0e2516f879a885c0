from dataclasses import replace

import pytest

from dev import fake_purchases
from tests.support.premium import get_entitlement, get_premium_status, post_purchase
from tests.support.responses import get_json


@pytest.fixture
def adapters(adapters):
    return replace(adapters, purchase_verifiers=fake_purchases.create_fake_verifiers())


async def test_free_user_has_no_subscription(user):
    assert await get_premium_status(user) == (False, None)


async def test_subscription_covers_partner_without_disclosing_plan(maya, deniz):
    await post_purchase(maya, "fake:weekly:1:active")

    assert await get_entitlement(deniz) == {
        "isPremium": True,
        "isPaidByPartner": True,
        "store": None,
        "plan": None,
        "status": None,
        "periodEnd": "2027-03-17T12:00:00Z",
    }


async def test_user_sees_own_plan_when_both_partners_pay(maya, deniz):
    await post_purchase(maya, "fake:yearly:1:active")

    entitlement = get_json(await post_purchase(deniz, "fake:weekly:2:active"))

    assert (entitlement["plan"], entitlement["isPaidByPartner"]) == ("weekly", False)


async def test_purchase_notifies_partner(maya, deniz, connect_socket):
    socket = await connect_socket(deniz)

    await post_purchase(maya, "fake:weekly:1:active")

    assert await socket.wait_for_event("couple:updated") == {"coupleId": str(maya.couple_id)}


async def test_unlink_leaves_premium_with_purchaser(maya, deniz):
    await post_purchase(maya, "fake:weekly:1:active")

    await deniz.delete("/couple")

    assert await get_premium_status(maya) == (True, "active")
    assert await get_premium_status(deniz) == (False, None)


async def test_premium_ends_at_period_end_without_job(user, clock):
    await post_purchase(user, "fake:weekly:1:active")

    clock.advance(days=7)

    assert await get_premium_status(user) == (False, "expired")


async def test_expired_purchase_does_not_shorten_other_subscription(user):
    await post_purchase(user, "fake:weekly:1:active")

    await post_purchase(user, "fake:yearly:2:expired")

    assert await get_premium_status(user) == (True, "active")


async def test_lapse_route_ends_partners_subscription(app, maya, deniz):
    app.include_router(fake_purchases.router, prefix="/dev")
    await post_purchase(maya, "fake:weekly:1:active")

    await deniz.post("/dev/lapse-premium")

    assert await get_premium_status(maya) == (False, "expired")
