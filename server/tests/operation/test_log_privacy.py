"""Reads everything that `twosay serve` prints while it handles, and fails on, private data."""

import json
from uuid import uuid4

import pytest

from tests.support.invitations import create_invitation_code, post_accept, post_open
from tests.support.play import (
    build_custom_quiz,
    play_shared_session,
    post_note,
    put_answers,
    start_session,
)
from tests.support.premium import post_purchase
from tests.support.responses import get_json
from tests.support.users import create_user
from tests.support.waiting import wait_until

# Part of every text, e-mail address and store token that the test sends.
MARKER = "confidential"
FAILING_TABLES = ["answers", "notes", "quizzes", "coach_messages", "sign_in_codes", "subscriptions"]


@pytest.fixture
async def server(start_server, inbox, play_store, tmp_path):
    return await start_server(smtp_port=inbox.port, **play_store.create_settings(tmp_path))


async def sign_in_by_email(server, inbox, user):
    """Returns the e-mailed code and the access token."""
    client = server.create_client()
    get_json(await client.post("/auth/code", json={"email": user.email}))
    code = inbox.get_last_code(user.email)
    response = await client.post("/auth/verify", json={"email": user.email, "code": code})
    return code, get_json(response)["accessToken"]


async def link_by_invitation(inviter, joiner):
    code = await create_invitation_code(inviter)
    await joiner.get(f"/join/{code}")
    await joiner.get(f"/unknown/{code}?code={code}")
    await post_open(joiner, code)
    get_json(await post_accept(joiner, code))
    return code


async def send_private_data(client, complete_session, purchase_token):
    """Returns the set of response statuses."""
    responses = [
        await put_answers(client, await start_session(client, "solo"), "AB"),
        await post_note(client, complete_session, MARKER),
        await client.post("/custom-quizzes", json=build_custom_quiz(title=MARKER)),
        await client.post("/auth/code", json={"email": f"{MARKER}.{uuid4().hex}@example.com"}),
        await post_purchase(client, purchase_token, "play_store"),
    ]
    return {response.status_code for response in responses}


async def test_logs_hold_no_private_data(
    app, server, inbox, play_store, connect_socket, execute_sql
):
    user = await create_user(app, email=f"{MARKER}@example.com")
    maya, deniz = server.create_client(user), server.create_client(await create_user(app))
    socket = await connect_socket(user, server.url)
    sign_in_code, access_token = await sign_in_by_email(server, inbox, user)
    invitation_code = await link_by_invitation(maya, deniz)
    session = await play_shared_session(maya, deniz)
    tokens = [play_store.add_purchase(user, f"{MARKER}-{index}") for index in range(2)]
    assert await send_private_data(maya, session, tokens[0]) == {200}
    await wait_until(lambda: socket.send_coach_message(MARKER))

    # PostgreSQL quotes the whole row in the message of a check violation.
    for table in FAILING_TABLES:
        await execute_sql(f"ALTER TABLE {table} ADD CONSTRAINT fault CHECK (false) NOT VALID")
    try:
        assert await send_private_data(maya, session, tokens[1]) == {500}
        assert not await socket.send_coach_message(MARKER)
    finally:
        await server.terminate()
        for table in FAILING_TABLES:
            await execute_sql(f"ALTER TABLE {table} DROP CONSTRAINT fault")

    entries = server.read_log_entries()
    assert [entry["event"] for entry in entries].count("unhandled_exception") == len(FAILING_TABLES)
    # Six random digits can occur in these two fields by chance.
    log_text = json.dumps([entry | {"timestamp": None, "request_id": None} for entry in entries])
    secrets = [MARKER, "Failing row", sign_in_code, access_token, user.access_token]
    secrets += [invitation_code, *session["questionIds"]]
    assert [secret for secret in secrets if secret in log_text] == []
