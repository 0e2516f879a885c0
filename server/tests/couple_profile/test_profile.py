from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.premium import patch_start_date, put_photo
from tests.support.responses import get_error, get_field_errors, get_json
from tests.support.users import create_couple, create_user, link_clients


async def test_start_date_100_days_ago_gives_100_days_together(maya, deniz, clock):
    await patch_start_date(maya, clock.now.date() - timedelta(days=100))

    assert get_json(await deniz.get("/couple"))["daysTogether"] == 100


async def test_days_together_ignores_clock_change(app, clock):
    clock.now = datetime(2017, 3, 27, tzinfo=ZoneInfo("Europe/Berlin"))
    maya, _ = await create_couple(app, is_premium=True, time_zone="Europe/Berlin")

    assert get_json(await patch_start_date(maya, "2017-03-24"))["daysTogether"] == 3


@pytest.mark.parametrize("couple_time_zone", ["Europe/Istanbul", "America/New_York"])
async def test_date_picked_after_local_midnight_is_saved_as_picked(app, clock, couple_time_zone):
    clock.now = datetime(2027, 3, 11, 0, 30, tzinfo=ZoneInfo("Europe/Istanbul"))
    _, deniz = await create_couple(app, is_premium=True, time_zone=couple_time_zone)
    await deniz.patch("/me", json={"timeZone": "Europe/Istanbul"})

    profile = get_json(await patch_start_date(deniz, "2027-03-11"))

    assert (profile["startDate"], profile["daysTogether"]) == ("2027-03-11", 0)


async def test_update_rejects_future_start_date(maya, clock):
    response = await patch_start_date(maya, clock.now.date() + timedelta(days=1))

    assert get_error(response) == (422, "start_date_in_future")


@pytest.mark.parametrize("start_date", ["2025-02-29", "0024-06-15", "2024-06-15T21:30:00Z"])
async def test_update_rejects_invalid_start_date(maya, start_date):
    assert get_field_errors(await patch_start_date(maya, start_date)) == {"startDate": "invalid"}


async def test_update_notifies_partner(maya, deniz, connect_socket):
    socket = await connect_socket(deniz)

    await patch_start_date(maya, "2024-06-15")

    assert await socket.wait_for_event("couple:updated") == {"coupleId": str(maya.couple_id)}


async def test_lapse_blocks_profile_and_badges(maya, clock):
    await put_photo(maya)
    clock.advance(days=30)

    responses = [
        await maya.get("/couple"),
        await maya.get("/couple/photo"),
        await maya.get("/badges"),
        await patch_start_date(maya, "2024-06-15"),
        await put_photo(maya),
    ]

    assert {get_error(response) for response in responses} == {(403, "premium_required")}


async def test_renewal_restores_profile(maya, clock, execute_sql):
    await patch_start_date(maya, "2024-06-15")
    clock.advance(days=40)

    await execute_sql("UPDATE users SET premium_until = :end", end=clock.now + timedelta(days=1))

    assert get_json(await maya.get("/couple"))["startDate"] == "2024-06-15"


async def test_profile_requires_partner(app):
    user = await create_user(app, is_premium=True)

    assert get_error(await user.get("/couple")) == (409, "not_linked")


async def test_new_couple_inherits_nothing_from_former_couple(app, maya, user, execute_sql):
    await patch_start_date(maya, "2024-06-15")
    await put_photo(maya)
    await maya.delete("/couple")

    await link_clients(app, maya, user)

    profile = get_json(await maya.get("/couple"))
    assert (profile["startDate"], profile["photoUrl"]) == (None, None)
    codes = await execute_sql("SELECT code FROM couple_badges JOIN badges ON id = badge_id")
    assert codes == [("linked",)]
