from datetime import datetime

import pytest

from tests.support.play import start_session
from tests.support.responses import get_json


@pytest.fixture
def settings(settings, monkeypatch):
    monkeypatch.setenv("PGTZ", "Europe/Berlin")
    return settings


async def test_stored_timestamp_is_returned_in_utc(user):
    assert get_json(await user.get("/me"))["createdAt"] == "2027-03-10T12:00:00Z"


async def test_reminder_interval_is_24_hours_across_a_clock_change(maya, clock):
    clock.now = datetime.fromisoformat("2027-03-27T12:00Z")
    path = f"/sessions/{(await start_session(maya))['id']}/reminders"
    await maya.post(path)

    response = await maya.post(path)

    assert int(response.headers["Retry-After"]) == 24 * 3600
