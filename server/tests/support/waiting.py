import asyncio

# Only a failing test waits this long, so the value can allow for a slow machine.
CONDITION_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.01


async def wait_until(check_condition):
    async with asyncio.timeout(CONDITION_TIMEOUT_SECONDS):
        while not await check_condition():  # noqa: ASYNC110 (the state is in another process)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def has_blocked_statement(execute_sql):
    rows = await execute_sql(
        "SELECT 1 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    return bool(rows)
