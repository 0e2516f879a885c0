from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, delete, func, literal, select, update

from twosay.auth.schemas import AccessToken
from twosay.auth.tokens import encode_token
from twosay.context import Context
from twosay.errors import ApiError, ErrorCode
from twosay.models.auth import AuthSession

IDLE_TIMEOUT = timedelta(days=180)


class AuthSessionEndedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "The access token is revoked or expired")


async def issue_access_token(context: Context, user_id: UUID) -> AccessToken:
    auth_session = AuthSession(
        user_id=user_id, created_at=context.now, expires_at=context.now + IDLE_TIMEOUT
    )
    context.db_session.add(auth_session)
    await context.db_session.flush()
    token = encode_token(auth_session.id, context.settings.token_secret)
    return AccessToken(access_token=token, user_id=user_id)


async def extend_auth_session(context: Context, auth_session_id: UUID) -> None:
    await _update_auth_session(context, auth_session_id, expires_at=context.now + IDLE_TIMEOUT)


async def revoke_auth_sessions(
    context: Context, user_id: UUID, auth_session_id: UUID | None = None
) -> None:
    """Signs out one device, or all if `auth_session_id` is None, and closes their sockets."""
    statement = delete(AuthSession).where(AuthSession.user_id == user_id)
    if auth_session_id:
        statement = statement.where(AuthSession.id == auth_session_id)
    for socket_ids in await context.db_session.scalars(statement.returning(AuthSession.socket_ids)):
        for socket_id in socket_ids:
            context.call_after_commit(partial(context.runtime.socket_server.disconnect, socket_id))


async def attach_socket(context: Context, auth_session_id: UUID, socket_id: str) -> None:
    socket_ids = func.array_append(AuthSession.socket_ids, socket_id)
    if not await _update_auth_session(context, auth_session_id, socket_ids=socket_ids):
        raise AuthSessionEndedError


async def detach_socket(context: Context, auth_session_id: UUID, socket_id: str) -> None:
    socket_ids = func.array_remove(AuthSession.socket_ids, socket_id)
    await _update_auth_session(context, auth_session_id, socket_ids=socket_ids)


async def find_attached_socket_ids(context: Context, socket_ids: set[str]) -> set[str]:
    """Returns those of `socket_ids` whose device is still signed in."""
    attached = select(func.unnest(AuthSession.socket_ids).label("id")).subquery()
    is_requested = attached.c.id == any_(literal(list(socket_ids), ARRAY(Text)))
    return set(await context.db_session.scalars(select(attached.c.id).where(is_requested)))


async def set_push_token(context: Context, auth_session_id: UUID, push_token: str | None) -> None:
    if push_token:
        # After an offline sign-out, the device's previous user would still be notified on it.
        await context.db_session.execute(
            update(AuthSession).where(AuthSession.push_token == push_token).values(push_token=None)
        )
    await _update_auth_session(context, auth_session_id, push_token=push_token)


async def delete_expired_auth_sessions(context: Context) -> None:
    await context.db_session.execute(
        delete(AuthSession).where(AuthSession.expires_at <= context.now)
    )


async def _update_auth_session(context: Context, auth_session_id: UUID, **values: object) -> bool:
    """Returns False if a concurrent sign-out deleted the row."""
    updated_id = await context.db_session.scalar(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(values)
        .returning(AuthSession.id)
    )
    return updated_id is not None
