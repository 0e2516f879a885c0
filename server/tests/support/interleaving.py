"""Runs two requests in a chosen order of SQL statements, so that a race is reproducible."""

import asyncio
from contextvars import ContextVar

from sqlalchemy import event
from sqlalchemy.util import await_

from tests.support.waiting import has_blocked_statement, wait_until

_is_first_request = ContextVar("is_first_request", default=False)


async def interleave_requests(runtime, execute_sql, first, second, statement_count):
    """Pauses `first` after `statement_count` statements, until `second` ends or awaits a lock.

    Returns both responses, and whether `first` had that many statements.
    """
    executed_count = 0
    second_task = None

    async def run_request(request):
        _is_first_request.set(request is first)
        return await request

    async def has_second_stopped():
        return second_task.done() or await has_blocked_statement(execute_sql)

    def count_statement(*_):
        nonlocal executed_count, second_task
        if second_task or not _is_first_request.get():
            return
        executed_count += 1
        if executed_count == statement_count:
            second_task = asyncio.create_task(run_request(second))
            await_(wait_until(has_second_stopped))

    listener = (runtime.engine.sync_engine, "after_cursor_execute", count_statement)
    event.listen(*listener)
    first_response = await asyncio.create_task(run_request(first))
    second_response = await (second_task or second)
    event.remove(*listener)
    return first_response, second_response, second_task is not None
