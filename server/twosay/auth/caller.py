from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, select
from sqlalchemy.orm import aliased

from twosay.auth.auth_sessions import IDLE_TIMEOUT, AuthSessionEndedError, extend_auth_session
from twosay.auth.tokens import decode_token
from twosay.context import Context
from twosay.errors import ApiError, ErrorCode
from twosay.models.auth import AuthSession
from twosay.models.couple import Couple, CoupleMember
from twosay.models.user import User

# Extending the expiry on every request would turn each read into a write.
EXTENSION_INTERVAL = timedelta(days=1)


class NotLinkedError(ApiError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_LINKED, f"user_id={user_id} is not in a couple")


@dataclass(frozen=True)
class Partner:
    """All that a user may know of the partner's account."""

    id: UUID
    display_name: str


@dataclass(frozen=True)
class Caller:
    """The current user. `user` and `couple` are attached to the context's `db_session`."""

    auth_session_id: UUID
    user: User
    couple: Couple | None
    partner: Partner | None
    # The later of both partners' entitlements, or None unless it is in the future.
    premium_until: datetime | None

    @property
    def is_premium(self) -> bool:
        return self.premium_until is not None

    def require_premium(self) -> None:
        if not self.is_premium:
            raise ApiError(ErrorCode.PREMIUM_REQUIRED, f"user_id={self.user.id} is not premium")

    def require_couple(self) -> Couple:
        if self.couple is None:
            raise NotLinkedError(self.user.id)
        return self.couple

    def require_partner(self) -> Partner:
        if self.partner is None:
            raise NotLinkedError(self.user.id)
        return self.partner


_IS_SIGNED_IN = and_(AuthSession.id == bindparam("id"), AuthSession.expires_at > bindparam("now"))
_partner = aliased(User)
_partner_id = case((Couple.user_a_id == User.id, Couple.user_b_id), else_=Couple.user_a_id)
# Statements on hot paths are built once: building one costs more than executing it.
_SELECT_CALLER = (
    select(
        User,
        Couple,
        _partner.id,
        _partner.display_name,
        func.greatest(User.premium_until, _partner.premium_until),
        AuthSession.expires_at,
    )
    .select_from(AuthSession)
    .join(User, User.id == AuthSession.user_id)
    .outerjoin(CoupleMember, CoupleMember.user_id == User.id)
    .outerjoin(Couple, Couple.id == CoupleMember.couple_id)
    .outerjoin(_partner, _partner.id == _partner_id)
    .where(_IS_SIGNED_IN)
)
_SELECT_CALLER_IDS = (
    select(AuthSession.user_id, CoupleMember.couple_id, AuthSession.expires_at)
    .outerjoin(CoupleMember, CoupleMember.user_id == AuthSession.user_id)
    .where(_IS_SIGNED_IN)
)


async def authenticate_token(context: Context, token: str) -> Caller:
    return await load_caller(context, decode_token(token, context.settings.token_secret))


async def load_caller(context: Context, auth_session_id: UUID) -> Caller:
    result = await context.db_session.execute(
        _SELECT_CALLER, {"id": auth_session_id, "now": context.now}
    )
    row = result.one_or_none()
    if row is None:
        raise AuthSessionEndedError
    user, couple, partner_id, partner_name, premium_until, expires_at = row
    await _extend_if_due(context, auth_session_id, expires_at)
    return Caller(
        auth_session_id=auth_session_id,
        user=user,
        couple=couple,
        partner=Partner(partner_id, partner_name or "") if couple else None,
        premium_until=premium_until if premium_until and premium_until > context.now else None,
    )


async def load_caller_ids(context: Context, auth_session_id: UUID) -> tuple[UUID, UUID | None]:
    """Authenticates like `load_caller`, but returns only the ids of the user and the couple."""
    result = await context.execute_statement(
        _SELECT_CALLER_IDS, id=auth_session_id, now=context.now
    )
    row = result.one_or_none()
    if row is None:
        raise AuthSessionEndedError
    await _extend_if_due(context, auth_session_id, row.expires_at)
    return row.user_id, row.couple_id


async def _extend_if_due(context: Context, auth_session_id: UUID, expires_at: datetime) -> None:
    if expires_at < context.now + IDLE_TIMEOUT - EXTENSION_INTERVAL:
        await extend_auth_session(context, auth_session_id)
