from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DAILY_MESSAGE_LIMIT = 50


@dataclass(frozen=True)
class Quota:
    used_count: int
    local_date: date
    resets_at: datetime

    @property
    def remaining_count(self) -> int:
        return DAILY_MESSAGE_LIMIT - self.used_count


def calculate_quota(stored_quota: Quota | None, now: datetime, time_zone: str) -> Quota:
    """Return the quota in force at `now`.

    A stored quota lasts until its date has ended both in the zone where it started and in
    `time_zone`, so that changing zones never refills it.
    """
    zone = ZoneInfo(time_zone)
    if stored_quota:
        resets_at = max(stored_quota.resets_at, _get_next_midnight(stored_quota.local_date, zone))
        if now < resets_at:
            return Quota(stored_quota.used_count, stored_quota.local_date, resets_at)
    today = now.astimezone(zone).date()
    return Quota(used_count=0, local_date=today, resets_at=_get_next_midnight(today, zone))


def _get_next_midnight(local_date: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(local_date + timedelta(days=1), time(), zone).astimezone(UTC)
