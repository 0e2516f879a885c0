import asyncio

import pytest

from tests.support.responses import get_error, get_field_errors, get_json
from tests.support.users import ApiClient

EMAIL = "user@example.com"


@pytest.fixture
def settings(settings, inbox):
    return settings.model_copy(update={"smtp_port": inbox.port})


@pytest.fixture
async def code(client, inbox):
    get_json(await request_code(client))
    return inbox.get_last_code(EMAIL)


async def request_code(client, email=EMAIL, language="en"):
    return await client.post("/auth/code", json={"email": email, "language": language})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def verify_wrong_codes(client, count):
    return await asyncio.gather(*(verify_code(client, "000000") for _ in range(count)))


async def get_me(client, verification):
    headers = {"Authorization": f"Bearer {get_json(verification)['accessToken']}"}
    return get_json(await client.get("/me", headers=headers))


async def test_emailed_code_creates_a_user_who_has_not_finished_the_first_run(client, code):
    me = await get_me(client, await verify_code(client, code))

    assert (me["email"], me["displayName"], me["disclaimerAcceptedAt"]) == (EMAIL, None, None)


async def test_address_is_trimmed_and_case_insensitive(client, inbox, user):
    typed_email = f" {user.email.upper()} "
    await request_code(client, typed_email)

    response = await verify_code(client, inbox.get_last_code(user.email), typed_email)

    assert get_json(response)["userId"] == str(user.id)


@pytest.mark.parametrize(
    "typed_email",
    [
        pytest.param("İrem@example.com", id="Turkish capital"),
        pytest.param("\u202airem@example.com\u202c", id="directional marks"),
        pytest.param("irem\uff20example.com", id="full-width sign"),
        pytest.param("mailto:irem@example.com", id="copied link"),
    ],
)
async def test_code_is_sent_to_the_normalized_address(client, inbox, typed_email):
    await request_code(client, typed_email)

    assert list(inbox.last_messages) == ["irem@example.com"]


@pytest.mark.parametrize("separator", [" ", "-", "–", ".", "\u00a0", "\u200b"])
async def test_code_may_contain_a_separator(client, code, separator):
    assert (await verify_code(client, f" {code[:3]}{separator}{code[3:]}\n")).is_success


@pytest.mark.parametrize("malformed_code", ["12345", "12345a", "1" * 100, "12\x00456", "١٢٣٤٥٦"])
async def test_malformed_code_is_a_validation_error(client, malformed_code):
    assert get_field_errors(await verify_code(client, malformed_code)) == {"code": "invalid"}


@pytest.mark.parametrize(
    "email", ["", "user", "a@example.com\r\nBcc: b@example.com", "ı@example.com", "a\0@example.com"]
)
async def test_malformed_address_is_a_validation_error(client, email):
    assert get_field_errors(await request_code(client, email)) == {"email": "invalid"}


async def test_response_is_the_same_for_known_and_unknown_addresses(client, user):
    assert get_json(await request_code(client, user.email)) == get_json(await request_code(client))


async def test_email_is_in_the_requested_language(client, inbox):
    await request_code(client, language="tr")

    text = inbox.last_messages[EMAIL].get_body(["plain"]).get_content()
    assert "Giriş yapmak için" in text
    assert inbox.get_last_code(EMAIL) in text


async def test_new_user_gets_the_requested_language(client, inbox):
    await request_code(client, language="tr")

    me = await get_me(client, await verify_code(client, inbox.get_last_code(EMAIL)))

    assert me["language"] == "tr"


async def test_code_is_stored_as_a_bcrypt_hash(code, execute_sql):
    [(code_hash,)] = await execute_sql("SELECT code_hash FROM sign_in_codes")

    assert code_hash.startswith("$2b$10$")


async def test_code_is_single_use_under_concurrent_requests(client, code):
    responses = await asyncio.gather(verify_code(client, code), verify_code(client, code))

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_code_expires_after_ten_minutes(client, code, clock):
    clock.advance(minutes=10)

    assert get_error(await verify_code(client, code)) == (400, "sign_in_code_expired")


async def test_resend_replaces_the_previous_code(client, code, clock):
    clock.advance(seconds=30)
    await request_code(client)

    assert get_error(await verify_code(client, code)) == (400, "sign_in_code_incorrect")


async def test_concurrent_wrong_codes_each_use_one_attempt(client, code):
    responses = await verify_wrong_codes(client, 5)

    assert {response.json()["details"]["attemptsLeft"] for response in responses} == {0, 1, 2, 3, 4}


async def test_correct_code_is_accepted_on_the_fifth_attempt(client, code):
    await verify_wrong_codes(client, 4)

    assert (await verify_code(client, code)).is_success


async def test_correct_code_is_refused_after_five_wrong_codes(client, code):
    await verify_wrong_codes(client, 5)

    assert get_error(await verify_code(client, code)) == (400, "sign_in_attempts_exhausted")


async def test_twenty_failures_across_codes_block_the_address(client, inbox, clock):
    for _ in range(4):
        await request_code(client)
        await verify_wrong_codes(client, 5)
        clock.advance(hours=1)
    await request_code(client)

    assert get_error(await verify_code(client, inbox.get_last_code(EMAIL))) == (429, "rate_limited")


async def test_early_resend_returns_the_wait_time(client, code, clock):
    clock.advance(seconds=10)

    response = await request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["details"]["retryAfterSeconds"] == 20
    assert response.headers["Retry-After"] == "20"


async def test_sixth_send_in_an_hour_is_refused(client, clock):
    for _ in range(5):
        get_json(await request_code(client))
        clock.advance(minutes=1)

    assert get_error(await request_code(client)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_sends_are_limited_per_ip_address(
    app, settings, first_address, second_address, expected_status
):
    settings.code_sends_per_ip_per_hour = 1
    await request_code(ApiClient(app, first_address), "other@example.com")

    assert (await request_code(ApiClient(app, second_address))).status_code == expected_status


async def test_failures_are_limited_per_ip_address(client, code, settings):
    settings.failed_sign_ins_per_ip_per_hour = 1
    await verify_wrong_codes(client, 1)

    assert get_error(await verify_code(client, code)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("smtp_reply", "expected_error"),
    [("451 Try later", (503, "email_unavailable")), ("550 No such user", (422, "email_rejected"))],
)
async def test_smtp_refusal_names_its_cause(client, inbox, smtp_reply, expected_error):
    async def refuse_recipient(server, session, envelope, address, options):
        return smtp_reply

    inbox.handle_RCPT = refuse_recipient

    assert get_error(await request_code(client)) == expected_error


async def test_code_is_not_sent_in_plain_text_when_starttls_is_missing(client, inbox, settings):
    settings.smtp_security = "starttls"

    assert get_error(await request_code(client)) == (503, "email_unavailable")
    assert inbox.last_messages == {}


async def test_failed_send_does_not_use_up_the_resend(client, settings):
    settings.smtp_security = "starttls"
    await request_code(client)
    settings.smtp_security = "none"

    assert (await request_code(client)).is_success
