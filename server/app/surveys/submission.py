"""Validates a submission, and stores it as a new survey or as a resubmission."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import JSON, bindparam, text
from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.caller import Caller
from app.database import execute_statement, get_utc_now
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.forms.field_cache import get_form_fields
from app.projects.access import require_member
from app.surveys.resubmission import resubmit_survey
from app.surveys.rows import (
    RowValues,
    build_attachment_row,
    build_submission_row,
    build_survey_state,
)
from app.surveys.schemas import Survey, SurveySubmission
from app.surveys.validation import parse_answers, validate_manifest

# One statement, so that it is atomic under autocommit and takes one round trip. If the survey
# exists, `new_survey` is empty and nothing is inserted. A column that a row omits is NULL, not its
# default.
INSERT_NEW_SURVEY = text("""
    WITH new_survey AS (
        INSERT INTO surveys
        SELECT * FROM json_populate_record(NULL::surveys, :survey)
        ON CONFLICT (id) DO NOTHING
        RETURNING id
    ), new_submission AS (
        INSERT INTO submissions
        SELECT * FROM json_populate_record(NULL::submissions, :submission)
        WHERE EXISTS (SELECT FROM new_survey)
    ), new_attachments AS (
        INSERT INTO attachments
        SELECT * FROM json_populate_recordset(NULL::attachments, :attachments)
        WHERE EXISTS (SELECT FROM new_survey)
    )
    SELECT EXISTS (SELECT FROM new_survey)
""").bindparams(*(bindparam(name, type_=JSON) for name in ("survey", "submission", "attachments")))


async def submit_survey(
    session: AsyncSession, author: Caller, survey_id: UUID, body: SurveySubmission
) -> Survey:
    require_member(author, body.project_id)
    fields = await get_form_fields(session, body.project_id, body.form_id, body.form_version)
    valid_body = body.model_copy(update={"answers": parse_answers(fields, body.answers)})
    validate_manifest(fields, body.attachments)

    try:
        survey = await _insert_new_survey(session, author, survey_id, valid_body)
        if survey is None:
            survey = await resubmit_survey(session, author, survey_id, valid_body)
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        detail = f"submissionId={body.submission_id} or an attachment id belongs to another survey"
        raise ApiError(409, ErrorCode.ID_CONFLICT, detail) from error
    await session.commit()
    return survey


async def _insert_new_survey(
    session: AsyncSession, author: Caller, survey_id: UUID, body: SurveySubmission
) -> Survey | None:
    """Return None if `survey_id` already exists."""
    received_at = get_utc_now()
    survey_row = {
        "id": survey_id,
        "project_id": body.project_id,
        "form_id": body.form_id,
        "author_id": author.id,
        **build_survey_state(body, [entry.id for entry in body.attachments], received_at),
    }
    rows = {
        "survey": survey_row,
        "submission": build_submission_row(survey_id, body, received_at),
        "attachments": [build_attachment_row(survey_id, entry) for entry in body.attachments],
    }
    is_inserted = (await execute_statement(session, INSERT_NEW_SURVEY, rows)).scalar_one()
    return _describe_new_survey(author, body, survey_row) if is_inserted else None


def _describe_new_survey(author: Caller, body: SurveySubmission, survey_row: RowValues) -> Survey:
    """Return what `get_survey` would read back, without its query."""
    values = {
        **dict(body),
        **survey_row,
        "author_name": author.name,
        "attachments": [dict(entry, remote_url=None) for entry in body.attachments],
        "rejection": None,
    }
    return Survey.model_validate(values)
