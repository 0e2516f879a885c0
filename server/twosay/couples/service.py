from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from twosay.auth.caller import Caller, NotLinkedError
from twosay.badges.evaluation import schedule_badge_evaluation
from twosay.context import Context
from twosay.events import Event
from twosay.models.couple import Couple, CoupleMember, Invitation
from twosay.models.user import User
from twosay.notifications import Notification, send_notification

_LOCK_COUPLE = select(Couple.id).where(Couple.id == bindparam("id")).with_for_update(key_share=True)


async def link_users(context: Context, inviter: User, joiner: User, invitation_code: str) -> Couple:
    db_session = context.db_session
    couple = Couple(
        user_a_id=inviter.id,
        user_b_id=joiner.id,
        invitation_code=invitation_code,
        time_zone=inviter.time_zone,
        created_at=context.now,
    )
    db_session.add(couple)
    await db_session.flush()
    db_session.add_all(
        CoupleMember(user_id=user_id, couple_id=couple.id) for user_id in couple.user_ids
    )
    await db_session.execute(delete(Invitation).where(Invitation.inviter_id.in_(couple.user_ids)))
    context.emit_event(Event.COUPLE_LINKED, couple.user_ids, {"coupleId": couple.id})
    await send_notification(context, Notification.COUPLE_LINKED, joiner, inviter.id)
    schedule_badge_evaluation(context, couple.id)
    return couple


async def find_couple(context: Context, user_id: UUID) -> Couple | None:
    query = select(Couple).join(CoupleMember).where(CoupleMember.user_id == user_id)
    return (await context.db_session.scalars(query)).one_or_none()


async def lock_couple(context: Context, caller: Caller) -> Couple:
    """Serializes writes to the couple's shared data with each other and with an unlink.

    Take this lock before any other on shared data, which is the order of the unlink's cascade.
    """
    couple = caller.require_couple()
    if not await lock_couple_if_exists(context, couple):
        raise NotLinkedError(caller.user.id)
    return couple


async def lock_couple_if_exists(context: Context, couple: Couple) -> bool:
    result = await context.execute_statement(_LOCK_COUPLE, id=couple.id)
    return result.first() is not None


async def unlink_couple(context: Context, couple: Couple) -> None:
    await context.db_session.execute(delete(Couple).where(Couple.id == couple.id))
    context.emit_event(Event.COUPLE_UNLINKED, couple.user_ids, {"coupleId": couple.id})
    storage = context.runtime.photo_storage
    await storage.write_deletion_marker(couple.id)
    context.call_after_commit(partial(storage.delete_couple_photos, couple.id))
