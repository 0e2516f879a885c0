"""Each worker has a port of its own, so that a request and its socket never share a process."""

import asyncio

import psutil
import pytest
from redis.asyncio import Redis

from tests.support.invitations import create_invitation_code, post_accept, post_open
from tests.support.play import get_session, play_shared_session, post_note, start_session
from tests.support.processes import RedisProcess
from tests.support.users import create_user
from tests.support.waiting import wait_until
from twosay.events import Event
from twosay.runtime import REDIS_CHANNEL

pytestmark = pytest.mark.cluster


@pytest.fixture
async def redis(tmp_path):
    async with RedisProcess(tmp_path) as redis:
        yield redis


@pytest.fixture
def settings(settings, redis):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis.port}"})


@pytest.fixture
async def workers(start_server):
    return await asyncio.gather(start_server(), start_server())


async def wait_for_subscribers(redis, expected_count):
    """A worker subscribes when its first socket connects."""
    async with Redis(host="127.0.0.1", port=redis.port) as connection:

        async def has_subscribers():
            [(_, count)] = await connection.pubsub_numsub(REDIS_CHANNEL)
            return count >= expected_count

        await wait_until(has_subscribers)


async def test_every_event_reaches_a_socket_on_the_other_worker(
    app, user, redis, workers, connect_socket
):
    recipient = await create_user(app, is_premium=True)
    sending_socket, socket = [await connect_socket(recipient, worker.url) for worker in workers]
    await wait_for_subscribers(redis, 2)
    maya, deniz = workers[0].create_client(recipient), workers[0].create_client(user)

    code = await create_invitation_code(maya)
    await post_open(deniz, code)
    await post_accept(deniz, code)
    await deniz.patch("/me", json={"displayName": "Deniz"})
    await start_session(deniz, slug="money")
    await post_note(deniz, await play_shared_session(maya, deniz))
    await wait_until(sending_socket.send_coach_message)
    await deniz.delete("/couple")

    for event in Event:
        assert await socket.wait_for_event(event)


async def test_sign_out_closes_the_socket_on_the_other_worker(user, redis, workers, connect_socket):
    socket = await connect_socket(user, workers[1].url)
    await wait_for_subscribers(redis, 1)

    await workers[0].create_client(user).post("/auth/logout")

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_polling_shows_the_result_while_redis_is_down(couple, redis, workers, connect_socket):
    for user, worker in zip(couple, workers, strict=True):
        await connect_socket(user, worker.url)
    maya, deniz = workers[0].create_client(couple[0]), workers[1].create_client(couple[1])
    await redis.kill()

    session = await play_shared_session(maya, deniz, match_count=7)

    assert (await get_session(deniz, session))["result"]["matchPercent"] == 70


async def test_events_resume_after_redis_restarts(maya, deniz, redis, workers, connect_socket):
    client = workers[0].create_client(maya)
    socket = await connect_socket(deniz, workers[1].url)
    await wait_for_subscribers(redis, 1)
    await start_session(client)
    await socket.wait_for_event("inbox:new")

    await redis.kill()
    await redis.start()
    await wait_for_subscribers(redis, 1)
    session = await start_session(client, slug="money")

    assert await socket.wait_for_event("inbox:new") == {"sessionId": session["id"]}


async def test_sigterm_stops_all_workers_and_their_children(start_server):
    server = await start_server(worker_count=2)

    async def have_workers_started():
        return [entry["event"] for entry in server.read_log_entries()].count("worker_started") == 2

    await wait_until(have_workers_started)
    children = psutil.Process(server.process.pid).children(recursive=True)
    # Python's resource tracker exits by itself, once it sees that its parent has.
    children = [child for child in children if "resource_tracker" not in child.cmdline()[-1]]

    assert await server.terminate() == 0
    assert [child for child in children if child.is_running()] == []
