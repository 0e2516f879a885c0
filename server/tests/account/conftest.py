from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.play import play_shared_session, play_solo_session, post_note
from tests.support.premium import put_photo
from tests.support.responses import get_json
from tests.support.users import create_couple
from twosay.context import open_context
from twosay.models.auth import SignInCode
from twosay.models.coach import CoachConversation, CoachMessage
from twosay.models.couple import Invitation
from twosay.models.platform_identity import PlatformIdentity
from twosay.subscriptions.entitlements import grant_premium


async def insert_private_rows(context, user, name):
    """Inserts the rows whose routes need a store, an identity provider, SMTP or a socket."""
    now = context.now
    await grant_premium(context.db_session, user.id, timedelta(days=30), now)
    context.db_session.add_all(
        [
            PlatformIdentity(provider="apple", subject=f"{name} private subject", user_id=user.id),
            SignInCode(
                email=user.email, code_hash="hash", language="en", attempts_left=5, expires_at=now
            ),
            Invitation(inviter_id=user.id, code=name, expires_at=now),
            CoachConversation(
                user_id=user.id,
                dialogue_state={},
                quota_used_count=1,
                quota_date=now.date(),
                quota_resets_at=now,
            ),
            CoachMessage(
                user_id=user.id,
                id=uuid4(),
                role="user",
                body=f"{name} private message",
                blocks=[],
                quick_replies=[],
                created_at=now,
            ),
        ]
    )


@pytest.fixture
async def couple(app):
    """Partners who each have a row in every table that holds user data."""
    maya, deniz = await create_couple(app)
    for name, user, partner in [("Maya", maya, deniz), ("Deniz", deniz, maya)]:
        async with open_context(app.state.runtime) as context:
            await insert_private_rows(context, user, name)
        solo_session = await play_solo_session(user)
        get_json(
            await user.post(f"/sessions/{solo_session['id']}/feedback", json={"language": "en"})
        )
        custom_session = await play_shared_session(user, partner, match_count=3, mode="custom")
        note = get_json(await post_note(user, custom_session, f"Note from {name}"))
        await partner.post("/reports", json={"kind": "note", "subjectId": note["id"]})
    await play_shared_session(maya, deniz)
    await put_photo(maya)
    return maya, deniz
