"""Each pytest process migrates a database of its own. Tests commit, and are cleaned up after."""

import asyncio
from random import Random

import hypothesis
import pytest
from sqlalchemy import event, text

from dev.smtp_inbox import serve_smtp_inbox
from tests.support.databases import create_test_database
from tests.support.fakes import FakeClock
from tests.support.play_store import MockPlayStore
from tests.support.sockets import RecordingSocket, serve_app
from tests.support.users import ApiClient, create_couple, create_user
from twosay.adapters import Adapters
from twosay.config import Settings
from twosay.main import create_app
from twosay.models.discovery import load_metadata

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")

CONTENT_TABLES = {"traits", "quizzes", "questions", "bank_revision", "badges"}


@pytest.fixture(scope="session")
async def database_url():
    async with create_test_database() as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        database_pool_size=8,
        redis_url=None,
        token_secret="test-secret-of-at-least-32-characters",
        public_url="https://twosay.example.com",
        photo_directory=tmp_path / "photos",
        smtp_host="127.0.0.1",
        smtp_port=0,
        smtp_security="none",
        smtp_sender="Twosay <hello@example.com>",
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def adapters(clock):
    return Adapters(clock=clock, random=Random(0))


@pytest.fixture
async def app(settings, adapters):
    app = create_app(settings, adapters)
    engine = app.state.runtime.engine
    yield app
    tables = [table for table in load_metadata().tables if table not in CONTENT_TABLES]
    async with engine.begin() as connection:
        await connection.exec_driver_sql(";".join(f"DELETE FROM {table}" for table in tables))
    await engine.dispose()


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def client(app):
    """A signed-out client."""
    return ApiClient(app)


@pytest.fixture
async def user(app):
    """A free user without a partner."""
    return await create_user(app)


@pytest.fixture
async def couple(app):
    return await create_couple(app)


@pytest.fixture
def maya(couple):
    return couple[0]


@pytest.fixture
def deniz(couple):
    return couple[1]


@pytest.fixture
def execute_sql(runtime):
    """Commits one statement and returns its rows, if it has any."""

    async def execute_sql(statement, **parameters):
        async with runtime.engine.begin() as connection:
            result = await connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else None

    return execute_sql


@pytest.fixture
def sql_statements(runtime):
    """The statements executed so far. Call `clear()` before the request under test."""
    statements = []

    @event.listens_for(runtime.engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    return statements


@pytest.fixture
async def warm_connection_pool(execute_sql):
    """Without idle connections, one racing request would finish while the other connects."""
    await asyncio.gather(*(execute_sql("SELECT 1") for _ in range(3)))


@pytest.fixture
async def server_url(app):
    async with serve_app(app) as url:
        yield url
    await app.state.runtime.socket_server.shutdown()


@pytest.fixture
async def inbox():
    async with serve_smtp_inbox() as inbox:
        yield inbox


@pytest.fixture
async def play_store(clock):
    play_store = MockPlayStore(clock)
    async with serve_app(play_store.app) as play_store.url:
        yield play_store


@pytest.fixture
async def connect_socket(server_url):
    sockets = []

    async def connect_socket(user, url=server_url):
        socket = RecordingSocket()
        sockets.append(socket)
        await socket.connect(
            url, auth={"token": user.access_token}, transports="websocket", wait_timeout=10
        )
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect()
