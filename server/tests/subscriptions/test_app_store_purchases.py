import asyncio
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from tests.support.app_store import MockAppStore
from tests.support.premium import get_premium_status, post_purchase
from tests.support.responses import get_error, get_json
from tests.support.users import create_user
from twosay.subscriptions.stores import create_purchase_verifiers


@pytest.fixture
def sign_purchase(app_store):
    return lambda user, **fields: app_store.sign_payload(
        app_store.build_transaction(user, **fields)
    )


async def test_purchase_grants_premium(user, sign_purchase):
    entitlement = get_json(await post_purchase(user, sign_purchase(user)))

    assert entitlement == {
        "isPremium": True,
        "isPaidByPartner": False,
        "store": "app_store",
        "plan": "monthly",
        "status": "active",
        "periodEnd": "2027-04-09T12:00:00Z",
    }


async def test_repeated_purchase_returns_same_entitlement(user, sign_purchase):
    token = sign_purchase(user)

    first, second = await asyncio.gather(post_purchase(user, token), post_purchase(user, token))

    assert get_json(first) == get_json(second)


@pytest.mark.parametrize("field", ["expiresDate", "revocationDate"])
async def test_ended_purchase_leaves_user_free(user, sign_purchase, clock, field):
    await post_purchase(user, sign_purchase(user, **{field: clock.now - timedelta(seconds=1)}))

    assert await get_premium_status(user) == (False, "expired")


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Sandbox"},
        {"productId": "other_product"},
        {"expiresDate": None},
    ],
)
async def test_purchase_rejects_unexpected_transaction(user, sign_purchase, fields):
    response = await post_purchase(user, sign_purchase(user, **fields))

    assert get_error(response) == (422, "purchase_invalid")


async def test_sandbox_purchase_is_accepted_when_allowed(user, sign_purchase, runtime, settings):
    settings.app_store_allow_sandbox = True
    runtime.purchase_verifiers = create_purchase_verifiers(settings)

    await post_purchase(user, sign_purchase(user, environment="Sandbox"))

    assert await get_premium_status(user) == (True, "active")


@pytest.mark.parametrize(
    "replaced", [["leaf"], ["leaf", "intermediate"], ["leaf", "intermediate", "root"]]
)
async def test_purchase_rejects_certificates_of_other_root(
    user, app_store, sign_purchase, clock, replaced
):
    other_store = MockAppStore(clock)
    for name in replaced:
        setattr(app_store, name, getattr(other_store, name))

    assert get_error(await post_purchase(user, sign_purchase(user))) == (422, "purchase_invalid")


@pytest.mark.parametrize(
    "options",
    [
        {"leaf_oid": None},
        {"intermediate_oid": None},
        {"expires_at": datetime(2027, 3, 9, tzinfo=UTC)},
    ],
)
async def test_purchase_rejects_unqualified_certificate(user, app_store, sign_purchase, options):
    app_store.issue_certificates(**options)

    assert get_error(await post_purchase(user, sign_purchase(user))) == (422, "purchase_invalid")


async def test_purchase_rejects_altered_payload(user, sign_purchase):
    header, _, signature = sign_purchase(user).split(".")
    _, payload, _ = sign_purchase(user, productId="twosay_premium_yearly").split(".")

    response = await post_purchase(user, f"{header}.{payload}.{signature}")

    assert get_error(response) == (422, "purchase_invalid")


@pytest.mark.parametrize(
    "token",
    [
        "fake:monthly:1:active",
        jwt.encode({"signedDate": 0}, None, "none"),
        jwt.encode({"signedDate": 0}, None, "none", headers={"x5c": ["AAAA"] * 3}),
    ],
)
async def test_purchase_rejects_malformed_token(user, token):
    assert get_error(await post_purchase(user, token)) == (422, "purchase_invalid")


async def test_purchase_rejects_transaction_of_other_account(app, user, sign_purchase):
    response = await post_purchase(await create_user(app), sign_purchase(user))

    assert get_error(response) == (409, "purchase_owned_by_another_account")


async def test_purchase_that_names_no_account_is_refused(user, sign_purchase):
    response = await post_purchase(user, sign_purchase(user, appAccountToken=None))

    assert get_error(response) == (422, "purchase_invalid")


async def test_renewal_that_names_no_account_serves_only_subscriber(
    app, user, sign_purchase, clock
):
    await post_purchase(user, sign_purchase(user))
    clock.advance(days=30)
    token = sign_purchase(user, appAccountToken=None)

    responses = [await post_purchase(client, token) for client in (await create_user(app), user)]

    assert [response.status_code for response in responses] == [409, 200]


async def test_later_purchase_moves_subscription_to_its_account(app, user, sign_purchase, clock):
    await post_purchase(user, sign_purchase(user))
    clock.advance(days=1)
    other_user = await create_user(app)

    await post_purchase(other_user, sign_purchase(other_user))

    assert await get_premium_status(other_user) == (True, "active")
    assert await get_premium_status(user) == (False, None)


async def test_moved_purchase_cannot_be_replayed_after_its_new_account_is_deleted(
    app, user, sign_purchase, clock
):
    token = sign_purchase(user)
    await post_purchase(user, token)
    clock.advance(days=1)
    other_user = await create_user(app)
    await post_purchase(other_user, sign_purchase(other_user))
    await other_user.delete("/me")

    response = await post_purchase(user, token)

    assert get_error(response) == (409, "purchase_owned_by_another_account")


async def test_new_account_cannot_claim_purchase_of_deleted_account(app, user, sign_purchase):
    await post_purchase(user, sign_purchase(user))
    await user.delete("/me")

    response = await post_purchase(await create_user(app), sign_purchase(user))

    assert get_error(response) == (409, "purchase_owned_by_another_account")


async def test_unconfigured_store_is_unavailable(user):
    assert get_error(await post_purchase(user, "token", "play_store")) == (503, "store_unavailable")


async def test_client_cannot_name_operator_as_store(user):
    assert get_error(await post_purchase(user, "token", "operator")) == (422, "validation_failed")
