import asyncio

import pytest

from tests.conftest import CONTENT_TABLES
from tests.support.play import answer_session, put_answers, start_session
from tests.support.premium import list_photo_files
from tests.support.responses import get_error, get_json
from tests.support.users import sign_in_again
from twosay.models.discovery import load_metadata

# A counter's key is a keyed hash, and a job deletes it when its window ends.
USER_TABLES = set(load_metadata().tables) - CONTENT_TABLES - {"rate_limit_counters"}


@pytest.fixture
def find_tables(execute_sql):
    async def find_tables(pattern):
        """Returns the tables that have a row whose text matches the regular expression."""
        return {
            table
            for table in load_metadata().tables
            if await execute_sql(
                f"SELECT 1 FROM {table} t WHERE t::text ~ :pattern", pattern=pattern
            )
        }

    return find_tables


@pytest.mark.usefixtures("couple")
async def test_fixture_populates_every_table(find_tables):
    """A new table fails here until the fixture fills it, which puts it under the tests below."""
    assert USER_TABLES - await find_tables(".") == set()


async def test_deletion_leaves_no_row_that_refers_to_user(maya, find_tables):
    await maya.delete("/me")

    assert await find_tables(f"{maya.id}|{maya.couple_id}|{maya.email}|Maya") == set()


async def test_deleting_both_partners_leaves_only_content(maya, deniz, find_tables):
    await asyncio.gather(maya.delete("/me"), deniz.delete("/me"))

    assert await find_tables(".") & USER_TABLES == set()
    assert await find_tables("Our trip|Question 0") == set()


async def test_deletion_removes_photo_file(deniz, settings):
    assert list_photo_files(settings)

    await deniz.delete("/me")

    assert list_photo_files(settings) == []


async def test_deletion_keeps_partners_solo_history(maya, deniz):
    await maya.delete("/me")

    assert [item["mode"] for item in get_json(await deniz.get("/history"))["items"]] == ["solo"]


async def test_deletion_notifies_partner_of_unlink(maya, deniz, connect_socket):
    socket = await connect_socket(deniz)

    await maya.delete("/me")

    assert await socket.wait_for_event("couple:unlinked") == {"coupleId": str(maya.couple_id)}


async def test_deletion_signs_out_other_devices(app, maya, connect_socket):
    other_device = await sign_in_again(app, maya)
    socket = await connect_socket(other_device)

    await maya.delete("/me")

    await socket.wait_for_event("disconnect")
    assert get_error(await other_device.get("/me")) == (401, "unauthenticated")


async def test_deletion_during_partners_last_answer_succeeds(maya, deniz, find_tables):
    session = await answer_session(maya, await start_session(maya))

    deletion, upload = await asyncio.gather(
        maya.delete("/me"), put_answers(deniz, session, "A" * 10)
    )

    assert deletion.status_code == 204
    assert not upload.is_server_error
    assert await find_tables(session["id"]) == set()
