"""Stores a submission. Replays change nothing; a new one from the author becomes current."""

from datetime import datetime
from typing import Any
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.models import AttachmentRecord
from app.attachments.schemas import ManifestEntry
from app.auth.models import UserRecord
from app.database import execute_statement, get_utc_now
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.forms.models import FormRecord, FormVersionRecord
from app.forms.schemas import FormField, list_fields, parse_steps
from app.projects.access import require_member
from app.surveys.dependencies import require_author
from app.surveys.models import SubmissionRecord, SurveyRecord, SurveyStatus
from app.surveys.queries import get_survey
from app.surveys.schemas import Survey, SurveySubmission
from app.surveys.validation import parse_answers, validate_manifest

SELECT_FORM_STEPS = (
    select(FormVersionRecord.steps)
    .join(FormRecord)
    .where(
        FormRecord.id == bindparam("form_id"),
        FormRecord.project_id == bindparam("project_id"),
        FormVersionRecord.version == bindparam("version"),
    )
)
# Each of these returns only the ids that it inserted.
INSERT_SURVEY = insert(SurveyRecord).on_conflict_do_nothing().returning(col(SurveyRecord.id))
INSERT_SUBMISSION = (
    insert(SubmissionRecord).on_conflict_do_nothing().returning(col(SubmissionRecord.id))
)
INSERT_ATTACHMENTS = (
    insert(AttachmentRecord).on_conflict_do_nothing().returning(col(AttachmentRecord.id))
)

# Keyed by project id, form id and version. A form version never changes, so no entry goes stale.
_fields_cache = LRUCache[tuple[UUID, UUID, int], list[FormField]](maxsize=32)


async def submit_survey(
    session: AsyncSession, author: UserRecord, survey_id: UUID, body: SurveySubmission
) -> Survey:
    await require_member(session, author, body.project_id)
    fields = await _get_form_fields(session, body)
    answers = parse_answers(fields, body.answers)
    validate_manifest(fields, body.attachments)

    received_at = get_utc_now()
    state = _build_survey_state(body, [entry.id for entry in body.attachments], received_at)
    if await _insert_survey(session, author.id, survey_id, body, state):
        await _insert_submission(session, survey_id, body, answers, received_at)
        await _register_attachments(session, survey_id, body.attachments)
        survey = _build_new_survey(author, survey_id, body, answers, state)
    else:
        await _resubmit_survey(session, author.id, survey_id, body, answers)
        survey = await get_survey(session, survey_id)
    await session.commit()
    return survey


async def _get_form_fields(session: AsyncSession, body: SurveySubmission) -> list[FormField]:
    key = (body.project_id, body.form_id, body.form_version)
    if key not in _fields_cache:
        _fields_cache[key] = await _load_form_fields(session, body)
    return _fields_cache[key]


async def _load_form_fields(session: AsyncSession, body: SurveySubmission) -> list[FormField]:
    result = await execute_statement(
        session,
        SELECT_FORM_STEPS,
        {"form_id": body.form_id, "project_id": body.project_id, "version": body.form_version},
    )
    steps = result.scalar()
    if steps is None:
        detail = (
            f"formId={body.form_id} formVersion={body.form_version} "
            f"is not in projectId={body.project_id}"
        )
        raise ApiError(422, ErrorCode.UNKNOWN_FORM_VERSION, detail)
    return list_fields(parse_steps(steps))


def _build_survey_state(
    body: SurveySubmission, missing_ids: list[UUID], received_at: datetime
) -> dict[str, Any]:
    return {
        "submission_id": body.submission_id,
        "status": SurveyStatus.SUBMITTED if missing_ids else SurveyStatus.SYNCED,
        "missing_attachment_ids": missing_ids,
        "submitted_at": body.submitted_at,
        "received_at": received_at,
    }


