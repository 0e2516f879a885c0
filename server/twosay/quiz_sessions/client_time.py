from datetime import UTC, datetime

EARLIEST_CLIENT_TIME = datetime(2025, 1, 1, tzinfo=UTC)


def sanitize_client_time(client_time: datetime | None, now: datetime) -> datetime:
    """Returns `now` for a missing or implausible time: a wrong clock must not fail an upload."""
    if client_time and EARLIEST_CLIENT_TIME <= client_time <= now:
        return client_time.astimezone(UTC)
    return now
