"""Couples play while the server is killed, its connections are dropped and responses are lost."""

import asyncio
from collections import Counter
from random import Random

import httpx

from tests.support.play import answer_session, start_session
from tests.support.processes import APPLICATION_NAME
from tests.support.users import create_couple
from tests.support.waiting import CONDITION_TIMEOUT_SECONDS, wait_until

COUPLE_COUNT = 200
REQUESTS_PER_COUPLE = 8
MAX_CONCURRENT_REQUESTS = 16
RESPONSE_LOSS_RATE = 0.1
RETRY_DELAY_SECONDS = 0.2


class LossyTransport(httpx.AsyncBaseTransport):
    """Loses some responses, and retries as the app does: after a network error or a 503."""

    def __init__(self, transport):
        self.outcomes = Counter()
        self._transport = transport
        self._random = Random(0)
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)

    async def handle_async_request(self, request):
        async with self._semaphore, asyncio.timeout(CONDITION_TIMEOUT_SECONDS):
            while True:
                outcome, response = await self._send_request(request)
                self.outcomes[outcome] += 1
                if response:
                    return response
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def wait_for_deliveries(self, count):
        async def has_delivered():
            return self.outcomes["delivered"] >= count

        await wait_until(has_delivered)

    async def _send_request(self, request):
        try:
            response = await self._transport.handle_async_request(request)
            await response.aread()
        except (httpx.NetworkError, httpx.RemoteProtocolError):
            return "network_error", None
        if response.status_code == 503:
            return "unavailable", None
        if response.is_success and self._random.random() < RESPONSE_LOSS_RATE:
            return "lost", None
        return "delivered", response


async def play_session(client, user, mode, answer_counts, seed):
    """Uploads a growing set of answers, and returns the last acknowledged set as database rows."""
    choices = Random(seed).choices("AB", k=10)
    session = await start_session(client, mode)
    for answer_count in answer_counts:
        await answer_session(client, session, choices[:answer_count])
    answers = zip(session["questionIds"], choices[: answer_counts[-1]], strict=False)
    return [(session["id"], str(user.id), *answer) for answer in answers]


async def inject_faults(server, transport, execute_sql):
    async def restart_server():
        await server.kill()
        await server.start()

    async def drop_connections():
        await execute_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name",
            name=APPLICATION_NAME,
        )

    faults = [drop_connections, restart_server, drop_connections] * 2
    request_interval = COUPLE_COUNT * REQUESTS_PER_COUPLE // (len(faults) + 1)
    for index, inject_fault in enumerate(faults, start=1):
        await transport.wait_for_deliveries(index * request_interval)
        await inject_fault()


async def test_faults_lose_no_acknowledged_answer_and_sign_nobody_out(
    app, start_server, execute_sql
):
    couples = [await create_couple(app) for _ in range(COUPLE_COUNT)]
    server = await start_server()
    transport = LossyTransport(server.transport)

    # Any refusal other than a 503, such as a 401, fails the task that receives it.
    async with asyncio.TaskGroup() as group:
        group.create_task(inject_faults(server, transport, execute_sql))
        tasks = []
        for maya, deniz in couples:
            plays = [(maya, "couple", [4, 10]), (deniz, "couple", [7, 10]), (deniz, "solo", [6])]
            for user, mode, answer_counts in plays:
                client = server.create_client(user, transport)
                play = play_session(client, user, mode, answer_counts, seed=len(tasks))
                tasks.append(group.create_task(play))

    assert set(transport.outcomes) == {"delivered", "lost", "unavailable", "network_error"}
    stored_answers = await execute_sql(
        "SELECT quiz_session_id::text, user_id::text, question_id::text, choice FROM answers"
    )
    assert sorted(stored_answers) == sorted(row for task in tasks for row in task.result())
    assert await execute_sql(
        "SELECT mode, state, count(*) FROM quiz_sessions GROUP BY mode, state ORDER BY mode"
    ) == [("couple", "complete", COUPLE_COUNT), ("solo", "inProgress", COUPLE_COUNT)]
