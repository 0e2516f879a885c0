from pydantic import Field

from twosay.localization import Language
from twosay.models.platform_identity import IdentityProvider
from twosay.schemas import Schema


class PlatformSignInRequest(Schema):
    """`nonce` is the value that the app passed to the provider, if it passed one."""

    provider: IdentityProvider
    identity_token: str = Field(max_length=8192, pattern=r"^[!-~]+$")
    nonce: str | None = Field(default=None, max_length=256)
    language: Language = Language.EN
