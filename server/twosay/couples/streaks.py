from datetime import date, timedelta

from sqlalchemy import and_, bindparam, exists, func, or_, select

from twosay.context import Context
from twosay.models.couple import Couple, StreakDay
from twosay.models.quiz_session import QuizSession

ONE_DAY = timedelta(days=1)

# Yesterday's daily session can still be completed today, so until then it keeps the streak alive.
_IS_IN_GRACE_PERIOD = and_(
    StreakDay.day == bindparam("day_before_yesterday"),
    exists().where(
        QuizSession.couple_id == bindparam("couple_id"),
        QuizSession.daily_date == bindparam("yesterday"),
    ),
)
# The maximum rather than the latest: playing today must not shorten a streak in its grace period.
_SELECT_STREAK_LENGTH = select(func.max(StreakDay.streak_length)).where(
    StreakDay.couple_id == bindparam("couple_id"),
    StreakDay.day >= bindparam("day_before_yesterday"),
    or_(StreakDay.day >= bindparam("yesterday"), _IS_IN_GRACE_PERIOD),
)
_SELECT_STREAK_DAYS = select(StreakDay).where(
    StreakDay.couple_id == bindparam("couple_id"), StreakDay.day >= bindparam("first_day")
)


async def get_streak_days(context: Context, couple: Couple) -> int:
    yesterday = couple.get_local_date(context.now) - ONE_DAY
    streak_length = await context.db_session.scalar(
        _SELECT_STREAK_LENGTH,
        {
            "couple_id": couple.id,
            "yesterday": yesterday,
            "day_before_yesterday": yesterday - ONE_DAY,
        },
    )
    return streak_length or 0


async def record_streak_day(context: Context, couple: Couple, day: date) -> None:
    """Requires the couple's lock. `day` is today, or yesterday for a late daily session."""
    rows = await context.db_session.scalars(
        _SELECT_STREAK_DAYS, {"couple_id": couple.id, "first_day": day - ONE_DAY}
    )
    rows_by_day = {row.day: row for row in rows}
    if day in rows_by_day:
        return
    previous_row = rows_by_day.get(day - ONE_DAY)
    streak_length = previous_row.streak_length + 1 if previous_row else 1
    context.db_session.add(StreakDay(couple_id=couple.id, day=day, streak_length=streak_length))
    if next_row := rows_by_day.get(day + ONE_DAY):
        next_row.streak_length = streak_length + 1
