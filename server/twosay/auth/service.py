import asyncio
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import delete

from twosay.auth.auth_sessions import issue_access_token
from twosay.auth.schemas import AccessToken
from twosay.auth.sign_in_email import send_sign_in_email
from twosay.context import Context
from twosay.errors import ApiError, ErrorCode, ErrorDetails, FailedAttemptError
from twosay.localization import Language
from twosay.models.auth import SignInCode
from twosay.rate_limits import RateLimit, check_failure_limit, consume_rate_limit, record_failure
from twosay.users.service import get_or_create_user

CODE_LIFETIME = timedelta(minutes=10)
ATTEMPTS_PER_CODE = 5
RESEND_AFTER_SECONDS = 30
RESEND_LIMIT = RateLimit("code_resend", 1, timedelta(seconds=RESEND_AFTER_SECONDS))
SEND_LIMIT = RateLimit("code_send", 5, timedelta(hours=1))
FAILURE_LIMIT = RateLimit("sign_in_failure", 20, timedelta(days=1))

_code_hasher = CryptContext(schemes=["bcrypt"], bcrypt__rounds=10)


async def send_sign_in_code(
    context: Context, email: str, language: Language, client_address: str
) -> None:
    """A failed send rolls back, which keeps the previous code and refunds the rate limits."""
    ip_limit = RateLimit(
        "code_send_ip", context.settings.code_sends_per_ip_per_hour, timedelta(hours=1)
    )
    async with context.runtime.email_semaphore:
        await consume_rate_limit(context, ip_limit, client_address)
        await consume_rate_limit(context, SEND_LIMIT, email)
        await consume_rate_limit(context, RESEND_LIMIT, email)
        code = f"{context.random.randrange(1_000_000):06d}"
        await context.db_session.execute(delete(SignInCode).where(SignInCode.email == email))
        context.db_session.add(
            SignInCode(
                email=email,
                code_hash=await asyncio.to_thread(_code_hasher.hash, code),
                language=language,
                attempts_left=ATTEMPTS_PER_CODE,
                expires_at=context.now + CODE_LIFETIME,
            )
        )
        await context.db_session.flush()
        await send_sign_in_email(context, email, code, language)


async def verify_sign_in_code(
    context: Context, email: str, code: str, client_address: str
) -> AccessToken:
    """Creates the user on the first sign-in."""
    ip_limit = RateLimit(
        "sign_in_failure_ip", context.settings.failed_sign_ins_per_ip_per_hour, timedelta(hours=1)
    )
    await check_failure_limit(context, ip_limit, client_address)
    await check_failure_limit(context, FAILURE_LIMIT, email)
    sign_in_code = await _lock_usable_code(context, email)

    if not await asyncio.to_thread(_code_hasher.verify, code, sign_in_code.code_hash):
        sign_in_code.attempts_left -= 1
        await record_failure(context, ip_limit, client_address)
        daily_attempts_left = await record_failure(context, FAILURE_LIMIT, email)
        attempts_left = min(sign_in_code.attempts_left, daily_attempts_left)
        raise FailedAttemptError(
            ErrorCode.SIGN_IN_CODE_INCORRECT
            if attempts_left
            else ErrorCode.SIGN_IN_ATTEMPTS_EXHAUSTED,
            "code does not match the latest code sent to email",
            ErrorDetails(attempts_left=attempts_left),
        )

    await context.db_session.delete(sign_in_code)
    user = await get_or_create_user(context, email, sign_in_code.language)
    return await issue_access_token(context, user.id)


async def delete_expired_sign_in_codes(context: Context) -> None:
    await context.db_session.execute(delete(SignInCode).where(SignInCode.expires_at <= context.now))


async def _lock_usable_code(context: Context, email: str) -> SignInCode:
    sign_in_code = await context.db_session.get(SignInCode, email, with_for_update=True)
    if sign_in_code is None or sign_in_code.expires_at <= context.now:
        raise ApiError(ErrorCode.SIGN_IN_CODE_EXPIRED, "email has no unused, unexpired code")
    if sign_in_code.attempts_left == 0:
        raise ApiError(
            ErrorCode.SIGN_IN_ATTEMPTS_EXHAUSTED,
            f"The code has had {ATTEMPTS_PER_CODE} failed attempts",
            ErrorDetails(attempts_left=0),
        )
    return sign_in_code
