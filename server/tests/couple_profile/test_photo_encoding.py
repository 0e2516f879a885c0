from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.premium import encode_image
from twosay.couple_profile.photo_encoding import encode_photo
from twosay.errors import ApiError

RED = (255, 0, 0)
WHITE = (255, 255, 255)
# How a camera stores an upright scene under each EXIF orientation other than 1.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def reencode_image(*arguments, **options):
    return Image.open(BytesIO(encode_photo(encode_image(*arguments, **options))))


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied(orientation):
    image = Image.new("RGB", (80, 40), WHITE)
    image.paste(RED, (0, 0, 20, 20))
    if orientation in STORED_TRANSPOSITIONS:
        image = image.transpose(STORED_TRANSPOSITIONS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    photo = reencode_image(image, exif=exif)

    assert photo.size == (80, 40)
    assert photo.getpixel((5, 5)) == pytest.approx(RED, abs=20)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 1.0, 0.0)}

    photo = reencode_image(exif=exif, comment="Home", xmp=b"<location>Home</location>")

    assert [marker for marker, _ in photo.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", WHITE),
        ("P", RED, "PNG", RED),
        ("CMYK", (0, 255, 255, 0), "JPEG", RED),
        ("RGB", RED, "WEBP", RED),
    ],
)
def test_color_mode_is_converted_to_rgb_jpeg(mode, color, image_format, expected_color):
    photo = reencode_image(Image.new(mode, (16, 16), color), image_format)

    assert photo.format == "JPEG"
    assert photo.getpixel((8, 8)) == pytest.approx(expected_color, abs=5)


def get_outcome(content):
    try:
        return Image.open(BytesIO(encode_photo(content))).format
    except ApiError as error:
        return error.code


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_each_corrupt_byte_gives_photo_or_api_error(image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.XResolution: 72.0})
    content = encode_image(image_format=image_format, exif=exif)

    outcomes = {
        get_outcome(content[:index] + b"\x02" + content[index + 1 :])
        for index in range(len(content))
    }

    assert outcomes <= {"JPEG", "photo_unsupported", "photo_too_large"}


def test_large_photo_is_downscaled():
    assert reencode_image(Image.new("RGB", (4000, 3000))).size == (1600, 1200)
