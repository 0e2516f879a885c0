"""Checks what the responses of all operations contain, beyond their status."""

from dataclasses import replace

import pytest

from tests.support.operations import OPERATIONS, SHARED_TEXT
from tests.support.play import play_solo_session
from tests.support.responses import get_error, get_json
from tests.support.users import create_user, link_clients, sign_in_again

READ_OPERATION_IDS = [name for name, (method, _) in OPERATIONS.items() if method == "GET"]
SESSION_OPERATION_IDS = [name for name, (_, path) in OPERATIONS.items() if "{session_id}" in path]


@pytest.fixture
async def stranger(app):
    user = await create_user(app, is_premium=True)
    await link_clients(app, user, await create_user(app))
    return user


async def read_all_routes(scenario, client):
    return {
        operation_id: (await scenario.send_request(client, operation_id)).text
        for operation_id in READ_OPERATION_IDS
    }


def find_leaks(bodies, secrets):
    return [(name, secret) for name, body in bodies.items() for secret in secrets if secret in body]


def list_shared_values(scenario):
    session_ids = [scenario.received_session["id"], scenario.sent_session["id"]]
    return [SHARED_TEXT, "Maya", str(scenario.owner.couple_id), scenario.note_id, *session_ids]


async def test_partner_reads_each_shared_value(scenario):
    shared_values = list_shared_values(scenario)

    bodies = await read_all_routes(scenario, scenario.partner)

    assert {value for _, value in find_leaks(bodies, shared_values)} == set(shared_values)


async def test_stranger_reads_no_shared_value(scenario, stranger):
    bodies = await read_all_routes(scenario, stranger)

    assert find_leaks(bodies, list_shared_values(scenario)) == []


async def test_former_partner_in_a_new_couple_reads_no_shared_value(app, scenario):
    await scenario.owner.delete("/couple")
    await link_clients(app, await create_user(app, is_premium=True), scenario.partner)

    bodies = await read_all_routes(scenario, scenario.partner)

    assert find_leaks(bodies, list_shared_values(scenario)) == []


async def test_stranger_changes_nothing(app, scenario, stranger):
    expected_bodies = await read_all_routes(scenario, scenario.owner)
    final_ids = ["unlink_couple", "delete_account"]

    for operation_id in [name for name in OPERATIONS if name not in final_ids] + final_ids:
        await scenario.send_request(await sign_in_again(app, stranger), operation_id)

    assert await read_all_routes(scenario, scenario.owner) == expected_bodies


async def test_partner_never_reads_the_email_address(scenario):
    bodies = await read_all_routes(scenario, scenario.partner)

    assert find_leaks(bodies, [scenario.owner.email]) == []


async def test_partner_cannot_reach_a_solo_session(scenario):
    session = await play_solo_session(scenario.owner)
    scenario = replace(
        scenario, complete_session=session, received_session=session, sent_session=session
    )

    errors = {
        operation_id: get_error(await scenario.send_request(scenario.partner, operation_id))
        for operation_id in SESSION_OPERATION_IDS
    }

    assert errors == dict.fromkeys(SESSION_OPERATION_IDS, (404, "session_not_found"))


async def test_solo_play_and_feedback_change_nothing_that_the_partner_reads(scenario):
    expected_bodies = await read_all_routes(scenario, scenario.partner)

    await play_solo_session(scenario.owner)
    get_json(await scenario.send_request(scenario.owner, "unlock_feedback"))

    assert await read_all_routes(scenario, scenario.partner) == expected_bodies


@pytest.mark.parametrize("elapsed_days", [0, 7], ids=["open", "expired"])
async def test_answers_to_an_incomplete_session_change_nothing_that_the_partner_reads(
    scenario, clock, execute_sql, elapsed_days
):
    scenario = replace(scenario, complete_session=scenario.received_session)
    clock.advance(days=elapsed_days)
    expected_bodies = await read_all_routes(scenario, scenario.partner)

    key = {"id": scenario.received_session["id"], "user_id": scenario.owner.id}
    for change in (
        "answers SET choice = 'B'",
        "participants SET choice_a_count = 0, choice_b_count = 10",
    ):
        await execute_sql(
            f"UPDATE {change} WHERE quiz_session_id = :id AND user_id = :user_id", **key
        )

    assert await read_all_routes(scenario, scenario.partner) == expected_bodies
