from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from fastapi.concurrency import run_in_threadpool

from app.attachments import service
from app.attachments.downloads import build_original_response, build_thumbnail_response
from app.attachments.models import AttachmentRecord
from app.attachments.schemas import AttachmentReceipt, AttachmentUpload
from app.auth.dependencies import CurrentUser
from app.database import AUTOCOMMIT, SessionDep, release_connection
from app.errors import NotFoundError
from app.limits import MAX_ATTACHMENT_BYTES
from app.storage import StorageDep
from app.surveys.dependencies import OwnSurvey, get_member_survey
from app.uploads import describe_upload, read_upload

router = APIRouter(tags=["attachments"], dependencies=[AUTOCOMMIT])


async def get_stored_attachment(
    session: SessionDep, user: CurrentUser, attachment_id: UUID
) -> AttachmentRecord:
    attachment = await session.get(AttachmentRecord, attachment_id)
    if attachment is None or attachment.stored_at is None:
        raise NotFoundError
    await get_member_survey(session, user, attachment.survey_id)
    await release_connection(session)
    return attachment


StoredAttachment = Annotated[AttachmentRecord, Depends(get_stored_attachment)]


@router.post("/surveys/{survey_id}/attachments", openapi_extra=describe_upload(AttachmentUpload))
async def upload_attachment(
    request: Request, session: SessionDep, storage: StorageDep, survey: OwnSurvey
) -> AttachmentReceipt:
    """The file's size and SHA-256 must match its manifest entry. Repeating it is harmless."""
    # Both queries are outside the block, so that no body is in memory while they wait.
    expected_files = await service.list_expected_files(session, survey.id)
    async with read_upload(request, session, AttachmentUpload, MAX_ATTACHMENT_BYTES) as upload:
        await run_in_threadpool(
            service.write_attachment, storage, expected_files, upload.id, upload.file.file
        )
    return await service.mark_attachment_stored(session, survey.id, upload.id)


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
