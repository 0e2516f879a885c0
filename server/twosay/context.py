"""The unit of work: one transaction per request, job or socket event."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Mapping
from contextlib import asynccontextmanager
from functools import partial
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import Executable, Result
from sqlalchemy.orm import Session

from twosay.errors import FailedAttemptError
from twosay.events import Event, get_user_room
from twosay.exception_logging import log_exception
from twosay.runtime import Runtime
from twosay.schemas import Schema


class Context:
    """The first parameter of every service function. Services flush and never commit."""

    def __init__(self, runtime: Runtime, *, is_autocommit: bool = False) -> None:
        self.runtime = runtime
        self.settings = runtime.settings
        self.adapters = runtime.adapters
        self.now = runtime.adapters.clock()
        self.random = runtime.adapters.random
        engine = runtime.autocommit_engine if is_autocommit else runtime.engine
        self.db_session = runtime.create_db_session(bind=engine)
        self._commit_callbacks: list[Callable[[], Awaitable[object]]] = []

    async def execute_statement(
        self, statement: Executable, **parameters: object
    ) -> Result[*tuple[Any, ...]]:
        """Like `db_session.execute` without the ORM's overhead, so rows hold no entities."""

        def flush_and_execute(db_session: Session) -> Result[*tuple[Any, ...]]:
            db_session.flush()
            return db_session.connection().execute(statement, parameters)

        return await self.db_session.run_sync(flush_and_execute)

    def call_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        self._commit_callbacks.append(callback)

    def emit_event(
        self, event: Event, user_ids: Iterable[UUID], payload: Mapping[str, object] | Schema
    ) -> None:
        """Sends `event` to every connected device of `user_ids` after the commit."""
        data = to_jsonable_python(payload)
        for user_id in user_ids:
            self.call_after_commit(
                partial(self.runtime.socket_server.emit, event, data, to=get_user_room(user_id))
            )

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[None]:
        async with self.db_session:
            try:
                yield
            except FailedAttemptError:
                await self.db_session.commit()
                raise
            await self.db_session.commit()

    async def run_commit_callbacks(self) -> None:
        for callback in self._commit_callbacks:
            try:
                await callback()
            except Exception as exception:
                # The data is committed and clients also poll, so the remaining callbacks still run.
                log_exception("commit_callback_failed", exception)


@asynccontextmanager
async def open_context(runtime: Runtime) -> AsyncIterator[Context]:
    context = Context(runtime)
    async with context.begin_transaction():
        yield context
    await context.run_commit_callbacks()
