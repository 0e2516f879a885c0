"""Request body limits. FastAPI's `max_body_size` refuses in plain text, without an error code."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from twosay.couple_profile.photo_encoding import MAX_PHOTO_BYTES
from twosay.errors import ErrorCode

MAX_BODY_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_PHOTO_BODY_BYTES = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES

DEFAULT_LIMIT = (MAX_BODY_BYTES, ErrorCode.REQUEST_TOO_LARGE)
LIMITS_BY_PATH = {"/couple/photo": (MAX_PHOTO_BODY_BYTES, ErrorCode.PHOTO_TOO_LARGE)}


class BodyTooLargeError(HTTPException):
    """While FastAPI reads a body, it turns any exception but an `HTTPException` into a 400."""

    def __init__(self, code: ErrorCode, max_bytes: int) -> None:
        super().__init__(code.http_status, f"The request body exceeds {max_bytes=}")
        self.code = code


class BodyLimitMiddleware:
    """Refuses a declared length before reading, and a chunked body once it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        max_bytes, code = LIMITS_BY_PATH.get(scope["path"], DEFAULT_LIMIT)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
                raise BodyTooLargeError(code, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError(code, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
