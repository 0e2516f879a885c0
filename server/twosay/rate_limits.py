"""Fixed-window rate limits, kept as database counters so that all workers share them.

Each function locks the counter's row until the transaction ends, so concurrent requests cannot
overshoot a limit. To avoid deadlocks, use an IP address's limit before any other.
"""

import hmac
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, case, delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from twosay.context import Context
from twosay.errors import ApiError, ErrorCode, ErrorDetails
from twosay.models.rate_limit import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    """With `block_duration`, the failure that reaches `max_count` blocks for that long."""

    name: str
    max_count: int
    window: timedelta
    block_duration: timedelta | None = None


_IS_NEW_WINDOW = or_(
    RateLimitCounter.expires_at <= bindparam("now"), RateLimitCounter.hit_count == 0
)
_INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(
        key=bindparam("counter_key"),
        hit_count=bindparam("increment"),
        expires_at=bindparam("window_end"),
    )
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "hit_count": case((_IS_NEW_WINDOW, 0), else_=RateLimitCounter.hit_count)
            + bindparam("increment"),
            "expires_at": case(
                (_IS_NEW_WINDOW, bindparam("window_end")), else_=RateLimitCounter.expires_at
            ),
        },
    )
    .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
)


async def consume_rate_limit(context: Context, limit: RateLimit, subject: str | UUID) -> None:
    """Counts one use, or raises `rate_limited`. A request that rolls back is not counted."""
    hit_count, expires_at = await _increment_counter(context, limit, subject, increment=1)
    if hit_count > limit.max_count:
        raise _create_error(limit, expires_at - context.now)


async def check_failure_limit(context: Context, limit: RateLimit, subject: str | UUID) -> None:
    """Raises `rate_limited` if `record_failure` has used up `limit`. Counts nothing."""
    hit_count, expires_at = await _increment_counter(context, limit, subject, increment=0)
    if hit_count >= limit.max_count:
        raise _create_error(limit, expires_at - context.now)


async def record_failure(context: Context, limit: RateLimit, subject: str | UUID) -> int:
    """Returns the number of attempts left. Raise `FailedAttemptError` next to commit the count."""
    hit_count, _ = await _increment_counter(context, limit, subject, increment=1)
    if limit.block_duration and hit_count >= limit.max_count:
        await context.db_session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == _get_counter_key(context, limit, subject))
            .values(expires_at=context.now + limit.block_duration)
        )
    return limit.max_count - hit_count


async def consume_partner_text_limit(context: Context, user_id: UUID) -> None:
    """One limit covers all text that a user sends to the partner."""
    max_count = context.settings.partner_texts_per_user_per_hour
    limit = RateLimit("partner_text", max_count, timedelta(hours=1))
    await consume_rate_limit(context, limit, user_id)


async def delete_expired_counters(context: Context) -> None:
    expired_keys = (
        select(RateLimitCounter.key)
        .where(RateLimitCounter.expires_at <= context.now)
        .with_for_update(skip_locked=True)
    )
    await context.db_session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key.in_(expired_keys))
    )


async def _increment_counter(
    context: Context, limit: RateLimit, subject: str | UUID, increment: int
) -> tuple[int, datetime]:
    result = await context.execute_statement(
        _INCREMENT_COUNTER,
        counter_key=_get_counter_key(context, limit, subject),
        increment=increment,
        now=context.now,
        window_end=context.now + limit.window,
    )
    hit_count, expires_at = result.one()
    return hit_count, expires_at


def _get_counter_key(context: Context, limit: RateLimit, subject: str | UUID) -> str:
    """`subject` is hashed, so that the table holds no e-mail address, IP address or user id."""
    secret = context.settings.token_secret.get_secret_value().encode()
    digest = hmac.digest(secret, f"{limit.name}:{subject}".encode(), "sha256")
    return f"{limit.name}:{digest.hex()}"


def _create_error(limit: RateLimit, wait_time: timedelta) -> ApiError:
    return ApiError(
        ErrorCode.RATE_LIMITED,
        f"Rate limit name={limit.name} reached max_count={limit.max_count}",
        ErrorDetails(retry_after_seconds=math.ceil(wait_time.total_seconds())),
    )
