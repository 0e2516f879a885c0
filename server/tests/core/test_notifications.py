from dataclasses import replace
from unittest.mock import AsyncMock

import pytest

from tests.support.fakes import RecordingPushSender
from tests.support.play import (
    play_shared_session,
    play_solo_session,
    post_note,
    send_custom_quiz,
    start_session,
)
from twosay.adapters import PushMessage


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def adapters(adapters, push_sender):
    return replace(adapters, push_sender=push_sender)


@pytest.fixture(autouse=True)
async def registered_device(deniz):
    await deniz.patch("/me", json={"pushToken": "device-token", "language": "tr"})


async def test_notification_is_in_the_language_of_the_recipient(maya, push_sender):
    session = await send_custom_quiz(maya)

    assert push_sender.messages == [
        PushMessage("device-token", "Maya sana bir test gönderdi.", {"sessionId": session["id"]})
    ]


async def test_note_notification_omits_the_text(maya, deniz, push_sender):
    await post_note(maya, await play_shared_session(maya, deniz))

    assert push_sender.messages[-1].body == "Maya sana bir not bıraktı."


async def test_note_on_a_session_that_the_recipient_deleted_is_silent(maya, deniz, push_sender):
    session = await play_shared_session(maya, deniz)
    await deniz.delete(f"/sessions/{session['id']}")
    push_sender.messages.clear()

    await post_note(maya, session)

    assert push_sender.messages == []


async def test_solo_session_is_silent(maya, push_sender):
    await play_solo_session(maya)

    assert push_sender.messages == []


async def test_repeated_request_notifies_once(maya, push_sender):
    session = await start_session(maya)

    await start_session(maya, id=session["id"])

    assert len(push_sender.messages) == 1


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("POST", "/auth/logout", {}), ("PATCH", "/me", {"pushToken": None})],
)
async def test_unregistered_device_is_not_notified(maya, deniz, push_sender, method, path, body):
    await deniz.request(method, path, json=body)

    await start_session(maya)

    assert push_sender.messages == []


async def test_device_of_a_new_user_is_not_notified_for_the_previous_one(maya, user, push_sender):
    await user.patch("/me", json={"pushToken": "device-token"})

    await start_session(maya)

    assert push_sender.messages == []


async def test_push_failure_does_not_fail_the_request(maya, push_sender):
    push_sender.send = AsyncMock(side_effect=ConnectionError)

    assert (await start_session(maya))["state"] == "pending"
