"""A mock of Google's token endpoint and of the Play Developer API's subscription routes."""

import json
from datetime import timedelta
from typing import Annotated

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import FastAPI, Form, Header, HTTPException

PACKAGE_NAME = "com.example.twosay"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class MockPlayStore:
    def __init__(self, clock):
        self.clock = clock
        self.url = None
        self.purchases = {}
        self.outage_status_code = None
        self.token_request_count = 0
        self.read_count = 0

        self.app = FastAPI()
        prefix = f"/applications/{PACKAGE_NAME}/purchases"
        self.app.post("/token")(self.issue_access_token)
        self.app.get(prefix + "/subscriptionsv2/tokens/{token}")(self.read_purchase)
        self.app.post(prefix + "/subscriptions/{product_id}/tokens/{token}:acknowledge")(
            self.acknowledge_purchase
        )

    def build_service_account(self):
        private_key = SERVICE_ACCOUNT_KEY.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        return {
            "client_email": "billing@example.com",
            "private_key": private_key.decode(),
            "token_uri": f"{self.url}/token",
        }

    def create_settings(self, directory):
        """Writes the service account's key to `directory`, and returns the settings for it."""
        key_path = directory / "service-account.json"
        key_path.write_text(json.dumps(self.build_service_account()))
        return {
            "play_service_account_path": key_path,
            "android_package_name": PACKAGE_NAME,
            "play_api_url": self.url,
        }

    def add_purchase(self, user, token="token-1", plan="monthly", days_left=30, **fields):
        self.purchases[token] = {
            "startTime": self.clock.now,
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": user.id},
            "lineItems": [{"productId": f"twosay_premium_{plan}"}],
        } | fields
        self.update_purchase(token, "ACTIVE", days_left)
        return token

    def update_purchase(self, token, state, days_left):
        purchase = self.purchases[token]
        purchase["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
        purchase["lineItems"][0]["expiryTime"] = self.clock.now + timedelta(days=days_left)

    async def issue_access_token(
        self, grant_type: Annotated[str, Form()], assertion: Annotated[str, Form()]
    ):
        claims = jwt.decode(
            assertion,
            jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
            audience=f"{self.url}/token",
            issuer="billing@example.com",
            options={"verify_exp": False, "verify_iat": False},
        )
        assert grant_type == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        assert claims["iat"] <= self.clock.now.timestamp() < claims["exp"]
        self.token_request_count += 1
        return {"access_token": "access-token", "expires_in": 3599}

    async def read_purchase(self, token: str, authorization: Annotated[str, Header()]):
        assert authorization == "Bearer access-token"
        self.read_count += 1
        if self.outage_status_code or token not in self.purchases:
            raise HTTPException(self.outage_status_code or 400)
        return self.purchases[token]

    async def acknowledge_purchase(
        self, product_id: str, token: str, authorization: Annotated[str, Header()]
    ):
        assert authorization == "Bearer access-token"
        assert product_id == self.purchases[token]["lineItems"][0]["productId"]
        self.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
