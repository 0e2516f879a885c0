import re

import pytest

from tests.support.invitations import create_invitation_code, post_accept, post_open
from tests.support.responses import get_error, get_home, get_json
from tests.support.users import create_user
from twosay.invitations.codes import parse_code

NOT_FOUND = (404, "invitation_not_found")


async def enter_wrong_codes(user, count):
    return [await post_open(user, "ZZZZZZ") for _ in range(count)]


async def test_create_invitation_returns_a_code_and_link_for_48_hours(inviter):
    invitation = get_json(await inviter.post("/invitations"))

    assert re.fullmatch("[A-HJKMNP-Z2-9]{6}", invitation["code"])
    assert invitation["url"] == f"https://twosay.example.com/join/{invitation['code']}"
    assert (invitation["state"], invitation["expiresAt"]) == ("created", "2027-03-12T12:00:00Z")


async def test_create_invitation_draws_again_when_the_code_is_taken(code, joiner, adapters):
    adapters.random.seed(0)

    assert await create_invitation_code(joiner) != code


async def test_create_invitation_rejects_a_linked_user(maya):
    assert get_error(await maya.post("/invitations")) == (409, "already_linked")


async def test_create_invitation_requires_a_display_name(app):
    user = await create_user(app, display_name=None)

    assert get_error(await user.post("/invitations")) == (409, "display_name_required")


async def test_open_invitation_advances_the_state_without_linking(code, inviter, joiner):
    await post_open(joiner, code)

    home = await get_home(inviter)
    assert (home["linkStatus"], home["invitation"]["state"]) == ("waiting", "opened")


@pytest.mark.parametrize("separator", ["", " ", "-", "–"])
async def test_open_invitation_ignores_case_and_separators(code, joiner, separator):
    response = await post_open(joiner, f"{code[:3]}{separator}{code[3:]}".lower())

    assert get_json(response) == {"code": code, "inviterName": "Maya"}


def test_parse_code_accepts_full_width_characters():
    assert parse_code("\uff2b\uff17M4QX") == "K7M4QX"


async def test_accept_invitation_links_both_users(code, inviter, joiner):
    couple_id = get_json(await post_accept(joiner, code))["id"]

    assert (await get_home(inviter))["couple"] == {"id": couple_id, "partnerName": "Deniz"}
    assert (await get_home(joiner))["couple"] == {"id": couple_id, "partnerName": "Maya"}


async def test_couple_takes_the_time_zone_of_the_inviter(code, joiner, execute_sql):
    await post_accept(joiner, code)

    assert await execute_sql("SELECT time_zone FROM couples") == [("Europe/Istanbul",)]


async def test_repeated_accept_returns_the_same_couple(code, joiner):
    assert get_json(await post_accept(joiner, code)) == get_json(await post_accept(joiner, code))


async def test_accept_invitation_rejects_own_code(code, inviter):
    assert get_error(await post_accept(inviter, code)) == (409, "own_invitation")


async def test_accept_invitation_rejects_a_linked_user(code, maya):
    assert get_error(await post_accept(maya, code)) == (409, "already_linked")


async def test_accept_invitation_cancels_the_invitation_of_the_joiner(code, joiner, user):
    joiner_code = await create_invitation_code(joiner)
    await post_accept(joiner, code)

    assert get_error(await post_open(user, joiner_code)) == NOT_FOUND


async def test_code_is_single_use_even_after_an_unlink(code, inviter, joiner):
    await post_accept(joiner, code)
    await inviter.delete("/couple")

    assert get_error(await post_accept(joiner, code)) == NOT_FOUND


@pytest.mark.parametrize("method", ["POST", "DELETE"])
async def test_replaced_or_cancelled_code_is_refused(code, inviter, joiner, method):
    await inviter.request(method, "/invitations")

    assert get_error(await post_accept(joiner, code)) == NOT_FOUND


async def test_expired_code_is_refused(code, joiner, clock):
    clock.advance(hours=48)

    assert get_error(await post_accept(joiner, code)) == (410, "invitation_expired")


async def test_inviter_sees_that_the_invitation_expired(code, inviter, clock):
    clock.advance(hours=48)

    home = await get_home(inviter)
    assert (home["linkStatus"], home["invitation"]["state"]) == ("notLinked", "expired")


@pytest.mark.parametrize("typed_code", ["ABC", "%00", "OOOOOO", "A" * 1000])
async def test_malformed_code_is_not_found(joiner, typed_code):
    assert get_error(await post_accept(joiner, typed_code)) == NOT_FOUND


async def test_wrong_code_returns_the_attempts_left(joiner):
    responses = await enter_wrong_codes(joiner, 5)

    assert [response.json()["details"]["attemptsLeft"] for response in responses] == [4, 3, 2, 1, 0]


async def test_five_wrong_codes_block_the_user_for_an_hour(code, joiner, clock):
    await enter_wrong_codes(joiner, 5)
    clock.advance(minutes=20)

    response = await post_accept(joiner, code)

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["details"]["retryAfterSeconds"] == 40 * 60


async def test_block_ends_after_an_hour(code, joiner, clock):
    await enter_wrong_codes(joiner, 6)
    clock.advance(hours=1)

    assert (await post_accept(joiner, code)).is_success


async def test_wrong_codes_older_than_15_minutes_do_not_count(code, joiner, clock):
    await enter_wrong_codes(joiner, 4)
    clock.advance(minutes=15)
    await enter_wrong_codes(joiner, 4)

    assert (await post_accept(joiner, code)).is_success


async def test_correct_codes_do_not_count(code, joiner):
    for _ in range(6):
        assert (await post_open(joiner, code)).is_success


async def test_wrong_codes_are_limited_per_ip_address(code, joiner, user, settings):
    settings.wrong_invitation_codes_per_ip_per_hour = 2
    await enter_wrong_codes(user, 2)

    assert get_error(await post_open(joiner, code)) == (429, "rate_limited")
