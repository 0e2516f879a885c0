from unittest.mock import patch

import pytest
import socketio

from tests.support.users import sign_in_again
from twosay.context import open_context
from twosay.events import Event
from twosay.realtime import SocketHandler, close_revoked_sockets, register_socket_handlers
from twosay.users.schemas import MeUpdate
from twosay.users.service import update_user


@pytest.fixture
async def socket(runtime, user, connect_socket):
    register_socket_handlers(runtime, [SocketHandler("me:update", MeUpdate, update_user)])
    return await connect_socket(user)


async def emit_event(runtime, user, event, error=None):
    async with open_context(runtime) as context:
        context.emit_event(event, [user.id], {})
        if error:
            raise error


async def get_received_events(runtime, user, socket):
    """Events arrive in order, so everything emitted earlier precedes a sentinel event."""
    await emit_event(runtime, user, Event.COUPLE_UPDATED)
    await socket.wait_for_event(Event.COUPLE_UPDATED)
    return socket.event_names[:-1]


@pytest.mark.parametrize("token", ["invalid", None, {"nested": 1}])
async def test_connection_without_a_valid_token_is_refused(user, connect_socket, token):
    user.access_token = token

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(user)


async def test_sign_out_closes_only_the_socket_of_this_device(
    app, runtime, user, socket, connect_socket
):
    other_device = await sign_in_again(app, user)
    other_socket = await connect_socket(other_device)

    await other_device.post("/auth/logout")

    assert await other_socket.wait_for_event("disconnect") == "server disconnect"
    assert await get_received_events(runtime, user, socket) == []


async def test_sign_out_of_all_devices_closes_their_sockets(app, user, socket):
    other_device = await sign_in_again(app, user)

    await other_device.post("/auth/logout", json={"allDevices": True})

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_job_closes_only_the_socket_whose_sign_out_was_not_delivered(
    runtime, user, maya, socket, connect_socket, execute_sql
):
    revoked_socket = await connect_socket(maya)
    await execute_sql("DELETE FROM auth_sessions WHERE user_id = :id", id=maya.id)

    async with open_context(runtime) as context:
        await close_revoked_sockets(context)

    assert await revoked_socket.wait_for_event("disconnect") == "server disconnect"
    assert await get_received_events(runtime, user, socket) == []


async def test_socket_that_closes_during_a_database_outage_leaves_its_rooms(runtime, socket):
    socket_id = socket.get_sid()

    with patch("twosay.realtime.detach_socket", side_effect=ConnectionError):
        await runtime.socket_server.disconnect(socket_id)

    assert runtime.socket_server.rooms(socket_id) == []


async def test_event_of_a_rolled_back_transaction_is_not_sent(runtime, user, socket):
    with pytest.raises(LookupError):
        await emit_event(runtime, user, Event.INBOX_NEW, error=LookupError())

    assert await get_received_events(runtime, user, socket) == []


async def test_event_for_another_user_is_not_sent(runtime, user, maya, socket):
    await emit_event(runtime, maya, Event.INBOX_NEW)

    assert await get_received_events(runtime, user, socket) == []


async def test_handler_commits_before_it_acknowledges(user, socket):
    assert await socket.call("me:update", {"language": "tr"}) == {"error": None}
    assert (await user.get("/me")).json()["language"] == "tr"


async def test_handler_refusal_is_acknowledged_with_its_code(socket):
    acknowledgement = await socket.call("me:update", {"themeId": "ocean"})

    assert acknowledgement["error"]["code"] == "premium_required"


@pytest.mark.parametrize("payload", [None, "text", {"language": 1}, (1, 2)])
async def test_malformed_payload_is_acknowledged_with_an_error(socket, payload):
    assert (await socket.call("me:update", payload))["error"]["code"] == "validation_failed"


async def test_each_event_is_authenticated_again(socket, clock):
    clock.advance(days=180)

    assert (await socket.call("me:update", {}))["error"]["code"] == "unauthenticated"
