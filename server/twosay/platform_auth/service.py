from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from twosay.auth.auth_sessions import issue_access_token
from twosay.auth.schemas import AccessToken
from twosay.context import Context
from twosay.errors import ApiError, ErrorCode
from twosay.localization import Language
from twosay.models.platform_identity import PlatformIdentity
from twosay.platform_auth.identity_tokens import VerifiedIdentity
from twosay.platform_auth.schemas import PlatformSignInRequest
from twosay.rate_limits import RateLimit, consume_rate_limit
from twosay.users.service import get_or_create_user


async def sign_in_with_platform(
    context: Context, request: PlatformSignInRequest, client_address: str
) -> AccessToken:
    max_count = context.settings.platform_sign_ins_per_ip_per_hour
    limit = RateLimit("platform_sign_in", max_count, timedelta(hours=1))
    await consume_rate_limit(context, limit, client_address)

    verifier = context.runtime.identity_verifiers.get(request.provider)
    if verifier is None:
        message = f"provider={request.provider} is not configured"
        raise ApiError(ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE, message)
    identity = await verifier.verify_token(request.identity_token, request.nonce)
    user_id = await _get_or_create_user_id(context, identity, request.language)
    return await issue_access_token(context, user_id)


async def _get_or_create_user_id(
    context: Context, identity: VerifiedIdentity, language: Language
) -> UUID:
    db_session = context.db_session
    if stored_identity := await db_session.get(
        PlatformIdentity, (identity.provider, identity.subject)
    ):
        return stored_identity.user_id
    if identity.email is None:
        # A new account is refused too: the address's real owner would later sign in to it.
        message = f"provider={identity.provider} is not authoritative for the e-mail address"
        raise ApiError(ErrorCode.EMAIL_SIGN_IN_REQUIRED, message)

    user = await get_or_create_user(context, identity.email, language)
    await db_session.execute(
        insert(PlatformIdentity)
        .values(provider=identity.provider, subject=identity.subject, user_id=user.id)
        .on_conflict_do_nothing()
    )
    return user.id
