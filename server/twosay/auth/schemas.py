import re
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from twosay.auth.email_address import EmailAddress
from twosay.localization import Language
from twosay.schemas import Schema
from twosay.user_text import normalize_identifier


def _remove_separators(value: object) -> object:
    return re.sub(r"[\s.–-]", "", normalize_identifier(value)) if isinstance(value, str) else value


class SignInCodeRequest(Schema):
    email: EmailAddress
    language: Language = Language.EN


class SignInCodeReceipt(Schema):
    resend_after_seconds: int


class SignInVerification(Schema):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_separators)]


class AccessToken(Schema):
    access_token: str
    user_id: UUID


class SignOutRequest(Schema):
    all_devices: bool = False
