import pytest

from tests.support.play import answer_session, play_shared_session, play_solo_session, start_session
from tests.support.responses import get_error, get_field_errors, get_ids, get_items, get_json


async def get_inbox_values(user, field):
    return [item[field] for item in await get_items(user, "/inbox")]


@pytest.mark.parametrize("path", ["/inbox", "/history"])
async def test_new_user_has_an_empty_list(user, path):
    assert get_json(await user.get(path)) == {"items": [], "nextCursor": None}


async def test_sent_session_is_the_turn_of_both_partners(maya, deniz):
    await start_session(maya)

    for partner in (maya, deniz):
        assert await get_inbox_values(partner, "group") == ["yourTurn"]


async def test_answered_session_waits_for_the_partner(maya, deniz):
    await answer_session(maya, await start_session(maya))

    assert await get_inbox_values(maya, "group") == ["waiting"]
    assert await get_inbox_values(deniz, "group") == ["yourTurn"]


async def test_inbox_lists_open_sessions_before_newer_results(maya, deniz, clock):
    await start_session(maya, slug="money")
    clock.advance(days=6)
    await play_shared_session(maya, deniz)

    assert await get_inbox_values(maya, "group") == ["yourTurn", "results"]


async def test_inbox_lists_an_expired_session_under_results(maya, clock):
    await start_session(maya)
    clock.advance(days=7)

    [item] = await get_items(maya, "/inbox")

    assert (item["group"], item["state"]) == ("results", "expired")


async def test_result_leaves_the_inbox_after_14_days(maya, deniz, clock):
    await play_shared_session(maya, deniz)
    clock.advance(days=14)

    assert await get_items(maya, "/inbox") == []


async def test_result_is_seen_by_each_partner_separately(maya, deniz):
    session = await play_shared_session(maya, deniz)

    await maya.post(f"/sessions/{session['id']}/seen")

    assert await get_inbox_values(maya, "hasSeenResult") == [True]
    assert await get_inbox_values(deniz, "hasSeenResult") == [False]


async def test_unfinished_session_cannot_be_marked_seen(maya):
    session = await start_session(maya)

    response = await maya.post(f"/sessions/{session['id']}/seen")

    assert get_error(response) == (409, "session_not_complete")


async def test_history_lists_complete_sessions_newest_first(maya, deniz, clock):
    await play_solo_session(maya)
    clock.advance(minutes=1)
    await play_shared_session(maya, deniz, match_count=7)
    await answer_session(maya, await start_session(maya))

    items = await get_items(maya, "/history")

    assert [(item["mode"], item["matchPercent"]) for item in items] == [
        ("couple", 70),
        ("solo", None),
    ]


async def test_history_filters_by_mode(maya, deniz):
    await play_solo_session(maya)
    guess_session = await play_shared_session(maya, deniz, mode="guess")

    assert get_ids(await get_items(maya, "/history", mode="guess")) == [guess_session["id"]]


@pytest.mark.parametrize("path", ["/inbox", "/history"])
async def test_pages_cover_rows_with_equal_timestamps_once(maya, deniz, path):
    sessions = [await play_shared_session(maya, deniz) for _ in range(4)]

    first = get_json(await maya.get(path, params={"limit": 2}))
    second = get_json(await maya.get(path, params={"limit": 2, "cursor": first["nextCursor"]}))

    assert sorted(get_ids(first["items"] + second["items"])) == sorted(get_ids(sessions))
    assert second["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "1_2", f"{'9' * 30}_{'0' * 32}"])
async def test_malformed_cursor_is_refused(user, cursor):
    response = await user.get("/history", params={"cursor": cursor})

    assert get_field_errors(response) == {"cursor": "invalid"}


@pytest.mark.parametrize("path", ["/inbox", "/history"])
async def test_list_takes_one_statement_after_authentication(maya, deniz, sql_statements, path):
    for mode in ("couple", "guess", "custom"):
        await play_shared_session(maya, deniz, 3, mode)
    sql_statements.clear()

    await maya.get(path)

    assert len(sql_statements) == 2


@pytest.mark.parametrize("path", ["/inbox", "/history"])
async def test_deleted_result_does_not_shorten_a_page(maya, deniz, clock, path):
    older_session = await play_shared_session(maya, deniz)
    clock.advance(hours=1)
    newer_session = await play_shared_session(maya, deniz)

    await maya.delete(f"/sessions/{newer_session['id']}")

    page = get_json(await maya.get(path, params={"limit": 1}))
    assert get_ids(page["items"]) == [older_session["id"]]
