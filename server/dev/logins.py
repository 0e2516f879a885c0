"""Test logins, which skip the e-mailed code."""

from datetime import timedelta
from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import delete

from twosay.auth.auth_sessions import issue_access_token
from twosay.auth.email_address import EmailAddress
from twosay.auth.schemas import AccessToken
from twosay.context import Context
from twosay.couples.service import link_users
from twosay.dependencies import ContextDep
from twosay.errors import ApiError, ErrorCode
from twosay.invitations.codes import generate_code
from twosay.invitations.service import lock_users
from twosay.localization import Language
from twosay.models.couple import CoupleMember
from twosay.models.subscription import Subscription
from twosay.models.user import User
from twosay.schemas import Schema
from twosay.subscriptions.entitlements import grant_premium, update_entitlement
from twosay.users.schemas import MAX_DISPLAY_NAME_LENGTH, DisplayName
from twosay.users.service import get_or_create_user

PREMIUM_DURATION = timedelta(days=30)

router = APIRouter()


class LoginOptions(Schema):
    """An omitted option leaves an existing user unchanged."""

    is_premium: bool | None = None
    display_name: DisplayName | None = None
    language: Language | None = None


class Login(LoginOptions):
    email: EmailAddress


class SampleLogin(LoginOptions):
    partner: Literal["maya", "deniz"]


class LastCode(Schema):
    code: str


@router.post("/login")
async def sign_in_test_user(context: ContextDep, body: Login) -> AccessToken:
    return await _sign_in_user(context, await _get_onboarded_user(context, body.email), body)


@router.post("/sample-login")
async def sign_in_sample_partner(context: ContextDep, body: SampleLogin) -> AccessToken:
    """Signs in Maya or Deniz, and links the two unless either is in a couple."""
    maya = await _get_onboarded_user(context, "maya@example.com")
    deniz = await _get_onboarded_user(context, "deniz@example.com")
    await lock_users(context, maya.id, deniz.id)
    memberships = [await context.db_session.get(CoupleMember, user.id) for user in (maya, deniz)]
    if not any(memberships):
        await link_users(context, maya, deniz, generate_code(context.random))
    return await _sign_in_user(context, maya if body.partner == "maya" else deniz, body)


@router.get("/last-code")
async def get_last_code(request: Request, email: EmailAddress) -> LastCode:
    code = request.app.state.smtp_inbox.get_last_code(email)
    if code is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No code was sent to {email=}")
    return LastCode(code=code)


async def _get_onboarded_user(context: Context, email: str) -> User:
    user = await get_or_create_user(context, email, Language.EN)
    default_name = email.partition("@")[0].capitalize()[:MAX_DISPLAY_NAME_LENGTH]
    user.display_name = user.display_name or default_name
    user.disclaimer_accepted_at = user.disclaimer_accepted_at or context.now
    return user


async def _sign_in_user(context: Context, user: User, options: LoginOptions) -> AccessToken:
    user.display_name = options.display_name or user.display_name
    user.language = options.language or user.language
    has_premium = user.premium_until is not None and user.premium_until > context.now
    if options.is_premium and not has_premium:
        await grant_premium(context.db_session, user.id, PREMIUM_DURATION, context.now)
        await update_entitlement(context, user.id)
    elif options.is_premium is False and has_premium:
        await context.db_session.execute(delete(Subscription).filter_by(user_id=user.id))
        await update_entitlement(context, user.id)
    return await issue_access_token(context, user.id)
