import pytest

from tests.support.invitations import create_invitation_code
from tests.support.users import create_user


@pytest.fixture
async def inviter(app):
    return await create_user(app, display_name="Maya", time_zone="Europe/Istanbul")


@pytest.fixture
async def joiner(app):
    return await create_user(app, display_name="Deniz")


@pytest.fixture
async def code(inviter):
    return await create_invitation_code(inviter)
