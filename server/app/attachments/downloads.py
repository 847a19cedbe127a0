"""Responses for stored attachments. A manifest's `mime` and `fileName` are untrusted."""

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from pathvalidate import sanitize_filename

from app.attachments.images import detect_image_type
from app.attachments.models import AttachmentRecord, get_attachment_key
from app.attachments.thumbnails import get_thumbnail_path
from app.storage import CHUNK_BYTES, Storage

PDF_TYPE = "application/pdf"
BINARY_TYPE = "application/octet-stream"


class AttachmentResponse(FileResponse):
    # Each chunk costs a thread hand-off, and the default is 64 KB.
    chunk_size = CHUNK_BYTES


def _build_headers(etag: str) -> dict[str, str]:
    return {
        "ETag": etag,
        "Cache-Control": "private, max-age=31536000, immutable",
        "Vary": "Authorization",
        "Content-Security-Policy": "default-src 'none'; sandbox",
    }


def _is_cached(request: Request, etag: str) -> bool:
    return etag in request.headers.get("If-None-Match", "")


async def build_original_response(
    request: Request, storage: Storage, attachment: AttachmentRecord
) -> Response:
    etag = f'"{attachment.sha256}"'
    if _is_cached(request, etag):
        return Response(status_code=304, headers=_build_headers(etag))
    path = storage.get_path(get_attachment_key(attachment.id))
    image_type = await run_in_threadpool(detect_image_type, path)
    document_type = PDF_TYPE if attachment.mime == PDF_TYPE else BINARY_TYPE
    return AttachmentResponse(
        path,
        headers=_build_headers(etag),
        media_type=image_type or document_type,
        filename=sanitize_filename(attachment.file_name or "") or str(attachment.id),
        content_disposition_type="inline" if image_type else "attachment",
    )


async def build_thumbnail_response(
    request: Request, storage: Storage, attachment: AttachmentRecord
) -> Response:
    etag = f'"{attachment.sha256}-thumbnail"'
    if _is_cached(request, etag):
        return Response(status_code=304, headers=_build_headers(etag))
    path = await get_thumbnail_path(storage, attachment.id)
    return AttachmentResponse(path, headers=_build_headers(etag), media_type="image/jpeg")
