import asyncio
from functools import partial

import psutil

from tests.support.responses import get_json
from tests.support.waiting import has_blocked_statement, wait_until


async def test_sigterm_lets_a_running_request_finish(runtime, user, start_server, execute_sql):
    server = await start_server()

    async with runtime.engine.begin() as connection:
        await connection.exec_driver_sql("SELECT 1 FROM users FOR UPDATE")
        client = server.create_client(user)
        request = asyncio.create_task(client.patch("/me", json={"displayName": "Sam"}))
        await wait_until(partial(has_blocked_statement, execute_sql))
        termination = asyncio.create_task(server.terminate())
        await wait_until(server.is_port_closed)

    assert get_json(await request)["displayName"] == "Sam"
    assert await termination == 0


async def test_no_child_process_outlives_the_server(start_server):
    server = await start_server()
    children = []

    async def find_children():
        children.extend(psutil.Process(server.process.pid).children(recursive=True))
        return children

    await wait_until(find_children)
    await server.terminate()

    assert [child for child in children if child.is_running()] == []