def _build_new_survey(
    author: UserRecord,
    survey_id: UUID,
    body: SurveySubmission,
    answers: dict[str, object],
    state: dict[str, Any],
) -> Survey:
    """Return what `get_survey` would read back, without its query."""
    values = {
        **dict(body),
        **state,
        "id": survey_id,
        "author_id": author.id,
        "author_name": author.name,
        "answers": answers,
        "attachments": [dict(entry, remote_url=None) for entry in body.attachments],
        "rejection": None,
    }
    return Survey.model_validate(values)


async def _insert_survey(
    session: AsyncSession,
    author_id: UUID,
    survey_id: UUID,
    body: SurveySubmission,
    state: dict[str, Any],
) -> bool:
    """Return False if the survey already exists."""
    values = {
        "id": survey_id,
        "project_id": body.project_id,
        "form_id": body.form_id,
        "author_id": author_id,
        **state,
    }
    return (await execute_statement(session, INSERT_SURVEY, values)).first() is not None


async def _resubmit_survey(
    session: AsyncSession,
    author_id: UUID,
    survey_id: UUID,
    body: SurveySubmission,
    answers: dict[str, object],
) -> None:
    survey = await session.get_one(SurveyRecord, survey_id, with_for_update=True)
    require_author(survey, author_id)
    if survey.form_id != body.form_id:
        detail = f"survey_id={survey_id} belongs to a form other than formId={body.form_id}"
        raise ApiError(409, ErrorCode.ID_CONFLICT, detail)

    # Read under the row lock, so that the history's order is the order of writes.
    received_at = get_utc_now()
    if await _insert_submission(session, survey_id, body, answers, received_at):
        missing_ids = await _register_attachments(session, survey_id, body.attachments)
        survey.sqlmodel_update(_build_survey_state(body, missing_ids, received_at))
        await session.flush()


async def _insert_submission(
    session: AsyncSession,
    survey_id: UUID,
    body: SurveySubmission,
    answers: dict[str, object],
    received_at: datetime,
) -> bool:
    """Return False for a replay."""
    values = {
        "id": body.submission_id,
        "survey_id": survey_id,
        "form_id": body.form_id,
        "form_version": body.form_version,
        "site_label": body.site_label,
        "location": body.location.model_dump(),
        "answers": answers,
        "attachments": [entry.model_dump(mode="json") for entry in body.attachments],
        "created_at": body.created_at,
        "updated_at": body.updated_at,
        "submitted_at": body.submitted_at,
        "received_at": received_at,
    }
    if (await execute_statement(session, INSERT_SUBMISSION, values)).first() is not None:
        return True
    submission = await session.get_one(SubmissionRecord, body.submission_id)
    if submission.survey_id != survey_id:
        detail = f"submissionId={body.submission_id} belongs to another survey"
        raise ApiError(409, ErrorCode.ID_CONFLICT, detail)
    return False


async def _register_attachments(
    session: AsyncSession, survey_id: UUID, manifest: list[ManifestEntry]
) -> list[UUID]:
    """Bind the manifest's ids to the survey, and return those whose files are not stored."""
    if not manifest:
        return []
    rows = [
        {
            "id": entry.id,
            "survey_id": survey_id,
            "sha256": entry.sha256,
            "byte_count": entry.bytes,
            "mime": entry.mime,
            "file_name": entry.file_name,
        }
        for entry in manifest
    ]
    inserted_ids = set((await execute_statement(session, INSERT_ATTACHMENTS, rows)).scalars())
    return [
        entry.id
        for entry in manifest
        if entry.id in inserted_ids or not await _is_attachment_stored(session, survey_id, entry)
    ]


async def _is_attachment_stored(
    session: AsyncSession, survey_id: UUID, entry: ManifestEntry
) -> bool:
    attachment = await session.get_one(AttachmentRecord, entry.id)
    binding = (attachment.survey_id, attachment.sha256, attachment.byte_count)
    if binding != (survey_id, entry.sha256, entry.bytes):
        detail = f"attachment id={entry.id} belongs to another survey or another file"
        raise ApiError(409, ErrorCode.ID_CONFLICT, detail)
    return attachment.stored_at is not None
