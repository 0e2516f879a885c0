import pytest

from tests.support.users import create_couple


@pytest.fixture
async def couple(app):
    return await create_couple(app, is_premium=True)
