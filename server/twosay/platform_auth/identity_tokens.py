import asyncio
from dataclasses import dataclass
from json import JSONDecodeError
from typing import Any

import jwt

from twosay.config import Settings
from twosay.errors import ApiError, ErrorCode, FailedAttemptError
from twosay.models.platform_identity import IdentityProvider

ISSUERS = {
    IdentityProvider.APPLE: ["https://appleid.apple.com"],
    IdentityProvider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
CLOCK_LEEWAY_SECONDS = 60
JWKS_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: IdentityProvider
    subject: str
    # None unless the provider guarantees that the subject currently owns the address.
    email: str | None


class IdentityTokenVerifier:
    """Verifies one provider's OpenID Connect ID tokens against its published keys."""

    def __init__(self, provider: IdentityProvider, audiences: list[str], jwks_url: str) -> None:
        self._provider = provider
        self._audiences = audiences
        self._jwks_client = jwt.PyJWKClient(jwks_url, timeout=JWKS_TIMEOUT_SECONDS)

    async def verify_token(self, identity_token: str, nonce: str | None) -> VerifiedIdentity:
        try:
            # PyJWKClient fetches keys with blocking I/O.
            claims = await asyncio.to_thread(self._decode_claims, identity_token)
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, JSONDecodeError) as error:
            message = f"JWKS request failed for provider={self._provider}"
            raise ApiError(ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE, message) from error
        except jwt.PyJWTError as error:
            message = f"identity_token verification failed: {type(error).__name__}"
            raise FailedAttemptError(ErrorCode.IDENTITY_TOKEN_INVALID, message) from error

        # Google's SDK can add a nonce of its own, which the app never learns.
        is_nonce_known = nonce is not None or self._provider is IdentityProvider.APPLE
        if is_nonce_known and claims.get("nonce") != nonce:
            message = "nonce differs from the nonce claim of identity_token"
            raise FailedAttemptError(ErrorCode.IDENTITY_TOKEN_INVALID, message)
        return VerifiedIdentity(
            self._provider, claims["sub"], self._get_authoritative_email(claims)
        )

    def _decode_claims(self, identity_token: str) -> dict[str, Any]:
        return jwt.decode(
            identity_token,
            self._jwks_client.get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            audience=self._audiences,
            issuer=ISSUERS[self._provider],
            leeway=CLOCK_LEEWAY_SECONDS,
            options={"require": ["exp", "sub"]},
        )

    def _get_authoritative_email(self, claims: dict[str, Any]) -> str | None:
        email: str = claims.get("email", "").lower()
        # Apple sends email_verified as a boolean or as a string.
        if not email or claims.get("email_verified") not in (True, "true"):
            return None
        # Google verified a third-party address once, but it may have changed owner since.
        is_google_hosted = email.endswith("@gmail.com") or "hd" in claims
        if self._provider is IdentityProvider.GOOGLE and not is_google_hosted:
            return None
        return email


def create_identity_verifiers(settings: Settings) -> dict[IdentityProvider, IdentityTokenVerifier]:
    """A provider without a configured audience has no verifier."""
    bundle_ids = [settings.ios_bundle_id] if settings.ios_bundle_id else []
    providers = [
        (IdentityProvider.APPLE, bundle_ids, settings.apple_jwks_url),
        (IdentityProvider.GOOGLE, settings.google_client_ids, settings.google_jwks_url),
    ]
    return {
        provider: IdentityTokenVerifier(provider, audiences, jwks_url)
        for provider, audiences, jwks_url in providers
        if audiences
    }
