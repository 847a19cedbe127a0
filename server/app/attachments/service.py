import hashlib
from typing import BinaryIO
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Uuid, bindparam
from sqlmodel import and_, case, col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.models import AttachmentRecord, get_attachment_key
from app.attachments.schemas import AttachmentReceipt, get_remote_url
from app.database import execute_statement, release_connection
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.storage import CHUNK_BYTES, Storage
from app.surveys.models import SurveyRecord, SurveyStatus

# In an UPDATE, a parameter named like a column, such as survey_id, would set that column.
SURVEY_ID = bindparam("parent_id", type_=Uuid)
ATTACHMENT_ID = bindparam("attachment_id", type_=Uuid)
SELECT_EXPECTED_FILE = select(AttachmentRecord.byte_count, AttachmentRecord.sha256).where(
    AttachmentRecord.id == ATTACHMENT_ID, AttachmentRecord.survey_id == SURVEY_ID
)

REMAINING_IDS = func.array_remove(SurveyRecord.missing_attachment_ids, ATTACHMENT_ID)
COMPLETES_MANIFEST = and_(
    SurveyRecord.status == SurveyStatus.SUBMITTED, func.cardinality(REMAINING_IDS) == 0
)
# UPDATE takes the survey's row lock, so exactly one of several parallel uploads completes it.
UPDATED_SURVEY = (
    update(SurveyRecord)
    .where(col(SurveyRecord.id) == SURVEY_ID)
    .values(
        missing_attachment_ids=REMAINING_IDS,
        status=case((COMPLETES_MANIFEST, SurveyStatus.SYNCED.value), else_=SurveyRecord.status),
    )
    .returning(
        col(SurveyRecord.id), col(SurveyRecord.status), col(SurveyRecord.missing_attachment_ids)
    )
    .cte()
)
# One statement, so that it is atomic under autocommit. The join locks the survey before the
# attachment, in the same order as a resubmission.
MARK_STORED = (
    update(AttachmentRecord)
    .where(
        col(AttachmentRecord.id) == ATTACHMENT_ID,
        col(AttachmentRecord.survey_id) == UPDATED_SURVEY.c.id,
    )
    .values(stored_at=func.coalesce(AttachmentRecord.stored_at, func.now()))
    .returning(UPDATED_SURVEY.c.status, UPDATED_SURVEY.c.missing_attachment_ids)
)


async def store_attachment(
    session: AsyncSession, storage: Storage, survey_id: UUID, attachment_id: UUID, source: BinaryIO
) -> AttachmentReceipt:
    """Make the file durable, and only then record it."""
    ids = {"parent_id": survey_id, "attachment_id": attachment_id}
    expected = (await execute_statement(session, SELECT_EXPECTED_FILE, ids)).first()
    if expected is None:
        detail = f"attachment id={attachment_id} is in no manifest of survey_id={survey_id}"
        raise ApiError(422, ErrorCode.UNKNOWN_ATTACHMENT, detail)
    await release_connection(session)

    key = get_attachment_key(attachment_id)
    await run_in_threadpool(
        _write_verified_file, storage, key, source, expected.byte_count, expected.sha256
    )

    survey = (await execute_statement(session, MARK_STORED, ids)).one()
    await session.commit()
    return AttachmentReceipt(
        remote_url=get_remote_url(attachment_id),
        survey_status=survey.status,
        missing_attachment_ids=survey.missing_attachment_ids,
    )


def _write_verified_file(
    storage: Storage, key: str, source: BinaryIO, expected_bytes: int, expected_sha256: str
) -> None:
    digest = hashlib.sha256()
    with storage.open_for_write(key) as target:
        while chunk := source.read(CHUNK_BYTES):
            digest.update(chunk)
            target.write(chunk)
        if (target.tell(), digest.hexdigest()) != (expected_bytes, expected_sha256):
            detail = (
                f"file has bytes={target.tell()} sha256={digest.hexdigest()}; "
                f"manifest has bytes={expected_bytes} sha256={expected_sha256}"
            )
            raise ApiError(422, ErrorCode.ATTACHMENT_MISMATCH, detail)
