import re
from base64 import b64decode

from tests.support.play import answer_session, play_solo_session, start_session
from tests.support.premium import list_photo_files
from tests.support.responses import get_json
from twosay.models.discovery import load_metadata

# Content, credentials, and counters or state derived from exported rows.
UNEXPORTED_TABLES = {
    "traits",
    "bank_revision",
    "sign_in_codes",
    "rate_limit_counters",
    "coach_conversations",
}


async def get_export(user):
    return get_json(await user.get("/me/export"))


async def test_export_reads_every_table_with_user_data(maya, sql_statements):
    sql_statements.clear()

    await get_export(maya)

    read_tables = set(re.findall(r"(?:FROM|JOIN) (\w+)", " ".join(sql_statements)))
    assert set(load_metadata().tables) - read_tables == UNEXPORTED_TABLES


async def test_export_fills_every_section_after_premium_lapsed(maya, clock):
    clock.advance(days=31)

    assert [name for name, section in (await get_export(maya)).items() if not section] == []


async def test_export_contains_photo(maya, settings):
    photo = b64decode((await get_export(maya))["couple"]["photoJpegBase64"])

    assert photo == list_photo_files(settings)[0].read_bytes()


async def test_export_lists_answers_in_users_language(user):
    await user.patch("/me", json={"language": "tr"})
    await play_solo_session(user, "BAAAAAAAAA")

    choices = {
        answer["question"]: answer["choice"] for answer in (await get_export(user))["answers"]
    }

    assert len(choices) == 10
    assert choices["trust.q0 text (tr)"] == "B"


async def test_export_omits_partners_private_data(maya, deniz):
    solo_session = await play_solo_session(deniz)

    text = str(await get_export(maya))

    assert "Maya private message" in text
    assert re.findall(f"Deniz private|{deniz.email}|{solo_session['id']}", text) == []


async def test_export_omits_reports_about_user(maya):
    assert [report["text"] for report in (await get_export(maya))["reports"]] == ["Note from Deniz"]


async def test_partners_answers_to_open_session_do_not_change_export(maya, deniz):
    session = await start_session(deniz)
    expected = await get_export(maya)

    await answer_session(deniz, session)

    assert await get_export(maya) == expected


async def test_new_users_export_has_no_rows_of_others(user, couple):
    export = await get_export(user)

    assert {name for name, section in export.items() if section} == {
        "exportedAt",
        "account",
        "devices",
    }
