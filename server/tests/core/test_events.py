"""Each action reaches the partner's real socket, with ids only."""

import pytest

from tests.support.invitations import create_invitation_code, post_accept, post_open
from tests.support.play import (
    answer_session,
    play_shared_session,
    post_note,
    put_discussed,
    send_custom_quiz,
    start_daily_session,
    start_session,
)
from tests.support.responses import get_json
from tests.support.users import create_user


@pytest.fixture
async def socket(deniz, connect_socket):
    return await connect_socket(deniz)


async def test_inviter_follows_the_linking_steps(app, user, connect_socket):
    socket = await connect_socket(user)
    joiner, code = await create_user(app), await create_invitation_code(user)

    await post_open(joiner, code)
    assert await socket.wait_for_event("invite:opened") == {"inviterId": str(user.id)}

    couple = get_json(await post_accept(joiner, code))
    assert await socket.wait_for_event("couple:linked") == {"coupleId": couple["id"]}


async def test_rename_emits_couple_updated(maya, socket):
    await maya.patch("/me", json={"displayName": "May"})

    assert await socket.wait_for_event("couple:updated") == {"coupleId": str(maya.couple_id)}


async def test_unlink_emits_couple_unlinked(maya, socket):
    await maya.delete("/couple")

    assert await socket.wait_for_event("couple:unlinked") == {"coupleId": str(maya.couple_id)}


@pytest.mark.parametrize("start", [start_session, start_daily_session, send_custom_quiz])
async def test_new_session_emits_inbox_new(maya, socket, start):
    session = await start(maya)

    assert await socket.wait_for_event("inbox:new") == {"sessionId": session["id"]}


async def test_first_finisher_emits_partner_finished(maya, socket):
    session = await answer_session(maya, await start_session(maya))

    assert await socket.wait_for_event("session:partnerFinished") == {"sessionId": session["id"]}


async def test_completion_emits_session_complete_to_both(maya, deniz, socket, connect_socket):
    sockets = [socket, await connect_socket(maya)]

    session = await play_shared_session(maya, deniz)

    for recipient in sockets:
        payload = await recipient.wait_for_event("session:complete")
        assert payload == {"sessionId": session["id"], "finisherId": str(maya.id)}


async def test_note_emits_session_updated_with_its_id(maya, deniz, socket):
    session = await play_shared_session(maya, deniz)

    note = get_json(await post_note(maya, session))

    payload = await socket.wait_for_event("session:updated")
    assert payload == {"sessionId": session["id"], "noteId": note["id"]}


async def test_discussed_mark_emits_session_updated(maya, deniz, socket):
    session = await play_shared_session(maya, deniz)

    await put_discussed(maya, session)

    assert await socket.wait_for_event("session:updated") == {"sessionId": session["id"]}


async def test_cancellation_emits_session_updated(maya, socket):
    session = await start_session(maya)

    await maya.delete(f"/sessions/{session['id']}")

    assert await socket.wait_for_event("session:updated") == {"sessionId": session["id"]}


async def test_reminder_emits_session_updated_with_its_recipient(maya, deniz, socket):
    session = await start_session(maya)

    await maya.post(f"/sessions/{session['id']}/reminders")

    payload = await socket.wait_for_event("session:updated")
    assert payload == {"sessionId": session["id"], "remindedUserId": str(deniz.id)}
