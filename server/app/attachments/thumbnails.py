import asyncio
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID

from app.attachments.images import DECODE_ERRORS, MAX_DECODED_PIXELS, render_thumbnail
from app.attachments.models import get_attachment_key
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.storage import Storage

THUMBNAIL_SIZE = (480, 480)

_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="thumbnail")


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
