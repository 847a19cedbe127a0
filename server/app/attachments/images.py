import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from PIL import Image, ImageOps

from app.attachments.models import get_attachment_key
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.storage import Storage

THUMBNAIL_SIZE = (480, 480)
THUMBNAIL_QUALITY = 80
# Bounds the memory of one decode. A JPEG is measured after the decoder's own downscaling.
MAX_DECODED_PIXELS = 16_777_216
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
# Pillow reports a damaged file with any of these.
DECODE_ERRORS = (OSError, ValueError, SyntaxError, Image.DecompressionBombError)

_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="thumbnail")


def detect_image_type(path: Path) -> str | None:
    """Return the media type that the file's own header shows, or None if it is not an image."""
    with path.open("rb") as file:
        try:
            image = Image.open(file, formats=IMAGE_FORMATS)
        except DECODE_ERRORS:
            return None
    # Pillow calls a JPEG with an embedded preview or depth map MPO.
    return "image/jpeg" if image.format == "MPO" else image.get_format_mimetype()


async def get_thumbnail_path(storage: Storage, attachment_id: UUID) -> Path:
    """Render the thumbnail on the first request, and reuse it afterwards."""
    original_key = get_attachment_key(attachment_id)
    thumbnail_key = f"thumbnails/{original_key}.jpg"
    path = storage.get_path(thumbnail_key)
    if not await asyncio.to_thread(path.exists):
        await asyncio.wrap_future(
            _executor.submit(_write_thumbnail, storage, original_key, thumbnail_key)
        )
    return path


def _write_thumbnail(storage: Storage, original_key: str, thumbnail_key: str) -> None:
    with storage.get_path(original_key).open("rb") as original:
        try:
            thumbnail = render_thumbnail(original, THUMBNAIL_SIZE)
        except DECODE_ERRORS as error:
            detail = f"attachment is not a decodable image of at most {MAX_DECODED_PIXELS} pixels"
            raise ApiError(415, ErrorCode.NOT_AN_IMAGE, detail) from error
    with storage.open_for_write(thumbnail_key) as target:
        target.write(thumbnail)


def render_thumbnail(original: BinaryIO, size: tuple[int, int]) -> bytes:
    """Return an upright JPEG that fits `size`, or raise one of `DECODE_ERRORS`."""
    image = Image.open(original, formats=IMAGE_FORMATS)
    image.draft("RGB", size)
    if image.width * image.height > MAX_DECODED_PIXELS:
        raise Image.DecompressionBombError(f"size={image.size}")
    image.thumbnail(size)
    upright = ImageOps.exif_transpose(image).convert("RGBA")
    opaque = Image.new("RGB", upright.size, "white")
    opaque.paste(upright, mask=upright)
    output = BytesIO()
    opaque.save(output, "JPEG", quality=THUMBNAIL_QUALITY)
    return output.getvalue()
