"""Socket.IO connections and client events. To emit an event, use `Context.emit_event`."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from functools import partial
from typing import Any, Generic, TypeVar

import socketio.exceptions
from pydantic import ValidationError

from twosay.auth.auth_sessions import attach_socket, detach_socket, find_attached_socket_ids
from twosay.auth.caller import Caller, authenticate_token, load_caller
from twosay.context import Context, open_context
from twosay.error_handlers import convert_exception, convert_validation_errors
from twosay.errors import ApiError, ErrorCode
from twosay.events import get_user_room
from twosay.exception_logging import log_exception
from twosay.request_logging import RequestLog
from twosay.runtime import Runtime
from twosay.schemas import Schema

PayloadT = TypeVar("PayloadT", bound=Schema)


@dataclass(frozen=True)
class SocketHandler(Generic[PayloadT]):
    """A client event. `handle` runs like a route: authenticated, validated, in one transaction.

    The acknowledgement is `{"error": null}` or `{"error": {code, message, details}}`.
    """

    event: str
    payload_type: type[PayloadT]
    handle: Callable[[Context, Caller, PayloadT], Awaitable[None]]


def register_socket_handlers(runtime: Runtime, handlers: Iterable[SocketHandler[Any]]) -> None:
    runtime.socket_server.on("connect", partial(_handle_connect, runtime))
    runtime.socket_server.on("disconnect", partial(_handle_disconnect, runtime))
    runtime.socket_server.on("*", _handle_unknown_event)
    for handler in handlers:
        runtime.socket_server.on(handler.event, partial(_handle_event, runtime, handler))


async def close_revoked_sockets(context: Context) -> None:
    """Closes this worker's sockets whose sign-out, on another worker, Redis did not deliver."""
    socket_server = context.runtime.socket_server
    socket_ids = {socket_id for socket_id, _ in socket_server.manager.get_participants("/", None)}
    for socket_id in socket_ids - await find_attached_socket_ids(context, socket_ids):
        await socket_server.disconnect(socket_id, ignore_queue=True)


async def _handle_connect(
    runtime: Runtime, socket_id: str, environ: object, auth: object = None
) -> None:
    """A refusal reaches the client as `connect_error`, with the error body as its `data`."""
    if _is_client_event(runtime, socket_id):
        return
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        async with open_context(runtime) as context:
            caller = await authenticate_token(context, token)
            await attach_socket(context, caller.auth_session_id, socket_id)
            await runtime.socket_server.enter_room(socket_id, get_user_room(caller.user.id))
            await runtime.socket_server.save_session(
                socket_id, {"auth_session_id": caller.auth_session_id}
            )
    except Exception as exception:
        error = _serialize_exception(exception)
        raise socketio.exceptions.ConnectionRefusedError(error["code"], error) from exception


async def _handle_disconnect(runtime: Runtime, socket_id: str, reason: str) -> None:
    if _is_client_event(runtime, socket_id):
        return
    try:
        socket_state = await runtime.socket_server.get_session(socket_id)
        async with open_context(runtime) as context:
            await detach_socket(context, socket_state["auth_session_id"], socket_id)
    except Exception as exception:
        # If this handler raised, python-socketio would keep the socket in its rooms forever.
        log_exception("socket_detach_failed", exception)


def _is_client_event(runtime: Runtime, socket_id: str) -> bool:
    """The connect and disconnect handlers also receive a client's events of those names."""
    return bool(runtime.socket_server.manager.is_connected(socket_id, "/"))


async def _handle_event(
    runtime: Runtime, handler: SocketHandler[Any], socket_id: str, *arguments: object
) -> dict[str, object]:
    request_log = RequestLog()
    error = None
    try:
        socket_state = await runtime.socket_server.get_session(socket_id)
        payload = _parse_payload(handler.payload_type, arguments[0] if arguments else None)
        async with open_context(runtime) as context:
            caller = await load_caller(context, socket_state["auth_session_id"])
            await handler.handle(context, caller, payload)
    except Exception as exception:
        error = _serialize_exception(exception)
    error_code = error["code"] if error else None
    request_log.write_summary("socket_event", name=handler.event, error_code=error_code)
    return {"error": error}


def _handle_unknown_event(*arguments: object) -> dict[str, object]:
    return {"error": _serialize_exception(ApiError(ErrorCode.NOT_FOUND, "Unknown event name"))}


def _parse_payload(payload_type: type[PayloadT], data: object) -> PayloadT:
    try:
        return payload_type.model_validate(data)
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from None


def _serialize_exception(exception: Exception) -> dict[str, object]:
    return convert_exception(exception).to_response().model_dump(mode="json")
