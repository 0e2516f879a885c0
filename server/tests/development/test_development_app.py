import pytest

from dev.app import DEV_ROUTERS
from dev.local_network import restrict_to_local_network
from tests.support.invitations import create_invitation_code
from tests.support.play import get_session, start_session
from tests.support.responses import get_home, get_json
from tests.support.users import ApiClient


@pytest.fixture
def development_app(app):
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev")
    return restrict_to_local_network(app)


async def sign_in(app, path, **body):
    client = ApiClient(app)
    access_token = get_json(await client.post(path, json=body))["accessToken"]
    client.headers["Authorization"] = f"Bearer {access_token}"
    return client


async def test_production_app_has_no_test_login(client):
    assert (await client.post("/dev/login", json={"email": "a@example.com"})).status_code == 404


async def test_login_skips_the_first_run(development_app):
    user = await sign_in(development_app, "/dev/login", email="alex@example.com")

    me = (await get_home(user))["me"]

    assert (me["displayName"], me["disclaimerAcceptedAt"]) == ("Alex", "2027-03-10T12:00:00Z")


async def test_login_switches_premium_on_and_off(development_app, user):
    for is_premium in (True, False):
        await sign_in(development_app, "/dev/login", email=user.email, isPremium=is_premium)

        assert (await get_home(user))["me"]["isPremium"] is is_premium


async def test_sample_partners_are_linked(development_app):
    for partner, expected_name in [("maya", "Deniz"), ("deniz", "Maya")]:
        user = await sign_in(development_app, "/dev/sample-login", partner=partner)

        assert (await get_home(user))["couple"]["partnerName"] == expected_name


async def test_aged_session_expires(development_app, maya):
    session = await start_session(maya)

    await maya.post(f"/dev/sessions/{session['id']}/age", json={"hours": 7 * 24})

    assert (await get_session(maya, session))["state"] == "expired"


async def test_aged_invitation_expires(development_app, user):
    code = await create_invitation_code(user)

    await user.post(f"/dev/invitations/{code}/age", json={"hours": 48})

    assert (await get_home(user))["invitation"]["state"] == "expired"


@pytest.mark.parametrize(
    ("client_address", "expected_status"), [("192.168.1.20", 200), ("100.0.0.1", 403)]
)
async def test_only_local_clients_are_served(development_app, client_address, expected_status):
    response = await ApiClient(development_app, client_address).get("/health")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("origin", "expected_is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.1.20:8081", True),
        ("https://localhost.example.com", False),
    ],
)
async def test_only_local_origins_pass_cors(development_app, origin, expected_is_allowed):
    response = await ApiClient(development_app).get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is expected_is_allowed
