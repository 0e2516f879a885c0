import pytest

from tests.support.premium import encode_image, put_photo
from tests.support.responses import get_error
from tests.support.users import create_couple
from twosay.body_limits import MAX_BODY_BYTES, MAX_PHOTO_BODY_BYTES
from twosay.couple_profile.photo_encoding import MAX_PHOTO_BYTES

CHUNK_BYTES = 16 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FILE_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

parametrize_routes = pytest.mark.parametrize(
    ("route", "headers", "max_bytes", "expected_code"),
    [
        (("PATCH", "/me"), JSON_HEADERS, MAX_BODY_BYTES, "request_too_large"),
        (("PUT", "/couple/photo"), MULTIPART_HEADERS, MAX_PHOTO_BODY_BYTES, "photo_too_large"),
    ],
)


class CountingBody:
    def __init__(self, total_bytes):
        self.total_bytes = total_bytes
        self.read_bytes = 0

    async def __aiter__(self):
        while self.read_bytes < self.total_bytes:
            self.read_bytes += CHUNK_BYTES
            yield FILE_HEADER.ljust(CHUNK_BYTES)


@parametrize_routes
async def test_declared_oversized_body_is_refused_unread(
    user, route, headers, max_bytes, expected_code
):
    body = CountingBody(max_bytes + 1)

    response = await user.request(
        *route, content=body, headers=headers | {"Content-Length": str(body.total_bytes)}
    )

    assert get_error(response) == (413, expected_code)
    assert body.read_bytes == 0


@parametrize_routes
async def test_chunked_body_is_refused_at_the_limit(user, route, headers, max_bytes, expected_code):
    body = CountingBody(2 * max_bytes)

    response = await user.request(*route, content=body, headers=headers)

    assert get_error(response) == (413, expected_code)
    assert body.read_bytes == max_bytes + CHUNK_BYTES


async def test_body_at_the_limit_is_accepted(user):
    response = await user.patch("/me", content=b"{}".ljust(MAX_BODY_BYTES), headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_photo_at_the_limit_is_accepted(app):
    maya, _ = await create_couple(app, is_premium=True)

    assert (await put_photo(maya, encode_image().ljust(MAX_PHOTO_BYTES))).status_code == 200
