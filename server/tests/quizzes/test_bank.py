from tests.support.bank import get_question_ids
from tests.support.responses import get_json


async def test_bank_lists_quizzes_in_order(user):
    bank = get_json(await user.get("/quizzes"))

    assert [quiz["slug"] for quiz in bank["quizzes"]] == ["acceptable", "trust", "money"]


async def test_question_has_both_languages_and_no_feedback(user):
    bank = get_json(await user.get("/quizzes"))

    assert bank["quizzes"][1]["questions"][0] == {
        "id": get_question_ids("trust")[0],
        "text": {"en": "trust.q0 text (en)", "tr": "trust.q0 text (tr)"},
        "traitTag": "privacy",
        "highPoleChoice": "B",
        "discussionPrompt": {
            "en": "trust.q0 discussion_prompt (en)",
            "tr": "trust.q0 discussion_prompt (tr)",
        },
    }


async def test_unchanged_bank_is_a_304(user):
    entity_tag = (await user.get("/quizzes")).headers["ETag"]

    response = await user.get("/quizzes", headers={"If-None-Match": entity_tag})

    assert (response.status_code, response.content) == (304, b"")


async def test_bank_is_compressed_only_on_request(user):
    compressed = await user.get("/quizzes", headers={"Accept-Encoding": "gzip"})
    uncompressed = await user.get("/quizzes", headers={"Accept-Encoding": "identity"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in uncompressed.headers
    assert compressed.json() == uncompressed.json()
