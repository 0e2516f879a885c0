"""The joiner's side of an invitation."""

from datetime import timedelta

from sqlalchemy import select, update

from twosay.context import Context
from twosay.couples.schemas import CoupleSummary
from twosay.couples.service import link_users
from twosay.errors import ApiError, ErrorCode, ErrorDetails, FailedAttemptError
from twosay.events import Event
from twosay.invitations.codes import parse_code
from twosay.invitations.schemas import InvitationPreview
from twosay.invitations.service import lock_users, require_linkable_user
from twosay.models.couple import Couple, Invitation
from twosay.models.user import User
from twosay.rate_limits import RateLimit, check_failure_limit, record_failure

WRONG_CODE_LIMIT = RateLimit(
    "wrong_invitation_code", 5, timedelta(minutes=15), block_duration=timedelta(hours=1)
)


async def open_invitation(
    context: Context, joiner: User, typed_code: str, client_address: str
) -> InvitationPreview:
    await _check_limits(context, joiner, client_address)
    code, inviter = await _look_up_code(context, joiner, typed_code, client_address)
    await context.db_session.execute(
        update(Invitation).where(Invitation.code == code).values(opened_at=context.now)
    )
    context.emit_event(Event.INVITE_OPENED, [inviter.id], {"inviterId": inviter.id})
    return InvitationPreview(code=code, inviter_name=inviter.display_name)


async def accept_invitation(
    context: Context, joiner: User, typed_code: str, client_address: str
) -> CoupleSummary:
    # The limits' row locks also serialize the joiner's own concurrent requests.
    await _check_limits(context, joiner, client_address)
    if accepted_couple := await _find_accepted_couple(context, joiner, typed_code):
        return accepted_couple
    code, inviter = await _look_up_code(context, joiner, typed_code, client_address)

    # Either user may have linked while this request waited for the locks.
    await lock_users(context, inviter.id, joiner.id)
    await require_linkable_user(context, joiner)
    inviter_id = await context.db_session.scalar(
        select(Invitation.inviter_id).where(Invitation.code == code).with_for_update()
    )
    if inviter_id != inviter.id:
        raise ApiError(ErrorCode.INVITATION_NOT_FOUND, "code was used or cancelled concurrently")

    couple = await link_users(context, inviter, joiner, code)
    return CoupleSummary(id=couple.id, partner_name=inviter.display_name)


async def _find_accepted_couple(
    context: Context, joiner: User, typed_code: str
) -> CoupleSummary | None:
    result = await context.db_session.execute(
        select(Couple.id, User.display_name)
        .join(User, User.id == Couple.user_a_id)
        .where(Couple.user_b_id == joiner.id, Couple.invitation_code == parse_code(typed_code))
    )
    row = result.one_or_none()
    return CoupleSummary(id=row.id, partner_name=row.display_name) if row else None


async def _look_up_code(
    context: Context, joiner: User, typed_code: str, client_address: str
) -> tuple[str, User]:
    """Returns the normalized code and the inviter, if `joiner` may use the invitation."""
    result = await context.db_session.execute(
        select(Invitation, User).join(User).where(Invitation.code == parse_code(typed_code))
    )
    await require_linkable_user(context, joiner)
    row = result.one_or_none()
    if row is None:
        await record_failure(context, _get_ip_limit(context), client_address)
        attempts_left = await record_failure(context, WRONG_CODE_LIMIT, joiner.id)
        raise FailedAttemptError(
            ErrorCode.INVITATION_NOT_FOUND,
            "code matches no invitation",
            ErrorDetails(attempts_left=attempts_left),
        )
    invitation, inviter = row
    if inviter.id == joiner.id:
        raise ApiError(ErrorCode.OWN_INVITATION, f"code was created by user_id={joiner.id}")
    if invitation.expires_at <= context.now:
        raise ApiError(ErrorCode.INVITATION_EXPIRED, f"code expired at {invitation.expires_at}")
    return invitation.code, inviter


async def _check_limits(context: Context, joiner: User, client_address: str) -> None:
    await check_failure_limit(context, _get_ip_limit(context), client_address)
    await check_failure_limit(context, WRONG_CODE_LIMIT, joiner.id)


def _get_ip_limit(context: Context) -> RateLimit:
    max_count = context.settings.wrong_invitation_codes_per_ip_per_hour
    return RateLimit("wrong_invitation_code_ip", max_count, timedelta(hours=1))
