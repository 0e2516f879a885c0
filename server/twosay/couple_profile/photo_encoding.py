from io import BytesIO

from PIL import Image, ImageOps

from twosay.errors import ErrorCode, FailedAttemptError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
MAX_STORED_SIZE = (1600, 1600)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


def encode_photo(content: bytes) -> bytes:
    """Returns an upright RGB JPEG without metadata. CPU-bound: call it in a thread.

    Refusals are `FailedAttemptError`s, so that they count toward the upload rate limit.
    """
    if len(content) > MAX_PHOTO_BYTES:
        message = f"The photo exceeds max_bytes={MAX_PHOTO_BYTES}"
        raise FailedAttemptError(ErrorCode.PHOTO_TOO_LARGE, message)
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError as error:
        message = f"The photo exceeds max_pixels={MAX_PHOTO_PIXELS}"
        raise FailedAttemptError(ErrorCode.PHOTO_TOO_LARGE, message) from error
    # On corrupt data Pillow raises OSError, IndexError, struct.error and other unrelated types.
    except Exception as error:
        message = f"The photo is corrupt or not in formats={ACCEPTED_FORMATS}"
        raise FailedAttemptError(ErrorCode.PHOTO_UNSUPPORTED, message) from error

    # A new canvas flattens transparency and inherits no EXIF, XMP or comment block.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        image.thumbnail(MAX_STORED_SIZE)
        return ImageOps.exif_transpose(image).convert("RGBA")
