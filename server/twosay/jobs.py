"""Scheduled jobs. Each is idempotent, and no read depends on one having run."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from twosay.auth.auth_sessions import delete_expired_auth_sessions
from twosay.auth.service import delete_expired_sign_in_codes
from twosay.context import Context, open_context
from twosay.couple_profile.photo_cleanup import delete_orphaned_photos
from twosay.invitations.service import delete_expired_invitations
from twosay.quiz_sessions.lifecycle import expire_sessions
from twosay.rate_limits import delete_expired_counters
from twosay.realtime import close_revoked_sockets
from twosay.runtime import Runtime
from twosay.subscriptions.reverification import reverify_play_subscriptions


@dataclass(frozen=True)
class Job:
    run: Callable[[Context], Awaitable[None]]
    interval: timedelta
    is_per_worker: bool = False


JOBS = [
    Job(expire_sessions, timedelta(minutes=10)),
    Job(delete_expired_invitations, timedelta(hours=1)),
    Job(delete_expired_sign_in_codes, timedelta(minutes=10)),
    Job(reverify_play_subscriptions, timedelta(minutes=2)),
    Job(delete_expired_auth_sessions, timedelta(hours=1)),
    Job(delete_expired_counters, timedelta(minutes=10)),
    Job(delete_orphaned_photos, timedelta(hours=1)),
    Job(close_revoked_sockets, timedelta(minutes=1), is_per_worker=True),
]


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=(runtime, job),
            name=job.run.__name__,
            seconds=job.interval.total_seconds(),
        )
    return scheduler


async def run_job(runtime: Runtime, job: Job) -> None:
    async with open_context(runtime) as context:
        if job.is_per_worker or await _try_lock_job(context, job):
            await job.run(context)


async def _try_lock_job(context: Context, job: Job) -> bool:
    """Every worker schedules every job; an advisory lock keeps their runs from overlapping."""
    lock_query = select(func.pg_try_advisory_xact_lock(func.hashtext(job.run.__name__)))
    return bool(await context.db_session.scalar(lock_query))
