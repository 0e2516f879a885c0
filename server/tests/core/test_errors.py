import httpx
import psycopg
import pytest
from sqlalchemy import text

from tests.support.responses import get_error, get_json
from twosay.dependencies import ContextDep


async def test_validation_error_names_the_field_cause_and_limit(user):
    response = await user.patch("/me", json={"displayName": "x" * 31})

    assert response.json()["details"]["fields"] == [
        {"field": "displayName", "cause": "too_long", "limit": 30}
    ]


async def test_validation_error_does_not_echo_the_input(client):
    response = await client.post("/auth/code", json={"email": "private@@example.com"})

    assert "private" not in response.text


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        (b"{", (422, "validation_failed")),
        (b"[]", (422, "validation_failed")),
        (rb'{"displayName": "\ud83d"}', (422, "validation_failed")),
        (b'{"displayName": "\xff"}', (400, "bad_request")),
    ],
)
async def test_malformed_body_is_a_typed_error(user, body, expected_error):
    response = await user.patch("/me", content=body, headers={"Content-Type": "application/json"})

    assert get_error(response) == expected_error


async def test_unknown_route_is_a_typed_error(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_unknown_method_is_a_typed_error(client):
    assert get_error(await client.put("/health")) == (405, "method_not_allowed")


async def test_unhandled_exception_hides_its_message(app, capsys):
    @app.get("/fault")
    async def raise_fault(note: str):
        raise RuntimeError(note)

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    response = await httpx.AsyncClient(transport=transport).get(
        "http://localhost/fault?note=secret"
    )

    assert get_error(response) == (500, "internal_error")
    assert "secret" not in response.text + capsys.readouterr().out


async def test_failed_commit_is_not_reported_as_success(app, client):
    @app.post("/deferred-violation")
    async def violate_constraint_at_commit(context: ContextDep):
        await context.db_session.execute(
            text("CREATE TEMP TABLE numbers (value int UNIQUE INITIALLY DEFERRED)")
        )
        await context.db_session.execute(text("INSERT INTO numbers VALUES (1), (1)"))

    assert get_error(await client.post("/deferred-violation")) == (409, "conflict")


@pytest.mark.parametrize("path", ["/me", "/health"])
async def test_dropped_database_connection_is_a_503_and_the_retry_succeeds(
    user, database_url, path
):
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user"
            " AND pid <> pg_backend_pid()"
        )

    assert get_error(await user.get(path)) == (503, "service_unavailable")
    assert get_json(await user.get(path))
