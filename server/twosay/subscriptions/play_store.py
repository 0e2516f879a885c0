from datetime import datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote
from uuid import UUID

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, SecretStr, ValidationError

from twosay.errors import ApiError, ErrorCode
from twosay.models.subscription import SubscriptionStatus
from twosay.subscriptions.verifier import (
    PurchaseInvalidError,
    StorePayload,
    VerifiedPurchase,
    get_plan,
)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 5
ASSERTION_LIFETIME = timedelta(minutes=10)
ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
UNKNOWN_TOKEN_STATUS_CODES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.PAST_DUE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.CANCELED,
}
# These give no access but can resume under the same token, so they are not stored as expired.
SUSPENDED_STATES = {
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.PAST_DUE,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.CANCELED,
}


class ServiceAccount(BaseModel, hide_input_in_errors=True):
    """The fields of a Google service-account key file."""

    client_email: str
    private_key: SecretStr
    token_uri: str


class _AccessTokenResponse(BaseModel, hide_input_in_errors=True):
    access_token: str
    expires_in: timedelta


class _LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None


class _AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: UUID | None = None


class _SubscriptionPurchase(StorePayload):
    subscription_state: str
    line_items: list[_LineItem]
    start_time: AwareDatetime | None = None
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()


class PlayStoreVerifier:
    """Reads a subscription from the Play Developer API and acknowledges a new one."""

    def __init__(self, service_account: ServiceAccount, package_name: str, api_url: str) -> None:
        self._service_account = service_account
        self._signing_key = jwt.Key.load(service_account.private_key.get_secret_value(), "RS256")
        self._purchases_url = f"{api_url}/applications/{package_name}/purchases"
        # Loading the CA bundle blocks, so it is done once and not for each client.
        self._ssl_context = httpx.create_ssl_context()
        self._access_token = ""
        self._access_token_expires_at: datetime | None = None

    async def verify_purchase(
        self, purchase_token: str, user_id: UUID, now: datetime
    ) -> VerifiedPurchase:
        try:
            async with httpx.AsyncClient(
                base_url=self._purchases_url,
                timeout=REQUEST_TIMEOUT_SECONDS,
                verify=self._ssl_context,
            ) as client:
                access_token = await self._get_access_token(client, now)
                client.headers["Authorization"] = f"Bearer {access_token}"
                return await _fetch_purchase(client, purchase_token, user_id, now)
        except (httpx.HTTPError, ValidationError) as error:
            # The cause is dropped because its message holds the URL, with purchase_token.
            message = f"Play request failed: {_describe_error(error)}"
            raise ApiError(ErrorCode.STORE_UNAVAILABLE, message) from None

    async def _get_access_token(self, client: httpx.AsyncClient, now: datetime) -> str:
        if self._access_token_expires_at is not None and now < self._access_token_expires_at:
            return self._access_token

        account = self._service_account
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        response = await client.post(
            account.token_uri,
            data={
                "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                "assertion": jwt.encode(claims, self._signing_key),
            },
        )
        token = _AccessTokenResponse.model_validate_json(response.raise_for_status().content)
        self._access_token = token.access_token
        self._access_token_expires_at = now + token.expires_in - ACCESS_TOKEN_EXPIRY_MARGIN
        return self._access_token


async def _fetch_purchase(
    client: httpx.AsyncClient, purchase_token: str, user_id: UUID, now: datetime
) -> VerifiedPurchase:
    token_path = f"tokens/{quote(purchase_token, safe='')}"
    response = await client.get(f"subscriptionsv2/{token_path}")
    if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
        raise PurchaseInvalidError(f"Play rejected purchase_token: status={response.status_code}")
    payload = _SubscriptionPurchase.model_validate_json(response.raise_for_status().content)

    # A deferred plan change adds a line item that has no expiry time until it starts.
    periods = [
        (item.expiry_time, item.product_id) for item in payload.line_items if item.expiry_time
    ]
    if payload.start_time is None or not periods:
        message = f"The purchase is unpaid: subscription_state={payload.subscription_state}"
        raise ApiError(ErrorCode.PURCHASE_PENDING, message)
    expiry_time, product_id = max(periods)
    plan = get_plan(product_id)
    is_entitled = payload.subscription_state in ENTITLED_STATES

    purchaser_id = payload.external_account_identifiers.obfuscated_external_account_id
    is_unacknowledged = payload.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    # Google refunds an unacknowledged purchase after three days, so a refused one costs nothing.
    if is_entitled and is_unacknowledged and purchaser_id == user_id:
        response = await client.post(
            f"subscriptions/{product_id}/{token_path}:acknowledge", json={}
        )
        response.raise_for_status()

    statuses = ENTITLED_STATES | SUSPENDED_STATES
    return VerifiedPurchase(
        provider_ref=purchase_token,
        user_id=purchaser_id,
        plan=plan,
        status=statuses.get(payload.subscription_state, SubscriptionStatus.EXPIRED),
        purchased_at=payload.start_time,
        period_end=expiry_time if is_entitled else min(expiry_time, now),
        verified_at=now,
        replaced_provider_ref=payload.linked_purchase_token,
    )


def _describe_error(error: Exception) -> str:
    if isinstance(error, httpx.HTTPStatusError):
        return f"host={error.request.url.host} status={error.response.status_code}"
    return type(error).__name__
