import asyncio
from io import BytesIO

import pytest
from PIL import Image

from tests.support.premium import encode_image, list_photo_files, put_photo
from tests.support.responses import get_error, get_json
from tests.support.users import create_couple
from twosay.couple_profile.service import PHOTO_UPLOAD_LIMIT

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"
UNSUPPORTED = (415, "photo_unsupported")
TOO_LARGE = (413, "photo_too_large")


async def test_partner_fetches_uploaded_photo(maya, deniz):
    photo_url = get_json(await put_photo(maya))["photoUrl"]

    response = await deniz.get(photo_url)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == (40, 30)


async def test_photo_url_is_useless_outside_couple(app, maya, client):
    photo_url = get_json(await put_photo(maya))["photoUrl"]
    stranger, _ = await create_couple(app, is_premium=True)

    assert get_error(await stranger.get(photo_url)) == (404, "not_found")
    assert get_error(await client.get(photo_url)) == (401, "unauthenticated")


async def test_upload_changes_photo_url(maya):
    first_url = get_json(await put_photo(maya))["photoUrl"]

    assert get_json(await put_photo(maya))["photoUrl"] != first_url


async def test_concurrent_uploads_leave_only_current_file(maya, deniz, settings):
    await asyncio.gather(put_photo(maya), put_photo(deniz))

    assert [path.read_bytes() for path in list_photo_files(settings)] == [
        (await maya.get("/couple/photo")).content
    ]


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        pytest.param(lambda: HEIC_HEADER, UNSUPPORTED, id="heic"),
        pytest.param(lambda: b"", UNSUPPORTED, id="empty"),
        pytest.param(lambda: encode_image()[:-20], UNSUPPORTED, id="truncated"),
        pytest.param(lambda: encode_image(image_format="TIFF"), UNSUPPORTED, id="tiff"),
        pytest.param(lambda: encode_image().ljust(10 * 2**20 + 1), TOO_LARGE, id="over_10_mb"),
        pytest.param(
            lambda: encode_image(Image.new("1", (10_000, 5_001)), "PNG"),
            TOO_LARGE,
            id="over_50_megapixels",
        ),
    ],
)
async def test_rejected_upload_keeps_previous_photo(maya, build_content, expected_error):
    await put_photo(maya)
    previous_content = (await maya.get("/couple/photo")).content

    response = await put_photo(maya, build_content())

    assert get_error(response) == expected_error
    assert (await maya.get("/couple/photo")).content == previous_content


async def test_rejected_uploads_count_toward_rate_limit(maya):
    for _ in range(PHOTO_UPLOAD_LIMIT.max_count):
        await put_photo(maya, HEIC_HEADER)

    assert get_error(await put_photo(maya)) == (429, "rate_limited")


async def test_free_user_deletes_photo(maya, deniz, clock, settings):
    get_json(await put_photo(maya))
    clock.advance(days=30)

    response = await deniz.delete("/couple/photo")

    assert response.status_code == 204
    assert list_photo_files(settings) == []


async def test_unlink_deletes_photo_file(maya, deniz, settings):
    get_json(await put_photo(maya))

    await deniz.delete("/couple")

    assert list_photo_files(settings) == []


async def test_upload_during_unlink_leaves_no_file(maya, deniz, settings):
    upload, _ = await asyncio.gather(put_photo(maya), deniz.delete("/couple"))

    assert upload.status_code in (200, 409)
    assert list_photo_files(settings) == []
