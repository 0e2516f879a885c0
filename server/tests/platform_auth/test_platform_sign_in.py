import asyncio
import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import FastAPI
from jwt.algorithms import RSAAlgorithm

from tests.support.responses import get_error, get_json
from tests.support.sockets import serve_app
from tests.support.users import create_user
from twosay.platform_auth.identity_tokens import create_identity_verifiers

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PROVIDER_CLAIMS = {
    "apple": {"iss": "https://appleid.apple.com", "aud": "com.example.twosay"},
    "google": {"iss": "https://accounts.google.com", "aud": "google-client-id"},
}


@pytest.fixture(scope="module")
async def jwks_url():
    provider = FastAPI()
    key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True) | {"kid": "key-1"}
    provider.get("/keys")(lambda: {"keys": [key]})
    async with serve_app(provider) as url:
        yield f"{url}/keys"


@pytest.fixture
def settings(settings, jwks_url):
    return settings.model_copy(
        update={
            "ios_bundle_id": "com.example.twosay",
            "google_client_ids": ["google-client-id"],
            "apple_jwks_url": jwks_url,
            "google_jwks_url": jwks_url,
        }
    )


def build_request(provider="apple", key=SIGNING_KEY, algorithm="RS256", key_id="key-1", **claims):
    defaults = {
        "sub": "subject-1",
        "email": "maya@example.com",
        "email_verified": True,
        "nonce": "nonce-1",
        "exp": time.time() + 600,
    }
    payload = defaults | PROVIDER_CLAIMS[provider] | claims
    payload = {name: value for name, value in payload.items() if value is not None}
    signing_key = jwt.Key.load(key, algorithm) if key else None
    token = jwt.encode(payload, signing_key, algorithm, headers={"kid": key_id})
    return {"provider": provider, "identityToken": token, "nonce": "nonce-1", "language": "tr"}


async def post_sign_in(client, **options):
    return await client.post("/auth/platform", json=build_request(**options))


async def get_signed_in_user(client, **options):
    access_token = get_json(await post_sign_in(client, **options))["accessToken"]
    return get_json(await client.get("/me", headers={"Authorization": f"Bearer {access_token}"}))


async def test_first_sign_in_creates_user(client):
    me = await get_signed_in_user(client)

    assert (me["email"], me["language"]) == ("maya@example.com", "tr")


async def test_concurrent_first_sign_ins_share_one_user(client):
    first, second = await asyncio.gather(get_signed_in_user(client), get_signed_in_user(client))

    assert first["id"] == second["id"]


@pytest.mark.parametrize("email", ["changed@example.com", None])
async def test_subject_identifies_returning_user(client, email):
    expected_id = (await get_signed_in_user(client))["id"]

    assert (await get_signed_in_user(client, email=email))["id"] == expected_id


@pytest.mark.parametrize(
    "options",
    [
        {"email": "Maya@Example.com"},
        {"email": "maya@example.com", "email_verified": "true"},
        {"provider": "google", "email": "maya@gmail.com", "iss": "accounts.google.com"},
        {"provider": "google", "email": "maya@example.com", "hd": "example.com"},
    ],
)
async def test_authoritative_email_joins_existing_account(app, client, options):
    user = await create_user(app, email=options["email"].lower())

    assert (await get_signed_in_user(client, **options))["id"] == str(user.id)


@pytest.mark.parametrize(
    "options",
    [
        {"provider": "google"},
        {"email_verified": "false"},
        {"email_verified": False},
        {"email": None},
    ],
)
async def test_non_authoritative_email_requires_email_sign_in(client, options):
    assert get_error(await post_sign_in(client, **options)) == (409, "email_sign_in_required")


@pytest.mark.parametrize(
    "options",
    [
        {"aud": "com.example.other"},
        {"iss": "https://accounts.google.com"},
        {"exp": time.time() - 61},
        {"exp": None},
        {"sub": None},
        {"nonce": "nonce-2"},
        {"key_id": "key-2"},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
        {"key": "s" * 32, "algorithm": "HS256"},
        {"key": None, "algorithm": "none"},
    ],
)
async def test_sign_in_rejects_invalid_token(client, options):
    assert get_error(await post_sign_in(client, **options)) == (400, "identity_token_invalid")


async def test_sign_in_tolerates_clock_skew(client):
    assert (await post_sign_in(client, exp=time.time() - 10)).status_code == 200


@pytest.mark.parametrize("setting", ["ios_bundle_id", "apple_jwks_url"])
async def test_misconfigured_provider_is_unavailable(client, runtime, settings, jwks_url, setting):
    values = {"ios_bundle_id": None, "apple_jwks_url": f"{jwks_url}/missing"}
    setattr(settings, setting, values[setting])
    runtime.identity_verifiers = create_identity_verifiers(settings)

    assert get_error(await post_sign_in(client)) == (503, "identity_provider_unavailable")


async def test_invalid_tokens_count_toward_rate_limit(client, settings):
    settings.platform_sign_ins_per_ip_per_hour = 1
    await post_sign_in(client, key_id="key-2")

    assert get_error(await post_sign_in(client)) == (429, "rate_limited")
