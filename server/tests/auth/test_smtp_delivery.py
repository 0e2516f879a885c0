"""Sends codes to a local SMTP server that requires encryption and a login."""

import asyncio
import ssl
from datetime import UTC, datetime
from ipaddress import IPv4Address

import pytest
from aiosmtpd.smtp import SMTP
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import SecretStr

from tests.support.responses import get_error, get_json

# aiosmtpd does not detect implicit TLS, and itself sets an attribute that it has deprecated.
pytestmark = pytest.mark.filterwarnings("ignore:Requiring AUTH", "ignore:Session.login_data")

EMAIL = "user@example.com"
USERNAME = "twosay"
PASSWORD = "şifre 123"
UNAVAILABLE = (503, "email_unavailable")


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context with a self-signed certificate that this process trusts."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=SMTP")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(IPv4Address("127.0.0.1"))]), critical=False
        )
        .sign(key, SHA256())
    )
    pem_path = tmp_path / "smtp.pem"
    pem_path.write_bytes(
        certificate.public_bytes(Encoding.PEM)
        + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(pem_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(pem_path)
    return context


@pytest.fixture(params=["starttls", "tls"])
async def smtp_server(request, settings, inbox, tls_context):
    is_starttls = request.param == "starttls"

    def check_login(mechanism, username, password):
        return (username.decode(), password.decode()) == (USERNAME, PASSWORD)

    def create_protocol():
        return SMTP(
            inbox,
            hostname="localhost",
            tls_context=tls_context if is_starttls else None,
            require_starttls=is_starttls,
            auth_required=True,
            auth_require_tls=is_starttls,
            auth_callback=check_login,
        )

    server = await asyncio.get_running_loop().create_server(
        create_protocol, "127.0.0.1", 0, ssl=None if is_starttls else tls_context
    )
    settings.smtp_port = server.sockets[0].getsockname()[1]
    settings.smtp_security = request.param
    settings.smtp_username = USERNAME
    settings.smtp_password = SecretStr(PASSWORD)
    async with server:
        yield server


async def request_code(client):
    return await client.post("/auth/code", json={"email": EMAIL})


async def test_code_is_delivered_after_encryption_and_login(client, smtp_server, inbox):
    get_json(await request_code(client))

    assert inbox.get_last_code(EMAIL)


async def test_wrong_password_is_reported_as_unavailable(client, smtp_server, settings):
    settings.smtp_password = SecretStr("wrong")

    assert get_error(await request_code(client)) == UNAVAILABLE


async def test_untrusted_certificate_is_refused(client, smtp_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert get_error(await request_code(client)) == UNAVAILABLE


async def test_stopped_server_does_not_use_up_the_resend(client, smtp_server):
    smtp_server.close()

    assert [get_error(await request_code(client)) for _ in range(2)] == [UNAVAILABLE] * 2
