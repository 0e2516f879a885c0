import pytest


async def test_join_page_links_to_the_app(client):
    assert 'href="twosay://join/K7M4QX"' in (await client.get("/join/k7m-4qx")).text


async def test_join_page_does_not_use_the_database(client, code, sql_statements):
    sql_statements.clear()

    response = await client.get(f"/join/{code}")

    assert response.is_success
    assert sql_statements == []


@pytest.mark.parametrize(
    ("accept_language", "query", "expected_text"),
    [
        ("", "", "Open in Twosay"),
        ("de-TR,en;q=0.8,tr;q=0.5", "", "Open in Twosay"),
        ("tr-TR,tr;q=0.9,en;q=0.8", "", "Twosay’de aç"),
        ("en-GB", "?language=tr", "Twosay’de aç"),
    ],
)
async def test_join_page_uses_the_preferred_language(client, accept_language, query, expected_text):
    response = await client.get(
        f"/join/K7M4QX{query}", headers={"Accept-Language": accept_language}
    )

    assert expected_text in response.text


async def test_join_page_does_not_echo_a_malformed_code(client):
    response = await client.get("/join/<marquee>")

    assert response.status_code == 404
    assert "marquee" not in response.text
