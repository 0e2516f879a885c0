from uuid import uuid4

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from twosay.runtime import MAX_SOCKET_MESSAGE_BYTES

VALID_PAYLOAD = {"id": str(uuid4()), "text": "Hello", "language": "en"}

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda values: st.lists(values) | st.dictionaries(st.text(), values),
    max_leaves=5,
)
reuse_socket = settings(max_examples=50, suppress_health_check=list(HealthCheck))


@pytest.fixture
async def socket(user, connect_socket):
    """A free user's socket: a payload that passes validation gets `premium_required`."""
    return await connect_socket(user)


async def get_error_code(socket, payload, event="coach:send"):
    return (await socket.call(event, payload))["error"]["code"]


@reuse_socket
@given(payload=json_values)
async def test_arbitrary_payload_is_a_validation_error(socket, payload):
    assert await get_error_code(socket, payload) == "validation_failed"


@reuse_socket
@given(field=st.sampled_from(["id", "sessionId", "questionId"]), value=json_values.filter(bool))
@example(field="language", value="de")
@example(field="language", value="\ud83d")
@example(field="text", value=["Hello"])
@example(field="text", value=" ")
@example(field="text", value="\x00")
@example(field="text", value="\ud83d")
@example(field="text", value="x" * 1001)
async def test_malformed_field_is_a_validation_error(socket, field, value):
    assert await get_error_code(socket, VALID_PAYLOAD | {field: value}) == "validation_failed"


@pytest.mark.parametrize("event", ["coach:unknown", "*", "\ud83d"])
@pytest.mark.parametrize("payload", [None, {}])
async def test_unknown_event_is_acknowledged_with_an_error(socket, event, payload):
    assert await get_error_code(socket, payload, event) == "not_found"


async def test_socket_survives_malformed_packets(socket):
    for packet in ["", "x", "9", "2", "2[", "2[]", "2{}", "2[[]]", "31[]", b"\xff"]:
        await socket.eio.send(packet)

    assert await get_error_code(socket, VALID_PAYLOAD) == "premium_required"


async def test_event_named_disconnect_does_not_shield_the_socket_from_sign_out(user, socket):
    await socket.call("disconnect", "client disconnect")

    await user.post("/auth/logout")

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_oversized_message_closes_the_socket(socket):
    await socket.emit("coach:send", VALID_PAYLOAD | {"text": "x" * MAX_SOCKET_MESSAGE_BYTES})

    assert await socket.wait_for_event("disconnect")
