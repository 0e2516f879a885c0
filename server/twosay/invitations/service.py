"""The inviter's side of an invitation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from twosay.context import Context
from twosay.errors import ApiError, ErrorCode
from twosay.invitations.codes import generate_code
from twosay.invitations.schemas import InvitationDetails, InvitationState
from twosay.models.couple import CoupleMember, Invitation
from twosay.models.user import User

INVITATION_LIFETIME = timedelta(hours=48)
# An expired invitation is kept for a while, so that both users are told that it expired.
EXPIRED_INVITATION_RETENTION = timedelta(days=7)


async def create_invitation(context: Context, inviter: User) -> InvitationDetails:
    await lock_users(context, inviter.id)
    await require_linkable_user(context, inviter)
    await cancel_invitation(context, inviter)
    invitation = None
    while invitation is None:
        invitation = await context.db_session.scalar(
            insert(Invitation)
            .values(
                inviter_id=inviter.id,
                code=generate_code(context.random),
                expires_at=context.now + INVITATION_LIFETIME,
            )
            .on_conflict_do_nothing(index_elements=[Invitation.code])
            .returning(Invitation)
        )
    return _build_details(context, invitation)


async def find_invitation(context: Context, inviter: User) -> InvitationDetails | None:
    invitation = await context.db_session.get(Invitation, inviter.id)
    return _build_details(context, invitation) if invitation else None


async def cancel_invitation(context: Context, inviter: User) -> None:
    await context.db_session.execute(delete(Invitation).where(Invitation.inviter_id == inviter.id))


async def delete_expired_invitations(context: Context) -> None:
    cutoff_time = context.now - EXPIRED_INVITATION_RETENTION
    await context.db_session.execute(delete(Invitation).where(Invitation.expires_at <= cutoff_time))


async def lock_users(context: Context, *user_ids: UUID) -> None:
    """Locks in id order, so that two users who accept each other's codes cannot deadlock."""
    await context.db_session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )


async def require_linkable_user(context: Context, user: User) -> None:
    if user.display_name is None:
        raise ApiError(ErrorCode.DISPLAY_NAME_REQUIRED, f"user_id={user.id} has no display_name")
    if await context.db_session.get(CoupleMember, user.id):
        raise ApiError(ErrorCode.ALREADY_LINKED, f"user_id={user.id} is already in a couple")


def _build_details(context: Context, invitation: Invitation) -> InvitationDetails:
    if invitation.expires_at <= context.now:
        state = InvitationState.EXPIRED
    else:
        state = InvitationState.OPENED if invitation.opened_at else InvitationState.CREATED
    base_url = str(context.settings.public_url).rstrip("/")
    return InvitationDetails(
        code=invitation.code,
        state=state,
        expires_at=invitation.expires_at,
        url=f"{base_url}/join/{invitation.code}",
    )
