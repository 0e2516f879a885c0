from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from twosay.errors import ApiError, ErrorCode

ALGORITHM = "HS256"


def encode_token(auth_session_id: UUID, secret: SecretStr) -> str:
    """The token has no `exp` claim, because its `AuthSession` row holds a sliding expiry."""
    return jwt.encode({"sid": str(auth_session_id)}, _load_key(secret), ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> UUID:
    """Returns the id of the token's `AuthSession`."""
    try:
        claims = jwt.decode(token, _load_key(secret), [ALGORITHM], options={"require": ["sid"]})
    except (jwt.InvalidTokenError, UnicodeError):
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The access token is invalid") from None
    return UUID(claims["sid"])


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
