from functools import partial

import pytest

from tests.support.premium import get_days_left, get_premium_status, post_purchase
from tests.support.responses import get_error
from tests.support.users import create_user
from twosay.context import open_context
from twosay.subscriptions.reverification import reverify_play_subscriptions

post_play_purchase = partial(post_purchase, store="play_store")


@pytest.fixture
def settings(settings, play_store, tmp_path):
    return settings.model_copy(update=play_store.create_settings(tmp_path))


@pytest.fixture
async def token(user, play_store):
    """The token of the user's redeemed 30-day subscription."""
    token = play_store.add_purchase(user)
    await post_play_purchase(user, token)
    return token


@pytest.fixture
def run_job(runtime):
    async def run_job():
        async with open_context(runtime) as context:
            await reverify_play_subscriptions(context)

    return run_job


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", (True, "active")),
        ("IN_GRACE_PERIOD", (True, "past_due")),
        ("CANCELED", (True, "canceled")),
        ("ON_HOLD", (False, "expired")),
        ("PAUSED", (False, "expired")),
        ("EXPIRED", (False, "expired")),
    ],
)
async def test_subscription_state_determines_premium(user, play_store, state, expected):
    token = play_store.add_purchase(user)
    play_store.update_purchase(token, state, days_left=5)

    await post_play_purchase(user, token)

    assert await get_premium_status(user) == expected


async def test_purchase_is_acknowledged(play_store, token):
    state = play_store.purchases[token]["acknowledgementState"]

    assert state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


async def test_purchase_that_names_no_account_is_refused(user, play_store):
    token = play_store.add_purchase(user, externalAccountIdentifiers={})

    assert get_error(await post_play_purchase(user, token)) == (422, "purchase_invalid")


async def test_refused_purchase_is_not_acknowledged(app, user, play_store):
    token = play_store.add_purchase(user)

    await post_play_purchase(await create_user(app), token)

    assert play_store.purchases[token]["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING"


async def test_unpaid_purchase_is_pending(user, play_store):
    token = play_store.add_purchase(user, startTime=None)
    play_store.update_purchase(token, "PENDING", days_left=30)

    assert get_error(await post_play_purchase(user, token)) == (409, "purchase_pending")


@pytest.mark.parametrize("suffix", ["-unknown", "?query", "#fragment"])
async def test_purchase_rejects_unknown_token(user, token, suffix):
    assert get_error(await post_play_purchase(user, token + suffix)) == (422, "purchase_invalid")


async def test_purchase_rejects_token_of_other_account(app, token):
    response = await post_play_purchase(await create_user(app), token)

    assert get_error(response) == (409, "purchase_owned_by_another_account")


@pytest.mark.parametrize("status_code", [401, 429, 503])
async def test_store_fault_is_reported_as_unavailable(user, play_store, status_code):
    play_store.outage_status_code = status_code

    response = await post_play_purchase(user, play_store.add_purchase(user))

    assert get_error(response) == (503, "store_unavailable")


async def test_plan_change_retires_linked_token_permanently(user, play_store, token, clock):
    new_token = play_store.add_purchase(
        user, "token-2", "weekly", days_left=7, linkedPurchaseToken=token
    )

    await post_play_purchase(user, new_token)
    await post_play_purchase(user, token)

    assert await get_days_left(user, clock) == 7


@pytest.mark.parametrize(("minutes", "expected_count"), [(30, 1), (60, 2)])
async def test_access_token_is_reused_until_expiry(
    user, play_store, token, clock, minutes, expected_count
):
    clock.advance(minutes=minutes)

    await post_play_purchase(user, token)

    assert play_store.token_request_count == expected_count


@pytest.mark.parametrize(
    ("elapsed_days", "state", "expected"),
    [
        pytest.param(30, "ACTIVE", (True, "active"), id="renewal"),
        pytest.param(30, "IN_GRACE_PERIOD", (True, "past_due"), id="grace_period"),
        pytest.param(1, "CANCELED", (True, "canceled"), id="cancellation"),
        pytest.param(1, "EXPIRED", (False, "expired"), id="refund"),
    ],
)
async def test_job_applies_store_change(
    user, play_store, token, clock, run_job, elapsed_days, state, expected
):
    clock.advance(days=elapsed_days)
    play_store.update_purchase(token, state, days_left=10)

    await run_job()

    assert await get_premium_status(user) == expected


async def test_job_restores_premium_after_account_hold(user, play_store, token, clock, run_job):
    clock.advance(days=31)
    play_store.update_purchase(token, "ON_HOLD", days_left=-1)
    await run_job()
    clock.advance(days=5)
    play_store.update_purchase(token, "ACTIVE", days_left=30)

    await run_job()

    assert await get_premium_status(user) == (True, "active")


@pytest.mark.usefixtures("token")
async def test_job_skips_recently_verified_subscription(play_store, clock, run_job):
    clock.advance(hours=1)

    await run_job()

    assert play_store.read_count == 1


@pytest.mark.usefixtures("token")
@pytest.mark.parametrize("status_code", [404, 503])
async def test_job_keeps_paid_period_on_store_error(user, play_store, clock, run_job, status_code):
    clock.advance(days=1)
    play_store.outage_status_code = status_code

    await run_job()

    assert await get_premium_status(user) == (True, "active")


async def test_job_expires_unknown_token_after_period_end(
    play_store, token, clock, run_job, execute_sql
):
    clock.advance(days=100)
    del play_store.purchases[token]

    await run_job()

    assert await execute_sql("SELECT status FROM subscriptions") == [("expired",)]


async def test_restore_revives_token_that_job_expired(user, play_store, token, clock, run_job):
    clock.advance(days=31)
    play_store.update_purchase(token, "ACTIVE", days_left=29)
    play_store.outage_status_code = 404
    await run_job()
    play_store.outage_status_code = None

    await post_play_purchase(user, token)

    assert await get_premium_status(user) == (True, "active")
