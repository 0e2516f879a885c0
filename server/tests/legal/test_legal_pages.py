import pytest


@pytest.mark.parametrize(
    ("url", "expected_title"),
    [
        ("/terms", "Terms of use"),
        ("/terms?language=tr", "Kullanım koşulları"),
        ("/privacy?language=en", "Privacy policy"),
        ("/privacy?language=tr", "Gizlilik politikası"),
    ],
)
async def test_page_is_public_in_each_language(client, url, expected_title):
    assert f"<h1>{expected_title}</h1>" in (await client.get(url)).text


async def test_operator_name_is_escaped(client, settings):
    settings.operator_name = "<b>A & B</b>"

    assert "run by &lt;b&gt;A &amp; B&lt;/b&gt;." in (await client.get("/terms")).text


@pytest.mark.parametrize(
    ("operator_email", "expected"),
    [("privacy@example.com", "privacy@example.com"), (None, "hello@example.com")],
)
async def test_contact_is_operator_email_or_sender(client, settings, operator_email, expected):
    settings.operator_email = operator_email

    assert f'href="mailto:{expected}"' in (await client.get("/privacy")).text
