from datetime import timedelta

import pytest

from tests.support.app_store import MockAppStore
from tests.support.premium import get_days_left, get_premium_status, post_purchase
from tests.support.responses import get_error
from twosay.subscriptions.app_store import AppStoreStatus

PATH = "/subscriptions/app-store-notifications"


@pytest.fixture
async def transaction(maya, app_store, clock):
    """Maya's 30-day subscription, with 20 days left."""
    transaction = app_store.build_transaction(maya)
    await post_purchase(maya, app_store.sign_payload(transaction))
    clock.advance(days=10)
    return transaction


@pytest.fixture
def send_notification(client):
    async def send_notification(signed_payload):
        response = await client.post(PATH, json={"signedPayload": signed_payload})
        assert response.status_code == 204, response.text

    return send_notification


async def test_notification_grants_purchase_that_app_never_sent(maya, app_store, send_notification):
    await send_notification(app_store.sign_notification(app_store.build_transaction(maya)))

    assert await get_premium_status(maya) == (True, "active")


@pytest.mark.usefixtures("transaction")
async def test_renewal_extends_period(maya, app_store, send_notification, clock):
    clock.advance(days=20)

    await send_notification(app_store.sign_notification(app_store.build_transaction(maya)))

    assert await get_days_left(maya, clock) == 30


async def test_canceled_plan_runs_to_period_end(
    maya, app_store, transaction, send_notification, clock
):
    await send_notification(app_store.sign_notification(transaction, autoRenewStatus=0))

    assert await get_premium_status(maya) == (True, "canceled")
    assert await get_days_left(maya, clock) == 20


async def test_restore_keeps_canceled_status(
    maya, app_store, transaction, send_notification, clock
):
    await send_notification(app_store.sign_notification(transaction, autoRenewStatus=0))
    clock.advance(hours=1)

    await post_purchase(maya, app_store.sign_payload(transaction))

    assert await get_premium_status(maya) == (True, "canceled")


async def test_grace_period_keeps_premium(maya, app_store, transaction, send_notification, clock):
    clock.advance(days=21)

    await send_notification(
        app_store.sign_notification(
            transaction,
            AppStoreStatus.BILLING_GRACE_PERIOD,
            gracePeriodExpiresDate=clock.now + timedelta(days=15),
        )
    )

    assert await get_premium_status(maya) == (True, "past_due")
    assert await get_days_left(maya, clock) == 15


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [(AppStoreStatus.EXPIRED, "expired"), (AppStoreStatus.BILLING_RETRY, "past_due")],
)
async def test_failed_renewal_updates_row_without_extending_it(
    app_store, transaction, send_notification, clock, execute_sql, status, expected_status
):
    clock.advance(days=21)

    await send_notification(app_store.sign_notification(transaction, status))

    rows = await execute_sql("SELECT status, period_end FROM subscriptions")
    assert rows == [(expected_status, transaction["expiresDate"])]


@pytest.fixture
def send_refund(app_store, transaction, send_notification, clock):
    async def send_refund():
        clock.advance(hours=1)
        refunded_transaction = transaction | {"revocationDate": clock.now}
        await send_notification(
            app_store.sign_notification(refunded_transaction, AppStoreStatus.REVOKED)
        )

    return send_refund


async def test_refund_ends_premium_for_both_partners(maya, deniz, send_refund):
    await send_refund()

    assert await get_premium_status(maya) == (False, "expired")
    assert await get_premium_status(deniz) == (False, None)


async def test_replayed_transaction_does_not_undo_refund(maya, app_store, transaction, send_refund):
    token = app_store.sign_payload(transaction)
    await send_refund()

    await post_purchase(maya, token)

    assert await get_premium_status(maya) == (False, "expired")


async def test_delayed_notification_does_not_undo_refund(
    maya, app_store, transaction, send_notification, send_refund
):
    delayed_notification = app_store.sign_notification(transaction)
    await send_refund()

    await send_notification(delayed_notification)

    assert await get_premium_status(maya) == (False, "expired")


async def test_refund_of_earlier_period_keeps_current_period(
    maya, app_store, send_notification, send_refund, clock
):
    clock.advance(days=20)
    await send_notification(app_store.sign_notification(app_store.build_transaction(maya)))

    await send_refund()

    assert await get_premium_status(maya) == (True, "active")


async def test_notification_for_deleted_account_stores_nothing(
    maya, app_store, transaction, send_notification, execute_sql
):
    await maya.delete("/me")

    await send_notification(app_store.sign_notification(transaction))

    assert await execute_sql("SELECT * FROM subscriptions") == []


async def test_notification_without_transaction_is_acknowledged(client, app_store):
    payload = app_store.sign_payload({"notificationType": "TEST", "data": {}})

    assert (await client.post(PATH, json={"signedPayload": payload})).status_code == 204


async def test_notification_rejects_unknown_signer(client, transaction, clock):
    payload = MockAppStore(clock).sign_notification(transaction, AppStoreStatus.REVOKED)

    response = await client.post(PATH, json={"signedPayload": payload})

    assert get_error(response) == (422, "purchase_invalid")
