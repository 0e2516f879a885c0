"""Real server processes on the loopback interface."""

import asyncio
import json
import os
import signal
import socket
import sys
from pathlib import Path

import httpx

from tests.support.waiting import CONDITION_TIMEOUT_SECONDS, wait_until

APPLICATION_NAME = "twosay_server_process"


def build_environment(settings, **overrides):
    """Returns the variables for the explicit fields of `settings` and for `overrides`."""
    values = settings.model_dump(mode="json", exclude_unset=True, exclude_none=True)
    values["token_secret"] = settings.token_secret.get_secret_value()
    return {f"TWOSAY_{name.upper()}": str(value) for name, value in (values | overrides).items()}


class ListeningProcess:
    """Runs `build_command()` in a process group of its own, which is killed on exit."""

    def __init__(self, log_directory):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]
        self.log_path = log_directory / f"{self.port}.log"
        self.environment = {
            name: value for name, value in os.environ.items() if not name.startswith("TWOSAY_")
        }

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *exception_info):
        await self.kill()

    async def start(self):
        with self.log_path.open("a") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *self.build_command(),
                env=self.environment,
                cwd=self.log_path.parent,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        try:
            await wait_until(self._has_started)
        except BaseException:
            await self.kill()
            raise

    async def kill(self):
        if self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
        await self.process.wait()

    async def terminate(self):
        """Sends SIGTERM to the main process alone, and returns its exit status."""
        self.process.terminate()
        return await asyncio.wait_for(self.process.wait(), CONDITION_TIMEOUT_SECONDS)

    async def is_port_closed(self):
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", self.port)
        except ConnectionError:
            return True
        writer.close()
        return False

    async def _has_started(self):
        assert self.process.returncode is None, self.log_path.read_text()
        return not await self.is_port_closed()


class RedisProcess(ListeningProcess):
    def build_command(self):
        return ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]


class ServerProcess(ListeningProcess):
    def __init__(self, settings, log_directory, worker_count=1, **overrides):
        super().__init__(log_directory)
        self.url = f"http://127.0.0.1:{self.port}"
        self.worker_count = worker_count
        self.transport = httpx.AsyncHTTPTransport()
        self.environment |= build_environment(settings, port=self.port, **overrides)
        self.environment["PGAPPNAME"] = APPLICATION_NAME

    async def __aexit__(self, *exception_info):
        await self.transport.aclose()
        await super().__aexit__(*exception_info)

    def build_command(self):
        # `poetry -C server install` gives the script a shebang that is relative to server/.
        script_path = Path(sys.executable).with_name("twosay")
        return [sys.executable, script_path, "serve", "--workers", str(self.worker_count)]

    def create_client(self, user=None, transport=None):
        return httpx.AsyncClient(
            base_url=self.url,
            headers=user.headers if user else None,
            transport=transport or self.transport,
            timeout=CONDITION_TIMEOUT_SECONDS,
        )

    def read_log_entries(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]
