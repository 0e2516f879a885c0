import logging

import pytest
import structlog

from tests.support.users import ApiClient
from twosay.log_config import create_library_formatter
from twosay.request_logging import RequestLogMiddleware


@pytest.fixture
def client(app):
    return ApiClient(RequestLogMiddleware(app))


@pytest.fixture
def log_entries():
    with structlog.testing.capture_logs([structlog.contextvars.merge_contextvars]) as entries:
        yield entries


async def test_request_is_logged_with_its_route_template_and_id(client, log_entries):
    response = await client.get("/join/K7M4QX")

    [entry] = log_entries
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/join/{code}", 200)
    assert entry["request_id"] == response.headers["X-Request-ID"]


async def test_each_request_has_its_own_id(client):
    responses = [await client.get("/health"), await client.get("/health")]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2


async def test_unhandled_exception_is_logged_with_the_id_of_its_response(app, client, log_entries):
    @app.get("/fault")
    async def raise_fault():
        raise RuntimeError

    request_id = (await client.get("/fault")).headers["X-Request-ID"]

    assert [(entry["event"], entry["request_id"]) for entry in log_entries] == [
        ("unhandled_exception", request_id),
        ("request", request_id),
    ]


async def test_socket_event_is_logged_with_its_error_code(user, connect_socket, log_entries):
    await (await connect_socket(user)).call("coach:send", {})

    [entry] = log_entries
    assert (entry["name"], entry["error_code"]) == ("coach:send", "validation_failed")


@pytest.mark.parametrize(
    "fields",
    [
        {"msg": "Job failed: %s", "args": ("secret",)},
        {"msg": "Job failed\nfuture: <Task exception=ValueError('secret')>"},
        {"msg": "Job failed", "exc_info": (ValueError, ValueError("secret"), None)},
        {"msg": "Job failed", "extra_field": "secret"},
    ],
)
def test_library_record_keeps_only_its_template(fields):
    record = logging.makeLogRecord({"levelname": "ERROR"} | fields)

    line = create_library_formatter().format(record)

    assert "Job failed" in line
    assert "secret" not in line
