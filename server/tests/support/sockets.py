"""A real server and real Socket.IO clients on the loopback interface."""

import asyncio
import socket
from collections import defaultdict
from contextlib import asynccontextmanager
from uuid import uuid4

import socketio
import uvicorn

EVENT_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def serve_app(app):
    """Yields the base URL of `app`, served on a free port."""
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", lifespan="off"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


class RecordingSocket(socketio.AsyncClient):
    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.event_names = []
        self._queues = defaultdict(asyncio.Queue)
        self.on("*", self._record_event)
        self.on("connect_error", lambda error: self._record_event("connect_error", error))
        self.on("disconnect", lambda reason: self._record_event("disconnect", reason))

    def _record_event(self, event, payload):
        self.event_names.append(event)
        self._queues[event].put_nowait(payload)

    async def send_coach_message(self, text="Hello"):
        """Returns whether it was stored. It can time out while a new server trains the coach."""
        message = {"id": str(uuid4()), "text": text, "language": "en"}
        return (await self.call("coach:send", message))["error"] is None

    async def wait_for_event(self, event):
        """Returns the payload of the oldest `event` that has not been returned yet."""
        return await asyncio.wait_for(self._queues[event].get(), EVENT_TIMEOUT_SECONDS)
