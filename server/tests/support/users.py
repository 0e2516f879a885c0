"""Factories for signed-in users."""

from datetime import timedelta
from uuid import uuid4

import httpx

from twosay.auth.auth_sessions import issue_access_token
from twosay.context import open_context
from twosay.couples.service import link_users
from twosay.localization import Language
from twosay.models.user import User


class ApiClient(httpx.AsyncClient):
    """An in-process HTTP client."""

    def __init__(self, app, ip_address="127.0.0.1"):
        transport = httpx.ASGITransport(app, client=(ip_address, 50000))
        super().__init__(transport=transport, base_url="http://localhost")


class UserClient(ApiClient):
    """A client that sends one user's access token."""

    def __init__(self, app, user, credentials, ip_address="127.0.0.1"):
        super().__init__(app, ip_address)
        self.id = user.id
        self.email = user.email
        self.couple_id = None
        self.access_token = credentials.access_token
        self.headers["Authorization"] = f"Bearer {self.access_token}"


async def create_user(app, is_premium=False, **columns):
    """Creates a user who has finished the first run. `columns` override `User` attributes."""
    async with open_context(app.state.runtime) as context:
        defaults = {
            "email": f"{uuid4().hex}@example.com",
            "display_name": "Alex",
            "language": Language.EN,
            "premium_until": context.now + timedelta(days=30) if is_premium else None,
            "disclaimer_accepted_at": context.now,
            "created_at": context.now,
        }
        user = User(**defaults | columns)
        context.db_session.add(user)
        await context.db_session.flush()
        return UserClient(app, user, await issue_access_token(context, user.id))


async def sign_in_again(app, user, ip_address="127.0.0.1"):
    """Returns a client for another device of `user`."""
    async with open_context(app.state.runtime) as context:
        return UserClient(app, user, await issue_access_token(context, user.id), ip_address)


async def link_clients(app, inviter, joiner):
    async with open_context(app.state.runtime) as context:
        users = [await context.db_session.get_one(User, client.id) for client in (inviter, joiner)]
        couple = await link_users(context, *users, invitation_code="AAAAAA")
    inviter.couple_id = joiner.couple_id = couple.id


async def create_couple(app, is_premium=False, time_zone="UTC"):
    """Returns the clients of Maya, who invited and holds any subscription, and Deniz."""
    maya = await create_user(app, is_premium, display_name="Maya", time_zone=time_zone)
    deniz = await create_user(app, display_name="Deniz")
    await link_clients(app, maya, deniz)
    return maya, deniz
