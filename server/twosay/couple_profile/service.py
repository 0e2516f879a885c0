import asyncio
from datetime import date, timedelta
from functools import partial
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from twosay.auth.caller import Caller
from twosay.badges.evaluation import schedule_badge_evaluation
from twosay.context import Context
from twosay.couple_profile.dates import count_days_together
from twosay.couple_profile.photo_encoding import encode_photo
from twosay.couple_profile.schemas import CoupleProfile
from twosay.couples.service import lock_couple
from twosay.errors import ApiError, ErrorCode
from twosay.events import Event
from twosay.models.couple import Couple
from twosay.rate_limits import RateLimit, consume_rate_limit

PHOTO_UPLOAD_LIMIT = RateLimit("photo_upload", max_count=20, window=timedelta(hours=1))


def build_profile(context: Context, couple: Couple) -> CoupleProfile:
    today = couple.get_local_date(context.now)
    return CoupleProfile(
        id=couple.id,
        start_date=couple.start_date,
        days_together=count_days_together(couple.start_date, today) if couple.start_date else None,
        photo_url=f"/couple/photo?version={couple.photo_id}" if couple.photo_id else None,
    )


async def set_start_date(context: Context, caller: Caller, start_date: date) -> Couple:
    couple = await lock_couple(context, caller)
    # The user's date can be ahead of the couple's, and their today is not in the future.
    user_today = context.now.astimezone(ZoneInfo(caller.user.time_zone)).date()
    today = max(user_today, couple.get_local_date(context.now))
    if start_date > today:
        raise ApiError(ErrorCode.START_DATE_IN_FUTURE, f"startDate is after today={today}")
    couple.start_date = start_date
    _publish_change(context, couple)
    return couple


async def read_photo(context: Context, couple: Couple) -> bytes | None:
    if couple.photo_id is None:
        return None
    return await context.runtime.photo_storage.read_photo(couple.id, couple.photo_id)


async def save_photo(context: Context, caller: Caller, content: bytes) -> Couple:
    caller.require_couple()
    await consume_rate_limit(context, PHOTO_UPLOAD_LIMIT, caller.user.id)
    async with context.runtime.photo_semaphore:
        jpeg = await asyncio.to_thread(encode_photo, content)

    couple = await lock_couple(context, caller)
    photo_id = uuid4()
    await context.runtime.photo_storage.write_photo(couple.id, photo_id, jpeg)
    await _replace_photo_id(context, couple, photo_id)
    return couple


async def delete_photo(context: Context, caller: Caller) -> None:
    await _replace_photo_id(context, await lock_couple(context, caller), None)


async def _replace_photo_id(context: Context, couple: Couple, photo_id: UUID | None) -> None:
    # `couple` was loaded before its lock was taken, and the partner may have uploaded since.
    await context.db_session.refresh(couple)
    if couple.photo_id:
        storage = context.runtime.photo_storage
        context.call_after_commit(partial(storage.delete_photo, couple.id, couple.photo_id))
    couple.photo_id = photo_id
    _publish_change(context, couple)


def _publish_change(context: Context, couple: Couple) -> None:
    context.emit_event(Event.COUPLE_UPDATED, couple.user_ids, {"coupleId": couple.id})
    schedule_badge_evaluation(context, couple.id)
