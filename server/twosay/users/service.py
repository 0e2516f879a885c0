from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from twosay.auth.auth_sessions import set_push_token
from twosay.auth.caller import Caller
from twosay.context import Context
from twosay.errors import FieldErrorCause, InvalidFieldError
from twosay.events import Event
from twosay.localization import Language
from twosay.models.user import ThemeId, User
from twosay.users.schemas import Me, MeUpdate

FREE_THEME_ID = ThemeId.ROSE


async def get_or_create_user(context: Context, email: str, language: Language) -> User:
    """`email` is a result of `normalize_email`. `language` applies to a new user only."""
    await context.db_session.execute(
        insert(User)
        .values(email=email, language=language, created_at=context.now)
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return (await context.db_session.scalars(select(User).where(User.email == email))).one()


def build_me(caller: Caller) -> Me:
    user = caller.user
    return Me(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        language=user.language,
        theme_id=user.theme_id,
        effective_theme_id=user.theme_id if caller.is_premium else FREE_THEME_ID,
        custom_color=user.custom_color,
        time_zone=user.time_zone,
        is_premium=caller.is_premium,
        premium_until=caller.premium_until,
        disclaimer_accepted_at=user.disclaimer_accepted_at,
        created_at=user.created_at,
    )


async def update_user(context: Context, caller: Caller, changes: MeUpdate) -> None:
    user = caller.user
    _update_theme(caller, changes)
    user.language = changes.language or user.language
    user.time_zone = changes.time_zone or user.time_zone
    if changes.has_accepted_disclaimer and user.disclaimer_accepted_at is None:
        user.disclaimer_accepted_at = context.now
    if changes.display_name and changes.display_name != user.display_name:
        user.display_name = changes.display_name
        if couple := caller.couple:
            context.emit_event(Event.COUPLE_UPDATED, couple.user_ids, {"coupleId": couple.id})
    if "push_token" in changes.model_fields_set:
        await set_push_token(context, caller.auth_session_id, changes.push_token)


def _update_theme(caller: Caller, changes: MeUpdate) -> None:
    user = caller.user
    if changes.custom_color or changes.theme_id not in (None, FREE_THEME_ID):
        caller.require_premium()
    user.theme_id = changes.theme_id or user.theme_id
    user.custom_color = changes.custom_color or user.custom_color
    if user.theme_id is ThemeId.CUSTOM and user.custom_color is None:
        raise InvalidFieldError(
            "customColor", FieldErrorCause.REQUIRED, "themeId=custom requires customColor"
        )
