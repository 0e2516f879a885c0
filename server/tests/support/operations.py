"""Sends a valid request for any operation of openapi.json, aimed at one couple's data."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from tests.support.bank import get_quiz_id
from tests.support.invitations import create_invitation_code
from tests.support.play import (
    answer_session,
    build_custom_quiz,
    build_session_request,
    post_note,
    send_custom_quiz,
    start_session,
)
from tests.support.premium import encode_image, put_photo
from tests.support.responses import get_json
from tests.support.users import UserClient, create_couple, create_user

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
# The method and the path template, by operation id.
OPERATIONS = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, operation in operations.items()
}
SHARED_TEXT = "Shared text"


@dataclass
class Scenario:
    """A couple whose `owner` pays for premium. Each request is one that `partner` may send."""

    owner: UserClient
    partner: UserClient
    complete_session: dict
    # The partner's answers would complete this session.
    received_session: dict
    # The partner may remind the owner of this session.
    sent_session: dict
    note_id: str
    # The code of a third user.
    invitation_code: str

    async def send_request(self, client, operation_id):
        method, path = OPERATIONS[operation_id]
        url = path.format(**self.get_path_parameters(operation_id))
        if operation_id == "upload_couple_photo":
            return await client.request(method, url, files={"file": encode_image()})
        return await client.request(method, url, json=self.build_body(operation_id))

    def get_path_parameters(self, operation_id):
        sessions = {"submit_answers": self.received_session, "send_reminder": self.sent_session}
        return {
            "session_id": sessions.get(operation_id, self.complete_session)["id"],
            "question_id": self.complete_session["questionIds"][-1],
            "quiz_id": get_quiz_id(),
            "code": self.invitation_code,
        }

    def build_body(self, operation_id):
        question_ids = self.received_session["questionIds"]
        answers = [{"questionId": question_id, "choice": "B"} for question_id in question_ids]
        mismatch_id = self.complete_session["questionIds"][-1]
        feedback = {"headline": "Headline", "axes": [], "sections": [], "answers": []}
        bodies = {
            "start_session": build_session_request("guess"),
            "submit_answers": {"answers": answers},
            "create_note": {"id": str(uuid4()), "questionId": mismatch_id, "body": "Note"},
            "set_discussed": {"isDiscussed": True},
            "unlock_feedback": {"language": "en"},
            "upload_fallback_feedback": {"en": feedback, "tr": feedback},
            "send_custom_quiz": build_custom_quiz(),
            "create_report": {"kind": "note", "subjectId": self.note_id},
            "update_me": {"themeId": "midnight"},
            "update_couple_profile": {"startDate": "2020-01-01"},
            "mark_badges_seen": {"codes": ["first_match"]},
            "create_subscription": {
                "store": "play_store",
                "purchaseToken": f"fake:monthly:{uuid4()}:active",
            },
            "receive_app_store_notification": {"signedPayload": "unsigned"},
            "send_sign_in_code": {"email": f"{uuid4().hex}@example.com"},
            "verify_sign_in_code": {"email": self.owner.email, "code": "000000"},
            "sign_in_with_platform": {"provider": "apple", "identityToken": "unsigned"},
        }
        return bodies.get(operation_id)


async def create_scenario(app):
    owner, partner = await create_couple(app, is_premium=True)
    custom_session = await send_custom_quiz(owner, "AAA", title=SHARED_TEXT)
    await put_photo(owner)
    return Scenario(
        owner,
        partner,
        complete_session=await answer_session(partner, custom_session, "AAB"),
        received_session=await answer_session(owner, await start_session(owner)),
        sent_session=await start_session(partner, slug="money"),
        note_id=get_json(await post_note(owner, custom_session, SHARED_TEXT))["id"],
        invitation_code=await create_invitation_code(await create_user(app)),
    )
