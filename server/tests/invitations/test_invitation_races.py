import asyncio

import pytest

from tests.support.interleaving import interleave_requests
from tests.support.invitations import create_invitation_code, post_accept
from tests.support.responses import get_json
from tests.support.users import sign_in_again

pytestmark = pytest.mark.usefixtures("warm_connection_pool")


@pytest.fixture
async def joiner(app, joiner):
    """Requests from one IP address would be serialized by its rate limit, and could not race."""
    return await sign_in_again(app, joiner, ip_address="192.0.2.1")


def get_statuses(responses):
    return sorted(response.status_code for response in responses)


async def test_two_users_accepting_one_code_make_one_couple(code, joiner, user, execute_sql):
    responses = await asyncio.gather(post_accept(joiner, code), post_accept(user, code))

    assert get_statuses(responses) == [200, 404]
    assert len(await execute_sql("SELECT id FROM couples")) == 1


async def test_two_users_accepting_each_other_make_one_couple(code, inviter, joiner, execute_sql):
    joiner_code = await create_invitation_code(joiner)

    responses = await asyncio.gather(post_accept(joiner, code), post_accept(inviter, joiner_code))

    assert get_statuses(responses) == [200, 409]
    assert len(await execute_sql("SELECT id FROM couples")) == 1


async def test_concurrent_duplicate_accepts_return_the_same_couple(code, joiner):
    first, second = await asyncio.gather(post_accept(joiner, code), post_accept(joiner, code))

    assert get_json(first) == get_json(second)


async def test_linked_user_is_left_without_an_invitation(code, joiner, execute_sql):
    await asyncio.gather(post_accept(joiner, code), joiner.post("/invitations"))

    assert await execute_sql("SELECT code FROM invitations") == []


@pytest.mark.parametrize("statement_count", range(1, 6))
async def test_accept_during_the_inviters_account_deletion_leaves_no_couple(
    runtime, code, inviter, joiner, execute_sql, statement_count
):
    deletion, acceptance, _ = await interleave_requests(
        runtime, execute_sql, inviter.delete("/me"), post_accept(joiner, code), statement_count
    )

    assert (deletion.status_code, acceptance.status_code) in [(204, 200), (204, 404)]
    assert await execute_sql("SELECT user_id FROM couple_members") == []
