"""Configures a local stand-in for each external service, so that no route is unavailable."""

from dataclasses import replace

import pytest

from dev.fake_purchases import FakePurchaseVerifier
from tests.support.app_store import BUNDLE_ID, Certificate
from tests.support.operations import create_scenario
from twosay.models.subscription import Store
from twosay.subscriptions.stores import create_purchase_verifiers

# No request of these tests holds a well-formed identity token, so no key is ever fetched.
UNUSED_JWKS_URL = "http://127.0.0.1:0"


@pytest.fixture
def settings(settings, inbox, tmp_path):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(Certificate("Root").der)
    return settings.model_copy(
        update={
            "smtp_port": inbox.port,
            "app_store_root_certificate_path": certificate_path,
            "ios_bundle_id": BUNDLE_ID,
            "google_client_ids": ["client-id"],
            "apple_jwks_url": UNUSED_JWKS_URL,
            "google_jwks_url": UNUSED_JWKS_URL,
        }
    )


@pytest.fixture
def adapters(adapters, settings):
    verifiers = create_purchase_verifiers(settings) | {Store.PLAY_STORE: FakePurchaseVerifier()}
    return replace(adapters, purchase_verifiers=verifiers)


@pytest.fixture
async def scenario(app):
    return await create_scenario(app)
