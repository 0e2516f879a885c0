import asyncio
from functools import partial
from unittest.mock import patch
from uuid import uuid4

import pytest

from tests.support.premium import encode_image, list_photo_files, put_photo
from tests.support.waiting import has_blocked_statement, wait_until
from twosay.auth.caller import authenticate_token
from twosay.context import Context, open_context
from twosay.couple_profile.photo_cleanup import delete_orphaned_photos
from twosay.couple_profile.service import save_photo


@pytest.fixture(autouse=True)
async def uploaded_photo(maya):
    await put_photo(maya)


def simulate_crash_after_commit():
    return patch.object(Context, "run_commit_callbacks")


async def run_cleanup(runtime):
    async with open_context(runtime) as context:
        await delete_orphaned_photos(context)


async def test_cleanup_deletes_a_replaced_photo_and_keeps_the_current_one(maya, runtime, settings):
    with simulate_crash_after_commit():
        await put_photo(maya)

    await run_cleanup(runtime)

    assert len(list_photo_files(settings)) == 1
    assert (await maya.get("/couple/photo")).status_code == 200


@pytest.mark.parametrize("path", ["/couple/photo", "/couple", "/me"])
async def test_cleanup_finishes_an_interrupted_deletion(maya, runtime, settings, path):
    with simulate_crash_after_commit():
        await maya.delete(path)
    assert list_photo_files(settings)

    await run_cleanup(runtime)

    assert list_photo_files(settings) == []


async def test_cleanup_waits_for_an_uncommitted_upload(maya, runtime, execute_sql):
    async with open_context(runtime) as context:
        caller = await authenticate_token(context, maya.access_token)
        await save_photo(context, caller, encode_image())
        cleanup = asyncio.create_task(run_cleanup(runtime))
        await wait_until(partial(has_blocked_statement, execute_sql))
    await cleanup

    assert (await maya.get("/couple/photo")).status_code == 200


async def test_cleanup_keeps_photos_of_another_database(runtime):
    couple_id, photo_id = uuid4(), uuid4()
    await runtime.photo_storage.write_photo(couple_id, photo_id, b"photo")

    await run_cleanup(runtime)

    assert await runtime.photo_storage.read_photo(couple_id, photo_id) == b"photo"
