import pytest

from tests.support.invitations import create_invitation_code, post_open
from tests.support.play import answer_session, play_shared_session, start_session
from twosay.jobs import JOBS, run_job


@pytest.fixture
def run_jobs(runtime):
    async def run_jobs():
        for job in JOBS:
            await run_job(runtime, job)

    return run_jobs


async def test_jobs_expire_only_overdue_sessions(maya, deniz, clock, run_jobs, execute_sql):
    await play_shared_session(maya, deniz)
    await start_session(maya)
    clock.advance(days=7)
    await start_session(maya, slug="money")

    await run_jobs()

    rows = await execute_sql("SELECT state FROM quiz_sessions ORDER BY state")
    assert rows == [("complete",), ("expired",), ("pending",)]


async def test_solo_session_that_a_job_expired_still_accepts_answers(user, clock, run_jobs):
    session = await start_session(user, "solo")
    clock.advance(days=7)
    await run_jobs()

    assert (await answer_session(user, session))["state"] == "complete"


@pytest.mark.parametrize(("elapsed_days", "expected_has_rows"), [(0, True), (180, False)])
async def test_jobs_delete_only_expired_rows(
    user, clock, run_jobs, execute_sql, elapsed_days, expected_has_rows
):
    await create_invitation_code(user)
    await post_open(user, "ZZZZZZ")
    await execute_sql(
        "INSERT INTO sign_in_codes VALUES ('a@example.com', '', 'en', 5, :now + interval '1 min')",
        now=clock.now,
    )
    clock.advance(days=elapsed_days)

    await run_jobs()

    for table in ("invitations", "rate_limit_counters", "sign_in_codes", "auth_sessions"):
        assert bool(await execute_sql(f"SELECT 1 FROM {table}")) is expected_has_rows, table
