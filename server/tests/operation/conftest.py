"""These tests run `twosay serve` as a process, on the database of the in-process fixtures."""

from contextlib import AsyncExitStack

import pytest

from tests.support.processes import ServerProcess
from twosay.adapters import get_current_time


class SystemClock:
    """The interface of `FakeClock`, with the time that the server process sees."""

    @property
    def now(self):
        return get_current_time()

    def __call__(self):
        return self.now


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
async def start_server(app, settings, tmp_path):
    async with AsyncExitStack() as stack:

        async def start_server(**options):
            return await stack.enter_async_context(ServerProcess(settings, tmp_path, **options))

        yield start_server
