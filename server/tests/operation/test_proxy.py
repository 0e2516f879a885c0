import pytest

from tests.support.users import create_user

# The last client forges the left entry; a proxy appends the address that it saw.
FORWARDED_FOR_HEADERS = ["198.51.100.1", "198.51.100.2", "198.51.100.3, 198.51.100.1"]


@pytest.mark.parametrize(
    ("options", "expected_statuses"),
    [
        pytest.param({}, [404, 404, 429], id="trusted_peer"),
        pytest.param({"trusted_proxies": "10.0.0.0/8, ::1"}, [404, 429, 429], id="untrusted_peer"),
    ],
)
async def test_ip_limit_follows_forwarded_addresses_of_a_trusted_proxy_only(
    app, start_server, options, expected_statuses
):
    server = await start_server(wrong_invitation_codes_per_ip_per_hour=1, **options)

    statuses = []
    for header in FORWARDED_FOR_HEADERS:
        client = server.create_client(await create_user(app))
        response = await client.post(
            "/invitations/ZZZZZZ/open", headers={"X-Forwarded-For": header}
        )
        statuses.append(response.status_code)

    assert statuses == expected_statuses
