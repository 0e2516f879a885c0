import pytest

from tests.support.bank import build_content, build_question, build_text
from twosay.quizzes.content_import import ImportOutcome

SELECT_QUESTION = "SELECT text_en, is_retired FROM questions WHERE key = 'acceptable.q0'"
EDIT_QUESTION = "UPDATE questions SET text_en = 'Edited' WHERE key = 'acceptable.q0'"
ORIGINAL_TEXT = "acceptable.q0 text (en)"


def build_revised_content():
    content = build_content()
    content.quizzes[0].questions[0].text = build_text("Revised")
    return content


def build_content_without_question():
    content = build_content()
    del content.quizzes[0].questions[0]
    return content


async def test_repeated_import_changes_nothing(run_import):
    assert set(await run_import(build_content())) == {ImportOutcome.UNCHANGED}


async def test_import_adds_a_new_question(run_import):
    content = build_content()
    content.quizzes[0].questions.append(build_question("acceptable", 99))

    assert (await run_import(content))[ImportOutcome.ADDED] == 1


async def test_import_updates_an_unedited_question(run_import, execute_sql):
    await run_import(build_revised_content())

    assert await execute_sql(SELECT_QUESTION) == [("Revised (en)", False)]


async def test_import_retires_a_removed_question(run_import, execute_sql):
    await run_import(build_content_without_question())

    assert await execute_sql(SELECT_QUESTION) == [(ORIGINAL_TEXT, True)]


async def test_import_restores_a_question_that_an_import_retired(run_import, execute_sql):
    await run_import(build_content_without_question())

    await run_import(build_content())

    assert await execute_sql(SELECT_QUESTION) == [(ORIGINAL_TEXT, False)]


@pytest.mark.parametrize("build", [build_revised_content, build_content_without_question])
async def test_import_keeps_an_edited_question(run_import, execute_sql, build):
    await execute_sql(EDIT_QUESTION)

    await run_import(build())

    assert await execute_sql(SELECT_QUESTION) == [("Edited", False)]


async def test_import_keeps_a_retirement_by_the_editor(run_import, execute_sql):
    await execute_sql("UPDATE questions SET is_retired = true WHERE key = 'acceptable.q0'")

    await run_import(build_content())

    assert await execute_sql(SELECT_QUESTION) == [(ORIGINAL_TEXT, True)]
