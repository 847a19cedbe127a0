import hashlib
from typing import BinaryIO, NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, bindparam
from sqlmodel import and_, case, col, func, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.models import AttachmentRecord, get_attachment_key
from app.attachments.schemas import AttachmentReceipt, get_remote_url
from app.database import execute_statement
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.storage import CHUNK_BYTES, Storage
from app.surveys.models import SurveyRecord, SurveyStatus

# In an UPDATE, a parameter named like a column, such as survey_id, would set that column.
SURVEY_ID = bindparam("parent_id", type_=Uuid)
ATTACHMENT_ID = bindparam("attachment_id", type_=Uuid)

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


class FileIdentity(NamedTuple):
    byte_count: int
    sha256: str


def write_attachment(
    storage: Storage,
    expected_files: dict[UUID, FileIdentity],
    attachment_id: UUID,
    source: BinaryIO,
) -> None:
    """Make the file durable if it matches its manifest entry. This blocks."""
    expected = expected_files.get(attachment_id)
    if expected is None:
        detail = f"attachment id={attachment_id} is in none of the survey's manifests"
        raise ApiError(422, ErrorCode.UNKNOWN_ATTACHMENT, detail)
    digest = hashlib.sha256()
    with storage.open_for_write(get_attachment_key(attachment_id)) as target:
        while chunk := source.read(CHUNK_BYTES):
            digest.update(chunk)
            target.write(chunk)
        actual = FileIdentity(target.tell(), digest.hexdigest())
        if actual != expected:
            detail = (
                f"file has bytes={actual.byte_count} sha256={actual.sha256}; "
                f"manifest has bytes={expected.byte_count} sha256={expected.sha256}"
            )
            raise ApiError(422, ErrorCode.ATTACHMENT_MISMATCH, detail)


async def mark_attachment_stored(
    session: AsyncSession, survey_id: UUID, attachment_id: UUID
) -> AttachmentReceipt:
    """Call only after `write_attachment`, so that no committed row lacks its file."""
    ids = {"parent_id": survey_id, "attachment_id": attachment_id}
    survey = (await execute_statement(session, MARK_STORED, ids)).one()
    await session.commit()
    return AttachmentReceipt(
        remote_url=get_remote_url(attachment_id),
        survey_status=survey.status,
        missing_attachment_ids=survey.missing_attachment_ids,
    )
