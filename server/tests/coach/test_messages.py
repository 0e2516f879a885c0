import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text as sql

from tests.support.responses import get_error, get_json
from twosay.coach import sending


async def get_page(user, **parameters):
    return get_json(await user.get("/coach/messages", params=parameters))


async def test_empty_thread_has_openers_in_the_requested_language(maya):
    page = await get_page(maya, language="tr")
    assert page["items"] == []
    assert "Sonuçlarım ne diyor?" in page["openers"]


async def test_exchange_is_listed_newest_first(coach, maya):
    payload = await coach.send_message(" <b>hi</b> {count} ")
    assert payload["message"]["body"] == "<b>hi</b> {count}"
    assert (await get_page(maya))["items"] == [payload["reply"], payload["message"]]


async def test_reply_is_in_the_requested_language(coach):
    payload = await coach.send_message("selam", language="tr")
    assert payload["reply"]["body"].startswith("Merhaba")


async def test_pages_cover_the_thread_once(coach, maya):
    for text in ("hi", "thanks", "bye"):
        await coach.send_message(text)
    first_page = await get_page(maya, limit=3)
    second_page = await get_page(maya, limit=3, cursor=first_page["nextCursor"])
    assert first_page["items"] + second_page["items"] == (await get_page(maya))["items"]
    assert second_page["nextCursor"] is None


async def test_retry_repeats_the_reply_and_is_stored_and_counted_once(coach, maya):
    message_id = str(uuid4())
    first, second = await asyncio.gather(
        *(coach.send_message("hi", id=message_id) for _ in range(2))
    )
    page = await get_page(maya)
    assert first == second
    assert (len(page["items"]), page["quota"]["remainingCount"]) == (2, 49)


async def test_timed_out_message_is_neither_stored_nor_counted(coach, maya, runtime, monkeypatch):
    await coach.send_message("hi")
    monkeypatch.setattr(sending, "REPLY_TIMEOUT_SECONDS", 0.2)
    async with runtime.engine.begin() as connection:
        await connection.execute(sql("SELECT FROM coach_conversations FOR UPDATE"))
        error = await coach.try_send("hello")
    page = await get_page(maya)
    assert error["code"] == "service_unavailable"
    assert (len(page["items"]), page["quota"]["remainingCount"]) == (2, 49)


async def test_message_of_1000_emoji_is_accepted(coach):
    assert await coach.try_send("😀" * 1000) is None


@pytest.mark.parametrize(
    ("text", "cause"), [("a" * 1001, "too_long"), (" \n", "blank"), ("a\0", "control_character")]
)
async def test_invalid_text_is_refused_with_its_cause(coach, text, cause):
    error = await coach.try_send(text)
    assert error["details"]["fields"][0]["cause"] == cause


async def test_free_user_cannot_send(connect_coach, user):
    error = await (await connect_coach(user)).try_send("hi")
    assert error["code"] == "premium_required"


async def test_free_user_cannot_list(user):
    assert get_error(await user.get("/coach/messages")) == (403, "premium_required")


async def test_lapsed_subscriber_can_delete_the_thread(coach, maya, clock, execute_sql):
    await coach.send_message("hi")
    clock.advance(days=31)
    assert (await maya.delete("/coach/messages")).status_code == 204
    assert await execute_sql("SELECT id FROM coach_messages") == []


async def test_deleting_the_thread_erases_the_dialogue_state(coach, maya, execute_sql):
    await coach.send_message("we keep fighting about money")
    await maya.delete("/coach/messages")
    assert await execute_sql("SELECT dialogue_state FROM coach_conversations") == [({},)]


async def test_partner_sees_nothing_of_the_thread(coach, connect_coach, deniz):
    partner_coach = await connect_coach(deniz)
    message_id = (await coach.send_message("a private worry"))["message"]["id"]
    payload = await partner_coach.send_message("hi", id=message_id)
    assert payload["message"]["body"] == "hi"
    assert (await get_page(deniz))["items"] == [payload["reply"], payload["message"]]


async def test_export_contains_the_thread(coach, maya):
    payload = await coach.send_message("hi")
    messages = get_json(await maya.get("/me/export"))["coachMessages"]
    assert [message["body"] for message in messages] == ["hi", payload["reply"]["body"]]


@pytest.mark.parametrize("table", ["coach_messages", "coach_conversations"])
async def test_account_deletion_erases_coach_data(coach, maya, execute_sql, table):
    await coach.send_message("hi")
    await maya.delete("/me")
    assert await execute_sql(f"SELECT user_id FROM {table}") == []
