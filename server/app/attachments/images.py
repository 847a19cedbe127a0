"""Image decoding. The PDF process imports this, so it loads no web framework or ORM."""

from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps

THUMBNAIL_QUALITY = 80
# Bounds the memory of one decode. A JPEG is measured after the decoder's own downscaling.
MAX_DECODED_PIXELS = 16_777_216
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
# Pillow reports a damaged file with any of these.
DECODE_ERRORS = (OSError, ValueError, SyntaxError, Image.DecompressionBombError)


def detect_image_type(path: Path) -> str | None:
    """Return the media type that the file's own header shows, or None if it is not an image."""
    with path.open("rb") as file:
        try:
            image = Image.open(file, formats=IMAGE_FORMATS)
        except DECODE_ERRORS:
            return None
    # Pillow calls a JPEG with an embedded preview or depth map MPO.
    return "image/jpeg" if image.format == "MPO" else image.get_format_mimetype()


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
