"""Starts one request after each SQL statement of another, in both orders, with real commits."""

from itertools import count

import pytest

from tests.support.interleaving import interleave_requests
from tests.support.operations import create_scenario
from tests.support.play import put_answers
from tests.support.premium import list_photo_files
from tests.support.responses import get_json


@pytest.fixture
def run_interleavings(app, runtime, execute_sql):
    """Yields both responses of each interleaving. `build_requests` receives a new scenario."""

    async def run_interleavings(build_requests):
        for step in (1, -1):
            for statement_count in count(1):
                requests = build_requests(await create_scenario(app))
                *responses, has_paused = await interleave_requests(
                    runtime, execute_sql, *requests[::step], statement_count
                )
                yield responses[::step]
                if not has_paused:
                    break
            assert statement_count > 1

    return run_interleavings


async def test_partners_finishing_at_once_complete_the_session_once(run_interleavings):
    def build_requests(scenario):
        users = (scenario.owner, scenario.partner)
        return [put_answers(user, scenario.sent_session, "A" * 10) for user in users]

    async for responses in run_interleavings(build_requests):
        states = sorted(get_json(response)["state"] for response in responses)
        assert states == ["complete", "waitingPartner"]


@pytest.mark.parametrize(
    ("operation_id", "deleting_role", "deleted_path"),
    [
        ("submit_answers", "owner", "/couple"),
        ("submit_answers", "partner", "/me"),
        ("start_session", "owner", "/me"),
        ("create_note", "partner", "/me"),
        ("update_me", "partner", "/me"),
        ("upload_couple_photo", "owner", "/couple"),
    ],
)
async def test_unlink_or_account_deletion_during_a_write_leaves_no_shared_data(
    run_interleavings, execute_sql, settings, operation_id, deleting_role, deleted_path
):
    def build_requests(scenario):
        return [
            scenario.send_request(scenario.partner, operation_id),
            getattr(scenario, deleting_role).delete(deleted_path),
        ]

    async for write, deletion in run_interleavings(build_requests):
        assert write.status_code in (200, 401, 403, 404, 409)
        assert deletion.status_code == 204
        assert await execute_sql("SELECT id FROM quiz_sessions") == []
        assert list_photo_files(settings) == []


async def test_deleting_a_session_during_its_last_answer_cancels_or_hides_it(
    run_interleavings, execute_sql
):
    def build_requests(scenario):
        return [
            scenario.send_request(scenario.partner, "submit_answers"),
            scenario.owner.delete(f"/sessions/{scenario.received_session['id']}"),
        ]

    async for submission, deletion in run_interleavings(build_requests):
        session_id = deletion.url.path.removeprefix("/sessions/")
        rows = await execute_sql("SELECT state FROM quiz_sessions WHERE id = :id", id=session_id)
        assert (submission.status_code, rows) in [(200, [("complete",)]), (404, [])]
