from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool

from app.attachments import service
from app.attachments.dependencies import ExpectedFiles, StoredAttachment
from app.attachments.downloads import build_original_response, build_thumbnail_response
from app.attachments.schemas import AttachmentReceipt, AttachmentUpload
from app.database import AUTOCOMMIT, SessionDep
from app.limits import MAX_ATTACHMENT_BYTES
from app.storage import StorageDep
from app.uploads import describe_upload, read_upload

router = APIRouter(tags=["attachments"], dependencies=[AUTOCOMMIT])


@router.post("/surveys/{survey_id}/attachments", openapi_extra=describe_upload(AttachmentUpload))
async def upload_attachment(
    survey_id: UUID,
    request: Request,
    session: SessionDep,
    storage: StorageDep,
    expected_files: ExpectedFiles,
) -> AttachmentReceipt:
    """The file's size and SHA-256 must match its manifest entry. Repeating it is harmless."""
    async with read_upload(request, session, AttachmentUpload, MAX_ATTACHMENT_BYTES) as upload:
        await run_in_threadpool(
            service.write_attachment, storage, expected_files, upload.id, upload.file.file
        )
    # Outside the block, so that no body is in memory while this waits for a connection.
    return await service.mark_attachment_stored(session, survey_id, upload.id)


@router.get(
    "/attachments/{attachment_id}",
    response_class=Response,
    responses={200: {"content": {"*/*": {}}}, 304: {"description": "Not modified"}},
)
async def download_attachment(
    request: Request, storage: StorageDep, attachment: StoredAttachment
) -> Response:
    """The bytes as uploaded."""
    return await build_original_response(request, storage, attachment)


@router.get(
    "/attachments/{attachment_id}/thumbnail",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}, 304: {"description": "Not modified"}},
)
async def download_thumbnail(
    request: Request, storage: StorageDep, attachment: StoredAttachment
) -> Response:
    """An upright JPEG with a long edge of at most 480 pixels."""
    return await build_thumbnail_response(request, storage, attachment)
