"""Reads and writes the one row that holds a user's dialogue state and quota."""

import math

from sqlalchemy.dialects.postgresql import insert

from twosay.coach.quota import DAILY_MESSAGE_LIMIT, Quota, calculate_quota
from twosay.context import Context
from twosay.errors import ApiError, ErrorCode, ErrorDetails
from twosay.models.coach import CoachConversation
from twosay.models.user import User


async def lock_conversation(context: Context, user: User) -> CoachConversation:
    """Create the user's row if it is missing, and lock it until the transaction ends."""
    quota = get_quota(context, user, conversation=None)
    result = await context.db_session.scalars(
        insert(CoachConversation)
        .values(
            user_id=user.id,
            dialogue_state={},
            quota_used_count=quota.used_count,
            quota_date=quota.local_date,
            quota_resets_at=quota.resets_at,
        )
        .on_conflict_do_update(index_elements=["user_id"], set_={"user_id": user.id})
        .returning(CoachConversation)
    )
    return result.one()


def get_quota(context: Context, user: User, conversation: CoachConversation | None) -> Quota:
    stored_quota = None
    if conversation:
        stored_quota = Quota(
            conversation.quota_used_count, conversation.quota_date, conversation.quota_resets_at
        )
    return calculate_quota(stored_quota, context.now, user.time_zone)


def consume_quota(context: Context, user: User, conversation: CoachConversation) -> None:
    quota = get_quota(context, user, conversation)
    if quota.remaining_count <= 0:
        wait_time = quota.resets_at - context.now
        raise ApiError(
            ErrorCode.COACH_LIMIT_REACHED,
            f"user_id={user.id} reached the daily limit of {DAILY_MESSAGE_LIMIT} messages",
            ErrorDetails(retry_after_seconds=math.ceil(wait_time.total_seconds())),
        )
    conversation.quota_used_count = quota.used_count + 1
    conversation.quota_date = quota.local_date
    conversation.quota_resets_at = quota.resets_at
