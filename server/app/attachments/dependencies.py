from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam, select
from sqlmodel import col

from app.attachments.models import AttachmentRecord
from app.attachments.service import FileIdentity
from app.auth.dependencies import CurrentUser
from app.database import SessionDep, execute_statement, release_connection
from app.errors import NotFoundError
from app.projects.access import require_member
from app.surveys.dependencies import get_member_survey, require_author
from app.surveys.models import SurveyRecord

# One row per attachment, or one row with nulls for a survey that has none.
SELECT_SURVEY_FILES = (
    select(
        col(SurveyRecord.project_id),
        col(SurveyRecord.author_id),
        col(AttachmentRecord.id),
        col(AttachmentRecord.byte_count),
        col(AttachmentRecord.sha256),
    )
    .outerjoin_from(SurveyRecord, AttachmentRecord)
    .where(col(SurveyRecord.id) == bindparam("survey_id"))
)


async def get_expected_files(
    session: SessionDep, user: CurrentUser, survey_id: UUID
) -> dict[UUID, FileIdentity]:
    """Return the files in a survey's manifests by attachment id, to its author only."""
    rows = (await execute_statement(session, SELECT_SURVEY_FILES, {"survey_id": survey_id})).all()
    if not rows:
        raise NotFoundError
    require_member(user, rows[0].project_id)
    require_author(user, rows[0].author_id)
    return {row.id: FileIdentity(row.byte_count, row.sha256) for row in rows if row.id is not None}


ExpectedFiles = Annotated[dict[UUID, FileIdentity], Depends(get_expected_files)]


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
