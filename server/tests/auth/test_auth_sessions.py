import pytest
from pydantic import SecretStr

from tests.support.responses import get_error
from tests.support.users import sign_in_again

UNAUTHENTICATED = (401, "unauthenticated")


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic dXNlcg=="])
async def test_request_without_a_valid_token_is_refused(client, authorization):
    response = await client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == UNAUTHENTICATED


async def test_token_signed_with_another_secret_is_refused(user, settings):
    settings.token_secret = SecretStr("another-secret-of-at-least-32-characters")

    assert get_error(await user.get("/me")) == UNAUTHENTICATED


async def test_authentication_takes_one_statement(maya, sql_statements):
    sql_statements.clear()

    await maya.get("/me")

    assert len(sql_statements) == 1


async def test_sign_out_revokes_only_this_device(app, user):
    other_device = await sign_in_again(app, user)

    await user.post("/auth/logout")

    assert get_error(await user.get("/me")) == UNAUTHENTICATED
    assert (await other_device.get("/me")).is_success


async def test_sign_out_of_all_devices_revokes_only_this_user(app, maya, deniz):
    other_device = await sign_in_again(app, maya)

    await maya.post("/auth/logout", json={"allDevices": True})

    assert get_error(await other_device.get("/me")) == UNAUTHENTICATED
    assert (await deniz.get("/me")).is_success


async def test_idle_token_expires(user, clock):
    clock.advance(days=180)

    assert get_error(await user.get("/me")) == UNAUTHENTICATED


async def test_regular_use_extends_the_token(user, clock):
    clock.advance(days=179)
    await user.get("/me")
    clock.advance(days=179)

    assert (await user.get("/me")).is_success
