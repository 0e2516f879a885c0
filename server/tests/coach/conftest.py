from uuid import uuid4

import pytest

from tests.coach.conversation import Conversation, build_user_context
from tests.support.users import create_couple
from twosay.coach.classification.worker import load_classifier


class CoachClient:
    def __init__(self, socket):
        self.socket = socket

    async def try_send(self, text, **fields):
        """Returns the error in the acknowledgement, or None."""
        payload = {"id": str(uuid4()), "text": text, "language": "en"} | fields
        return (await self.socket.call("coach:send", payload))["error"]

    async def send_message(self, text, **fields):
        """Returns the payload of `coach:reply`."""
        assert await self.try_send(text, **fields) is None
        return await self.socket.wait_for_event("coach:reply")


@pytest.fixture
async def couple(app):
    return await create_couple(app, is_premium=True, time_zone="Europe/Istanbul")


@pytest.fixture
def connect_coach(connect_socket):
    # Otherwise training would count toward the first reply's timeout.
    load_classifier()

    async def connect(user):
        return CoachClient(await connect_socket(user))

    return connect


@pytest.fixture
async def coach(connect_coach, maya):
    return await connect_coach(maya)


@pytest.fixture
def conversation():
    return Conversation(user_context=build_user_context())
