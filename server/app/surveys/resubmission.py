"""A submission to an existing survey. A replay changes nothing; a new one becomes current."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.models import AttachmentRecord
from app.attachments.schemas import ManifestEntry
from app.auth.caller import Caller
from app.database import disable_autocommit, get_utc_now
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.surveys.dependencies import require_author
from app.surveys.models import SubmissionRecord, SurveyRecord
from app.surveys.queries import get_survey
from app.surveys.rows import build_attachment_row, build_submission_row, build_survey_state
from app.surveys.schemas import Survey, SurveySubmission


async def resubmit_survey(
    session: AsyncSession, author: Caller, survey_id: UUID, body: SurveySubmission
) -> Survey:
    """Holds the survey's row lock in a transaction, which the caller commits."""
    await disable_autocommit(session)
    survey = await session.get_one(SurveyRecord, survey_id, with_for_update=True)
    require_author(author, survey.author_id)
    if survey.form_id != body.form_id:
        detail = f"survey_id={survey_id} belongs to a form other than formId={body.form_id}"
        raise ApiError(409, ErrorCode.ID_CONFLICT, detail)

    if not await _is_replay(session, survey_id, body.submission_id):
        # Read under the row lock, so that the history's order is the order of writes.
        received_at = get_utc_now()
        session.add(SubmissionRecord(**build_submission_row(survey_id, body, received_at)))
        missing_ids = await _register_attachments(session, survey_id, body.attachments)
        survey.sqlmodel_update(build_survey_state(body, missing_ids, received_at))
        await session.flush()
    return await get_survey(session, survey_id)


async def _is_replay(session: AsyncSession, survey_id: UUID, submission_id: UUID) -> bool:
    submission = await session.get(SubmissionRecord, submission_id)
    return submission is not None and submission.survey_id == survey_id


async def _register_attachments(
    session: AsyncSession, survey_id: UUID, manifest: list[ManifestEntry]
) -> list[UUID]:
    """Bind the manifest's ids to the survey, and return those whose files are not stored."""
    statement = select(AttachmentRecord).where(AttachmentRecord.survey_id == survey_id)
    attachments = {attachment.id: attachment for attachment in await session.exec(statement)}
    for entry in manifest:
        known = attachments.get(entry.id)
        if known is None:
            attachments[entry.id] = AttachmentRecord(**build_attachment_row(survey_id, entry))
            session.add(attachments[entry.id])
        elif (known.sha256, known.byte_count) != (entry.sha256, entry.bytes):
            detail = f"attachment id={entry.id} belongs to another file"
            raise ApiError(409, ErrorCode.ID_CONFLICT, detail)
    return [entry.id for entry in manifest if attachments[entry.id].stored_at is None]
