from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from twosay.user_text import normalize_identifier


def normalize_email(text: str) -> str:
    """Returns the trimmed, lower-case ASCII form that identifies an account."""
    # A Turkish keyboard capitalizes "i" as "İ".
    text = normalize_identifier(text).replace("İ", "i").removeprefix("mailto:")
    try:
        address = validate_email(text, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError:
        # The library's message quotes the input, which must not reach crash reports.
        raise ValueError("not a valid e-mail address") from None
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
