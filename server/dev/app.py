"""Assembles the development server: the product, with stand-ins and /dev routes handed in."""

import os
from pathlib import Path

from httpx import URL
from pydantic import SecretStr
from starlette.types import ASGIApp

from dev import aging, fake_purchases, logins
from dev.local_network import find_local_address, restrict_to_local_network
from dev.smtp_inbox import SmtpInbox
from twosay.adapters import Adapters
from twosay.config import Settings
from twosay.main import create_app

DEV_ROUTERS = [logins.router, aging.router, fake_purchases.router]

# Every client of an end-to-end run has the address 127.0.0.1.
PER_IP_LIMIT = 100_000
ALL_INTERFACES = "0.0.0.0"


class DevelopmentSettings(Settings):
    """Defaults for the settings that production requires. TWOSAY_ variables still override."""

    host: str = ALL_INTERFACES
    token_secret: SecretStr = SecretStr("twosay-development-secret-not-for-production")
    smtp_sender: str = "Twosay <hello@example.com>"
    code_sends_per_ip_per_hour: int = PER_IP_LIMIT
    failed_sign_ins_per_ip_per_hour: int = PER_IP_LIMIT
    wrong_invitation_codes_per_ip_per_hour: int = PER_IP_LIMIT


def create_settings(database_url: str, data_directory: Path, inbox: SmtpInbox) -> Settings:
    return DevelopmentSettings(
        database_url=database_url,
        public_url=os.environ.get("TWOSAY_PUBLIC_URL") or build_local_url(),
        photo_directory=data_directory / "photos",
        smtp_host="127.0.0.1",
        smtp_port=inbox.port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
    )


def build_local_url() -> str:
    host = os.environ.get("TWOSAY_HOST") or ALL_INTERFACES
    address = find_local_address() if host == ALL_INTERFACES else host
    return str(URL(scheme="http", host=address, port=int(os.environ.get("TWOSAY_PORT") or 8000)))


def create_development_app(settings: Settings, inbox: SmtpInbox) -> ASGIApp:
    app = create_app(settings, Adapters(purchase_verifiers=fake_purchases.create_fake_verifiers()))
    app.state.smtp_inbox = inbox
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev", include_in_schema=False)
    return restrict_to_local_network(app)
