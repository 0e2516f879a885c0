import secrets
import time
from contextlib import suppress

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()


class RequestLog:
    """Adds a new `request_id` to every log line that the current task writes from now on."""

    def __init__(self) -> None:
        self.request_id = secrets.token_hex(8)
        self._start_time = time.perf_counter()
        structlog.contextvars.bind_contextvars(request_id=self.request_id)

    def write_summary(self, event: str, **fields: object) -> None:
        duration_ms = round((time.perf_counter() - self._start_time) * 1000, 1)
        logger.info(event, **fields, duration_ms=duration_ms)


class RequestLogMiddleware:
    """Wraps the whole app, because `add_middleware` would not see the response of a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_log = RequestLog()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                id_header = (b"x-request-id", request_log.request_id.encode())
                message["headers"] = [*message["headers"], id_header]
                # The route's template is logged, because a path can hold an invitation code.
                route = scope["route"].path if "route" in scope else None
                request_log.write_summary(
                    "request", method=scope["method"], route=route, status=message["status"]
                )
            await send(message)

        # Starlette raises an exception again after the error handler has logged and answered it.
        with suppress(Exception):
            await self.app(scope, receive, send_and_log)
